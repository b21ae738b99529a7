"""A guide's or HOD's decision on one entry."""

from typing import Any
from uuid import UUID

from django.db.models import F

from countersign.accounts.models import Supervision, User
from countersign.core.errors import AccessDeniedError, ConflictError
from countersign.logbook.models import EntryAction, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import NAMED_ENTRIES
from countersign.logbook.services.months import reopen_month
from countersign.notifications.models import NotificationKind
from countersign.notifications.services import send_alerts
from countersign.reviews.services.alerts import (
    build_entry_alert,
    build_month_alert,
    build_verification_alert,
)
from countersign.reviews.services.months import complete_reviewed_months
from countersign.reviews.services.transitions import (
    Decision,
    lock_residents_of_entries,
    record_decision,
)

# An entry once for each faculty member who supervises its resident.
SUPERVISED_ENTRIES = NAMED_ENTRIES.exclude(status=EntryStatus.DRAFT).annotate(
    faculty_id=F("resident__supervisions__faculty_id"),
    is_guide=F("resident__supervisions__is_guide"),
    is_hod=F("resident__supervisions__is_hod"),
)


def verify_entry(
    faculty: User, entry_id: UUID, *, revision: int, score: int, **text: str
) -> LogEntry:
    decision = Decision(action=EntryAction.VERIFIED, score=score, **text)
    entry = decide_entry(faculty, entry_id, EntryStatus.SUBMITTED, revision, decision)
    done_months = complete_reviewed_months(faculty, [entry])
    send_alerts([build_verification_alert([entry], done_months, faculty)])
    return entry


def return_entry(
    faculty: User, entry_id: UUID, *, revision: int, comment: str, **content: Any
) -> LogEntry:
    decision = Decision(action=EntryAction.RETURNED, reason=comment, comment=comment, **content)
    entry = decide_entry(faculty, entry_id, EntryStatus.SUBMITTED, revision, decision)
    send_return_alert(entry, faculty, verb="returned")
    if done_months := complete_reviewed_months(faculty, [entry]):
        send_alerts([build_month_alert(done_months, faculty)])
    return entry


def reopen_entry(hod: User, entry_id: UUID, *, revision: int, reason: str) -> LogEntry:
    decision = Decision(action=EntryAction.REOPENED, reason=reason)
    entry = decide_entry(hod, entry_id, EntryStatus.VERIFIED, revision, decision)
    reopen_month(entry, hod)
    send_return_alert(entry, hod, verb="reopened")
    return entry


def decide_entry(
    faculty: User, entry_id: UUID, expected_status: EntryStatus, revision: int, decision: Decision
) -> LogEntry:
    lock_residents_of_entries([entry_id])
    entry = SUPERVISED_ENTRIES.get(id=entry_id, faculty_id=faculty.id)
    supervision = Supervision(is_guide=entry.is_guide, is_hod=entry.is_hod)
    if not supervision.can_decide:
        raise AccessDeniedError("Only the guide or the head of department can decide on an entry.")
    check_entry_state(entry, expected_status, revision)
    record_decision(faculty, supervision.role_label, [entry], decision)
    return entry


def check_entry_state(entry: LogEntry, expected_status: EntryStatus, revision: int) -> None:
    if entry.status == expected_status:
        if entry.revision != revision:
            message = "This entry changed after you opened it. Read it again before you decide."
            raise ConflictError(message, code="stale_revision")
    elif entry.status == EntryStatus.VERIFIED:
        message = f"{entry.verifier_name} has already verified this entry."
        raise ConflictError(message, code="entry_verified")
    elif entry.withdrawn_at:
        raise ConflictError("The resident has withdrawn this entry.")
    elif entry.status == EntryStatus.RETURNED:
        raise ConflictError("This entry has already been returned to the resident.")
    else:
        raise ConflictError("Only a verified entry can be reopened.")


def send_return_alert(entry: LogEntry, faculty: User, *, verb: str) -> None:
    kind = NotificationKind.ENTRY_RETURNED
    send_alerts([build_entry_alert(entry, faculty, kind=kind, title=f"Entry {verb}", verb=verb)])
