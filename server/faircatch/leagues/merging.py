"""Copies a provider's league onto a saved one, keeping team IDs and the user's choices."""

from dataclasses import asdict, replace
from uuid import uuid4

from faircatch.database import get_utc_now
from faircatch.leagues.models import League, Team
from faircatch.providers.types import Provider, ProviderLeague, ProviderTeam, ProviderTeamDetails


def merge_provider_league(league: League, fetched_league: ProviderLeague) -> None:
    is_new_season = league.external_id != fetched_league.external_id
    _merge_external_ids(league, fetched_league)
    _merge_format(league, fetched_league)
    league.name = fetched_league.name
    league.season = fetched_league.season
    league.slots = fetched_league.slots
    league.roster_limit = fetched_league.roster_limit
    league.synced_at = get_utc_now()

    saved_teams = {team.external_id: team for team in league.teams}
    league.teams = [
        _merge_team(league.provider, saved_teams.get(fetched_team.external_id), fetched_team, index)
        for index, fetched_team in enumerate(fetched_league.teams)
    ]
    _merge_my_team(league, fetched_league, is_new_season=is_new_season)


def apply_team_details(team: Team, details: ProviderTeamDetails) -> None:
    team.picks = details.picks
    team.players = tuple(
        replace(player, is_reserve=player.provider_id in details.reserve_provider_ids)
        for player in team.players
    )


def _merge_external_ids(league: League, fetched_league: ProviderLeague) -> None:
    known_ids = {*league.former_external_ids, league.external_id}
    if fetched_league.previous_external_id:
        known_ids.add(fetched_league.previous_external_id)
    league.external_id = fetched_league.external_id
    league.former_external_ids = sorted(known_ids - {league.external_id})


def _merge_format(league: League, fetched_league: ProviderLeague) -> None:
    values = asdict(fetched_league.format)
    overrides = {name: getattr(league, name) for name in league.overridden_fields}
    league.format = replace(fetched_league.format, **overrides)
    league.detected_values = {name: values[name] for name in fetched_league.detected_fields}


def _merge_team(
    provider: Provider, saved_team: Team | None, fetched_team: ProviderTeam, sort_index: int
) -> Team:
    team = saved_team or Team(id=uuid4(), external_id=fetched_team.external_id)
    synced_details = None
    if saved_team and provider is Provider.FLEAFLICKER:
        # Fleaflicker's picks and reserves arrive with the next sync. The last ones stay until then.
        reserve_ids = frozenset(item.provider_id for item in saved_team.players if item.is_reserve)
        synced_details = ProviderTeamDetails(reserve_ids, saved_team.picks)

    team.sort_index = sort_index
    team.name = fetched_team.name
    team.manager_name = fetched_team.manager_name
    team.record = fetched_team.record
    team.players = fetched_team.players
    team.picks = fetched_team.picks
    if synced_details:
        apply_team_details(team, synced_details)
    return team


def _merge_my_team(league: League, fetched_league: ProviderLeague, *, is_new_season: bool) -> None:
    if league.my_team_id not in {team.id for team in league.teams}:
        league.my_team_id = None
    owned_team_ids = [
        team.id
        for team, fetched_team in zip(league.teams, fetched_league.teams, strict=True)
        if fetched_team.is_owned_by_user
    ]
    # Yahoo can renumber the teams of a renewed league, so there its own answer prevails.
    is_unknown = league.my_team_id is None or is_new_season
    if owned_team_ids and is_unknown and league.my_team_id not in owned_team_ids:
        league.my_team_id = owned_team_ids[0]
