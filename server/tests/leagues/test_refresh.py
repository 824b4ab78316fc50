import pytest

from tests.leagues.api import (
    create_sleeper_players,
    get_league,
    list_leagues,
    list_team_values,
    patch_league,
    post_import,
    post_refresh,
)
from tests.leagues.provider_routes import SLEEPER_ID, build_sleeper_league, build_sleeper_routes
from tests.scripted_server import Reply

SUCCESSOR_ID = "1312000000000000001"
SUCCESSOR = {"league_id": SUCCESSOR_ID, "previous_league_id": SLEEPER_ID, "season": "2027"}


@pytest.fixture
def league(client, server):
    """An imported league with the second team chosen and the QB format overridden."""
    create_sleeper_players(1000, 3000, 2000)
    server.routes = build_sleeper_routes()
    league = post_import(client).json
    return patch_league(client, league, myTeamId=league["teams"][1]["id"], qbFormat="1QB").json


def build_renewal_routes(successor=SUCCESSOR):
    return {
        **build_sleeper_routes(status="complete"),
        **build_sleeper_routes(**successor),
        "/v1/user/101/leagues/nfl/2027": [build_sleeper_league(**successor)],
    }


def get_user_choices(league):
    return league["id"], league["myTeamId"], league["qbFormat"], league["detected"]["qbFormat"]


def test_refresh_moves_players_and_keeps_team_ids(client, server, league):
    server.routes = build_sleeper_routes([["2"], ["1"], ["3"]])

    refreshed = post_refresh(client, league).json

    assert list_team_values(refreshed, "playerIds") == [["nfl:2"], ["nfl:1"], ["nfl:3"]]
    assert list_team_values(refreshed, "id") == list_team_values(league, "id")
    assert refreshed["myTeamRank"] == 3


def test_refresh_keeps_overrides_and_updates_the_other_fields(client, server, league):
    server.routes = build_sleeper_routes(scoring_settings={"rec": 1})

    refreshed = post_refresh(client, league).json

    assert get_user_choices(refreshed) == get_user_choices(league)
    assert (refreshed["ppr"], refreshed["detected"]["ppr"]) == (1, True)


def test_refresh_follows_a_renewed_league(client, server, league):
    server.routes = build_renewal_routes()

    refreshed = post_refresh(client, league).json

    assert (refreshed["externalId"], refreshed["season"]) == (SUCCESSOR_ID, 2027)
    assert get_user_choices(refreshed) == get_user_choices(league)


def test_importing_the_new_seasons_id_updates_the_saved_league(client, server, league):
    server.routes = build_renewal_routes()

    imported = post_import(client, external_id=SUCCESSOR_ID).json

    assert imported["season"] == 2027
    assert get_user_choices(imported) == get_user_choices(league)


def test_importing_the_old_seasons_id_does_not_go_back(client, server, league):
    server.routes = build_renewal_routes()
    post_refresh(client, league)

    post_import(client, external_id=SLEEPER_ID)

    assert [saved["season"] for saved in list_leagues(client)] == [2027]


def test_slow_refresh_does_not_overwrite_a_newer_season(client, server, league):
    def import_successor(_request):
        post_import(client, external_id=SUCCESSOR_ID)
        return []

    server.routes |= build_sleeper_routes(**SUCCESSOR)
    server.routes[f"/v1/league/{SLEEPER_ID}/drafts"] = import_successor

    assert post_refresh(client, league).json["season"] == 2027


def test_refresh_into_a_season_that_is_saved_separately_is_refused(client, server, league):
    server.routes = build_renewal_routes({**SUCCESSOR, "previous_league_id": None})
    post_import(client, external_id=SUCCESSOR_ID)
    server.routes = build_renewal_routes()

    assert post_refresh(client, league).json["code"] == "league_already_saved"


def test_removed_team_is_no_longer_my_team(client, server, league):
    server.routes = build_sleeper_routes([["1"]])

    refreshed = post_refresh(client, league).json

    assert (refreshed["teamCount"], refreshed["myTeamId"]) == (1, None)


@pytest.mark.parametrize("status_code", [404, 500])
def test_failed_refresh_keeps_the_league(client, server, league, status_code):
    server.routes[f"/v1/league/{SLEEPER_ID}/rosters"] = Reply(status_code)

    assert post_refresh(client, league).status_code in {404, 502}
    assert get_league(client, league) == league


def test_refresh_does_not_restore_a_league_deleted_meanwhile(client, server, league):
    def delete_league(_request):
        client.delete(f"/leagues/{league['id']}")
        return []

    server.routes[f"/v1/league/{SLEEPER_ID}/drafts"] = delete_league

    assert post_refresh(client, league).json["code"] == "not_found"
    assert list_leagues(client) == []


def test_override_made_during_a_refresh_survives(client, server, league):
    def override_ppr(_request):
        patch_league(client, league, ppr=0)
        return []

    server.routes[f"/v1/league/{SLEEPER_ID}/drafts"] = override_ppr

    assert post_refresh(client, league).json["ppr"] == 0
