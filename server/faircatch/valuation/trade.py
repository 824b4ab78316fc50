"""Consolidation, gap and verdict of a trade."""

from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction

from faircatch.valuation.adjusted_value import compute_adjusted_value
from faircatch.valuation.types import Asset, LeagueFormat, Verdict

MAX_GAP_BY_VERDICT = {
    Verdict.FAIR: Fraction(5, 100),
    Verdict.SLIGHT_EDGE: Fraction(12, 100),
    Verdict.CLEAR_WIN: Fraction(25, 100),
}


@dataclass(frozen=True, slots=True)
class TradeAsset:
    asset: Asset
    from_team_key: str
    to_team_key: str


@dataclass(frozen=True, slots=True)
class Evaluation:
    received_by_team: dict[str, int]
    given_by_team: dict[str, int]
    net_by_team: dict[str, int]
    # By asset ID, before consolidation.
    adjusted_values: dict[str, int]
    # By asset ID; holds only the assets that consolidation discounts.
    consolidation_penalties: dict[str, int]
    # Exact, so that a gap of exactly 5% compares as 5%.
    gap: Fraction
    verdict: Verdict
    winner_team_key: str | None


def compute_consolidation_penalty(value: int) -> int:
    """Return 10% of `value`, rounded half up."""
    return (value + 5) // 10


def compute_gap(received_value: int, given_value: int) -> Fraction:
    return Fraction(abs(received_value - given_value), max(received_value, given_value, 1))


def get_verdict(gap: Fraction) -> Verdict:
    verdicts = (verdict for verdict, max_gap in MAX_GAP_BY_VERDICT.items() if gap <= max_gap)
    return next(verdicts, Verdict.LOPSIDED)


def evaluate_trade(
    league_format: LeagueFormat, team_keys: Sequence[str], assets: Sequence[TradeAsset]
) -> Evaluation:
    """Evaluate `assets`, whose IDs are distinct and whose teams are all in `team_keys`."""
    values = {item.asset.id: compute_adjusted_value(item.asset, league_format) for item in assets}
    penalties = {
        asset_id: compute_consolidation_penalty(values[asset_id])
        for team_key in team_keys
        for asset_id in _list_extra_asset_ids(team_key, assets, values)
    }
    received = dict.fromkeys(team_keys, 0)
    given = dict.fromkeys(team_keys, 0)
    for item in assets:
        counted_value = values[item.asset.id] - penalties.get(item.asset.id, 0)
        received[item.to_team_key] += counted_value
        given[item.from_team_key] += counted_value

    nets = {key: received[key] - given[key] for key in team_keys}
    gap = max(compute_gap(received[key], given[key]) for key in team_keys)
    verdict = get_verdict(gap)
    leaders = [key for key in team_keys if nets[key] == max(nets.values())]
    return Evaluation(
        received_by_team=received,
        given_by_team=given,
        net_by_team=nets,
        adjusted_values=values,
        consolidation_penalties=penalties,
        gap=gap,
        verdict=verdict,
        winner_team_key=leaders[0] if verdict is not Verdict.FAIR and len(leaders) == 1 else None,
    )


def _list_extra_asset_ids(
    team_key: str, assets: Sequence[TradeAsset], values: dict[str, int]
) -> list[str]:
    """Return the lowest-valued assets that the team receives beyond the count that it gives."""
    received_ids = [item.asset.id for item in assets if item.to_team_key == team_key]
    given_count = sum(item.from_team_key == team_key for item in assets)
    received_ids.sort(key=lambda asset_id: (values[asset_id], asset_id))
    return received_ids[: max(0, len(received_ids) - given_count)]
