"""A guide's or HOD's decision on one entry."""

from typing import Any
from uuid import UUID

from django.utils import timezone

from countersign.accounts.models import Supervision, User
from countersign.accounts.selectors import get_supervision
from countersign.core.errors import AccessDeniedError, ConflictError
from countersign.core.locks import acquire_locks
from countersign.logbook.models import EntryAction, EntryEvent, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import NAMED_ENTRIES
from countersign.logbook.services.months import reopen_month
from countersign.notifications.models import NotificationKind
from countersign.notifications.services import send_alerts
from countersign.reviews.services.alerts import (
    build_entry_alert,
    build_month_alert,
    build_verification_alert,
)
from countersign.reviews.services.feedback import build_feedback
from countersign.reviews.services.months import complete_reviewed_months

ENTRY_RESIDENT_IDS = LogEntry.objects.exclude(status=EntryStatus.DRAFT).values_list(
    "resident_id", flat=True
)
CLEARED_VERIFICATION = {
    "score": None,
    "verified_at": None,
    "verified_by": None,
    "verifier_name": "",
    "verifier_designation": "",
}


def verify_entry(
    faculty: User, entry_id: UUID, *, revision: int, score: int, **text: str
) -> LogEntry:
    entry, supervision = lock_entry(faculty, entry_id)
    check_entry_state(entry, EntryStatus.SUBMITTED, revision)
    save_transition(entry, **build_verification(faculty, score))
    event = build_event(supervision, entry, EntryAction.VERIFIED)
    event.save()
    build_feedback(supervision, entry=entry, event=event, score=score, **text).save()
    done_months = complete_reviewed_months(faculty, [entry])
    send_alerts([build_verification_alert([entry], done_months, faculty)])
    return entry


def return_entry(
    faculty: User, entry_id: UUID, *, revision: int, comment: str, **content: Any
) -> LogEntry:
    entry, supervision = lock_entry(faculty, entry_id)
    check_entry_state(entry, EntryStatus.SUBMITTED, revision)
    save_transition(entry, status=EntryStatus.RETURNED)
    event = build_event(supervision, entry, EntryAction.RETURNED, comment)
    event.save()
    build_feedback(supervision, entry=entry, event=event, comment=comment, **content).save()
    send_return_alert(entry, faculty, verb="returned")
    if done_months := complete_reviewed_months(faculty, [entry]):
        send_alerts([build_month_alert(done_months, faculty)])
    return entry


def reopen_entry(hod: User, entry_id: UUID, *, revision: int, reason: str) -> LogEntry:
    entry, supervision = lock_entry(hod, entry_id)
    check_entry_state(entry, EntryStatus.VERIFIED, revision)
    save_transition(entry, status=EntryStatus.RETURNED, **CLEARED_VERIFICATION)
    build_event(supervision, entry, EntryAction.REOPENED, reason).save()
    reopen_month(entry, hod)
    send_return_alert(entry, hod, verb="reopened")
    return entry


def lock_entry(faculty: User, entry_id: UUID) -> tuple[LogEntry, Supervision]:
    """Takes the resident's lock before reading the entry, so that the state read is current."""
    resident_id = ENTRY_RESIDENT_IDS.get(id=entry_id)
    acquire_locks([resident_id])
    supervision = get_supervision(faculty, resident_id)
    if not supervision.can_decide:
        raise AccessDeniedError("Only the guide or the head of department can decide on an entry.")
    return NAMED_ENTRIES.get(id=entry_id), supervision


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


def build_verification(faculty: User, score: int | None) -> dict[str, Any]:
    return {
        "status": EntryStatus.VERIFIED,
        "score": score,
        "verified_at": timezone.now(),
        "verified_by": faculty,
        "verifier_name": faculty.full_name,
        "verifier_designation": faculty.designation,
    }


def save_transition(entry: LogEntry, **values: Any) -> None:
    for name, value in values.items():
        setattr(entry, name, value)
    entry.revision += 1
    entry.save(update_fields=[*values, "revision", "updated_at"])


def build_event(
    supervision: Supervision, entry: LogEntry, action: EntryAction, reason: str = ""
) -> EntryEvent:
    return EntryEvent(
        entry_id=entry.id,
        resident_id=entry.resident_id,
        action=action,
        actor_id=supervision.faculty_id,
        actor_name=supervision.faculty.full_name,
        actor_role_label=supervision.role_label,
        reason=reason,
    )


def send_return_alert(entry: LogEntry, faculty: User, *, verb: str) -> None:
    kind = NotificationKind.ENTRY_RETURNED
    send_alerts([build_entry_alert(entry, faculty, kind=kind, title=f"Entry {verb}", verb=verb)])
