"""Deletion of everything that came from Yahoo, which its terms require when access ends."""

from sqlalchemy import delete

from faircatch.ai.models import AiRequest
from faircatch.database import db
from faircatch.events import Event, emit_to_user
from faircatch.leagues.models import League
from faircatch.leagues.yahoo.models import YahooAuthorization, YahooConnection
from faircatch.providers.types import Provider
from faircatch.trades.models import Trade


def purge_yahoo_data() -> dict[str, int]:
    """Return the deleted row counts. Teams and reports cascade from their leagues."""
    db.session.execute(delete(YahooAuthorization))
    connection_owner_ids = db.session.scalars(
        delete(YahooConnection).returning(YahooConnection.user_id)
    ).all()
    league_owner_ids = db.session.scalars(
        delete(League).filter_by(provider=Provider.YAHOO).returning(League.owner_id)
    ).all()
    trades = db.session.execute(
        delete(Trade).filter_by(league_provider=Provider.YAHOO).returning(Trade.owner_id, Trade.id)
    ).all()
    # A breakdown requested after its trade's league was deleted has no league to cascade from.
    for owner_id, trade_id in trades:
        db.session.execute(delete(AiRequest).filter_by(user_id=owner_id, target_id=str(trade_id)))
    db.session.commit()

    for owner_id in set(league_owner_ids):
        emit_to_user(owner_id, Event.LEAGUE_UPDATED)
    for owner_id in {trade.owner_id for trade in trades}:
        emit_to_user(owner_id, Event.TRADES_UPDATED)
    return {
        "connections": len(connection_owner_ids),
        "leagues": len(league_owner_ids),
        "trades": len(trades),
    }
