"""Invented value history, so that development has trends to draw."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from faircatch.database import db
from faircatch.players.curves import MAX_VALUE
from faircatch.players.models import ValueRefresh, ValueSnapshot
from faircatch.players.trends import TREND_DAY_COUNT
from faircatch.valuation.types import Sport

DAILY_DRIFT_DEVIATION = 0.003
DAILY_NOISE_DEVIATION = 0.006


def add_sample_history(sport: Sport) -> None:
    """Add the 29 days before the only stored snapshot, as a random walk back from its values."""
    refresh = db.session.get_one(ValueRefresh, sport)
    latest = db.session.get_one(ValueSnapshot, (sport, refresh.updated_at.date()))
    season_history = _build_history(latest.season_values)
    dynasty_history = _build_history(latest.dynasty_values)
    db.session.add_all(
        ValueSnapshot(
            sport=sport,
            day=latest.day - timedelta(days=index + 1),
            season_values=season_history[index],
            dynasty_values=dynasty_history[index],
        )
        for index in range(TREND_DAY_COUNT - 1)
    )
    refresh.version = uuid4().hex
    db.session.commit()


def _build_history(values: dict[str, int]) -> list[dict[str, int]]:
    """Return the values of each earlier day, newest first. The asset ID seeds its walk."""
    history: list[dict[str, int]] = [{} for _ in range(TREND_DAY_COUNT - 1)]
    for asset_id, value in values.items():
        random = Random(asset_id)
        drift = random.gauss(0, DAILY_DRIFT_DEVIATION)
        earlier_value = float(value)
        for day_values in history:
            earlier_value *= 1 + random.gauss(drift, DAILY_NOISE_DEVIATION)
            earlier_value = min(earlier_value, MAX_VALUE)
            day_values[asset_id] = round(earlier_value)
    return history
