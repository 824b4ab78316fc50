"""Fixtures for the whole suite: one application on a temporary PostgreSQL database."""

from functools import partial
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from hypothesis import settings

from dev import clients
from dev.application import BASE_SETTINGS, configure_quiet_logging
from dev.backends import open_temporary_backend
from dev.loopback import serve_smtp
from dev.mail_inbox import Inbox
from faircatch.app import create_app
from faircatch.config import Config
from faircatch.context import CONFIG_KEY, SERVICES_KEY
from faircatch.database import Model, db
from faircatch.extensions import limiter, socketio
from faircatch.services import create_services
from tests.scripted_server import BASE_URL_SETTINGS, serve_scripted_responses
from tests.support import reserve_closed_port

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")
configure_quiet_logging()


@pytest.fixture(scope="session")
def base_settings():
    """The settings of this process's application, and of the servers that tests start."""
    # A test that forgets its fake reaches a closed port, and fails at once.
    with open_temporary_backend() as backend, reserve_closed_port() as closed_port:
        yield {
            **BASE_SETTINGS,
            **backend,
            **dict.fromkeys(BASE_URL_SETTINGS, f"http://127.0.0.1:{closed_port}"),
            "fleaflicker_request_interval_seconds": 0,
            "mail_default_sender": "signin@faircatch.test",
            "mail_port": closed_port,
            "trusted_proxy_count": 0,
        }


@pytest.fixture(scope="session")
def base_config(base_settings):
    return Config(**base_settings, run_tasks_inline=True, llm_base_url=None, llm_model=None)


@pytest.fixture(scope="session")
def session_app(base_config):
    app = create_app(base_config, create_services(base_config))
    with app.app_context():
        upgrade()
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
    return partial(clients.create_client, app)


@pytest.fixture
def create_user(app):
    return clients.create_user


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


@pytest.fixture
def server(app, config):
    """A scripted server that stands in for all three providers."""
    with serve_scripted_responses(config) as scripted_server:
        yield scripted_server


@pytest.fixture
def mail_settings(app, monkeypatch):
    """Return a function that overrides Flask-Mail's settings for this test."""

    def override(**settings):
        for name, value in settings.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)

    return override


@pytest.fixture
def inbox(mail_settings):
    inbox = Inbox()
    with serve_smtp(inbox) as port:
        mail_settings(port=port)
        yield inbox
