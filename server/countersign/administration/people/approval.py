from datetime import datetime
from uuid import UUID

from django.utils import timezone

from countersign.accounts.models import AccountStatus, User, UserRole
from countersign.administration.admin_log import record_admin_action
from countersign.administration.locks import lock_person
from countersign.administration.notices import Notice, send_notices
from countersign.administration.people.duties import promote_to_hod
from countersign.administration.people.links import assign_guide
from countersign.administration.people.selectors import (
    get_department_faculty,
    get_person_department,
)
from countersign.core.errors import ConflictError, RuleError
from countersign.logbook.services.month_creation import create_course_months

APPROVAL_TITLE = "Your account is approved"


def lock_applicant(admin: User, person_id: UUID) -> User:
    applicant = lock_person(admin, person_id)
    if applicant.status != AccountStatus.PENDING_LINK:
        raise ConflictError(f"{applicant.full_name} is no longer waiting for approval.")
    return applicant


def approve_person(
    admin: User,
    person_id: UUID,
    *,
    guide_id: UUID | None = None,
    as_hod: bool = False,
    updated_at: datetime | None = None,
) -> None:
    applicant = lock_applicant(admin, person_id)
    if updated_at and updated_at != applicant.updated_at:
        raise ConflictError(f"{applicant.full_name}’s profile has changed. Check it again.")
    is_resident = applicant.role == UserRole.RESIDENT
    if is_resident and as_hod:
        raise RuleError("A resident can’t head a department.", field="as_hod")
    if guide_id and not is_resident:
        raise RuleError("Only a resident has a guide.", field="guide_id")

    applicant.status = AccountStatus.ACTIVE
    applicant.approved_at = timezone.now()
    applicant.decline_reason = ""
    applicant.save(update_fields=["status", "approved_at", "decline_reason", "updated_at"])
    if is_resident:
        enrol_resident(admin, applicant, guide_id)
    else:
        enrol_faculty(admin, applicant, as_hod)


def enrol_resident(admin: User, resident: User, guide_id: UUID | None) -> None:
    description = f"Approved {resident.full_name} as a resident"
    if guide_id:
        guide = get_department_faculty(get_person_department(resident), guide_id, field="guide_id")
        body = f"{guide.full_name} is your guide. You can now submit entries."
        assign_guide([resident], guide, Notice([resident], APPROVAL_TITLE, body))
        description += f", with {guide.full_name} as guide"
    else:
        body = "You can submit entries once your college’s admin links your guide."
        send_notices(Notice([resident], APPROVAL_TITLE, body))
    create_course_months([resident.resident_profile])
    record_admin_action(admin, description)


def enrol_faculty(admin: User, faculty: User, as_hod: bool) -> None:
    body = f"You are on the faculty of {get_person_department(faculty).name}."
    send_notices(Notice([faculty], APPROVAL_TITLE, body))
    record_admin_action(admin, f"Approved {faculty.full_name} as faculty")
    if as_hod:
        promote_to_hod(admin, faculty)


def decline_person(admin: User, person_id: UUID, *, reason: str) -> None:
    """The applicant keeps their account and drafts. Saving their profile applies again."""
    applicant = lock_applicant(admin, person_id)
    applicant.decline_reason = reason
    applicant.save(update_fields=["decline_reason", "updated_at"])
    body = f"“{reason}” Correct your profile to apply again."
    send_notices(Notice([applicant], "Your profile was not approved", body))
    record_admin_action(admin, f"Declined {applicant.full_name}: “{reason}”")
