"""Access to a user's Yahoo tokens. A refresh can revoke the old pair, so one runs at a time."""

import time
from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, update

from faircatch.database import db, get_utc_now
from faircatch.leagues.errors import YahooNotConfiguredError
from faircatch.leagues.yahoo.encryption import decrypt_token, encrypt_token
from faircatch.leagues.yahoo.models import YahooConnection
from faircatch.providers.errors import (
    ProviderUnavailableError,
    YahooReconnectError,
    YahooTokenExpiredError,
)
from faircatch.providers.http import IMPORT_TIMEOUT_SECONDS, Deadline
from faircatch.providers.yahoo.oauth import YahooTokens, is_yahoo_configured, refresh_tokens

EXPIRY_MARGIN = timedelta(minutes=1)
LOCK_DURATION = timedelta(seconds=2 * IMPORT_TIMEOUT_SECONDS)
LOCK_POLL_INTERVAL_SECONDS = 0.05

Result = TypeVar("Result")


def require_yahoo_configured() -> None:
    if not is_yahoo_configured():
        raise YahooNotConfiguredError("This server has no Yahoo credentials.")


def build_token_columns(tokens: YahooTokens) -> dict[str, Any]:
    """Return the `YahooConnection` values that store `tokens` and release the refresh lock."""
    return {
        "encrypted_access_token": encrypt_token(tokens.access_token),
        "encrypted_refresh_token": encrypt_token(tokens.refresh_token),
        "access_expires_at": tokens.expires_at,
        "refresh_locked_until": get_utc_now(),
    }


def call_with_access_token(
    user_id: UUID, fetch: Callable[[str, Deadline], Result], deadline: Deadline
) -> Result:
    """Call `fetch(access_token, deadline)`. If Yahoo rejects the token, refresh and retry once."""
    require_yahoo_configured()
    access_token = _get_access_token(user_id, deadline)
    try:
        return fetch(access_token, deadline)
    except YahooTokenExpiredError:
        return fetch(_get_access_token(user_id, deadline, rejected_token=access_token), deadline)


def _get_access_token(user_id: UUID, deadline: Deadline, rejected_token: str | None = None) -> str:
    while True:
        connection = db.session.get(YahooConnection, user_id, populate_existing=True)
        db.session.commit()
        if connection is None:
            raise YahooReconnectError
        access_token = decrypt_token(connection.encrypted_access_token)
        is_current = connection.access_expires_at > get_utc_now() + EXPIRY_MARGIN
        if is_current and access_token != rejected_token:
            return access_token
        if _try_lock_refresh(connection):
            return _refresh_access_token(connection, deadline)
        time.sleep(min(LOCK_POLL_INTERVAL_SECONDS, deadline.get_remaining_seconds()))


def _try_lock_refresh(connection: YahooConnection) -> bool:
    now = get_utc_now()
    locked_user_id = db.session.scalar(
        update(YahooConnection)
        .where(_match_unchanged(connection), YahooConnection.refresh_locked_until <= now)
        .values(refresh_locked_until=now + LOCK_DURATION)
        .returning(YahooConnection.user_id)
    )
    db.session.commit()
    return locked_user_id is not None


def _refresh_access_token(connection: YahooConnection, deadline: Deadline) -> str:
    is_unchanged = _match_unchanged(connection)
    update_statement = update(YahooConnection).where(is_unchanged)
    try:
        tokens = refresh_tokens(decrypt_token(connection.encrypted_refresh_token), deadline)
    except YahooReconnectError:
        # The user revoked the grant.
        db.session.execute(delete(YahooConnection).where(is_unchanged))
        raise
    except ProviderUnavailableError:
        db.session.execute(update_statement.values(refresh_locked_until=get_utc_now()))
        raise
    else:
        db.session.execute(update_statement.values(build_token_columns(tokens)))
        return tokens.access_token
    finally:
        db.session.commit()


def _match_unchanged(connection: YahooConnection) -> ColumnElement[bool]:
    """Match the row unless another refresh or a new sign-in has replaced its tokens."""
    return and_(
        YahooConnection.user_id == connection.user_id,
        YahooConnection.encrypted_access_token == connection.encrypted_access_token,
    )
