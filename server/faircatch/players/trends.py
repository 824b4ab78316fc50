"""Builds 30-day trends from daily snapshots."""

from collections.abc import Mapping
from datetime import date, timedelta

TREND_DAY_COUNT = 30


def get_first_trend_day(last_day: date) -> date:
    return last_day - timedelta(days=TREND_DAY_COUNT - 1)


def build_trends(values_by_day: Mapping[date, Mapping[str, int]]) -> dict[str, list[int]]:
    """Return one value per calendar day for each asset, from the first day that it had a value.

    A day without a snapshot repeats the previous day, whose values the API still served.
    """
    if not values_by_day:
        return {}
    first_day, last_day = min(values_by_day), max(values_by_day)
    trends: dict[str, list[int]] = {}
    values: Mapping[str, int] = {}
    for day_offset in range((last_day - first_day).days + 1):
        values = values_by_day.get(first_day + timedelta(days=day_offset), values)
        for asset_id in trends.keys() | values.keys():
            trends.setdefault(asset_id, []).append(values.get(asset_id, 0))
    return trends
