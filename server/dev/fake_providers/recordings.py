"""Replays recorded Sleeper responses in place of the NFL sample data."""

import os
from pathlib import Path

import orjson
from flask import Flask, Response, request

LEAGUE_RESOURCES = ("users", "rosters", "traded_picks", "drafts")


def get_recordings_directory() -> Path | None:
    directory = os.environ.get("PROVIDER_RECORDINGS_DIRECTORY")
    return Path(directory) if directory else None


def replay_recordings(app: Flask, recordings_directory: Path) -> None:
    """Answer the recorded paths from files. Other paths still reach the sample routes."""
    sleeper_directory = recordings_directory / "sleeper"
    body_by_path = _load_value_feeds(sleeper_directory) | _load_leagues(sleeper_directory)

    @app.before_request
    def send_recording() -> Response | None:
        body = body_by_path.get(request.path)
        return None if body is None else Response(body, mimetype="application/json")


def find_recorded_leagues(recordings_directory: Path) -> dict[str, Path]:
    """Return the directory of each recorded Sleeper league by league ID."""
    paths = sorted(recordings_directory.glob("sleeper/*/league.json"))
    leagues = {path.parent: orjson.loads(path.read_bytes()) for path in paths}
    return {league["league_id"]: directory for directory, league in leagues.items() if league}


def _load_value_feeds(sleeper_directory: Path) -> dict[str, bytes]:
    values_directory = sleeper_directory / "values_2026_05"
    # The second list adds the defensive players that the recorded leagues roster.
    players = orjson.loads((values_directory / "players_nfl.json").read_bytes())
    rostered = orjson.loads((sleeper_directory / "players_nfl_2026/players_nfl.json").read_bytes())
    return {
        "/v1/state/nfl": (values_directory / "state.json").read_bytes(),
        "/v1/players/nfl": orjson.dumps(rostered | players),
        "/projections/nfl/2026": (values_directory / "season_projections.json").read_bytes(),
    }


def _load_leagues(sleeper_directory: Path) -> dict[str, bytes]:
    body_by_path = {}
    for league_id, directory in find_recorded_leagues(sleeper_directory.parent).items():
        body_by_path[f"/v1/league/{league_id}"] = (directory / "league.json").read_bytes()
        for resource in LEAGUE_RESOURCES:
            path = directory / f"{resource}.json"
            body = path.read_bytes() if path.exists() else b"[]"
            body_by_path[f"/v1/league/{league_id}/{resource}"] = body
    return body_by_path
