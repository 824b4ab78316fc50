"""HTTP routes of saved trades."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from faircatch.accounts.authentication import get_current_user, require_user
from faircatch.trades import service
from faircatch.trades.models import Trade
from faircatch.trades.schemas import (
    SavedTradeSchema,
    TradeInputSchema,
    TradePageQuerySchema,
    TradePageSchema,
)
from faircatch.trades.types import EvaluatedTrade

blueprint = Blueprint("trades", __name__)


@blueprint.post("/trades")
@require_user
@blueprint.arguments(TradeInputSchema)
@blueprint.response(201, SavedTradeSchema)
def save_trade(body: dict[str, Any]) -> Trade:
    """Save a trade and its evaluation. A repeated request with the same `id` saves once."""
    trade_id, league_id = body.pop("id"), body.pop("league_id")
    return service.save_trade(get_current_user().id, EvaluatedTrade(**body), trade_id, league_id)


@blueprint.get("/trades")
@require_user
@blueprint.arguments(TradePageQuerySchema, location="query")
@blueprint.response(200, TradePageSchema)
def list_trades(query: dict[str, Any]) -> service.TradePage:
    """Return one page of the user's trades, newest first."""
    return service.list_trades(get_current_user().id, query["cursor"], query["limit"])


@blueprint.get("/trades/<uuid:trade_id>")
@require_user
@blueprint.response(200, SavedTradeSchema)
def get_trade(trade_id: UUID) -> Trade:
    """Return a trade as it was saved."""
    return service.get_owned_trade(get_current_user().id, trade_id)


@blueprint.delete("/trades/<uuid:trade_id>")
@require_user
@blueprint.response(204)
def delete_trade(trade_id: UUID) -> None:
    """Delete a saved trade."""
    service.delete_trade(get_current_user().id, trade_id)
