"""Yahoo sign-in.

Yahoo redirects a browser, which does not identify the user. The callback therefore only hands
the code to the app, and the code is exchanged once the signed-in user presents his own state.
A forwarded authorization URL thus cannot attach its recipient's Yahoo account to the sender.
"""

import hashlib
import secrets
from datetime import timedelta
from urllib.parse import quote, urlencode

from sqlalchemy import delete

from faircatch.accounts.locking import lock_current_user
from faircatch.accounts.models import User
from faircatch.database import db, get_utc_now
from faircatch.leagues.errors import InvalidYahooStateError
from faircatch.leagues.yahoo.models import YahooAuthorization, YahooConnection
from faircatch.leagues.yahoo.tokens import build_token_columns, require_yahoo_configured
from faircatch.providers.http import create_import_deadline
from faircatch.providers.yahoo.oauth import build_authorize_url, exchange_code, is_yahoo_configured

APP_LINK = "faircatch://yahoo"
STATE_LIFETIME = timedelta(minutes=10)


def get_yahoo_status(user: User) -> dict[str, bool]:
    is_available = is_yahoo_configured()
    has_connection = db.session.get(YahooConnection, user.id) is not None
    return {"is_available": is_available, "is_connected": is_available and has_connection}


def start_authorization(user: User) -> str:
    """Return the Yahoo URL at which `user` grants access."""
    require_yahoo_configured()
    state = secrets.token_urlsafe(32)
    lock_current_user(user)
    db.session.merge(
        YahooAuthorization(
            user_id=user.id,
            state_hash=_hash_state(state),
            expires_at=get_utc_now() + STATE_LIFETIME,
        )
    )
    db.session.commit()
    return build_authorize_url(state)


def build_app_link(code: str | None, state: str | None, error: str | None) -> str:
    """Return the deep link that passes the parameters of Yahoo's redirect to the app."""
    if code and state:
        parameters = {"code": code, "state": state}
    else:
        parameters = {"error": error if error == "access_denied" else "authorization_failed"}
    return f"{APP_LINK}?{urlencode(parameters, quote_via=quote)}"


def complete_authorization(user: User, code: str, state: str) -> None:
    require_yahoo_configured()
    _consume_state(user, state)
    tokens = exchange_code(code, create_import_deadline())
    lock_current_user(user)
    db.session.merge(YahooConnection(user_id=user.id, **build_token_columns(tokens)))
    db.session.commit()


def disconnect_yahoo(user: User) -> None:
    db.session.execute(delete(YahooConnection).filter_by(user_id=user.id))
    db.session.commit()


def _consume_state(user: User, state: str) -> None:
    owner_id = db.session.scalar(
        delete(YahooAuthorization)
        .filter_by(user_id=user.id, state_hash=_hash_state(state))
        .where(YahooAuthorization.expires_at > get_utc_now())
        .returning(YahooAuthorization.user_id)
    )
    db.session.commit()
    if owner_id is None:
        raise InvalidYahooStateError("state is expired, already used, or not this user's.")


def _hash_state(state: str) -> str:
    return hashlib.sha256(state.encode()).hexdigest()
