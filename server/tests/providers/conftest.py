import socket

import pytest
from pydantic import SecretStr

from tests.providers.scripted_server import serve_scripted_responses


@pytest.fixture
def server(app, config):
    """A scripted server that stands in for all three providers."""
    with serve_scripted_responses(config) as scripted_server:
        yield scripted_server


@pytest.fixture
def yahoo_credentials(config):
    config.yahoo_client_id = "client-id"
    config.yahoo_client_secret = SecretStr("client-secret")
    config.yahoo_redirect_uri = "https://api.faircatch.test/yahoo/callback"


@pytest.fixture
def unused_port():
    """A loopback port that refuses connections: it is bound, and nothing listens on it."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
