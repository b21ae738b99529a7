from dataclasses import dataclass
from uuid import UUID

from countersign.accounts.models import User, UserRole
from countersign.core.errors import AccessDeniedError
from countersign.logbook.models import EntryAction, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import get_readable_entries
from countersign.notifications.services import send_alerts
from countersign.reviews.services.alerts import build_verification_alert
from countersign.reviews.services.grouping import group_by_resident
from countersign.reviews.services.months import complete_reviewed_months
from countersign.reviews.services.transitions import (
    Decision,
    lock_residents_of_entries,
    record_decision,
)


@dataclass(frozen=True)
class BulkVerificationResult:
    verified_count: int
    done_month_count: int
    changed_entries: list[LogEntry]


def bulk_verify_entries(
    hod: User, revisions_by_id: dict[UUID, int], score: int | None = None
) -> BulkVerificationResult:
    """Verifies each entry that still awaits review at the given revision, and reports the rest."""
    lock_residents_of_entries(list(revisions_by_id))
    selection = get_readable_entries(hod).filter(id__any=revisions_by_id)
    entries = selection.only("resident", "type", "title", "activity_date", "status", "revision")
    if len(entries) != len(revisions_by_id):
        raise AccessDeniedError

    unchanged_entries, changed_entries = [], []
    for entry in entries:
        if entry.status == EntryStatus.SUBMITTED and entry.revision == revisions_by_id[entry.id]:
            unchanged_entries.append(entry)
        else:
            changed_entries.append(entry)

    decision = Decision(action=EntryAction.BULK_VERIFIED, score=score)
    record_decision(hod, UserRole.HOD.label, unchanged_entries, decision)
    done_months = complete_reviewed_months(hod, unchanged_entries)
    months_by_resident = group_by_resident(done_months)
    send_alerts(
        [
            build_verification_alert(resident_entries, months_by_resident[resident_id], hod)
            for resident_id, resident_entries in group_by_resident(unchanged_entries).items()
        ]
    )
    return BulkVerificationResult(len(unchanged_entries), len(done_months), changed_entries)
