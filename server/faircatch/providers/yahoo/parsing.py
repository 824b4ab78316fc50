"""Conversion of Yahoo's responses to the shared league shape."""

from collections import Counter
from typing import Any

from faircatch.providers.league_builder import build_format, detect_qb_format, round_ppr, sort_teams
from faircatch.providers.normalization import normalize_positions, normalize_team
from faircatch.providers.types import (
    Provider,
    ProviderLeague,
    ProviderLeagueSummary,
    ProviderPlayer,
    ProviderTeam,
)
from faircatch.providers.yahoo.payloads import (
    League,
    LeagueMetadata,
    Player,
    Settings,
    Team,
    TeamStandings,
)
from faircatch.valuation.types import QbFormat, Slot, Sport, TeamRecord

SPORT_BY_GAME_CODE = {"nfl": Sport.NFL, "mlb": Sport.MLB}
NFL_RECEPTION_STAT_ID = 11
BENCH_LABEL = "BN"
SUPERFLEX_LABEL = "Q/W/R/T"
# "DL" is the disabled list in older MLB seasons, and a starting slot in the NFL.
RESERVE_LABELS = {
    Sport.NFL: frozenset({"IR", "IR+", "NA"}),
    Sport.MLB: frozenset({"IL", "IL+", "NA", "DL"}),
}
POSITIONS_BY_FLEX_LABEL = {
    "W/R": ("RB", "WR"),
    "W/T": ("WR", "TE"),
    "W/R/T": ("RB", "WR", "TE"),
    SUPERFLEX_LABEL: ("QB", "RB", "WR", "TE"),
    "D": ("DL", "LB", "DB"),
    "CI": ("1B", "3B"),
    "MI": ("2B", "SS"),
    "IF": ("1B", "2B", "3B", "SS"),
    "Util": ("C", "1B", "2B", "3B", "SS", "OF", "DH"),
}
TWO_WAY_NAME_SUFFIXES = ("(Batter)", "(Pitcher)")
HIDDEN_NICKNAMES = frozenset({"", "--hidden--", "-- hidden --"})


def build_league(league: League, teams: tuple[Team, ...]) -> ProviderLeague:
    """Combine `league`, which holds the settings and standings, with the rosters in `teams`."""
    sport = SPORT_BY_GAME_CODE[league.game_code]
    active_labels = [
        row.position
        for row in league.settings.roster_positions
        if row.position not in RESERVE_LABELS[sport]
        for _ in range(row.count)
    ]
    slots = tuple(_build_slot(sport, label) for label in active_labels if label != BENCH_LABEL)
    detected_values = _detect_nfl_format(league.settings, slots) if sport is Sport.NFL else {}
    standings_by_team_id = {team.team_id: team.team_standings for team in league.standings.teams}
    listing_counts = Counter(player.athlete_id for team in teams for player in team.roster.players)
    two_way_ids = {key for key, count in listing_counts.items() if key and count > 1}
    return ProviderLeague(
        provider=Provider.YAHOO,
        external_id=league.league_key,
        previous_external_id=league.previous_key,
        sport=sport,
        name=league.name,
        season=league.season,
        format=build_format(detected_values),
        detected_fields=frozenset(detected_values),
        slots=slots,
        roster_limit=len(active_labels) or None,
        teams=sort_teams(
            _build_team(
                sport, team, standings_by_team_id.get(team.team_id, TeamStandings()), two_way_ids
            )
            for team in teams
        ),
    )


def build_summaries(leagues: list[LeagueMetadata]) -> list[ProviderLeagueSummary]:
    """List each NFL and MLB league once, in its newest season, with the newest first."""
    leagues_by_key = {league.league_key: league for league in leagues}
    return [
        ProviderLeagueSummary(
            Provider.YAHOO,
            league.league_key,
            SPORT_BY_GAME_CODE[league.game_code],
            league.name,
            league.season,
            league.num_teams,
        )
        for league in sorted(leagues_by_key.values(), key=lambda league: -league.season)
        if league.game_code in SPORT_BY_GAME_CODE and league.next_key not in leagues_by_key
    ]


def _build_slot(sport: Sport, label: str) -> Slot:
    return Slot(label, POSITIONS_BY_FLEX_LABEL.get(label) or normalize_positions(sport, [label]))


def _detect_nfl_format(settings: Settings, slots: tuple[Slot, ...]) -> dict[str, Any]:
    """Yahoo's settings say nothing about the league type or a TE premium."""
    # Some Superflex leagues have no QB slot beside the flex.
    has_superflex_slot = any(slot.label == SUPERFLEX_LABEL for slot in slots)
    detected_values: dict[str, Any] = {
        "qb_format": QbFormat.SUPERFLEX if has_superflex_slot else detect_qb_format(slots)
    }
    if settings.stat_modifiers:
        points_by_stat_id = {stat.stat_id: stat.value for stat in settings.stat_modifiers.stats}
        detected_values["ppr"] = round_ppr(points_by_stat_id.get(NFL_RECEPTION_STAT_ID, 0))
    return detected_values


def _build_team(
    sport: Sport, team: Team, standings: TeamStandings, two_way_ids: set[str]
) -> ProviderTeam:
    totals = standings.outcome_totals
    nicknames = (item.nickname for item in team.managers if item.nickname not in HIDDEN_NICKNAMES)
    return ProviderTeam(
        external_id=team.team_id,
        name=team.name or f"Team {team.team_id}",
        manager_name=next(nicknames, None),
        record=TeamRecord(totals.wins, totals.losses, totals.ties, standings.rank),
        players=tuple(_build_player(sport, player, two_way_ids) for player in team.roster.players),
        is_owned_by_user=team.is_owned_by_current_login
        or any(manager.is_current_login for manager in team.managers),
    )


def _build_player(sport: Sport, player: Player, two_way_ids: set[str]) -> ProviderPlayer:
    return ProviderPlayer(
        provider_id=player.player_id,
        name=player.name.full or None,
        # `eligible_positions` is unusable here: it mixes positions with lineup slots.
        positions=normalize_positions(sport, [player.primary_position, player.display_position]),
        team=normalize_team(sport, player.editorial_team_abbr),
        athlete_id=player.athlete_id,
        is_two_way_half=player.name.full.endswith(TWO_WAY_NAME_SUFFIXES)
        or player.athlete_id in two_way_ids,
        is_reserve=player.selected_position.position in RESERVE_LABELS[sport],
    )
