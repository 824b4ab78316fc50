"""Authentication policies. Every route declares `require_user` or `allow_anonymous`."""

from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast
from uuid import UUID

from flask import Flask, g
from flask_jwt_extended import get_jwt_identity, verify_jwt_in_request

from faircatch.accounts.models import User
from faircatch.database import db
from faircatch.errors import UnauthorizedError
from faircatch.extensions import jwt

View = TypeVar("View", bound=Callable[..., Any])


def configure_authentication(app: Flask) -> None:
    jwt.init_app(app)


def allow_anonymous(view: View) -> View:
    return view


def require_user(view: View) -> View:
    @wraps(view)
    def authenticate(*args: Any, **kwargs: Any) -> Any:
        verify_jwt_in_request()
        g.user = db.session.get(User, UUID(get_jwt_identity()))
        if g.user is None:
            raise UnauthorizedError("The token's user does not exist.")
        return view(*args, **kwargs)

    return cast(View, authenticate)


def get_current_user() -> User:
    """Return the user that `require_user` authenticated for this request."""
    user: User = g.user
    return user
