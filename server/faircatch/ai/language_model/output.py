"""Checks a model's reply against the facts, and converts it to a report."""

import re
from collections.abc import Iterator, Mapping
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, ValidationError
from pydantic.alias_generators import to_camel

from faircatch.ai.facts.types import AdvisorFacts, Facts, IdeaFacts, IdeasFacts
from faircatch.ai.language_model.prompt import Vocabulary, parse_figures
from faircatch.ai.report import Report, ReportItem, ReportSection, WriterName, build_report_trade

# Smaller figures are ranks, ages and counts, which a writer may derive.
MIN_CHECKED_FIGURE = 100
ASSET_ID_PATTERN = re.compile(r"\b(?:nfl|mlb|pick):[\w:-]*\w")
LINK_PATTERN = re.compile(r"://|\bwww\.", re.IGNORECASE)

Prose = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=2000, pattern=r"^[^\x00]*$"),
]


class InvalidOutputError(ValueError):
    """The message is sent back to the model with the retry, so it quotes no league text."""


class OutputModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class OutputItem(OutputModel):
    title: Prose
    text: Prose
    tag: Prose | None = Field(default=None, max_length=40)
    team_id: str | None = None
    idea_id: str | None = None
    pitch: Prose | None = None


class OutputSection(OutputModel):
    title: Prose
    paragraphs: list[Prose] = Field(default=[], max_length=20)
    items: list[OutputItem] = Field(default=[], max_length=64)


class Output(OutputModel):
    headline: Prose
    sections: list[OutputSection] = Field(min_length=1, max_length=20)
    player_ids: list[str] = []


def parse_report(content: str, facts: Facts, vocabulary: Vocabulary) -> Report:
    """Raises `InvalidOutputError` unless `content` is a report that stays within the facts."""
    try:
        output = Output.model_validate_json(content)
    except ValidationError:
        raise InvalidOutputError("The reply is not a JSON object of the required shape.") from None
    ideas_by_id = {idea.id: idea for idea in _list_ideas(facts)}
    _check_text(output, vocabulary)
    _check_items(output, vocabulary, ideas_by_id, requires_pitches=isinstance(facts, IdeasFacts))
    sections = [
        ReportSection(
            section.title,
            section.paragraphs,
            [_build_item(item, ideas_by_id) for item in section.items],
        )
        for section in output.sections
    ]
    return Report(WriterName.LANGUAGE_MODEL, output.headline, sections)


def _list_ideas(facts: Facts) -> list[IdeaFacts]:
    if isinstance(facts, AdvisorFacts):
        return facts.ideas + facts.fallback_ideas
    return facts.ideas if isinstance(facts, IdeasFacts) else []


def _list_texts(output: Output) -> Iterator[str]:
    yield output.headline
    for section in output.sections:
        yield section.title
        yield from section.paragraphs
        for item in section.items:
            yield from filter(None, (item.title, item.text, item.tag, item.pitch))


def _check_text(output: Output, vocabulary: Vocabulary) -> None:
    text = "\n".join(_list_texts(output))
    for team_name in sorted(vocabulary.team_names, key=len, reverse=True):
        # The lookarounds keep a team named "1" from being cut out of the figure "1,250".
        text = re.sub(rf"(?<!\w)(?<!\d[,.]){re.escape(team_name)}(?!\w|[,.]\d)", " ", text)
    if not {*output.player_ids, *ASSET_ID_PATTERN.findall(text)} <= vocabulary.ids:
        raise InvalidOutputError("The reply has a player ID that is not in the facts.")
    if LINK_PATTERN.search(text):
        raise InvalidOutputError("The reply has a link.")
    unknown_figures = parse_figures(text) - vocabulary.figures
    if (largest_figure := max(unknown_figures, default=0)) >= MIN_CHECKED_FIGURE:
        raise InvalidOutputError(f"The figure {largest_figure:g} is not in the facts.")


def _check_items(
    output: Output,
    vocabulary: Vocabulary,
    ideas_by_id: Mapping[str, IdeaFacts],
    *,
    requires_pitches: bool,
) -> None:
    if not all(section.paragraphs or section.items for section in output.sections):
        raise InvalidOutputError("A section has neither paragraphs nor items.")
    items = [item for section in output.sections for item in section.items]
    if not {item.team_id for item in items} <= {*vocabulary.team_ids, None}:
        raise InvalidOutputError("The reply has a teamId that is not in the facts.")
    if not {item.idea_id for item in items} <= {*ideas_by_id, None}:
        raise InvalidOutputError("The reply has an ideaId that is not in the facts.")
    if requires_pitches and not set(ideas_by_id) <= {item.idea_id for item in items if item.pitch}:
        raise InvalidOutputError("An idea has no item with its ideaId and a pitch.")


def _build_item(item: OutputItem, ideas_by_id: Mapping[str, IdeaFacts]) -> ReportItem:
    if item.idea_id is None:
        return ReportItem(item.title, item.text, item.tag, item.team_id)
    trade = build_report_trade(ideas_by_id[item.idea_id])
    return ReportItem(item.title, item.text, item.tag, trade.partner_team_id, trade, item.pitch)
