"""Socket events. An event carries no data: it tells open apps which queries to refetch."""

from enum import StrEnum
from uuid import UUID

from faircatch.extensions import socketio


class Event(StrEnum):
    VALUES_UPDATED = "values_updated"
    LEAGUE_UPDATED = "league_updated"
    TRADES_UPDATED = "trades_updated"
    ACCOUNT_UPDATED = "account_updated"
    AI_REQUEST_UPDATED = "ai_request_updated"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_to_user(user_id: UUID, event: Event) -> None:
    socketio.emit(event.value, to=get_user_room(user_id))


def emit_to_all(event: Event) -> None:
    socketio.emit(event.value)
