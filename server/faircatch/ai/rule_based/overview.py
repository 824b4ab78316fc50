"""The league overview."""

from faircatch.ai.facts.types import OverviewFacts, Setting, TeamFacts
from faircatch.ai.report import ReportItem, ReportSection
from faircatch.ai.rule_based.grammar import (
    choose_variant,
    format_clause,
    get_team_name,
    join_sentences,
    spell_count,
    start_sentence,
)
from faircatch.ai.rule_based.phrases import (
    format_asset_clause,
    format_rank,
    format_record,
    list_assets,
    locate_position,
)
from faircatch.ai.rule_based.storylines import list_storylines
from faircatch.ordinals import format_ordinal
from faircatch.valuation.outlook import Outlook

# A lineup within this share of the best one is a match for it.
CLOSE_RACE_SHARE = 0.05
TIER_TITLES = {Outlook.CONTENDER: "Contenders", Outlook.MIDDLE: "In the hunt"}


def write_overview(facts: OverviewFacts) -> tuple[str, list[ReportSection]]:
    last_title = "Rebuilding" if facts.setting.keeps_players else "Long shots"
    ordered_teams = [team for tier in Outlook for team in facts.teams if team.outlook is tier]
    tiers = [
        ReportSection(
            TIER_TITLES.get(outlook, last_title),
            items=[
                _write_team_item(team, facts, index)
                for index, team in enumerate(ordered_teams)
                if team.outlook is outlook
            ],
        )
        for outlook in Outlook
    ]
    return _write_headline(facts), [
        ReportSection("The race", [_describe_race(facts)]),
        *tiers,
        ReportSection("Storylines", items=list_storylines(facts)),
    ]


def _write_headline(facts: OverviewFacts) -> str:
    leader = facts.teams[0]
    threshold = leader.season_starter_value * (1 - CLOSE_RACE_SHARE)
    close_teams = [team for team in facts.teams if team.season_starter_value >= threshold]
    if len(close_teams) == 1:
        return f"{start_sentence(leader, 'have')} the league’s best lineup, with room to spare"
    if len(close_teams) == 2:
        return f"Little separates {get_team_name(leader)} and {get_team_name(close_teams[1])}"
    return f"Wide open: {spell_count(len(close_teams))} lineups are within 5% of the top"


def _describe_race(facts: OverviewFacts) -> str:
    leader, runner_up, last = facts.teams[0], facts.teams[1], facts.teams[-1]
    user_team = next((team for team in facts.teams[2:-1] if team.is_user_team), None)
    has_standings = any(format_record(team) or team.record.rank for team in facts.teams)
    return join_sentences(
        f"{start_sentence(leader, 'field')} a lineup worth {leader.season_starter_value:,} this "
        f"season, and {format_clause(runner_up, 'follow')} at {runner_up.season_starter_value:,}.",
        f"{start_sentence(last, 'bring')} up the rear at {last.season_starter_value:,}."
        if last is not runner_up
        else None,
        f"You are {format_ordinal(user_team.season_rank)}, "
        f"{leader.season_starter_value - user_team.season_starter_value:,} off the lead."
        if user_team
        else None,
        "The tiers weigh lineups and the standings." if has_standings else None,
    )


def _write_team_item(team: TeamFacts, facts: OverviewFacts, index: int) -> ReportItem:
    record = format_record(team)
    return ReportItem(
        title=f"{team.team_name} (you)" if team.is_user_team else team.team_name,
        text=join_sentences(
            _describe_core(team, facts.setting, index),
            _describe_flaw(team, facts.setting, index),
            _describe_distinction(team, facts),
        ),
        tag=f"No. {team.season_rank} lineup" + (f" · {record}" if record else ""),
        team_id=team.team_id,
    )


def _describe_core(team: TeamFacts, setting: Setting, index: int) -> str:
    if not team.starters:
        return "No starter here has a value yet."
    best = next(iter(team.list_strengths()), None)
    if best is None:
        stars = team.starters[:2]
        return choose_variant(
            index,
            f"{format_asset_clause(stars, 'carry')} a roster with no standout position.",
            f"No position sets this team apart, leaving a lot on {list_assets(stars)}.",
        )
    stars = best.starters[:2]
    rank, location = format_rank(best.rank, setting), locate_position(best.position)
    return choose_variant(
        index,
        f"{format_asset_clause(stars, 'put')} this team {rank} {location}.",
        f"Ranks {rank} {location} behind {list_assets(stars)}.",
        f"The edge is {location}, where {format_asset_clause(stars, 'lead')} the way.",
        f"Built on {list_assets(stars)}, good for {rank} {location}.",
        f"Strongest {location} ({rank}), thanks to {list_assets(stars)}.",
    )


def _describe_flaw(team: TeamFacts, setting: Setting, index: int) -> str:
    worst = next(iter(team.list_weaknesses()), None)
    if worst is None:
        return choose_variant(
            index, "There is no weak spot to attack.", "Every position holds up.", "No real holes."
        )
    rank, location = format_rank(worst.rank, setting), locate_position(worst.position)
    if not worst.starters:
        return f"Nobody starts {location}."
    name = worst.starters[-1].name
    return choose_variant(
        index,
        f"The soft spot is {location}, where {name} has to start.",
        f"Sitting {rank} {location} is the worry.",
        f"Needs better than {name} {location}.",
        f"Trails the median by {-worst.margin:,} {location}.",
    )


def _describe_distinction(team: TeamFacts, facts: OverviewFacts) -> str | None:
    """Name one respect in which `team` alone is the league's extreme."""
    others = [other for other in facts.teams if other is not team]
    age = team.average_starter_age
    other_ages = [other.average_starter_age for other in others if other.average_starter_age]
    if facts.setting.keeps_players and age and other_ages:
        if age > max(other_ages):
            return f"At {age} on average, this is the league’s oldest lineup."
        if age < min(other_ages):
            return f"No lineup is younger, at {age} on average."
    if all(team.bench_value > other.bench_value for other in others):
        return f"The league’s deepest bench ({team.bench_value:,}) is there to trade from."
    if all(team.bench_value < other.bench_value for other in others):
        return f"With the thinnest bench ({team.bench_value:,}), one injury changes everything."
    return None
