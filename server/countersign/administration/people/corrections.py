"""An admin's corrections to a profile. None of them removes a logbook record."""

from typing import Any
from uuid import UUID

from countersign.accounts.course import get_default_course_end_date
from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.accounts.services import profiles
from countersign.administration.admin_log import record_admin_action
from countersign.administration.locks import lock_person
from countersign.administration.notices import Notice, send_notices
from countersign.administration.people.access import resend_invitation, reserve_email
from countersign.administration.people.duties import remove_faculty_assignments
from countersign.administration.people.selectors import get_person_department
from countersign.core.dates import format_date
from countersign.core.errors import RuleError
from countersign.logbook.services.month_creation import update_course_months

PLAIN_COURSE_FIELDS = ("batch_year", "admission_date", "course_end_date", "registration_no")


def correct_person(admin: User, person_id: UUID, values: dict[str, Any]) -> None:
    person = lock_person(admin, person_id)
    previous_profile = describe_profile(person)
    is_email_changed = values.get("email", person.email) != person.email
    is_moved = values.get("department_id", person.department_id) != person.department_id

    vacancies = move_to_department(person, values["department_id"]) if is_moved else []
    if is_email_changed:
        change_email(person, values["email"])
    for name in profiles.PERSONAL_FIELDS:
        setattr(person, name, values.get(name, getattr(person, name)))
    if person.role == UserRole.RESIDENT:
        correct_course(person, values, is_moved)

    changes = "; ".join(
        f"{label} from {previous_profile[label] or 'none'} to {value or 'none'}"
        for label, value in describe_profile(person).items()
        if value != previous_profile[label]
    )
    if not changes:
        return
    person.save(update_fields=[*profiles.PERSONAL_FIELDS, "email", "department", "updated_at"])
    record_admin_action(admin, ". ".join([f"Changed {person.full_name}’s {changes}", *vacancies]))
    if is_email_changed:
        resend_invitation(admin, person.id)
    elif person != admin:
        body = f"{admin.full_name} changed your {changes}."
        send_notices(Notice([person], "Your profile was corrected", body))


def describe_profile(person: User) -> dict[str, str]:
    """Maps the label of each correctable field to its value, as the admin log shows them."""
    profile = {
        "name": person.full_name,
        "email": person.email,
        "mobile number": person.mobile,
        "designation": person.designation,
        "department": person.department.name if person.department else "",
    }
    if person.role != UserRole.RESIDENT:
        return profile
    resident = person.resident_profile
    return profile | {
        "specialty": resident.specialty.display_name,
        "batch": str(resident.batch_year),
        "admission date": format_date(resident.admission_date),
        "course end date": format_date(resident.course_end_date),
        "registration number": resident.registration_no,
    }


def change_email(person: User, email: str) -> None:
    # An admin who could redirect the email of an account in use could reset its password.
    if person.has_usable_password():
        raise RuleError("The email can’t change once a password is set.", field="email")
    reserve_email(email)
    person.email = email


def move_to_department(person: User, department_id: UUID) -> list[str]:
    """Ends `person`'s links in the previous department, and describes the resulting vacancies."""
    if person.role == UserRole.ADMIN:
        raise RuleError("An admin has no department.", field="department_id")
    department = profiles.get_department(person.college_id, department_id)
    is_resident = person.role == UserRole.RESIDENT
    vacancies = (
        unlink_guides(person.resident_profile)
        if is_resident
        else remove_faculty_assignments(person)
    )
    person.department = department
    return vacancies


def unlink_guides(resident: ResidentProfile) -> list[str]:
    resident.co_guide_links.all().delete()
    if resident.guide_id is None:
        return []
    resident.guide = None
    return [f"{resident.user.full_name} now has no guide"]


def correct_course(person: User, values: dict[str, Any], is_moved: bool) -> None:
    """Unless given, `course_end_date` moves with its default, so an extension keeps its length."""
    resident = person.resident_profile
    previous_dates = (resident.admission_date, resident.course_end_date)
    previous_default = get_default_course_end_date(resident.admission_date, resident.specialty)
    specialty_id = values.get("specialty_id", resident.specialty_id)
    if is_moved or specialty_id != resident.specialty_id:
        department = get_person_department(person)
        resident.specialty = profiles.get_offered_specialty(department, specialty_id)
    for name in PLAIN_COURSE_FIELDS:
        setattr(resident, name, values.get(name, getattr(resident, name)))
    if "course_end_date" not in values:
        new_default = get_default_course_end_date(resident.admission_date, resident.specialty)
        resident.course_end_date += new_default - previous_default

    profiles.check_course_dates(resident.batch_year, resident.admission_date)
    if resident.course_end_date <= resident.admission_date:
        raise RuleError("The course must end after the admission date.", field="course_end_date")
    resident.save()
    if person.approved_at and (resident.admission_date, resident.course_end_date) != previous_dates:
        update_course_months(resident)
