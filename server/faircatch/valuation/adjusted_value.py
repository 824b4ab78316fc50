"""An asset's value in a league format.

The app has the same rules in TypeScript. Both apply the floating-point operations in the same
order and round once, so both produce the same integers.
"""

import math

from faircatch.valuation.types import Asset, LeagueFormat, LeagueType, QbFormat, Sport

SUPERFLEX_QB_MULTIPLIER = 1.6
TE_PREMIUM_RATE = 0.5
PPR_RATE_BY_POSITION = {"RB": 0.10, "WR": -0.08, "TE": -0.08}
PEAK_AGE = 28
AGE_RATE_BY_LEAGUE_TYPE = {
    LeagueType.DYNASTY: 0.04,
    LeagueType.KEEPER: 0.02,
    LeagueType.REDRAFT: 0.0,
}


def get_unadjusted_value(asset: Asset, league_type: LeagueType) -> float:
    if asset.sport is Sport.MLB:
        return asset.base_value if asset.ros_value is None else asset.ros_value
    if league_type is LeagueType.REDRAFT or asset.dynasty_value is None:
        return asset.base_value
    if league_type is LeagueType.DYNASTY:
        return asset.dynasty_value
    return (asset.base_value + asset.dynasty_value) / 2


def compute_adjusted_value(asset: Asset, league_format: LeagueFormat) -> int:
    value = get_unadjusted_value(asset, league_format.league_type)
    if asset.sport is Sport.NFL:
        if asset.position == "QB" and league_format.qb_format is QbFormat.SUPERFLEX:
            value *= SUPERFLEX_QB_MULTIPLIER
        if asset.position == "TE":
            value *= 1 + TE_PREMIUM_RATE * league_format.te_premium
        if asset.position in PPR_RATE_BY_POSITION:
            value *= 1 + PPR_RATE_BY_POSITION[asset.position] * (1 - league_format.ppr)
    if asset.age is not None and asset.age > PEAK_AGE:
        age_rate = AGE_RATE_BY_LEAGUE_TYPE[league_format.league_type]
        value *= max(0, 1 - age_rate * (asset.age - PEAK_AGE))
    return math.floor(value + 0.5)
