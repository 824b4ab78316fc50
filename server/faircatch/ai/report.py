"""A finished report, and the interface of the writers that produce one."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from faircatch.ai.facts.types import Facts, IdeaFacts


class WriterName(StrEnum):
    RULE_BASED = "rule_based"
    LANGUAGE_MODEL = "language_model"


@dataclass(frozen=True, slots=True)
class ReportTrade:
    partner_team_id: str
    # Asset IDs, from the point of view of the user's team.
    give: list[str]
    get: list[str]


@dataclass(frozen=True, slots=True)
class ReportItem:
    title: str
    text: str
    tag: str | None = None
    team_id: str | None = None
    trade: ReportTrade | None = None
    pitch: str | None = None


@dataclass(frozen=True, slots=True)
class ReportSection:
    title: str
    paragraphs: Sequence[str] = ()
    items: Sequence[ReportItem] = ()


@dataclass(frozen=True, slots=True)
class Report:
    writer: WriterName
    headline: str
    sections: Sequence[ReportSection]


class ReportWriter(Protocol):
    def write_report(self, facts: Facts) -> Report:
        """Turn `facts` into prose. Raises `ReportError` when no valid report results."""


def build_report_trade(idea: IdeaFacts) -> ReportTrade:
    return ReportTrade(
        partner_team_id=idea.partner.team_id,
        give=[asset.id for asset in idea.user.given],
        get=[asset.id for asset in idea.user.received],
    )
