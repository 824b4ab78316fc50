"""The best ideas found so far, within the limits on repetition."""

import math
from collections import Counter

from faircatch.valuation.ideas.packages import Package
from faircatch.valuation.ideas.types import (
    VALUE_GAIN_TIER,
    IdeaQuery,
    Proposal,
    Rating,
)
from faircatch.valuation.league_analysis import TeamAnalysis
from faircatch.valuation.lineup import RosterAsset

MAX_IDEA_COUNT = 10
MAX_IDEAS_PER_PARTNER = 3

RatedProposal = tuple[Proposal, Rating]
# A tier and a negated fit score, so that the better key is the lower one.
RatingKey = tuple[int, float]

NO_CUTOFF: RatingKey = (VALUE_GAIN_TIER, math.inf)


class IdeaRanking:
    def __init__(self, query: IdeaQuery) -> None:
        # A targeted asset has one owner and is in every idea, so its ideas differ in what is given.
        self._is_targeted = query.incoming_asset is not None
        self._partner_limit = MAX_IDEA_COUNT if self._is_targeted else MAX_IDEAS_PER_PARTNER
        # Best first.
        self.entries: list[RatedProposal] = []

    def add_proposal(self, proposal: Proposal, rating: Rating) -> None:
        """Insert `proposal`, and remove the entries that then exceed a limit."""
        entries_by_asset: dict[RosterAsset, RatedProposal] = {}
        count_by_partner: Counter[str] = Counter()
        for entry in sorted([*self.entries, (proposal, rating)], key=_build_sort_key):
            partner, give, get = entry[0]
            main_asset = (give if self._is_targeted else get).main_asset
            is_partner_full = count_by_partner[partner.team_id] == self._partner_limit
            if main_asset not in entries_by_asset and not is_partner_full:
                entries_by_asset[main_asset] = entry
                count_by_partner[partner.team_id] += 1
        self.entries = list(entries_by_asset.values())[:MAX_IDEA_COUNT]

    def get_cutoff(self, partner: TeamAnalysis, get: Package) -> RatingKey:
        """Return the key of the entry that a trade for `get` must at least equal to be kept."""
        partner_count = 0
        for count, (proposal, rating) in enumerate(self.entries, start=1):
            partner_count += proposal.partner is partner
            is_same_asset = proposal.get.main_asset is get.main_asset and not self._is_targeted
            if is_same_asset or partner_count == self._partner_limit or count == MAX_IDEA_COUNT:
                return rating.tier, -rating.fit_score
        return NO_CUTOFF


def _build_sort_key(entry: RatedProposal) -> tuple[int, float, int, list[str], list[str]]:
    (_, give, get), rating = entry
    asset_count = len(give.assets) + len(get.assets)
    return rating.tier, -rating.fit_score, asset_count, give.get_sorted_ids(), get.get_sorted_ids()
