"""The league overview's storylines. Each finder returns one only when the facts support it."""

import math

from faircatch.ai.facts.types import OverviewFacts, TeamFacts
from faircatch.ai.report import ReportItem
from faircatch.ai.rule_based.grammar import (
    format_clause,
    format_count,
    get_team_name,
    join_sentences,
    join_words,
    start_sentence,
)
from faircatch.ai.rule_based.phrases import (
    describe_injury,
    format_rank,
    format_record,
    locate_position,
    name_with_age,
    name_with_rank,
)
from faircatch.ordinals import format_ordinal
from faircatch.valuation.outlook import Outlook

MAX_STORYLINE_COUNT = 6
MIN_RANK_DIFFERENCE = 3
MIN_WIN_DIFFERENCE = 2


def list_storylines(facts: OverviewFacts) -> list[ReportItem]:
    finders = [_find_overachiever, _find_underachiever, _find_trade_match, _find_stranded_star]
    if facts.setting.keeps_players:
        finders += [_find_closing_window, _find_rising_team, _find_pick_leader]
    finders.append(_find_injured_contender)
    return [item for finder in finders if (item := finder(facts))][:MAX_STORYLINE_COUNT]


def _build_item(title: str, team: TeamFacts, *sentences: str | None) -> ReportItem:
    return ReportItem(title, join_sentences(*sentences), team_id=team.team_id)


def _compute_third_size(facts: OverviewFacts) -> int:
    return math.ceil(len(facts.teams) / 3)


def _compute_win_margin(team: TeamFacts) -> int:
    return team.record.wins - team.record.losses


def _find_overachiever(facts: OverviewFacts) -> ReportItem | None:
    team = max(facts.teams[-_compute_third_size(facts) :], key=_compute_win_margin)
    if _compute_win_margin(team) < MIN_WIN_DIFFERENCE:
        return None
    return _build_item(
        "Living on borrowed time",
        team,
        f"{start_sentence(team, 'are')} {format_record(team)} with a lineup that ranks "
        f"{format_rank(team.season_rank, facts.setting)}.",
        "Records like that tend to come back to earth.",
    )


def _find_underachiever(facts: OverviewFacts) -> ReportItem | None:
    team = min(facts.teams[: _compute_third_size(facts)], key=_compute_win_margin)
    if _compute_win_margin(team) > -MIN_WIN_DIFFERENCE:
        return None
    return _build_item(
        "Better than the record",
        team,
        f"At {format_record(team)}, {format_clause(team, 'look')} beatable, but that lineup ranks "
        f"{format_rank(team.season_rank, facts.setting)}.",
        "Don’t panic and sell." if team.is_user_team else "A frustrated manager may sell low.",
    )


def _find_trade_match(facts: OverviewFacts) -> ReportItem | None:
    matches = [
        (buyer, need, seller, supply.best_backup)
        for buyer in facts.teams
        for need in buyer.positions
        if buyer.outlook is Outlook.CONTENDER and need.is_weakness
        for seller in facts.teams
        for supply in seller.positions
        if seller is not buyer and supply.position == need.position and supply.best_backup
        if supply.best_backup.value > min((player.value for player in need.starters), default=0)
    ]
    if not matches:
        return None
    buyer, need, seller, player = max(matches, key=lambda match: match[3].value)
    return _build_item(
        "The trade waiting to happen",
        buyer,
        f"{start_sentence(buyer, 'are')} contending despite ranking "
        f"{format_rank(need.rank, facts.setting)} {locate_position(need.position)}, while "
        f"{format_clause(seller, 'have')} {name_with_rank(player)} sitting on the bench.",
    )


def _find_stranded_star(facts: OverviewFacts) -> ReportItem | None:
    keeps_players = facts.setting.keeps_players
    candidates = [
        (team, player)
        for team in facts.teams
        for player in team.starters
        if team.outlook is Outlook.REBUILDER and (player.is_aging or not keeps_players)
    ]
    if not candidates:
        return None
    team, player = max(candidates, key=lambda pair: pair[1].season_value or 0)
    if keeps_players:
        text = (
            f"{name_with_age(player)} is worth {player.season_value:,} this season and is no use "
            f"to a rebuild. Every contender should be calling {get_team_name(team)}."
        )
    else:
        text = (
            f"{name_with_rank(player)} is stuck in a lineup that ranks "
            f"{format_rank(team.season_rank, facts.setting)}. {start_sentence(team, 'need')} two "
            "good starters more than one great one."
        )
    return _build_item("The name to watch", team, text)


def _find_closing_window(facts: OverviewFacts) -> ReportItem | None:
    contenders = [team for team in facts.teams if team.outlook is Outlook.CONTENDER]
    team = max(contenders, key=lambda team: team.total_rank - team.season_rank, default=None)
    if team is None or team.total_rank - team.season_rank < MIN_RANK_DIFFERENCE:
        return None
    veterans = [name_with_age(player) for player in team.starters if player.is_aging][:2]
    return _build_item(
        "Now or never",
        team,
        f"{start_sentence(team, 'rank')} {format_ordinal(team.season_rank)} for this season but "
        f"{format_rank(team.total_rank, facts.setting)} in long-term value.",
        f"The clock is running on {join_words(veterans)}." if veterans else None,
    )


def _find_rising_team(facts: OverviewFacts) -> ReportItem | None:
    team = max(facts.teams, key=lambda team: team.season_rank - team.total_rank)
    if team.season_rank - team.total_rank < MIN_RANK_DIFFERENCE:
        return None
    return _build_item(
        "Next in line",
        team,
        f"Only {format_ordinal(team.season_rank)} for this season, {format_clause(team, 'stand')} "
        f"{format_rank(team.total_rank, facts.setting)} in long-term value.",
    )


def _find_pick_leader(facts: OverviewFacts) -> ReportItem | None:
    team, runner_up, *_ = sorted(facts.teams, key=lambda team: -team.pick_value)
    if team.pick_value == runner_up.pick_value:
        return None
    return _build_item(
        "Who owns the draft",
        team,
        f"{start_sentence(team, 'hold')} {format_count(team.pick_count, 'pick')} worth "
        f"{team.pick_value:,}, {team.pick_value - runner_up.pick_value:,} more than anyone else.",
    )


def _find_injured_contender(facts: OverviewFacts) -> ReportItem | None:
    teams = [
        team for team in facts.teams if team.outlook is Outlook.CONTENDER and team.injured_players
    ]
    if not teams:
        return None
    team = max(teams, key=lambda team: team.injured_players[0].value)
    return _build_item(
        "The injury that matters",
        team,
        f"{describe_injury(team.injured_players[0])}, leaving {get_team_name(team)} to chase a "
        f"title without a player worth {team.injured_players[0].value:,}.",
    )
