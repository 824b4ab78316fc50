from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest
import time_machine
from structlog.testing import capture_logs

from faircatch.providers.errors import ProviderUnavailableError, YahooReconnectError
from faircatch.providers.http import create_import_deadline
from faircatch.providers.yahoo.oauth import (
    YahooTokens,
    build_authorize_url,
    exchange_code,
    is_yahoo_configured,
    refresh_tokens,
)
from tests.scripted_server import Reply, build_json_reply

pytestmark = pytest.mark.usefixtures("app", "yahoo_credentials")

TOKEN_PATH = "/oauth2/get_token"
TOKEN_RESPONSE = {"access_token": "new-access", "refresh_token": "new-refresh", "expires_in": 3600}


@pytest.mark.parametrize("setting", ["client_id", "client_secret", "redirect_uri"])
def test_yahoo_needs_all_three_settings(config, setting):
    assert is_yahoo_configured()

    setattr(config, f"yahoo_{setting}", None)

    assert not is_yahoo_configured()


def test_authorize_url_asks_for_read_access(config):
    url = urlsplit(build_authorize_url("a&b"))

    assert url.path == "/oauth2/request_auth"
    assert dict(parse_qsl(url.query)) == {
        "client_id": "client-id",
        "redirect_uri": config.yahoo_redirect_uri,
        "response_type": "code",
        "scope": "fspt-r",
        "state": "a&b",
    }


def test_code_exchange_posts_a_form_with_basic_authentication(server, config):
    server.routes[TOKEN_PATH] = TOKEN_RESPONSE

    exchange_code("a-code", create_import_deadline())

    [request] = server.requests
    assert request.authorization.parameters == {
        "username": "client-id",
        "password": "client-secret",
    }
    assert request.form.to_dict() == {
        "grant_type": "authorization_code",
        "code": "a-code",
        "redirect_uri": config.yahoo_redirect_uri,
    }


def test_refresh_returns_the_rotated_tokens_and_their_expiry(server):
    server.routes[TOKEN_PATH] = TOKEN_RESPONSE
    now = datetime.now(UTC).replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        tokens = refresh_tokens("old-refresh", create_import_deadline())

    assert tokens == YahooTokens("new-access", "new-refresh", now + timedelta(hours=1))


def test_refresh_keeps_the_refresh_token_when_none_is_returned(server):
    server.routes[TOKEN_PATH] = {"access_token": "new-access"}

    assert refresh_tokens("old-refresh", create_import_deadline()).refresh_token == "old-refresh"


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        (build_json_reply({"error": "INVALID_REFRESH_TOKEN"}, 400), YahooReconnectError),
        (build_json_reply({"error": "invalid_grant"}, 401), YahooReconnectError),
        (build_json_reply({"error": "TOKEN_EXPIRED"}, 401), YahooReconnectError),
        (build_json_reply({"error": "ACCOUNT_NOT_AUTHORIZED"}, 403), YahooReconnectError),
        (build_json_reply({"error": "INVALID_CLIENT_SECRET"}, 401), ProviderUnavailableError),
        (build_json_reply({"error": "invalid_request"}, 400), ProviderUnavailableError),
        (build_json_reply({"error": "invalid_grant"}, 500), ProviderUnavailableError),
        (Reply(403, "<html>Forbidden</html>"), ProviderUnavailableError),
        (Reply(429), ProviderUnavailableError),
        (Reply(999, "Request denied"), ProviderUnavailableError),
    ],
)
def test_refusal_asks_to_reconnect_only_when_that_helps(server, reply, expected_error):
    server.routes[TOKEN_PATH] = reply

    with pytest.raises(expected_error):
        refresh_tokens("old-refresh", create_import_deadline())


def test_invalid_token_response_does_not_expose_its_tokens(server):
    server.routes[TOKEN_PATH] = {"refresh_token": "secret-value"}

    with capture_logs() as logs, pytest.raises(ProviderUnavailableError) as error:
        exchange_code("a-code", create_import_deadline())

    assert "secret-value" not in f"{logs} {error.value} {error.value.__cause__}"
