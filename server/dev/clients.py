"""Users and signed-in test clients, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

from flask import Flask
from flask.testing import FlaskClient
from flask_jwt_extended import create_access_token
from werkzeug.test import TestResponse

from faircatch.accounts.models import User
from faircatch.database import db


class IsolatedClient(FlaskClient):
    def open(self, *args: Any, **kwargs: Any) -> TestResponse:
        # As in production, each request gets its own database session and `g`.
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_user(**overrides: Any) -> User:
    user = User(**{"email": f"{uuid4().hex}@example.com", **overrides})
    db.session.add(user)
    db.session.commit()
    return user


def create_client(app: Flask, user: User | None = None) -> FlaskClient:
    """Return a client of `app`, signed in as `user` when one is given."""
    client = IsolatedClient(app, TestResponse)
    if user:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_access_token(str(user.id))}"
    return client
