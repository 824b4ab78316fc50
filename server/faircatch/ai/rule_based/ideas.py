"""The ranked trade ideas."""

from collections import Counter

from faircatch.ai.facts.types import IdeasFacts
from faircatch.ai.report import ReportSection
from faircatch.ai.rule_based.grammar import (
    format_count,
    join_sentences,
    join_words,
    spell_count,
)
from faircatch.ai.rule_based.idea_items import write_idea_item
from faircatch.ai.rule_based.phrases import (
    format_rank,
    locate_position,
    name_asset,
)

TOP_IDEA_COUNT = 3


def write_ideas(facts: IdeasFacts) -> tuple[str, list[ReportSection]]:
    items = [
        write_idea_item(idea, facts.setting, index, tag=f"No. {index + 1}")
        for index, idea in enumerate(facts.ideas)
    ]
    fitting_count = sum(not idea.conflicts_with_outlook for idea in facts.ideas)
    top_count = min(TOP_IDEA_COUNT, fitting_count)
    best = facts.ideas[0]
    headline = (
        f"Start with {best.partner.team_name}: go get {name_asset(best.user.received[0])}"
        if fitting_count
        else "These deals are there to be made, but none fits your timeline"
    )
    return headline, [
        ReportSection("The market", [_describe_market(facts)]),
        ReportSection("Send first", items=items[:top_count]),
        ReportSection("If those stall", items=items[top_count:fitting_count]),
        ReportSection("Against your timeline", items=items[fitting_count:]),
    ]


def _describe_market(facts: IdeasFacts) -> str:
    idea_count = len(facts.ideas)
    positions = facts.team.positions
    needs = facts.team.list_weaknesses()
    ranks = [
        f"{format_rank(group.rank, facts.setting)} {locate_position(group.position)}"
        for group in needs or [max(positions, key=lambda group: group.rank)]
    ]
    partner_count = len({idea.partner.team_id for idea in facts.ideas})
    given_counts = Counter(asset for idea in facts.ideas for asset in idea.user.given)
    asset, offer_count = given_counts.most_common(1)[0]
    return join_sentences(
        f"You rank {join_words(ranks)}, so that is where these offers aim.",
        f"There {'is' if idea_count == 1 else 'are'} {format_count(idea_count, 'workable deal')} "
        f"with {format_count(partner_count, 'team')}.",
        f"Your main chip is {name_asset(asset)}, in {spell_count(offer_count)} of the offers, so "
        "send those one at a time."
        if offer_count > 1
        else None,
    )
