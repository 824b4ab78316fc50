from uuid import uuid4

import pytest

from faircatch.database import db
from faircatch.providers.types import Provider
from tests.leagues.factories import create_league
from tests.support import run_in_parallel
from tests.trades.factories import build_trade_body


@pytest.fixture
def body():
    return build_trade_body(id=str(uuid4()))


def list_trades(client):
    return client.get("/trades").json["trades"]


@pytest.mark.parametrize(("team_count", "asset_count"), [(2, 2), (6, 60)])
def test_trade_is_returned_as_it_was_sent(client, team_count, asset_count):
    body = build_trade_body(team_count, asset_count)

    response = client.post("/trades", json=body)

    assert response.status_code == 201
    assert {key: response.json[key] for key in body} == body
    assert client.get(f"/trades/{response.json['id']}").json == response.json


def test_retry_saves_once(client, body):
    responses = [client.post("/trades", json=body) for _ in range(2)]

    assert [response.json for response in responses] == list_trades(client) * 2


def test_parallel_requests_save_once(create_client, client, user, body):
    clients = [create_client(user) for _ in range(8)]

    responses = run_in_parallel(lambda: clients.pop().post("/trades", json=body), len(clients))

    assert [response.json for response in responses] == list_trades(client) * 8


def test_known_id_with_different_content_is_a_conflict(client, body):
    saved_trade = client.post("/trades", json=body).json

    response = client.post("/trades", json={**body, "sport": "MLB"})

    assert (response.status_code, response.json["code"]) == (409, "trade_conflict")
    assert list_trades(client) == [saved_trade]


def test_id_of_another_users_trade_behaves_like_a_new_id(client, create_client, create_user, body):
    other_client = create_client(create_user())
    other_trade = other_client.post("/trades", json=body).json

    response = client.post("/trades", json={**body, "sport": "MLB"})

    assert (response.status_code, response.json["sport"]) == (201, "MLB")
    assert list_trades(other_client) == [other_trade]


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_users_trade_is_not_found(client, create_client, create_user, body, method):
    client.post("/trades", json=body)

    response = create_client(create_user()).open(f"/trades/{body['id']}", method=method)

    assert response.status_code == 404
    assert len(list_trades(client)) == 1


def test_own_league_is_stored(client, user, body):
    league_id = str(create_league(user).id)

    assert (
        client.post("/trades", json={**body, "leagueId": league_id}).json["leagueId"] == league_id
    )


def test_another_users_league_is_stored_as_null(client, create_user, body):
    league_id = str(create_league(create_user()).id)

    assert client.post("/trades", json={**body, "leagueId": league_id}).json["leagueId"] is None


def test_trade_outlives_its_league(client, user, body):
    league = create_league(user)
    saved_trade = client.post("/trades", json={**body, "leagueId": str(league.id)}).json

    db.session.delete(league)
    db.session.commit()

    assert list_trades(client) == [{**saved_trade, "leagueId": None}]


def test_trade_keeps_the_provider_of_its_deleted_league(client, user, body):
    league = create_league(user, provider=Provider.YAHOO)
    client.post("/trades", json={**body, "leagueId": str(league.id)})

    db.session.delete(league)
    db.session.commit()

    assert list_trades(client)[0]["leagueProvider"] == "yahoo"


def test_deleted_trade_is_gone(client, body):
    client.post("/trades", json=body)

    assert client.delete(f"/trades/{body['id']}").status_code == 204
    assert client.get(f"/trades/{body['id']}").status_code == 404


def test_each_change_emits_one_event_to_the_owner(client, user, body, emitted_events):
    for _ in range(2):
        client.post("/trades", json=body)
    for _ in range(2):
        client.delete(f"/trades/{body['id']}")

    assert emitted_events == [("trades_updated", f"user:{user.id}")] * 2
