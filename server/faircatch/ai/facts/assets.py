"""Facts about single assets."""

import math
from collections.abc import Iterable
from dataclasses import replace

from faircatch.ai.facts.types import AssetFacts
from faircatch.valuation.adjusted_value import compute_adjusted_value
from faircatch.valuation.types import Asset, LeagueFormat, LeagueType

# These ages select advice only. No value depends on them.
AGING_AGE_BY_POSITION = {"QB": 33, "RB": 27, "WR": 29, "TE": 30}
DEFAULT_AGING_AGE = 32


def build_asset_facts(asset: Asset, league_format: LeagueFormat) -> AssetFacts:
    season_format = replace(league_format, league_type=LeagueType.REDRAFT)
    return AssetFacts(
        id=asset.id,
        name=asset.name,
        position=asset.position,
        value=compute_adjusted_value(asset, league_format),
        season_value=compute_adjusted_value(asset, season_format),
        eligible_positions=asset.eligible_positions or (asset.position,),
        age=asset.age,
        injury_status=asset.injury_status,
        is_aging=(asset.age or 0) >= AGING_AGE_BY_POSITION.get(asset.position, DEFAULT_AGING_AGE),
    )


def sort_assets(assets: Iterable[AssetFacts]) -> list[AssetFacts]:
    return sorted(assets, key=lambda asset: (-asset.value, asset.id))


def sum_pick_values(assets: Iterable[AssetFacts]) -> int:
    return sum(asset.value for asset in assets if asset.is_pick)


def compute_average_age(assets: Iterable[AssetFacts]) -> float | None:
    """Weight by value, so that a throw-in does not hide the age of a star."""
    weighted_ages = [(asset.age, asset.value) for asset in assets if asset.age and asset.value]
    total_value = sum(value for _, value in weighted_ages)
    if not total_value:
        return None
    return round(sum(age * value for age, value in weighted_ages) / total_value, 1)


def convert_gap_to_percent(gap: float) -> float:
    """Round up to one decimal, as the verdict does, after discarding floating-point error."""
    return math.ceil(round(gap * 1000, 6)) / 10
