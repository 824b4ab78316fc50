"""Builds the inputs of `LeagueSchema` and `LeagueSummarySchema`."""

from typing import Any

from faircatch.leagues.models import League
from faircatch.leagues.rosters import ResolvedTeam, RosterEntry, halve_value, resolve_teams
from faircatch.leagues.schemas import LeagueSummarySchema
from faircatch.players.catalog import PlayerCatalog, get_catalog
from faircatch.schemas import get_field_values

STORED_FIELD_NAMES = LeagueSummarySchema().fields.keys() - {"team_count", "my_team_rank"}
TREND_FIELD_NAMES = ("trend_30d", "dynasty_trend_30d")


def build_league_summary(
    league: League, team_count: int, my_team_rank: int | None
) -> dict[str, Any]:
    stored_values = {name: getattr(league, name) for name in STORED_FIELD_NAMES}
    return {**stored_values, "team_count": team_count, "my_team_rank": my_team_rank}


def build_league_response(league: League) -> dict[str, Any]:
    catalog = get_catalog(league.sport)
    teams = resolve_teams(league, catalog)
    extra_entries = {
        entry.asset.id: entry
        for team in teams
        for entry in (*team.players, *team.picks)
        if entry.asset.id not in catalog.listed_ids
    }
    # Many picks share the record of one generic pick.
    source_ids = {entry.source_id for entry in extra_entries.values() if entry.source_id}
    records = {source_id: catalog.build_record(source_id) for source_id in source_ids}
    my_team_ranks = (team.power_rank for team in league.teams if team.id == league.my_team_id)
    return {
        **build_league_summary(league, league.team_count, next(my_team_ranks, None)),
        "slots": league.slots,
        "roster_limit": league.roster_limit,
        "teams": [_build_team(team) for team in teams],
        "extra_assets": [
            _build_asset(league, entry, catalog, records.get(entry.source_id or "", {}))
            for entry in extra_entries.values()
        ],
    }


def _build_team(resolved: ResolvedTeam) -> dict[str, Any]:
    team = resolved.team
    return {
        "id": team.id,
        "name": team.name,
        "manager_name": team.manager_name,
        "player_ids": [entry.asset.id for entry in resolved.players],
        "reserve_player_ids": [entry.asset.id for entry in resolved.players if entry.is_reserve],
        "pick_ids": [entry.asset.id for entry in resolved.picks],
        "wins": team.wins,
        "losses": team.losses,
        "ties": team.ties,
        "power_rank": team.power_rank,
    }


def _build_asset(
    league: League, entry: RosterEntry, catalog: PlayerCatalog, source_record: dict[str, Any]
) -> dict[str, Any]:
    record: dict[str, Any] = {
        "overall_rank": 0,
        "position_rank": 0,
        "trend_30d": [],
        "dynasty_trend_30d": [],
        "provider_ids": {},
        "updated_at": catalog.updated_at or league.synced_at,
        **source_record,
        **get_field_values(entry.asset),
        "original_team_id": entry.original_team_id,
    }
    if entry.is_two_way_half:
        for name in TREND_FIELD_NAMES:
            record[name] = [halve_value(value) for value in record[name]]
    return record
