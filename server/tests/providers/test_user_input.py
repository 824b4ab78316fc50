import re
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.types import Provider
from faircatch.providers.user_input import (
    LeagueReference,
    parse_league_reference,
    parse_sleeper_username,
)
from faircatch.valuation.types import Sport

LEAGUE_ID = "1049732316240723968"


@pytest.mark.parametrize(
    "text",
    [
        f"  {LEAGUE_ID}\n",
        "1049 7323 1624 0723 968",
        f"#{LEAGUE_ID}",
        f"\u202a{LEAGUE_ID}\u202c",
        f"https://sleeper.com/leagues/{LEAGUE_ID}/team?tab=1",
        f"Sleeper.app/leagues/{LEAGUE_ID}",
        f"Join my league! https://www.sleeper.com/leagues/{LEAGUE_ID}.",
    ],
)
def test_pasted_sleeper_id_or_url_gives_the_same_league(text):
    reference = parse_league_reference(Provider.SLEEPER, text, Sport.NFL)

    assert reference == LeagueReference(Provider.SLEEPER, LEAGUE_ID, Sport.NFL)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("28417", (Provider.FLEAFLICKER, "28417", Sport.MLB)),
        ("fleaflicker.com/nfl/leagues/5/teams/7", (Provider.FLEAFLICKER, "5", Sport.NFL)),
        ("https://www.fleaflicker.com/mlb/leagues/5", (Provider.FLEAFLICKER, "5", Sport.MLB)),
        (f"sleeper.com/leagues/{LEAGUE_ID}", (Provider.SLEEPER, LEAGUE_ID, Sport.NFL)),
    ],
)
def test_url_overrides_the_selected_provider_and_sport(text, expected):
    reference = parse_league_reference(Provider.FLEAFLICKER, text, Sport.MLB)

    assert reference == LeagueReference(*expected)


@pytest.mark.parametrize(
    ("provider", "text"),
    [
        (Provider.SLEEPER, ""),
        (Provider.SLEEPER, "my league"),
        (Provider.SLEEPER, "9" * 21),
        (Provider.SLEEPER, "https://sleeper.com/i/AbC123"),
        (Provider.FLEAFLICKER, LEAGUE_ID),
        (Provider.FLEAFLICKER, "fleaflicker.com/nhl/leagues/5"),
        (Provider.YAHOO, "470.l.1/teams"),
        (Provider.MANUAL, "1"),
    ],
)
def test_text_that_cannot_be_a_league_is_not_found(provider, text):
    with pytest.raises(LeagueNotFoundError):
        parse_league_reference(provider, text, Sport.NFL)


@pytest.mark.parametrize("text", ["coach_dana", " @Coach_Dana ", "@ coach_dana"])
def test_username_ignores_case_spaces_and_the_at_sign(text):
    assert parse_sleeper_username(text) == "coach_dana"


@given(st.text() | st.text(alphabet="a1./?#%@ \n"))
def test_accepted_username_is_a_single_path_segment(text):
    with suppress(LeagueNotFoundError):
        assert re.fullmatch(r"\w[\w.-]*", parse_sleeper_username(text), re.ASCII)
