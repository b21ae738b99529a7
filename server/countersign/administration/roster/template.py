from countersign.administration.roster import columns
from countersign.core.spreadsheets.columns import Column
from countersign.core.spreadsheets.writer import Sheet, write_workbook
from countersign.curriculum.models import Specialty

HELP_SHEET = "How to fill"
COURSES_SHEET = "Courses"

INSTRUCTIONS = (
    (columns.NAME, "Required.", "Dr. Meera Nair"),
    (columns.EMAIL, "Required. The invitation is sent here.", "meera.nair@example.edu"),
    (columns.MOBILE, "Optional. An Indian number of 10 digits.", "98765 43210"),
    (columns.DEPARTMENT, "Required. A new department is created for you.", "General Surgery"),
    (
        columns.COURSE,
        "See the Courses sheet. Optional if the department has one.",
        "MS General Surgery",
    ),
    (columns.BATCH, "Required for residents. 2023 or later.", "2024 or 2024-25"),
    (columns.ADMISSION_DATE, "Required for residents. Day first.", "25/08/2024"),
    (columns.REGISTRATION_NO, "Required for residents.", "MMC/2021/04512"),
    (columns.GUIDE_EMAIL, "Optional. Faculty of the same department.", "anil.rao@example.edu"),
    (columns.CO_GUIDE_EMAILS, "Optional. Separate several with commas.", "priya@example.edu"),
    (columns.DESIGNATION, "Required for faculty.", "Associate Professor"),
    (columns.ROLE, "Write HOD for the head of each department. Leave the rest empty.", "HOD"),
)


def build_entry_sheet(name: str, sheet_columns: tuple[Column, ...]) -> Sheet:
    header = [column.label for column in sheet_columns]
    return Sheet(name, header, rows=[], column_widths=[26] * len(header))


def build_roster_template() -> bytes:
    """The entry sheets have no example rows, so that none can be imported by mistake."""
    instructions = [(column.label, rule, example) for column, rule, example in INSTRUCTIONS]
    course_names = sorted([specialty.display_name] for specialty in Specialty.objects.all())
    return write_workbook(
        [
            build_entry_sheet("Residents", columns.RESIDENT_COLUMNS),
            build_entry_sheet("Faculty", columns.FACULTY_COLUMNS),
            Sheet(HELP_SHEET, ["Column", "What to write", "Example"], instructions, [22, 66, 28]),
            Sheet(COURSES_SHEET, ["Recognised courses"], course_names, [66]),
        ]
    )
