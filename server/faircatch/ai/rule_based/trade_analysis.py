"""Sentences about why a trade's values come out as they do."""

from faircatch.ai.facts.assets import compute_average_age, sum_pick_values
from faircatch.ai.facts.league import has_serious_injury
from faircatch.ai.facts.types import AssetFacts, BreakdownFacts, SideFacts
from faircatch.ai.rule_based.grammar import (
    capitalize_first,
    format_clause,
    format_count,
    get_pronouns,
    get_team_name,
    join_sentences,
    join_words,
    start_sentence,
)
from faircatch.ai.rule_based.phrases import (
    describe_injury,
    format_asset_clause,
    list_assets,
    name_asset,
)
from faircatch.trades.types import ReasonRule
from faircatch.valuation.types import Verdict

MIN_AGE_DIFFERENCE = 2
MIN_SEASON_SWING_SHARE = 0.15
# A smaller format adjustment cannot move a verdict, so it is not worth a sentence.
MIN_ADJUSTMENT_SHARE = 0.03
TEMPLATE_BY_RULE = {
    ReasonRule.SUPERFLEX: "Superflex makes quarterbacks scarce, adding {amount} to {names}.",
    ReasonRule.TE_PREMIUM: "The tight end premium is worth an extra {amount} on {names}.",
    ReasonRule.AGE: "Age takes {amount} off {names}, a discount that grows every year past 28.",
}


def explain_values(facts: BreakdownFacts) -> list[str]:
    paragraphs = [
        (_describe_best_asset(facts), _describe_consolidation(facts)),
        tuple(_describe_format_rule(facts, rule) for rule in (*TEMPLATE_BY_RULE, ReasonRule.PPR)),
        (_describe_season_swing(facts), _describe_ages(facts), _describe_picks(facts))
        if facts.setting.keeps_players
        else (),
        (_describe_injuries(facts), _describe_unvalued_assets(facts)),
    ]
    return [join_sentences(*sentences) for sentences in paragraphs if any(sentences)]


def _list_all_assets(facts: BreakdownFacts) -> list[AssetFacts]:
    return [asset for side in facts.sides for asset in side.received]


def _describe_best_asset(facts: BreakdownFacts) -> str | None:
    side, next_side, *_ = sorted(facts.sides, key=lambda side: -side.received[0].value)
    best, next_best = side.received[0], next_side.received[0]
    if not best.value:
        return None
    if best.value == next_best.value:
        return f"The top pieces, {list_assets([best, next_best])}, are level at {best.value:,}."
    opening = (
        f"{start_sentence(side, 'get')} the best piece in the deal: {name_asset(best)} at "
        f"{best.value:,}, ahead of {name_asset(next_best)} by {best.value - next_best.value:,}."
    )
    if side.net_value < 0 and facts.verdict is not Verdict.FAIR:
        pronoun, _ = get_pronouns(side)
        return f"{opening} The trouble is the price: {pronoun} pay {side.given_value:,} in all."
    return opening


def _describe_consolidation(facts: BreakdownFacts) -> str | None:
    penalties = [item for item in facts.adjustments if item.rule is ReasonRule.CONSOLIDATION]
    amount = sum(abs(item.amount) for item in penalties)
    if not amount:
        return None
    receivers = [side for side in facts.sides if len(side.received) > len(side.given)]
    clause = format_asset_clause([item.asset for item in penalties], "count")
    if len(receivers) != 1:
        return f"Extra pieces are marked down 10%, so {clause} for {amount:,} less."
    extra_pieces = format_count(len(receivers[0].received) - len(receivers[0].given), "extra piece")
    return (
        f"Quantity is worth less than quality, and {format_clause(receivers[0], 'take')} back "
        f"{extra_pieces}, so {clause} for {amount:,} less."
    )


def _describe_format_rule(facts: BreakdownFacts, rule: ReasonRule) -> str | None:
    adjustments = [
        item
        for item in facts.adjustments
        if item.rule is rule and abs(item.amount) > item.asset.value * MIN_ADJUSTMENT_SHARE
    ]
    if not adjustments:
        return None
    if rule is ReasonRule.PPR:
        effects = [
            f"{verb} {list_assets(assets)}"
            for verb, sign in (("helps", 1), ("hurts", -1))
            if (assets := [item.asset for item in adjustments if item.amount * sign > 0])
        ]
        scoring = "Half-PPR" if facts.setting.format.ppr else "Non-PPR"
        return f"{scoring} scoring {join_words(effects, 'but')}."
    return TEMPLATE_BY_RULE[rule].format(
        amount=f"{sum(abs(item.amount) for item in adjustments):,}",
        names=list_assets([item.asset for item in adjustments]),
    )


def _compute_season_net(side: SideFacts) -> int:
    received_value = sum(asset.season_value or 0 for asset in side.received)
    return received_value - sum(asset.season_value or 0 for asset in side.given)


def _describe_season_swing(facts: BreakdownFacts) -> str | None:
    if any(asset.season_value is None for asset in _list_all_assets(facts)):
        return None
    buyer = max(facts.sides, key=_compute_season_net)
    season_net = _compute_season_net(buyer)
    if season_net <= buyer.received_value * MIN_SEASON_SWING_SHARE:
        return None
    if buyer.net_value > 0 and facts.verdict is not Verdict.FAIR:
        return (
            f"The edge holds in the short term too: on this season’s values alone, "
            f"{format_clause(buyer, 'gain')} {season_net:,}."
        )
    return (
        f"This is a win-now move for {get_team_name(buyer)}, worth {season_net:,} on this "
        "season’s values alone and paid for with future value."
    )


def _describe_ages(facts: BreakdownFacts) -> str | None:
    for side in facts.sides:
        age_in, age_out = compute_average_age(side.received), compute_average_age(side.given)
        if age_in and age_out and age_out - age_in >= MIN_AGE_DIFFERENCE:
            return (
                f"{start_sentence(side, 'get')} younger, from about {age_out:.0f} going out to "
                f"{age_in:.0f} coming in."
            )
    return None


def _describe_picks(facts: BreakdownFacts) -> str | None:
    side = max(facts.sides, key=lambda side: sum_pick_values(side.received))
    pick_value = sum_pick_values(side.received)
    if not pick_value:
        return None
    return (
        f"Picks make up {pick_value:,} of what {format_clause(side, 'receive')}, and none of that "
        "scores a point before the draft."
    )


def _describe_injuries(facts: BreakdownFacts) -> str | None:
    injured = [asset for asset in _list_all_assets(facts) if has_serious_injury(asset)]
    if not injured:
        return None
    return f"Check the latest news first: {join_words(map(describe_injury, injured))}."


def _describe_unvalued_assets(facts: BreakdownFacts) -> str | None:
    unvalued = [asset for asset in _list_all_assets(facts) if not asset.value]
    if not unvalued:
        return None
    clause = capitalize_first(format_asset_clause(unvalued, "have"))
    return f"{clause} no value yet, so the totals leave that part of the deal to your judgment."
