"""The team advisor."""

from faircatch.ai.facts.advisor import MIN_TRADE_CHIP_VALUE
from faircatch.ai.facts.types import AdvisorFacts, PositionFacts, Setting
from faircatch.ai.report import ReportItem, ReportSection
from faircatch.ai.rule_based.grammar import (
    capitalize_first,
    choose_variant,
    join_sentences,
    join_words,
)
from faircatch.ai.rule_based.idea_items import write_idea_item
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
    write_headline,
)
from faircatch.ordinals import format_ordinal

MAX_POSITION_COUNT = 3
MAX_NAMED_STARTER_COUNT = 2
MINOR_DEFICIT_SHARE = 0.1


def write_advisor(facts: AdvisorFacts) -> tuple[str, list[ReportSection]]:
    return write_headline(facts), [
        ReportSection("Where you stand", [describe_standing(facts), describe_strategy(facts)]),
        _write_strengths(facts),
        _write_holes(facts),
        _write_moves(facts),
    ]


def _write_strengths(facts: AdvisorFacts) -> ReportSection:
    strengths = facts.team.list_strengths()[:MAX_POSITION_COUNT]
    if not strengths:
        paragraph = (
            "No position stands out from the league. Your best player is "
            f"{name_with_rank(facts.team.starters[0])} at {facts.team.starters[0].value:,}."
        )
        return ReportSection("Strengths", [paragraph])
    items = [
        _write_position_item(group, facts.setting, _describe_strength(facts, group, index))
        for index, group in enumerate(strengths)
    ]
    return ReportSection("Strengths", items=items)


def _write_holes(facts: AdvisorFacts) -> ReportSection:
    team = facts.team
    holes = team.list_weaknesses()[:MAX_POSITION_COUNT]
    paragraphs = []
    if team.positions and not holes:
        lowest = max(team.positions, key=lambda group: group.rank)
        paragraphs.append(
            f"None. Your lowest rank is {format_rank(lowest.rank, facts.setting)}, "
            f"{locate_position(lowest.position)}."
        )
    if holes and facts.should_rebuild:
        paragraphs.append("A hole can wait a year, so fill it with a young player or not at all.")
    if team.injured_players:
        injuries = join_words(map(describe_injury, team.injured_players))
        paragraphs.append(f"You are also short-handed: {injuries}.")
    items = [
        _write_position_item(group, facts.setting, _describe_hole(group, index))
        for index, group in enumerate(holes)
    ]
    return ReportSection("Holes", paragraphs, items)


def _write_position_item(group: PositionFacts, setting: Setting, text: str) -> ReportItem:
    tag = f"{format_ordinal(group.rank)} of {setting.team_count}"
    return ReportItem(capitalize_first(get_position_noun(group.position)), text, tag)


def _describe_strength(facts: AdvisorFacts, group: PositionFacts, index: int) -> str:
    names = join_words(map(name_with_rank, group.starters[:MAX_NAMED_STARTER_COUNT]))
    margin = f"{group.margin:,}"
    sentence = choose_variant(
        index,
        f"Led by {names}, you are {margin} above the league median.",
        f"You have an edge of {margin} on the typical team, thanks to {names}.",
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
    if not group.has_depth or backup.value < MIN_TRADE_CHIP_VALUE or backup in facts.core_players:
        return sentence
    return join_sentences(
        sentence,
        choose_variant(
            index,
            f"That makes {backup.name} ({backup.value:,}) a trade chip on your bench.",
            f"{backup.name} ({backup.value:,}) is stuck on your bench and could be moved.",
            f"You can spare {backup.name} ({backup.value:,}).",
        ),
    )


def _describe_hole(group: PositionFacts, index: int) -> str:
    deficit = f"{-group.margin:,}"
    if not group.starters:
        return f"You start nobody here, which gives up {deficit} to the typical team."
    weakest = name_with_rank(group.starters[-1])
    if -group.margin < group.league_median * MINOR_DEFICIT_SHARE:
        return choose_variant(
            index,
            f"Better than it looks: with {weakest} you are only {deficit} off the median.",
            f"Not urgent. With {weakest} you are within {deficit} of the median.",
        )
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
    move_count = len(facts.ideas)
    items = [
        write_idea_item(
            idea, facts.setting, index, f"Move {index + 1}" if index < move_count else "Fallback"
        )
        for index, idea in enumerate(facts.ideas + facts.fallback_ideas)
    ]
    paragraph = join_sentences(
        "The numbered moves use different pieces, so you can offer them together."
        if move_count > 1
        else None,
        "Send a fallback only if an earlier offer is turned down."
        if facts.fallback_ideas
        else None,
    )
    return ReportSection("Next moves", [paragraph] if paragraph else [], items)


def _describe_empty_market(facts: AdvisorFacts) -> str:
    if facts.should_rebuild:
        return (
            "No realistic trade suits a rebuild right now, so hold. Use your last bench spots on "
            "young free agents, and check back when a contender loses a starter."
        )
    weaknesses = facts.team.list_weaknesses()
    location = locate_position(weaknesses[0].position) if weaknesses else "for your bench"
    return (
        f"No realistic trade improves this season’s lineup right now. Look to waivers for help "
        f"{location}, and check back after the next roster moves."
    )
