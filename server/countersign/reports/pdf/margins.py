"""The running header and footer."""

from countersign.core.text import collapse_whitespace
from countersign.reports.pdf import styles
from countersign.reports.pdf.logbook import Particulars
from countersign.reports.pdf.page import RIGHT_ALIGNED_FRAME, Alignment, Frame, Page

NAME_FRAME = Frame(width=styles.CONTENT_WIDTH - 190)
REGISTRATION_FRAME = Frame(styles.CONTENT_RIGHT - 180, 180, Alignment.RIGHT)


def add_header(page: Page, particulars: Particulars) -> float:
    """Add the header and return the top of the content area, which a long name moves down."""
    name = collapse_whitespace(particulars.full_name)
    registration = collapse_whitespace(f"Reg. no. {particulars.registration_no}")
    bottom = max(
        page.add_text(name, styles.CAPTION_STRONG, styles.HEADER_TOP, NAME_FRAME),
        page.add_text(registration, styles.CAPTION, styles.HEADER_TOP, REGISTRATION_FRAME),
    )
    if bottom > styles.PAGE_HEIGHT / 2:
        raise ValueError(
            f"full_name ({len(name)} characters) or registration_no "
            f"({len(particulars.registration_no)} characters) is too long for the page header"
        )
    return bottom + 14


def add_footer(page: Page, caption: str, page_number: int, page_count: int) -> None:
    page.add_text(caption, styles.CAPTION, styles.FOOTER_TOP)
    page.add_text(
        f"Page {page_number} of {page_count}",
        styles.CAPTION_STRONG,
        styles.FOOTER_TOP,
        RIGHT_ALIGNED_FRAME,
    )
