from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from faircatch.database import db, get_utc_now
from faircatch.leagues.yahoo.models import YahooConnection
from tests.leagues.yahoo.api import (
    TOKEN_PATH,
    connect_yahoo,
    import_yahoo_league,
    is_connected,
    parse_query,
    post_connection,
    start_sign_in,
)
from tests.scripted_server import build_json_reply


def test_server_without_credentials_does_not_offer_yahoo(client, config):
    config.yahoo_client_secret = None

    assert client.get("/yahoo/status").json == {"isAvailable": False, "isConnected": False}
    assert client.post("/yahoo/authorize").json["code"] == "yahoo_not_configured"
    assert import_yahoo_league(client).json["code"] == "yahoo_not_configured"


def test_sign_in_connects_the_user(client):
    assert not is_connected(client)
    assert connect_yahoo(client).json == {"isAvailable": True, "isConnected": True}


def test_callback_passes_the_grant_to_the_app_without_using_it(anonymous_client, server):
    grant = {"code": "a&error=b c\r\n#d", "state": "state"}

    response = anonymous_client.get("/yahoo/callback", query_string=grant)

    assert response.status_code == 302
    assert response.location.startswith("faircatch://yahoo?")
    assert (parse_query(response.location), server.requests) == (grant, [])


@pytest.mark.parametrize(
    ("query", "expected_error"),
    [
        ("error=access_denied&state=s", "access_denied"),
        ("error=Call+this+number", "authorization_failed"),
        ("", "authorization_failed"),
    ],
)
def test_callback_reports_a_failure_with_a_known_code(anonymous_client, query, expected_error):
    response = anonymous_client.get(f"/yahoo/callback?{query}")

    assert response.location == f"faircatch://yahoo?error={expected_error}"


def test_state_works_once(client):
    state = start_sign_in(client)
    post_connection(client, state)

    response = post_connection(client, state)

    assert (response.status_code, response.json["code"]) == (400, "invalid_yahoo_state")


def test_state_expires(client):
    state = start_sign_in(client)

    with time_machine.travel(get_utc_now() + timedelta(minutes=11)):
        assert post_connection(client, state).json["code"] == "invalid_yahoo_state"


def test_forwarded_authorization_url_connects_nobody(client, create_client, create_user, server):
    recipient = create_client(create_user())

    response = post_connection(recipient, start_sign_in(client))

    assert response.json["code"] == "invalid_yahoo_state"
    assert (is_connected(client), is_connected(recipient), server.requests) == (False, False, [])


def test_refused_code_asks_for_a_new_sign_in(client, server):
    server.routes[TOKEN_PATH] = build_json_reply({"error": "invalid_grant"}, 400)

    assert connect_yahoo(client).json["code"] == "yahoo_reconnect"


def test_tokens_are_encrypted_at_rest(connected_client):
    row = db.session.execute(select(YahooConnection.__table__)).one()

    assert "access-1" not in str(row)
    assert "refresh-1" not in str(row)


def test_second_sign_in_replaces_the_tokens(connected_client, server):
    connect_yahoo(connected_client)

    import_yahoo_league(connected_client)

    assert server.requests[-1].headers["Authorization"] == "Bearer access-2"


def test_disconnect_deletes_the_tokens(connected_client):
    assert connected_client.delete("/yahoo/connection").status_code == 204
    assert import_yahoo_league(connected_client).json["code"] == "yahoo_reconnect"
