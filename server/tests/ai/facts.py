"""Builds facts from a league snapshot, without a database."""

from faircatch.ai.facts.breakdown import build_breakdown_facts
from faircatch.trades.types import (
    EvaluatedTrade,
    Evaluation,
    Reason,
    ReasonRule,
    TradeAsset,
    TradeSide,
)
from faircatch.valuation import trade as valuation


def build_trade_facts(snapshot, moves, context=None, suggestions=()):
    """Evaluate `moves`, which are (asset, from team, to team), as the app would."""
    teams = list(dict.fromkeys(team for _, team, _ in moves))
    result = valuation.evaluate_trade(
        snapshot.format,
        [team.id for team in teams],
        [valuation.TradeAsset(asset, giver.id, taker.id) for asset, giver, taker in moves],
    )
    assets = [
        TradeAsset(
            asset.id,
            asset.name,
            asset.position,
            asset.team,
            giver.id,
            taker.id,
            result.adjusted_values[asset.id],
        )
        for asset, giver, taker in moves
    ]
    evaluation = Evaluation(
        result.received_by_team,
        result.given_by_team,
        result.net_by_team,
        float(result.gap),
        result.verdict,
        result.winner_team_key,
        [
            Reason(ReasonRule.CONSOLIDATION, "Consolidation", asset_id, -penalty)
            for asset_id, penalty in result.consolidation_penalties.items()
        ],
    )
    sides = [TradeSide(team.id, team.name) for team in teams]
    trade = EvaluatedTrade(snapshot.sport, snapshot.format, sides, assets, evaluation)
    catalog_assets = {asset.id: asset for asset, _, _ in moves}
    return build_breakdown_facts(trade, suggestions, catalog_assets, context)


def render_report(report):
    lines = [report.headline]
    for section in report.sections:
        lines += [section.title, *section.paragraphs]
        for item in section.items:
            lines += filter(None, [item.title, item.tag, item.text, item.pitch])
    return "\n".join(lines)
