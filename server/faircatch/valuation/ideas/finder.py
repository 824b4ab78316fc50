"""The entry points for trade ideas."""

import math

from faircatch.valuation.ideas.bounds import SurplusTable
from faircatch.valuation.ideas.explanation import TradeIdea, build_idea
from faircatch.valuation.ideas.packages import is_tradable
from faircatch.valuation.ideas.plausibility import compute_min_gain
from faircatch.valuation.ideas.search import search_proposals
from faircatch.valuation.ideas.types import IdeaQuery
from faircatch.valuation.league_analysis import LeagueAnalysis
from faircatch.valuation.lineup import RosterAsset


def find_trade_ideas(analysis: LeagueAnalysis, team_id: str) -> list[TradeIdea]:
    """Return the best trades that fix a weak position of the team, best first."""
    team = analysis.teams[team_id]
    return _find_ideas(analysis, IdeaQuery(analysis.snapshot, team, compute_min_gain(team)))


def find_outgoing_ideas(
    analysis: LeagueAnalysis, team_id: str, asset: RosterAsset
) -> list[TradeIdea]:
    """Return the best trades in which the team gives `asset`. Its lineup need not gain."""
    if not is_tradable(asset, analysis.snapshot.sport):
        return []
    query = IdeaQuery(
        analysis.snapshot, analysis.teams[team_id], min_lineup_delta=-math.inf, outgoing_asset=asset
    )
    return _find_ideas(analysis, query)


def find_incoming_ideas(
    analysis: LeagueAnalysis, team_id: str, asset: RosterAsset
) -> list[TradeIdea]:
    """Return the best trades in which the team gets `asset`.

    Its lineup must gain, unless `asset` could not add to it: a pick, a reserve or a bench player.
    """
    if not is_tradable(asset, analysis.snapshot.sport):
        return []
    team = analysis.teams[team_id]
    min_gain = compute_min_gain(team)
    is_upgrade = SurplusTable(team.roster.lineup)[asset] >= min_gain
    min_delta = min_gain if is_upgrade else -math.inf
    query = IdeaQuery(analysis.snapshot, team, min_delta, incoming_asset=asset)
    return _find_ideas(analysis, query)


def _find_ideas(analysis: LeagueAnalysis, query: IdeaQuery) -> list[TradeIdea]:
    return [
        build_idea(analysis, query, proposal, rating)
        for proposal, rating in search_proposals(analysis, query)
    ]
