"""Refreshes one sport's values."""

import structlog

from faircatch.database import get_utc_now
from faircatch.players.mlb_source import fetch_mlb_assets
from faircatch.players.nfl_source import fetch_nfl_assets
from faircatch.players.storage import load_feed_sizes, store_values
from faircatch.valuation.types import Sport

FETCH_ASSETS_BY_SPORT = {Sport.NFL: fetch_nfl_assets, Sport.MLB: fetch_mlb_assets}

logger = structlog.get_logger()


def refresh_values(sport: Sport) -> int:
    """Download, value and store the sport's assets, and return their count.

    Nothing is written until every feed has been accepted, so a failure keeps the stored values.

    Raises:
        ApiError: a feed failed, or is empty, malformed or under half of its previous size.
    """
    now = get_utc_now()
    feed_sizes = load_feed_sizes(sport)
    assets = FETCH_ASSETS_BY_SPORT[sport](feed_sizes, now.date())
    store_values(sport, assets, feed_sizes.current, now)
    logger.info("values_refreshed", sport=sport, asset_count=len(assets))
    return len(assets)
