"""The ranked trade ideas, and the item that presents one idea in any report."""

from collections import Counter

from faircatch.ai.facts.assets import sum_pick_values
from faircatch.ai.facts.types import IdeaFacts, IdeasFacts, Setting
from faircatch.ai.report import ReportItem, ReportSection, build_report_trade
from faircatch.ai.rule_based.grammar import (
    choose_variant,
    format_clause,
    format_count,
    format_possessive,
    join_sentences,
    join_words,
    spell_count,
    start_sentence,
)
from faircatch.ai.rule_based.phrases import (
    format_asset_clause,
    format_rank,
    list_assets,
    locate_position,
    name_asset,
    name_with_age,
)
from faircatch.ai.rule_based.pitches import write_pitch
from faircatch.ai.rule_based.roster_fit import (
    describe_lineup_change,
    describe_position_shifts,
    describe_roster_costs,
)
from faircatch.valuation.outlook import Outlook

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


def write_idea_item(idea: IdeaFacts, setting: Setting, index: int, tag: str) -> ReportItem:
    user, fit = idea.user, idea.user_fit
    effects: list[str | None]
    if setting.keeps_players and fit.outlook is Outlook.REBUILDER and user.given[0].is_aging:
        effects = [_describe_sale(idea, index)]
    else:
        effects = [
            describe_position_shifts(user, fit, setting, index),
            describe_lineup_change(user, fit, index),
            _describe_bench_price(idea, index),
        ]
    text = join_sentences(
        _describe_conflict(idea) if idea.conflicts_with_outlook else None,
        *effects,
        describe_roster_costs(user, fit),
        _describe_partner_interest(idea, setting, index),
    )
    return ReportItem(
        title=f"Get {list_assets(user.received)} for {list_assets(user.given)}",
        text=text,
        tag=tag,
        team_id=idea.partner.team_id,
        trade=build_report_trade(idea),
        pitch=write_pitch(idea, setting, index),
    )


def _describe_market(facts: IdeasFacts) -> str:
    idea_count = len(facts.ideas)
    positions = facts.team.positions
    needs = [group for group in positions if group.is_weakness]
    needs.sort(key=lambda group: -group.rank)
    ranks = [
        f"{format_rank(group.rank, facts.setting)} {locate_position(group.position)}"
        for group in needs or [max(positions, key=lambda group: group.rank)]
    ]
    partner_count = len({idea.partner.team_id for idea in facts.ideas})
    given_counts = Counter(asset for idea in facts.ideas for asset in idea.user.given)
    asset, offer_count = given_counts.most_common(1)[0]
    return join_sentences(
        f"You rank {join_words(ranks)}, so that is where to shop.",
        f"There {'is' if idea_count == 1 else 'are'} {format_count(idea_count, 'workable deal')} "
        f"with {format_count(partner_count, 'team')}.",
        f"Your main chip is {name_asset(asset)}, in {spell_count(offer_count)} of the offers, so "
        "send those one at a time."
        if offer_count > 1
        else None,
    )


def _describe_sale(idea: IdeaFacts, index: int) -> str:
    veteran = idea.user.given[0]
    returns = join_words(
        name_asset(asset) if asset.is_pick else name_with_age(asset) for asset in idea.user.received
    )
    return choose_variant(
        index,
        f"{veteran.name} is {veteran.age} and unlikely to be worth {veteran.value:,} by the time "
        f"you contend, so move that value into {returns}.",
        f"At {veteran.age}, {veteran.name} wins you games you don’t need. This turns him into "
        f"{returns}.",
        f"Cash in {name_with_age(veteran)} while he still brings back {returns}.",
    )


def _describe_bench_price(idea: IdeaFacts, index: int) -> str | None:
    given = idea.user.given
    if any(asset in idea.user_fit.removed_starters for asset in given):
        return None
    if all(asset.is_pick for asset in given):
        return choose_variant(index, "It costs you picks only.", "No player leaves your roster.")
    return choose_variant(
        index, "You give up no starter.", "The price comes entirely from outside your lineup."
    )


def _describe_conflict(idea: IdeaFacts) -> str:
    user = idea.user
    if idea.user_fit.outlook is Outlook.CONTENDER:
        return (
            f"It pays off later, but costs this season’s lineup "
            f"{-idea.user_fit.season_lineup_change:,}."
        )
    if sum_pick_values(user.given) > sum_pick_values(user.received):
        picks = [asset for asset in user.given if asset.is_pick]
        return f"A rebuild would rather keep {list_assets(picks)}."
    return f"{name_with_age(user.received[0])} will be fading by the time you contend."


def _describe_partner_interest(idea: IdeaFacts, setting: Setting, index: int) -> str:
    partner, fit = idea.partner, idea.partner_fit
    if setting.keeps_players and fit.outlook is Outlook.CONTENDER and fit.season_lineup_change:
        amount = f"{abs(fit.season_lineup_change):,}"
        if fit.season_lineup_change < 0:
            return choose_variant(
                index,
                f"Expect pushback: {format_clause(partner, 'are')} contending and would be "
                f"{amount} weaker this season.",
                f"A hard sell, as it takes {amount} from {format_possessive(partner)} title push.",
            )
        return choose_variant(
            index,
            f"{start_sentence(partner, 'are')} contending and would add {amount} for this season.",
            f"It puts {amount} into {format_possessive(partner)} title push, so expect interest.",
        )
    if fit.lineup_change > 0:
        gain = f"{fit.lineup_change:,}"
        return choose_variant(
            index,
            f"{format_possessive(partner)} lineup improves by {gain}, so expect them to listen.",
            f"There is {gain} of lineup value in it for {partner.team_name} as well.",
            f"{start_sentence(partner, 'get')} {gain} better too, which makes it an easy ask.",
        )
    if partner.net_value > 0:
        surplus = f"{partner.net_value:,}"
        return choose_variant(
            index,
            f"It doesn’t help {format_possessive(partner)} lineup, so sell the {surplus} of extra "
            "value they get.",
            f"The hook for {partner.team_name} is value: they come out {surplus} ahead.",
            f"You overpay by {surplus}, which is what gets {partner.team_name} to the table.",
        )
    clause = format_asset_clause(partner.received, "appeal")
    return f"The values are level, so it comes down to how much {clause} to {partner.team_name}."
