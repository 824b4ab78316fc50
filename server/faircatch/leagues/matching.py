"""Matches providers' players to assets: by provider ID, then Sportradar ID, then name."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import cached_property

from faircatch.providers.normalization import normalize_name
from faircatch.providers.types import Provider, ProviderPlayer
from faircatch.valuation.types import Asset

SPORTRADAR = "sportradar"
DEFENSE_POSITION = "DEF"


class PlayerIndex:
    """Indexes (asset, its external IDs by issuer) pairs.

    Each lookup table is built on first use: a Sleeper league, for example, needs only one.
    """

    def __init__(self, players: Iterable[tuple[Asset, Mapping[str, str]]]) -> None:
        self._players = list(players)
        self._assets_by_issuer: dict[str, dict[str, Asset | None]] = {}

    def find_asset(self, issuer: str, external_id: str) -> Asset | None:
        """Return None also for an ID that the feeds give to several players."""
        if issuer not in self._assets_by_issuer:
            self._assets_by_issuer[issuer] = self._index_external_ids(issuer)
        return self._assets_by_issuer[issuer].get(external_id)

    @cached_property
    def assets_by_name(self) -> Mapping[str, Sequence[Asset]]:
        assets_by_name = defaultdict(list)
        for asset, _external_ids in self._players:
            assets_by_name[normalize_name(asset.name)].append(asset)
        return dict(assets_by_name)

    @cached_property
    def defenses_by_team(self) -> Mapping[str, Asset]:
        defenses = (asset for asset, _ in self._players if asset.position == DEFENSE_POSITION)
        return {asset.team: asset for asset in defenses if asset.team}

    def _index_external_ids(self, issuer: str) -> dict[str, Asset | None]:
        assets: dict[str, Asset | None] = {}
        for asset, external_ids in self._players:
            # A manual league's provider ID is the asset ID.
            external_id = asset.id if issuer == Provider.MANUAL else external_ids.get(issuer)
            if external_id:
                assets[external_id] = None if external_id in assets else asset
        return assets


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
        if external_id and (asset := index.find_asset(issuer, external_id)):
            return asset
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
