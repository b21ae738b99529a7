from collections import Counter
from collections.abc import Iterable, Sequence

from countersign.core.dates import get_training_year
from countersign.core.text import format_count
from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.chapters.competencies import add_competencies
from countersign.reports.pdf.formatting import DASH, format_choice, format_date_range
from countersign.reports.pdf.logbook import ROLES, SECTION_BY_ENTRY_TYPE, Logbook, Section
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.table import Cell, Column, Row, add_table, emphasize_text


def add_summary(chapter: Chapter, logbook: Logbook) -> None:
    verified = format_count(len(logbook.entries), "verified entry", "verified entries")
    chapter.add_paragraph(
        f"{verified} from {format_date_range(logbook.start_date, logbook.end_date)}.\n"
        f"{describe_awaiting_entries(logbook.awaiting_verification_count)}",
        styles.BODY,
    )
    chapter.add_space(6)
    add_key_figures(chapter, logbook)

    admission_date = logbook.particulars.admission_date
    type_counts: Counter[tuple[str, int]] = Counter()
    role_counts: Counter[tuple[str, int]] = Counter()
    for entry in logbook.entries:
        year = get_training_year(admission_date, entry.activity_date)
        type_counts[entry.type, year] += 1
        role_counts[entry.role, year] += 1
    years = sorted({*get_years_in_range(logbook), *(year for _, year in type_counts)})

    chapter.add_heading("Entries by type and year of training")
    add_totals(chapter, "Type", SECTION_BY_ENTRY_TYPE, years, type_counts)
    chapter.add_heading("Procedures and diagnostics by role")
    add_totals(chapter, "Role", ROLES, years, role_counts)
    add_competencies(chapter, logbook.competencies)


def describe_awaiting_entries(count: int) -> str:
    if count == 0:
        return "No entry in this period awaits verification."
    if count == 1:
        return "1 entry in this period still awaits verification and is not listed or counted."
    return (
        f"{count:,} entries in this period still await verification and are not listed or counted."
    )


def add_key_figures(chapter: Chapter, logbook: Logbook) -> None:
    counts = Counter(SECTION_BY_ENTRY_TYPE[entry.type] for entry in logbook.entries)
    scores = [entry.score for entry in logbook.entries if entry.score is not None]
    figures = {
        "Procedures and diagnostics": f"{counts[Section.PROCEDURES]:,}",
        "Academic sessions": f"{counts[Section.ACADEMIC_SESSIONS]:,}",
        "Teaching sessions": f"{counts[Section.TEACHING]:,}",
        "Mean score out of 5": f"{sum(scores) / len(scores):.1f}" if scores else DASH,
    }
    row: list[Cell] = [
        [(value, styles.TITLE), (label, styles.CAPTION)] for label, value in figures.items()
    ]
    add_table(chapter, [Column("", 1, Alignment.CENTER)] * len(row), [row])


def get_years_in_range(logbook: Logbook) -> range:
    admission_date = logbook.particulars.admission_date
    end_date = min(logbook.end_date, logbook.particulars.course_end_date)
    first_year = get_training_year(admission_date, logbook.start_date)
    return range(first_year, get_training_year(admission_date, end_date) + 1)


def add_totals(
    chapter: Chapter,
    heading: str,
    choices: Iterable[str],
    years: Sequence[int],
    counts: Counter[tuple[str, int]],
) -> None:
    columns = [
        Column(heading, 3),
        *(Column(f"Year {year}", 1, Alignment.RIGHT) for year in years),
        Column("Total", 1, Alignment.RIGHT),
    ]
    yearly_counts = {choice: [counts[choice, year] for year in years] for choice in choices}
    rows: list[Row] = [
        (format_choice(choice), *(f"{count:,}" for count in row), emphasize_text(f"{sum(row):,}"))
        for choice, row in yearly_counts.items()
    ]
    totals = [sum(column) for column in zip(*yearly_counts.values(), strict=True)]
    total_row = ["Total", *(f"{total:,}" for total in totals), f"{sum(totals):,}"]
    add_table(chapter, columns, [*rows, [emphasize_text(text) for text in total_row]])
