"""The exact best lineup, with multi-position eligibility."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache
from operator import attrgetter

from faircatch.valuation.adjusted_value import compute_adjusted_value
from faircatch.valuation.types import Asset, LeagueFormat, Slot


@dataclass(frozen=True, slots=True, eq=False)
class RosterAsset:
    """An asset on a team, with its adjusted value. Instances compare by identity."""

    id: str
    value: int
    # The eligible positions, with the primary position first.
    positions: tuple[str, ...]
    # The slots that accept the asset, in order of preference. Empty for a reserve or a pick.
    slot_indexes: tuple[int, ...]
    is_reserve: bool
    age: int | None
    # Stored, because the idea search sorts each roster hundreds of times.
    sort_key: tuple[int, str]


# The starter in each slot, in the league's slot order; None for an empty slot.
Lineup = list[RosterAsset | None]
# Each slot's eligible positions. As a cache key, this hashes much faster than the slots do.
SlotPositions = tuple[tuple[str, ...], ...]


def get_slot_positions(slots: Sequence[Slot]) -> SlotPositions:
    return tuple(slot.eligible_positions for slot in slots)


def build_roster_asset(
    asset: Asset,
    league_format: LeagueFormat,
    slot_positions: SlotPositions,
    *,
    is_reserve: bool = False,
) -> RosterAsset:
    positions = asset.eligible_positions or (asset.position,)
    value = compute_adjusted_value(asset, league_format)
    return RosterAsset(
        id=asset.id,
        value=value,
        positions=positions,
        slot_indexes=() if is_reserve else _list_slot_indexes(positions, slot_positions),
        is_reserve=is_reserve,
        age=asset.age,
        sort_key=(-value, asset.id),
    )


def sort_by_value(assets: Iterable[RosterAsset]) -> list[RosterAsset]:
    """Return `assets` by descending value, then by ascending ID."""
    return sorted(assets, key=attrgetter("sort_key"))


def find_best_lineup(players: Iterable[RosterAsset], slot_count: int) -> Lineup:
    """Return the lineup with the maximum total value; it also fills the most slots.

    Players are added by descending value, and earlier starters change slots to admit a later one
    (an augmenting path). The sets of players that can start together form a matroid, so this
    order is optimal.
    """
    lineup: Lineup = [None] * slot_count
    visited_indexes: set[int] = set()
    empty_slot_count = slot_count
    for player in sort_by_value(players):
        # A failed search changes nothing, so the slots that it visited need no second search.
        if _assign_slot(player, lineup, visited_indexes):
            visited_indexes.clear()
            empty_slot_count -= 1
            if empty_slot_count == 0:
                break
    return lineup


def sum_values(assets: Sequence[RosterAsset | None]) -> int:
    return sum([asset.value for asset in assets if asset])


def _assign_slot(player: RosterAsset, lineup: Lineup, visited_indexes: set[int]) -> bool:
    """Put `player` in `lineup`, moving other starters if needed. Return whether that succeeded."""
    for index in player.slot_indexes:
        if lineup[index] is None:
            lineup[index] = player
            return True
    for index in player.slot_indexes:
        if index not in visited_indexes:
            visited_indexes.add(index)
            starter = lineup[index]
            if starter and _assign_slot(starter, lineup, visited_indexes):
                lineup[index] = player
                return True
    return False


@lru_cache(maxsize=1024)
def _list_slot_indexes(positions: tuple[str, ...], slots: SlotPositions) -> tuple[int, ...]:
    """Return the slots that accept `positions`: narrowest first, then the primary position's."""
    indexes = [index for index, slot in enumerate(slots) if not set(slot).isdisjoint(positions)]
    indexes.sort(key=lambda index: (len(slots[index]), positions[0] not in slots[index]))
    return tuple(indexes)
