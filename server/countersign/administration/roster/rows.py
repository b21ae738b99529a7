"""Parses one row of a roster, without the database."""

import re
from dataclasses import dataclass
from datetime import date
from functools import partial

from countersign.accounts.models import UserRole
from countersign.accounts.serializers.fields import BatchYearField, EmailField, MobileField
from countersign.accounts.services.profiles import check_course_dates
from countersign.administration.imports.row_parser import RowParser, parse_keyword
from countersign.administration.roster import columns
from countersign.core.errors import RuleError
from countersign.core.serializers import TitleField
from countersign.core.spreadsheets import values
from countersign.core.spreadsheets.text import get_match_key

ROLES_BY_KEYWORD = {
    **dict.fromkeys(
        ["resident", "juniorresident", "pg", "pgstudent", "postgraduate", "student"],
        UserRole.RESIDENT,
    ),
    **dict.fromkeys(["faculty", "guide", "pgguide", "coguide", "teacher"], UserRole.GUIDE),
    **dict.fromkeys(["hod", "head", "headofdepartment", "headofthedepartment"], UserRole.HOD),
}
RESIDENT_DESIGNATION = re.compile(r"resident|student|trainee|^(pg|[js]r\d?$)|postgraduate")
EMAIL_SEPARATORS = re.compile(r"[,;/ ]+")
MOBILE_FIELD = MobileField()
BATCH_YEAR_FIELD = BatchYearField()

parse_email = EmailField().run_validation
parse_title = TitleField().run_validation


@dataclass(frozen=True)
class Enrolment:
    """The part of a row that only a resident has."""

    course_name: str
    batch_year: int
    admission_date: date
    registration_no: str
    guide_email: str
    co_guide_emails: list[str]


@dataclass(frozen=True)
class Person:
    full_name: str
    email: str
    mobile: str
    role: UserRole
    department_name: str
    designation: str
    enrolment: Enrolment | None


def parse_mobile(text: str) -> str:
    return str(MOBILE_FIELD.run_validation(values.normalize_number(text)))


def parse_batch(text: str) -> int:
    return int(BATCH_YEAR_FIELD.run_validation(values.parse_batch_year(text)))


def parse_emails(text: str) -> list[str]:
    return [parse_email(email) for email in EMAIL_SEPARATORS.split(text) if email]


def parse_role(text: str) -> UserRole:
    return parse_keyword(text, ROLES_BY_KEYWORD, "Resident, Faculty or HOD")


def infer_role(parser: RowParser) -> UserRole | None:
    """Returns the role that the other cells imply. It is never HOD, who reads every logbook."""
    designation_key = get_match_key(parser.get_text(columns.DESIGNATION))
    has_resident_cell = parser.get_text(columns.BATCH) or parser.get_text(columns.GUIDE_EMAIL)
    if has_resident_cell or RESIDENT_DESIGNATION.search(designation_key):
        return UserRole.RESIDENT
    if designation_key:
        return UserRole.GUIDE
    if parser.has_column(columns.BATCH) == parser.has_column(columns.DESIGNATION):
        return None
    return UserRole.RESIDENT if parser.has_column(columns.BATCH) else UserRole.GUIDE


def get_course_name(parser: RowParser) -> str:
    """Joins "MD" and "Paediatrics", unless one of the two cells already contains the other."""
    course, specialty = parser.get_text(columns.COURSE), parser.get_text(columns.SPECIALTY)
    if get_match_key(specialty) in get_match_key(course):
        return course
    if get_match_key(specialty).startswith(get_match_key(course)):
        return specialty
    return f"{course} {specialty}"


def parse_enrolment(parser: RowParser, *, is_date_order_uncertain: bool) -> Enrolment | None:
    parse_date = partial(values.parse_date, is_order_uncertain=is_date_order_uncertain)
    batch_year = parser.parse_required(columns.BATCH, parse_batch)
    admission_date = parser.parse_required(columns.ADMISSION_DATE, parse_date)
    registration_no = parser.parse_required(columns.REGISTRATION_NO, parse_title)
    guide_email = parser.parse_optional(columns.GUIDE_EMAIL, parse_email) or ""
    co_guide_emails = parser.parse_optional(columns.CO_GUIDE_EMAILS, parse_emails) or []
    if not (batch_year and admission_date and registration_no):
        return None
    try:
        check_course_dates(batch_year, admission_date)
    except RuleError as error:
        parser.errors.append(error.message)
    return Enrolment(
        course_name=get_course_name(parser),
        batch_year=batch_year,
        admission_date=admission_date,
        registration_no=registration_no,
        guide_email=guide_email,
        co_guide_emails=sorted(set(co_guide_emails) - {guide_email}),
    )


def parse_person(parser: RowParser, *, is_date_order_uncertain: bool) -> Person | None:
    """Returns None if the row has errors, which are then in `parser.errors`."""
    full_name = parser.parse_required(columns.NAME, parse_title)
    email = parser.parse_required(columns.EMAIL, parse_email)
    if not parser.get_text(columns.EMAIL):
        # Often a subheading or a total, for which further errors would not help.
        return None
    mobile = parser.parse_optional(columns.MOBILE, parse_mobile)
    department_name = parser.parse_required(columns.DEPARTMENT, parse_title)
    inferred_role = None if parser.get_text(columns.ROLE) else infer_role(parser)
    role = inferred_role or parser.parse_required(columns.ROLE, parse_role)

    designation = enrolment = None
    if role == UserRole.RESIDENT:
        enrolment = parse_enrolment(parser, is_date_order_uncertain=is_date_order_uncertain)
    elif role:
        designation = parser.parse_required(columns.DESIGNATION, parse_title)
    if parser.errors or not (full_name and email and role and department_name):
        return None
    return Person(
        full_name, email, mobile or "", role, department_name, designation or "", enrolment
    )
