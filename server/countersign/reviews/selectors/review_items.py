"""What a reviewer needs to know about an entry."""

from dataclasses import dataclass
from typing import Any

from django.db.models import F, OuterRef, Subquery

from countersign.accounts.course import calculate_course_year
from countersign.accounts.models import User
from countersign.accounts.selectors import get_decision_rights
from countersign.core.dates import get_today
from countersign.core.expressions import IsNotDistinct, build_row_count
from countersign.curriculum.models import COUNT_FIELDS
from countersign.logbook.models import EntryEvent, EntryStatus, LogEntry
from countersign.logbook.selectors.entries import NAMED_ENTRIES
from countersign.logbook.selectors.progress import SESSIONS

ACHIEVEMENTS = LogEntry.objects.filter(
    IsNotDistinct("role", OuterRef("role")),
    resident_id=OuterRef("resident_id"),
    competency_id=OuterRef("competency_id"),
    status=EntryStatus.VERIFIED,
)
RETURNS = EntryEvent.objects.filter(entry_id=OuterRef("id")).exclude(reason="")
# Named tuples, like ENTRY_ROWS.
REVIEW_ENTRIES = NAMED_ENTRIES.annotate(
    admission_date=F("resident__admission_date"),
    course_years=F("resident__specialty__course_years"),
    achieved_count=build_row_count(ACHIEVEMENTS),
    return_comment=Subquery(RETURNS.order_by("-created_at").values("reason")[:1]),
    **{name: F(f"competency__{name}") for name in COUNT_FIELDS},
).values_list(named=True)


@dataclass(slots=True)
class ReviewItem:
    """`entry` is a row of REVIEW_ENTRIES, whose type Django creates at run time."""

    entry: Any
    course_year: int
    can_decide: bool
    achieved_count: int
    required_count: int
    return_comment: str


def build_review_items(faculty: User, entries: list[Any]) -> list[ReviewItem]:
    """`entries` are rows of REVIEW_ENTRIES."""
    rights = get_decision_rights(faculty)
    today = get_today()
    return [
        ReviewItem(
            entry=entry,
            course_year=calculate_course_year(entry.admission_date, entry.course_years, today),
            can_decide=rights[entry.resident_id],
            achieved_count=entry.achieved_count,
            required_count=getattr(entry, f"required_{entry.role or SESSIONS}") or 0,
            return_comment=entry.return_comment or "",
        )
        for entry in entries
    ]
