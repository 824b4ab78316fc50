"""The team advisor."""

from faircatch.ai.facts.types import AdvisorFacts, PositionFacts, Setting
from faircatch.ai.report import ReportItem, ReportSection
from faircatch.ai.rule_based.grammar import (
    capitalize_first,
    choose_variant,
    join_sentences,
    join_words,
    spell_count,
)
from faircatch.ai.rule_based.ideas import write_idea_item
from faircatch.ai.rule_based.phrases import (
    describe_injury,
    format_rank,
    get_position_noun,
    locate_position,
    name_with_rank,
)
from faircatch.ai.rule_based.stance import (
    describe_standing,
    describe_strategy,
    find_worst_position,
    write_headline,
)
from faircatch.valuation.outlook import Outlook

MAX_POSITION_COUNT = 3
MAX_NAMED_STARTER_COUNT = 2


def write_advisor(facts: AdvisorFacts) -> tuple[str, list[ReportSection]]:
    return write_headline(facts), [
        ReportSection("Where you stand", [describe_standing(facts), describe_strategy(facts)]),
        _write_strengths(facts),
        _write_holes(facts),
        _write_moves(facts),
    ]


def _compute_margin(group: PositionFacts) -> int:
    return group.starter_value - group.league_median


def _write_strengths(facts: AdvisorFacts) -> ReportSection:
    positions = sorted(facts.team.positions, key=_compute_margin, reverse=True)
    strengths = [group for group in positions if group.is_strength][:MAX_POSITION_COUNT]
    if not strengths:
        paragraph = (
            "No position stands out from the league. Your best player is "
            f"{name_with_rank(facts.team.starters[0])} at {facts.team.starters[0].value:,}."
        )
        return ReportSection("Strengths", [paragraph])
    items = [
        _write_position_item(group, facts.setting, _describe_strength(group, index))
        for index, group in enumerate(strengths)
    ]
    return ReportSection("Strengths", items=items)


def _write_holes(facts: AdvisorFacts) -> ReportSection:
    team = facts.team
    positions = sorted(team.positions, key=_compute_margin)
    holes = [group for group in positions if group.is_weakness][:MAX_POSITION_COUNT]
    paragraphs = []
    if positions and not holes:
        lowest = max(positions, key=lambda group: group.rank)
        paragraphs.append(
            f"None. Your lowest rank is {format_rank(lowest.rank, facts.setting)}, "
            f"{locate_position(lowest.position)}."
        )
    if holes and facts.setting.keeps_players and team.outlook is Outlook.REBUILDER:
        paragraphs.append("Fill these with young players or not at all. They can wait a year.")
    if team.injured_players:
        injuries = join_words(map(describe_injury, team.injured_players))
        paragraphs.append(f"You are also short-handed: {injuries}.")
    items = [
        _write_position_item(group, facts.setting, _describe_hole(group, index))
        for index, group in enumerate(holes)
    ]
    return ReportSection("Holes", paragraphs, items)


def _write_position_item(group: PositionFacts, setting: Setting, text: str) -> ReportItem:
    tag = f"{capitalize_first(format_rank(group.rank, setting))} of {setting.team_count}"
    return ReportItem(capitalize_first(get_position_noun(group.position)), text, tag)


def _describe_strength(group: PositionFacts, index: int) -> str:
    names = join_words(map(name_with_rank, group.starters[:MAX_NAMED_STARTER_COUNT]))
    margin = f"{_compute_margin(group):,}"
    sentence = choose_variant(
        index,
        f"Led by {names}, you are {margin} above the league median.",
        f"You have a {margin} edge on the typical team, thanks to {names}.",
        f"With {names} starting, you beat the median by {margin}.",
    )
    backup = group.best_backup
    if backup is None:
        return join_sentences(
            sentence,
            choose_variant(
                index,
                "There is no backup of value, though.",
                "One injury erases it, with no cover on the bench.",
                "The bench offers nothing here.",
            ),
        )
    if not group.has_depth:
        return sentence
    return join_sentences(
        sentence,
        choose_variant(
            index,
            f"That makes {backup.name} ({backup.value:,}) a trade chip on your bench.",
            f"{backup.name} ({backup.value:,}) can’t get on the field and could be moved.",
            f"You can spare {backup.name} ({backup.value:,}).",
        ),
    )


def _describe_hole(group: PositionFacts, index: int) -> str:
    deficit = f"{-_compute_margin(group):,}"
    if not group.starters:
        return f"You start nobody here, which gives up {deficit} to the typical team."
    weakest = name_with_rank(group.starters[-1])
    if len(group.starters) == 1:
        return choose_variant(
            index,
            f"Starting {weakest} leaves you {deficit} below the league median.",
            f"{weakest} gives up {deficit} to the typical team.",
            f"The median is {group.league_median:,}, and {weakest} is at {group.starter_value:,}.",
        )
    best = name_with_rank(group.starters[0])
    return choose_variant(
        index,
        f"You are {deficit} below the league median. {best} leads the group, and {weakest} is the "
        "starter to replace.",
        f"Behind {best} it thins out to {weakest}, leaving you {deficit} short of the median.",
        f"Upgrading on {weakest} is the quickest way to close a gap of {deficit} to the median.",
    )


def _write_moves(facts: AdvisorFacts) -> ReportSection:
    if not facts.ideas:
        return ReportSection("Next moves", [_describe_empty_market(facts)])
    items = [
        write_idea_item(idea, facts.setting, index, tag=f"Move {index + 1}")
        for index, idea in enumerate(facts.ideas)
    ]
    if len(items) == 1:
        return ReportSection("Next moves", items=items)
    paragraph = (
        f"These {spell_count(len(items))} offers use different pieces, so they can all go out "
        "today. Each is measured against your current roster."
    )
    return ReportSection("Next moves", [paragraph], items)


def _describe_empty_market(facts: AdvisorFacts) -> str:
    if facts.setting.keeps_players and facts.team.outlook is Outlook.REBUILDER:
        return (
            "No balanced trade makes you younger right now, so hold. Use your last bench spots on "
            "young free agents, and check back when a contender loses a starter."
        )
    worst = find_worst_position(facts.team)
    location = locate_position(worst.position) if worst else "for your bench"
    return (
        f"No balanced trade improves this season’s lineup right now. Look to waivers for help "
        f"{location}, and check back after the next roster moves."
    )
