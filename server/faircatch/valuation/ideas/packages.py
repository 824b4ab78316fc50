"""Packages: the sets of assets that one side of a trade idea can consist of."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import combinations
from operator import attrgetter

from faircatch.valuation.lineup import RosterAsset, sort_by_value
from faircatch.valuation.positions import POSITION_GROUPS
from faircatch.valuation.roster import Roster, is_pick
from faircatch.valuation.trade import compute_consolidation_penalty
from faircatch.valuation.types import Sport

CANDIDATE_COUNT = 18
MAX_PACKAGE_SIZE = 3
MIN_ASSET_SHARE_PERCENT = 15


@dataclass(slots=True, eq=False)
class Package:
    """Instances compare by identity."""

    # By descending value.
    assets: tuple[RosterAsset, ...]
    value: int
    # The most valuable player, or the most valuable pick in a package of picks.
    main_asset: RosterAsset

    def get_counted_value(self, other_size: int) -> int:
        """Return the value after consolidation, against a package of `other_size` assets."""
        counted_value = self.value
        for extra_asset in self.assets[other_size:]:
            counted_value -= compute_consolidation_penalty(extra_asset.value)
        return counted_value

    def get_sorted_ids(self) -> list[str]:
        return sorted([asset.id for asset in self.assets])


def is_tradable(asset: RosterAsset, sport: Sport) -> bool:
    """Return whether `asset` can be in an idea: kickers, defenses and IDP cannot."""
    has_group = any(position in POSITION_GROUPS[sport] for position in asset.positions)
    return asset.value > 0 and (has_group or is_pick(asset))


def list_candidates(roster: Roster, sport: Sport) -> list[RosterAsset]:
    return [asset for asset in roster.assets if is_tradable(asset, sport)][:CANDIDATE_COUNT]


def list_packages(
    candidates: Sequence[RosterAsset], required_asset: RosterAsset | None = None
) -> list[Package]:
    """Return the packages in which no asset has less than the minimum share of the value.

    With `required_asset`, which need not be in `candidates`, every package includes it.
    """
    return _build_packages(_combine_assets(candidates, required_asset))


def list_packages_in_ranges(
    candidates: Sequence[RosterAsset], range_by_size: Mapping[int, range]
) -> list[Package]:
    """Like `list_packages`, but only those whose value is in the range for their size."""
    values = [asset.value for asset in candidates]
    return _build_packages(
        assets
        for size, value_range in range_by_size.items()
        for assets, value in zip(
            combinations(candidates, size), map(sum, combinations(values, size)), strict=True
        )
        if value in value_range
    )


def list_packages_around(candidates: Sequence[RosterAsset], asset: RosterAsset) -> list[Package]:
    """Return the packages in which `asset` is the most valuable, so that it is never a filler."""
    return list_packages([each for each in candidates if each.value <= asset.value], asset)


def _build_packages(asset_groups: Iterable[Sequence[RosterAsset]]) -> list[Package]:
    get_value = attrgetter("value")
    packages = []
    for assets in asset_groups:
        value = sum(map(get_value, assets))
        if 100 * assets[-1].value >= MIN_ASSET_SHARE_PERCENT * value:
            packages.append(Package(tuple(assets), value, _get_main_asset(assets)))
    return packages


def _combine_assets(
    candidates: Sequence[RosterAsset], required_asset: RosterAsset | None
) -> Iterator[Sequence[RosterAsset]]:
    others = [asset for asset in candidates if asset is not required_asset]
    for size in range(1, MAX_PACKAGE_SIZE + 1):
        if required_asset:
            for assets in combinations(others, size - 1):
                yield sort_by_value([required_asset, *assets])
        else:
            yield from combinations(others, size)


def _get_main_asset(assets: Sequence[RosterAsset]) -> RosterAsset:
    for asset in assets:
        if not is_pick(asset):
            return asset
    return assets[0]
