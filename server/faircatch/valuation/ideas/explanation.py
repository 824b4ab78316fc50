"""A trade idea with the facts that explain it to the user and to the partner."""

import math
from dataclasses import dataclass
from enum import StrEnum
from hashlib import sha256

from faircatch.valuation.ideas.types import (
    LINEUP_GAIN_TIER,
    IdeaQuery,
    Proposal,
    Rating,
)
from faircatch.valuation.league_analysis import LeagueAnalysis
from faircatch.valuation.lineup_impact import (
    AssetMove,
    PositionChange,
    TeamImpact,
    compute_lineup_impact,
)
from faircatch.valuation.outlook import Outlook
from faircatch.valuation.trade import compute_gap, get_verdict
from faircatch.valuation.types import Verdict

IDEA_ID_LENGTH = 16


class PartnerReasonKind(StrEnum):
    # The partner's lineup gains, and the best player that they receive starts.
    LINEUP_GAIN = "lineup_gain"
    # The partner receives at least the value that they give.
    VALUE_GAIN = "value_gain"


@dataclass(frozen=True, slots=True)
class PartnerReason:
    kind: PartnerReasonKind
    # The best player that the partner receives, or the best pick when there is no player.
    asset_id: str
    # The partner's value received minus value given, after consolidation.
    net_value: int
    # The partner's position group whose starter value rises most, and whether it is a weakness.
    improved_position: PositionChange | None
    fixes_weakness: bool
    # The position of the best player that the partner gives, when they have depth there.
    depth_position: str | None
    outlook: Outlook | None


@dataclass(frozen=True, slots=True)
class TradeIdea:
    # The same for the same partner and assets.
    id: str
    partner_team_id: str
    # Asset IDs by descending value, from the user's point of view.
    give: list[str]
    get: list[str]
    # After consolidation.
    give_value: int
    get_value: int
    # From 0 to 1.
    gap: float
    # In percent, rounded up to one decimal so that it never contradicts `verdict`.
    value_gap_pct: float
    verdict: Verdict
    tier: int
    fit_score: float
    # The user's position group that the idea improves; None when none improves.
    fixed_position: PositionChange | None
    partner_reason: PartnerReason
    user_impact: TeamImpact
    partner_impact: TeamImpact


def build_idea(
    analysis: LeagueAnalysis, query: IdeaQuery, proposal: Proposal, rating: Rating
) -> TradeIdea:
    team_id, partner_id = query.team.team_id, proposal.partner.team_id
    give_ids = [asset.id for asset in proposal.give.assets]
    get_ids = [asset.id for asset in proposal.get.assets]
    user_impact, partner_impact = compute_lineup_impact(
        analysis,
        [AssetMove(asset_id, team_id, partner_id) for asset_id in give_ids]
        + [AssetMove(asset_id, partner_id, team_id) for asset_id in get_ids],
    )
    give_value = proposal.give.get_counted_value(len(get_ids))
    get_value = proposal.get.get_counted_value(len(give_ids))
    gap = compute_gap(get_value, give_value)
    identity = "#".join([partner_id, *sorted(give_ids + get_ids)])
    return TradeIdea(
        id=sha256(identity.encode()).hexdigest()[:IDEA_ID_LENGTH],
        partner_team_id=partner_id,
        give=give_ids,
        get=get_ids,
        give_value=give_value,
        get_value=get_value,
        gap=float(gap),
        value_gap_pct=math.ceil(gap * 1000) / 10,
        verdict=get_verdict(gap),
        tier=rating.tier,
        fit_score=rating.fit_score,
        fixed_position=_find_improved_position(user_impact, rating.fixed_position),
        partner_reason=_build_partner_reason(proposal, rating, partner_impact),
        user_impact=user_impact,
        partner_impact=partner_impact,
    )


def _build_partner_reason(proposal: Proposal, rating: Rating, impact: TeamImpact) -> PartnerReason:
    groups = proposal.partner.positions
    improved = _find_improved_position(impact)
    given_positions = [rating.fixed_position, *proposal.get.main_asset.positions]
    depth_positions = (
        name for name in given_positions if name in groups and groups[name].has_depth
    )
    is_lineup_gain = rating.tier == LINEUP_GAIN_TIER
    return PartnerReason(
        kind=PartnerReasonKind.LINEUP_GAIN if is_lineup_gain else PartnerReasonKind.VALUE_GAIN,
        asset_id=proposal.give.main_asset.id,
        net_value=proposal.partner_net_value,
        improved_position=improved,
        fixes_weakness=improved is not None and groups[improved.position].is_weakness,
        depth_position=next(depth_positions, None),
        outlook=proposal.partner.outlook,
    )


def _find_improved_position(
    impact: TeamImpact, required_position: str | None = None
) -> PositionChange | None:
    """Return the change at `required_position`, or else the largest gain in starter value."""
    gains = {
        change: change.starter_value_after - change.starter_value_before
        for change in impact.positions
        if required_position in (None, change.position)
    }
    return max(
        (change for change in gains if gains[change] > 0), key=gains.__getitem__, default=None
    )
