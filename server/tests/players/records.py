"""Reads the outcome of a refresh."""

from faircatch.players.catalog import get_catalog
from faircatch.players.refresh import refresh_values


def refresh_records(sport):
    refresh_values(sport)
    catalog = get_catalog(sport)
    return {asset_id: catalog.build_record(asset_id) for asset_id in catalog.assets_by_id}


def get_best_id(records, field="base_value"):
    return max(records, key=lambda asset_id: records[asset_id][field])
