"""A best-first search that returns the same ideas as rating every proposal would."""

import heapq
from collections import Counter
from typing import NamedTuple

from faircatch.valuation.ideas.conditions import IdeaQuery, Proposal, Rating, rate_proposal
from faircatch.valuation.ideas.proposals import generate_proposals
from faircatch.valuation.league_analysis import LeagueAnalysis
from faircatch.valuation.lineup import RosterAsset

MAX_IDEA_COUNT = 10
MAX_IDEAS_PER_PARTNER = 3


class QueueEntry(NamedTuple):
    # Unique, so that the heap never compares the other fields.
    sort_key: tuple[int, float, list[str], list[str], int]
    proposal: Proposal
    rating: Rating
    # False while `rating` is an upper bound.
    is_exact: bool


def search_proposals(analysis: LeagueAnalysis, query: IdeaQuery) -> list[tuple[Proposal, Rating]]:
    """Return the best proposals that meet every condition, best first.

    A proposal enters the queue with an upper bound, and is rated exactly only when it reaches the
    front. An exact rating at the front precedes every remaining bound, so it is final.
    """
    queue = [
        _build_entry(proposal, bound, is_exact=False)
        for proposal, bound in generate_proposals(analysis, query)
    ]
    heapq.heapify(queue)
    # A targeted asset has one owner and is in every idea, so its ideas differ in what is given.
    partner_limit = MAX_IDEA_COUNT if query.incoming_asset else MAX_IDEAS_PER_PARTNER
    used_assets: set[RosterAsset] = set()
    count_by_partner: Counter[str] = Counter()
    results: list[tuple[Proposal, Rating]] = []
    while queue and len(results) < MAX_IDEA_COUNT:
        _, proposal, rating, is_exact = heapq.heappop(queue)
        main_asset = (proposal.give if query.incoming_asset else proposal.get).main_asset
        if main_asset in used_assets or count_by_partner[proposal.partner.team_id] == partner_limit:
            continue
        if is_exact:
            results.append((proposal, rating))
            used_assets.add(main_asset)
            count_by_partner[proposal.partner.team_id] += 1
        elif exact_rating := rate_proposal(query, proposal):
            heapq.heappush(queue, _build_entry(proposal, exact_rating, is_exact=True))
    return results


def _build_entry(proposal: Proposal, rating: Rating, *, is_exact: bool) -> QueueEntry:
    sort_key = (
        rating.tier,
        -rating.fit_score,
        proposal.give.get_sorted_ids(),
        proposal.get.get_sorted_ids(),
        # Some leagues roster one player on several teams.
        proposal.partner.rank,
    )
    return QueueEntry(sort_key, proposal, rating, is_exact)
