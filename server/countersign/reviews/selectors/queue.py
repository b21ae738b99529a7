"""The entries that await a faculty member, with what a reviewer needs to know about each."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import (
    Count,
    Exists,
    OuterRef,
    Q,
    QuerySet,
)

from countersign.accounts.models import User
from countersign.accounts.selectors import (
    add_resident_names,
    count_by_resident,
    get_decision_rights,
    get_visible_resident_ids,
)
from countersign.core.dates import get_month_end, get_month_start
from countersign.core.expressions import MonthStart
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.reviews.models import Feedback

QUEUE_ENTRIES = LogEntry.objects.filter(status=EntryStatus.SUBMITTED, withdrawn_at=None).order_by(
    "activity_date", "created_at", "id"
)


def get_queue_entries(
    faculty: User,
    resident_id: UUID | None = None,
    type: str | None = None,
    month: date | None = None,
) -> QuerySet[LogEntry]:
    """Returns submitted entries, oldest first. A co-guide's feedback ends their part in one."""
    entries = QUEUE_ENTRIES.filter(resident_id__any=get_visible_resident_ids(faculty, resident_id))
    if not all(get_decision_rights(faculty).values()):
        has_own_feedback = Exists(Feedback.objects.filter(entry=OuterRef("id"), faculty=faculty))
        entries = entries.filter(build_decidable_filter(faculty) | ~has_own_feedback)
    if type:
        entries = entries.filter(type=type)
    if month:
        entries = entries.filter(
            activity_date__range=(get_month_start(month), get_month_end(month))
        )
    return entries


def build_decidable_filter(faculty: User) -> Q:
    """Matches the records of the residents whose guide or HOD is `faculty`."""
    rights = get_decision_rights(faculty)
    return Q(resident_id__any=[resident_id for resident_id in rights if rights[resident_id]])


def summarize_queue(faculty: User, **filters: Any) -> dict[str, Any]:
    """Counts the entries that match `filters`, and the whole queue by each filter's values."""
    queue = get_queue_entries(faculty)
    counts = count_by_resident(queue)
    matches = count_by_resident(get_queue_entries(faculty, **filters)) if filters else counts
    rights = get_decision_rights(faculty)
    months = queue.values(month=MonthStart("activity_date"))
    return {
        "entry_count": sum(matches.values()),
        "decision_count": sum(
            entry_count for resident_id, entry_count in matches.items() if rights[resident_id]
        ),
        "residents": add_resident_names(
            {"resident_id": resident_id, "entry_count": entry_count}
            for resident_id, entry_count in counts.items()
        ),
        "types": queue.values("type").annotate(entry_count=Count("*")).order_by("type"),
        "months": months.annotate(entry_count=Count("*")).order_by("month"),
    }
