from countersign.accounts.models import OneTimeCode, User
from countersign.accounts.selectors import get_college_id
from countersign.administration.admin_log import record_admin_action
from countersign.administration.notices import Notice, send_notices
from countersign.administration.people.access import check_is_not_last_admin, disable_account
from countersign.administration.people.duties import remove_faculty_assignments
from countersign.administration.people.selectors import PeopleGroup, filter_people
from countersign.core.errors import RuleError
from countersign.core.locks import acquire_locks
from countersign.core.models import AppliedMutation
from countersign.core.row_level_security import bypass_row_level_security
from countersign.core.uploads.storage import delete_files_on_commit
from countersign.logbook.models import LogEntry
from countersign.notifications.models import OutgoingEmail


def close_account(user: User, *, password: str) -> bool:
    """Erases a never-approved account and disables any other. Returns whether it was erased."""
    if not user.check_password(password):
        raise RuleError("This is not your password.", field="password")
    if user.college_id:
        acquire_locks([user.college_id])
    acquire_locks([user.id])
    user.refresh_from_db()
    is_erased = user.approved_at is None
    with bypass_row_level_security():
        if is_erased:
            erase_account(user)
        else:
            disable_own_account(user)
    return is_erased


def erase_account(user: User) -> None:
    """Attachments are the only files, because thesis uploads need an approved account."""
    paths = LogEntry.objects.filter(resident_id=user.id).values_list("attachment_path", flat=True)
    delete_files_on_commit(path for path in paths if path)
    AppliedMutation.objects.filter(user_id=user.id).delete()
    OneTimeCode.objects.filter(email=user.email).delete()
    OutgoingEmail.objects.filter(recipient=user.email).delete()
    User.objects.filter(id=user.id).delete()


def disable_own_account(user: User) -> None:
    check_is_not_last_admin(user)
    vacancies = remove_faculty_assignments(user)
    disable_account(user)
    description = ". ".join([f"{user.full_name} closed their account", *vacancies])
    record_admin_action(user, description)
    admins = filter_people(get_college_id(user), PeopleGroup.ADMINS)
    send_notices(Notice(admins, "An account was closed", f"{description}.", f"/people/{user.id}"))
