from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from faircatch.database import db
from faircatch.leagues.models import League, Team
from faircatch.leagues.tasks import rerank_leagues
from faircatch.valuation.types import Sport
from tests.leagues.api import (
    create_sleeper_players,
    get_league,
    list_leagues,
    list_team_values,
    patch_league,
    post_import,
)
from tests.leagues.factories import build_team, create_league
from tests.leagues.provider_routes import build_sleeper_routes
from tests.players.factories import create_player


@pytest.fixture
def league(client, server):
    server.routes = build_sleeper_routes()
    return post_import(client).json


def get_revision(league):
    return db.session.scalar(select(League.revision).filter_by(id=UUID(league["id"])))


def test_override_clears_only_its_own_detected_flag(client, league):
    updated = patch_league(client, league, qbFormat="1QB", ppr=league["ppr"]).json

    assert updated["qbFormat"] == "1QB"
    assert updated["detected"] == {**league["detected"], "qbFormat": False}


def test_choosing_the_detected_value_again_restores_its_flag(client, league):
    patch_league(client, league, qbFormat="1QB")

    assert patch_league(client, league, qbFormat="SF").json["detected"]["qbFormat"]


def test_override_reranks_the_teams(client, league):
    create_player(position="QB", base_value=1000, provider_ids={"sleeper": "1"})
    create_player(position="WR", base_value=1400, provider_ids={"sleeper": "2"})

    one_qb = patch_league(client, league, qbFormat="1QB").json
    superflex = patch_league(client, league, qbFormat="SF").json

    assert list_team_values(one_qb, "powerRank") == [2, 1, 3]
    assert list_team_values(superflex, "powerRank") == [1, 2, 3]


def test_change_increments_the_revision(client, league):
    revision = get_revision(league)

    patch_league(client, league, ppr=0)

    assert get_revision(league) == revision + 1


@pytest.mark.parametrize(
    "changes", [{"ppr": 0.7}, {"tePremium": 2}, {"leagueType": None}, {"myTeamId": str(uuid4())}]
)
def test_invalid_change_is_refused_whole(client, league, changes):
    assert patch_league(client, league, qbFormat="1QB", **changes).status_code == 422
    assert get_league(client, league) == league


def test_baseball_league_has_only_a_league_type(client, user):
    league = {"id": create_league(user, sport=Sport.MLB).id}

    assert patch_league(client, league, qbFormat="SF").status_code == 422
    assert patch_league(client, league, leagueType="keeper").json["leagueType"] == "keeper"


def test_my_team_can_be_cleared(client, league):
    patch_league(client, league, myTeamId=league["teams"][0]["id"])

    assert patch_league(client, league, myTeamId=None).json["myTeamId"] is None


def test_list_has_own_leagues_newest_first(client, user, create_user):
    create_league(user, name="Older")
    create_league(user, [build_team(power_rank=2), build_team(power_rank=1)], name="Newer")
    create_league(create_user())

    rows = [(item["name"], item["teamCount"], item["myTeamRank"]) for item in list_leagues(client)]

    assert rows == [("Newer", 2, 2), ("Older", 2, None)]


def test_delete_removes_the_league_and_its_teams(client, league, emitted_events):
    assert client.delete(f"/leagues/{league['id']}").status_code == 204
    assert db.session.scalar(select(func.count(Team.id))) == 0
    assert [event for event, _room in emitted_events] == ["league_updated"]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"ppr": 0}),
        ("DELETE", "", None),
        ("POST", "/refresh", None),
        ("POST", "/teams", {"name": "A"}),
        ("PATCH", "/teams/{team_id}", {"name": "A"}),
        ("DELETE", "/teams/{team_id}", None),
        ("PUT", "/teams/{team_id}/roster", {"playerIds": []}),
    ],
)
def test_another_users_league_is_not_found(client, create_user, method, path, body):
    league = create_league(create_user())
    url = f"/leagues/{league.id}{path.format(team_id=league.my_team_id)}"

    assert client.open(url, method=method, json=body).status_code == 404


def test_rerank_stores_the_ranks_of_new_values(client, league):
    create_sleeper_players(1000, 3000, 2000)

    rerank_leagues("NFL")

    assert list_team_values(get_league(client, league), "powerRank") == [3, 1, 2]


def test_rerank_leaves_an_unchanged_league_alone(league, emitted_events):
    create_sleeper_players(1000, 3000, 2000)
    rerank_leagues("NFL")
    revision = get_revision(league)

    rerank_leagues("NFL")

    assert (get_revision(league), len(emitted_events)) == (revision, 1)
