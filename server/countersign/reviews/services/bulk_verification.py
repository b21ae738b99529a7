from dataclasses import dataclass
from uuid import UUID

from django.db.models import F

from countersign.accounts.models import User
from countersign.core.errors import AccessDeniedError
from countersign.core.locks import acquire_locks
from countersign.logbook.models import EntryAction, EntryEvent, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import get_readable_entries
from countersign.notifications.services import send_alerts
from countersign.reviews.models import Feedback
from countersign.reviews.services.alerts import build_verification_alert
from countersign.reviews.services.decisions import build_event, build_verification
from countersign.reviews.services.feedback import build_feedback
from countersign.reviews.services.grouping import group_by_resident
from countersign.reviews.services.months import complete_reviewed_months


@dataclass(frozen=True)
class BulkVerificationResult:
    verified_count: int
    done_month_count: int
    changed_entries: list[LogEntry]


def bulk_verify_entries(
    hod: User, revisions_by_id: dict[UUID, int], score: int | None = None
) -> BulkVerificationResult:
    """Verifies each entry that still awaits review at the given revision, and reports the rest."""
    selection = get_readable_entries(hod).filter(id__any=revisions_by_id)
    acquire_locks(selection.values_list("resident_id", flat=True).distinct())
    entries = selection.only("resident", "type", "title", "activity_date", "status", "revision")
    if len(entries) != len(revisions_by_id):
        raise AccessDeniedError

    unchanged_entries, changed_entries = [], []
    for entry in entries:
        if entry.status == EntryStatus.SUBMITTED and entry.revision == revisions_by_id[entry.id]:
            unchanged_entries.append(entry)
        else:
            changed_entries.append(entry)

    LogEntry.objects.filter(id__any=[entry.id for entry in unchanged_entries]).update(
        revision=F("revision") + 1, **build_verification(hod, score)
    )
    record_history(hod, unchanged_entries, score)
    done_months = complete_reviewed_months(hod, unchanged_entries)
    months_by_resident = group_by_resident(done_months)
    send_alerts(
        [
            build_verification_alert(resident_entries, months_by_resident[resident_id], hod)
            for resident_id, resident_entries in group_by_resident(unchanged_entries).items()
        ]
    )
    return BulkVerificationResult(len(unchanged_entries), len(done_months), changed_entries)


def record_history(hod: User, entries: list[LogEntry], score: int | None) -> None:
    supervisions = {supervision.resident_id: supervision for supervision in hod.supervisions.all()}
    events = EntryEvent.objects.bulk_create(
        build_event(supervisions[entry.resident_id], entry, EntryAction.BULK_VERIFIED)
        for entry in entries
    )
    if score is not None:
        Feedback.objects.bulk_create(
            build_feedback(
                supervisions[event.resident_id],
                entry_id=event.entry_id,
                event_id=event.id,
                score=score,
            )
            for event in events
        )
