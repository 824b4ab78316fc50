"""A branch-and-bound search that returns the same ideas as rating every trade would."""

from faircatch.valuation.ideas.bounds import LineupBounds
from faircatch.valuation.ideas.conditions import (
    compute_fit_score,
    list_matching_positions,
    rate_proposal,
)
from faircatch.valuation.ideas.package_index import PackageIndex
from faircatch.valuation.ideas.packages import (
    MAX_PACKAGE_SIZE,
    Package,
    list_candidates,
    list_packages,
    list_packages_around,
    list_packages_in_ranges,
)
from faircatch.valuation.ideas.plausibility import compute_min_partner_delta
from faircatch.valuation.ideas.ranking import IdeaRanking, RatedProposal, RatingKey
from faircatch.valuation.ideas.types import (
    LINEUP_GAIN_TIER,
    VALUE_GAIN_TIER,
    IdeaQuery,
    Proposal,
)
from faircatch.valuation.league_analysis import LeagueAnalysis, TeamAnalysis
from faircatch.valuation.roster import is_pick


def search_proposals(analysis: LeagueAnalysis, query: IdeaQuery) -> list[RatedProposal]:
    """Return the best proposals that meet every condition, best first."""
    candidates = list_candidates(query.team.roster, query.snapshot.sport)
    if query.outgoing_asset:
        index = PackageIndex(list_packages_around(candidates, query.outgoing_asset))
    else:
        index = PackageIndex(list_packages(candidates))
    user_bounds = LineupBounds(query.team.roster)
    ranking = IdeaRanking(query)
    for partner in analysis.teams.values():
        if partner is not query.team:
            _search_partner(query, partner, index, user_bounds, ranking)
    return ranking.entries


def _search_partner(
    query: IdeaQuery,
    partner: TeamAnalysis,
    index: PackageIndex,
    user_bounds: LineupBounds,
    ranking: IdeaRanking,
) -> None:
    """Add the trades with `partner` to `ranking`, rating only those that pass every bound."""
    partner_bounds = LineupBounds(partner.roster)
    min_partner_delta = compute_min_partner_delta(query, partner)

    def can_qualify(user_delta: int, partner_delta: int, size: int, cutoff: RatingKey) -> bool:
        """Return whether `size` assets with at most these lineup changes could reach `cutoff`."""
        if user_delta < query.min_lineup_delta or partner_delta < min_partner_delta:
            return False
        tier = LINEUP_GAIN_TIER if partner_delta > 0 else VALUE_GAIN_TIER
        return (tier, -compute_fit_score(user_delta, partner_delta, size)) <= cutoff

    packages = _list_partner_packages(query, partner, index)
    # The most useful packages come first, so that the cutoff rises early.
    for get in sorted(packages, key=user_bounds.get_surplus, reverse=True):
        cutoff = ranking.get_cutoff(partner, get)
        # The best case for `get`: one asset in return, which the user does not miss.
        max_gain = user_bounds.get_surplus(get)
        if not can_qualify(max_gain, max_gain + 1, len(get.assets) + 1, cutoff):
            continue
        for give in index.list_balanced_packages(get):
            size = len(give.assets) + len(get.assets)
            user_delta = user_bounds.compute_loose_bound(give, get)
            partner_delta = partner_bounds.compute_loose_bound(get, give)
            if not can_qualify(user_delta, partner_delta, size, cutoff):
                continue
            user_delta = min(user_delta, user_bounds.compute_tight_bound(give, get))
            if not can_qualify(user_delta, partner_delta, size, cutoff):
                continue
            partner_delta = min(partner_delta, partner_bounds.compute_tight_bound(get, give))
            if not can_qualify(user_delta, partner_delta, size, cutoff):
                continue
            proposal = Proposal(partner, give, get)
            has_reason = partner_delta > 0 or proposal.partner_net_value >= 0
            if has_reason and (rating := rate_proposal(query, proposal)):
                ranking.add_proposal(proposal, rating)
                cutoff = ranking.get_cutoff(partner, get)


def _list_partner_packages(
    query: IdeaQuery, partner: TeamAnalysis, package_index: PackageIndex
) -> list[Package]:
    candidates = list_candidates(partner.roster, query.snapshot.sport)
    if query.outgoing_asset:
        # One shopped asset balances only a narrow range of the partner's packages.
        sizes = range(1, MAX_PACKAGE_SIZE + 1)
        ranges = {size: package_index.get_value_range(size) for size in sizes}
        return list_packages_in_ranges(candidates, ranges)
    if query.incoming_asset:
        is_owner = query.incoming_asset in partner.roster.assets
        return list_packages_around(candidates, query.incoming_asset) if is_owner else []
    positions = set(list_matching_positions(query.team, partner))
    packages = []
    for index, player in enumerate(candidates):
        if player.slot_indexes and not positions.isdisjoint(player.positions):
            # `player` must be the best player in the package, but a pick may be worth more.
            others = [*filter(is_pick, candidates[:index]), *candidates[index + 1 :]]
            packages += list_packages(others, player)
    return packages
