"""Facts of the team advisor, which include its choice of moves."""

from collections.abc import Iterator
from itertools import islice

from faircatch.ai.facts.ideas import (
    build_idea_facts,
    costs_future_value,
    find_targeted_upgrades,
    find_upgrades,
    is_advisable,
)
from faircatch.ai.facts.league import LeagueContext, build_team_facts
from faircatch.ai.facts.types import AdvisorFacts, AssetFacts, IdeaFacts, TeamFacts
from faircatch.valuation.ideas.finder import find_outgoing_ideas
from faircatch.valuation.outlook import Outlook

MAX_MOVE_COUNT = 3
MAX_NAMED_PLAYER_COUNT = 3
MAX_CORE_AGE = 26
# Below this value a player brings back too little for a trade to be worth advising.
MIN_TRADE_CHIP_VALUE = 1000


def build_advisor_facts(context: LeagueContext, team_id: str) -> AdvisorFacts:
    team = build_team_facts(context, team_id)
    rival_id = next(other_id for other_id in context.season_analysis.teams if other_id != team_id)
    aging_players, core_players = _list_aging_and_core_players(context, team)
    should_rebuild = context.setting.keeps_players and _is_out_of_contention(team)
    if should_rebuild:
        candidates = _find_rebuilding_trades(context, team_id, aging_players, core_players)
    else:
        candidates = _find_purchases(context, team)
    ideas, fallback_ideas = _select_moves(candidates)
    return AdvisorFacts(
        setting=context.setting,
        team=team,
        should_rebuild=should_rebuild,
        top_rival=build_team_facts(context, rival_id),
        aging_players=aging_players,
        core_players=core_players,
        ideas=ideas,
        fallback_ideas=fallback_ideas,
    )


def _is_out_of_contention(team: TeamFacts) -> bool:
    """A team in the middle counts when it has a losing record or a better future than present."""
    if team.outlook is not Outlook.MIDDLE:
        return team.outlook is Outlook.REBUILDER
    return team.record.wins < team.record.losses or team.season_rank > team.total_rank


def _list_aging_and_core_players(
    context: LeagueContext, team: TeamFacts
) -> tuple[list[AssetFacts], list[AssetFacts]]:
    if not context.setting.keeps_players:
        return [], []
    players = context.get_assets(player.id for player in context.teams_by_id[team.team_id].players)
    valuable_players = [player for player in players if player.value >= MIN_TRADE_CHIP_VALUE]
    aging = [player for player in valuable_players if player.is_aging]
    core = [player for player in valuable_players if player.age and player.age <= MAX_CORE_AGE]
    return aging[:MAX_NAMED_PLAYER_COUNT], core[:MAX_NAMED_PLAYER_COUNT]


def _find_rebuilding_trades(
    context: LeagueContext,
    team_id: str,
    aging_players: list[AssetFacts],
    core_players: list[AssetFacts],
) -> list[IdeaFacts]:
    """Return sales of `aging_players`, followed by upgrades only when sales are too few."""
    trades: list[IdeaFacts] = []
    for player in aging_players:
        sales = _find_sales(context, team_id, player)
        trades += islice(
            (sale for sale in sales if _suits_rebuild(sale, core_players)), MAX_MOVE_COUNT
        )
    if len(trades) < MAX_MOVE_COUNT:
        upgrades = find_upgrades(context, team_id)
        trades += (idea for idea in upgrades if _suits_rebuild(idea, core_players))
    return trades


def _find_sales(context: LeagueContext, team_id: str, player: AssetFacts) -> Iterator[IdeaFacts]:
    """Yield the trades that send away `player`, those with contenders first."""
    asset = context.analysis.teams[team_id].roster.find_asset(player.id)
    ideas = find_outgoing_ideas(context.analysis, team_id, asset) if asset else []
    ideas.sort(key=lambda idea: idea.partner_reason.outlook is not Outlook.CONTENDER)
    for idea in ideas:
        # A sale that includes a better, younger player gives away the wrong one.
        if idea.give[0] == player.id:
            yield build_idea_facts(context, team_id, idea)


def _suits_rebuild(idea: IdeaFacts, core_players: list[AssetFacts]) -> bool:
    if costs_future_value(idea.user) or idea.conflicts_with_partner_outlook:
        return False
    return set(idea.user.given).isdisjoint(core_players)


def _find_purchases(context: LeagueContext, team: TeamFacts) -> list[IdeaFacts]:
    """Return upgrades, with those at the team's worst position first."""
    ideas = [idea for idea in find_upgrades(context, team.team_id) if is_advisable(idea)]
    weaknesses = team.list_weaknesses()
    if not weaknesses:
        return ideas
    position = weaknesses[0].position
    if all(idea.target_position != position for idea in ideas):
        ideas += islice(find_targeted_upgrades(context, team, weaknesses[0]), MAX_MOVE_COUNT)
    return sorted(ideas, key=lambda idea: idea.target_position != position)


def _select_moves(candidates: list[IdeaFacts]) -> tuple[list[IdeaFacts], list[IdeaFacts]]:
    """Return the first moves that can all be made, and fallbacks to reach `MAX_MOVE_COUNT`."""
    moves: list[IdeaFacts] = []
    fallbacks: list[IdeaFacts] = []
    # The search for sales and the search for upgrades can find the same trade.
    for idea in {idea.id: idea for idea in candidates}.values():
        is_compatible = all(_are_compatible(idea, move) for move in moves)
        (moves if is_compatible else fallbacks).append(idea)
        if len(moves) == MAX_MOVE_COUNT:
            break
    return moves, fallbacks[: MAX_MOVE_COUNT - len(moves)]


def _are_compatible(first: IdeaFacts, second: IdeaFacts) -> bool:
    """Two moves conflict when they share an asset, or count on the same change of starters."""
    if first.target_position and first.target_position == second.target_position:
        return False
    return _list_involved_assets(first).isdisjoint(_list_involved_assets(second))


def _list_involved_assets(idea: IdeaFacts) -> set[AssetFacts]:
    return {*idea.user.given, *idea.user.received, *idea.user_fit.added_starters}
