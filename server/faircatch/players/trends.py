"""Builds 30-day trends from daily snapshots."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from itertools import dropwhile
from operator import not_

TREND_DAY_COUNT = 30

# The non-zero values by asset ID of each calendar day, oldest first.
ValueHistory = Sequence[Mapping[str, int]]


def get_first_trend_day(last_day: date) -> date:
    return last_day - timedelta(days=TREND_DAY_COUNT - 1)


def build_history(values_by_day: Mapping[date, Mapping[str, int]]) -> ValueHistory:
    """A day without a snapshot repeats the previous day, whose values the API still served."""
    if not values_by_day:
        return []
    first_day, last_day = min(values_by_day), max(values_by_day)
    history = [values_by_day[first_day]]
    for day_offset in range(1, (last_day - first_day).days + 1):
        history.append(values_by_day.get(first_day + timedelta(days=day_offset), history[-1]))
    return history


def build_trend(history: ValueHistory, asset_id: str) -> list[int]:
    """Return one value per day, from the first day on which the asset had a value."""
    return list(dropwhile(not_, [values.get(asset_id, 0) for values in history]))
