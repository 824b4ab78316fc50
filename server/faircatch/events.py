"""Socket events. An event carries no data: it tells open apps which queries to refetch.

Delivery is best effort. While Redis is unreachable, an event reaches only this process's sockets,
and the emit functions log the failure and return.
"""

from enum import StrEnum
from uuid import UUID

from socketio import Manager, RedisManager

from faircatch.config import Config
from faircatch.extensions import socketio

# RedisManager makes two attempts, so a silent Redis delays an emit by twice this timeout.
REDIS_TIMEOUT_SECONDS = 0.5


class Event(StrEnum):
    VALUES_UPDATED = "values_updated"
    LEAGUE_UPDATED = "league_updated"
    TRADES_UPDATED = "trades_updated"
    ACCOUNT_UPDATED = "account_updated"
    AI_REQUEST_UPDATED = "ai_request_updated"


def create_client_manager(config: Config) -> Manager:
    """Return the manager that relays events between processes, or a process-local one."""
    if config.socket_queue_url is None:
        return Manager()
    return RedisManager(
        config.socket_queue_url,
        channel=f"{config.redis_key_prefix}:events",
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            # The subscriber reads without a timeout, so only keepalive detects a dead peer.
            "socket_keepalive": True,
        },
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_to_user(user_id: UUID, event: Event) -> None:
    socketio.emit(event.value, to=get_user_room(user_id))


def emit_to_all(event: Event) -> None:
    socketio.emit(event.value)
