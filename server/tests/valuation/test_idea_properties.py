from fractions import Fraction
from random import Random

import pytest

from benchmarks.insights.exhaustive_search import ExhaustiveSearch
from benchmarks.insights.leagues import MLB_POSITION_POOL, NFL_POSITION_POOL, generate_league
from faircatch.valuation.ideas.bounds import LineupBounds
from faircatch.valuation.ideas.finder import (
    find_incoming_ideas,
    find_outgoing_ideas,
    find_trade_ideas,
)
from faircatch.valuation.ideas.packages import list_packages
from faircatch.valuation.league_analysis import analyze_league
from faircatch.valuation.roster import apply_trade
from faircatch.valuation.trade import TradeAsset, evaluate_trade

LEAGUE_SHAPES = {
    "NFL": {"slot_labels": "QB RB WR TE FLEX", "position_pool": NFL_POSITION_POOL, "pick_count": 1},
    "MLB": {"slot_labels": "2B SS OF CI UTIL SP P", "position_pool": MLB_POSITION_POOL},
}


@pytest.fixture(params=LEAGUE_SHAPES)
def generate_analysis(request):
    def generate(seed, team_count=5, player_count=10):
        shape = LEAGUE_SHAPES[request.param]
        return analyze_league(
            generate_league(Random(seed), team_count=team_count, player_count=player_count, **shape)
        )

    return generate


def summarize_ideas(ideas):
    return [(idea.tier, idea.fit_score, sorted(idea.give), sorted(idea.get)) for idea in ideas]


def search_exhaustively(*arguments, **options):
    return [idea[:4] for idea in ExhaustiveSearch(*arguments, **options).find_ideas()]


def test_ideas_equal_those_of_an_exhaustive_search(generate_analysis):
    idea_count = 0
    for seed in range(15):
        analysis = generate_analysis(seed)
        ideas = find_trade_ideas(analysis, "team-0")

        assert summarize_ideas(ideas) == search_exhaustively(analysis, analysis.teams["team-0"])
        idea_count += len(ideas)
    assert idea_count >= 15


def test_outgoing_ideas_equal_those_of_an_exhaustive_search(generate_analysis):
    for seed in range(10):
        analysis = generate_analysis(seed)
        team = analysis.teams["team-0"]
        asset = team.roster.assets[seed]

        ideas = find_outgoing_ideas(analysis, "team-0", asset)

        assert summarize_ideas(ideas) == search_exhaustively(analysis, team, outgoing_asset=asset)


def test_incoming_ideas_equal_those_of_an_exhaustive_search(generate_analysis):
    for seed in range(10):
        analysis = generate_analysis(seed)
        team = analysis.teams["team-0"]
        asset = analysis.teams["team-1"].roster.assets[seed]

        ideas = find_incoming_ideas(analysis, "team-0", asset)

        assert summarize_ideas(ideas) == search_exhaustively(analysis, team, incoming_asset=asset)


def test_every_idea_in_a_full_size_league_meets_every_condition(generate_analysis):
    analysis = generate_analysis(seed=1, team_count=12, player_count=25)
    ideas_by_team = {team_id: find_trade_ideas(analysis, team_id) for team_id in analysis.teams}

    assert any(ideas_by_team.values())
    for team_id, ideas in ideas_by_team.items():
        team = analysis.teams[team_id]
        for idea in ideas:
            partner = analysis.teams[idea.partner_team_id]
            give = [team.roster.find_asset(asset_id) for asset_id in idea.give]
            get = [partner.roster.find_asset(asset_id) for asset_id in idea.get]
            expected = ExhaustiveSearch(analysis, team).check_trade(partner, give, get)
            assert summarize_ideas([idea]) == [expected[:4]]


def test_an_idea_has_the_gap_and_verdict_of_its_evaluation(generate_analysis):
    analysis = generate_analysis(seed=2, team_count=12, player_count=25)
    snapshot = analysis.snapshot
    assets = {asset.id: asset for team in snapshot.teams for asset in team.players + team.picks}
    ideas = find_trade_ideas(analysis, "team-0")

    assert ideas
    for idea in ideas:
        evaluation = evaluate_trade(
            snapshot.format,
            ["user", "partner"],
            [TradeAsset(assets[asset_id], "user", "partner") for asset_id in idea.give]
            + [TradeAsset(assets[asset_id], "partner", "user") for asset_id in idea.get],
        )
        assert (idea.gap, idea.verdict) == (float(evaluation.gap), evaluation.verdict)
        assert evaluation.gap <= Fraction(1, 10)


def test_no_bound_is_below_the_lineup_change(generate_analysis):
    random = Random(0)
    for seed in range(100):
        analysis = generate_analysis(seed, team_count=2, player_count=random.randint(3, 14))
        roster, other_roster = (team.roster for team in analysis.teams.values())
        bounds = LineupBounds(roster)
        packages, other_packages = list_packages(roster.assets), list_packages(other_roster.assets)
        for _ in range(10):
            given, received = random.choice(packages), random.choice(other_packages)

            traded_roster = apply_trade(roster, given.assets, received.assets)

            delta = traded_roster.starter_value - roster.starter_value
            assert delta <= bounds.compute_loose_bound(given, received)
            assert delta <= bounds.compute_tight_bound(given, received)
