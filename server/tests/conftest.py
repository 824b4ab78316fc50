"""Fixtures for the whole suite: one application on a temporary PostgreSQL database."""

from uuid import uuid4

import pytest
from flask_jwt_extended import create_access_token
from hypothesis import settings

from dev.databases import create_temporary_database, get_redis_url
from faircatch.accounts.models import User
from faircatch.app import create_app
from faircatch.config import Config
from faircatch.context import CONFIG_KEY, SERVICES_KEY
from faircatch.database import Model, db
from faircatch.extensions import limiter, socketio
from faircatch.services import create_services

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")

# Nothing listens on the discard port, so a test that forgets its fake fails at once.
UNREACHABLE_URL = "http://127.0.0.1:9"


@pytest.fixture(scope="session")
def base_config():
    with create_temporary_database() as database_url:
        yield Config(
            database_url=database_url,
            redis_url=get_redis_url(),
            redis_key_prefix=f"faircatch-test-{uuid4().hex[:12]}",
            run_tasks_inline=True,
            secret_key="a-secret-key-that-only-the-tests-use",
            mail_server="127.0.0.1",
            mail_port=9,
            mail_use_tls=False,
            mail_default_sender="signin@faircatch.test",
            sleeper_base_url=UNREACHABLE_URL,
            fleaflicker_base_url=UNREACHABLE_URL,
            fleaflicker_request_interval_seconds=0,
            yahoo_login_base_url=UNREACHABLE_URL,
            yahoo_api_base_url=UNREACHABLE_URL,
            llm_base_url=None,
        )


@pytest.fixture(scope="session")
def session_app(base_config):
    app = create_app(base_config, create_services(base_config))
    with app.app_context():
        db.create_all()
    return app


@pytest.fixture
def config(base_config):
    """The settings that `get_config` returns in this test. A test may assign to its fields."""
    return base_config.model_copy()


@pytest.fixture
def app(session_app, config, monkeypatch):
    """The application, with empty tables and an application context for the test's own queries."""
    monkeypatch.setitem(session_app.extensions, CONFIG_KEY, config)
    monkeypatch.setitem(session_app.extensions, SERVICES_KEY, create_services(config))
    monkeypatch.setattr(limiter, "_key_prefix", f"{config.redis_key_prefix}-{uuid4().hex}")
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        for table in reversed(Model.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def create_client(app):
    """Return a function that builds a test client, signed in as `user` when one is given."""

    class IsolatedClient(type(app.test_client())):
        def open(self, *args, **kwargs):
            # A new application context gives the request its own database session and `g`.
            with app.app_context():
                return super().open(*args, **kwargs)

    def create(user=None):
        client = IsolatedClient(app)
        if user:
            token = create_access_token(str(user.id))
            client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        return client

    return create


@pytest.fixture
def create_user(app):
    def create(**overrides):
        user = User(**{"email": f"{uuid4().hex}@example.com", **overrides})
        db.session.add(user)
        db.session.commit()
        return user

    return create


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def emitted_events(monkeypatch):
    """The (event, room) pairs that the test emits. The room of a broadcast is None."""
    events = []
    monkeypatch.setattr(socketio, "emit", lambda event, to=None: events.append((event, to)))
    return events
