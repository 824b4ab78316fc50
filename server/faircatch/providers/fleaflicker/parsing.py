"""Conversion of Fleaflicker's responses to the shared league shape."""

from typing import Any

from faircatch.providers.fleaflicker.payloads import (
    League,
    LeaguePlayer,
    Lineup,
    Picks,
    ProPlayer,
    Rosters,
    Rules,
    Standings,
    Team,
)
from faircatch.providers.league_builder import (
    build_format,
    detect_qb_format,
    detect_reception_scoring,
    sort_teams,
)
from faircatch.providers.normalization import normalize_positions, normalize_team
from faircatch.providers.types import (
    Provider,
    ProviderLeague,
    ProviderPick,
    ProviderPlayer,
    ProviderTeam,
    ProviderTeamDetails,
)
from faircatch.valuation.types import LeagueType, Slot, Sport, TeamRecord

RECEPTION_CATEGORY_ID = 41
ACTIVE_GROUPS = frozenset({"START", "BENCH"})
# Fleaflicker has no dynasty flag. A league that keeps this share of its rosters is one.
DYNASTY_KEEPER_SHARE = 2 / 3


def build_league(
    sport: Sport, standings: Standings, rules: Rules, rosters: Rosters
) -> ProviderLeague:
    league = standings.league
    slots = tuple(
        Slot(position.label, normalize_positions(sport, position.eligibility or [position.label]))
        for position in league.roster_requirements.positions
        if position.group == "START"
        for _ in range(position.start)
    )
    detected_values: dict[str, Any] = {"league_type": _detect_league_type(league)}
    if sport is Sport.NFL:
        detected_values |= _detect_nfl_format(slots, rules)
    players_by_team_id = {roster.team.id: roster.players for roster in rosters.rosters}
    return ProviderLeague(
        provider=Provider.FLEAFLICKER,
        external_id=league.id,
        previous_external_id=None,
        sport=sport,
        name=league.name or "Fleaflicker league",
        season=standings.season,
        format=build_format(detected_values),
        detected_fields=frozenset(detected_values),
        slots=slots,
        roster_limit=league.roster_requirements.roster_size or None,
        teams=sort_teams(
            _build_team(sport, team, players_by_team_id.get(team.id, ()))
            for division in standings.divisions
            for team in division.teams
        ),
    )


def build_team_details(team_id: str, lineup: Lineup, picks: Picks) -> ProviderTeamDetails:
    owned_picks = (
        ProviderPick(
            pick.season, pick.slot.round, pick.original_owner.id if pick.original_owner else team_id
        )
        for pick in picks.picks
        if not pick.lost
    )
    return ProviderTeamDetails(
        reserve_provider_ids=frozenset(
            slot.league_player.pro_player.id
            for group in lineup.groups
            if group.group not in ACTIVE_GROUPS
            for slot in group.slots
            if slot.league_player
        ),
        picks=tuple(dict.fromkeys(owned_picks)),
    )


def _detect_league_type(league: League) -> LeagueType:
    if league.max_keepers == 0:
        return LeagueType.REDRAFT
    roster_size = league.roster_requirements.roster_size
    if roster_size and league.max_keepers >= DYNASTY_KEEPER_SHARE * roster_size:
        return LeagueType.DYNASTY
    return LeagueType.KEEPER


def _detect_nfl_format(slots: tuple[Slot, ...], rules: Rules) -> dict[str, Any]:
    detected_values: dict[str, Any] = {}
    if slots:
        detected_values["qb_format"] = detect_qb_format(slots)
    if rules.groups:
        detected_values |= detect_reception_scoring(
            wr_points=_sum_reception_points(rules, "WR"),
            te_points=_sum_reception_points(rules, "TE"),
        )
    return detected_values


def _sum_reception_points(rules: Rules, position: str) -> float:
    # Half PPR is written as 1 point for every 2 receptions.
    return sum(
        rule.points.value / (rule.for_every or 1)
        for group in rules.groups
        for rule in group.scoring_rules
        if rule.category.id == RECEPTION_CATEGORY_ID
        and not rule.is_bonus
        and (rule.apply_to_all or position in rule.apply_to)
    )


def _build_team(sport: Sport, team: Team, players: tuple[LeaguePlayer, ...]) -> ProviderTeam:
    record = team.record_overall
    return ProviderTeam(
        external_id=team.id,
        name=team.name or f"Team {team.id}",
        manager_name=next((item.display_name for item in team.owners if item.display_name), None),
        record=TeamRecord(
            record.wins, record.losses, record.ties, team.roto.overall_rank or record.rank
        ),
        players=tuple(_build_player(sport, player.pro_player) for player in players),
    )


def _build_player(sport: Sport, player: ProPlayer) -> ProviderPlayer:
    return ProviderPlayer(
        provider_id=player.id,
        name=player.name_full or None,
        positions=normalize_positions(sport, player.position_eligibility or [player.position]),
        team=normalize_team(sport, player.pro_team_abbreviation),
        # The entries have no type, and Sportradar's is the only kind that can be requested.
        sportradar_id=next((item.id for item in player.external_ids if item.id), None),
    )
