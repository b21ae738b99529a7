from countersign.core.dates import format_date, format_month
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import join_values
from countersign.reports.pdf.logbook import Logbook, SignOff
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.styles import CAPTION, CELL
from countersign.reports.pdf.table import Cell, Column, Row, add_table, emphasize_text

COLUMNS = (
    Column("Month", 78),
    Column("Verified entries", 77, Alignment.CENTER),
    Column("Signed off by the Guide", 152),
    Column("Verified by the Head of Department", 152),
)


def add_sign_offs(chapter: Chapter, logbook: Logbook) -> None:
    rows: list[Row] = [
        (
            emphasize_text(format_month(record.month)),
            f"{record.verified_entry_count:,}",
            build_sign_off_cell(record.guide),
            build_sign_off_cell(record.hod),
        )
        for record in logbook.monthly_sign_offs
    ]
    add_table(chapter, COLUMNS, rows, "No month has fallen due for sign-off in this period.")


def build_sign_off_cell(sign_off: SignOff | None) -> Cell:
    if sign_off is None:
        return "Pending"
    details = join_values(sign_off.faculty.designation, format_date(sign_off.signed_on))
    return [(sign_off.faculty.name, CELL), (details, CAPTION)]
