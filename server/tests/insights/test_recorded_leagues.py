"""Trade ideas on recorded Sleeper leagues, through the real adapter and value model."""

from datetime import UTC, datetime
from statistics import median

import time_machine

from dev.fake_providers.recordings import (
    find_recorded_leagues,
    get_recordings_directory,
)
from dev.fake_providers.server import create_replaying_providers_app
from dev.loopback import serve_http
from faircatch.leagues.importing import import_league
from faircatch.leagues.snapshot import load_league_snapshot
from faircatch.players.refresh import refresh_values
from faircatch.providers.types import Provider
from faircatch.valuation.ideas.finder import find_trade_ideas
from faircatch.valuation.league_analysis import analyze_league
from faircatch.valuation.types import Sport
from tests.providers.recordings import requires_recordings

VALUES_RECORDED_AT = datetime(2026, 5, 23, tzinfo=UTC)


def import_recorded_snapshots(user, config):
    directory = get_recordings_directory()
    fakes_app = create_replaying_providers_app()
    with time_machine.travel(VALUES_RECORDED_AT), serve_http(fakes_app) as fakes_url:
        config.sleeper_base_url = fakes_url
        refresh_values(Sport.NFL)
        return [
            load_league_snapshot(import_league(user, Provider.SLEEPER, league_id, Sport.NFL))
            for league_id, path in find_recorded_leagues(directory).items()
            if path.name.endswith("_2026")
        ]


@requires_recordings
def test_nearly_every_team_with_a_full_roster_gets_ideas(user, config):
    analyses = [
        analyze_league(snapshot)
        for snapshot in import_recorded_snapshots(user, config)
        if all(team.players for team in snapshot.teams)
    ]

    idea_counts = [
        len(find_trade_ideas(analysis, team_id))
        for analysis in analyses
        for team_id in analysis.teams
    ]

    assert len(idea_counts) >= 90
    assert sum(count > 0 for count in idea_counts) >= 0.95 * len(idea_counts)
    assert median(idea_counts) >= 6
