from countersign.core.dates import format_date
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.logbook import Logbook, ThesisItem
from countersign.reports.pdf.page import Alignment
from countersign.reports.pdf.table import Column, Row, add_table, emphasize_text

COLUMNS = (
    Column("Category", 98),
    Column("Title", 192),
    Column("Version", 42, Alignment.CENTER),
    Column("Uploaded", 62),
    Column("Status", 65),
)


def add_thesis(chapter: Chapter, logbook: Logbook) -> None:
    chapter.add_heading("Thesis and research")
    rows = [build_row(item) for item in logbook.thesis_items]
    add_table(chapter, COLUMNS, rows, "No thesis or research work is recorded in this period.")
    chapter.add_heading("Certificates")
    rows = [build_row(item) for item in logbook.certificates]
    add_table(chapter, COLUMNS, rows, "No certificates are recorded in this period.")


def build_row(item: ThesisItem) -> Row:
    return (
        emphasize_text(item.category_label),
        item.title,
        str(item.version),
        format_date(item.uploaded_on),
        item.status_label,
    )
