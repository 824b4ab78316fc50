from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from faircatch.accounts.models import Plan
from faircatch.ai.tasks import generate_report
from faircatch.database import get_utc_now
from tests.ai.api import (
    get_latest_request,
    get_request,
    get_use_count,
    post_request,
    run_request,
)
from tests.leagues.factories import build_team, create_league
from tests.trades.factories import build_trade_body

SUGGESTION = {
    "type": "add",
    "playerId": "nfl:9",
    "name": "Spare Part",
    "position": "RB",
    "value": 310,
    "fromTeamKey": "team-0",
    "toTeamKey": "team-1",
    "gap": 0.0049,
    "isFair": True,
}


def get_section(ai_request, title):
    return next(item for item in ai_request["output"]["sections"] if item["title"] == title)


def build_league_trade(league, player_ids):
    """Return a trade between the league's first two teams, which give `player_ids` in order."""
    trade = build_trade_body(leagueId=str(league.id))
    keys = {f"team-{index}": str(team.id) for index, team in enumerate(league.teams)}
    for side in trade["sides"]:
        side["teamKey"] = keys[side["teamKey"]]
    for asset, player_id in zip(trade["assets"], player_ids, strict=True):
        asset.update(
            playerId=player_id,
            fromTeamKey=keys[asset["fromTeamKey"]],
            toTeamKey=keys[asset["toTeamKey"]],
        )
    evaluation = trade["evaluation"]
    for name in ("receivedByTeam", "givenByTeam", "netByTeam"):
        evaluation[name] = {keys[key]: value for key, value in evaluation[name].items()}
    evaluation.update(winnerTeamKey=keys["team-0"], reasons=evaluation["reasons"][:1])
    return trade


def test_request_is_accepted_as_pending(client, league, queued_ids):
    response = post_request(client, "advisor", league.id)

    assert response.status_code == 202
    assert (response.json["status"], response.json["output"]) == ("pending", None)


@pytest.mark.parametrize("kind", ["advisor", "ideas", "overview"])
def test_league_report_finishes_and_counts_one_use(user, client, league, emitted_events, kind):
    ai_request = run_request(client, kind, league.id)

    assert (ai_request["status"], ai_request["output"]["writer"]) == ("done", "rule_based")
    assert get_use_count(client) == 1
    room = f"user:{user.id}"
    assert emitted_events == [("ai_request_updated", room), ("account_updated", room)]


def test_ranked_idea_carries_the_trade_of_the_free_idea_and_a_pitch(client, league):
    idea = client.get(f"/leagues/{league.id}/insights").json["ideas"][0]

    item = get_section(run_request(client, "ideas", league.id), "Send first")["items"][0]

    assert item["trade"] == {key: idea[key] for key in ("partnerTeamId", "give", "get")}
    assert item["pitch"]


def test_breakdown_of_an_unsaved_trade_presents_the_apps_suggestions(client):
    ai_request = run_request(
        client, "breakdown", "draft-1", trade=build_trade_body(), suggestions=[SUGGESTION]
    )

    [item] = get_section(ai_request, "What would even it")["items"]
    assert (item["title"], item["tag"]) == ("Team-0 adds Spare Part", "Fair")
    assert "0.5%" in item["text"]


def test_breakdown_with_a_league_measures_both_lineups(client, league):
    trade = build_league_trade(league, ["nfl:04", "nfl:13"])

    section = get_section(run_request(client, "breakdown", "t", trade=trade), "Roster fit")

    assert [item["tag"] for item in section["items"]] == ["Lineup +3,500", "Lineup +3,500"]


def test_breakdown_says_when_a_player_has_changed_teams(client, league):
    trade = build_league_trade(league, ["nfl:20", "nfl:13"])

    section = get_section(run_request(client, "breakdown", "t", trade=trade), "Roster fit")

    assert "rosters have changed" in section["paragraphs"][0]


def test_breakdown_reads_nothing_from_another_users_league(league, create_client, create_user):
    client = create_client(create_user(plan=Plan.PRO_MONTHLY))
    trade = build_league_trade(league, ["nfl:04", "nfl:13"])

    section = get_section(run_request(client, "breakdown", "t", trade=trade), "Roster fit")

    assert "No league is attached" in section["paragraphs"][0]


@pytest.mark.parametrize(
    "fields",
    [{}, {"trade": build_trade_body(), "suggestions": [{**SUGGESTION, "toTeamKey": "other"}]}],
)
def test_breakdown_without_a_trade_or_with_a_foreign_suggestion_is_invalid(client, fields):
    assert post_request(client, "breakdown", "t", **fields).status_code == 422


@pytest.mark.parametrize(
    ("kind", "target_id"), [("advisor", uuid4()), ("ideas", "x"), ("poem", "x")]
)
def test_unknown_league_or_kind_is_not_found(client, kind, target_id):
    assert post_request(client, kind, target_id).status_code == 404


def test_another_users_league_and_report_are_not_found(client, league, create_client, create_user):
    request_id = post_request(client, "advisor", league.id).json["id"]
    other_client = create_client(create_user(plan=Plan.PRO_MONTHLY))

    assert post_request(other_client, "advisor", league.id).status_code == 404
    assert get_request(other_client, request_id)["code"] == "not_found"
    assert get_latest_request(other_client, "advisor", league.id) is None


def test_advisor_requires_a_chosen_team(user, client):
    league = create_league(user, my_team_id=None)

    assert post_request(client, "advisor", league.id).json["code"] == "team_not_chosen"


def test_league_without_values_costs_no_use(user, client):
    assert run_request(client, "overview", create_league(user).id)["failureCode"] == "no_values"
    assert get_use_count(client) == 0


def test_empty_list_of_ideas_costs_no_use(user, client, league):
    small_league = create_league(user, [build_team(["nfl:00"]), build_team(["nfl:10"])])

    assert run_request(client, "ideas", small_league.id)["failureCode"] == "no_ideas"
    assert get_use_count(client) == 0


def test_reopening_a_report_costs_no_use(client, league):
    ai_request = run_request(client, "advisor", league.id)

    assert get_latest_request(client, "advisor", str(league.id).upper()) == ai_request
    assert get_use_count(client) == 1


def test_failed_request_does_not_hide_the_stored_report(client, league, use_writer, time_machine):
    done_request = run_request(client, "advisor", league.id)
    time_machine.move_to(get_utc_now() + timedelta(seconds=5))
    use_writer(SimpleNamespace(write_report=lambda _facts: 1 / 0))
    post_request(client, "advisor", league.id)

    assert get_latest_request(client, "advisor", league.id) == done_request


def test_stored_report_says_that_its_league_changed(client, league):
    assert not run_request(client, "advisor", league.id)["hasLeagueChanged"]

    client.patch(f"/leagues/{league.id}", json={"qbFormat": "SF"})

    assert get_latest_request(client, "advisor", league.id)["hasLeagueChanged"]


def test_deleting_a_league_deletes_its_requests_at_no_cost(client, league, queued_ids):
    post_request(client, "advisor", league.id)

    client.delete(f"/leagues/{league.id}")
    generate_report(queued_ids[0])

    assert get_request(client, queued_ids[0])["code"] == "not_found"
    assert get_use_count(client) == 0
