"""Upper bounds on a trade's lineup change, much cheaper than a lineup search for each trade.

An asset's surplus over a lineup is what a copy of it would add: its value minus the value of the
starter that it would displace, or 0. Several assets add at most the sum of their surpluses, because
they may displace the same starter.
"""

from functools import cache

from faircatch.valuation.ideas.packages import Package
from faircatch.valuation.lineup import Lineup, RosterAsset, find_best_lineup, sum_values
from faircatch.valuation.roster import Roster


class SurplusTable(dict[RosterAsset, int]):
    """Maps any asset to its surplus over `lineup`, computed on first use."""

    def __init__(self, lineup: Lineup) -> None:
        self._lineup = lineup
        self._displaced_values: dict[tuple[int, ...], int] = {}

    def __missing__(self, asset: RosterAsset) -> int:
        slot_indexes = asset.slot_indexes
        if not slot_indexes:
            return 0
        if slot_indexes not in self._displaced_values:
            self._displaced_values[slot_indexes] = self._find_displaced_value(slot_indexes)
        self[asset] = max(0, asset.value - self._displaced_values[slot_indexes])
        return self[asset]

    def sum_surpluses(self, package: Package) -> int:
        return sum(map(self.__getitem__, package.assets))

    def _find_displaced_value(self, slot_indexes: tuple[int, ...]) -> int:
        """Return the lowest starter value that a chain of moves from `slot_indexes` reaches."""
        reached_indexes = list(slot_indexes)
        values = []
        for index in reached_indexes:
            starter = self._lineup[index]
            if starter is None:
                return 0
            values.append(starter.value)
            reached_indexes += [
                each for each in starter.slot_indexes if each not in reached_indexes
            ]
        return min(values)


class LineupBounds:
    """Two upper bounds on the change in the starter value of `roster`."""

    def __init__(self, roster: Roster) -> None:
        self._roster = roster
        self._starter_value = roster.starter_value
        self.get_surplus = cache(SurplusTable(roster.lineup).sum_surpluses)
        self._removals: dict[Package, tuple[int, SurplusTable]] = {}

    def compute_loose_bound(self, given: Package, received: Package) -> int:
        """Needs no lineup search: giving an asset costs at least its surplus.

        This holds for any mix of assets, because the displaced values are an optimal dual solution
        of the assignment of players to slots.
        """
        return self.get_surplus(received) - self.get_surplus(given)

    def compute_tight_bound(self, given: Package, received: Package) -> int:
        """Needs one lineup search for each `given`. It is exact when one player is received."""
        if given not in self._removals:
            kept = [asset for asset in self._roster.assets if asset not in given.assets]
            lineup = find_best_lineup(kept, len(self._roster.lineup))
            self._removals[given] = self._starter_value - sum_values(lineup), SurplusTable(lineup)
        loss, surpluses = self._removals[given]
        return surpluses.sum_surpluses(received) - loss
