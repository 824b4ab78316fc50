from datetime import timedelta
from threading import Barrier

import pytest
from pydantic import SecretStr
from sqlalchemy import update

from faircatch.database import db, get_utc_now
from faircatch.leagues.yahoo.models import YahooConnection
from tests.leagues.api import get_league, post_refresh
from tests.leagues.provider_routes import YAHOO_KEY
from tests.leagues.yahoo.api import TOKEN_PATH, connect_yahoo, import_yahoo_league, is_connected
from tests.scripted_server import Reply, build_json_reply
from tests.support import run_in_parallel

SETTINGS_PATH = f"/fantasy/v2/league/{YAHOO_KEY};out=settings,standings"
EXPIRED_TOKEN_REPLY = Reply(401, 'oauth_problem="token_expired"')


def update_connection(**values):
    db.session.execute(update(YahooConnection).values(values))
    db.session.commit()


def expire_access_token():
    update_connection(access_expires_at=get_utc_now())


def list_sent_refresh_tokens(server):
    forms = [request.form for request in server.requests]
    return [form["refresh_token"] for form in forms if "refresh_token" in form]


def test_expired_token_is_refreshed_and_the_rotated_pair_is_stored(connected_client, server):
    for _ in range(2):
        expire_access_token()
        import_yahoo_league(connected_client)

    assert list_sent_refresh_tokens(server) == ["refresh-1", "refresh-2"]
    assert server.requests[-1].headers["Authorization"] == "Bearer access-3"


def test_parallel_requests_with_a_rejected_token_refresh_once(connected_client, server):
    settings, barrier = server.routes[SETTINGS_PATH], Barrier(4, timeout=10)

    def reject_first_token(request):
        if request.headers["Authorization"] != "Bearer access-1":
            return settings
        barrier.wait()
        return EXPIRED_TOKEN_REPLY

    server.routes[SETTINGS_PATH] = reject_first_token

    responses = run_in_parallel(lambda: import_yahoo_league(connected_client), 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert list_sent_refresh_tokens(server) == ["refresh-1"]


def test_lock_of_a_dead_process_expires(connected_client):
    expire_access_token()
    update_connection(refresh_locked_until=get_utc_now() + timedelta(milliseconds=100))

    assert import_yahoo_league(connected_client).status_code == 200


def test_second_rejection_asks_to_reconnect_and_keeps_the_tokens(connected_client, server):
    server.routes[SETTINGS_PATH] = EXPIRED_TOKEN_REPLY

    response = import_yahoo_league(connected_client)

    assert (response.status_code, response.json["code"]) == (409, "yahoo_reconnect")
    assert list_sent_refresh_tokens(server) == ["refresh-1"]
    assert is_connected(connected_client)


def test_revoked_grant_asks_to_reconnect(connected_client, server):
    expire_access_token()
    server.routes[TOKEN_PATH] = build_json_reply({"error": "INVALID_REFRESH_TOKEN"}, 400)

    assert import_yahoo_league(connected_client).json["code"] == "yahoo_reconnect"
    assert not is_connected(connected_client)


def test_revoked_grant_does_not_delete_a_newer_sign_in(connected_client, server):
    expire_access_token()
    issue_tokens = server.routes[TOKEN_PATH]

    def reconnect_then_refuse(_request):
        server.routes[TOKEN_PATH] = issue_tokens
        connect_yahoo(connected_client)
        return build_json_reply({"error": "invalid_grant"}, 400)

    server.routes[TOKEN_PATH] = reconnect_then_refuse

    import_yahoo_league(connected_client)

    assert is_connected(connected_client)


@pytest.mark.parametrize("reply", [Reply(999), build_json_reply({"error": "INVALID_CLIENT"}, 401)])
def test_failed_token_refresh_keeps_the_tokens_and_releases_the_lock(
    connected_client, server, reply
):
    expire_access_token()
    issue_tokens, server.routes[TOKEN_PATH] = server.routes[TOKEN_PATH], reply

    assert import_yahoo_league(connected_client).json["code"] == "provider_unavailable"
    server.routes[TOKEN_PATH] = issue_tokens
    assert import_yahoo_league(connected_client).status_code == 200


@pytest.mark.parametrize(
    "reply",
    [
        Reply(401, 'oauth_problem="additional_authorization_required"'),
        Reply(403, "This application is not authorized to perform this action."),
        Reply(999, "Request denied"),
    ],
    ids=["401", "403", "999"],
)
def test_failure_that_reconnecting_cannot_fix_keeps_the_rosters(connected_client, server, reply):
    league = import_yahoo_league(connected_client).json
    server.routes[SETTINGS_PATH] = reply

    response = post_refresh(connected_client, league)

    assert response.json["message"] == "Provider unavailable, try again"
    assert get_league(connected_client, league) == league
    assert (is_connected(connected_client), list_sent_refresh_tokens(server)) == (True, [])


def test_changed_secret_key_asks_to_reconnect(connected_client, config):
    config.secret_key = SecretStr("another-secret-key-that-only-the-tests-use")

    assert import_yahoo_league(connected_client).json["code"] == "yahoo_reconnect"
