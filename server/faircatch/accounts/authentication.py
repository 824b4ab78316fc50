"""Authentication policies. Every route declares one, directly under its route decorator."""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast

import flask_socketio
from flask import g, request
from flask_smorest import Blueprint

from faircatch.accounts.models import User
from faircatch.accounts.tokens import RefreshToken, decode_access_token, decode_refresh_token
from faircatch.database import db
from faircatch.errors import ErrorSchema, UnauthorizedError
from faircatch.events import get_user_room
from faircatch.extensions import socketio

View = TypeVar("View", bound=Callable[..., Any])

POLICY_ATTRIBUTE = "authentication_policy"

BEARER_DOCUMENTATION = {
    "security": [{"bearer": []}],
    "responses": {
        "401": {
            "description": "The bearer token is missing, invalid, expired or revoked.",
            "content": {"application/json": {"schema": ErrorSchema}},
        }
    },
}


def allow_anonymous(view: View) -> View:
    """Declare that `view` needs no token."""
    setattr(view, POLICY_ATTRIBUTE, "anonymous")
    return view


def require_user(view: View) -> View:
    """Require an access token. `view` reads its user with `get_current_user`."""
    return _require_bearer_token(view, "user", _load_user)


def require_refresh_token(view: View) -> View:
    """Require a refresh token. `view` reads it with `get_refresh_token`."""
    return _require_bearer_token(view, "refresh_token", decode_refresh_token)


def get_current_user() -> User:
    """Return the user that `require_user` authenticated for this request."""
    user: User = g.user
    return user


def get_user_rate_limit_key() -> str:
    return str(get_current_user().id)


def get_refresh_token() -> RefreshToken:
    """Return the token that `require_refresh_token` decoded for this request."""
    refresh_token: RefreshToken = g.refresh_token
    return refresh_token


@socketio.on("connect")
def authenticate_socket(auth: object) -> None:
    """Join the room of the token's user. A socket without a token receives only broadcasts."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if token is None:
        return
    try:
        # Reads no row: an error here would leave the socket open but never connected.
        user_id = decode_access_token(str(token))
    except UnauthorizedError as error:
        raise flask_socketio.ConnectionRefusedError(error.code) from error
    flask_socketio.join_room(get_user_room(user_id))


def _require_bearer_token(view: View, policy: str, load: Callable[[str], object]) -> View:
    """Wrap `view` so that it runs with the result of `load(token)` in `g.<policy>`."""

    @wraps(view)
    def authenticate(*args: Any, **kwargs: Any) -> Any:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise UnauthorizedError("The Authorization header has no bearer token.")
        setattr(g, policy, load(authorization.token))
        return view(*args, **kwargs)

    setattr(authenticate, POLICY_ATTRIBUTE, policy)
    return cast(View, Blueprint.doc(**BEARER_DOCUMENTATION)(authenticate))


def _load_user(access_token: str) -> User:
    user = db.session.get(User, decode_access_token(access_token))
    if user is None:
        raise UnauthorizedError("The token's user does not exist.")
    return user
