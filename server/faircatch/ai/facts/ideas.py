"""Facts of trade ideas."""

from collections.abc import Iterator

from faircatch.ai.errors import FailureCode, ReportError
from faircatch.ai.facts.assets import convert_gap_to_percent, sum_pick_values
from faircatch.ai.facts.league import LeagueContext, build_fit_facts, build_team_facts
from faircatch.ai.facts.types import (
    AssetFacts,
    FitFacts,
    IdeaFacts,
    IdeasFacts,
    PositionFacts,
    SideFacts,
    TeamFacts,
)
from faircatch.valuation.ideas.explanation import TradeIdea
from faircatch.valuation.ideas.finder import find_incoming_ideas, find_trade_ideas
from faircatch.valuation.lineup_impact import AssetMove
from faircatch.valuation.outlook import Outlook

# Each target costs one search.
MAX_TARGET_COUNT = 6


def build_ideas_facts(context: LeagueContext, team_id: str) -> IdeasFacts:
    team = build_team_facts(context, team_id)
    ideas = find_upgrades(context, team_id)
    if not ideas and (weaknesses := team.list_weaknesses()):
        ideas = list(find_targeted_upgrades(context, team, weaknesses[0]))
    if not ideas:
        raise ReportError(FailureCode.NO_IDEAS, f"No trade idea exists for team {team_id}.")
    # The sort is stable, so each group keeps the order of the free list of ideas.
    ideas.sort(key=lambda idea: (idea.conflicts_with_outlook, idea.conflicts_with_partner_outlook))
    return IdeasFacts(context.setting, team, ideas)


def find_upgrades(context: LeagueContext, team_id: str) -> list[IdeaFacts]:
    ideas = find_trade_ideas(context.analysis, team_id)
    return [build_idea_facts(context, team_id, idea) for idea in ideas]


def find_targeted_upgrades(
    context: LeagueContext, team: TeamFacts, weakness: PositionFacts
) -> Iterator[IdeaFacts]:
    """Yield trades for starters of teams that do not contend, when no team has a spare player."""
    value_to_beat = min((player.value for player in weakness.starters), default=0)
    roster_assets = {
        asset.id: asset
        for other in context.analysis.teams.values()
        if other.team_id != team.team_id and other.outlook is not Outlook.CONTENDER
        for asset in other.roster.assets
        if weakness.position in asset.positions and asset.value > value_to_beat
    }
    for target in context.get_assets(roster_assets)[:MAX_TARGET_COUNT]:
        for found in find_incoming_ideas(context.analysis, team.team_id, roster_assets[target.id]):
            idea = build_idea_facts(context, team.team_id, found)
            if idea.target_position == weakness.position and is_advisable(idea):
                yield idea
                break


def is_advisable(idea: IdeaFacts) -> bool:
    has_conflict = idea.conflicts_with_outlook or idea.conflicts_with_partner_outlook
    return idea.user_fit.lineup_change > 0 and not has_conflict


def build_idea_facts(context: LeagueContext, team_id: str, idea: TradeIdea) -> IdeaFacts:
    partner_id = idea.partner_team_id
    fits = build_fit_facts(
        context,
        [AssetMove(asset_id, team_id, partner_id) for asset_id in idea.give]
        + [AssetMove(asset_id, partner_id, team_id) for asset_id in idea.get],
    )
    outgoing = (context.get_assets(idea.give), idea.give_value)
    incoming = (context.get_assets(idea.get), idea.get_value)
    user = _build_side(context, team_id, received=incoming, given=outgoing)
    keeps_players = context.setting.keeps_players
    return IdeaFacts(
        id=idea.id,
        user=user,
        user_fit=fits[team_id],
        partner=_build_side(context, partner_id, received=outgoing, given=incoming),
        partner_fit=fits[partner_id],
        gap_percent=convert_gap_to_percent(idea.gap),
        target_position=idea.fixed_position.position if idea.fixed_position else None,
        conflicts_with_outlook=keeps_players and _conflicts_with_outlook(user, fits[team_id]),
        conflicts_with_partner_outlook=keeps_players and _weakens_contender(fits[partner_id]),
    )


def costs_future_value(side: SideFacts) -> bool:
    spends_picks = sum_pick_values(side.given) > sum_pick_values(side.received)
    return spends_picks or side.received[0].is_aging


def _build_side(
    context: LeagueContext,
    team_id: str,
    *,
    received: tuple[list[AssetFacts], int],
    given: tuple[list[AssetFacts], int],
) -> SideFacts:
    (received_assets, received_value), (given_assets, given_value) = received, given
    return SideFacts(
        team_id=team_id,
        team_name=context.teams_by_id[team_id].name,
        is_user_team=team_id == context.user_team_id,
        received=received_assets,
        given=given_assets,
        received_value=received_value,
        given_value=given_value,
        net_value=received_value - given_value,
    )


def _weakens_contender(fit: FitFacts) -> bool:
    return fit.outlook is Outlook.CONTENDER and fit.season_lineup_change < 0


def _conflicts_with_outlook(side: SideFacts, fit: FitFacts) -> bool:
    is_rebuilder = fit.outlook is Outlook.REBUILDER
    return costs_future_value(side) if is_rebuilder else _weakens_contender(fit)
