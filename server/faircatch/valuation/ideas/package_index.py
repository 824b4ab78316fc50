"""Finds the packages that balance another package, without comparing every pair."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence

from faircatch.valuation.ideas.packages import MAX_PACKAGE_SIZE, Package

MAX_ASSET_COUNT = 4
MAX_GAP_PERCENT = 10


class PackageIndex:
    """The user's packages, sorted so that a binary search finds those within the maximum gap."""

    def __init__(self, packages: Sequence[Package]) -> None:
        # Consolidation makes a package's counted value depend on the size of the other package.
        self._entries: dict[tuple[int, int], tuple[list[int], list[Package]]] = {}
        for other_size in range(1, MAX_PACKAGE_SIZE + 1):
            for size in range(1, MAX_ASSET_COUNT - other_size + 1):
                entries = [
                    (package.get_counted_value(other_size), package)
                    for package in packages
                    if len(package.assets) == size
                ]
                entries.sort(key=lambda entry: entry[0])
                self._entries[size, other_size] = (
                    [value for value, _ in entries],
                    [package for _, package in entries],
                )

    def get_value_range(self, other_size: int) -> range:
        """Return the values outside which no package of `other_size` assets is balanced."""
        values = [
            value
            for size in range(1, MAX_ASSET_COUNT - other_size + 1)
            for value in self._entries[size, other_size][0]
        ]
        if not values:
            return range(0)
        min_ratio = (100 - MAX_GAP_PERCENT) / 100
        max_counted_value = max(values) / min_ratio
        # Consolidation removes at most a tenth of the value, plus 1 per asset for rounding.
        return range(
            int(min(values) * min_ratio), int((max_counted_value + other_size) * 10 / 9) + 1
        )

    def list_balanced_packages(self, other: Package) -> list[Package]:
        other_size = len(other.assets)
        min_ratio_percent = 100 - MAX_GAP_PERCENT
        balanced_packages = []
        for size in range(1, MAX_ASSET_COUNT - other_size + 1):
            values, packages = self._entries[size, other_size]
            other_value = other.get_counted_value(size)
            start = bisect_left(values, other_value * min_ratio_percent / 100)
            end = bisect_right(values, other_value * 100 / min_ratio_percent)
            balanced_packages += packages[start:end]
        return balanced_packages
