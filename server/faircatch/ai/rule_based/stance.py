"""The advisor's verdict on a team: contend, hold or rebuild, and the evidence."""

from faircatch.ai.facts.types import AdvisorFacts, TeamFacts
from faircatch.ai.rule_based.grammar import format_count, join_sentences, join_words
from faircatch.ai.rule_based.phrases import (
    format_rank,
    format_record,
    locate_position,
    name_with_age,
)
from faircatch.ordinals import format_ordinal
from faircatch.valuation.outlook import Outlook

MIN_RANK_DIFFERENCE = 3


def write_headline(facts: AdvisorFacts) -> str:
    team, weaknesses = facts.team, facts.team.list_weaknesses()
    location = locate_position(weaknesses[0].position) if weaknesses else None
    if team.outlook is Outlook.CONTENDER:
        status = "You’re the team to beat" if team.season_rank == 1 else "You’re a contender"
        return f"{status}: buy help {location}" if location else f"{status}, with no hole to fix"
    if not facts.setting.keeps_players:
        status = "You’re in the hunt" if team.outlook is Outlook.MIDDLE else "You’re a long shot"
        return f"{status}: the way up starts {location}" if location else f"{status}: chase a star"
    if team.outlook is Outlook.REBUILDER:
        if facts.aging_players:
            return f"Time to rebuild, starting with a trade of {facts.aging_players[0].name}"
        return f"Stay patient and build around {team.starters[0].name}"
    if not facts.should_rebuild:
        return f"You’re one upgrade {location or 'in the lineup'} from contending"
    return "You’re stuck in the middle: build for next season"


def describe_standing(facts: AdvisorFacts) -> str:
    team, rival, setting = facts.team, facts.top_rival, facts.setting
    difference = team.season_starter_value - rival.season_starter_value
    comparison = (
        f"{abs(difference):,} {'ahead of' if difference > 0 else 'behind'}"
        if difference
        else "level with"
    )
    values = "On this season’s values, your" if setting.keeps_players else "Your"
    return join_sentences(
        f"{values} lineup ranks {format_ordinal(team.season_rank)} of {setting.team_count}. It "
        f"is worth {team.season_starter_value:,}, which is {comparison} {rival.team_name}.",
        _describe_record(facts),
        _describe_future(facts) if setting.keeps_players else None,
    )


def describe_strategy(facts: AdvisorFacts) -> str:
    team = facts.team
    if not facts.setting.keeps_players:
        return _describe_redraft_strategy(facts)
    veterans = [name_with_age(player) for player in facts.aging_players]
    core = [name_with_age(player) for player in facts.core_players]
    if team.outlook is Outlook.CONTENDER:
        return join_sentences(
            f"Your window won’t outlast {join_words(veterans)}, so push now."
            if veterans
            else "None of your key players is near decline, so you can buy without going all in.",
            _describe_surplus(team),
        )
    if not facts.should_rebuild:
        return join_sentences(
            "You are close enough to buy, as long as the help is young enough to keep.",
            f"If the season turns, be ready to sell {join_words(veterans)}." if veterans else None,
        )
    return join_sentences(
        f"Build around {join_words(core)}."
        if core
        else "You have no young player to build on yet.",
        f"Shop {join_words(veterans)} to contenders before age does the negotiating."
        if veterans
        else "There is no aging veteran to cash in, so don’t force a sale.",
        "Keep your own picks: every loss makes them better." if team.pick_value else None,
    )


def _describe_surplus(team: TeamFacts) -> str:
    deep_groups = [
        group for group in team.list_strengths() if group.has_depth and group.best_backup
    ]
    sources = [f"your surplus {locate_position(group.position)}" for group in deep_groups]
    sources = (["picks"] if team.pick_value else []) + sources[:1]
    return f"Pay for upgrades with {join_words(sources or ['bench depth'], 'or')}."


def _describe_record(facts: AdvisorFacts) -> str | None:
    team, record = facts.team, format_record(facts.team)
    if record is None:
        rank = team.record.rank
        return f"You sit {format_rank(rank, facts.setting)} in the standings." if rank else None
    if team.record.wins == team.record.losses:
        return f"At {record}, the standings haven’t made the call for you."
    is_winning = team.record.wins > team.record.losses
    is_top_half = team.season_rank * 2 <= (facts.setting.team_count or 0)
    if is_winning == is_top_half:
        return (
            f"At {record}, you have the record to match."
            if is_winning
            else f"Going {record} is no fluke."
        )
    if is_winning:
        return f"Your {record} record flatters this roster, so don’t count on it holding."
    return f"This roster is better than its {record} record."


def _describe_future(facts: AdvisorFacts) -> str:
    team, setting = facts.team, facts.setting
    sentence = f"In total long-term value you rank {format_rank(team.total_rank, setting)}"
    if team.total_rank - team.season_rank >= MIN_RANK_DIFFERENCE:
        sentence += ", so this roster is better now than it will be later"
    elif team.season_rank - team.total_rank >= MIN_RANK_DIFFERENCE:
        sentence += ", so your best seasons are still ahead"
    if not team.pick_value:
        return f"{sentence}."
    return (
        f"{sentence}. You hold {format_count(team.pick_count, 'pick')} worth "
        f"{team.pick_value:,}, {format_rank(team.pick_rank, setting)} in the league."
    )


def _describe_redraft_strategy(facts: AdvisorFacts) -> str:
    team = facts.team
    bench = (
        f"Your bench ranks {format_rank(team.bench_rank, facts.setting)} at {team.bench_value:,}"
    )
    is_deep = team.bench_rank * 2 <= (facts.setting.team_count or 0)
    if team.outlook is Outlook.REBUILDER:
        return join_sentences(
            "There is no next year in redraft, so standing pat is the one sure way to lose.",
            f"{bench}: package it for starters."
            if is_deep
            else f"{bench}, so be willing to move even {team.starters[0].name} for two "
            "good starters.",
        )
    if is_deep:
        return (
            f"{bench}, and bench value scores nothing. Offer two-for-ones that upgrade a starter."
        )
    return (
        f"{bench}, so one injury would hurt. If you trade two for one, have a waiver pickup ready."
    )
