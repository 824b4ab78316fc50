from hypothesis import given
from hypothesis import strategies as st

from faircatch.valuation.lineup import (
    build_roster_asset,
    find_best_lineup,
    get_slot_positions,
    sum_values,
)
from faircatch.valuation.types import Asset, Slot, Sport
from tests.valuation.factories import DYNASTY_FORMAT, analyze_rosters

position_sets = st.lists(
    st.sampled_from(["C", "1B", "2B", "SS", "OF"]), min_size=1, max_size=3, unique=True
).map(tuple)
slot_lists = st.lists(position_sets.map(lambda positions: Slot("slot", positions)), max_size=5)
player_lists = st.lists(st.tuples(position_sets, st.integers(0, 20)), max_size=8)


def build_players(entries, slots):
    return [
        build_roster_asset(
            Asset(str(index), Sport.MLB, "Player", positions[0], positions, base_value=value),
            DYNASTY_FORMAT,
            get_slot_positions(slots),
        )
        for index, (positions, value) in enumerate(entries)
    ]


def enumerate_lineups(players, slots):
    """Yield the starters of every legal lineup, including those with empty slots."""
    if not slots:
        yield []
        return
    for starters in enumerate_lineups(players, slots[1:]):
        yield starters
        for player in players:
            if player not in starters and set(player.positions) & set(slots[0].eligible_positions):
                yield [player, *starters]


def get_starter_ids(analysis):
    return [starter and starter.id for starter in analysis.teams["a"].roster.lineup]


@given(player_lists, slot_lists)
def test_the_lineup_has_the_value_and_starter_count_that_brute_force_finds(entries, slots):
    players = build_players(entries, slots)

    starters = list(filter(None, find_best_lineup(players, len(slots))))

    assert (sum_values(starters), len(starters)) == max(
        (sum_values(lineup), len(lineup)) for lineup in enumerate_lineups(players, slots)
    )


@given(player_lists, slot_lists)
def test_each_starter_is_in_one_slot_that_accepts_him(entries, slots):
    lineup = find_best_lineup(build_players(entries, slots), len(slots))

    assignments = [pair for pair in zip(lineup, slots, strict=True) if pair[0]]
    assert len({starter.id for starter, _ in assignments}) == len(assignments)
    assert all(
        set(starter.positions) & set(slot.eligible_positions) for starter, slot in assignments
    )


def test_a_multi_position_player_moves_to_admit_another_starter():
    analysis = analyze_rosters("2B SS", sport=Sport.MLB, a="2B/SS 900, 2B 800, SS 100")

    assert get_starter_ids(analysis) == ["a:2B:800", "a:2B/SS:900"]


def test_a_multi_position_player_prefers_his_primary_position():
    analysis = analyze_rosters("2B SS", sport=Sport.MLB, a="SS/2B 900")

    assert get_starter_ids(analysis) == [None, "a:SS/2B:900"]


def test_the_better_player_takes_the_dedicated_slot():
    analysis = analyze_rosters("FLEX RB", a="RB 500, RB 900")

    assert get_starter_ids(analysis) == ["a:RB:500", "a:RB:900"]


def test_tight_ends_start_in_a_league_without_a_tight_end_slot():
    analysis = analyze_rosters("FLEX FLEX SF", a="TE 5000, TE 4000, QB 3000, WR 1000")

    assert get_starter_ids(analysis) == ["a:TE:5000", "a:TE:4000", "a:QB:3000"]


def test_a_reserve_does_not_start():
    analysis = analyze_rosters("RB RB", a="RB 9000 IR, RB 100")

    assert get_starter_ids(analysis) == ["a:RB:100", None]


def test_players_without_a_value_fill_their_slots():
    analysis = analyze_rosters("K IDP", a="K 0, LB 0")

    assert get_starter_ids(analysis) == ["a:K:0", "a:LB:0"]
