"""Requests for Yahoo leagues. They are sequential, because Yahoo blocks bursts."""

from contextlib import suppress
from datetime import UTC, datetime

from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.http import Deadline
from faircatch.providers.payloads import parse_payload
from faircatch.providers.types import Provider, ProviderLeague, ProviderLeagueSummary
from faircatch.providers.user_input import validate_league_id
from faircatch.providers.yahoo.client import fetch_resource
from faircatch.providers.yahoo.parsing import SPORT_BY_GAME_CODE, build_league, build_summaries
from faircatch.providers.yahoo.payloads import (
    League,
    LeagueMetadata,
    LeagueResponse,
    TeamsResponse,
    UsersResponse,
)


def fetch_user_leagues(access_token: str, deadline: Deadline) -> list[ProviderLeagueSummary]:
    leagues = _fetch_league_list("game_keys=nfl,mlb", access_token, deadline)
    # That filter selects Yahoo's current season, which a league may not have renewed into yet,
    # and it has been seen to omit a running NFL season.
    missing_codes = sorted(SPORT_BY_GAME_CODE.keys() - {league.game_code for league in leagues})
    if missing_codes:
        year = datetime.now(UTC).year
        game_filter = f"game_codes={','.join(missing_codes)};seasons={year - 1},{year}"
        with suppress(LeagueNotFoundError):
            leagues += _fetch_league_list(game_filter, access_token, deadline)
    return build_summaries(leagues)


def fetch_league(league_key: str, access_token: str, deadline: Deadline) -> ProviderLeague:
    league = _fetch_settings(league_key, access_token, deadline)
    return _fetch_teams(league, access_token, deadline)


def fetch_latest_league(league_key: str, access_token: str, deadline: Deadline) -> ProviderLeague:
    """Fetch the newest season of a league that the user is still a member of."""
    league = _fetch_settings(league_key, access_token, deadline)
    with suppress(LeagueNotFoundError):
        while league.next_key:
            successor = _fetch_settings(league.next_key, access_token, deadline)
            if successor.season <= league.season:
                break
            league = successor
    return _fetch_teams(league, access_token, deadline)


def _fetch_league_list(
    game_filter: str, access_token: str, deadline: Deadline
) -> list[LeagueMetadata]:
    path = f"users;use_login=1/games;{game_filter}/leagues"
    users = parse_payload(UsersResponse, fetch_resource(path, access_token, deadline)).users
    return [league for user in users for game in user.games for league in game.leagues]


def _fetch_settings(league_key: str, access_token: str, deadline: Deadline) -> League:
    path = f"league/{validate_league_id(Provider.YAHOO, league_key)};out=settings,standings"
    league = parse_payload(LeagueResponse, fetch_resource(path, access_token, deadline)).league
    if league.game_code not in SPORT_BY_GAME_CODE:
        raise LeagueNotFoundError
    return league


def _fetch_teams(league: League, access_token: str, deadline: Deadline) -> ProviderLeague:
    path = f"league/{league.league_key}/teams;out=roster"
    response = parse_payload(TeamsResponse, fetch_resource(path, access_token, deadline))
    return build_league(league, response.league.teams)
