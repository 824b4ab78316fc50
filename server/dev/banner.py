"""Prints what a developer needs once the servers are up."""

from dev.fake_providers.recordings import find_recorded_leagues, get_recordings_directory
from dev.seed import TEST_LOGINS


def print_banner(api_url: str, fakes_url: str, uses_live_providers: bool) -> None:
    lines = [
        f"API             {api_url}",
        f"Fake providers  {fakes_url}",
        f"Mail inbox      {fakes_url}/mail",
        "",
        "Test logins (each sign-in code is printed here):",
        *(f"  {login.email:<24}{login.description}" for login in TEST_LOGINS),
        "",
        *(
            ["Values and leagues come from the real providers."]
            if uses_live_providers
            else _list_leagues()
        ),
    ]
    print("\n".join(["", *lines, ""]), flush=True)


def _list_leagues() -> list[str]:
    lines = ["Player values are sample data."]
    if recordings_directory := get_recordings_directory():
        lines = ["NFL values are replayed from recordings. Recorded Sleeper leagues:"]
        leagues = find_recorded_leagues(recordings_directory)
        lines += [f"  {league_id:<24}{path.name}" for league_id, path in leagues.items()]
    return lines
