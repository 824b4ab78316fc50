from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import delete, func, select

from faircatch.database import db
from faircatch.insights import storage
from faircatch.insights.models import StoredInsights
from faircatch.leagues.models import League
from faircatch.leagues.tasks import rerank_leagues
from tests.leagues.factories import build_team, create_league
from tests.players.factories import store_players


def get_insights(client, league):
    response = client.get(f"/leagues/{league.id}/insights")
    assert response.status_code == 200, response.json
    return response.json


def count_stored_insights():
    return db.session.scalar(select(func.count()).select_from(StoredInsights))


def run_after_computation(monkeypatch, callback):
    """Run `callback` in each request between computing the insights and storing them."""
    compute_insights = storage.compute_insights

    def compute_and_call(league, snapshot):
        insights = compute_insights(league, snapshot)
        callback()
        return insights

    monkeypatch.setattr(storage, "compute_insights", compute_and_call)


def test_teams_are_listed_strongest_first(client, league, team_ids):
    teams = get_insights(client, league)["teams"]

    assert [team["teamId"] for team in teams] == [team_ids[index] for index in (3, 1, 0, 2)]
    assert [team["starterValue"] for team in teams] == [6200, 6100, 6000, 6000]


def test_a_team_has_its_lineup_bench_and_position_groups(client, league):
    team = get_insights(client, league)["teams"][2]

    assert team["lineup"] == [
        {"label": "RB", "playerId": "RB:1000"},
        {"label": "WR", "playerId": "WR:5000"},
    ]
    assert team["benchIds"] == ["WR:4000", "K:0"]
    assert team["positions"][2] == {
        "position": "WR",
        "starterValue": 5000,
        "benchValue": 4000,
        "rank": 1,
        "isRated": True,
        "isStrength": True,
        "isWeakness": False,
        "hasDepth": True,
    }


def test_an_idea_names_its_assets_gap_and_lineup_changes(client, league, team_ids):
    insights = get_insights(client, league)

    idea = next(idea for idea in insights["ideas"] if idea["get"] == ["RB:4100"])
    assert (insights["status"], insights["neededPositions"]) == ("ready", ["RB"])
    assert (idea["leagueId"], idea["partnerTeamId"]) == (str(league.id), team_ids[1])
    assert (idea["give"], idea["valueGapPct"], idea["verdict"]) == (["WR:4000"], 2.5, "fair")
    assert (idea["userImpact"]["lineupDelta"], idea["partnerImpact"]["lineupDelta"]) == (3100, 2900)
    assert (idea["fixedPosition"]["rankBefore"], idea["fixedPosition"]["rankAfter"]) == (4, 2)
    assert idea["partnerReason"]["kind"] == "lineup_gain"


def test_unchanged_inputs_return_the_stored_result(client, league):
    assert get_insights(client, league) == get_insights(client, league)


def test_choosing_another_team_recomputes_the_result(client, league, team_ids):
    get_insights(client, league)

    client.patch(f"/leagues/{league.id}", json={"myTeamId": team_ids[1]})

    insights = get_insights(client, league)
    assert (insights["myTeamId"], insights["neededPositions"]) == (team_ids[1], ["WR"])
    assert count_stored_insights() == 1


def test_changing_the_format_recomputes_the_result(client, league):
    get_insights(client, league)

    client.patch(f"/leagues/{league.id}", json={"ppr": 0})

    assert get_insights(client, league)["teams"][0]["totalValue"] == 5500 + 4510 + 1012


def test_new_player_values_recompute_the_result(client, league, players):
    get_insights(client, league)
    players["RB:1000"].base_value = 9000

    store_players([players["RB:1000"]])

    assert get_insights(client, league)["teams"][0]["starterValue"] == 14000


def test_parallel_first_requests_all_succeed(create_client, user, league, monkeypatch):
    clients = [create_client(user) for _ in range(4)]
    run_after_computation(monkeypatch, Barrier(len(clients), timeout=30).wait)

    with ThreadPoolExecutor(len(clients)) as executor:
        results = list(executor.map(lambda client: get_insights(client, league), clients))

    assert all(result["ideas"] == results[0]["ideas"] for result in results)
    assert count_stored_insights() == 1


def test_a_league_deleted_during_the_computation_stores_nothing(client, league, monkeypatch):
    def delete_league():
        with db.engine.begin() as connection:
            connection.execute(delete(League))

    run_after_computation(monkeypatch, delete_league)

    assert get_insights(client, league)["status"] == "ready"
    assert count_stored_insights() == 0


def test_deleting_the_league_deletes_its_insights(client, league):
    get_insights(client, league)

    client.delete(f"/leagues/{league.id}")

    assert count_stored_insights() == 0


@pytest.mark.parametrize(
    ("rosters", "overrides", "expected_status"),
    [
        ([[], []], {}, "empty_rosters"),
        ([["K:0"], ["unknown"]], {}, "no_values"),
        ([["RB:1000"], ["RB:5000"]], {"my_team_id": None}, "no_team_chosen"),
        ([[], ["RB:5000"]], {}, "my_team_empty"),
        ([["RB:1000"], ["RB:5000"], []], {}, "no_ideas_found"),
    ],
)
@pytest.mark.usefixtures("players")
def test_the_status_tells_why_there_are_no_ideas(client, user, rosters, overrides, expected_status):
    league = create_league(user, [build_team(roster) for roster in rosters], **overrides)

    insights = get_insights(client, league)

    assert (insights["status"], insights["ideas"]) == (expected_status, [])
    assert len(insights["teams"]) == len(rosters)


def test_stored_insights_are_not_found_for_another_user(client, create_client, create_user, league):
    get_insights(client, league)

    response = create_client(create_user()).get(f"/leagues/{league.id}/insights")

    assert response.status_code == 404


def test_insights_are_ready_before_the_first_request_after_a_value_refresh(
    client, league, players, monkeypatch
):
    path = f"/leagues/{league.id}/insights"
    previous_value = client.get(path).json["teams"][0]["starterValue"]
    players["WR:5000"].base_value = 9000
    store_players([players["WR:5000"]])

    rerank_leagues.delay("NFL")
    monkeypatch.delattr("faircatch.insights.storage.compute_insights")

    assert client.get(path).json["teams"][0]["starterValue"] == 10_000 != previous_value


def test_a_new_revision_with_the_same_rosters_reuses_the_stored_insights(client, league):
    path = f"/leagues/{league.id}"
    # The first change stores the power ranks that the fixture lacks, which re-tiers the picks.
    client.patch(path, json={"ppr": league.ppr})
    computed_at = client.get(f"{path}/insights").json["computedAt"]

    assert client.patch(path, json={"ppr": league.ppr}).status_code == 200

    assert client.get(f"{path}/insights").json["computedAt"] == computed_at
