"""Progress toward a module's required counts. Verified entries are achieved, submitted pending."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count

from countersign.accounts.models import ResidentProfile
from countersign.accounts.selectors import get_college_id
from countersign.curriculum.models import CompetencyCategory, CompetencyItem
from countersign.logbook.models import EntryRole, EntryStatus, LogEntry

SESSIONS = "sessions"
CATEGORY_ORDER = (
    CompetencyCategory.PROCEDURE,
    CompetencyCategory.SKILL,
    CompetencyCategory.DIAGNOSTIC,
    CompetencyCategory.KNOWLEDGE,
)

# One resident's entries for one item, counted by role (or SESSIONS) and status.
EntryCounts = Counter[tuple[str, str]]


@dataclass(slots=True)
class ProgressCount:
    required: int
    achieved: int
    pending: int


@dataclass(slots=True)
class ItemProgress:
    """`counts` has a key for each role, and SESSIONS for entries without a role."""

    item: CompetencyItem
    counts: dict[str, ProgressCount]

    @property
    def is_complete(self) -> bool:
        return all(count.achieved >= count.required for count in self.counts.values())


@dataclass(slots=True)
class CategoryProgress(ProgressCount):
    category: str


@dataclass(slots=True)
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
    entry_counts = count_entries(residents)
    return {
        resident.pk: [
            build_item_progress(item, entry_counts[resident.pk, item.id])
            for item in modules[get_college_id(resident.user), resident.specialty_id]
            if item.is_active or entry_counts[resident.pk, item.id]
        ]
        for resident in residents
    }


def load_modules(
    residents: Collection[ResidentProfile],
) -> defaultdict[tuple[UUID, UUID], list[CompetencyItem]]:
    items = CompetencyItem.objects.filter(
        college_id__in={get_college_id(resident.user) for resident in residents},
        specialty_id__in={resident.specialty_id for resident in residents},
    )
    modules: defaultdict[tuple[UUID, UUID], list[CompetencyItem]] = defaultdict(list)
    for item in items.order_by("code"):
        modules[item.college_id, item.specialty_id].append(item)
    return modules


def count_entries(
    residents: Collection[ResidentProfile],
) -> defaultdict[tuple[UUID, UUID], EntryCounts]:
    entries = LogEntry.objects.filter(
        resident_id__in=[resident.pk for resident in residents],
        competency__isnull=False,
        status__in=[EntryStatus.SUBMITTED, EntryStatus.VERIFIED],
    )
    rows = entries.values_list("resident_id", "competency_id", "role", "status")
    counts: defaultdict[tuple[UUID, UUID], EntryCounts] = defaultdict(Counter)
    for resident_id, item_id, role, status, entry_count in rows.annotate(entry_count=Count("*")):
        counts[resident_id, item_id][role or SESSIONS, status] = entry_count
    return counts


def build_item_progress(item: CompetencyItem, entry_counts: EntryCounts) -> ItemProgress:
    required_counts = {
        EntryRole.OBSERVED.value: item.required_observed,
        EntryRole.ASSISTED.value: item.required_assisted,
        EntryRole.PERFORMED.value: item.required_performed,
        SESSIONS: item.required_sessions,
    }
    counts = {
        name: ProgressCount(
            required,
            achieved=entry_counts[name, EntryStatus.VERIFIED],
            pending=entry_counts[name, EntryStatus.SUBMITTED],
        )
        for name, required in required_counts.items()
    }
    return ItemProgress(item, counts)


def summarize_progress(module: Iterable[ItemProgress]) -> ProgressSummary:
    """Totals the active items of `module`, overall and by category."""
    active_items = [progress for progress in module if progress.item.is_active]
    categories = {
        category.value: CategoryProgress(0, 0, 0, category) for category in CATEGORY_ORDER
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
