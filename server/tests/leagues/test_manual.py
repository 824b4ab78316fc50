from uuid import uuid4

import pytest

from faircatch.providers.types import Provider
from faircatch.valuation.types import Sport
from tests.leagues.factories import create_league
from tests.players.factories import build_player, create_generic_picks, create_player, store_players

BODY = {
    "name": " Office League ",
    "sport": "NFL",
    "format": {"leagueType": "redraft", "qbFormat": "1QB", "ppr": 0.5, "tePremium": 0},
    "teamNames": ["Ann", "Bo", "Cy"],
}


@pytest.fixture
def league(client):
    return client.post("/leagues", json=BODY).json


def get_team_path(league, index):
    return f"/leagues/{league['id']}/teams/{league['teams'][index]['id']}"


def put_roster(client, league, index, player_ids, **body):
    path = f"{get_team_path(league, index)}/roster"
    return client.put(path, json={"playerIds": player_ids, **body})


def test_new_league_has_its_teams_and_nothing_detected(league):
    assert (league["name"], league["provider"], league["ppr"]) == ("Office League", "manual", 0.5)
    assert [team["name"] for team in league["teams"]] == ["Ann", "Bo", "Cy"]
    assert not any(league["detected"].values())


def test_baseball_league_gets_baseball_slots(client):
    league = client.post("/leagues", json={**BODY, "sport": "MLB"}).json

    assert {"C", "SS", "UTIL", "SP"} <= {slot["label"] for slot in league["slots"]}
    assert league["rosterLimit"] > len(league["slots"])


def test_switching_to_superflex_adds_the_slot(client, league):
    updated = client.patch(f"/leagues/{league['id']}", json={"qbFormat": "SF"}).json

    assert updated["slots"][:-1] == league["slots"]
    assert updated["slots"][-1]["eligiblePositions"] == ["QB", "RB", "WR", "TE"]


@pytest.mark.parametrize(("team_count", "code"), [(1, "too_few_teams"), (65, "too_many_teams")])
def test_team_count_is_bounded(client, team_count, code):
    response = client.post("/leagues", json={**BODY, "teamNames": ["Team"] * team_count})

    assert (response.status_code, response.json["code"]) == (422, code)


def test_blank_team_name_is_refused(client):
    assert client.post("/leagues", json={**BODY, "teamNames": ["A", "  "]}).status_code == 422


def test_league_count_is_bounded(client, league, monkeypatch):
    monkeypatch.setattr("faircatch.leagues.limits.MAX_LEAGUE_COUNT", 1)

    assert client.post("/leagues", json=BODY).json["code"] == "too_many_leagues"


def test_league_can_be_renamed(client, league):
    assert client.patch(f"/leagues/{league['id']}", json={"name": "New"}).json["name"] == "New"


def test_added_team_comes_last(client, league):
    client.delete(get_team_path(league, 0))
    client.post(f"/leagues/{league['id']}/teams", json={"name": "Di"})

    teams = client.get(f"/leagues/{league['id']}").json["teams"]

    assert [team["name"] for team in teams] == ["Bo", "Cy", "Di"]


def test_team_65_is_refused(client):
    league = client.post("/leagues", json={**BODY, "teamNames": ["Team"] * 64}).json

    response = client.post(f"/leagues/{league['id']}/teams", json={"name": "Di"})

    assert response.json["code"] == "too_many_teams"


def test_team_can_be_renamed(client, league):
    response = client.patch(get_team_path(league, 1), json={"name": "Bob"})

    assert response.json["teams"][1]["name"] == "Bob"


def test_removing_my_team_clears_the_choice(client, league):
    client.patch(f"/leagues/{league['id']}", json={"myTeamId": league["teams"][0]["id"]})

    assert client.delete(get_team_path(league, 0)).json["myTeamId"] is None


def test_last_two_teams_cannot_be_removed(client, league):
    client.delete(get_team_path(league, 0))

    assert client.delete(get_team_path(league, 1)).json["code"] == "too_few_teams"


def test_team_of_another_league_is_not_found(client, league):
    assert client.delete(f"/leagues/{league['id']}/teams/{uuid4()}").status_code == 404


def test_roster_is_stored_with_reserves_and_reranks_the_teams(client, league):
    first_id, second_id = create_player().id, create_player().id

    response = put_roster(
        client, league, 2, [first_id, second_id, first_id], reservePlayerIds=[second_id]
    )

    team = response.json["teams"][2]
    assert (team["playerIds"], team["reservePlayerIds"]) == ([first_id, second_id], [second_id])
    assert team["powerRank"] == 1


def test_roster_limit_grows_to_the_largest_roster(client, league):
    players = store_players([build_player() for _ in range(league["rosterLimit"] + 3)])

    response = put_roster(client, league, 0, [player.id for player in players])

    assert response.json["rosterLimit"] == len(players)


def test_team_can_keep_its_own_player(client, league):
    player_id = create_player().id
    put_roster(client, league, 0, [player_id])

    assert put_roster(client, league, 0, [player_id]).status_code == 200


def test_player_cannot_be_on_two_teams(client, league):
    player_id = create_player().id
    put_roster(client, league, 0, [player_id])

    response = put_roster(client, league, 1, [player_id])

    assert (response.status_code, response.json["code"]) == (409, "player_already_rostered")


def test_roster_takes_only_players_of_the_sport(client, league):
    asset_ids = ["nfl:missing", create_player(sport=Sport.MLB).id, create_generic_picks()[0].id]

    codes = {put_roster(client, league, 0, [asset_id]).json["code"] for asset_id in asset_ids}

    assert codes == {"unknown_player"}


def test_reserve_must_be_on_the_roster(client, league):
    response = put_roster(client, league, 0, [], reservePlayerIds=[create_player().id])

    assert response.json["code"] == "invalid_request"


def test_roster_size_is_bounded(client, league):
    response = put_roster(client, league, 0, [f"nfl:{index}" for index in range(101)])

    assert response.json["code"] == "too_many_players"


def test_manual_league_cannot_be_refreshed(client, league):
    assert client.post(f"/leagues/{league['id']}/refresh").json["code"] == "league_not_imported"


def test_imported_league_cannot_be_edited(client, user):
    path = f"/leagues/{create_league(user, provider=Provider.SLEEPER).id}"

    assert client.post(f"{path}/teams", json={"name": "Di"}).json["code"] == "league_not_manual"
    assert client.patch(path, json={"name": "New"}).json["code"] == "league_not_manual"
