from datetime import timedelta

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select, update

from faircatch.database import db, get_utc_now
from faircatch.leagues.models import League
from faircatch.leagues.sync import MAX_ATTEMPT_COUNT
from faircatch.leagues.tasks import resume_league_syncs, sync_league
from tests.leagues.api import get_league, list_leagues, list_team_values, post_import, post_refresh
from tests.leagues.provider_routes import FLEAFLICKER_ID, build_fleaflicker_routes
from tests.scripted_server import Reply

FIRST_PLAYER_ID, SECOND_PLAYER_ID = "fleaflicker:nfl:11", "fleaflicker:nfl:12"


@pytest.fixture(autouse=True)
def _serve_league(server):
    server.routes = build_fleaflicker_routes()


@pytest.fixture
def send_without_broker(monkeypatch):
    def refuse_task(*_arguments):
        raise OperationalError

    def send(send_request):
        with monkeypatch.context() as patch:
            patch.setattr(sync_league._get_current_object(), "delay", refuse_task)
            return send_request().json

    return send


@pytest.fixture
def pending_league(client, send_without_broker):
    return send_without_broker(lambda: import_league(client))


def import_league(client):
    return post_import(client, "fleaflicker", FLEAFLICKER_ID, sport="NFL")


def make_sync_due():
    statement = update(League).where(League.sync_id.is_not(None))
    db.session.execute(statement.values(sync_due_at=get_utc_now()))
    db.session.commit()


def count_roster_requests(server):
    return server.requested_paths.count("/api/FetchRoster")


def test_import_succeeds_without_the_broker_and_shows_every_player_active(pending_league):
    assert pending_league["isSyncing"]
    assert list_team_values(pending_league, "reservePlayerIds") == [[], []]
    assert list_team_values(pending_league, "pickIds") == [[], []]


def test_sync_adds_reserves_and_picks_and_tells_the_owner(client, emitted_events):
    league = get_league(client, import_league(client).json)

    assert (league["isSyncing"], league["hasSyncFailed"]) == (False, False)
    assert list_team_values(league, "reservePlayerIds") == [[FIRST_PLAYER_ID], []]
    assert [len(pick_ids) for pick_ids in list_team_values(league, "pickIds")] == [1, 1]
    assert [event for event, _room in emitted_events] == ["league_updated"] * 2


def test_sync_that_was_never_queued_is_resumed(client, pending_league):
    resume_league_syncs()

    assert not get_league(client, pending_league)["isSyncing"]


def test_refresh_keeps_picks_and_reserves_until_its_sync_ends(client, send_without_broker):
    league = get_league(client, import_league(client).json)

    refreshed = send_without_broker(lambda: post_refresh(client, league))

    assert refreshed["isSyncing"]
    assert refreshed["teams"] == league["teams"]


def test_duplicate_delivery_during_a_sync_sends_no_requests(server, pending_league):
    def deliver_again(_request):
        sync_league(pending_league["id"])
        return {}

    server.routes["/api/FetchRoster"] = deliver_again

    sync_league(pending_league["id"])

    assert count_roster_requests(server) == 2


def test_blocked_sync_stops_at_once_and_waits_before_retrying(client, server):
    server.routes["/api/FetchRoster"] = Reply(403, "<html>Forbidden</html>")
    league = import_league(client).json

    resume_league_syncs()

    assert count_roster_requests(server) == 1
    assert db.session.scalar(select(League.sync_due_at)) > get_utc_now() + timedelta(minutes=9)
    assert get_league(client, league)["isSyncing"]


def test_sync_succeeds_once_the_block_ends(client, server):
    server.routes["/api/FetchRoster"] = Reply(403)
    league = import_league(client).json
    server.routes = build_fleaflicker_routes()
    make_sync_due()

    resume_league_syncs()

    assert get_league(client, league)["teams"][0]["reservePlayerIds"] == [FIRST_PLAYER_ID]


def test_retries_are_bounded(client, server):
    server.routes["/api/FetchRoster"] = Reply(403)
    league = import_league(client).json

    for _ in range(MAX_ATTEMPT_COUNT + 2):
        make_sync_due()
        resume_league_syncs()

    league = get_league(client, league)
    assert count_roster_requests(server) == MAX_ATTEMPT_COUNT
    assert (league["isSyncing"], league["hasSyncFailed"]) == (False, True)


def test_league_that_the_provider_lost_is_not_retried(client, server):
    server.routes["/api/FetchRoster"] = Reply(404)

    assert get_league(client, import_league(client).json)["hasSyncFailed"]


def test_sync_whose_workers_keep_dying_ends_as_failed(client, pending_league, monkeypatch):
    def crash_worker(*_arguments):
        raise MemoryError

    monkeypatch.setattr("faircatch.leagues.sync.fetch_team_details", crash_worker)
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(MemoryError):
            sync_league(pending_league["id"])
        make_sync_due()

    resume_league_syncs()

    assert get_league(client, pending_league)["hasSyncFailed"]


@pytest.mark.parametrize("interrupted_team_id", ["1", "2"])
def test_sync_superseded_by_a_refresh_discards_its_results(
    client, server, pending_league, interrupted_team_id
):
    old_lineup = server.routes["/api/FetchRoster"]

    def refresh_then_reply(request):
        if request.args["team_id"] == interrupted_team_id:
            server.routes = build_fleaflicker_routes(reserve_id=12)
            post_refresh(client, pending_league)
        return old_lineup

    server.routes["/api/FetchRoster"] = refresh_then_reply

    sync_league(pending_league["id"])

    league = get_league(client, pending_league)
    assert list_team_values(league, "reservePlayerIds") == [[], [SECOND_PLAYER_ID]]


def test_sync_stops_when_the_league_is_deleted(client, server, pending_league):
    def delete_league(_request):
        client.delete(f"/leagues/{pending_league['id']}")
        return {}

    server.routes["/api/FetchRoster"] = delete_league

    sync_league(pending_league["id"])

    assert (count_roster_requests(server), list_leagues(client)) == (1, [])
