"""Loads what a request refers to, and builds the facts of its kind."""

from faircatch.ai.errors import FailureCode, ReportError
from faircatch.ai.facts.advisor import build_advisor_facts
from faircatch.ai.facts.breakdown import build_breakdown_facts
from faircatch.ai.facts.ideas import build_ideas_facts
from faircatch.ai.facts.league import LeagueContext, build_league_context, build_overview_facts
from faircatch.ai.facts.types import BreakdownFacts, Facts
from faircatch.ai.models import AiRequest, ReportKind
from faircatch.ai.schemas import AiRequestInputSchema
from faircatch.leagues.models import League
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.players.catalog import get_catalog
from faircatch.trades.types import EvaluatedTrade

MIN_VALUED_TEAM_COUNT = 2


def load_facts(ai_request: AiRequest) -> Facts:
    """Raises `ReportError` when the league holds too little for a report that is worth a use."""
    context = _load_context(ai_request.league) if ai_request.league else None
    if ai_request.kind is ReportKind.BREAKDOWN:
        return _load_breakdown_facts(ai_request, context)

    teams = context.analysis.teams.values() if context else ()
    valued_team_ids = {team.team_id for team in teams if team.starter_value}
    if context is None or len(valued_team_ids) < MIN_VALUED_TEAM_COUNT:
        raise ReportError(FailureCode.NO_VALUES, "Fewer than two teams have a valued starter.")
    if ai_request.kind is ReportKind.OVERVIEW:
        return build_overview_facts(context)

    if context.user_team_id is None or context.user_team_id not in valued_team_ids:
        raise ReportError(FailureCode.NO_VALUES, "The user's team has no valued starter.")
    if ai_request.kind is ReportKind.ADVISOR:
        return build_advisor_facts(context, context.user_team_id)
    return build_ideas_facts(context, context.user_team_id)


def _load_context(league: League) -> LeagueContext:
    user_team_id = str(league.my_team_id) if league.my_team_id else None
    return build_league_context(load_league_snapshot(league), user_team_id)


def _load_breakdown_facts(ai_request: AiRequest, context: LeagueContext | None) -> BreakdownFacts:
    request_input = AiRequestInputSchema().load(ai_request.body)
    values = request_input["trade"]
    trade = EvaluatedTrade(
        values["sport"], values["format"], values["sides"], values["assets"], values["evaluation"]
    )
    catalog_assets = get_catalog(trade.sport).assets_by_id
    return build_breakdown_facts(trade, request_input["suggestions"], catalog_assets, context)
