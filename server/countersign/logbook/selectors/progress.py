"""Progress toward a module's required counts. Verified entries are achieved, submitted pending."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count

from countersign.accounts.models import ResidentProfile
from countersign.accounts.selectors import get_college_id
from countersign.curriculum.models import CompetencyCategory, CompetencyItem
from countersign.logbook.models import EntryStatus, LogEntry

SESSIONS = "sessions"
CATEGORY_ORDER = (
    CompetencyCategory.PROCEDURE,
    CompetencyCategory.SKILL,
    CompetencyCategory.DIAGNOSTIC,
    CompetencyCategory.KNOWLEDGE,
)
MODULE_ITEMS = CompetencyItem.objects.defer("created_at", "updated_at").order_by("code")
ENTRY_GROUPS = (
    LogEntry.objects.filter(
        competency__isnull=False, status__any=[EntryStatus.SUBMITTED, EntryStatus.VERIFIED]
    )
    .values_list("resident_id", "competency_id", "role", "status")
    .annotate(entry_count=Count("*"))
)


class EntryGroup(NamedTuple):
    item_id: UUID
    role: str | None
    status: str
    entry_count: int


@dataclass(slots=True)
class ProgressCount:
    required: int = 0
    achieved: int = 0
    pending: int = 0


@dataclass(slots=True)
class ItemProgress:
    """`counts` has a key for each role, and SESSIONS for entries without a role."""

    item: CompetencyItem
    counts: dict[str, ProgressCount]

    @property
    def is_complete(self) -> bool:
        return all(count.achieved >= count.required for count in self.counts.values())


@dataclass(slots=True, kw_only=True)
class CategoryProgress(ProgressCount):
    category: str


@dataclass(slots=True, kw_only=True)
class ProgressSummary(ProgressCount):
    item_count: int
    complete_item_count: int
    categories: list[CategoryProgress]

    @property
    def percent(self) -> int:
        """Rounds down, so that 100 means complete."""
        return 100 * self.achieved // self.required if self.required else 0


def get_competency_progress(
    residents: Collection[ResidentProfile],
) -> dict[UUID, list[ItemProgress]]:
    """
    Returns each resident's module, ordered by code, in two queries. Select their `user` first.

    An inactive item is included only for a resident with a verified or submitted entry for it.
    """
    modules = load_modules(residents)
    entry_groups = count_entries(residents)
    return {
        resident.pk: build_module_progress(
            modules[get_college_id(resident.user), resident.specialty_id], entry_groups[resident.pk]
        )
        for resident in residents
    }


def load_modules(
    residents: Collection[ResidentProfile],
) -> defaultdict[tuple[UUID, UUID], list[CompetencyItem]]:
    items = MODULE_ITEMS.filter(
        college_id__any={get_college_id(resident.user) for resident in residents},
        specialty_id__any={resident.specialty_id for resident in residents},
    )
    modules: defaultdict[tuple[UUID, UUID], list[CompetencyItem]] = defaultdict(list)
    for item in items:
        modules[item.college_id, item.specialty_id].append(item)
    return modules


def count_entries(
    residents: Collection[ResidentProfile],
) -> defaultdict[UUID, list[EntryGroup]]:
    rows = ENTRY_GROUPS.filter(resident_id__any=[resident.pk for resident in residents])
    groups: defaultdict[UUID, list[EntryGroup]] = defaultdict(list)
    for resident_id, item_id, role, status, entry_count in rows:
        groups[resident_id].append(EntryGroup(item_id, role, status, entry_count))
    return groups


def build_module_progress(
    items: list[CompetencyItem], entry_groups: list[EntryGroup]
) -> list[ItemProgress]:
    used_item_ids = {group.item_id for group in entry_groups}
    module = {
        item.id: build_empty_progress(item)
        for item in items
        if item.is_active or item.id in used_item_ids
    }
    for group in entry_groups:
        # After a change of course, earlier entries link to items of the previous module.
        if group.item_id not in module:
            continue
        count = module[group.item_id].counts[group.role or SESSIONS]
        if group.status == EntryStatus.VERIFIED:
            count.achieved = group.entry_count
        else:
            count.pending = group.entry_count
    return list(module.values())


def build_empty_progress(item: CompetencyItem) -> ItemProgress:
    counts = {
        "observed": ProgressCount(item.required_observed),
        "assisted": ProgressCount(item.required_assisted),
        "performed": ProgressCount(item.required_performed),
        SESSIONS: ProgressCount(item.required_sessions),
    }
    return ItemProgress(item, counts)


def summarize_progress(module: Iterable[ItemProgress]) -> ProgressSummary:
    """Totals the active items of `module`, overall and by category."""
    active_items = [progress for progress in module if progress.item.is_active]
    categories = {
        category.value: CategoryProgress(category=category) for category in CATEGORY_ORDER
    }
    for progress in active_items:
        for count in progress.counts.values():
            add_capped_count(categories[progress.item.category], count)
    totals = [total for total in categories.values() if total.required]
    return ProgressSummary(
        required=sum(total.required for total in totals),
        achieved=sum(total.achieved for total in totals),
        pending=sum(total.pending for total in totals),
        item_count=len(active_items),
        complete_item_count=sum(progress.is_complete for progress in active_items),
        categories=totals,
    )


def add_capped_count(total: ProgressCount, count: ProgressCount) -> None:
    """Adds `count` up to its requirement, so that a surplus cannot hide another item's gap."""
    achieved = min(count.achieved, count.required)
    total.required += count.required
    total.achieved += achieved
    total.pending += min(count.pending, count.required - achieved)
