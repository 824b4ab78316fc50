from datetime import date

import pytest

from faircatch.players.catalog import get_catalog
from faircatch.players.picks import PickTier, build_generic_picks, get_next_draft_season
from faircatch.valuation.types import Sport
from tests.players.records import refresh_records


@pytest.mark.parametrize(
    ("today", "expected_season"),
    [("2026-05-18", 2026), ("2026-10-15", 2027), ("2026-12-31", 2027), ("2027-01-11", 2027)],
)
def test_next_draft_changes_when_the_season_starts(today, expected_season):
    assert get_next_draft_season(date.fromisoformat(today)) == expected_season


def test_only_the_next_draft_has_tiers():
    picks = build_generic_picks(date(2027, 1, 11))

    first_rounders = {
        pick.id: (pick.name, pick.dynasty_value) for pick in picks if "1st" in pick.name
    }

    assert first_rounders == {
        "pick:2027:1:early": ("2027 Early 1st", 4594),
        "pick:2027:1:mid": ("2027 Mid 1st", 3201),
        "pick:2027:1:late": ("2027 Late 1st", 2372),
        "pick:2028:1": ("2028 1st", 2004),
        "pick:2029:1": ("2029 1st", 1772),
    }


@pytest.mark.parametrize(
    ("season", "round_number", "expected_id"),
    [
        (2027, 2, "pick:2027:2:late"),
        (2028, 2, "pick:2028:2"),
        (2030, 1, "pick:2029:1"),
        (2026, 1, "pick:2027:1:late"),
        (2027, 5, None),
    ],
)
def test_league_pick_is_valued_as_the_nearest_generic_pick(
    providers, season, round_number, expected_id
):
    refresh_records(Sport.NFL)

    pick = get_catalog(Sport.NFL).get_generic_pick(season, round_number, PickTier.LATE)

    assert (pick and pick.id) == expected_id


def test_picks_of_a_past_draft_are_removed(providers, set_today):
    refresh_records(Sport.NFL)
    set_today("2027-09-01")

    pick_ids = [key for key in refresh_records(Sport.NFL) if key.startswith("pick:")]

    assert len(pick_ids) == 20
    assert {pick_id.split(":")[1] for pick_id in pick_ids} == {"2028", "2029", "2030"}
