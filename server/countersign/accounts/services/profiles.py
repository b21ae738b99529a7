from datetime import date
from typing import Any
from uuid import UUID

from countersign.accounts.course import get_default_course_end_date
from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.colleges.models import Department
from countersign.core.dates import get_today
from countersign.core.errors import RuleError
from countersign.core.locks import acquire_locks
from countersign.curriculum.models import Specialty

PERSONAL_FIELDS = ("full_name", "mobile", "designation")
AFFILIATION_FIELDS = ("college_id", "department_id")
COURSE_FIELDS = ("specialty_id", "batch_year", "admission_date", "registration_no")


def get_department(college_id: UUID | None, department_id: UUID) -> Department:
    department = Department.objects.filter(id=department_id).first()
    if department is None or department.college_id != college_id:
        raise RuleError("Choose a department of this college.", field="department_id")
    return department


def get_offered_specialty(department: Department, specialty_id: UUID) -> Specialty:
    specialty = Specialty.objects.filter(id=specialty_id, offerings__department=department).first()
    if specialty is None:
        raise RuleError("Choose a specialty that this department offers.", field="specialty_id")
    return specialty


def save_own_profile(user: User, values: dict[str, Any]) -> None:
    """Before approval a user sets their whole profile; afterwards only `PERSONAL_FIELDS`."""
    acquire_locks([user.id])
    user.refresh_from_db()
    if user.approved_at is None:
        save_application(user, values)
    else:
        check_fields_are_unchanged(user, AFFILIATION_FIELDS, values)
        if user.role == UserRole.RESIDENT:
            check_fields_are_unchanged(user.resident_profile, COURSE_FIELDS, values)
    for name in PERSONAL_FIELDS:
        if name in values:
            setattr(user, name, values[name])
    # A full save would undo a password change that committed since the row was read.
    user.save(update_fields=[*PERSONAL_FIELDS, *AFFILIATION_FIELDS, "decline_reason", "updated_at"])


def check_fields_are_unchanged(
    record: User | ResidentProfile, field_names: tuple[str, ...], values: dict[str, Any]
) -> None:
    for name in field_names:
        if name in values and values[name] != getattr(record, name):
            raise RuleError("Only your college’s admin can change this.", field=name)


def check_fields_are_present(field_names: tuple[str, ...], values: dict[str, Any]) -> None:
    for name in field_names:
        if not values.get(name):
            raise RuleError("This field is required.", field=name)


def save_application(user: User, values: dict[str, Any]) -> None:
    check_fields_are_present(AFFILIATION_FIELDS, values)
    department = get_department(values["college_id"], values["department_id"])
    user.college_id = department.college_id
    user.department = department
    user.decline_reason = ""
    if user.role == UserRole.RESIDENT:
        check_fields_are_present(COURSE_FIELDS, values)
        save_course(user, department, **{name: values[name] for name in COURSE_FIELDS})
    else:
        check_fields_are_present(("designation",), values)


def check_course_dates(batch_year: int, admission_date: date) -> None:
    today = get_today()
    if batch_year > today.year:
        raise RuleError("The batch year can’t be in the future.", field="batch_year")
    if admission_date > today:
        raise RuleError("The admission date can’t be in the future.", field="admission_date")
    if admission_date.year < batch_year:
        message = "The admission date can’t be before the batch year."
        raise RuleError(message, field="admission_date")


def save_course(
    user: User,
    department: Department,
    *,
    specialty_id: UUID,
    batch_year: int,
    admission_date: date,
    registration_no: str,
) -> None:
    check_course_dates(batch_year, admission_date)
    specialty = get_offered_specialty(department, specialty_id)
    user.resident_profile, _ = ResidentProfile.objects.update_or_create(
        user=user,
        defaults={
            "specialty": specialty,
            "batch_year": batch_year,
            "admission_date": admission_date,
            "course_end_date": get_default_course_end_date(admission_date, specialty),
            "registration_no": registration_no,
        },
    )
