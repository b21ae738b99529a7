"""The entries that await a faculty member, with what a reviewer needs to know about each."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef, Q, QuerySet, prefetch_related_objects
from django.db.models.functions import TruncMonth

from countersign.accounts.course import get_course_year
from countersign.accounts.models import User
from countersign.core.dates import get_month_end, get_month_start
from countersign.logbook.models import EntryEvent, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import get_listed_entries
from countersign.reviews.models import Feedback

# A resident's id, a competency's id and a role.
ProgressKey = tuple[UUID, UUID | None, str | None]


@dataclass(frozen=True)
class ReviewItem:
    entry: LogEntry
    course_year: int
    can_decide: bool
    achieved_count: int
    required_count: int
    return_comment: str


def get_queue_entries(
    faculty: User,
    resident_id: UUID | None = None,
    type: str | None = None,
    month: date | None = None,
) -> QuerySet[LogEntry]:
    """Returns submitted entries, oldest first. A co-guide's feedback ends their part in one."""
    has_own_feedback = Exists(Feedback.objects.filter(entry=OuterRef("id"), faculty=faculty))
    entries = get_listed_entries(faculty, resident_id).filter(
        build_decidable_filter(faculty) | ~has_own_feedback, status=EntryStatus.SUBMITTED
    )
    if type:
        entries = entries.filter(type=type)
    if month:
        entries = entries.filter(
            activity_date__range=(get_month_start(month), get_month_end(month))
        )
    return entries.order_by("activity_date", "created_at", "id")


def build_decidable_filter(faculty: User) -> Q:
    """Matches the records of the residents whose guide or HOD is `faculty`."""
    supervisions = faculty.supervisions.all()
    return Q(resident_id__in=[link.resident_id for link in supervisions if link.can_decide])


def summarize_queue(faculty: User, **filters: Any) -> dict[str, Any]:
    """Counts the entries that match `filters`, and the whole queue by each filter's values."""
    queue = get_queue_entries(faculty)
    matching_entries = get_queue_entries(faculty, **filters) if filters else queue
    residents = queue.values("resident_id", resident_name=F("resident__user__full_name"))
    months = queue.values(month=TruncMonth("activity_date"))
    return {
        **matching_entries.aggregate(
            entry_count=Count("id"),
            decision_count=Count("id", filter=build_decidable_filter(faculty)),
        ),
        "residents": residents.annotate(entry_count=Count("id")).order_by("resident_name"),
        "types": queue.values("type").annotate(entry_count=Count("id")).order_by("type"),
        "months": months.annotate(entry_count=Count("id")).order_by("month"),
    }


def build_review_items(faculty: User, entries: list[LogEntry]) -> list[ReviewItem]:
    prefetch_related_objects(entries, "resident__user", "resident__specialty", "competency")
    supervisions = {link.resident_id: link for link in faculty.supervisions.all()}
    achieved_counts = count_verified_entries(entries)
    return_comments = get_return_comments(entries)
    return [
        ReviewItem(
            entry=entry,
            course_year=get_course_year(entry.resident),
            can_decide=supervisions[entry.resident_id].can_decide,
            achieved_count=achieved_counts[entry.resident_id, entry.competency_id, entry.role],
            required_count=get_required_count(entry),
            return_comment=return_comments.get(entry.id, ""),
        )
        for entry in entries
    ]


def count_verified_entries(entries: list[LogEntry]) -> Counter[ProgressKey]:
    verified_entries = LogEntry.objects.filter(
        resident_id__in={entry.resident_id for entry in entries},
        competency_id__in={entry.competency_id for entry in entries if entry.competency_id},
        status=EntryStatus.VERIFIED,
    )
    groups = verified_entries.values_list("resident_id", "competency_id", "role")
    return Counter({row[:3]: row[3] for row in groups.annotate(entry_count=Count("*"))})


def get_required_count(entry: LogEntry) -> int:
    if entry.competency is None:
        return 0
    return int(getattr(entry.competency, f"required_{entry.role or 'sessions'}"))


def get_return_comments(entries: list[LogEntry]) -> dict[UUID, str]:
    """Maps an entry's id to the reason for its latest return or reopening."""
    events = EntryEvent.objects.filter(entry__in=entries).exclude(reason="")
    return dict(events.order_by("created_at").values_list("entry_id", "reason"))
