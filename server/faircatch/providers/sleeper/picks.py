"""Ownership of draft picks. Sleeper lists only the picks that were traded."""

from itertools import product

from faircatch.providers.sleeper.payloads import Draft, League, TradedPick
from faircatch.providers.types import ProviderPick

DRAFT_SEASON_COUNT = 3
STATUSES_BEFORE_DRAFT_END = frozenset({"pre_draft", "drafting"})


def assign_picks(
    league: League, roster_ids: list[int], traded_picks: list[TradedPick], drafts: list[Draft]
) -> dict[int, list[ProviderPick]]:
    """Return each roster's picks in the next three drafts."""
    first_season = league.season + 1 if _is_draft_finished(league, drafts) else league.season
    picks_by_roster_id: dict[int, list[ProviderPick]] = {key: [] for key in roster_ids}
    owner_ids = {
        (pick.season, pick.round, pick.roster_id): pick.owner_id
        for pick in traded_picks
        # A league that shrank keeps the rows of its removed teams.
        if pick.owner_id in picks_by_roster_id
    }
    for season, round_number, roster_id in product(
        range(first_season, first_season + DRAFT_SEASON_COUNT),
        range(1, league.settings.draft_rounds + 1),
        sorted(roster_ids),
    ):
        owner_id = owner_ids.get((season, round_number, roster_id), roster_id)
        picks_by_roster_id[owner_id].append(ProviderPick(season, round_number, str(roster_id)))
    return picks_by_roster_id


def _is_draft_finished(league: League, drafts: list[Draft]) -> bool:
    # The league's status is cached separately from the draft's, and can lag behind it.
    draft_statuses = {draft.status for draft in drafts if draft.season == league.season}
    return league.status not in STATUSES_BEFORE_DRAFT_END or draft_statuses == {"complete"}
