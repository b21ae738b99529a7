from collections.abc import Sequence

from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import collapse_whitespace, format_date_range
from countersign.reports.pdf.logbook import Faculty, Logbook
from countersign.reports.pdf.page import CENTERED_FRAME, Frame, measure_height
from countersign.reports.pdf.table import Cell, wrap_cell

SIGNATURE_HEIGHT = 124  # Room for a signature beside a round seal of 40 mm.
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
            f"registration number {particulars.registration_no}, a postgraduate resident in "
            f"{particulars.course} in the Department of {particulars.department} of this college,\n"
            f"from {format_date_range(logbook.start_date, logbook.end_date)}.",
            styles.PROSE,
        ),
        ("Each entry was verified by the member of the faculty named beside it.", styles.PROSE),
    ]
    chapter.add_space(28)
    for text, style in paragraphs:
        chapter.add_paragraph(text, style, CENTERED_FRAME)
        chapter.add_space(6)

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
    if signatory is None:
        return [(label, styles.CELL_STRONG), ("Name:", styles.BODY_MUTED)]
    return [
        (label, styles.CELL_STRONG),
        (collapse_whitespace(signatory.name), styles.BODY),
        (collapse_whitespace(signatory.designation), styles.CAPTION),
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
