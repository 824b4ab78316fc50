"""Facts of a trade breakdown.

The values and the verdict are the app's own, so the report agrees with the screen it came from.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from faircatch.ai.facts.assets import build_asset_facts, convert_gap_to_percent, sort_assets
from faircatch.ai.facts.league import LeagueContext, build_fit_facts
from faircatch.ai.facts.types import (
    AdjustmentFacts,
    AssetFacts,
    BreakdownFacts,
    FitFacts,
    Setting,
    SideFacts,
    SuggestionFacts,
    SuggestionType,
)
from faircatch.trades.types import EvaluatedTrade, ReasonRule, TradeAsset, TradeSide
from faircatch.valuation.lineup_impact import AssetMove, InvalidMoveError
from faircatch.valuation.types import PICK_POSITION, Asset

ADJUSTMENT_RULES = (
    ReasonRule.CONSOLIDATION,
    ReasonRule.SUPERFLEX,
    ReasonRule.TE_PREMIUM,
    ReasonRule.PPR,
    ReasonRule.AGE,
)


@dataclass(frozen=True, slots=True)
class Suggestion:
    """A result of the app's "Even it out" search. `gap` is the trade's gap after the change."""

    type: SuggestionType
    player_id: str
    name: str
    position: str
    value: int
    from_team_key: str
    to_team_key: str
    gap: float
    is_fair: bool


def build_breakdown_facts(
    trade: EvaluatedTrade,
    suggestions: Sequence[Suggestion],
    catalog_assets: Mapping[str, Asset],
    context: LeagueContext | None,
) -> BreakdownFacts:
    def describe_asset(item: TradeAsset) -> AssetFacts:
        if context and item.player_id in context.assets_by_id:
            known = context.assets_by_id[item.player_id]
        elif item.player_id in catalog_assets:
            known = build_asset_facts(catalog_assets[item.player_id], trade.format)
        else:
            season_value = 0 if item.position == PICK_POSITION else None
            known = AssetFacts(item.player_id, item.name, item.position, 0, season_value)
        return replace(known, name=item.name, value=item.value_at_eval)

    assets = {item.player_id: describe_asset(item) for item in trade.assets}
    user_team_id = context.user_team_id if context else None
    sides = [_build_side(trade, side, assets, user_team_id) for side in trade.sides]
    return BreakdownFacts(
        setting=Setting(trade.sport, trade.format, context.setting.team_count if context else None),
        verdict=trade.evaluation.verdict,
        gap_percent=convert_gap_to_percent(trade.evaluation.gap),
        sides=sorted(sides, key=lambda side: -side.net_value),
        adjustments=[
            AdjustmentFacts(reason.rule, assets[reason.player_id], reason.amount)
            for reason in trade.evaluation.reasons
            if reason.rule in ADJUSTMENT_RULES and reason.player_id
        ],
        fit_by_team_id=_find_fits(trade, context) if context else {},
        suggestions=[_build_suggestion(suggestion) for suggestion in suggestions],
    )


def _build_side(
    trade: EvaluatedTrade, side: TradeSide, assets: dict[str, AssetFacts], user_team_id: str | None
) -> SideFacts:
    key = side.team_key
    received = (assets[item.player_id] for item in trade.assets if item.to_team_key == key)
    given = (assets[item.player_id] for item in trade.assets if item.from_team_key == key)
    return SideFacts(
        team_id=key,
        team_name=side.label,
        is_user_team=key == user_team_id,
        received=sort_assets(received),
        given=sort_assets(given),
        received_value=trade.evaluation.received_by_team[key],
        given_value=trade.evaluation.given_by_team[key],
        net_value=trade.evaluation.net_by_team[key],
    )


def _find_fits(trade: EvaluatedTrade, context: LeagueContext) -> dict[str, FitFacts]:
    moves = [
        AssetMove(item.player_id, item.from_team_key, item.to_team_key) for item in trade.assets
    ]
    try:
        return build_fit_facts(context, moves)
    except InvalidMoveError:
        # A saved trade can name a player who has since changed teams.
        return {}


def _build_suggestion(suggestion: Suggestion) -> SuggestionFacts:
    return SuggestionFacts(
        type=suggestion.type,
        asset=AssetFacts(
            suggestion.player_id, suggestion.name, suggestion.position, suggestion.value
        ),
        from_team_id=suggestion.from_team_key,
        to_team_id=suggestion.to_team_key,
        gap_percent=convert_gap_to_percent(suggestion.gap),
        is_fair=suggestion.is_fair,
    )
