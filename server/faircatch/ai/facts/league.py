"""Facts about the teams of a league, and about what a trade does to them."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from statistics import median

from faircatch.ai.facts.assets import build_asset_facts, compute_average_age, sort_assets
from faircatch.ai.facts.types import (
    AssetFacts,
    FitFacts,
    OverviewFacts,
    PositionFacts,
    PositionShift,
    Setting,
    TeamFacts,
)
from faircatch.valuation.league_analysis import LeagueAnalysis, TeamAnalysis, analyze_league
from faircatch.valuation.lineup_impact import AssetMove, TeamImpact, compute_lineup_impact
from faircatch.valuation.outlook import Outlook
from faircatch.valuation.positions import get_starter_group
from faircatch.valuation.power_ranking import compute_rank
from faircatch.valuation.types import LeagueSnapshot, LeagueType, TeamSnapshot

# A questionable or day-to-day player usually plays.
MINOR_INJURY_STATUSES = (None, "Q", "DTD")
MAX_INJURED_PLAYER_COUNT = 3


@dataclass(frozen=True, slots=True)
class LeagueContext:
    setting: Setting
    user_team_id: str | None
    analysis: LeagueAnalysis
    # The same league on redraft values, which measure this season alone.
    season_analysis: LeagueAnalysis
    teams_by_id: dict[str, TeamSnapshot]
    assets_by_id: dict[str, AssetFacts]

    def get_assets(self, asset_ids: Iterable[str]) -> list[AssetFacts]:
        return sort_assets(self.assets_by_id[asset_id] for asset_id in asset_ids)

    def list_staffed_teams(self) -> list[TeamAnalysis]:
        return [team for team in self.analysis.teams.values() if team.roster.has_players]


def build_league_context(snapshot: LeagueSnapshot, user_team_id: str | None) -> LeagueContext:
    season_format = replace(snapshot.format, league_type=LeagueType.REDRAFT)
    team_count = sum(bool(team.players) for team in snapshot.teams)
    return LeagueContext(
        setting=Setting(snapshot.sport, snapshot.format, team_count),
        user_team_id=user_team_id,
        analysis=analyze_league(snapshot),
        season_analysis=analyze_league(replace(snapshot, format=season_format)),
        teams_by_id={team.id: team for team in snapshot.teams},
        assets_by_id=_build_ranked_assets(snapshot),
    )


def build_overview_facts(context: LeagueContext) -> OverviewFacts:
    teams = [build_team_facts(context, team.team_id) for team in context.list_staffed_teams()]
    return OverviewFacts(context.setting, sorted(teams, key=lambda team: team.season_rank))


def build_team_facts(context: LeagueContext, team_id: str) -> TeamFacts:
    team, season_team = context.analysis.teams[team_id], context.season_analysis.teams[team_id]
    all_teams = context.list_staffed_teams()
    starters = context.get_assets(asset.id for asset in team.roster.lineup if asset and asset.value)
    injured_players = [
        asset
        for asset in context.get_assets(asset.id for asset in team.roster.assets)
        # Only the absence of a player in the better half of the lineup is news.
        if has_serious_injury(asset)
        and starters
        and asset.value >= starters[len(starters) // 2].value
    ]
    return TeamFacts(
        team_id=team_id,
        team_name=context.teams_by_id[team_id].name,
        is_user_team=team_id == context.user_team_id,
        outlook=team.outlook or Outlook.REBUILDER,
        record=context.teams_by_id[team_id].record,
        power_rank=team.rank,
        starter_value=team.starter_value,
        season_rank=season_team.rank,
        season_starter_value=season_team.starter_value,
        total_rank=team.total_rank,
        total_value=team.total_value,
        bench_rank=compute_rank(team.bench_value, (other.bench_value for other in all_teams)),
        bench_value=team.bench_value,
        pick_rank=compute_rank(team.pick_value, (other.pick_value for other in all_teams)),
        pick_value=team.pick_value,
        pick_count=len(team.roster.picks),
        average_starter_age=compute_average_age(starters),
        starters=starters,
        injured_players=injured_players[:MAX_INJURED_PLAYER_COUNT],
        positions=[
            _build_position_facts(context, team, position)
            for position, group in team.positions.items()
            if group.is_rated
        ],
    )


def build_fit_facts(context: LeagueContext, moves: Sequence[AssetMove]) -> dict[str, FitFacts]:
    """Return the fit by team ID. Raises `InvalidMoveError` when a move does not fit the league."""
    impacts = compute_lineup_impact(context.analysis, moves)
    season_impacts = compute_lineup_impact(context.season_analysis, moves)
    return {
        impact.team_id: _build_fit(context, impact, season_impact.lineup_delta)
        for impact, season_impact in zip(impacts, season_impacts, strict=True)
    }


def has_serious_injury(asset: AssetFacts) -> bool:
    return asset.injury_status not in MINOR_INJURY_STATUSES


def _build_ranked_assets(snapshot: LeagueSnapshot) -> dict[str, AssetFacts]:
    assets_by_id = {
        asset.id: build_asset_facts(asset, snapshot.format)
        for team in snapshot.teams
        for asset in team.players + team.picks
    }
    count_by_position: defaultdict[str, int] = defaultdict(int)
    for asset in sort_assets(assets_by_id.values()):
        if asset.value and not asset.is_pick:
            count_by_position[asset.position] += 1
            assets_by_id[asset.id] = replace(asset, position_rank=count_by_position[asset.position])
    return assets_by_id


def _build_position_facts(
    context: LeagueContext, team: TeamAnalysis, position: str
) -> PositionFacts:
    group = team.positions[position]
    starter_ids = (
        starter.id
        for starter, slot in zip(team.roster.lineup, context.analysis.snapshot.slots, strict=True)
        if starter and get_starter_group(starter, slot) == position
    )
    backups = context.get_assets(
        player.id
        for player in team.roster.bench
        if player.positions[0] == position and player.value
    )
    league_values = (
        other.positions[position].starter_value for other in context.list_staffed_teams()
    )
    return PositionFacts(
        position=position,
        rank=group.rank,
        starter_value=group.starter_value,
        league_median=round(median(league_values)),
        starters=context.get_assets(starter_ids),
        best_backup=next(iter(backups), None),
        is_strength=group.is_strength,
        is_weakness=group.is_weakness,
        has_depth=group.has_depth,
    )


def _build_fit(context: LeagueContext, impact: TeamImpact, season_lineup_change: int) -> FitFacts:
    team = context.analysis.teams[impact.team_id]
    shifts = [
        PositionShift(
            position=change.position,
            value_change=change.starter_value_after - change.starter_value_before,
            rank_before=change.rank_before,
            rank_after=change.rank_after,
            was_weakness=team.positions[change.position].is_weakness,
        )
        for change in impact.positions
        if team.positions[change.position].is_rated
        and change.starter_value_after != change.starter_value_before
    ]
    return FitFacts(
        outlook=team.outlook,
        lineup_change=impact.lineup_delta,
        season_lineup_change=season_lineup_change,
        power_rank_before=impact.rank_before,
        power_rank_after=impact.rank_after,
        added_starters=context.get_assets(impact.added_starter_ids),
        removed_starters=context.get_assets(impact.removed_starter_ids),
        dropped_players=context.get_assets(impact.dropped_player_ids),
        emptied_slots=impact.emptied_slot_labels,
        position_shifts=sorted(shifts, key=lambda shift: -shift.value_change),
    )
