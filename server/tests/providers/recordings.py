"""The recorded provider responses in PROVIDER_RECORDINGS_DIRECTORY, as scripted routes."""

import json
import os
from dataclasses import dataclass
from pathlib import Path

import pytest

RECORDINGS_DIRECTORY = os.environ.get("PROVIDER_RECORDINGS_DIRECTORY")

requires_recordings = pytest.mark.skipif(
    not RECORDINGS_DIRECTORY, reason="PROVIDER_RECORDINGS_DIRECTORY is not set"
)


def get_recording_path(relative_path):
    return Path(RECORDINGS_DIRECTORY, relative_path)


def read_recording(relative_path):
    return json.loads(get_recording_path(relative_path).read_bytes())


@dataclass(frozen=True)
class RecordedCase:
    provider: str
    name: str

    def __str__(self):
        return f"{self.provider}/{self.name}"

    @property
    def expected(self):
        return self.read_file("expected.json")

    def read_file(self, file_name, default=None):
        relative_path = f"{self}/{file_name}"
        is_recorded = get_recording_path(relative_path).exists()
        return read_recording(relative_path) if is_recorded else default

    def build_routes(self):
        """Return a Sleeper or Fleaflicker case's routes. An unrecorded endpoint has no rows."""
        builders = {"sleeper": _build_sleeper_routes, "fleaflicker": _build_fleaflicker_routes}
        return builders[self.provider](self)


def list_league_cases(provider):
    """List the NFL and MLB league cases that were recorded as JSON; none without recordings."""
    if not RECORDINGS_DIRECTORY:
        return []
    paths = sorted(get_recording_path(provider).glob("*/expected.json"))
    cases = [RecordedCase(provider, path.parent.name) for path in paths]
    return [
        case
        for case in cases
        if case.expected.get("sport") in {"NFL", "MLB"} and not case.name.endswith("_xml")
    ]


def _build_sleeper_routes(case):
    league_path = f"/v1/league/{case.expected['league_id']}"
    return {league_path: case.read_file("league.json")} | {
        f"{league_path}/{resource}": case.read_file(f"{resource}.json", [])
        for resource in ["users", "rosters", "traded_picks", "drafts"]
    }


def _build_fleaflicker_routes(case):
    def build_team_route(method):
        return lambda request: case.read_file(f"{method}_{request.args['team_id']}.json", {})

    return {
        "/api/FetchLeagueStandings": case.read_file("FetchLeagueStandings.json"),
        "/api/FetchLeagueRules": case.read_file("FetchLeagueRules.json", {}),
        "/api/FetchLeagueRosters": case.read_file("FetchLeagueRosters.json", {"rosters": []}),
        "/api/FetchRoster": build_team_route("FetchRoster"),
        "/api/FetchTeamPicks": build_team_route("FetchTeamPicks"),
    }
