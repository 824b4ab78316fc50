"""Sentences about what a trade does to one team's roster."""

from faircatch.ai.facts.assets import sum_pick_values
from faircatch.ai.facts.types import AssetFacts, FitFacts, PositionShift, Setting, SideFacts
from faircatch.ai.rule_based.grammar import (
    capitalize_first,
    choose_variant,
    get_pronouns,
    join_sentences,
    join_words,
)
from faircatch.ai.rule_based.phrases import (
    format_asset_clause,
    format_rank,
    list_assets,
    locate_position,
)
from faircatch.ordinals import format_ordinal
from faircatch.valuation.outlook import Outlook


def describe_fit(side: SideFacts, fit: FitFacts, setting: Setting, index: int) -> str:
    return join_sentences(
        _describe_starters(side, fit, index),
        describe_position_shifts(side, fit, setting, index),
        describe_lineup_change(side, fit, index),
        describe_roster_costs(side, fit),
        _judge_timeline(side, fit, index) if setting.keeps_players else None,
    )


def list_shifts(fit: FitFacts, players: list[AssetFacts]) -> list[PositionShift]:
    """Return the shifts at the positions of `players`, in the order of `players`.

    A shift elsewhere is a side effect of who fills a flex slot, and would mislead.
    """
    return [
        shift
        for player in players
        for shift in fit.position_shifts
        if shift.position in player.eligible_positions
    ]


def describe_position_shifts(
    side: SideFacts, fit: FitFacts, setting: Setting, index: int
) -> str | None:
    """Describe the main rise and the main fall in rank at the traded players' positions."""
    pronoun, _ = get_pronouns(side)
    rises = [shift for shift in list_shifts(fit, side.received) if shift.value_change > 0]
    falls = [shift for shift in list_shifts(fit, side.given) if shift.value_change < 0]
    verbs = (
        choose_variant(index, "climb", "go", "jump", "move up"),
        choose_variant(index, "slip", "drop", "fall"),
    )
    clauses = [
        f"{verb} from {format_rank(shift.rank_before, setting)} to "
        f"{format_rank(shift.rank_after, setting)} {locate_position(shift.position)}"
        for verb, shifts in zip(verbs, (rises[:1], falls[:1]), strict=True)
        for shift in shifts
        if (shift.rank_before - shift.rank_after) * shift.value_change > 0
    ]
    return f"{pronoun.capitalize()} {join_words(clauses, 'but')}." if clauses else None


def describe_lineup_change(side: SideFacts, fit: FitFacts, index: int) -> str | None:
    if not fit.lineup_change:
        return None
    _, possessive = get_pronouns(side)
    amount = f"{abs(fit.lineup_change):,}"
    is_gain = fit.lineup_change > 0
    verb, adjective, sign = (
        ("gains", "stronger", "plus") if is_gain else ("loses", "weaker", "minus")
    )
    sentence = choose_variant(
        index,
        f"{possessive.capitalize()} lineup {verb} {amount}",
        f"The deal leaves {possessive} starters {amount} {adjective}",
        f"All told, the lineup {verb} {amount}",
        f"The net effect on {possessive} starters is {sign} {amount}",
        f"The lineup ends up {amount} {adjective}",
    )
    if fit.power_rank_after == fit.power_rank_before:
        return f"{sentence}."
    ranks = f"{format_ordinal(fit.power_rank_before)} to {format_ordinal(fit.power_rank_after)}"
    return sentence + choose_variant(
        index, f", moving from {ranks} in the power rankings.", f" (power rank {ranks})."
    )


def describe_roster_costs(side: SideFacts, fit: FitFacts) -> str | None:
    pronoun, _ = get_pronouns(side)
    costs = []
    if fit.emptied_slots:
        costs.append(f"have nobody left to start at {join_words(dict.fromkeys(fit.emptied_slots))}")
    if fit.dropped_players:
        costs.append(f"need to cut {list_assets(fit.dropped_players)} to make room")
    return f"{pronoun.capitalize()} would {join_words(costs)}." if costs else None


def _describe_starters(side: SideFacts, fit: FitFacts, index: int) -> str:
    added_ids = {asset.id for asset in fit.added_starters}
    new_starters = [asset for asset in side.received if asset.id in added_ids]
    incoming_ids = {asset.id for asset in side.received}
    promoted = [asset for asset in fit.added_starters if asset.id not in incoming_ids]
    _, possessive = get_pronouns(side)
    if new_starters:
        sentence = choose_variant(
            index,
            f"{format_asset_clause(new_starters, 'start')} right away",
            f"{format_asset_clause(new_starters, 'go')} straight into {possessive} lineup",
        )
    elif fit.removed_starters:
        sentence = f"Nothing coming back replaces {list_assets(fit.removed_starters)} in the lineup"
    else:
        return f"{possessive.capitalize()} lineup does not change, since no starter comes or goes."
    if promoted:
        sentence += f", and {format_asset_clause(promoted, 'come')} off the bench"
    return f"{capitalize_first(sentence)}."


def _judge_timeline(side: SideFacts, fit: FitFacts, index: int) -> str | None:
    change = fit.season_lineup_change
    if fit.outlook is Outlook.CONTENDER and change > 0:
        return (
            f"For a contender, {change:,} more in this season’s lineup is the number that counts."
        )
    if fit.outlook is Outlook.CONTENDER and change < 0:
        return choose_variant(
            index,
            f"It costs this season’s lineup {-change:,}, which a contender will feel.",
            f"Giving up {-change:,} for this season is hard to defend in a title race.",
        )
    if fit.outlook is not Outlook.REBUILDER:
        return None
    if side.received[0].is_aging:
        headliner = side.received[0]
        return f"At {headliner.age}, {headliner.name} is the wrong age for a rebuild."
    pick_change = sum_pick_values(side.received) - sum_pick_values(side.given)
    if pick_change < 0:
        return "A rebuilding team should think twice about giving up picks."
    if pick_change > 0 or side.given[0].is_aging:
        return "Turning present value into future value is what a rebuild is for."
    return None
