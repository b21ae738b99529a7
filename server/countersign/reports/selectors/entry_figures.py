"""The figures that summarise a resident's entries over a period."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum

from countersign.logbook.models import (
    ACADEMIC_TYPES,
    CLINICAL_TYPES,
    EntryStatus,
    EntryType,
    LogEntry,
)

COUNTED_ENTRIES = LogEntry.objects.filter(withdrawn_at=None).exclude(status=EntryStatus.DRAFT)
FIGURE_AGGREGATES = {
    "clinical_count": Count("id", filter=Q(type__any=CLINICAL_TYPES)),
    "academic_count": Count("id", filter=Q(type__any=ACADEMIC_TYPES)),
    "teaching_count": Count("id", filter=Q(type=EntryType.TEACHING)),
    "verified_count": Count("id", filter=Q(status=EntryStatus.VERIFIED)),
    "score_count": Count("score"),
    "score_sum": Sum("score", default=0),
}


@dataclass(frozen=True, kw_only=True)
class EntryFigures:
    clinical_count: int = 0
    academic_count: int = 0
    teaching_count: int = 0
    verified_count: int = 0
    score_count: int = 0
    score_sum: int = 0

    @property
    def mean_score(self) -> float | None:
        return self.score_sum / self.score_count if self.score_count else None


def get_counted_entries(resident_ids: Collection[UUID]) -> QuerySet[LogEntry]:
    return COUNTED_ENTRIES.filter(resident_id__any=resident_ids)
