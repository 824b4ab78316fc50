from itertools import count

import pytest
from pydantic import SecretStr

from tests.leagues.provider_routes import build_yahoo_routes
from tests.leagues.yahoo.api import TOKEN_PATH, connect_yahoo


@pytest.fixture(autouse=True)
def _serve_yahoo(server, config):
    """Yahoo issues the token pairs access-1 and refresh-1, then access-2 and refresh-2."""
    config.yahoo_client_id = "client-id"
    config.yahoo_client_secret = SecretStr("client-secret")
    config.yahoo_redirect_uri = "https://api.faircatch.test/yahoo/callback"
    serial_numbers = count(1)

    def issue_tokens(_request):
        number = next(serial_numbers)
        return {"access_token": f"access-{number}", "refresh_token": f"refresh-{number}"}

    server.routes = {**build_yahoo_routes(), TOKEN_PATH: issue_tokens}


@pytest.fixture
def connected_client(client, _serve_yahoo):
    connect_yahoo(client)
    return client
