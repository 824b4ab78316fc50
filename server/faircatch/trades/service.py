"""Saving, listing and deleting a user's trades."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select, tuple_
from sqlalchemy.exc import IntegrityError

from faircatch.database import db
from faircatch.errors import NotFoundError
from faircatch.events import Event, emit_to_user
from faircatch.leagues.models import DeletedLeague, League
from faircatch.providers.types import Provider
from faircatch.trades.cursor import Cursor, decode_cursor, encode_cursor
from faircatch.trades.errors import TradeConflictError
from faircatch.trades.models import Trade
from faircatch.trades.types import EvaluatedTrade


@dataclass(frozen=True)
class TradePage:
    trades: list[Trade]
    next_cursor: str | None


def save_trade(
    owner_id: UUID, evaluated_trade: EvaluatedTrade, trade_id: UUID | None, league_id: UUID | None
) -> Trade:
    """Store a snapshot of `evaluated_trade`, or return the one that `trade_id` already stores.

    Raises:
        TradeConflictError: `trade_id` identifies a different trade of this owner.
    """
    trade_id = trade_id or uuid4()
    snapshot = evaluated_trade.to_json()
    league = _find_owned_league(owner_id, league_id) if league_id else None
    trade = Trade(
        owner_id=owner_id,
        id=trade_id,
        league_id=league.id if league else None,
        league_provider=league.provider if league else _find_deleted_provider(owner_id, league_id),
        snapshot=snapshot,
    )
    db.session.add(trade)
    try:
        db.session.commit()
    except IntegrityError as error:
        # The primary key decides between retries and parallel requests with one `trade_id`.
        db.session.rollback()
        stored_trade = get_owned_trade(owner_id, trade_id)
        if stored_trade.snapshot != snapshot:
            raise TradeConflictError(f"Trade {trade_id} exists with different content.") from error
        return stored_trade
    emit_to_user(owner_id, Event.TRADES_UPDATED)
    return trade


def list_trades(owner_id: UUID, cursor: str | None, limit: int) -> TradePage:
    """Return the `limit` newest trades that are older than `cursor`."""
    query = (
        select(Trade)
        .where(Trade.owner_id == owner_id)
        .order_by(Trade.created_at.desc(), Trade.id.desc())
        # The extra row shows whether another page follows.
        .limit(limit + 1)
    )
    if cursor:
        query = query.where(tuple_(Trade.created_at, Trade.id) < decode_cursor(cursor))
    trades = list(db.session.scalars(query))
    if len(trades) <= limit:
        return TradePage(trades, next_cursor=None)
    last_trade = trades[limit - 1]
    return TradePage(trades[:limit], encode_cursor(Cursor(last_trade.created_at, last_trade.id)))


def get_owned_trade(owner_id: UUID, trade_id: UUID, *, for_update: bool = False) -> Trade:
    trade = db.session.get(Trade, (owner_id, trade_id), with_for_update=for_update)
    if trade is None:
        raise NotFoundError(f"Trade {trade_id} does not exist.")
    return trade


def delete_trade(owner_id: UUID, trade_id: UUID) -> None:
    db.session.delete(get_owned_trade(owner_id, trade_id, for_update=True))
    db.session.commit()
    emit_to_user(owner_id, Event.TRADES_UPDATED)


def _find_owned_league(owner_id: UUID, league_id: UUID) -> League | None:
    return db.session.scalar(
        select(League)
        .where(League.id == league_id, League.owner_id == owner_id)
        # Prevents the league's deletion until the trade that references it is committed.
        .with_for_update(read=True, key_share=True)
    )


def _find_deleted_provider(owner_id: UUID, league_id: UUID | None) -> Provider | None:
    if league_id is None:
        return None
    query = select(DeletedLeague.provider).filter_by(id=league_id, owner_id=owner_id)
    return db.session.scalar(query)
