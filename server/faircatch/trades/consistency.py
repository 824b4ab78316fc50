"""Checks that the parts of a trade refer to each other. Values are not recomputed."""

from collections.abc import Iterator

from faircatch.trades.types import Evaluation, TradeAsset, TradeSide


def find_inconsistencies(
    sides: list[TradeSide], assets: list[TradeAsset], evaluation: Evaluation
) -> Iterator[str]:
    """Yield one message for each violated constraint."""
    team_keys = {side.team_key for side in sides}
    asset_ids = {asset.player_id for asset in assets}

    if len(team_keys) != len(sides):
        yield "sides contains a duplicate teamKey."
    if len(asset_ids) != len(assets):
        yield "assets contains a duplicate playerId."
    if any(asset.from_team_key == asset.to_team_key for asset in assets):
        yield "An asset's fromTeamKey equals its toTeamKey."

    team_keys_by_field = {
        "fromTeamKey": {asset.from_team_key for asset in assets},
        "toTeamKey": {asset.to_team_key for asset in assets},
        "receivedByTeam": set(evaluation.received_by_team),
        "givenByTeam": set(evaluation.given_by_team),
        "netByTeam": set(evaluation.net_by_team),
    }
    for field_name, field_team_keys in team_keys_by_field.items():
        if field_team_keys != team_keys:
            yield f"{field_name} must cover every teamKey in sides and no other."

    if evaluation.winner_team_key not in {*team_keys, None}:
        yield "winnerTeamKey is not a teamKey in sides."
    if not {reason.player_id for reason in evaluation.reasons} <= {*asset_ids, None}:
        yield "A reason's playerId is not in assets."
