from collections.abc import Sequence

from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import DASH, join_values
from countersign.reports.pdf.logbook import CompetencyProgress, Count
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.styles import BODY, CAPTION, CELL
from countersign.reports.pdf.table import Column, Row, add_table, emphasize_text

COLUMNS = (
    Column("Competency", 205),
    Column("Observed", 50, Alignment.CENTER),
    Column("Assisted", 50, Alignment.CENTER),
    Column("Performed", 52, Alignment.CENTER),
    Column("Sessions", 48, Alignment.CENTER),
    Column("Status", 54),
)
STARTER_SOURCES = ("default", "starter")
SOURCE_LABELS = {
    "curriculum": "Target from the national curriculum",
    **dict.fromkeys(STARTER_SOURCES, "Starter target"),
}
COLLEGE_SOURCE_LABEL = "Target set by the college"


def add_competencies(chapter: Chapter, competencies: Sequence[CompetencyProgress]) -> None:
    chapter.add_heading("Competency progress")
    if competencies:
        complete_count = sum(competency.is_complete for competency in competencies)
        introduction = (
            f"{complete_count:,} of {len(competencies):,} complete. "
            "Each figure shows verified entries against the target."
        )
        if any(competency.count_source in STARTER_SOURCES for competency in competencies):
            introduction += "\nA starter target is a suggestion, not a national requirement."
        chapter.add_paragraph(introduction, BODY)
    rows = [build_row(competency) for competency in competencies]
    add_table(chapter, COLUMNS, rows, "No competencies have been set for this course.")


def get_counts(competency: CompetencyProgress) -> tuple[Count, ...]:
    return competency.observed, competency.assisted, competency.performed, competency.sessions


def format_progress(count: Count) -> str:
    if count.required:
        return f"{count.achieved} / {count.required}"
    return str(count.achieved) if count.achieved else DASH


def build_row(competency: CompetencyProgress) -> Row:
    source = SOURCE_LABELS.get(competency.count_source, COLLEGE_SOURCE_LABEL)
    return (
        [(competency.title, CELL), (join_values(competency.code, source), CAPTION)],
        *map(format_progress, get_counts(competency)),
        emphasize_text("Complete") if competency.is_complete else "Incomplete",
    )
