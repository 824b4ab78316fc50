import pytest

from faircatch.database import db
from faircatch.errors import ApiError
from faircatch.players.catalog import get_catalog
from faircatch.players.refresh import refresh_values
from faircatch.valuation.types import Sport
from tests.players import feeds
from tests.scripted_server import Reply

BROKEN_REPLIES = {
    "error status": Reply(503),
    "no body": Reply(200),
    "html": Reply(200, "<html>Maintenance</html>"),
    "truncated": Reply(200, '{"1": {"full_name": "Pla'),
    "invalid utf-8": Reply(200, b'{"1": {"full_name": "\xff"}}'),
    "null": Reply(200, "null"),
    "empty object": {},
    "empty array": [],
    "wrong shape": {"players": 7},
}
IN_SEASON_ROUTES = {
    "/v1/state/nfl": feeds.build_state(2026, "regular", 17),
    "/v1/players/nfl": feeds.build_sleeper_players(),
    "/projections/nfl/2026": feeds.build_adp(),
    "/projections/nfl/2026/17": feeds.build_weekly_projections(best_id=1),
    "/v1/stats/nfl/regular/2026": feeds.build_stats(best_id=1),
}
LISTING_PATH = "/api/FetchPlayerListing"


def assert_refresh_keeps_values(providers, sport, path, replies):
    refresh_values(sport)
    catalog = get_catalog(sport)
    for reply in replies:
        providers.routes[path] = reply
        with pytest.raises(ApiError):
            refresh_values(sport)
        assert get_catalog(sport) is catalog


@pytest.mark.parametrize("path", IN_SEASON_ROUTES)
def test_broken_nfl_feed_keeps_the_stored_values(providers, path):
    providers.routes |= IN_SEASON_ROUTES

    assert_refresh_keeps_values(providers, Sport.NFL, path, BROKEN_REPLIES.values())


def test_broken_mlb_listing_keeps_the_stored_values(providers):
    assert_refresh_keeps_values(providers, Sport.MLB, LISTING_PATH, BROKEN_REPLIES.values())


def test_mlb_listing_without_any_rank_keeps_the_stored_values(providers):
    entries = [
        {"proPlayer": entry["proPlayer"] | {"percentOwnedRatio": 0}}
        for entry in feeds.build_mlb_entries(70)
    ]

    assert_refresh_keeps_values(providers, Sport.MLB, LISTING_PATH, [{"players": entries}])


@pytest.mark.parametrize(
    ("sport", "path", "reply"),
    [
        (Sport.NFL, "/v1/players/nfl", feeds.build_sleeper_players(109)),
        (Sport.NFL, "/projections/nfl/2026", feeds.build_adp(109)),
        (Sport.MLB, LISTING_PATH, {"players": feeds.build_mlb_entries(34)}),
    ],
)
def test_feed_under_half_its_previous_size_keeps_the_stored_values(providers, sport, path, reply):
    assert_refresh_keeps_values(providers, sport, path, [reply])


def test_lost_adp_does_not_bring_back_the_finished_season(providers):
    providers.routes["/projections/nfl/2025"] = feeds.build_adp()
    providers.routes["/v1/stats/nfl/regular/2025"] = feeds.build_stats(best_id=9)

    assert_refresh_keeps_values(providers, Sport.NFL, "/projections/nfl/2026", [[], Reply(503)])


def test_no_transaction_is_open_during_a_download(providers):
    session = db.session()
    transaction_states = []

    def send_players(_request):
        transaction_states.append(session.in_transaction())
        return feeds.build_sleeper_players()

    providers.routes["/v1/players/nfl"] = send_players
    refresh_values(Sport.NFL)

    assert transaction_states == [False]
