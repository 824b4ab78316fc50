"""Small leagues written as text, such as `build_team("a", "QB 5000, RB 3000 IR, 2B/SS 900")`."""

from dataclasses import replace

from benchmarks.insights.leagues import parse_slots
from faircatch.valuation.league_analysis import analyze_league
from faircatch.valuation.types import (
    PICK_POSITION,
    Asset,
    LeagueFormat,
    LeagueSnapshot,
    LeagueType,
    QbFormat,
    Sport,
    TeamSnapshot,
)

DYNASTY_FORMAT = LeagueFormat(LeagueType.DYNASTY, QbFormat.ONE_QB, ppr=1, te_premium=0)


def build_team(team_id, roster_text="", **overrides):
    """Each asset's ID is the team ID, the position and the value: `a:QB:5000`."""
    assets, reserve_ids = [], set()
    for entry in filter(None, roster_text.split(",")):
        position_text, value, *reserve_marker = entry.split()
        positions = tuple(position_text.split("/"))
        asset_id = f"{team_id}:{position_text}:{value}"
        assets.append(
            Asset(asset_id, Sport.NFL, asset_id, positions[0], positions, base_value=int(value))
        )
        if reserve_marker:
            reserve_ids.add(asset_id)
    team = TeamSnapshot(
        id=team_id,
        name=team_id,
        players=tuple(asset for asset in assets if asset.position != PICK_POSITION),
        reserve_ids=frozenset(reserve_ids),
        picks=tuple(asset for asset in assets if asset.position == PICK_POSITION),
    )
    return replace(team, **overrides)


def build_snapshot(slot_labels, *teams, sport=Sport.NFL, roster_limit=None):
    return LeagueSnapshot(sport, DYNASTY_FORMAT, parse_slots(slot_labels), roster_limit, teams)


def analyze_rosters(slot_labels, *, sport=Sport.NFL, roster_limit=None, **roster_texts):
    teams = [build_team(team_id, text) for team_id, text in roster_texts.items()]
    snapshot = build_snapshot(slot_labels, *teams, sport=sport, roster_limit=roster_limit)
    return analyze_league(snapshot)
