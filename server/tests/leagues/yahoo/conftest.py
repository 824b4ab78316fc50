import pytest

from tests.leagues.provider_routes import build_yahoo_routes
from tests.leagues.yahoo.api import configure_yahoo, connect_yahoo


@pytest.fixture(autouse=True)
def _serve_yahoo(server, config):
    server.routes = build_yahoo_routes()
    configure_yahoo(config, server)


@pytest.fixture
def connected_client(client):
    connect_yahoo(client)
    return client
