"""Matches providers' players to assets: by provider ID, then Sportradar ID, then name."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from faircatch.providers.normalization import normalize_name
from faircatch.providers.types import Provider, ProviderPlayer
from faircatch.valuation.types import Asset

SPORTRADAR = "sportradar"
DEFENSE_POSITION = "DEF"


@dataclass(frozen=True, slots=True)
class PlayerIndex:
    # Keyed by (the ID's issuer, the ID). The feeds give some IDs to several players.
    assets_by_external_id: Mapping[tuple[str, str], Sequence[Asset]]
    assets_by_name: Mapping[str, Sequence[Asset]]
    defenses_by_team: Mapping[str, Asset]


def build_player_index(players: Iterable[tuple[Asset, Mapping[str, str]]]) -> PlayerIndex:
    """Index (asset, its external IDs by issuer) pairs."""
    assets_by_external_id = defaultdict(list)
    assets_by_name = defaultdict(list)
    defenses_by_team = {}
    for asset, external_ids in players:
        # A manual league's provider ID is the asset ID.
        for key in [*external_ids.items(), (Provider.MANUAL, asset.id)]:
            assets_by_external_id[key].append(asset)
        assets_by_name[normalize_name(asset.name)].append(asset)
        if asset.position == DEFENSE_POSITION and asset.team:
            defenses_by_team[asset.team] = asset
    return PlayerIndex(dict(assets_by_external_id), dict(assets_by_name), defenses_by_team)


def match_players(
    index: PlayerIndex, provider: Provider, players: Iterable[ProviderPlayer]
) -> dict[str, Asset]:
    """Return the asset of each matched `provider_id` among a whole league's `players`.

    Only the halves of a two-way player can share an asset.
    """
    matches: dict[str, Asset] = {}
    name_claims: defaultdict[Asset, list[ProviderPlayer]] = defaultdict(list)
    for player in {player.provider_id: player for player in players}.values():
        asset_by_id = _find_by_id(index, provider, player)
        asset = asset_by_id or _find_by_name(index, player)
        if asset and (asset_by_id or player.is_two_way_half):
            matches[player.provider_id] = asset
        elif asset:
            name_claims[asset].append(player)

    matched_asset_ids = {asset.id for asset in matches.values()}
    for asset, claimants in name_claims.items():
        if len(claimants) > 1:
            claimants = [player for player in claimants if player.team == asset.team]
        if len(claimants) == 1 and asset.id not in matched_asset_ids:
            matches[claimants[0].provider_id] = asset
    return matches


def _find_by_id(index: PlayerIndex, provider: Provider, player: ProviderPlayer) -> Asset | None:
    for issuer, external_id in [
        (provider, player.provider_id),
        (provider, player.athlete_id),
        (SPORTRADAR, player.sportradar_id),
    ]:
        candidates = index.assets_by_external_id.get((issuer, external_id or ""), ())
        if external_id and len(candidates) == 1:
            return candidates[0]
    return None


def _find_by_name(index: PlayerIndex, player: ProviderPlayer) -> Asset | None:
    # Providers name a defense by its city, its nickname or both.
    if DEFENSE_POSITION in player.positions:
        return index.defenses_by_team.get(player.team or "")
    if not player.name:
        return None
    namesakes = index.assets_by_name.get(normalize_name(player.name), ())
    candidates = [
        asset
        for asset in namesakes
        if not {asset.position, *asset.eligible_positions}.isdisjoint(player.positions)
    ]
    if len(candidates) != 1:
        # The team breaks a tie, and also identifies a player whose position providers dispute.
        candidates = [
            asset for asset in candidates or namesakes if player.team and asset.team == player.team
        ]
    return candidates[0] if len(candidates) == 1 else None
