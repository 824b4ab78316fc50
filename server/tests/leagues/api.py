"""Requests and lookups that the league tests share."""

from tests.leagues.provider_routes import SLEEPER_ID
from tests.players.factories import build_player, store_players


def post_import(client, provider="sleeper", external_id=SLEEPER_ID, **body):
    body = {"provider": provider, "externalId": external_id, **body}
    return client.post("/leagues/import", json=body)


def post_refresh(client, league):
    return client.post(f"/leagues/{league['id']}/refresh")


def patch_league(client, league, **changes):
    return client.patch(f"/leagues/{league['id']}", json=changes)


def get_league(client, league):
    return client.get(f"/leagues/{league['id']}").json


def list_leagues(client):
    return client.get("/leagues").json["leagues"]


def list_team_values(league, field_name):
    return [team[field_name] for team in league["teams"]]


def get_extra_asset(league, asset_id):
    [asset] = [asset for asset in league["extraAssets"] if asset["id"] == asset_id]
    return asset


def create_sleeper_players(*values):
    """Store one receiver per value, with Sleeper IDs "1", "2" and so on."""
    return store_players(
        [
            build_player(id=f"nfl:{index}", base_value=value, provider_ids={"sleeper": str(index)})
            for index, value in enumerate(values, start=1)
        ]
    )
