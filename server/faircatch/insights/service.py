"""Computes insights, ideas and lineup impact for a saved league."""

from collections.abc import Sequence
from threading import Lock
from typing import Any

from faircatch.database import get_utc_now
from faircatch.insights.errors import AssetNotOnTeamError
from faircatch.insights.records import build_idea_list_record, build_team_record
from faircatch.insights.status import InsightsStatus, find_blocking_status
from faircatch.leagues.models import League
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.valuation.ideas.conditions import list_needed_positions
from faircatch.valuation.ideas.finder import (
    find_incoming_ideas,
    find_outgoing_ideas,
    find_trade_ideas,
)
from faircatch.valuation.league_analysis import LeagueAnalysis, analyze_league
from faircatch.valuation.lineup import RosterAsset
from faircatch.valuation.lineup_impact import (
    AssetMove,
    InvalidMoveError,
    TeamImpact,
    compute_lineup_impact,
)
from faircatch.valuation.types import LeagueSnapshot

# Searches cannot run in parallel under the GIL. Taking turns finishes each one sooner, and leaves
# the process's quick requests competing with one busy thread instead of several.
_search_lock = Lock()


def compute_insights(league: League, snapshot: LeagueSnapshot) -> dict[str, Any]:
    """Return the input of `InsightsSchema`. `snapshot` is that of `league`."""
    analysis = analyze_league(snapshot)
    slots = analysis.snapshot.slots
    insights = {
        "league_id": league.id,
        "my_team_id": league.my_team_id,
        "computed_at": get_utc_now(),
        "teams": [build_team_record(team, slots) for team in analysis.teams.values()],
    }
    team_id = str(league.my_team_id or "")
    if status := find_blocking_status(analysis, team_id):
        return {**insights, "status": status, "ideas": [], "needed_positions": []}
    with _search_lock:
        ideas = find_trade_ideas(analysis, team_id)
    return {
        **insights,
        **build_idea_list_record(league.id, ideas),
        "needed_positions": list_needed_positions(analysis.teams[team_id]),
    }


def compute_asset_ideas(league: League, asset_id: str, *, is_outgoing: bool) -> dict[str, Any]:
    """Return the input of `TradeIdeaListSchema` for trades that give or get `asset_id`."""
    analysis = analyze_league(load_league_snapshot(league))
    team_id = str(league.my_team_id or "")
    if status := find_blocking_status(analysis, team_id):
        return {"status": status, "ideas": []}

    owner_ids = [team_id] if is_outgoing else [key for key in analysis.teams if key != team_id]
    asset = _find_owned_asset(analysis, owner_ids, asset_id)
    if asset is None:
        owner = "the user's team" if is_outgoing else "another team"
        raise AssetNotOnTeamError(f"Asset {asset_id} is not on {owner}.")
    if asset.value == 0:
        return {"status": InsightsStatus.ASSET_HAS_NO_VALUE, "ideas": []}
    find_ideas = find_outgoing_ideas if is_outgoing else find_incoming_ideas
    with _search_lock:
        ideas = find_ideas(analysis, team_id, asset)
    return build_idea_list_record(league.id, ideas)


def compute_trade_impact(league: League, moves: Sequence[AssetMove]) -> list[TeamImpact]:
    try:
        return compute_lineup_impact(analyze_league(load_league_snapshot(league)), moves)
    except InvalidMoveError as error:
        raise AssetNotOnTeamError(str(error)) from error


def _find_owned_asset(
    analysis: LeagueAnalysis, owner_ids: Sequence[str], asset_id: str
) -> RosterAsset | None:
    assets = (analysis.teams[owner_id].roster.find_asset(asset_id) for owner_id in owner_ids)
    return next(filter(None, assets), None)
