"""A guide's or HOD's decision on one entry."""

from typing import Any
from uuid import UUID

from countersign.accounts.models import Supervision, User
from countersign.core.errors import AccessDeniedError, ConflictError
from countersign.core.sql import build_record, fetch_rows, list_columns
from countersign.logbook.models import EntryAction, EntryStatus, LogEntry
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

SELECT_SUPERVISED_ENTRY = f"""
SELECT supervision.is_guide, supervision.is_hod, resident.full_name, item.title,
       {list_columns(LogEntry, "entry")}
FROM logbook_logentry entry
JOIN accounts_supervision supervision ON supervision.resident_id = entry.resident_id
JOIN accounts_user resident ON resident.id = entry.resident_id
LEFT JOIN curriculum_competencyitem item ON item.id = entry.competency_id
WHERE entry.id = %s AND entry.status <> 'draft' AND supervision.faculty_id = %s
"""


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
    entry, supervision = get_supervised_entry(faculty, entry_id)
    if not supervision.can_decide:
        raise AccessDeniedError("Only the guide or the head of department can decide on an entry.")
    check_entry_state(entry, expected_status, revision)
    record_decision(faculty, supervision.role_label, [entry], decision)
    return entry


def get_supervised_entry(faculty: User, entry_id: UUID) -> tuple[LogEntry, Supervision]:
    """Reads a row of NAMED_ENTRIES and the relation of `faculty` to its resident in one query."""
    rows = fetch_rows(SELECT_SUPERVISED_ENTRY, [entry_id, faculty.id])
    if not rows:
        raise AccessDeniedError
    [(is_guide, is_hod, resident_name, competency_title, *values)] = rows
    entry = build_record(LogEntry, values)
    entry.resident_name, entry.competency_title = resident_name, competency_title
    return entry, Supervision(is_guide=is_guide, is_hod=is_hod)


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
