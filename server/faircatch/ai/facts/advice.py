"""Facts of the two reports that propose trades: the advisor and the ranked ideas."""

from collections.abc import Iterable, Iterator

from faircatch.ai.errors import FailureCode, ReportError
from faircatch.ai.facts.assets import convert_gap_to_percent, sum_pick_values
from faircatch.ai.facts.league import LeagueContext, build_fit_facts, build_team_facts
from faircatch.ai.facts.types import (
    AdvisorFacts,
    AssetFacts,
    FitFacts,
    IdeaFacts,
    IdeasFacts,
    SideFacts,
)
from faircatch.valuation.ideas.explanation import TradeIdea
from faircatch.valuation.ideas.finder import find_outgoing_ideas, find_trade_ideas
from faircatch.valuation.lineup_impact import AssetMove
from faircatch.valuation.outlook import Outlook

MAX_MOVE_COUNT = 3
MAX_AGING_PLAYER_COUNT = 3
# Below this value a player brings back too little for a sale to be worth advising.
MIN_AGING_PLAYER_VALUE = 1000


def build_ideas_facts(context: LeagueContext, team_id: str) -> IdeasFacts:
    ideas = list(_find_upgrades(context, team_id))
    if not ideas:
        raise ReportError(FailureCode.NO_IDEAS, f"No trade idea exists for team {team_id}.")
    # The sort is stable, so each group keeps the order of the free list of ideas.
    ideas.sort(key=lambda idea: idea.conflicts_with_outlook)
    return IdeasFacts(context.setting, build_team_facts(context, team_id), ideas)


def build_advisor_facts(context: LeagueContext, team_id: str) -> AdvisorFacts:
    team = build_team_facts(context, team_id)
    rival_id = next(other_id for other_id in context.season_analysis.teams if other_id != team_id)
    aging_players = _list_aging_players(context, team_id)
    sales = _find_sales(
        context, team_id, aging_players if team.outlook is Outlook.REBUILDER else []
    )
    candidates = [*sales, *_find_upgrades(context, team_id)]
    return AdvisorFacts(
        setting=context.setting,
        team=team,
        top_rival=build_team_facts(context, rival_id),
        aging_players=aging_players,
        ideas=_select_compatible(idea for idea in candidates if not idea.conflicts_with_outlook),
    )


def _list_aging_players(context: LeagueContext, team_id: str) -> list[AssetFacts]:
    if not context.setting.keeps_players:
        return []
    players = context.get_assets(player.id for player in context.teams_by_id[team_id].players)
    aging_players = [
        player for player in players if player.is_aging and player.value >= MIN_AGING_PLAYER_VALUE
    ]
    return aging_players[:MAX_AGING_PLAYER_COUNT]


def _find_upgrades(context: LeagueContext, team_id: str) -> Iterator[IdeaFacts]:
    for idea in find_trade_ideas(context.analysis, team_id):
        yield _build_idea_facts(context, team_id, idea)


def _find_sales(
    context: LeagueContext, team_id: str, players: list[AssetFacts]
) -> Iterator[IdeaFacts]:
    """Yield the trades that send away one of `players`, those with contenders first."""
    roster = context.analysis.teams[team_id].roster
    for asset in filter(None, (roster.find_asset(player.id) for player in players)):
        ideas = find_outgoing_ideas(context.analysis, team_id, asset)
        ideas.sort(key=lambda idea: idea.partner_reason.outlook is not Outlook.CONTENDER)
        for idea in ideas:
            # A sale that includes a better, younger player gives away the wrong one.
            if idea.give[0] == asset.id:
                yield _build_idea_facts(context, team_id, idea)


def _select_compatible(ideas: Iterable[IdeaFacts]) -> list[IdeaFacts]:
    """Return the first ideas that share no asset, so that the user can make all of them."""
    selected: list[IdeaFacts] = []
    used_assets: set[AssetFacts] = set()
    for idea in ideas:
        assets = {*idea.user.given, *idea.user.received}
        if assets.isdisjoint(used_assets):
            selected.append(idea)
            used_assets |= assets
    return selected[:MAX_MOVE_COUNT]


def _build_idea_facts(context: LeagueContext, team_id: str, idea: TradeIdea) -> IdeaFacts:
    partner_id = idea.partner_team_id
    fits = build_fit_facts(
        context,
        [AssetMove(asset_id, team_id, partner_id) for asset_id in idea.give]
        + [AssetMove(asset_id, partner_id, team_id) for asset_id in idea.get],
    )
    outgoing = (context.get_assets(idea.give), idea.give_value)
    incoming = (context.get_assets(idea.get), idea.get_value)
    user = _build_side(context, team_id, received=incoming, given=outgoing)
    return IdeaFacts(
        id=idea.id,
        user=user,
        user_fit=fits[team_id],
        partner=_build_side(context, partner_id, received=outgoing, given=incoming),
        partner_fit=fits[partner_id],
        gap_percent=convert_gap_to_percent(idea.gap),
        conflicts_with_outlook=context.setting.keeps_players
        and _conflicts_with_outlook(user, fits[team_id]),
    )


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


def _conflicts_with_outlook(side: SideFacts, fit: FitFacts) -> bool:
    if fit.outlook is Outlook.CONTENDER:
        return fit.season_lineup_change < 0
    if fit.outlook is Outlook.REBUILDER:
        spends_picks = sum_pick_values(side.given) > sum_pick_values(side.received)
        return spends_picks or side.received[0].is_aging
    return False
