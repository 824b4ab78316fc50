"""Enumerates the value-balanced trades that could be ideas, each with its best possible rating."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Iterator, Sequence

from faircatch.valuation.ideas.bounds import compute_surpluses
from faircatch.valuation.ideas.conditions import (
    LINEUP_GAIN_TIER,
    VALUE_GAIN_TIER,
    IdeaQuery,
    Proposal,
    Rating,
    compute_fit_score,
    list_matching_positions,
)
from faircatch.valuation.ideas.packages import (
    MAX_PACKAGE_SIZE,
    Package,
    list_candidates,
    list_packages,
)
from faircatch.valuation.league_analysis import LeagueAnalysis, TeamAnalysis
from faircatch.valuation.lineup import RosterAsset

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


def generate_proposals(
    analysis: LeagueAnalysis, query: IdeaQuery
) -> Iterator[tuple[Proposal, Rating]]:
    """Yield each proposal that the bounds do not rule out, with a rating that it cannot exceed."""
    sport = analysis.snapshot.sport
    own_candidates = list_candidates(query.team.roster, sport)
    index = PackageIndex(list_packages(own_candidates, query.outgoing_asset))
    for partner in analysis.teams.values():
        if partner is query.team:
            continue
        packages = _list_partner_packages(query, partner, list_candidates(partner.roster, sport))
        if packages:
            yield from _generate_partner_proposals(query, partner, packages, index)


def _list_partner_packages(
    query: IdeaQuery, partner: TeamAnalysis, candidates: Sequence[RosterAsset]
) -> list[Package]:
    if query.outgoing_asset:
        return list_packages(candidates)
    if query.incoming_asset:
        is_owner = query.incoming_asset in partner.roster.assets
        return list_packages(candidates, query.incoming_asset) if is_owner else []
    positions = set(list_matching_positions(query.team, partner))
    return [
        package
        for asset in candidates
        if asset.slot_indexes and not positions.isdisjoint(asset.positions)
        for package in list_packages(candidates, asset)
        if package.main_asset is asset
    ]


def _generate_partner_proposals(
    query: IdeaQuery, partner: TeamAnalysis, packages: Iterable[Package], index: PackageIndex
) -> Iterator[tuple[Proposal, Rating]]:
    assets = query.team.roster.assets + partner.roster.assets
    get_user_surplus = compute_surpluses(query.team.roster, assets).__getitem__
    get_partner_surplus = compute_surpluses(partner.roster, assets).__getitem__
    for get in packages:
        user_max_gain = sum(map(get_user_surplus, get.assets))
        partner_min_loss = sum(map(get_partner_surplus, get.assets))
        for give in index.list_balanced_packages(get):
            user_bound = user_max_gain - sum(map(get_user_surplus, give.assets))
            if query.requires_lineup_gain and user_bound <= 0:
                continue
            partner_bound = sum(map(get_partner_surplus, give.assets)) - partner_min_loss
            proposal = Proposal(partner, give, get)
            if partner_bound <= 0 and proposal.partner_net_value < 0:
                continue
            tier = LINEUP_GAIN_TIER if partner_bound > 0 else VALUE_GAIN_TIER
            asset_count = len(give.assets) + len(get.assets)
            yield proposal, Rating(tier, compute_fit_score(user_bound, partner_bound, asset_count))
