"""Position groups: their values, ranks, strengths, weaknesses and depth."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from statistics import quantiles

from faircatch.valuation.lineup import Lineup, RosterAsset
from faircatch.valuation.power_ranking import compute_rank
from faircatch.valuation.roster import Roster
from faircatch.valuation.types import LeagueSnapshot, Slot, Sport

POSITION_GROUPS = {
    Sport.NFL: ("QB", "RB", "WR", "TE"),
    Sport.MLB: ("C", "1B", "2B", "3B", "SS", "OF", "DH", "SP", "RP"),
}
# Any hitter can replace a designated hitter, so a team without one has no weakness there.
UNRATED_GROUP = "DH"
WEAKNESS_PERCENTILE = 40
STRENGTH_PERCENTILE = 60
DEPTH_PERCENTILE = 60


@dataclass(frozen=True, slots=True)
class PositionGroup:
    position: str
    starter_value: int
    bench_value: int
    # By starter value. Teams with equal values share a rank.
    rank: int
    # False for DH and for a position that no slot accepts; the three flags below are then False.
    is_rated: bool
    is_strength: bool
    is_weakness: bool
    has_depth: bool


def get_starter_group(starter: RosterAsset, slot: Slot) -> str:
    is_flex_slot = len(slot.eligible_positions) > 1
    return starter.positions[0] if is_flex_slot else slot.eligible_positions[0]


def sum_starter_values_by_group(lineup: Lineup, slots: Sequence[Slot]) -> Counter[str]:
    values: Counter[str] = Counter()
    for starter, slot in zip(lineup, slots, strict=True):
        if starter:
            values[get_starter_group(starter, slot)] += starter.value
    return values


def compute_percentile(values: Sequence[int], percentile: int) -> float:
    """Return the linearly interpolated `percentile`, a multiple of 20; 0 without `values`."""
    if len(values) < 2:
        return sum(values)
    return quantiles(values, n=5, method="inclusive")[percentile // 20 - 1]


def analyze_positions(
    snapshot: LeagueSnapshot, rosters: Mapping[str, Roster]
) -> dict[str, list[PositionGroup]]:
    """Return each team's position groups. Teams without players do not affect the percentiles."""
    starter_values = {
        team_id: sum_starter_values_by_group(roster.lineup, snapshot.slots)
        for team_id, roster in rosters.items()
    }
    compared_ids = [team_id for team_id, roster in rosters.items() if roster.has_players]
    groups_by_team: dict[str, list[PositionGroup]] = {team_id: [] for team_id in rosters}
    for position in POSITION_GROUPS[snapshot.sport]:
        bench_values = {
            team_id: sum(player.value for player in roster.bench if player.positions[0] == position)
            for team_id, roster in rosters.items()
        }
        league_starter_values = [starter_values[team_id][position] for team_id in compared_ids]
        league_bench_values = [bench_values[team_id] for team_id in compared_ids]
        weakness_threshold = compute_percentile(league_starter_values, WEAKNESS_PERCENTILE)
        strength_threshold = compute_percentile(league_starter_values, STRENGTH_PERCENTILE)
        depth_threshold = compute_percentile(league_bench_values, DEPTH_PERCENTILE)
        has_slot = any(position in slot.eligible_positions for slot in snapshot.slots)

        for team_id, roster in rosters.items():
            starter_value = starter_values[team_id][position]
            is_rated = has_slot and position != UNRATED_GROUP and roster.has_players
            groups_by_team[team_id].append(
                PositionGroup(
                    position=position,
                    starter_value=starter_value,
                    bench_value=bench_values[team_id],
                    rank=compute_rank(starter_value, league_starter_values),
                    is_rated=is_rated,
                    is_strength=is_rated and starter_value > strength_threshold,
                    is_weakness=is_rated and starter_value < weakness_threshold,
                    has_depth=is_rated and bench_values[team_id] > depth_threshold,
                )
            )
    return groups_by_team
