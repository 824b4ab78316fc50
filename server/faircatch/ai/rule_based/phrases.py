"""Fantasy sports phrases that several reports share."""

from collections import Counter
from collections.abc import Sequence

from faircatch.ai.facts.types import AssetFacts, Setting, TeamFacts
from faircatch.ai.rule_based.grammar import (
    conjugate_verb,
    join_words,
    spell_count,
)
from faircatch.ordinals import format_ordinal

MAX_LISTED_ASSET_COUNT = 5
NFL_POSITIONS = ("QB", "RB", "WR", "TE")
NOUN_BY_POSITION = {
    "QB": "quarterback",
    "RB": "running back",
    "WR": "receiver",
    "TE": "tight end",
    "C": "catcher",
    "1B": "first base",
    "2B": "second base",
    "3B": "third base",
    "SS": "shortstop",
    "OF": "outfield",
    "SP": "starting pitching",
    "RP": "bullpen",
}
LOCATION_BY_POSITION = {"OF": "in the outfield", "SP": "in the rotation", "RP": "in the bullpen"}
PHRASE_BY_INJURY_STATUS = {
    "D": "doubtful",
    "O": "out",
    "IR": "on injured reserve",
    "PUP": "on the PUP list",
    "SUS": "suspended",
    "IL": "on the injured list",
}


def get_position_noun(position: str) -> str:
    return NOUN_BY_POSITION.get(position, position)


def locate_position(position: str) -> str:
    """Return "at receiver" or "in the outfield"."""
    return LOCATION_BY_POSITION.get(position, f"at {get_position_noun(position)}")


def name_asset(asset: AssetFacts) -> str:
    return f"a {asset.name}" if asset.is_pick else asset.name


def list_assets(assets: Sequence[AssetFacts]) -> str:
    """Name `assets`, counting equal picks together and the tail of a long list as a number."""
    listed = (
        assets if len(assets) <= MAX_LISTED_ASSET_COUNT else assets[: MAX_LISTED_ASSET_COUNT - 1]
    )
    pick_counts = Counter(asset.name for asset in listed if asset.is_pick)
    names = [asset.name for asset in listed if not asset.is_pick] + [
        f"a {name}" if count == 1 else f"{spell_count(count)} {name} picks"
        for name, count in pick_counts.items()
    ]
    if omitted_count := len(assets) - len(listed):
        names.append(f"{spell_count(omitted_count)} more")
    return join_words(names)


def format_asset_clause(assets: Sequence[AssetFacts], verb: str) -> str:
    """Return `assets` with the plural form `verb` in agreement: "A starts", "A and B start"."""
    return f"{list_assets(assets)} {conjugate_verb(verb, is_plural=len(assets) > 1)}"


def name_with_rank(player: AssetFacts) -> str:
    # A two-way player is ranked as a DH, which would mislead where he is named as a pitcher.
    if player.position_rank is None or player.position == "DH":
        return player.name
    if player.position in NFL_POSITIONS:
        return f"{player.name} ({player.position}{player.position_rank})"
    return f"{player.name} (No. {player.position_rank} {player.position})"


def name_with_age(player: AssetFacts) -> str:
    return f"{player.name} ({player.age})" if player.age else player.name


def describe_injury(player: AssetFacts) -> str:
    return f"{player.name} is {PHRASE_BY_INJURY_STATUS.get(player.injury_status or '', 'hurt')}"


def format_rank(rank: int, setting: Setting) -> str:
    return "last" if rank == setting.team_count else format_ordinal(rank)


def format_record(team: TeamFacts) -> str | None:
    record = team.record
    if not record.wins + record.losses + record.ties:
        return None
    return f"{record.wins}–{record.losses}" + (f"–{record.ties}" if record.ties else "")
