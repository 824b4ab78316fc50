"""The message that proposes a trade to the other manager. It claims only what is true for them."""

from faircatch.ai.facts.assets import compute_average_age, sum_pick_values
from faircatch.ai.facts.types import IdeaFacts, Setting
from faircatch.ai.rule_based.grammar import choose_variant, join_sentences
from faircatch.ai.rule_based.phrases import format_asset_clause, list_assets, locate_position
from faircatch.ai.rule_based.roster_fit import list_shifts
from faircatch.valuation.outlook import Outlook

MIN_AGE_DIFFERENCE = 2
MAX_ARGUMENT_COUNT = 3


def write_pitch(idea: IdeaFacts, setting: Setting, index: int) -> str:
    mine, yours = list_assets(idea.user.given), list_assets(idea.user.received)
    offer = choose_variant(
        index,
        f"Hey, would you do {yours} for {mine}?",
        f"Got an idea for you: I send {mine}, you send {yours}.",
        f"Any interest in {mine}? I’d want {yours} back.",
        f"Been looking at our rosters. What about {mine} for {yours}?",
        f"I’m open to moving {mine} if {format_asset_clause(idea.user.received, 'are')} available.",
    )
    arguments = [
        _argue_lineup(idea, index),
        _argue_timeline(idea, setting, index),
        _argue_depth(idea, index),
        _argue_value(idea, index),
    ]
    closing = choose_variant(
        index,
        "Say the word and I’ll send it over.",
        "Happy to tweak it if it’s close.",
        "Let me know.",
        "Open to a counter, too.",
    )
    return join_sentences(offer, *list(filter(None, arguments))[:MAX_ARGUMENT_COUNT], closing)


def _argue_lineup(idea: IdeaFacts, index: int) -> str | None:
    fit = idea.partner_fit
    starters = [asset for asset in idea.partner.received if asset in fit.added_starters]
    if not starters:
        return None
    names = list_assets(starters)
    needs = [
        shift.position
        for shift in list_shifts(fit, starters)
        if shift.was_weakness and shift.value_change > 0
    ]
    if needs:
        location = locate_position(needs[0])
        helpers = [player for player in starters if needs[0] in player.eligible_positions]
        others = [player for player in starters if player not in helpers]
        helper_names = list_assets(helpers)
        sentence = choose_variant(
            index,
            f"You could use help {location}, and {helper_names} would start for you right away.",
            f"{format_asset_clause(helpers, 'give')} you a real upgrade {location}.",
            f"You look a little thin {location}, and {format_asset_clause(helpers, 'help')} there.",
            f"I think {format_asset_clause(helpers, 'are')} what you’re missing {location}.",
        )
        return (
            f"{sentence} {format_asset_clause(others, 'slot')} in as well." if others else sentence
        )
    benched = [asset for asset in fit.removed_starters if asset not in idea.partner.given]
    if benched:
        return f"You’d get to start {names} over {list_assets(benched)}."
    return choose_variant(
        index,
        f"{names} would go straight into your lineup.",
        f"You’d be starting {names} from day one.",
    )


def _argue_timeline(idea: IdeaFacts, setting: Setting, index: int) -> str | None:
    partner, fit = idea.partner, idea.partner_fit
    if not setting.keeps_players:
        return None
    if fit.outlook is Outlook.CONTENDER:
        if fit.season_lineup_change <= 0:
            return None
        return choose_variant(
            index,
            "You’ve got a real shot this year and this makes you better now.",
            "If you’re going for the title, this helps today.",
        )
    if sum_pick_values(partner.received) > sum_pick_values(partner.given):
        return choose_variant(
            index, "You’d add draft capital to build with.", "It stocks you up for the draft."
        )
    age_in, age_out = compute_average_age(partner.received), compute_average_age(partner.given)
    if age_in and age_out and age_out - age_in >= MIN_AGE_DIFFERENCE:
        return choose_variant(
            index,
            f"You get about {age_out - age_in:.0f} years younger in the swap.",
            "It makes you younger, which matters for where your team is headed.",
            f"You’d be buying about {age_out - age_in:.0f} extra years.",
        )
    return None


def _argue_depth(idea: IdeaFacts, index: int) -> str | None:
    fit, headliner = idea.partner_fit, idea.partner.given[0]
    if headliner.is_pick:
        return None
    if headliner not in fit.removed_starters:
        return choose_variant(
            index,
            f"{headliner.name} isn’t even cracking your best lineup.",
            f"You wouldn’t miss {headliner.name} with the starters you have.",
        )
    replacements = [
        asset
        for asset in fit.added_starters
        if asset not in idea.partner.received and asset.position == headliner.position
    ]
    if not replacements:
        return None
    name, location = replacements[0].name, locate_position(headliner.position)
    return choose_variant(
        index,
        f"{name} can take over {location}, so you’re not left short.",
        f"With {name} on your bench, you’re still covered {location}.",
    )


def _argue_value(idea: IdeaFacts, index: int) -> str | None:
    if idea.partner.net_value > 0:
        return choose_variant(
            index,
            "By my numbers you come out ahead on value.",
            "I’m paying a little over value to get it done.",
            "The trade values lean your way.",
        )
    if idea.partner_fit.lineup_change > 0:
        return choose_variant(
            index, "Your starting lineup ends up stronger.", "Your starters come out ahead overall."
        )
    return "It’s dead even on value." if idea.partner.net_value == 0 else None
