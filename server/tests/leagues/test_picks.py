from collections import Counter
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from faircatch.database import get_utc_now
from faircatch.leagues.picks import compute_pick_tier
from faircatch.leagues.service import get_owned_league
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.players.picks import PickTier, get_next_draft_season
from tests.leagues.api import (
    create_sleeper_players,
    get_extra_asset,
    list_team_values,
    patch_league,
    post_import,
    post_refresh,
)
from tests.leagues.provider_routes import build_sleeper_routes
from tests.players.factories import create_generic_picks

SEASON = get_next_draft_season(get_utc_now().date())


def build_routes(*args, **kwargs):
    return build_sleeper_routes(*args, **{"season": str(SEASON - 1), **kwargs})


@pytest.fixture(autouse=True)
def generic_values(server):
    server.routes = build_routes()
    create_sleeper_players(3000, 2000, 1000)
    return {pick.name: pick.dynasty_value for pick in create_generic_picks()}


def list_picks(league, team_index):
    return [get_extra_asset(league, pick_id) for pick_id in league["teams"][team_index]["pickIds"]]


def test_weakest_team_has_the_early_pick(client, generic_values):
    league = post_import(client).json

    first_picks = [list_picks(league, index)[0] for index in range(3)]

    expected_names = [f"{SEASON} {tier} 1st" for tier in ("Late", "Mid", "Early")]
    assert [(pick["name"], pick["dynastyValue"]) for pick in first_picks] == [
        (name, generic_values[name]) for name in expected_names
    ]


def test_traded_pick_has_the_tier_of_its_original_team(client, server):
    traded_pick = {"season": str(SEASON), "round": 1, "roster_id": 3, "owner_id": 1}
    server.routes = build_routes(traded_picks=[traded_pick])

    league = post_import(client).json

    pick = list_picks(league, 0)[1]
    assert pick["name"] == f"{SEASON} Early 1st"
    assert pick["originalTeamId"] == league["teams"][2]["id"]


def test_later_draft_has_no_tier(client, generic_values):
    pick = list_picks(post_import(client).json, 2)[5]

    assert pick["name"] == f"{SEASON + 1} 1st"
    assert pick["dynastyValue"] == generic_values[pick["name"]]


def test_round_five_has_no_value(client):
    pick = list_picks(post_import(client).json, 0)[4]

    assert (pick["name"], pick["dynastyValue"]) == (f"{SEASON} 5th", 0)


def test_pick_of_a_past_year_has_no_value(client, server):
    server.routes = build_routes(season="2020")

    pick = list_picks(post_import(client).json, 0)[0]

    assert (pick["name"], pick["dynastyValue"]) == ("2021 1st", 0)


def test_pick_keeps_its_id_when_its_tier_changes(client, server):
    league = post_import(client).json
    server.routes = build_routes([["3"], ["2"], ["1"]])

    refreshed = post_refresh(client, league).json

    assert list_team_values(refreshed, "pickIds") == list_team_values(league, "pickIds")
    assert list_picks(refreshed, 0)[0]["name"] == f"{SEASON} Early 1st"


def test_picks_are_offered_in_keeper_but_not_in_redraft(client):
    league = post_import(client).json

    redraft = patch_league(client, league, leagueType="redraft").json
    keeper = patch_league(client, league, leagueType="keeper").json

    assert (list_team_values(redraft, "pickIds"), redraft["extraAssets"]) == ([[], [], []], [])
    assert list_team_values(keeper, "pickIds") == list_team_values(league, "pickIds")


def test_finished_rookie_draft_replaces_its_picks_with_the_rookies(client, server):
    server.routes = build_routes([[], ["2"]], season=str(SEASON), status="pre_draft")
    league = post_import(client).json
    draft = {"season": str(SEASON), "status": "complete"}
    server.routes = build_routes(
        [["1"], ["2"]], drafts=[draft], season=str(SEASON), status="pre_draft"
    )

    refreshed = post_refresh(client, league).json

    assert list_picks(league, 0)[0]["name"].startswith(str(SEASON))
    assert list_picks(refreshed, 0)[0]["name"] == f"{SEASON + 1} 1st"
    assert refreshed["teams"][0]["playerIds"] == ["nfl:1"]


def test_snapshot_has_the_same_picks_as_the_response(client, user):
    league = post_import(client).json

    snapshot = load_league_snapshot(get_owned_league(user, UUID(league["id"])))

    assert [(pick.id, pick.dynasty_value) for pick in snapshot.teams[0].picks] == [
        (pick["id"], pick["dynastyValue"]) for pick in list_picks(league, 0)
    ]


def test_pick_is_mid_until_the_rank_is_known():
    assert compute_pick_tier(None, 12) is PickTier.MID


@given(st.integers(1, 64))
def test_tiers_split_a_league_into_thirds(team_count):
    counts = Counter(compute_pick_tier(rank + 1, team_count) for rank in range(team_count))

    assert counts[PickTier.EARLY] == counts[PickTier.LATE] == round(team_count / 3)
