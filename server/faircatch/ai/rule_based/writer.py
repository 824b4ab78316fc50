"""Selects the composer for each kind of facts."""

from faircatch.ai.facts.types import AdvisorFacts, BreakdownFacts, Facts, IdeasFacts, OverviewFacts
from faircatch.ai.report import Report, WriterName
from faircatch.ai.rule_based.advisor import write_advisor
from faircatch.ai.rule_based.breakdown import write_breakdown
from faircatch.ai.rule_based.ideas import write_ideas
from faircatch.ai.rule_based.overview import write_overview


class RuleBasedWriter:
    def write_report(self, facts: Facts) -> Report:
        match facts:
            case BreakdownFacts():
                headline, sections = write_breakdown(facts)
            case AdvisorFacts():
                headline, sections = write_advisor(facts)
            case IdeasFacts():
                headline, sections = write_ideas(facts)
            case OverviewFacts():
                headline, sections = write_overview(facts)
        filled_sections = [section for section in sections if section.paragraphs or section.items]
        return Report(WriterName.RULE_BASED, headline, filled_sections)
