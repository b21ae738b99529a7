from countersign.core.text import collapse_whitespace
from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import format_date_range, join_values
from countersign.reports.pdf.logbook import Logbook
from countersign.reports.pdf.page import Alignment, Frame, Page, QrLink, Rectangle, measure_height
from countersign.reports.pdf.wrapping import wrap_text

CENTER = styles.CONTENT_LEFT + styles.CONTENT_WIDTH / 2
TEXT_FRAME = Frame(styles.CONTENT_LEFT + 32, styles.CONTENT_WIDTH - 64, Alignment.CENTER)
RULE_FRAME = Frame(CENTER - 24, 48)
BORDER_TOP = 52
QR_SIZE = 64
# Each block has a fixed area, so a long value takes the first of these styles that fits it.
STYLES_BY_SIZE = (styles.TITLE, styles.HEADING, styles.SMALL_HEADING)


def add_cover(chapter: Chapter, logbook: Logbook) -> None:
    page, particulars = chapter.page, logbook.particulars
    add_double_border(page)

    top = add_fitted_text(page, particulars.college, top=104, max_height=86)
    department = join_values(f"Department of {particulars.department}", particulars.college_state)
    add_centered_text(page, department, styles.BODY, top + 6)

    top = add_centered_text(page, "POSTGRADUATE MEDICAL RESIDENCY", styles.BODY_MUTED, 278)
    top = add_centered_text(page, "Logbook", styles.COVER_TITLE, top)
    add_centered_text(page, particulars.course, styles.HEADING, top + 8)
    page.add_rule(446, 1, frame=RULE_FRAME)

    top = add_centered_text(page, "Submitted by", styles.BODY_MUTED, 488)
    top = add_fitted_text(page, particulars.full_name, top=top + 6, max_height=72)
    details = f"Reg. no. {particulars.registration_no} · Batch of {particulars.batch_year}"
    top = add_centered_text(page, details, styles.BODY, top + 6)
    period = format_date_range(logbook.start_date, logbook.end_date)
    add_centered_text(page, period, styles.BODY, top)

    qr_top = styles.CONTENT_BOTTOM - QR_SIZE - 46
    page.qr_links.append(QrLink(logbook.authenticity_url, CENTER - QR_SIZE / 2, qr_top, QR_SIZE))
    add_centered_text(page, "Scan to check authenticity", styles.CAPTION, qr_top + QR_SIZE + 7)


def add_double_border(page: Page) -> None:
    for inset, thickness in ((0, 1.8), (4.5, 0.5)):
        bounds = Rectangle(
            styles.CONTENT_LEFT + inset,
            BORDER_TOP + inset,
            styles.CONTENT_WIDTH - 2 * inset,
            styles.CONTENT_BOTTOM - BORDER_TOP - 2 * inset,
        )
        page.add_border(bounds, thickness)


def add_centered_text(page: Page, text: str, style: styles.TextStyle, top: float) -> float:
    return page.add_text(collapse_whitespace(text), style, top, TEXT_FRAME)


def add_fitted_text(page: Page, text: str, top: float, max_height: float) -> float:
    for style in STYLES_BY_SIZE:
        lines = wrap_text(collapse_whitespace(text), style, TEXT_FRAME.width)
        if measure_height(lines) <= max_height:
            break
    return page.add_lines(lines, top, TEXT_FRAME)
