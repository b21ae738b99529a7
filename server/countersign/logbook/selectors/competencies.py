from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Max

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident
from countersign.logbook.selectors.entries import get_listed_entries
from countersign.logbook.selectors.progress import (
    ItemProgress,
    ProgressSummary,
    get_competency_progress,
    summarize_progress,
)


@dataclass(slots=True)
class Competency(ItemProgress):
    """An item's progress, with the usage by which the entry form ranks its suggestions."""

    use_count: int
    last_used_at: datetime | None


@dataclass(frozen=True)
class ModuleProgress:
    summary: ProgressSummary
    competencies: list[Competency]


def get_module_progress(user: User, resident_id: UUID | None = None) -> ModuleProgress:
    resident = get_visible_resident(user, resident_id)
    module = get_competency_progress([resident])[resident.pk]
    usage_rows = (
        get_listed_entries(user, resident.pk)
        .values_list("competency_id")
        .annotate(use_count=Count("*"), last_used_at=Max("created_at"))
    )
    usage = {item_id: (use_count, last_used_at) for item_id, use_count, last_used_at in usage_rows}
    return ModuleProgress(
        summary=summarize_progress(module),
        competencies=[
            Competency(progress.item, progress.counts, *usage.get(progress.item.id, (0, None)))
            for progress in module
        ],
    )
