"""The entries that await a faculty member, with what a reviewer needs to know about each."""

from dataclasses import dataclass
from datetime import date
from typing import Any, TypedDict
from uuid import UUID

from django.db.models import (
    Count,
    Exists,
    OuterRef,
    Prefetch,
    Q,
    QuerySet,
    Subquery,
    Value,
    prefetch_related_objects,
)
from django.db.models.functions import Coalesce, TruncMonth
from django.db.models.lookups import Exact
from django_stubs_ext import WithAnnotations

from countersign.accounts.course import get_course_year
from countersign.accounts.models import ResidentProfile, User
from countersign.accounts.selectors import build_resident_name
from countersign.core.dates import get_month_end, get_month_start
from countersign.core.expressions import build_row_count
from countersign.logbook.models import EntryEvent, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import get_listed_entries
from countersign.reviews.models import Feedback


class ReviewAnnotations(TypedDict):
    achieved_count: int
    return_comment: str | None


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
    entries = get_listed_entries(faculty, resident_id).filter(status=EntryStatus.SUBMITTED)
    if not all(link.can_decide for link in faculty.supervisions.all()):
        has_own_feedback = Exists(Feedback.objects.filter(entry=OuterRef("id"), faculty=faculty))
        entries = entries.filter(build_decidable_filter(faculty) | ~has_own_feedback)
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
    residents = queue.values("resident_id").annotate(entry_count=Count("id"))
    months = queue.values(month=TruncMonth("activity_date"))
    return {
        **matching_entries.aggregate(
            entry_count=Count("id"),
            decision_count=Count("id", filter=build_decidable_filter(faculty)),
        ),
        "residents": residents.annotate(resident_name=build_resident_name()).order_by(
            "resident_name"
        ),
        "types": queue.values("type").annotate(entry_count=Count("id")).order_by("type"),
        "months": months.annotate(entry_count=Count("id")).order_by("month"),
    }


def annotate_for_review(
    entries: QuerySet[LogEntry],
) -> QuerySet[WithAnnotations[LogEntry, ReviewAnnotations]]:
    has_same_role = Exact(Coalesce("role", Value("")), Coalesce(OuterRef("role"), Value("")))
    achievements = LogEntry.objects.filter(
        has_same_role,
        resident_id=OuterRef("resident_id"),
        competency_id=OuterRef("competency_id"),
        status=EntryStatus.VERIFIED,
    )
    returns = EntryEvent.objects.filter(entry_id=OuterRef("id")).exclude(reason="")
    return entries.annotate(
        achieved_count=build_row_count(achievements),
        return_comment=Subquery(returns.order_by("-created_at").values("reason")[:1]),
    )


def build_review_items(
    faculty: User, entries: list[WithAnnotations[LogEntry, ReviewAnnotations]]
) -> list[ReviewItem]:
    profiles = ResidentProfile.objects.select_related("user", "specialty")
    prefetch_related_objects(entries, Prefetch("resident", profiles), "competency")
    residents = {entry.resident for entry in entries}
    course_years = {resident.pk: get_course_year(resident) for resident in residents}
    supervisions = {link.resident_id: link for link in faculty.supervisions.all()}
    return [
        ReviewItem(
            entry=entry,
            course_year=course_years[entry.resident_id],
            can_decide=supervisions[entry.resident_id].can_decide,
            achieved_count=entry.achieved_count,
            required_count=get_required_count(entry),
            return_comment=entry.return_comment or "",
        )
        for entry in entries
    ]


def get_required_count(entry: LogEntry) -> int:
    if entry.competency is None:
        return 0
    return int(getattr(entry.competency, f"required_{entry.role or 'sessions'}"))
