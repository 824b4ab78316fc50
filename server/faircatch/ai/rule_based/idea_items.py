"""The item that presents one trade idea, in the advisor and in the ranked ideas."""

from faircatch.ai.facts.assets import sum_pick_values
from faircatch.ai.facts.types import IdeaFacts, Setting
from faircatch.ai.report import ReportItem, build_report_trade
from faircatch.ai.rule_based.grammar import (
    choose_variant,
    format_clause,
    format_possessive,
    join_sentences,
    join_words,
    start_sentence,
)
from faircatch.ai.rule_based.phrases import (
    format_asset_clause,
    list_assets,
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

MIN_PERSUASIVE_GAIN = 150


def write_idea_item(idea: IdeaFacts, setting: Setting, index: int, tag: str) -> ReportItem:
    user, fit = idea.user, idea.user_fit
    effects: list[str | None]
    if setting.keeps_players and _is_sale(idea):
        effects = [_describe_sale(idea, index)]
    else:
        effects = [
            describe_position_shifts(user, fit, setting, index),
            describe_lineup_change(user, fit, index),
            _describe_bench_price(idea, index),
        ]
    text = join_sentences(
        _describe_conflict(idea, index) if idea.conflicts_with_outlook else None,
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


def _is_sale(idea: IdeaFacts) -> bool:
    """Return whether the point of `idea` is to exchange a veteran for younger value."""
    gets_younger = idea.user.given[0].is_aging and not idea.user.received[0].is_aging
    is_contender = idea.user_fit.outlook is Outlook.CONTENDER
    return gets_younger and not is_contender and idea.user_fit.season_lineup_change <= 0


def _describe_sale(idea: IdeaFacts, index: int) -> str:
    veteran = idea.user.given[0]
    returns = join_words(
        name_asset(asset) if asset.is_pick else name_with_age(asset) for asset in idea.user.received
    )
    return choose_variant(
        index,
        f"{veteran.name} is {veteran.age} and unlikely to be worth {veteran.value:,} by the time "
        f"you contend, so move that value into {returns}.",
        f"At {veteran.age}, {veteran.name} wins you games you don’t need. This brings back "
        f"{returns}.",
        f"Cash in {name_with_age(veteran)} while you can still get {returns}.",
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


def _describe_conflict(idea: IdeaFacts, index: int) -> str:
    user = idea.user
    if idea.user_fit.outlook is Outlook.CONTENDER:
        return (
            f"It pays off later, but costs this season’s lineup "
            f"{-idea.user_fit.season_lineup_change:,}."
        )
    if sum_pick_values(user.given) > sum_pick_values(user.received):
        picks = list_assets([asset for asset in user.given if asset.is_pick])
        return choose_variant(
            index,
            f"A rebuild would rather keep {picks}.",
            f"It spends {picks} on a season you aren’t chasing.",
            f"The catch is {picks}, which you will want on draft day.",
        )
    player = user.received[0]
    return choose_variant(
        index,
        f"{name_with_age(player)} will be fading by the time you contend.",
        f"At {player.age}, {player.name} suits a contender better than you.",
    )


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
    if fit.lineup_change >= MIN_PERSUASIVE_GAIN:
        gain = f"{fit.lineup_change:,}"
        return choose_variant(
            index,
            f"{format_possessive(partner)} lineup improves by {gain}, so expect them to listen.",
            f"There is {gain} of lineup value in it for {partner.team_name} as well.",
            f"{start_sentence(partner, 'get')} {gain} better too, which makes it an easy ask.",
            f"A gain of {gain} on their side gives {partner.team_name} a reason to say yes.",
        )
    if partner.net_value > 0:
        surplus = f"{partner.net_value:,}"
        return choose_variant(
            index,
            f"It does little for {format_possessive(partner)} lineup, so sell the {surplus} of "
            "extra value they get.",
            f"The hook for {partner.team_name} is value: they come out {surplus} ahead.",
            f"You overpay by {surplus}, which is what gets {partner.team_name} to the table.",
        )
    clause = format_asset_clause(partner.received, "appeal")
    return f"It is nearly a wash, so it depends on how much {clause} to {partner.team_name}."
