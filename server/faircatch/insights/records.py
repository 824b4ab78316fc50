"""Converts analysis results to the inputs of the response schemas."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from faircatch.insights.status import InsightsStatus
from faircatch.schemas import get_field_values
from faircatch.valuation.ideas.explanation import TradeIdea
from faircatch.valuation.league_analysis import TeamAnalysis
from faircatch.valuation.types import Slot


def build_team_record(team: TeamAnalysis, slots: Sequence[Slot]) -> dict[str, Any]:
    roster = team.roster
    return {
        **get_field_values(team),
        "lineup": [
            {"label": slot.label, "player_id": starter and starter.id}
            for slot, starter in zip(slots, roster.lineup, strict=True)
        ],
        "bench_ids": [player.id for player in roster.bench],
        "reserve_ids": [player.id for player in roster.reserves],
        "pick_ids": [pick.id for pick in roster.picks],
        "positions": team.positions.values(),
    }


def build_idea_list_record(league_id: UUID, ideas: Sequence[TradeIdea]) -> dict[str, Any]:
    return {
        "status": InsightsStatus.READY if ideas else InsightsStatus.NO_IDEAS_FOUND,
        "ideas": [{**get_field_values(idea), "league_id": league_id} for idea in ideas],
    }
