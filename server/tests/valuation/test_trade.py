import json
from pathlib import Path

import pytest

from faircatch.schemas import LeagueFormatSchema
from faircatch.valuation.trade import TradeAsset, evaluate_trade
from faircatch.valuation.types import Asset, Sport

CASES = json.loads((Path(__file__).parents[3] / "cases" / "valuation_cases.json").read_bytes())


def parse_trade_asset(record):
    player = record["player"]
    asset = Asset(
        id=player["id"],
        sport=Sport(player["sport"]),
        name=player["name"],
        position=player["position"],
        age=player["age"],
        base_value=player["baseValue"],
        dynasty_value=player["dynastyValue"],
        ros_value=player["rosValue"],
    )
    return TradeAsset(asset, record["fromTeamKey"], record["toTeamKey"])


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_evaluation_matches_the_case_shared_with_the_app(case):
    trade = case["trade"]

    evaluation = evaluate_trade(
        LeagueFormatSchema().load(trade["format"]),
        trade["teamKeys"],
        [parse_trade_asset(record) for record in trade["assets"]],
    )

    assert case["expected"] == {
        "receivedByTeam": evaluation.received_by_team,
        "netByTeam": evaluation.net_by_team,
        "gap": pytest.approx(float(evaluation.gap), abs=1e-6),
        "verdict": evaluation.verdict,
        "winnerTeamKey": evaluation.winner_team_key,
    }
