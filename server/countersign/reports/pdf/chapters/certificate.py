from collections.abc import Sequence

from reportlab.lib.units import mm

from countersign.core.text import collapse_whitespace
from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import format_date_range
from countersign.reports.pdf.logbook import Faculty, Logbook
from countersign.reports.pdf.page import CENTERED_FRAME, Frame, measure_height
from countersign.reports.pdf.shaping import Line
from countersign.reports.pdf.table import Cell, wrap_cell

# A signature space shrinks within these bounds to keep the certificate on one page.
MIN_SIGNATURE_HEIGHT = 28 * mm
MAX_SIGNATURE_HEIGHT = 44 * mm
DATE_LINE_HEIGHT = 25
SIGNATURE_WIDTH = 205
SIGNATURE_FRAMES = (
    Frame(styles.CONTENT_LEFT, SIGNATURE_WIDTH),
    Frame(styles.CONTENT_RIGHT - SIGNATURE_WIDTH, SIGNATURE_WIDTH),
)


def add_certificate(chapter: Chapter, logbook: Logbook) -> None:
    particulars = logbook.particulars
    paragraphs = [
        (particulars.college, styles.HEADING),
        (chapter.title, styles.CERTIFICATE_TITLE),
        ("This is to certify that this logbook is a bona fide record of the work of", styles.PROSE),
        (particulars.full_name, styles.CERTIFICATE_NAME),
        (
            f"registration number {particulars.registration_no},\n"
            f"a postgraduate resident in {particulars.course}\n"
            f"in the Department of {particulars.department} of this college,\n"
            f"from {format_date_range(logbook.start_date, logbook.end_date)}.",
            styles.PROSE,
        ),
        ("Each entry was verified by the member of the faculty named beside it.", styles.PROSE),
    ]
    chapter.add_space(28)
    for text, style in paragraphs:
        chapter.add_paragraph(text, style, CENTERED_FRAME)
        chapter.add_space(6)

    captions = [
        build_caption("Signature of the Resident", Faculty(name=particulars.full_name)),
        build_caption("Signature and seal of the Guide", particulars.guide),
        build_caption("Signature and seal of the Head of Department", particulars.hod),
        build_caption("Signature and seal of the Dean or Principal", None),
    ]
    cells = [wrap_cell(caption, SIGNATURE_FRAMES[0]) for caption in captions]
    rows = [cells[:2], cells[2:]]
    free_height = chapter.remaining_height - sum(map(measure_captions, rows))
    signature_height = min(
        max(free_height // len(rows), MIN_SIGNATURE_HEIGHT), MAX_SIGNATURE_HEIGHT
    )
    for row in rows:
        add_signatures(chapter, row, signature_height)


def build_caption(label: str, signatory: Faculty | None) -> Cell:
    if signatory is None:
        return [(label, styles.CELL_STRONG), ("Name:", styles.BODY_MUTED)]
    return [
        (label, styles.CELL_STRONG),
        (collapse_whitespace(signatory.name), styles.BODY),
        (collapse_whitespace(signatory.designation), styles.CAPTION),
    ]


def measure_captions(captions: Sequence[list[Line]]) -> float:
    return max(map(measure_height, captions)) + DATE_LINE_HEIGHT


def add_signatures(
    chapter: Chapter, captions: Sequence[list[Line]], signature_height: float
) -> None:
    height = signature_height + measure_captions(captions)
    chapter.ensure_space(height)
    rule_top = chapter.cursor + signature_height
    date_top = chapter.cursor + height - styles.BODY_MUTED.leading
    for lines, frame in zip(captions, SIGNATURE_FRAMES, strict=True):
        chapter.page.add_rule(rule_top, 0.5, frame=frame)
        chapter.page.add_lines(lines, rule_top + 5, frame)
        chapter.page.add_text("Date:", styles.BODY_MUTED, date_top, frame)
    chapter.add_space(height)
