"""Rejects trades that are balanced in value but that the partner would not consider."""

import math

from faircatch.valuation.adjusted_value import PEAK_AGE
from faircatch.valuation.ideas.types import IdeaQuery, Proposal
from faircatch.valuation.league_analysis import TeamAnalysis
from faircatch.valuation.lineup import RosterAsset
from faircatch.valuation.outlook import Outlook
from faircatch.valuation.roster import is_pick
from faircatch.valuation.types import LeagueType

# Both are percentages of the team's starter value.
MIN_GAIN_PERCENT = 0.5
MAX_PARTNER_LOSS_PERCENT = 3
# The partner's most valuable received asset, relative to their most valuable given asset.
MIN_TOP_ASSET_RATIO = 0.5


def compute_min_gain(team: TeamAnalysis) -> float:
    """Return the smallest lineup gain that is worth a trade to `team`."""
    return max(1, team.starter_value * MIN_GAIN_PERCENT / 100)


def compute_min_partner_delta(query: IdeaQuery, partner: TeamAnalysis) -> float:
    """Return the lowest lineup change that `partner` accepts in return for value."""
    # A user who targets a starter asks for his price, and losing him usually exceeds the limit.
    if query.incoming_asset or _is_rebuilding(partner, query.snapshot.format.league_type):
        return -math.inf
    return -partner.starter_value * MAX_PARTNER_LOSS_PERCENT / 100


def has_plausible_assets(query: IdeaQuery, proposal: Proposal) -> bool:
    """Apply the checks that need no lineup."""
    league_type = query.snapshot.format.league_type
    top_received, top_given = proposal.give.assets[0], proposal.get.assets[0]
    if top_received.value < MIN_TOP_ASSET_RATIO * top_given.value or _swaps_equal_picks(proposal):
        return False
    if not _is_rebuilding(proposal.partner, league_type):
        return not top_received.is_reserve or top_received is query.outgoing_asset
    gets_older = _is_past_peak(top_received) and not _is_past_peak(top_given)
    return not (gets_older and league_type is LeagueType.DYNASTY)


def _is_rebuilding(team: TeamAnalysis, league_type: LeagueType) -> bool:
    """A redraft team has no later season to build for, whatever its outlook."""
    return team.outlook is Outlook.REBUILDER and league_type is not LeagueType.REDRAFT


def _is_past_peak(asset: RosterAsset) -> bool:
    return asset.age is not None and asset.age > PEAK_AGE


def _swaps_equal_picks(proposal: Proposal) -> bool:
    given_values = {pick.value for pick in filter(is_pick, proposal.give.assets)}
    return any(pick.value in given_values for pick in filter(is_pick, proposal.get.assets))
