"""Conversion of providers' names, team codes and positions to the project's own."""

import re
import unicodedata
from collections.abc import Iterable

from faircatch.valuation.types import Sport

MAX_TEXT_LENGTH = 80

NAME_SUFFIXES = frozenset({"jr", "sr", "ii", "iii", "iv", "v"})
FREE_AGENT_TEAM_CODES = frozenset({"", "FA"})

TEAM_BY_ALIAS = {
    Sport.NFL: {"JAC": "JAX", "WSH": "WAS", "OAK": "LV", "SD": "LAC", "STL": "LAR", "LA": "LAR"},
    Sport.MLB: {
        "AZ": "ARI",
        "CHW": "CWS",
        "KCR": "KC",
        "OAK": "ATH",
        "SDP": "SD",
        "SFG": "SF",
        "TBR": "TB",
        "WAS": "WSH",
        "WSN": "WSH",
    },
}

POSITIONS = {
    Sport.NFL: ("QB", "RB", "WR", "TE", "K", "DEF", "DL", "LB", "DB", "P"),
    Sport.MLB: ("C", "1B", "2B", "3B", "SS", "OF", "DH", "SP", "RP"),
}

# Codes are per sport: "P" is a punter or a pitcher, and "SS" a safety or a shortstop.
POSITIONS_BY_ALIAS: dict[Sport, dict[str, tuple[str, ...]]] = {
    Sport.NFL: {
        "FB": ("RB",),
        "D/ST": ("DEF",),
        **dict.fromkeys(["DE", "DT", "NT", "EDR", "IL"], ("DL",)),
        **dict.fromkeys(["OLB", "ILB", "MLB"], ("LB",)),
        **dict.fromkeys(["CB", "S", "SS", "FS"], ("DB",)),
    },
    Sport.MLB: {
        "UTIL": ("DH",),
        "P": ("SP", "RP"),
        **dict.fromkeys(["LF", "CF", "RF"], ("OF",)),
    },
}


def clean_text(text: str) -> str:
    """Return `text` as one storable line of at most `MAX_TEXT_LENGTH` characters."""
    # PostgreSQL rejects NUL (category Cc), and UTF-8 cannot encode a lone surrogate (Cs).
    line = " ".join(text.split())
    characters = (item for item in line if unicodedata.category(item) not in {"Cc", "Cs"})
    return "".join(characters).strip()[:MAX_TEXT_LENGTH].rstrip()


def normalize_name(name: str) -> str:
    """Return a matching key: no case, accents, punctuation, spaces, suffix or parenthesis."""
    decomposed_name = unicodedata.normalize("NFKD", re.sub(r"\([^()]*\)", " ", name)).casefold()
    words = re.sub(r"[^\w\s]", "", decomposed_name).split()
    if len(words) > 2 and words[-1] in NAME_SUFFIXES:
        words.pop()
    return "".join(words)


def normalize_team(sport: Sport, code: str | None) -> str | None:
    """Return the project's code for a professional team, or None for a free agent."""
    upper_code = clean_text(code or "").upper()
    if upper_code in FREE_AGENT_TEAM_CODES:
        return None
    return TEAM_BY_ALIAS[sport].get(upper_code, upper_code)


def normalize_positions(sport: Sport, codes: Iterable[str]) -> tuple[str, ...]:
    """Return the distinct known positions in order. A code may be compound: "RB/WR", "3B,SS"."""
    parts = (part for code in codes for part in re.findall(r"D/ST|\w+", code.upper()))
    positions = (item for part in parts for item in POSITIONS_BY_ALIAS[sport].get(part, (part,)))
    return tuple(item for item in dict.fromkeys(positions) if item in POSITIONS[sport])
