"""The development fakes, read through the real adapters."""

from urllib.parse import parse_qsl, urlsplit

import pytest
import requests

from dev import sample_leagues as samples
from dev.fake_providers.server import create_fake_providers_app
from dev.loopback import serve_http
from dev.sample_players import get_sample_players
from faircatch.providers.errors import (
    LeagueNotFoundError,
    ProviderUnavailableError,
    YahooReconnectError,
)
from faircatch.providers.fleaflicker import adapter as fleaflicker
from faircatch.providers.http import create_import_deadline
from faircatch.providers.sleeper import adapter as sleeper
from faircatch.providers.types import Provider
from faircatch.providers.yahoo import adapter as yahoo
from faircatch.providers.yahoo import oauth
from faircatch.valuation.types import Sport
from tests.scripted_server import BASE_URL_SETTINGS


@pytest.fixture(scope="module")
def fake_url():
    with serve_http(create_fake_providers_app()) as url:
        yield url


@pytest.fixture(autouse=True)
def use_fakes(app, config, yahoo_credentials, fake_url):
    for setting in BASE_URL_SETTINGS:
        setattr(config, setting, fake_url)


def submit_consent(decision):
    """Return the query of the redirect that the consent page answers with."""
    response = requests.post(
        oauth.build_authorize_url("a-state"), {"decision": decision}, allow_redirects=False
    )
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def sign_in_to_yahoo():
    return oauth.exchange_code(submit_consent("agree")["code"], create_import_deadline())


def fetch_sample(sample):
    deadline = create_import_deadline()
    if sample.provider is Provider.SLEEPER:
        return sleeper.fetch_league(sample.external_id, deadline)
    if sample.provider is Provider.FLEAFLICKER:
        return fleaflicker.fetch_league(sample.external_id, sample.sport, deadline)
    return yahoo.fetch_league(sample.external_id, sign_in_to_yahoo().access_token, deadline)


def find_moving_player_team(league_id):
    players = get_sample_players(Sport.NFL)
    [player_id] = [item.sleeper_id for item in players if item.name == samples.MOVING_PLAYER_NAME]
    teams = sleeper.fetch_league(league_id, create_import_deadline()).teams
    return [team.name for team in teams for item in team.players if item.provider_id == player_id]


@pytest.mark.parametrize("sample", samples.SAMPLE_LEAGUES, ids=lambda sample: sample.external_id)
def test_sample_league_imports_as_defined(sample):
    league = fetch_sample(sample)

    assert (league.name, league.slots) == (sample.name, sample.slots)
    assert len(league.teams) == len(sample.managers)
    assert sample.sport is Sport.MLB or league.format == sample.format
    player_ids = [player.provider_id for team in league.teams for player in team.players]
    assert len(player_ids) == len(set(player_ids))
    assert sum(team.record.wins - team.record.losses for team in league.teams) == 0


def test_largest_league_has_a_long_team_name_and_an_ownerless_roster():
    teams = fetch_sample(samples.IDP_LEAGUE).teams

    assert max(len(team.name) for team in teams) == 40
    assert (teams[-1].name, teams[-1].manager_name) == ("Team 32", None)


def test_sample_username_lists_the_current_leagues():
    summaries = sleeper.fetch_user_leagues("sample", create_import_deadline())

    assert [item.external_id for item in summaries] == [
        league.external_id for league in samples.SLEEPER_LEAGUES if league.status != "complete"
    ]


def test_completed_league_has_a_successor():
    league_id = samples.COMPLETED_LEAGUE.external_id

    league = sleeper.fetch_latest_league(league_id, create_import_deadline())

    assert league.external_id == samples.SUCCESSOR_LEAGUE.external_id


def test_unavailable_league_id_fails():
    with pytest.raises(ProviderUnavailableError):
        sleeper.fetch_league(samples.UNAVAILABLE_SLEEPER_LEAGUE_ID, create_import_deadline())


def test_control_route_moves_the_player_in_one_copy_of_the_league(fake_url):
    requests.post(f"{fake_url}/control/sleeper/7771/move-player")

    assert find_moving_player_team("7771") == ["Blitz Brigade"]
    assert find_moving_player_team("7772") == ["Gridiron Gang"]


def test_fleaflicker_id_of_the_other_sport_is_not_found():
    league_id = samples.OFFICE_LEAGUE.external_id

    with pytest.raises(LeagueNotFoundError):
        fleaflicker.fetch_league(league_id, Sport.MLB, create_import_deadline())


def test_office_league_has_traded_picks():
    league_id = samples.OFFICE_LEAGUE.external_id

    details = [fleaflicker.fetch_team_details(league_id, Sport.NFL, key) for key in "23"]

    assert [len(item.picks) for item in details] == [10, 14]


def test_yahoo_consent_page_offers_both_decisions():
    page = requests.get(oauth.build_authorize_url("a-state")).text

    assert ">Agree<" in page
    assert ">Cancel<" in page


def test_yahoo_cancel_redirects_with_access_denied():
    assert submit_consent("cancel") == {"error": "access_denied", "state": "a-state"}


def test_yahoo_code_works_once():
    code = submit_consent("agree")["code"]
    oauth.exchange_code(code, create_import_deadline())

    with pytest.raises(YahooReconnectError):
        oauth.exchange_code(code, create_import_deadline())


def test_refreshed_yahoo_token_lists_both_leagues():
    tokens = oauth.refresh_tokens(sign_in_to_yahoo().refresh_token, create_import_deadline())

    summaries = yahoo.fetch_user_leagues(tokens.access_token, create_import_deadline())

    assert [item.name for item in summaries] == ["Hometown Huddle", "Sandlot Society"]


def test_yahoo_baseball_league_lists_ohtani_twice():
    teams = fetch_sample(samples.YAHOO_MLB_LEAGUE).teams

    halves = [player for team in teams for player in team.players if player.is_two_way_half]

    assert [player.positions for player in halves] == [("DH",), ("SP",)]
