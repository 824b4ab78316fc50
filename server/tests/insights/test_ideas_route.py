import pytest

from tests.leagues.factories import build_team, create_league


def request_ideas(client, league, **query):
    return client.get(f"/leagues/{league.id}/ideas", query_string=query)


def test_every_idea_gives_the_outgoing_asset(client, league):
    body = request_ideas(client, league, outgoingAssetId="WR:4000").json

    assert body["status"] == "ready"
    assert all("WR:4000" in idea["give"] for idea in body["ideas"])


def test_every_idea_gets_the_incoming_asset(client, league):
    body = request_ideas(client, league, incomingAssetId="RB:5000").json

    assert body["status"] == "ready"
    assert all("RB:5000" in idea["get"] for idea in body["ideas"])


def test_an_asset_without_a_value_has_its_own_status(client, league):
    body = request_ideas(client, league, outgoingAssetId="K:0").json

    assert body == {"status": "asset_has_no_value", "ideas": []}


@pytest.mark.usefixtures("players")
def test_ideas_need_a_chosen_team(client, user):
    league = create_league(user, [build_team(["RB:1000"]), build_team()], my_team_id=None)

    assert (
        request_ideas(client, league, incomingAssetId="RB:1000").json["status"] == "no_team_chosen"
    )


@pytest.mark.parametrize(
    "query",
    [{"outgoingAssetId": "RB:5000"}, {"incomingAssetId": "RB:1000"}, {"incomingAssetId": "none"}],
)
def test_an_asset_that_the_giving_side_does_not_own_is_a_conflict(client, league, query):
    response = request_ideas(client, league, **query)

    assert (response.status_code, response.json["code"]) == (409, "asset_not_on_team")


@pytest.mark.parametrize(
    "query",
    [{}, {"outgoingAssetId": " "}, {"outgoingAssetId": "RB:1000", "incomingAssetId": "RB:5000"}],
)
def test_the_query_must_name_exactly_one_asset(client, league, query):
    assert request_ideas(client, league, **query).status_code == 422


def test_another_users_league_is_not_found(create_client, create_user, league):
    response = request_ideas(create_client(create_user()), league, outgoingAssetId="WR:4000")

    assert response.status_code == 404
