from threading import Barrier

import pytest
from sqlalchemy import event, text

from faircatch.database import db
from tests.leagues.api import (
    create_sleeper_players,
    get_extra_asset,
    get_league,
    list_leagues,
    list_team_values,
    post_import,
)
from tests.leagues.factories import create_league
from tests.leagues.provider_routes import (
    SLEEPER_ID,
    build_sleeper_league,
    build_sleeper_routes,
)
from tests.players.factories import create_player
from tests.scripted_server import Reply
from tests.support import run_in_parallel

LEAGUE_PATH = f"/v1/league/{SLEEPER_ID}"


@pytest.fixture(autouse=True)
def _serve_league(server):
    server.routes = build_sleeper_routes()


def test_import_detects_the_format(client):
    league = post_import(client).json

    assert [league[name] for name in league["detected"]] == ["dynasty", 0.5, "SF", 0.5]
    assert all(league["detected"].values())


def test_import_answers_with_what_it_saved(client):
    create_sleeper_players(1000, 3000, 2000)

    league = post_import(client).json

    assert league == get_league(client, league)
    assert list_team_values(league, "playerIds") == [["nfl:1"], ["nfl:2"], ["nfl:3"]]
    assert list_team_values(league, "powerRank") == [3, 1, 2]


def test_import_tells_only_the_owner(client, user, emitted_events):
    post_import(client)

    assert emitted_events == [("league_updated", f"user:{user.id}")]


def test_provider_receives_all_19_digits(client, server):
    assert post_import(client).json["externalId"] == "1049732316240723968"
    assert server.requested_paths[0] == "/v1/league/1049732316240723968"


@pytest.mark.parametrize(
    "pasted_text", [f"  {SLEEPER_ID} ", f"https://sleeper.com/leagues/{SLEEPER_ID}/team"]
)
def test_padded_id_or_url_is_the_same_league(client, pasted_text):
    assert post_import(client).json["id"] == post_import(client, external_id=pasted_text).json["id"]


def test_ownerless_roster_is_named_by_its_number(client, server):
    server.routes = build_sleeper_routes([[]] * 7)

    team = post_import(client).json["teams"][6]

    assert (team["name"], team["managerName"]) == ("Team 7", None)


def test_reserves_stay_on_the_roster(client, server):
    create_sleeper_players(1000, 1000)
    server.routes = build_sleeper_routes([{"players": ["1", "2"], "taxi": ["2"]}, []])

    team = post_import(client).json["teams"][0]

    assert (team["playerIds"], team["reservePlayerIds"]) == (["nfl:1", "nfl:2"], ["nfl:2"])


def test_unknown_player_stays_on_the_roster_without_a_value(client):
    create_sleeper_players(1000, 1000)

    league = post_import(client).json

    asset = get_extra_asset(league, league["teams"][2]["playerIds"][0])
    assert (asset["name"], asset["baseValue"], asset["overallRank"]) == ("Player 3", 0, 0)


def test_unlisted_player_is_an_extra_asset_with_his_name(client):
    linebacker = create_player(
        name="Fred Warner", position="LB", base_value=0, provider_ids={"sleeper": "1"}
    )

    assert get_extra_asset(post_import(client).json, linebacker.id)["name"] == "Fred Warner"


def test_player_gains_his_value_without_another_import(client):
    league = post_import(client).json

    create_sleeper_players(1000, 3000, 2000)

    assert list_team_values(league, "powerRank") == [None] * 3
    assert get_league(client, league)["teams"][1]["playerIds"] == ["nfl:2"]


def test_second_import_updates_the_league(client, server):
    first_league = post_import(client).json
    server.routes = build_sleeper_routes(name="Renamed")

    second_league = post_import(client).json

    assert [league["name"] for league in list_leagues(client)] == ["Renamed"]
    assert list_team_values(second_league, "id") == list_team_values(first_league, "id")


def test_parallel_imports_save_one_league(client, server):
    barrier = Barrier(4, timeout=10)

    def reply_together(_request):
        barrier.wait()
        return []

    server.routes[f"{LEAGUE_PATH}/drafts"] = reply_together

    responses = run_in_parallel(lambda: post_import(client), 4)

    assert {response.json["id"] for response in responses} == {list_leagues(client)[0]["id"]}


def test_two_users_get_separate_copies(client, create_client, create_user):
    assert post_import(client).json["id"] != post_import(create_client(create_user())).json["id"]


def test_no_transaction_is_open_while_the_provider_answers(client, server):
    engine, open_counts = db.engine, []
    db.session.commit()

    def count_open_transactions(_request):
        query = (
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND state = 'idle in transaction'"
        )
        with engine.connect() as connection:
            open_counts.append(connection.scalar(text(query)))
        return build_sleeper_league()

    server.routes[LEAGUE_PATH] = count_open_transactions

    post_import(client)

    assert open_counts == [0]


def test_query_count_does_not_grow_with_roster_size(create_client, create_user, server):
    create_sleeper_players(*range(1, 151))
    post_import(create_client(create_user()))

    def count_queries(roster_size):
        player_ids = [str(index) for index in range(1, 3 * roster_size + 1)]
        server.routes = build_sleeper_routes([player_ids[index::3] for index in range(3)])
        client, statements = create_client(create_user()), []

        def record_statement(*arguments):
            statements.append(arguments[2])

        event.listen(db.engine, "before_cursor_execute", record_statement)
        post_import(client)
        event.remove(db.engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_queries(roster_size=50) == count_queries(roster_size=1)


@pytest.mark.parametrize(
    ("provider", "external_id"),
    [("sleeper", "1"), ("fleaflicker", "999"), ("sleeper", "../state/nfl")],
)
def test_unknown_league_saves_nothing(client, provider, external_id):
    response = post_import(client, provider, external_id)

    assert (response.status_code, response.json["message"]) == (404, "League not found")
    assert list_leagues(client) == []


@pytest.mark.parametrize(
    "reply",
    [Reply(403), Reply(429), Reply(503), Reply(200, "<html></html>"), Reply(200, '[{"roster_id"')],
    ids=["403", "429", "503", "html", "truncated"],
)
def test_provider_failure_saves_nothing(client, server, reply):
    server.routes[f"{LEAGUE_PATH}/rosters"] = reply

    response = post_import(client)

    assert response.status_code == 502
    assert response.json["message"] == "Provider unavailable, try again"
    assert list_leagues(client) == []


def test_silent_provider_times_out(client, server, monkeypatch):
    monkeypatch.setattr("faircatch.providers.http.IMPORT_TIMEOUT_SECONDS", 0.1)
    server.default_reply, server.routes = server.withhold_reply, {}

    assert post_import(client).json["code"] == "provider_unavailable"


@pytest.mark.parametrize(
    ("rosters", "code"),
    [([[]] * 65, "too_many_teams"), ([list(map(str, range(1, 102)))], "too_many_players")],
)
def test_oversized_league_is_refused(client, server, rosters, code):
    server.routes = build_sleeper_routes(rosters)

    assert post_import(client).json["code"] == code
    assert list_leagues(client) == []


def test_league_limit_refuses_a_new_league(client, user):
    for _ in range(100):
        create_league(user)

    response = post_import(client)

    assert (response.status_code, response.json["code"]) == (409, "too_many_leagues")


def test_league_limit_allows_updating_a_saved_league(client, monkeypatch):
    monkeypatch.setattr("faircatch.leagues.limits.MAX_LEAGUE_COUNT", 1)
    post_import(client)

    assert post_import(client).status_code == 200


def test_manual_is_not_an_import_provider(client):
    assert post_import(client, "manual").status_code == 422


def test_rate_limit_is_per_user(client, create_client, create_user):
    for _ in range(30):
        post_import(client, external_id="not an ID")

    assert post_import(client).json["code"] == "rate_limited"
    assert post_import(create_client(create_user())).status_code == 200


def test_sleeper_username_lists_leagues(client, server):
    server.routes = {
        "/v1/user/ann": {"user_id": "101"},
        "/v1/state/nfl": {"season": "2026", "season_type": "regular"},
        "/v1/user/101/leagues/nfl/2026": [build_sleeper_league()],
    }

    [league] = client.get("/sleeper/leagues", query_string={"username": " @Ann "}).json["leagues"]

    assert (league["externalId"], league["teamCount"]) == (SLEEPER_ID, 3)


def test_unknown_sleeper_username_is_not_found(client):
    assert client.get("/sleeper/leagues?username=nobody").json["code"] == "league_not_found"
