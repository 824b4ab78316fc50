"""Request bodies at gunicorn, and the product's limits at their exact boundaries."""

import json

import pytest
import requests

from dev.processes import run_production_api
from faircatch.request_body import MAX_REQUEST_BYTES
from tests.leagues.api import post_import
from tests.leagues.factories import create_league
from tests.leagues.provider_routes import SLEEPER_ID
from tests.players.factories import build_player, store_players
from tests.scripted_server import Reply
from tests.trades.factories import build_trade_body

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(scope="module")
def post_body(session_app, base_settings):
    """Return a function that posts raw bytes to a route that needs no token."""
    with run_production_api(base_settings) as url:
        yield lambda body: requests.post(f"{url}/auth/verify", body, headers=JSON_HEADERS)


def get_outcome(response):
    return response.status_code, json.loads(response.text).get("code")


def post_league(client, team_count):
    league_format = {"leagueType": "redraft", "qbFormat": "1QB", "ppr": 1, "tePremium": 0}
    body = {"name": "League", "sport": "NFL", "format": league_format}
    return client.post("/leagues", json={**body, "teamNames": ["Team"] * team_count})


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("extra_byte_count", "expected_outcome"),
    [(0, (400, "invalid_code")), (1, (413, "request_too_large"))],
)
def test_body_is_limited_to_256_kb(post_body, is_chunked, extra_byte_count, expected_outcome):
    body = b'{"email": "ada@example.com", "code": "1"}'.ljust(MAX_REQUEST_BYTES + extra_byte_count)

    response = post_body(iter([body[:1000], body[1000:]]) if is_chunked else body)

    assert get_outcome(response) == expected_outcome


@pytest.mark.parametrize(
    "value",
    [b"[" * 100_000 + b"]" * 100_000, b'{"a":' * 40_000 + b"1" + b"}" * 40_000, b"9" * 100_000],
    ids=["nested arrays", "nested objects", "long integer"],
)
def test_json_that_python_cannot_decode_is_a_bad_request(post_body, value):
    assert get_outcome(post_body(b'{"email": %b}' % value)) == (400, "invalid_request")


def test_no_nesting_depth_near_the_recursion_limit_is_a_server_error(client):
    for depth in range(850, 1000, 3):
        body = json.dumps(build_trade_body(sport="@", id="@", format={"ppr": "@"}))
        body = body.replace('"@"', "[" * depth + "]" * depth)

        assert client.post("/trades", data=body, headers=JSON_HEADERS).status_code == 400


@pytest.mark.parametrize(
    ("team_count", "asset_count", "expected_status"), [(6, 60, 201), (7, 60, 422), (6, 61, 422)]
)
def test_trade_is_limited_to_6_teams_and_60_assets(
    client, team_count, asset_count, expected_status
):
    response = client.post("/trades", json=build_trade_body(team_count, asset_count))

    assert response.status_code == expected_status


def test_league_is_limited_to_64_teams(client):
    assert get_outcome(post_league(client, 64)) == (201, None)
    assert get_outcome(post_league(client, 65)) == (422, "too_many_teams")


def test_team_is_limited_to_100_players(client, user):
    league = create_league(user)
    player_ids = [player.id for player in store_players([build_player() for _ in range(101)])]

    outcomes = [
        get_outcome(
            client.put(
                f"/leagues/{league.id}/teams/{league.teams[0].id}/roster",
                json={"playerIds": player_ids[:player_count]},
            )
        )
        for player_count in (100, 101)
    ]

    assert outcomes == [(200, None), (422, "too_many_players")]


def test_user_is_limited_to_100_leagues(client, user):
    for _ in range(99):
        create_league(user)

    assert get_outcome(post_league(client, 2)) == (201, None)
    assert get_outcome(post_league(client, 2)) == (409, "too_many_leagues")


def test_provider_response_is_limited_to_50_mb(client, server):
    # `null` within the limit would mean that the league does not exist.
    server.routes[f"/v1/league/{SLEEPER_ID}"] = Reply(body=[b"null", *[b" " * 1_000_000] * 50])

    assert get_outcome(post_import(client)) == (502, "provider_unavailable")
