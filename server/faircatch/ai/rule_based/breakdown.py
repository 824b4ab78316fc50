"""The trade breakdown."""

from faircatch.ai.facts.types import BreakdownFacts, SideFacts, SuggestionFacts, SuggestionType
from faircatch.ai.report import ReportItem, ReportSection
from faircatch.ai.rule_based.grammar import (
    choose_variant,
    format_clause,
    format_possessive,
    get_team_name,
    join_sentences,
    join_words,
    spell_count,
    start_sentence,
)
from faircatch.ai.rule_based.phrases import list_assets, name_asset
from faircatch.ai.rule_based.roster_fit import describe_fit
from faircatch.ai.rule_based.trade_analysis import explain_values
from faircatch.valuation.types import Verdict

MAX_SUGGESTION_COUNT = 3
MARGIN_BY_VERDICT = {
    Verdict.SLIGHT_EDGE: "narrowly",
    Verdict.CLEAR_WIN: "clearly",
    Verdict.LOPSIDED: "in a landslide",
}
MEANING_BY_VERDICT = {
    Verdict.FAIR: "inside the 5% that counts as fair",
    Verdict.SLIGHT_EDGE: "small enough for a real roster need to justify",
    Verdict.CLEAR_WIN: "too wide to wave through as a matter of taste",
    Verdict.LOPSIDED: "the kind that gets a trade vetoed",
}


def write_breakdown(facts: BreakdownFacts) -> tuple[str, list[ReportSection]]:
    return _write_headline(facts), [
        _write_verdict(facts),
        ReportSection("Why", explain_values(facts)),
        _write_fit(facts),
        _write_balancing(facts),
    ]


def _list_leaders(facts: BreakdownFacts) -> list[SideFacts]:
    return [side for side in facts.sides if side.net_value == facts.sides[0].net_value]


def _write_headline(facts: BreakdownFacts) -> str:
    fits = facts.fit_by_team_id
    improved = [side for side in facts.sides if fits and fits[side.team_id].lineup_change > 0]
    if not any(side.received_value for side in facts.sides):
        return "No call yet: nobody in this trade has a value"
    if facts.verdict is Verdict.FAIR:
        if len(improved) == len(facts.sides):
            return f"A fair deal that helps {'both lineups' if len(improved) == 2 else 'everyone'}"
        if len(improved) == 1:
            return f"Fair on value, but {format_clause(improved[0], 'get')} the lineup upgrade"
        return "A fair deal on value"
    leaders = _list_leaders(facts)
    if len(leaders) > 1:
        return f"A shared win for {join_words(map(get_team_name, leaders))}"
    headline = f"{start_sentence(leaders[0], 'win')} {MARGIN_BY_VERDICT[facts.verdict]}"
    if len(improved) == 1 and improved != leaders:
        return f"{headline} on value, but {format_clause(improved[0], 'get')} the lineup upgrade"
    if leaders[0].received[0].value >= max(side.received[0].value for side in facts.sides):
        return f"{headline}, thanks to {name_asset(leaders[0].received[0])}"
    return f"{headline} on the size of the package"


def _write_verdict(facts: BreakdownFacts) -> ReportSection:
    first, last = facts.sides[0], facts.sides[-1]
    meaning = MEANING_BY_VERDICT[facts.verdict]
    if len(facts.sides) == 2:
        paragraph = join_sentences(
            f"{start_sentence(first, 'get')} {list_assets(first.received)}, worth "
            f"{first.received_value:,}, and {format_clause(last, 'get')} "
            f"{list_assets(last.received)}, worth {last.received_value:,}.",
            f"That is a gap of {first.net_value:,} ({facts.gap_percent}%), {meaning}."
            if first.net_value
            else "The two sides are dead even.",
        )
        return ReportSection("Who wins", [paragraph])

    paragraph = join_sentences(
        f"With {spell_count(len(facts.sides))} teams, what matters is each one’s net.",
        f"{start_sentence(first, 'gain')} {first.net_value:,}, while "
        f"{format_clause(last, 'lose')} {-last.net_value:,}. "
        f"The widest gap for any team is {facts.gap_percent}%, {meaning}."
        if first.net_value
        else "Here every team gets back exactly what it sends.",
    )
    items = [
        ReportItem(
            title=side.team_name,
            text=join_sentences(
                f"In: {list_assets(side.received)} ({side.received_value:,}).",
                f"Out: {list_assets(side.given)} ({side.given_value:,}).",
            ),
            tag=f"{side.net_value:+,}".replace("-", "−") if side.net_value else "Even",
            team_id=side.team_id,
        )
        for side in facts.sides
    ]
    return ReportSection("Who wins", [paragraph], items)


def _write_fit(facts: BreakdownFacts) -> ReportSection:
    if facts.setting.team_count is None:
        best = max((side.received[0] for side in facts.sides), key=lambda asset: asset.value)
        paragraph = (
            "No league is attached, so this is a read on value alone. It can’t tell you whether "
            f"{name_asset(best)} fills a need, who would reach a starting lineup, or who would be "
            "cut to make room. Build the trade in one of your leagues to see all three."
        )
        return ReportSection("Roster fit", [paragraph])
    if not facts.fit_by_team_id:
        paragraph = (
            "The rosters have changed since this trade was built, so its effect on the lineups "
            "can’t be measured. Rebuild it from today’s rosters to see the fit."
        )
        return ReportSection("Roster fit", [paragraph])

    items = []
    for index, side in enumerate(facts.sides):
        fit = facts.fit_by_team_id[side.team_id]
        text = describe_fit(side, fit, facts.setting, index)
        tag = f"Lineup {fit.lineup_change:+,}".replace("-", "−") if fit.lineup_change else None
        items.append(ReportItem(side.team_name, text, tag, side.team_id))
    return ReportSection("Roster fit", items=items)


def _write_balancing(facts: BreakdownFacts) -> ReportSection:
    title, first, last = "What would even it", facts.sides[0], facts.sides[-1]
    if facts.verdict is Verdict.FAIR:
        return ReportSection(title, ["Nothing. Asking for a sweetener would only risk the deal."])
    suggestions = facts.suggestions[:MAX_SUGGESTION_COUNT]
    shortfall = f"{start_sentence(last, 'are')} {-last.net_value:,} short."
    if not suggestions:
        advice = f"A piece of about that value from {format_possessive(first)} side would fix it."
    elif not any(suggestion.is_fair for suggestion in suggestions):
        advice = "No single change makes this fair, so start here and even it out again."
    else:
        advice = "A single change can make this fair."
    items = [_write_suggestion(facts, item, index) for index, item in enumerate(suggestions)]
    return ReportSection(title, [join_sentences(shortfall, advice)], items)


def _write_suggestion(facts: BreakdownFacts, suggestion: SuggestionFacts, index: int) -> ReportItem:
    sides_by_id = {side.team_id: side for side in facts.sides}
    owner, receiver = sides_by_id[suggestion.from_team_id], sides_by_id[suggestion.to_team_id]
    value, gap = f"{suggestion.asset.value:,}", f"{suggestion.gap_percent}%"
    if suggestion.type is SuggestionType.KEEP:
        verb = "keep"
        text = f"Taking {value} out of the deal brings the gap to {gap}."
    else:
        verb = "add"
        text = choose_variant(
            index,
            f"Another {value} for {get_team_name(receiver)} cuts the gap to {gap}.",
            f"Worth {value}, which leaves a gap of {gap}.",
            f"The gap closes to {gap} with this {value} added.",
        )
    title = f"{start_sentence(owner, verb)} {name_asset(suggestion.asset)}"
    return ReportItem(title, text, "Fair" if suggestion.is_fair else "Closer", owner.team_id)
