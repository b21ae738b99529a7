from countersign.core.dates import format_date, format_month, get_month_start
from countersign.core.text import format_count
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import (
    DASH,
    build_signatory_cell,
    format_choice,
    join_values,
)
from countersign.reports.pdf.logbook import SECTION_BY_ENTRY_TYPE, Entry, Logbook, Section
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.styles import BODY, BODY_MUTED, CAPTION, CELL, CELL_STRONG
from countersign.reports.pdf.table import Cell, Column, Row, Table, emphasize_text


def add_academic_sessions(chapter: Chapter, logbook: Logbook) -> None:
    add_entries(chapter, logbook, Section.ACADEMIC_SESSIONS, "Topic", "Participation")


def add_procedures(chapter: Chapter, logbook: Logbook) -> None:
    add_entries(chapter, logbook, Section.PROCEDURES, "Procedure or diagnostic task", "Role")


def add_teaching(chapter: Chapter, logbook: Logbook) -> None:
    add_entries(chapter, logbook, Section.TEACHING, "Topic", "Audience")


def add_entries(
    chapter: Chapter, logbook: Logbook, section: Section, title_heading: str, role_heading: str
) -> None:
    entries = [entry for entry in logbook.entries if SECTION_BY_ENTRY_TYPE[entry.type] is section]
    if not entries:
        chapter.add_paragraph("This section has no verified entries in this period.", BODY_MUTED)
        return

    entry_count = format_count(len(entries), "verified entry", "verified entries")
    chapter.add_paragraph(f"{entry_count}. Scores are out of 5.", BODY)
    columns = (
        Column("No.", 30, Alignment.RIGHT),
        Column("Date", 58),
        Column(title_heading, 183),
        Column(role_heading, 73),
        Column("Verified by", 86),
        Column("Score", 29, Alignment.CENTER),
    )
    table = Table(chapter, columns, notes_column_index=2)
    previous_month = None
    for number, entry in enumerate(entries, start=1):
        month = get_month_start(entry.activity_date)
        group_heading = "" if month == previous_month else format_month(month)
        table.add_row(build_row(number, entry), notes=entry.notes, group_heading=group_heading)
        previous_month = month


def build_row(number: int, entry: Entry) -> Row:
    return (
        [(str(number), CAPTION)],
        format_date(entry.activity_date),
        build_details_cell(entry),
        build_role_cell(entry),
        build_signatory_cell(entry.verifier, entry.verified_on),
        DASH if entry.score is None else emphasize_text(str(entry.score)),
    )


def build_details_cell(entry: Entry) -> Cell:
    references = join_values(
        format_field("Patient", entry.patient_ref),
        format_field("Competency", format_competency(entry)),
    )
    return [
        (entry.title, CELL_STRONG),
        (format_field("Diagnosis", entry.diagnosis), CAPTION),
        (format_field("Citation", entry.citation), CAPTION),
        (references, CAPTION),
    ]


def format_field(label: str, value: str) -> str:
    return f"{label}: {value}" if value else ""


def format_competency(entry: Entry) -> str:
    if entry.competency_code and entry.competency_title == entry.title:
        return entry.competency_code
    return join_values(entry.competency_code, entry.competency_title)


def build_role_cell(entry: Entry) -> Cell:
    return [
        (format_choice(entry.role or entry.participation_type), CELL),
        (entry.audience, CELL),
        (format_choice(entry.supervision_level), CAPTION),
        ("" if entry.type == "teaching" else format_choice(entry.type), CAPTION),
    ]
