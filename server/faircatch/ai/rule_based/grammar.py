"""English forms: lists, counts, and verbs that agree with a team's name."""

import re
from collections.abc import Iterable

from faircatch.ai.facts.types import SideFacts, TeamFacts

Team = SideFacts | TeamFacts

COUNT_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")
IRREGULAR_SINGULAR_VERBS = {"are": "is", "have": "has", "do": "does", "carry": "carries"}
DOUBLED_PERIOD_PATTERN = re.compile(r"(?<=\w)\.\.(?!\.)")
SINGULAR_ENDINGS = ("ss", "us", "is", "'s", "’s")


def join_words(words: Iterable[str], conjunction: str = "and") -> str:
    *leading, last = words
    return f"{', '.join(leading)} {conjunction} {last}" if leading else last


def join_sentences(*sentences: str | None) -> str:
    """Join the given sentences. A name such as "Harrison Jr." can double a final period."""
    return DOUBLED_PERIOD_PATTERN.sub(".", " ".join(filter(None, sentences)))


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def choose_variant(index: int, *variants: str) -> str:
    """Rotate through `variants`, so that neighboring items do not share a sentence frame."""
    return variants[index % len(variants)]


def spell_count(count: int) -> str:
    return COUNT_WORDS[count] if count < len(COUNT_WORDS) else str(count)


def format_count(count: int, noun: str) -> str:
    return f"{spell_count(count)} {noun}{'' if count == 1 else 's'}"


def conjugate_verb(verb: str, *, is_plural: bool) -> str:
    """Return the plural form `verb`, or its third person singular."""
    if is_plural:
        return verb
    suffix = "es" if verb.endswith(("sh", "ch", "o")) else "s"
    return IRREGULAR_SINGULAR_VERBS.get(verb, verb + suffix)


def get_team_name(team: Team) -> str:
    return "you" if _is_second_person(team) else team.team_name


def format_possessive(team: Team) -> str:
    if _is_second_person(team):
        return "your"
    return team.team_name + ("’" if team.team_name.endswith("s") else "’s")


def get_pronouns(team: Team) -> tuple[str, str]:
    """Return the subject and possessive pronouns."""
    return ("you", "your") if _is_second_person(team) else ("they", "their")


def format_clause(team: Team, verb: str) -> str:
    """Return the team with the plural form `verb` in agreement: "you get", "Team 2 gets"."""
    # In "Kings of Chaos" the noun before "of" decides the number.
    noun = team.team_name.lower().split(" of ")[0]
    is_plural = _is_second_person(team) or (
        noun.endswith("s") and not noun.endswith(SINGULAR_ENDINGS)
    )
    return f"{get_team_name(team)} {conjugate_verb(verb, is_plural=is_plural)}"


def start_sentence(team: Team, verb: str) -> str:
    """Return `format_clause` for the start of a sentence. A team's name keeps its own case."""
    clause = format_clause(team, verb)
    return capitalize_first(clause) if _is_second_person(team) else clause


def _is_second_person(team: Team) -> bool:
    return team.is_user_team or team.team_name.lower() == "you"
