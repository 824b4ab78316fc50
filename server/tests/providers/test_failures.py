"""Transport failures and malformed responses, through each adapter."""

from contextlib import suppress
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest

from faircatch.providers.errors import LeagueNotFoundError, ProviderUnavailableError
from faircatch.providers.fleaflicker import adapter as fleaflicker
from faircatch.providers.fleaflicker import client as fleaflicker_client
from faircatch.providers.http import Deadline, ProviderResponse, create_import_deadline
from faircatch.providers.sleeper import adapter as sleeper
from faircatch.providers.yahoo import adapter as yahoo
from faircatch.providers.yahoo import client as yahoo_client
from faircatch.valuation.types import Sport
from tests.providers import payload_factories as factories
from tests.scripted_server import Reply, build_json_reply

FETCHERS = {
    "sleeper": lambda deadline: sleeper.fetch_league(factories.SLEEPER_LEAGUE_ID, deadline),
    "fleaflicker": lambda deadline: fleaflicker.fetch_league("123", Sport.NFL, deadline),
    "yahoo": lambda deadline: yahoo.fetch_league(factories.YAHOO_LEAGUE_KEY, "a-token", deadline),
}
ROUTES = {
    "sleeper": factories.build_sleeper_routes(
        traded_picks=[{"season": "2027", "round": 1, "roster_id": 1, "owner_id": 2}],
        drafts=[{"season": "2026", "status": "complete"}],
    ),
    "fleaflicker": factories.build_fleaflicker_routes(
        rules=[{"category": {"id": 41}, "points": {"value": 1}, "forEvery": 2, "applyTo": ["WR"]}],
        players=[{"id": 5, "nameFull": "Sam Sample", "externalIds": [{"id": "a-uuid"}]}],
    ),
    "yahoo": factories.build_yahoo_routes(
        stats=[{"stat_id": 11, "value": "1"}],
        players=[factories.build_yahoo_player("9", "Sam Sample", "QB")],
        standings={"rank": 1, "outcome_totals": {"wins": 1}},
    ),
}
FAILED_REPLIES = {
    "403": Reply(403, "<html><center>nginx</center></html>"),
    "429": Reply(429),
    "500": Reply(500, "null"),
    "503": Reply(503, "<html>Service Unavailable</html>"),
    "999": Reply(999, "Request denied"),
    "redirect": Reply(302, headers={"Location": "/login"}),
    "html": Reply(200, "<!doctype html><title>Maintenance</title>"),
    "empty": Reply(200),
    "truncated_json": Reply(200, '{"league": {"na'),
    "invalid_gzip": Reply(200, "{}", {"Content-Encoding": "gzip"}),
    "other_json": Reply(200, '{"status": "ok"}'),
}
UNEXPECTED_VALUES = [None, False, -1, 1e300, "", "x\x00", [], [None], {}, {"count": 1, "0": 1}]

pytestmark = pytest.mark.parametrize("provider", FETCHERS)


def list_json_paths(value, path=()):
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield (*path, key)
            yield from list_json_paths(value[key], (*path, key))


@pytest.mark.parametrize("reply_name", FAILED_REPLIES)
def test_failed_response_means_provider_unavailable(server, provider, reply_name):
    server.default_reply = FAILED_REPLIES[reply_name]

    with pytest.raises(ProviderUnavailableError) as error:
        FETCHERS[provider](create_import_deadline())

    assert error.value.body["message"] == "Provider unavailable, try again"
    assert len(server.requests) == 1


def test_failure_of_any_one_call_fails_the_import(server, provider):
    for path in ROUTES[provider]:
        server.routes = {**ROUTES[provider], path: Reply(500)}

        with pytest.raises(ProviderUnavailableError):
            FETCHERS[provider](create_import_deadline())


@pytest.mark.parametrize("route_name", ["withhold_reply", "trickle_reply"])
def test_deadline_ends_a_response_that_never_completes(server, provider, route_name):
    last_path = list(ROUTES[provider])[-1]
    server.routes = {**ROUTES[provider], last_path: getattr(server, route_name)}

    with pytest.raises(ProviderUnavailableError):
        FETCHERS[provider](Deadline.after(0.2))


def test_unexpected_value_in_any_field_raises_only_provider_errors(app, monkeypatch, provider):
    """Answers without a server, because it makes hundreds of imports."""

    def send_request(request, _deadline):
        payload = next(value for path, value in routes.items() if request.url.endswith(path))
        return ProviderResponse(200, build_json_reply(payload).body.encode())

    monkeypatch.setattr(fleaflicker_client, "send_request", send_request)
    monkeypatch.setattr(yahoo_client, "send_request", send_request)
    monkeypatch.setattr(
        sleeper, "send_requests", lambda batch, _: [send_request(item, None) for item in batch]
    )

    for *parent_path, key in list_json_paths(ROUTES[provider]):
        for value in UNEXPECTED_VALUES:
            routes = deepcopy(ROUTES[provider])
            reduce(getitem, parent_path, routes)[key] = value
            with suppress(LeagueNotFoundError, ProviderUnavailableError):
                league = FETCHERS[provider](create_import_deadline())
                assert "\\x00" not in repr(league)
