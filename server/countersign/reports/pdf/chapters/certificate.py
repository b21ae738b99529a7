from collections.abc import Sequence

from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import format_date_range
from countersign.reports.pdf.logbook import Faculty, Logbook
from countersign.reports.pdf.page import CENTERED_FRAME, Frame, measure_height
from countersign.reports.pdf.table import Cell, wrap_cell

SIGNATURE_HEIGHT = 104  # Room for a signature beside a round seal of 35 mm.
SIGNATURE_WIDTH = 205
SIGNATURE_FRAMES = (
    Frame(styles.CONTENT_LEFT, SIGNATURE_WIDTH),
    Frame(styles.CONTENT_RIGHT - SIGNATURE_WIDTH, SIGNATURE_WIDTH),
)


def add_certificate(chapter: Chapter, logbook: Logbook) -> None:
    particulars = logbook.particulars
    chapter.add_space(16)
    chapter.add_paragraph(particulars.college, styles.HEADING, CENTERED_FRAME)
    chapter.add_space(10)
    chapter.add_paragraph(chapter.title, styles.TITLE, CENTERED_FRAME)
    chapter.add_space(14)
    chapter.add_paragraph(
        f"This is to certify that this logbook is a bona fide record of the work done by "
        f"{particulars.full_name}, registration number {particulars.registration_no}, "
        f"a postgraduate resident in {particulars.course}, in the Department of "
        f"{particulars.department} of this college, from "
        f"{format_date_range(logbook.start_date, logbook.end_date)}.",
        styles.PROSE,
    )
    chapter.add_space(4)
    chapter.add_paragraph(
        "Each entry listed was recorded by the resident and verified by the member of the faculty "
        "named beside it.",
        styles.PROSE,
    )
    resident = Faculty(name=particulars.full_name)
    add_signatures(
        chapter,
        [
            build_caption("Signature of the Resident", resident),
            build_caption("Signature and seal of the Guide", particulars.guide),
        ],
    )
    add_signatures(
        chapter,
        [
            build_caption("Signature and seal of the Head of Department", particulars.hod),
            build_caption("Signature and seal of the Dean or Principal", None),
        ],
    )


def build_caption(label: str, signatory: Faculty | None) -> Cell:
    return [
        (label, styles.CELL_STRONG),
        (signatory.name, styles.BODY) if signatory else ("Name:", styles.BODY_MUTED),
        (signatory.designation if signatory else "", styles.CAPTION),
    ]


def add_signatures(chapter: Chapter, captions: Sequence[Cell]) -> None:
    cells = [wrap_cell(caption, SIGNATURE_FRAMES[0]) for caption in captions]
    caption_height = max(map(measure_height, cells)) + 10
    height = SIGNATURE_HEIGHT + caption_height + styles.BODY_MUTED.leading
    chapter.ensure_space(height)
    top = chapter.cursor + SIGNATURE_HEIGHT
    for lines, frame in zip(cells, SIGNATURE_FRAMES, strict=True):
        chapter.page.add_rule(top, 0.5, frame=frame)
        chapter.page.add_lines(lines, top + 5, frame)
        chapter.page.add_text("Date:", styles.BODY_MUTED, top + caption_height, frame)
    chapter.add_space(height)
