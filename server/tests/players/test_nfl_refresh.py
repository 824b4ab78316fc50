from datetime import date

import pytest

from faircatch.players.ages import compute_age
from faircatch.players.catalog import get_catalog
from faircatch.valuation.types import Sport
from tests.players import feeds
from tests.players.records import get_best_id, refresh_records
from tests.providers.recordings import read_recording, requires_recordings


def refresh_player(providers, **overrides):
    providers.routes["/v1/players/nfl"]["1"] = feeds.build_sleeper_player(1, **overrides)
    return refresh_records(Sport.NFL).get("nfl:1")


@pytest.fixture
def finished_season(providers):
    """Player 3 was drafted third and scored most."""
    providers.routes["/v1/state/nfl"] = feeds.build_state(2026, "post", 1)
    providers.routes["/v1/stats/nfl/regular/2026"] = feeds.build_stats(best_id=3)


def test_age_comes_from_the_birth_date_and_not_from_the_feeds_age(providers):
    assert refresh_player(providers, birth_date="1997-01-10", age=28)["age"] == 30


@pytest.mark.parametrize(("day", "expected_age"), [(date(2027, 2, 28), 26), (date(2027, 3, 1), 27)])
def test_age_of_a_player_born_on_a_leap_day_changes_in_march(day, expected_age):
    assert compute_age(date(2000, 2, 29), day) == expected_age


@pytest.mark.parametrize("birth_date", [None, "", "unknown", "0000-00-00", "2090-01-01"])
def test_unusable_birth_date_gives_no_age(providers, birth_date):
    assert refresh_player(providers, birth_date=birth_date)["age"] is None


def test_player_has_his_injury_code_and_provider_ids(providers):
    record = refresh_player(providers, injury_status="Sus", yahoo_id=31002, sportradar_id=None)

    assert record["injury_status"] == "SUS"
    assert record["provider_ids"] == {"sleeper": "1", "yahoo": "31002"}


def test_two_way_player_is_valued_at_his_offensive_position(providers):
    record = refresh_player(providers, position="DB", fantasy_positions=["DB", "WR"])

    assert (record["position"], record["eligible_positions"]) == ("WR", ("WR", "DB"))
    assert record["base_value"] == 10_000


def test_team_defense_is_named_without_a_full_name(providers):
    providers.routes["/v1/players/nfl"]["KC"] = {
        "first_name": "Kansas City",
        "last_name": "Chiefs",
        "position": "DEF",
        "team": "KC",
    }

    record = refresh_records(Sport.NFL)["nfl:KC"]

    assert (record["name"], record["dynasty_value"]) == ("Kansas City Chiefs", 0)


def test_placeholder_entry_is_not_stored(providers):
    assert refresh_player(providers, full_name="Duplicate Player") is None


def test_adp_of_999_means_unranked(providers):
    providers.routes["/projections/nfl/2026"][0]["stats"]["adp_ppr"] = 999.0

    record = refresh_records(Sport.NFL)["nfl:1"]

    assert (record["base_value"], record["overall_rank"], record["position_rank"]) == (0, 0, 0)


def test_position_rank_counts_only_that_position(providers):
    refresh_player(providers, position="RB", fantasy_positions=["RB"])

    record = get_catalog(Sport.NFL).build_record("nfl:3")

    assert (record["overall_rank"], record["position_rank"]) == (3, 2)


def test_player_who_leaves_the_feed_keeps_his_name_and_loses_his_value(providers):
    refresh_records(Sport.NFL)
    del providers.routes["/v1/players/nfl"]["1"]

    record = refresh_records(Sport.NFL)["nfl:1"]

    assert (record["name"], record["base_value"], record["overall_rank"]) == ("Player 1", 0, 0)
    assert "nfl:1" not in get_catalog(Sport.NFL).listed_ids


def test_in_season_values_use_the_stats_and_the_remaining_weeks(providers):
    weekly_paths = [f"/projections/nfl/2026/{week}" for week in (15, 16, 17)]
    providers.routes |= dict.fromkeys(weekly_paths, feeds.build_weekly_projections(best_id=2))
    providers.routes["/v1/state/nfl"] = feeds.build_state(2026, "regular", 15)
    providers.routes["/v1/stats/nfl/regular/2026"] = feeds.build_stats(best_id=2)

    records = refresh_records(Sport.NFL)

    assert get_best_id(records) == "nfl:2"
    assert [path for path in providers.requested_paths if "/2026/" in path] == weekly_paths


@pytest.mark.parametrize(("season_type", "week"), [("pre", 3), ("regular", 1)])
def test_adp_alone_decides_until_a_week_is_complete(providers, season_type, week):
    providers.routes["/v1/state/nfl"] = feeds.build_state(2026, season_type, week)

    assert get_best_id(refresh_records(Sport.NFL)) == "nfl:1"


@pytest.mark.parametrize("state", [(2026, "regular", 18), (2026, "post", 1), (2027, "off", 0)])
def test_first_start_in_january_uses_the_finished_season(providers, finished_season, state):
    providers.routes["/v1/state/nfl"] = feeds.build_state(*state)

    assert get_best_id(refresh_records(Sport.NFL)) == "nfl:3"


@pytest.mark.parametrize(("adp_count", "expected_id"), [(199, "nfl:3"), (200, "nfl:5")])
def test_next_season_takes_over_at_200_dynasty_adps(
    providers, finished_season, adp_count, expected_id
):
    providers.routes["/projections/nfl/2027"] = feeds.build_adp(adp_count, first_id=5)

    assert get_best_id(refresh_records(Sport.NFL)) == expected_id


def test_first_start_without_projections_ranks_active_players_by_search_rank(providers):
    del providers.routes["/projections/nfl/2026"]
    providers.routes["/v1/players/nfl"]["220"]["team"] = None

    records = refresh_records(Sport.NFL)

    assert get_best_id(records) == get_best_id(records, "dynasty_value") == "nfl:219"


@requires_recordings
def test_recorded_may_feeds_give_the_expected_dynasty_order(providers):
    providers.routes = {
        path: read_recording(f"sleeper/values_2026_05/{name}.json")
        for path, name in {
            "/v1/state/nfl": "state",
            "/v1/players/nfl": "players_nfl",
            "/projections/nfl/2026": "season_projections",
        }.items()
    }

    records = sorted(refresh_records(Sport.NFL).values(), key=lambda item: -item["dynasty_value"])

    assert [(record["name"], record["dynasty_value"]) for record in records[:3]] == [
        ("Bijan Robinson", 10_000),
        ("Ja'Marr Chase", 8_938),
        ("Jahmyr Gibbs", 8_238),
    ]
