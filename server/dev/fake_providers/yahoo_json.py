"""The sample leagues in Yahoo's JSON encoding: numbered collections and arrays of fragments."""

from collections import Counter
from dataclasses import replace
from typing import Any

from dev.sample_players import SamplePlayer
from dev.sample_rosters import SampleLeague, SampleTeam, build_teams
from faircatch.valuation.types import Sport

RESERVE_LABEL_BY_SPORT = {Sport.NFL: "IR", Sport.MLB: "IL"}
TWO_WAY_POSITIONS = ("DH", "SP")
CODE_BY_POSITION = {"DH": "Util", "DB": "CB"}


def encode_collection(key: str, items: list[Any]) -> dict[str, Any] | list[Any]:
    if not items:
        return []
    return {**{str(index): {key: item} for index, item in enumerate(items)}, "count": len(items)}


def encode_metadata(league: SampleLeague) -> dict[str, Any]:
    return {
        "league_key": league.external_id,
        "name": league.name,
        "game_code": league.sport.lower(),
        "season": str(league.season),
        "num_teams": len(league.managers),
        "renew": "",
        "renewed": "",
    }


def encode_settings(league: SampleLeague) -> dict[str, Any]:
    counts = Counter(slot.label for slot in league.slots)
    counts.update({"BN": league.bench_size, RESERVE_LABEL_BY_SPORT[league.sport]: 3})
    settings: dict[str, Any] = {
        "roster_positions": [
            {"roster_position": {"position": label, "count": count}}
            for label, count in counts.items()
        ]
    }
    if league.sport is Sport.NFL:
        reception_stat = {"stat_id": 11, "value": str(league.format.ppr)}
        settings["stat_modifiers"] = {"stats": [{"stat": reception_stat}]}
    return {"settings": [settings]}


def encode_standings(league: SampleLeague) -> dict[str, Any]:
    teams = []
    for team in build_teams(league):
        totals = {"wins": str(team.wins), "losses": str(team.losses), "ties": 0}
        standings = {"rank": team.rank, "outcome_totals": totals}
        teams.append([_encode_team(team), {"team_standings": standings}])
    return {"standings": [{"teams": encode_collection("team", teams)}]}


def encode_rosters(league: SampleLeague) -> dict[str, Any]:
    teams = []
    for team in build_teams(league):
        players = [
            _encode_player(listing, player.yahoo_id, is_injured=player in team.injured_players)
            for player in team.players
            for listing in _split_two_way_player(player)
        ]
        roster = {"0": {"players": encode_collection("player", players)}}
        teams.append([_encode_team(team), {"roster": roster}])
    return {"teams": encode_collection("team", teams)}


def _split_two_way_player(player: SamplePlayer) -> list[SamplePlayer]:
    if player.positions != TWO_WAY_POSITIONS:
        return [player]
    return [
        replace(player, name=f"{player.name} (Batter)", positions=("DH",), yahoo_id="1000001"),
        replace(player, name=f"{player.name} (Pitcher)", positions=("SP",), yahoo_id="1000002"),
    ]


def _encode_team(team: SampleTeam) -> list[Any]:
    return [
        {"team_id": str(team.id)},
        {"name": team.name},
        {"is_owned_by_current_login": 1} if team.id == 1 else [],
        {"managers": [{"manager": {"nickname": team.handle, "guid": "--hidden--"}}]},
    ]


def _encode_player(player: SamplePlayer, athlete_id: str, *, is_injured: bool) -> list[Any]:
    codes = [CODE_BY_POSITION.get(position, position) for position in player.positions]
    metadata = [
        {"player_id": player.yahoo_id},
        {"name": {"full": player.name}},
        {"editorial_player_key": f"{player.sport.lower()}.p.{athlete_id}"},
        {"editorial_team_abbr": player.team.title()},
        [],
        {"display_position": ",".join(codes)},
        {"primary_position": codes[0]},
    ]
    slot_label = RESERVE_LABEL_BY_SPORT[player.sport] if is_injured else "BN"
    return [metadata, {"selected_position": [{"coverage_type": "week"}, {"position": slot_label}]}]
