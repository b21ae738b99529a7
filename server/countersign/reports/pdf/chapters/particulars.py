from countersign.core.dates import format_date
from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.formatting import (
    format_date_range,
    format_timestamp,
    join_values,
)
from countersign.reports.pdf.logbook import Faculty, Logbook
from countersign.reports.pdf.page import Frame, QrLink
from countersign.reports.pdf.table import Column, Row, add_table

COLUMNS = (Column("", 3), Column("", 7))
QR_SIZE = 84
QR_CAPTION_FRAME = Frame(styles.CONTENT_LEFT + QR_SIZE + 18, styles.CONTENT_WIDTH - QR_SIZE - 18)


def add_particulars(chapter: Chapter, logbook: Logbook) -> None:
    particulars = logbook.particulars
    values = {
        "Name": particulars.full_name,
        "Registration number": particulars.registration_no,
        "Course": particulars.course,
        "Batch": str(particulars.batch_year),
        "College": join_values(particulars.college, particulars.college_state, separator=", "),
        "Department": particulars.department,
        "Date of admission": format_date(particulars.admission_date),
        "End of course": format_date(particulars.course_end_date),
        "Guide": format_faculty(particulars.guide),
        "Co-guides": "\n".join(map(format_faculty, particulars.co_guides)),
        "Head of Department": format_faculty(particulars.hod),
        "Email": particulars.email,
        "Mobile": particulars.mobile,
        "Period of this logbook": format_date_range(logbook.start_date, logbook.end_date),
    }
    rows: list[Row] = [
        ([(label, styles.BODY_MUTED)], [(value, styles.BODY)])
        for label, value in values.items()
        if value
    ]
    chapter.add_title()
    add_table(chapter, COLUMNS, rows)
    add_authenticity(chapter, logbook)


def format_faculty(faculty: Faculty | None) -> str:
    if faculty is None:
        return "Not yet assigned"
    return join_values(faculty.name, faculty.designation, separator=", ")


def add_authenticity(chapter: Chapter, logbook: Logbook) -> None:
    chapter.add_space(12)
    chapter.add_heading("Authenticity")
    url = logbook.authenticity_url
    chapter.page.qr_links.append(QrLink(url, styles.CONTENT_LEFT, chapter.cursor + 4, QR_SIZE))
    chapter.add_paragraph(
        f"Exported from Countersign on {format_timestamp(logbook.exported_at)}.\n"
        "Scan the code or open the address below to confirm the college, the export time and the "
        "number of verified entries, and to see whether any entry has since been reopened. "
        "No sign-in is needed.",
        styles.BODY,
        QR_CAPTION_FRAME,
    )
    chapter.add_paragraph(url, styles.CAPTION, QR_CAPTION_FRAME)
