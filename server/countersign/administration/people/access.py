"""Invites, disables and enables accounts."""

from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from countersign.accounts.models import AccountStatus, User, UserRole
from countersign.accounts.selectors import get_college_id
from countersign.accounts.services.sessions import end_all_sessions
from countersign.administration.admin_log import record_admin_action
from countersign.administration.invitations import send_invitations
from countersign.administration.locks import lock_college, lock_person
from countersign.administration.notices import Notice, send_notices
from countersign.administration.people.duties import remove_faculty_assignments
from countersign.administration.people.links import move_residents
from countersign.administration.people.selectors import GROUP_FILTERS, PeopleGroup, filter_people
from countersign.colleges.models import College
from countersign.core.errors import ConflictError, RuleError
from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security
from countersign.logbook.services.month_creation import create_course_months


def reserve_email(email: str) -> None:
    """Locks `email` against a concurrent sign-up, and raises a RuleError if an account has it."""
    acquire_locks([email])
    with bypass_row_level_security():
        is_used = User.objects.filter(email=email).exists()
    if is_used:
        raise RuleError("This email already has an account.", field="email")


def create_admin(college: College, *, full_name: str, email: str) -> User:
    reserve_email(email)
    admin = User.objects.create(
        email=email,
        full_name=full_name,
        password=make_password(None),
        role=UserRole.ADMIN,
        status=AccountStatus.ACTIVE,
        approved_at=timezone.now(),
        college=college,
    )
    send_invitations(college, [admin])
    return admin


def invite_admin(admin: User, *, full_name: str, email: str) -> User:
    college = College.objects.get(id=lock_college(admin))
    invited_admin = create_admin(college, full_name=full_name, email=email)
    record_admin_action(admin, f"Invited {full_name} ({email}) as an admin")
    return invited_admin


def resend_invitation(admin: User, person_id: UUID) -> None:
    person = lock_person(admin, person_id)
    if person.has_usable_password():
        raise ConflictError(f"{person.full_name} has already set a password.")
    if person.status == AccountStatus.DISABLED:
        raise ConflictError(f"Enable {person.full_name}’s account first.")
    send_invitations(College.objects.get(id=get_college_id(admin)), [person])
    record_admin_action(admin, f"Sent {person.full_name} a new invitation at {person.email}")


def check_is_not_last_admin(user: User) -> None:
    """An admin who has set no password does not count, because their email may be mistyped."""
    if user.role != UserRole.ADMIN:
        return
    other_admins = filter_people(get_college_id(user), PeopleGroup.ADMINS).exclude(id=user.id)
    if not other_admins.exclude(GROUP_FILTERS[PeopleGroup.INVITED]).exists():
        raise RuleError(
            "This is the college’s last admin. Invite another admin, and try again once they "
            "have set their password.",
            code="last_admin",
        )


def disable_account(user: User) -> None:
    user.status = AccountStatus.DISABLED
    user.save(update_fields=["status", "updated_at"])
    end_all_sessions(user)


def disable_person(admin: User, person_id: UUID, *, successor_id: UUID | None = None) -> None:
    person = lock_person(admin, person_id)
    if person.status == AccountStatus.DISABLED:
        return
    if person.approved_at is None:
        # A disabled applicant could neither apply to another college nor register again.
        raise ConflictError(
            f"{person.full_name} isn’t approved yet. Decline their profile instead."
        )
    check_is_not_last_admin(person)
    if successor_id:
        move_residents(admin, person.id, successor_id=successor_id)
    vacancies = remove_faculty_assignments(person)
    # Logged first, because an admin who disables their own account can no longer write the log.
    record_admin_action(admin, ". ".join([f"Disabled {person.full_name}", *vacancies]))
    disable_account(person)


def enable_person(admin: User, person_id: UUID) -> None:
    person = lock_person(admin, person_id)
    if person.status != AccountStatus.DISABLED:
        return
    person.status = AccountStatus.ACTIVE if person.approved_at else AccountStatus.PENDING_LINK
    person.save(update_fields=["status", "updated_at"])
    if person.approved_at and person.role == UserRole.RESIDENT:
        create_course_months([person.resident_profile])
    send_notices(
        Notice([person], "Your account is enabled", "You can sign in to Countersign again.")
    )
    record_admin_action(admin, f"Enabled {person.full_name}")
