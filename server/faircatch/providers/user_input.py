"""Parsing of what users type or paste. Only text that matches these patterns enters a URL."""

import re
import unicodedata
from dataclasses import dataclass

from faircatch.providers.errors import LeagueNotFoundError
from faircatch.providers.types import Provider
from faircatch.text import remove_invisible_characters
from faircatch.valuation.types import Sport

LEAGUE_ID_PATTERNS = {
    Provider.SLEEPER: re.compile(r"[0-9]{1,20}"),
    Provider.FLEAFLICKER: re.compile(r"[0-9]{1,9}"),
    Provider.YAHOO: re.compile(r"[0-9]{1,6}\.l\.[0-9]{1,12}"),
}
SLEEPER_URL = re.compile(r"\bsleeper\.(?:com|app)/(?:v1/)?leagues?/([0-9]+)")
FLEAFLICKER_URL = re.compile(r"\bfleaflicker\.com/(nfl|mlb)/leagues/([0-9]+)")
SLEEPER_USERNAME = re.compile(r"[a-z0-9_][a-z0-9_.-]{0,39}")


@dataclass(frozen=True, slots=True)
class LeagueReference:
    provider: Provider
    external_id: str
    sport: Sport


def parse_league_reference(provider: Provider, text: str, sport: Sport) -> LeagueReference:
    """Parse a league ID or URL. A URL names its own provider and sport, which take precedence."""
    pasted_text = _normalize_pasted_text(text)
    if match := SLEEPER_URL.search(pasted_text):
        provider, league_id = Provider.SLEEPER, match[1]
    elif match := FLEAFLICKER_URL.search(pasted_text):
        provider, sport, league_id = Provider.FLEAFLICKER, Sport(match[1].upper()), match[2]
    else:
        league_id = "".join(pasted_text.split()).removeprefix("#")
    return LeagueReference(
        provider,
        validate_league_id(provider, league_id),
        Sport.NFL if provider is Provider.SLEEPER else sport,
    )


def validate_league_id(provider: Provider, league_id: str) -> str:
    """Return `league_id`, or raise `LeagueNotFoundError` if `provider` has no IDs of that form."""
    pattern = LEAGUE_ID_PATTERNS.get(provider)
    if pattern is None or not pattern.fullmatch(league_id):
        raise LeagueNotFoundError
    return league_id


def parse_sleeper_username(text: str) -> str:
    username = _normalize_pasted_text(text).removeprefix("@").strip()
    if not SLEEPER_USERNAME.fullmatch(username):
        raise LeagueNotFoundError
    return username


def _normalize_pasted_text(text: str) -> str:
    return unicodedata.normalize("NFKC", remove_invisible_characters(text)).strip().lower()
