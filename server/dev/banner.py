"""Prints what a developer needs once the servers are up."""

from dev.fake_providers.recordings import find_recorded_leagues, get_recordings_directory
from dev.sample_leagues import SAMPLE_LEAGUE_LISTING
from dev.seed import TEST_LOGINS
from faircatch.providers.types import Provider


def print_banner(api_url: str, fakes_url: str, uses_live_providers: bool) -> None:
    lines = [
        f"API             {api_url}",
        f"Fake providers  {fakes_url}",
        f"Mail inbox      {fakes_url}/mail",
        "",
        "Test logins (each sign-in code is printed here):",
        *(f"  {login.email:<24}{login.description}" for login in TEST_LOGINS),
        "",
    ]
    if uses_live_providers:
        lines.append("Values and leagues come from the real providers.")
    else:
        lines += _describe_fake_leagues()
    print("\n".join(["", *lines, ""]), flush=True)


def _describe_fake_leagues() -> list[str]:
    heading = "Player values are sample data. Sample leagues:"
    leagues = SAMPLE_LEAGUE_LISTING
    if recordings_directory := get_recordings_directory():
        heading = "NFL values are replayed from recordings. Recorded leagues:"
        leagues = [
            (Provider.SLEEPER, league_id, directory.name)
            for league_id, directory in find_recorded_leagues(recordings_directory).items()
        ]
    return [heading, *(f"  {provider:<13}{key:<22}{text}" for provider, key, text in leagues)]
