import pytest

from faircatch.valuation.types import Sport
from tests.players import feeds
from tests.players.records import get_best_id, refresh_records


def set_listing(providers, entries):
    providers.routes["/api/FetchPlayerListing"] = feeds.build_listing_route(entries)


def refresh_player(providers, **overrides):
    set_listing(providers, [feeds.build_mlb_entry(1, **overrides)])
    return refresh_records(Sport.MLB)["mlb:1"]


def test_listing_is_read_page_by_page_up_to_900_players(providers):
    set_listing(providers, feeds.build_mlb_entries(1000))

    assert len(refresh_records(Sport.MLB)) == 900


def test_rostered_player_that_the_listing_lacks_is_added(providers):
    entry = {"proPlayer": feeds.build_mlb_entry(500)["proPlayer"]}
    providers.routes["/api/FetchLeagueRosters"] = {"rosters": [{"players": [entry]}]}

    assert refresh_records(Sport.MLB)["mlb:500"]["overall_rank"] == 71


def test_listing_that_fleaflicker_ends_near_200_players_is_accepted(providers):
    set_listing(providers, feeds.build_mlb_entries(500))
    refresh_records(Sport.MLB)
    set_listing(providers, feeds.build_mlb_entries(200))

    assert refresh_records(Sport.MLB)["mlb:201"]["base_value"] == 0


@pytest.mark.parametrize(
    ("position", "eligibility", "expected_positions"),
    [
        ("DH/SP", ["DH"], ["DH", "SP"]),
        ("DH", ["SP", "DH"], ["DH", "SP"]),
        ("CF", ["LF", "CF", "2B"], ["OF", "2B"]),
        ("P", ["RP"], ["RP"]),
    ],
)
def test_player_has_every_position_that_he_plays(
    providers, position, eligibility, expected_positions
):
    record = refresh_player(providers, position=position, positionEligibility=eligibility)

    assert record["eligible_positions"] == tuple(expected_positions)


def test_every_injured_list_has_one_code(providers):
    assert refresh_player(providers, injury={"typeAbbreviaition": "IL60"})["injury_status"] == "IL"


def test_off_season_player_has_only_a_base_value(providers):
    record = refresh_player(providers)

    assert (record["base_value"], record["ros_value"], record["dynasty_value"]) == (
        10_000,
        None,
        None,
    )


@pytest.mark.parametrize(("rank_season", "expected_id"), [(2027, "mlb:2"), (2026, "mlb:1")])
def test_only_this_seasons_production_moves_the_rest_of_season_value(
    providers, set_today, rank_season, expected_id
):
    set_today("2027-08-01")
    entries = feeds.build_mlb_entries(3)
    entries[1]["rankFantasy"] = {"ordinal": 1, "season": rank_season}
    set_listing(providers, entries)

    records = refresh_records(Sport.MLB)

    assert get_best_id(records, "ros_value") == get_best_id(records, "trend_30d") == expected_id


@pytest.mark.parametrize(("other_team", "expected_age"), [("BOS", 26), ("NYY", None)])
def test_namesakes_are_told_apart_by_team_or_get_no_age(providers, other_team, expected_age):
    providers.routes["/v1/players/mlb"] = {
        "8": {"full_name": "Batter 1", "team": other_team, "birth_date": "1990-06-01"},
        "9": {"full_name": "Bátter 1 Jr.", "team": "NYY", "birth_date": "2000-06-01"},
    }

    assert refresh_player(providers)["age"] == expected_age


def test_stored_age_survives_a_day_without_birth_dates(providers):
    providers.routes["/v1/players/mlb"] = {
        "9": {"full_name": "Batter 1", "birth_date": "2000-06-01"}
    }
    refresh_player(providers)
    del providers.routes["/v1/players/mlb"]

    assert refresh_player(providers)["age"] == 26
