import pytest
from pydantic import SecretStr

from tests.support import reserve_closed_port


@pytest.fixture
def yahoo_credentials(config):
    config.yahoo_client_id = "client-id"
    config.yahoo_client_secret = SecretStr("client-secret")
    config.yahoo_redirect_uri = "https://api.faircatch.test/yahoo/callback"


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port
