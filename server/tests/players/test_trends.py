from datetime import date

from sqlalchemy import select

from faircatch.database import db
from faircatch.players.models import ValueSnapshot
from faircatch.players.trends import build_history, build_trend
from faircatch.valuation.types import Sport
from tests.players.feeds import build_adp
from tests.players.records import refresh_records


def build_trends(values_by_day):
    history = build_history(values_by_day)
    return {asset_id: build_trend(history, asset_id) for values in history for asset_id in values}


def test_day_without_a_snapshot_repeats_the_value_that_was_served():
    trends = build_trends({date(2027, 1, 4): {"a": 7}, date(2027, 1, 1): {"a": 5}})

    assert trends == {"a": [5, 5, 5, 7]}


def test_trend_starts_with_the_first_value_and_continues_after_the_last():
    trends = build_trends({date(2027, 1, 1): {"old": 5}, date(2027, 1, 2): {"new": 9}})

    assert trends == {"old": [5, 0], "new": [9]}


def test_new_server_has_no_history_however_often_it_refreshes(providers):
    refresh_records(Sport.NFL)

    assert refresh_records(Sport.NFL)["nfl:1"]["trend_30d"] == [10_000]


def test_each_day_adds_one_value_to_both_trends(providers, set_today):
    refresh_records(Sport.NFL)
    set_today("2027-01-12")
    providers.routes["/projections/nfl/2026"] = build_adp(first_id=2)

    record = refresh_records(Sport.NFL)["nfl:1"]

    assert record["trend_30d"] == [10_000, 9_614]
    assert record["dynasty_trend_30d"] == [10_000, 8_938]


def test_snapshots_older_than_30_days_are_deleted(providers, set_today):
    for day in ["2027-01-01", "2027-01-02", "2027-01-31"]:
        set_today(day)
        records = refresh_records(Sport.NFL)

    assert min(db.session.scalars(select(ValueSnapshot.day))) == date(2027, 1, 2)
    assert len(records["nfl:1"]["trend_30d"]) == 30
