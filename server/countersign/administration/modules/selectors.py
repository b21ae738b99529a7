from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet

from countersign.core.row_level_security import bypass_row_level_security
from countersign.curriculum.models import (
    CompetencyItem,
    CountSource,
    DepartmentSpecialty,
    Specialty,
)
from countersign.logbook.models import LogEntry


@dataclass(frozen=True)
class Module:
    college_id: UUID
    specialty: Specialty

    def get_items(self) -> QuerySet[CompetencyItem]:
        items = CompetencyItem.objects.filter(college_id=self.college_id, specialty=self.specialty)
        return items.order_by("code")


@dataclass(frozen=True)
class ModuleSummary:
    specialty: Specialty
    active_item_counts: dict[str, int]


def get_module_specialties(college_id: UUID) -> QuerySet[Specialty]:
    """Returns the courses that the college offers, or in which it still has residents."""
    offerings = DepartmentSpecialty.objects.filter(department__college_id=college_id)
    attended = Specialty.objects.filter(residents__user__college_id=college_id)
    return Specialty.objects.filter(
        Q(id__in=offerings.values("specialty_id")) | Q(id__in=attended.values("id"))
    )


def get_module(college_id: UUID, specialty_id: UUID) -> Module:
    return Module(college_id, get_module_specialties(college_id).get(id=specialty_id))


def get_module_summaries(college_id: UUID) -> list[ModuleSummary]:
    summaries = {
        specialty.id: ModuleSummary(specialty, dict.fromkeys(CountSource.values, 0))
        for specialty in get_module_specialties(college_id).order_by("name", "degree")
    }
    active_items = CompetencyItem.objects.filter(
        college_id=college_id, specialty_id__in=list(summaries), is_active=True
    )
    counts = active_items.values_list("specialty_id", "count_source").annotate(count=Count("id"))
    for specialty_id, count_source, item_count in counts:
        summaries[specialty_id].active_item_counts[count_source] = item_count
    return list(summaries.values())


def get_linked_item_ids(module: Module) -> set[UUID]:
    """Returns the items that any entry links to. The policies hide all entries from an admin."""
    entries = LogEntry.objects.filter(competency_id=OuterRef("id"))
    with bypass_row_level_security():
        return set(module.get_items().filter(Exists(entries)).values_list("id", flat=True))
