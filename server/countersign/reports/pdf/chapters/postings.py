from collections.abc import Sequence

from countersign.core.dates import count_days, format_date
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.logbook import DrpPosting, Logbook, Period
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.styles import CAPTION, CELL, CELL_STRONG
from countersign.reports.pdf.table import Column, Row, add_table

DATE_COLUMNS = (Column("From", 62), Column("To", 62), Column("Days", 32, Alignment.RIGHT))
DRP_COLUMNS = (
    Column("Facility", 155),
    Column("Supervisor", 90),
    Column("Status", 58),
    *DATE_COLUMNS,
)


def add_postings(chapter: Chapter, logbook: Logbook) -> None:
    chapter.add_heading("Rotations")
    add_periods(chapter, "Unit", logbook.rotations, "No rotations are recorded in this period.")
    chapter.add_heading("District Residency Programme")
    rows = [build_drp_row(posting) for posting in logbook.drp_postings]
    add_table(chapter, DRP_COLUMNS, rows, "No district postings are recorded in this period.")
    chapter.add_heading("Leave")
    add_periods(chapter, "Leave", logbook.leaves, "No leave is recorded in this period.")


def add_periods(
    chapter: Chapter, heading: str, periods: Sequence[Period], empty_message: str
) -> None:
    rows: list[Row] = [
        ([(period.title, CELL_STRONG), (period.notes, CELL)], *build_date_cells(period))
        for period in periods
    ]
    add_table(chapter, (Column(heading, 303), *DATE_COLUMNS), rows, empty_message)


def build_drp_row(posting: DrpPosting) -> Row:
    details = [
        (posting.facility, CELL_STRONG),
        (f"District: {posting.district}", CAPTION),
        (posting.notes, CELL),
    ]
    return details, posting.supervisor_name, posting.status_label, *build_date_cells(posting)


def build_date_cells(period: Period | DrpPosting) -> Row:
    day_count = count_days(period.start_date, period.end_date)
    return format_date(period.start_date), format_date(period.end_date), str(day_count)
