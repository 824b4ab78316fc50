"""Requests for Sleeper leagues."""

from http import HTTPStatus
from typing import Any

from requests import Request

from faircatch.context import get_config
from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.http import Deadline, send_requests
from faircatch.providers.payloads import parse_payload
from faircatch.providers.sleeper.parsing import build_league, build_summaries, list_active_seasons
from faircatch.providers.sleeper.payloads import Draft, League, RosterList, State, TradedPick, User
from faircatch.providers.types import Provider, ProviderLeague, ProviderLeagueSummary
from faircatch.providers.user_input import parse_sleeper_username, validate_league_id

# Any one member may have left the league before it renewed.
SUCCESSOR_SEARCH_MEMBER_COUNT = 3


def fetch_league(league_id: str, deadline: Deadline) -> ProviderLeague:
    return _fetch_teams(_fetch_settings(league_id, deadline), deadline)


def fetch_latest_league(league_id: str, deadline: Deadline) -> ProviderLeague:
    """Fetch the newest season of a league. Sleeper gives each season its own ID."""
    league = _fetch_settings(league_id, deadline)
    while league.status == "complete" and (successor := _find_successor(league, deadline)):
        league = _fetch_settings(successor.league_id, deadline)
    return _fetch_teams(league, deadline)


def fetch_user_leagues(username_text: str, deadline: Deadline) -> list[ProviderLeagueSummary]:
    """List a user's current leagues. Raise `LeagueNotFoundError` for an unknown username."""
    username = parse_sleeper_username(username_text)
    user, state = _fetch_paths([f"user/{username}", "state/nfl"], deadline)
    if user is None:
        raise LeagueNotFoundError
    user_id = parse_payload(User, user).user_id
    seasons = list_active_seasons(parse_payload(State, state))
    return build_summaries(_fetch_league_lists([user_id], seasons, deadline))


def _fetch_settings(league_id: str, deadline: Deadline) -> League:
    path = f"league/{validate_league_id(Provider.SLEEPER, league_id)}"
    [payload] = _fetch_paths([path], deadline)
    if payload is None:
        raise LeagueNotFoundError
    league = parse_payload(League, payload)
    if league.sport != "nfl":
        raise LeagueNotFoundError
    return league


def _fetch_teams(league: League, deadline: Deadline) -> ProviderLeague:
    resources = ["users", "rosters", "traded_picks", "drafts"]
    users, rosters, traded_picks, drafts = _fetch_paths(
        [f"league/{league.league_id}/{resource}" for resource in resources], deadline
    )
    if rosters is None:
        raise LeagueNotFoundError
    return build_league(
        league,
        parse_payload(list[User], users or []),
        parse_payload(RosterList, rosters).root,
        parse_payload(list[TradedPick], traded_picks or []),
        parse_payload(list[Draft], drafts or []),
    )


def _find_successor(league: League, deadline: Deadline) -> League | None:
    """No field points to the next season, so search the members' leagues of that season."""
    [payload] = _fetch_paths([f"league/{league.league_id}/users"], deadline)
    members = sorted(parse_payload(list[User], payload or []), key=lambda user: not user.is_owner)
    user_ids = [member.user_id for member in members[:SUCCESSOR_SEARCH_MEMBER_COUNT]]
    candidates = _fetch_league_lists(user_ids, [league.season + 1], deadline)
    later_leagues = (item for item in candidates if item.season > league.season)
    return next(
        (item for item in later_leagues if item.previous_league_id == league.league_id), None
    )


def _fetch_league_lists(
    user_ids: list[str], seasons: list[int], deadline: Deadline
) -> list[League]:
    paths = [f"user/{user_id}/leagues/nfl/{season}" for user_id in user_ids for season in seasons]
    return [
        league
        for payload in _fetch_paths(paths, deadline)
        for league in parse_payload(list[League], payload or [])
    ]


def _fetch_paths(paths: list[str], deadline: Deadline) -> list[Any]:
    """Fetch `paths` concurrently. An unknown resource, a 404 or a `null` body, gives None."""
    base_url = get_config().sleeper_base_url
    responses = send_requests([Request("GET", f"{base_url}/v1/{path}") for path in paths], deadline)
    return [
        None if response.status_code == HTTPStatus.NOT_FOUND else response.parse_json()
        for response in responses
    ]
