"""Requests for Fleaflicker leagues. None sends `season`, which some methods answer with 400."""

from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.fleaflicker.client import fetch_in_background, fetch_reserved
from faircatch.providers.fleaflicker.pacing import reserve_import_requests
from faircatch.providers.fleaflicker.parsing import build_league, build_team_details
from faircatch.providers.fleaflicker.payloads import Lineup, Picks, Rosters, Rules, Standings
from faircatch.providers.http import Deadline
from faircatch.providers.payloads import parse_payload
from faircatch.providers.types import Provider, ProviderLeague, ProviderTeamDetails
from faircatch.providers.user_input import validate_league_id
from faircatch.valuation.types import Sport


def fetch_league(league_id: str, sport: Sport, deadline: Deadline) -> ProviderLeague:
    """Fetch a league without its picks and reserves, which `fetch_team_details` provides."""
    params = _build_league_params(league_id, sport)
    reserve_import_requests(deadline)
    standings = parse_payload(Standings, fetch_reserved("FetchLeagueStandings", params, deadline))
    if standings.league.sport != sport:
        raise LeagueNotFoundError
    # The rules decide only reception scoring.
    rules = fetch_reserved("FetchLeagueRules", params, deadline) if sport is Sport.NFL else {}
    roster_params = {**params, "external_id_type": "SPORTRADAR"}
    rosters = fetch_reserved("FetchLeagueRosters", roster_params, deadline)
    return build_league(
        sport, standings, parse_payload(Rules, rules), parse_payload(Rosters, rosters)
    )


def fetch_team_details(league_id: str, sport: Sport, team_external_id: str) -> ProviderTeamDetails:
    """Fetch one team's reserves and picks. Waits for the request budget, so call it in a task."""
    params = {**_build_league_params(league_id, sport), "team_id": team_external_id}
    lineup = fetch_in_background("FetchRoster", params)
    picks = fetch_in_background("FetchTeamPicks", params) if sport is Sport.NFL else {}
    return build_team_details(
        team_external_id, parse_payload(Lineup, lineup), parse_payload(Picks, picks)
    )


def _build_league_params(league_id: str, sport: Sport) -> dict[str, str]:
    return {"sport": sport.value, "league_id": validate_league_id(Provider.FLEAFLICKER, league_id)}
