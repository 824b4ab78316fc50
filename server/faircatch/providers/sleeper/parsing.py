"""Conversion of Sleeper's responses to the shared league shape."""

from typing import Any

from faircatch.providers.league_builder import (
    build_format,
    detect_qb_format,
    detect_reception_scoring,
    sort_teams,
)
from faircatch.providers.normalization import normalize_positions
from faircatch.providers.sleeper.payloads import Draft, League, Roster, State, TradedPick, User
from faircatch.providers.sleeper.picks import assign_picks
from faircatch.providers.types import (
    Provider,
    ProviderLeague,
    ProviderLeagueSummary,
    ProviderPick,
    ProviderPlayer,
    ProviderTeam,
)
from faircatch.valuation.types import LeagueType, Slot, Sport, TeamRecord

# Type 3 is a guillotine league.
LEAGUE_TYPE_BY_CODE = {
    0: LeagueType.REDRAFT,
    1: LeagueType.KEEPER,
    2: LeagueType.DYNASTY,
    3: LeagueType.REDRAFT,
}
POSITIONS_BY_FLEX_LABEL = {
    "FLEX": ("RB", "WR", "TE"),
    "SUPER_FLEX": ("QB", "RB", "WR", "TE"),
    "WRRB_FLEX": ("RB", "WR"),
    "REC_FLEX": ("WR", "TE"),
    "IDP_FLEX": ("DL", "LB", "DB"),
}
BENCH_LABEL = "BN"
EMPTY_ID = "0"


def build_league(
    league: League,
    users: list[User],
    rosters: tuple[Roster, ...],
    traded_picks: list[TradedPick],
    drafts: list[Draft],
) -> ProviderLeague:
    slots = tuple(_build_slot(label) for label in league.roster_positions if label != BENCH_LABEL)
    detected_values = _detect_format(league, slots)
    users_by_id: dict[str | None, User] = {user.user_id: user for user in users}
    picks = assign_picks(league, [roster.roster_id for roster in rosters], traded_picks, drafts)
    has_previous_season = league.previous_league_id not in {"", EMPTY_ID}
    return ProviderLeague(
        provider=Provider.SLEEPER,
        external_id=league.league_id,
        previous_external_id=league.previous_league_id if has_previous_season else None,
        sport=Sport.NFL,
        name=league.display_name,
        season=league.season,
        format=build_format(detected_values),
        detected_fields=frozenset(detected_values),
        slots=slots,
        roster_limit=len(league.roster_positions) or None,
        teams=sort_teams(
            _build_team(roster, users_by_id.get(roster.owner_id), picks[roster.roster_id])
            for roster in rosters
        ),
    )


def list_active_seasons(state: State) -> list[int]:
    """Return the seasons in which a user's current leagues can be, newest first."""
    seasons = {state.season, state.league_season, state.league_create_season}
    if state.season_type == "off":
        # Sleeper advances its season months before most leagues renew.
        seasons.add(state.season - 1)
    return sorted((season for season in seasons if season), reverse=True)


def build_summaries(leagues: list[League]) -> list[ProviderLeagueSummary]:
    """List each league once, in its newest season."""
    renewed_ids = {league.previous_league_id for league in leagues}
    return [
        ProviderLeagueSummary(
            Provider.SLEEPER,
            league.league_id,
            Sport.NFL,
            league.display_name,
            league.season,
            league.total_rosters,
        )
        for league in leagues
        if league.league_id not in renewed_ids
    ]


def _build_slot(label: str) -> Slot:
    positions = POSITIONS_BY_FLEX_LABEL.get(label) or normalize_positions(Sport.NFL, [label])
    return Slot(label, positions)


def _detect_format(league: League, slots: tuple[Slot, ...]) -> dict[str, Any]:
    detected_values: dict[str, Any] = {}
    if league.settings.type in LEAGUE_TYPE_BY_CODE:
        detected_values["league_type"] = LEAGUE_TYPE_BY_CODE[league.settings.type]
    if slots:
        detected_values["qb_format"] = detect_qb_format(slots)
    if scoring := league.scoring_settings:
        detected_values |= detect_reception_scoring(
            wr_points=scoring.rec + scoring.bonus_rec_wr,
            te_points=scoring.rec + scoring.bonus_rec_te,
        )
    return detected_values


def _build_team(roster: Roster, owner: User | None, picks: list[ProviderPick]) -> ProviderTeam:
    reserve_ids = {*roster.reserve, *roster.taxi}
    chosen_name = (owner.metadata.team_name or owner.display_name) if owner else None
    return ProviderTeam(
        external_id=str(roster.roster_id),
        name=chosen_name or f"Team {roster.roster_id}",
        manager_name=(owner.display_name or None) if owner else None,
        record=TeamRecord(roster.settings.wins, roster.settings.losses, roster.settings.ties),
        players=tuple(
            ProviderPlayer(player_id, is_reserve=player_id in reserve_ids)
            for player_id in dict.fromkeys(roster.players)
            if player_id != EMPTY_ID
        ),
        picks=tuple(picks),
    )
