"""The figures that summarise a resident's entries over a period."""

from dataclasses import dataclass

from django.db.models import Avg, Count, Q, QuerySet

from countersign.accounts.models import ResidentProfile
from countersign.logbook.models import (
    ACADEMIC_TYPES,
    CLINICAL_TYPES,
    EntryStatus,
    EntryType,
    LogEntry,
)

FIGURE_AGGREGATES = {
    "clinical_count": Count("id", filter=Q(type__in=CLINICAL_TYPES)),
    "academic_count": Count("id", filter=Q(type__in=ACADEMIC_TYPES)),
    "teaching_count": Count("id", filter=Q(type=EntryType.TEACHING)),
    "verified_count": Count("id", filter=Q(status=EntryStatus.VERIFIED)),
    "mean_score": Avg("score"),
}


@dataclass(frozen=True, kw_only=True)
class EntryFigures:
    clinical_count: int = 0
    academic_count: int = 0
    teaching_count: int = 0
    verified_count: int = 0
    mean_score: float | None = None


def get_counted_entries(resident: ResidentProfile) -> QuerySet[LogEntry]:
    return resident.entries.filter(withdrawn_at=None).exclude(status=EntryStatus.DRAFT)
