"""Deletion of everything that came from Yahoo, which its terms require when access ends."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from faircatch.ai.models import AiRequest
from faircatch.database import db
from faircatch.events import Event, emit_to_user
from faircatch.leagues.models import DeletedLeague, League
from faircatch.leagues.yahoo.models import YahooAuthorization, YahooConnection
from faircatch.providers.types import Provider
from faircatch.trades.models import Trade


def purge_yahoo_data() -> dict[str, int]:
    """Return the deleted row counts. Teams and reports cascade from their leagues."""
    db.session.execute(delete(YahooAuthorization))
    connection_owner_ids = db.session.scalars(
        delete(YahooConnection).returning(YahooConnection.user_id)
    ).all()
    leagues = db.session.execute(
        delete(League).filter_by(provider=Provider.YAHOO).returning(League.owner_id, League.id)
    ).all()
    db.session.add_all(
        DeletedLeague(id=league_id, owner_id=owner_id, provider=Provider.YAHOO)
        for owner_id, league_id in leagues
    )
    trades = db.session.execute(
        delete(Trade).filter_by(league_provider=Provider.YAHOO).returning(Trade.owner_id, Trade.id)
    ).all()
    # A breakdown requested after its league was deleted has no league to cascade from.
    for owner_id, trade_id in trades:
        _delete_reports(owner_id, AiRequest.target_id == str(trade_id))
    requested_league_id = AiRequest.body["trade"]["leagueId"].as_string()
    for league in db.session.scalars(select(DeletedLeague).filter_by(provider=Provider.YAHOO)):
        _delete_reports(league.owner_id, requested_league_id == str(league.id))
    db.session.commit()

    for owner_id in {league.owner_id for league in leagues}:
        emit_to_user(owner_id, Event.LEAGUE_UPDATED)
    for owner_id in {trade.owner_id for trade in trades}:
        emit_to_user(owner_id, Event.TRADES_UPDATED)
    return {
        "connections": len(connection_owner_ids),
        "leagues": len(leagues),
        "trades": len(trades),
    }


def _delete_reports(user_id: UUID, condition: ColumnElement[bool]) -> None:
    db.session.execute(delete(AiRequest).where(AiRequest.user_id == user_id, condition))
