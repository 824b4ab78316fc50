"""The conditions that make a proposed trade an idea, and the score that orders ideas."""

from dataclasses import dataclass

from faircatch.valuation.ideas.packages import Package
from faircatch.valuation.league_analysis import TeamAnalysis
from faircatch.valuation.lineup import Lineup, RosterAsset, find_best_lineup, sum_values
from faircatch.valuation.lineup_impact import list_emptied_slot_indexes
from faircatch.valuation.positions import sum_starter_values_by_group
from faircatch.valuation.types import Slot

LINEUP_GAIN_TIER = 1
VALUE_GAIN_TIER = 2
EXTRA_ASSET_FACTOR = 0.85


@dataclass(frozen=True, slots=True)
class IdeaQuery:
    """Whose ideas to find, and around which asset. At most one of the two assets is set."""

    team: TeamAnalysis
    slots: tuple[Slot, ...]
    outgoing_asset: RosterAsset | None = None
    incoming_asset: RosterAsset | None = None
    requires_lineup_gain: bool = True

    @property
    def requires_fixed_position(self) -> bool:
        return self.outgoing_asset is None and self.incoming_asset is None


@dataclass(frozen=True, slots=True)
class Proposal:
    """A trade from the user's point of view."""

    partner: TeamAnalysis
    give: Package
    get: Package

    @property
    def partner_net_value(self) -> int:
        received_value = self.give.get_counted_value(len(self.get.assets))
        return received_value - self.get.get_counted_value(len(self.give.assets))


@dataclass(frozen=True, slots=True)
class Rating:
    tier: int
    fit_score: float
    # The needed position whose starter value rises; None when the query requires none.
    fixed_position: str | None = None


def list_needed_positions(team: TeamAnalysis) -> list[str]:
    """Return the team's weaknesses, or its lowest-ranked positions when it has none."""
    groups = [group for group in team.positions.values() if group.is_rated]
    lowest_rank = max((group.rank for group in groups), default=0)
    weaknesses = [group.position for group in groups if group.is_weakness]
    return weaknesses or [group.position for group in groups if group.rank == lowest_rank]


def list_matching_positions(team: TeamAnalysis, partner: TeamAnalysis) -> list[str]:
    """Return the positions that `team` needs and at which `partner` has depth."""
    needed_positions = list_needed_positions(team)
    return [position for position in needed_positions if partner.positions[position].has_depth]


def compute_fit_score(user_delta: int, partner_delta: int, asset_count: int) -> float:
    """Return the score of a trade. It never falls when either lineup delta rises."""
    factor = EXTRA_ASSET_FACTOR ** (asset_count - 2)
    if user_delta < 0:
        # Multiplying a loss by the factor would favor the trade with more assets.
        return user_delta / factor
    return (user_delta + min(max(partner_delta, 0), user_delta)) * factor


def rate_proposal(query: IdeaQuery, proposal: Proposal) -> Rating | None:
    """Return the rating of a value-balanced `proposal`, or None when it fails a condition."""
    team, partner, give, get = query.team, proposal.partner, proposal.give, proposal.get

    partner_lineup = _find_lineup_after_trade(partner, given=get, received=give)
    partner_delta = sum_values(partner_lineup) - partner.starter_value
    if partner_delta > 0 and give.main_asset in partner_lineup:
        tier = LINEUP_GAIN_TIER
    elif proposal.partner_net_value >= 0:
        tier = VALUE_GAIN_TIER
    else:
        return None
    if list_emptied_slot_indexes(partner.roster.lineup, partner_lineup):
        return None

    user_lineup = _find_lineup_after_trade(team, given=give, received=get)
    user_delta = sum_values(user_lineup) - team.starter_value
    if query.requires_lineup_gain and user_delta <= 0:
        return None
    if list_emptied_slot_indexes(team.roster.lineup, user_lineup):
        return None

    fixed_position = None
    if query.requires_fixed_position:
        fixed_position = _find_fixed_position(query, proposal, user_lineup)
        if fixed_position is None:
            return None
    fit_score = compute_fit_score(user_delta, partner_delta, len(give.assets) + len(get.assets))
    return Rating(tier, fit_score, fixed_position)


def _find_lineup_after_trade(team: TeamAnalysis, *, given: Package, received: Package) -> Lineup:
    players = [asset for asset in team.roster.assets if asset not in given.assets]
    return find_best_lineup([*players, *received.assets], len(team.roster.lineup))


def _find_fixed_position(query: IdeaQuery, proposal: Proposal, lineup: Lineup) -> str | None:
    """Return the matching position that the best player received starts at and improves most."""
    player = proposal.get.main_asset
    if player not in lineup:
        return None
    values = sum_starter_values_by_group(lineup, query.slots)
    gains = {
        position: values[position] - query.team.positions[position].starter_value
        for position in list_matching_positions(query.team, proposal.partner)
        if position in player.positions
    }
    improved_positions = [position for position, gain in gains.items() if gain > 0]
    return max(improved_positions, key=gains.__getitem__, default=None)
