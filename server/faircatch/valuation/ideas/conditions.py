"""The conditions that make a proposed trade an idea, and the score that orders ideas."""

from faircatch.valuation.ideas.packages import Package
from faircatch.valuation.ideas.plausibility import (
    compute_min_gain,
    compute_min_partner_delta,
    has_plausible_assets,
)
from faircatch.valuation.ideas.types import (
    LINEUP_GAIN_TIER,
    VALUE_GAIN_TIER,
    IdeaQuery,
    Proposal,
    Rating,
)
from faircatch.valuation.league_analysis import TeamAnalysis
from faircatch.valuation.lineup import Lineup
from faircatch.valuation.lineup_impact import list_emptied_slot_indexes
from faircatch.valuation.positions import sum_starter_values_by_group
from faircatch.valuation.roster import Roster, apply_trade, list_drops
from faircatch.valuation.types import LeagueSnapshot

EXTRA_ASSET_FACTOR = 0.85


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
    partner, give, get = proposal
    if not has_plausible_assets(query, proposal):
        return None

    user_roster = _apply_valid_trade(query.snapshot, query.team.roster, given=give, received=get)
    if user_roster is None:
        return None
    user_delta = user_roster.starter_value - query.team.starter_value
    if user_delta < query.min_lineup_delta:
        return None
    fixed_position = None
    if query.requires_fixed_position:
        fixed_position = _find_fixed_position(query, proposal, user_roster.lineup)
        if fixed_position is None:
            return None

    partner_roster = _apply_valid_trade(query.snapshot, partner.roster, given=get, received=give)
    if partner_roster is None:
        return None
    partner_delta = partner_roster.starter_value - partner.starter_value
    is_lineup_gain = partner_delta > 0 and give.main_asset in partner_roster.lineup
    is_worth_lost_value = is_lineup_gain and partner_delta >= compute_min_gain(partner)
    if proposal.partner_net_value < 0 and not is_worth_lost_value:
        return None
    if partner_delta < compute_min_partner_delta(query, partner):
        return None
    return Rating(
        LINEUP_GAIN_TIER if is_lineup_gain else VALUE_GAIN_TIER,
        compute_fit_score(user_delta, partner_delta, len(give.assets) + len(get.assets)),
        fixed_position,
    )


def _apply_valid_trade(
    snapshot: LeagueSnapshot, roster: Roster, *, given: Package, received: Package
) -> Roster | None:
    """Return `roster` after the trade; None when that empties a slot or drops a received player."""
    traded_roster = apply_trade(roster, given.assets, received.assets)
    if list_emptied_slot_indexes(roster.lineup, traded_roster.lineup):
        return None
    drops = list_drops(roster, traded_roster, snapshot.roster_limit)
    return None if any(player in received.assets for player in drops) else traded_roster


def _find_fixed_position(query: IdeaQuery, proposal: Proposal, lineup: Lineup) -> str | None:
    """Return the matching position that the best player received starts at and improves most."""
    player = proposal.get.main_asset
    if player not in lineup:
        return None
    values = sum_starter_values_by_group(lineup, query.snapshot.slots)
    gains = {
        position: values[position] - query.team.positions[position].starter_value
        for position in list_matching_positions(query.team, proposal.partner)
        if position in player.positions
    }
    improved_positions = [position for position, gain in gains.items() if gain > 0]
    return max(improved_positions, key=gains.__getitem__, default=None)
