"""The user's changes to a league's settings."""

from typing import Any
from uuid import UUID

from faircatch.accounts.models import User
from faircatch.errors import InvalidRequestError
from faircatch.leagues.manual import apply_default_lineup, require_manual
from faircatch.leagues.models import FORMAT_FIELD_NAMES, League
from faircatch.leagues.service import commit_league_change, lock_owned_league
from faircatch.providers.types import Provider
from faircatch.valuation.types import Sport


def update_settings(user: User, league_id: UUID, changes: dict[str, Any]) -> League:
    """Apply `changes`, which holds any of `name`, `my_team_id` and the format fields."""
    league = lock_owned_league(user, league_id)
    if "name" in changes:
        require_manual(league)
        league.name = changes["name"]
    if "my_team_id" in changes:
        _set_my_team(league, changes["my_team_id"])
    for name in FORMAT_FIELD_NAMES:
        if name in changes and changes[name] != getattr(league, name):
            _override_format_field(league, name, changes[name])
    if league.provider is Provider.MANUAL:
        apply_default_lineup(league)
    commit_league_change(league)
    return league


def _set_my_team(league: League, team_id: UUID | None) -> None:
    if team_id is not None and team_id not in {team.id for team in league.teams}:
        raise InvalidRequestError(f"myTeamId {team_id} is not a team of this league.")
    league.my_team_id = team_id


def _override_format_field(league: League, name: str, value: Any) -> None:
    if league.sport is Sport.MLB and name != "league_type":
        raise InvalidRequestError("An MLB league has no format field other than leagueType.")
    setattr(league, name, value)
    overridden_fields = {*league.overridden_fields, name}
    # Choosing the detected value again withdraws the override.
    if league.detected_values.get(name) == value:
        overridden_fields.remove(name)
    league.overridden_fields = sorted(overridden_fields)
