import re
from contextlib import suppress
from dataclasses import replace
from itertools import count

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from faircatch.ai.errors import ReportError
from faircatch.ai.facts.advisor import build_advisor_facts
from faircatch.ai.facts.ideas import build_ideas_facts
from faircatch.ai.facts.league import build_league_context, build_overview_facts
from faircatch.ai.language_model.prompt import serialize_facts
from faircatch.ai.rule_based.writer import RuleBasedWriter
from faircatch.valuation.types import Asset, LeagueSnapshot, Sport, TeamRecord, TeamSnapshot
from tests.ai.facts import build_trade_facts, render_report
from tests.leagues.factories import DEFAULT_SLOTS, DYNASTY_FORMAT, REDRAFT_FORMAT

MALFORMED_TEXT_PATTERN = re.compile(r"\bNone\b(?!\.| of)|[{}]|  | [,.]|\.\.|\s-\d|\b(\w+) \1\b")


def build_asset(name, position, season_value, dynasty_value=None, age=25, **overrides):
    if position == "PICK":
        season_value, age = 0, None
    values = {"base_value": season_value, "dynasty_value": dynasty_value, "age": age}
    return Asset(f"nfl:{name}", Sport.NFL, name, position, **values, **overrides)


def build_team(name, *assets, record=(0, 0)):
    players = tuple(asset for asset in assets if asset.position != "PICK")
    picks = tuple(asset for asset in assets if asset.position == "PICK")
    return TeamSnapshot(name, name, players, picks=picks, record=TeamRecord(*record))


CHAMPS = build_team(
    "Champs",
    build_asset("Ace Arm", "QB", 6000),
    build_asset("Weak Back", "RB", 500),
    build_asset("Top Wideout", "WR", 8000),
    build_asset("Slot Star", "WR", 7000),
    build_asset("Young Spare", "WR", 3000, 3600, age=22),
    build_asset("Big End", "TE", 4000),
    build_asset("2028 1st", "PICK", 0, 3000),
    record=(8, 1),
)
MIDDLERS = build_team(
    "Middlers",
    build_asset("Mid Arm", "QB", 4000),
    build_asset("Mid Back", "RB", 4000),
    build_asset("Flex Back", "RB", 3500),
    build_asset("Spare Back", "RB", 3200),
    build_asset("Mid Wideout", "WR", 1500),
    build_asset("Mid End", "TE", 3000),
    record=(5, 4),
)
CELLAR = build_team(
    "Cellar",
    build_asset("Kid Arm", "QB", 1500, 4000, age=22),
    build_asset("Old Back", "RB", 6000, 3600, age=29),
    build_asset("Cheap Back", "RB", 600),
    build_asset("Cheap Wideout", "WR", 800),
    build_asset("Deep Wideout", "WR", 500),
    build_asset("Cheap End", "TE", 700),
    record=(1, 8),
)
DYNASTY = LeagueSnapshot(Sport.NFL, DYNASTY_FORMAT, DEFAULT_SLOTS, None, (CHAMPS, MIDDLERS, CELLAR))
REDRAFT = replace(DYNASTY, format=REDRAFT_FORMAT)


def write_report(build_facts, snapshot, team):
    facts = build_facts(build_league_context(snapshot, team.id), team.id)
    return RuleBasedWriter().write_report(facts)


def write_breakdown(moves, context=None):
    return RuleBasedWriter().write_report(build_trade_facts(DYNASTY, moves, context))


def list_trade_items(report):
    return [item for section in report.sections for item in section.items if item.trade]


def test_contender_is_told_to_buy_at_its_weakest_position():
    report = write_report(build_advisor_facts, DYNASTY, CHAMPS)

    assert report.headline == "You’re the team to beat: buy help at running back"
    assert list_trade_items(report)[0].trade.get[0].endswith("Back")


def test_rebuilder_is_told_to_sell_its_veteran_to_a_contender():
    report = write_report(build_advisor_facts, DYNASTY, CELLAR)

    assert report.headline == "Time to rebuild, starting with a trade of Old Back"
    trade = list_trade_items(report)[0].trade
    assert (trade.partner_team_id, trade.give[0]) == ("Champs", "nfl:Old Back")


def test_rebuilder_is_never_told_to_trade_the_player_it_builds_around():
    report = write_report(build_advisor_facts, DYNASTY, CELLAR)

    assert "Build around Kid Arm (22)" in render_report(report)
    assert all("nfl:Kid Arm" not in item.trade.give for item in list_trade_items(report))


def test_redraft_team_is_never_told_to_rebuild():
    text = render_report(write_report(build_advisor_facts, REDRAFT, CELLAR))

    assert "There is no next year in redraft" in text
    assert not re.search("rebuild|long-term|picks", text)


def test_pitch_argues_from_the_partners_lineup():
    item = list_trade_items(write_report(build_ideas_facts, REDRAFT, CHAMPS))[0]

    assert "You’d get to start Young Spare over Mid Wideout." in item.pitch


def test_overview_places_each_team_in_its_tier():
    report = RuleBasedWriter().write_report(
        build_overview_facts(build_league_context(DYNASTY, None))
    )

    tiers = {section.title: [item.team_id for item in section.items] for section in report.sections}
    assert [tiers[title] for title in ("Contenders", "In the hunt", "Rebuilding")] == [
        ["Champs"],
        ["Middlers"],
        ["Cellar"],
    ]


def test_breakdown_separates_the_value_winner_from_the_lineup_winner():
    moves = [(CHAMPS.picks[0], CHAMPS, MIDDLERS), (MIDDLERS.players[3], MIDDLERS, CHAMPS)]
    moves.append((CHAMPS.players[1], CHAMPS, MIDDLERS))

    report = write_breakdown(moves, build_league_context(DYNASTY, CHAMPS.id))

    assert report.headline == "Middlers win narrowly on value, but you get the lineup upgrade"


def test_breakdown_without_a_league_says_what_it_cannot_know():
    moves = [(CHAMPS.players[0], CHAMPS, CELLAR), (CELLAR.players[1], CELLAR, CHAMPS)]

    assert "can’t tell you whether Ace Arm fills a need" in render_report(write_breakdown(moves))


def test_multi_team_breakdown_lists_every_net():
    moves = [
        (CHAMPS.players[0], CHAMPS, MIDDLERS),
        (MIDDLERS.players[0], MIDDLERS, CELLAR),
        (CELLAR.players[0], CELLAR, CHAMPS),
    ]

    items = write_breakdown(moves).sections[0].items

    assert [(item.title, item.tag) for item in items] == [
        ("Middlers", "+2,000"),
        ("Cellar", "Even"),
        ("Champs", "−2,000"),
    ]


@st.composite
def leagues(draw):
    """Small leagues with ties, unvalued players, unknown ages, injuries and empty positions."""
    asset_numbers = count()
    values = st.sampled_from([0, 400, 1000, 1100, 2000, 2100, 4000])

    def draw_asset(position, value):
        return build_asset(
            f"P{next(asset_numbers)}",
            position,
            draw(value),
            draw(value),
            age=draw(st.sampled_from([None, 22, 27, 34])),
            injury_status=draw(st.sampled_from([None, None, "Q", "IR"])),
        )

    positions = st.lists(st.sampled_from(["QB", "RB", "WR", "TE", "K", "PICK"]), max_size=9)
    teams = [
        build_team(
            f"T{index}",
            # A report is written only for teams that have a valued starter.
            draw_asset("WR", values.filter(bool)),
            *(draw_asset(position, values) for position in draw(positions)),
            record=(draw(st.integers(0, 8)), draw(st.integers(0, 8))),
        )
        for index in range(draw(st.integers(2, 6)))
    ]
    return replace(draw(st.sampled_from([DYNASTY, REDRAFT])), teams=tuple(teams))


@pytest.mark.parametrize("has_user_team", [True, False])
@settings(max_examples=60)
@given(snapshot=leagues())
def test_any_league_yields_well_formed_reports(snapshot, has_user_team):
    teams = snapshot.teams
    context = build_league_context(snapshot, teams[0].id if has_user_team else None)
    moves = [
        (asset, team, teams[index - 1])
        for index, team in enumerate(teams)
        for asset in (team.players + team.picks)[-2:]
    ]
    all_facts = [
        build_overview_facts(context),
        build_trade_facts(snapshot, moves, context if has_user_team else None),
    ]
    if has_user_team:
        all_facts.append(build_advisor_facts(context, teams[0].id))
        with suppress(ReportError):
            all_facts.append(build_ideas_facts(context, teams[0].id))

    for facts in all_facts:
        assert not MALFORMED_TEXT_PATTERN.search(
            render_report(RuleBasedWriter().write_report(facts))
        )
        assert serialize_facts(facts)[1].team_names
