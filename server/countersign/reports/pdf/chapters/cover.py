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
    page.add_text(department, styles.BODY, top + 6, TEXT_FRAME)

    top = page.add_text("POSTGRADUATE MEDICAL RESIDENCY", styles.BODY_MUTED, 278, TEXT_FRAME)
    top = page.add_text("Logbook", styles.COVER_TITLE, top, TEXT_FRAME)
    page.add_text(particulars.course, styles.HEADING, top + 8, TEXT_FRAME)
    page.add_rule(446, 1, frame=RULE_FRAME)

    top = page.add_text("Submitted by", styles.BODY_MUTED, 488, TEXT_FRAME)
    top = add_fitted_text(page, particulars.full_name, top=top + 6, max_height=72)
    details = (
        f"Reg. no. {particulars.registration_no} · Batch of {particulars.batch_year}\n"
        f"{format_date_range(logbook.start_date, logbook.end_date)}"
    )
    page.add_text(details, styles.BODY, top + 6, TEXT_FRAME)

    qr_top = styles.CONTENT_BOTTOM - QR_SIZE - 46
    page.qr_links.append(QrLink(logbook.authenticity_url, CENTER - QR_SIZE / 2, qr_top, QR_SIZE))
    page.add_text("Scan to check authenticity", styles.CAPTION, qr_top + QR_SIZE + 7, TEXT_FRAME)


def add_double_border(page: Page) -> None:
    for inset, thickness in ((0, 1.8), (4.5, 0.5)):
        bounds = Rectangle(
            styles.CONTENT_LEFT + inset,
            BORDER_TOP + inset,
            styles.CONTENT_WIDTH - 2 * inset,
            styles.CONTENT_BOTTOM - BORDER_TOP - 2 * inset,
        )
        page.add_border(bounds, thickness)


def add_fitted_text(page: Page, text: str, top: float, max_height: float) -> float:
    for style in STYLES_BY_SIZE:
        lines = wrap_text(text, style, TEXT_FRAME.width)
        if measure_height(lines) <= max_height:
            break
    return page.add_lines(lines, top, TEXT_FRAME)
