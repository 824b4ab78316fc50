"""HTTP routes of insights, ideas and lineup impact."""

from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from faircatch.accounts.authentication import get_current_user, require_user
from faircatch.insights.schemas import (
    AssetIdeaQuerySchema,
    InsightsSchema,
    LineupImpactInputSchema,
    LineupImpactSchema,
    TradeIdeaListSchema,
)
from faircatch.insights.service import compute_asset_ideas, compute_trade_impact
from faircatch.insights.storage import get_insights_json
from faircatch.leagues.service import get_owned_league

blueprint = Blueprint("insights", __name__)


@blueprint.get("/leagues/<uuid:league_id>/insights")
@require_user
@blueprint.response(200, InsightsSchema)
def get_insights(league_id: UUID) -> Response:
    """Get the league's power rankings, lineups, position ranks and the user's trade ideas."""
    league = get_owned_league(get_current_user(), league_id)
    return Response(get_insights_json(league), mimetype="application/json")


@blueprint.get("/leagues/<uuid:league_id>/ideas")
@require_user
@blueprint.arguments(AssetIdeaQuerySchema, location="query")
@blueprint.response(200, TradeIdeaListSchema)
def list_asset_ideas(query: dict[str, Any], league_id: UUID) -> dict[str, Any]:
    """List trade ideas in which the user gives, or gets, one asset."""
    league = get_owned_league(get_current_user(), league_id)
    outgoing_id, incoming_id = query["outgoing_asset_id"], query["incoming_asset_id"]
    return compute_asset_ideas(league, outgoing_id or incoming_id, is_outgoing=bool(outgoing_id))


@blueprint.post("/leagues/<uuid:league_id>/lineup-impact")
@require_user
@blueprint.arguments(LineupImpactInputSchema)
@blueprint.response(200, LineupImpactSchema)
def get_lineup_impact(body: dict[str, Any], league_id: UUID) -> dict[str, Any]:
    """Get a trade's effect on each team's lineup, position ranks and roster size."""
    league = get_owned_league(get_current_user(), league_id)
    return {"teams": compute_trade_impact(league, body["assets"])}
