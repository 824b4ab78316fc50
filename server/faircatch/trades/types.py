"""A trade with the evaluation that the app computed for it."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from pydantic import TypeAdapter

from faircatch.valuation.types import LeagueFormat, Sport, Verdict


class ReasonRule(StrEnum):
    VALUE_TOTALS = "value_totals"
    CONSOLIDATION = "consolidation"
    SUPERFLEX = "superflex"
    TE_PREMIUM = "te_premium"
    PPR = "ppr"
    AGE = "age"
    REST_OF_SEASON = "rest_of_season"
    BEST_ASSET = "best_asset"
    NO_VALUE = "no_value"


@dataclass(frozen=True)
class TradeSide:
    team_key: str
    label: str


@dataclass(frozen=True)
class TradeAsset:
    player_id: str
    name: str
    position: str
    team: str | None
    from_team_key: str
    to_team_key: str
    value_at_eval: int


@dataclass(frozen=True)
class Reason:
    rule: ReasonRule
    text: str
    player_id: str | None
    amount: int


@dataclass(frozen=True)
class Evaluation:
    received_by_team: dict[str, int]
    given_by_team: dict[str, int]
    net_by_team: dict[str, int]
    gap: float
    verdict: Verdict
    winner_team_key: str | None
    reasons: list[Reason]


@dataclass(frozen=True)
class EvaluatedTrade:
    """Stored as JSON, so a field that is added here or in a nested class needs a default."""

    sport: Sport
    format: LeagueFormat
    sides: list[TradeSide]
    assets: list[TradeAsset]
    evaluation: Evaluation

    def to_json(self) -> dict[str, Any]:
        document: dict[str, Any] = _JSON_ADAPTER.dump_python(self, mode="json")
        return document

    @staticmethod
    def from_json(document: dict[str, Any]) -> "EvaluatedTrade":
        return _JSON_ADAPTER.validate_python(document)


_JSON_ADAPTER = TypeAdapter(EvaluatedTrade)
