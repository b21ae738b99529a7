"""The columns of a roster, with the headings that offices use for them."""

from countersign.core.spreadsheets.columns import Column

PERSON_NOUNS = ("resident", "student", "PG student", "candidate", "faculty", "teacher", "doctor")

NAME = Column(
    "full_name",
    "Name",
    tuple(
        heading
        for noun in PERSON_NOUNS
        for heading in (f"{noun} name", f"Name of {noun}", f"Name of the {noun}")
    ),
    is_required=True,
)
EMAIL = Column("email", "Email", ("Email ID", "Email address", "Mail ID"), is_required=True)
MOBILE = Column(
    "mobile",
    "Mobile",
    tuple(
        f"{noun} {suffix}"
        for noun in ("Mobile", "Mob", "Phone", "Contact")
        for suffix in ("", "no", "number")
    ),
)
ROLE = Column("role", "Role", ("User type", "Resident/Faculty"))
DEPARTMENT = Column("department", "Department", ("Dept", "Deptt", "Department name"))
DESIGNATION = Column("designation", "Designation", ("Post", "Position"))
COURSE = Column("course", "Course", ("Degree", "Course name", "PG course", "Programme"))
SPECIALTY = Column("specialty", "Specialty", ("Speciality", "Subject", "Branch", "Discipline"))
BATCH = Column("batch_year", "Batch", ("Academic year", "Session", "Year of admission"))
ADMISSION_DATE = Column(
    "admission_date",
    "Admission date",
    ("Date of admission", "Date of joining", "Joining date", "DOA", "DOJ"),
)
REGISTRATION_NO = Column(
    "registration_no",
    "Registration number",
    ("Reg no", "Reg number", "Regn no", "Regd no", "Medical council registration no"),
)
GUIDE_EMAIL = Column(
    "guide_email", "Guide email", ("Guide email ID", "Guide's email", "Email of guide")
)
CO_GUIDE_EMAILS = Column(
    "co_guide_emails", "Co-guide emails", ("Co-guide email", "Co-guide email ID")
)

RESIDENT_COLUMNS = (
    NAME,
    EMAIL,
    MOBILE,
    DEPARTMENT,
    COURSE,
    BATCH,
    ADMISSION_DATE,
    REGISTRATION_NO,
    GUIDE_EMAIL,
    CO_GUIDE_EMAILS,
)
FACULTY_COLUMNS = (NAME, EMAIL, MOBILE, DEPARTMENT, DESIGNATION, ROLE)
ROSTER_COLUMNS = (*RESIDENT_COLUMNS, SPECIALTY, DESIGNATION, ROLE)
