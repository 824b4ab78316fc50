"""What a trade does to each participating team's lineup, position ranks and roster size."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from faircatch.valuation.league_analysis import LeagueAnalysis
from faircatch.valuation.lineup import Lineup, RosterAsset, sort_by_value
from faircatch.valuation.positions import analyze_positions
from faircatch.valuation.power_ranking import rank_rosters
from faircatch.valuation.roster import apply_trade, list_drops
from faircatch.valuation.types import PICK_ID_PREFIX


@dataclass(frozen=True, slots=True)
class AssetMove:
    asset_id: str
    from_team_id: str
    to_team_id: str


@dataclass(frozen=True, slots=True)
class PositionChange:
    position: str
    starter_value_before: int
    starter_value_after: int
    rank_before: int
    rank_after: int


@dataclass(frozen=True, slots=True)
class TeamImpact:
    team_id: str
    starter_value_before: int
    starter_value_after: int
    lineup_delta: int
    rank_before: int
    rank_after: int
    # Every position group, in display order.
    positions: list[PositionChange]
    # The players that enter and leave the lineup, by descending value.
    added_starter_ids: list[str]
    removed_starter_ids: list[str]
    # The labels of the slots that were filled before the trade and are empty after it.
    emptied_slot_labels: list[str]
    # Lowest value first.
    dropped_player_ids: list[str]


class InvalidMoveError(ValueError):
    """A move names a team that is not in the league, or an asset that its giver does not own."""


def compute_lineup_impact(analysis: LeagueAnalysis, moves: Sequence[AssetMove]) -> list[TeamImpact]:
    """Return the impact on each team in `moves`, in order of first appearance.

    Each asset appears in one move. Raises `InvalidMoveError` when a move does not fit the league.
    """
    snapshot = analysis.snapshot
    given: defaultdict[str, list[RosterAsset]] = defaultdict(list)
    received: defaultdict[str, list[RosterAsset]] = defaultdict(list)
    for move in moves:
        if asset := _find_moved_asset(analysis, move):
            given[move.from_team_id].append(asset)
            received[move.to_team_id].append(asset)

    team_ids = dict.fromkeys(key for move in moves for key in (move.from_team_id, move.to_team_id))
    rosters = {team.id: analysis.teams[team.id].roster for team in snapshot.teams}
    for team_id in team_ids:
        rosters[team_id] = apply_trade(rosters[team_id], given[team_id], received[team_id])
    groups_by_team = analyze_positions(snapshot, rosters)
    ranking = rank_rosters(rosters)

    def build_impact(team_id: str) -> TeamImpact:
        team = analysis.teams[team_id]
        before, after = team.roster, rosters[team_id]
        return TeamImpact(
            team_id=team_id,
            starter_value_before=team.starter_value,
            starter_value_after=after.starter_value,
            lineup_delta=after.starter_value - team.starter_value,
            rank_before=team.rank,
            rank_after=ranking.index(team_id) + 1,
            positions=[
                PositionChange(
                    position=group.position,
                    starter_value_before=team.positions[group.position].starter_value,
                    starter_value_after=group.starter_value,
                    rank_before=team.positions[group.position].rank,
                    rank_after=group.rank,
                )
                for group in groups_by_team[team_id]
            ],
            added_starter_ids=_list_starter_ids(after.lineup, excluded=before.lineup),
            removed_starter_ids=_list_starter_ids(before.lineup, excluded=after.lineup),
            emptied_slot_labels=[
                snapshot.slots[index].label
                for index in list_emptied_slot_indexes(before.lineup, after.lineup)
            ],
            dropped_player_ids=[
                player.id for player in list_drops(before, after, snapshot.roster_limit)
            ],
        )

    return [build_impact(team_id) for team_id in team_ids]


def list_emptied_slot_indexes(before: Lineup, after: Lineup) -> list[int]:
    return [index for index, starter in enumerate(after) if starter is None and before[index]]


def _find_moved_asset(analysis: LeagueAnalysis, move: AssetMove) -> RosterAsset | None:
    """Return None for a generic pick, which a league without owned picks trades instead."""
    for team_id in (move.from_team_id, move.to_team_id):
        if team_id not in analysis.teams:
            raise InvalidMoveError(f"Team {team_id} is not in the league.")
    has_owned_picks = any(team.picks for team in analysis.snapshot.teams)
    if move.asset_id.startswith(PICK_ID_PREFIX) and not has_owned_picks:
        return None
    asset = analysis.teams[move.from_team_id].roster.find_asset(move.asset_id)
    if asset is None:
        raise InvalidMoveError(f"Asset {move.asset_id} is not on team {move.from_team_id}.")
    return asset


def _list_starter_ids(lineup: Lineup, *, excluded: Lineup) -> list[str]:
    starters = (starter for starter in lineup if starter and starter not in excluded)
    return [starter.id for starter in sort_by_value(starters)]
