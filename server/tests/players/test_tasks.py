import pytest

from faircatch.leagues.tasks import rerank_leagues
from faircatch.players.catalog import get_catalog
from faircatch.players.tasks import refresh_all_values
from faircatch.valuation.types import Sport
from tests.scripted_server import Reply


@pytest.fixture
def reranked_sports(monkeypatch, emitted_events):
    sports = []
    monkeypatch.setattr(rerank_leagues, "delay", sports.append)
    return sports


def run_command(app, sport):
    return app.test_cli_runner().invoke(args=["refresh-values", "--sport", sport])


def test_daily_task_announces_each_sport(providers, emitted_events, reranked_sports):
    refresh_all_values()

    assert emitted_events == [("values_updated", None)] * 2
    assert reranked_sports == ["NFL", "MLB"]


def test_failure_of_one_sport_does_not_stop_the_other(providers, reranked_sports):
    providers.routes["/v1/players/nfl"] = Reply(503)

    refresh_all_values()

    assert reranked_sports == ["MLB"]


def test_daily_task_skips_baseball_without_a_reference_league(providers, config, reranked_sports):
    config.mlb_reference_league_id = None

    refresh_all_values()

    assert reranked_sports == ["NFL"]


@pytest.mark.parametrize("sport", ["NFL", "nfl"])
def test_command_refreshes_one_sport(app, providers, reranked_sports, sport):
    result = run_command(app, sport)

    assert result.exit_code == 0
    assert "nfl:1" in get_catalog(Sport.NFL).assets_by_id
    assert reranked_sports == ["NFL"]


def test_command_exits_with_the_reason_of_a_failure(app, providers):
    providers.routes["/v1/players/nfl"] = {}

    result = run_command(app, "NFL")

    assert result.exit_code == 1
    assert "The feed players has 0 entries" in result.output


def test_command_names_the_missing_baseball_setting(app):
    result = run_command(app, "MLB")

    assert result.exit_code == 1
    assert "MLB_REFERENCE_LEAGUE_ID" in result.output
