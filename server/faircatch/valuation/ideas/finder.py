"""The entry points for trade ideas."""

from faircatch.valuation.ideas.bounds import compute_surpluses
from faircatch.valuation.ideas.conditions import IdeaQuery
from faircatch.valuation.ideas.explanation import TradeIdea, build_idea
from faircatch.valuation.ideas.packages import is_tradable
from faircatch.valuation.ideas.search import search_proposals
from faircatch.valuation.league_analysis import LeagueAnalysis
from faircatch.valuation.lineup import RosterAsset


def find_trade_ideas(analysis: LeagueAnalysis, team_id: str) -> list[TradeIdea]:
    """Return the best trades that fix a weak position of the team, best first."""
    return _find_ideas(analysis, IdeaQuery(analysis.teams[team_id], analysis.snapshot.slots))


def find_outgoing_ideas(
    analysis: LeagueAnalysis, team_id: str, asset: RosterAsset
) -> list[TradeIdea]:
    """Return the best trades in which the team gives `asset`. Its lineup need not gain."""
    if not is_tradable(asset, analysis.snapshot.sport):
        return []
    query = IdeaQuery(
        analysis.teams[team_id],
        analysis.snapshot.slots,
        outgoing_asset=asset,
        requires_lineup_gain=False,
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
    query = IdeaQuery(
        team,
        analysis.snapshot.slots,
        incoming_asset=asset,
        requires_lineup_gain=compute_surpluses(team.roster, [asset])[asset] > 0,
    )
    return _find_ideas(analysis, query)


def _find_ideas(analysis: LeagueAnalysis, query: IdeaQuery) -> list[TradeIdea]:
    return [
        build_idea(analysis, query, proposal, rating)
        for proposal, rating in search_proposals(analysis, query)
    ]
