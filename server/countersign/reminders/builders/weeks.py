from collections import Counter, defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_week_start
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.postings.models import Rotation, RotationKind
from countersign.reports.selectors.weeks import CourseWeek, WeekStatus, is_week_of_leave


def get_week_by_resident(
    residents: Collection[ResidentProfile], week_start: date
) -> dict[UUID, CourseWeek]:
    """
    Returns one week, as if it had finished, of each resident whose course includes it.

    `get_course_weeks` reads whole courses, which is too slow for every resident of a college.
    """
    entries = LogEntry.objects.filter(
        resident__in=residents, week_start=week_start, withdrawn_at=None
    ).exclude(status=EntryStatus.DRAFT)
    entry_counts = Counter(entries.values_list("resident_id", flat=True))
    leaves = defaultdict(list)
    for leave in Rotation.objects.filter(
        resident__in=residents, kind=RotationKind.LEAVE, end_date__gte=week_start
    ):
        leaves[leave.resident_id].append(leave)
    return {
        resident.pk: build_week(
            resident, week_start, entry_counts[resident.pk], leaves[resident.pk]
        )
        for resident in residents
        if get_week_start(resident.admission_date) <= week_start <= resident.course_end_date
    }


def build_week(
    resident: ResidentProfile, week_start: date, entry_count: int, leaves: list[Rotation]
) -> CourseWeek:
    if entry_count:
        return CourseWeek(week_start, entry_count, WeekStatus.LOGGED)
    is_on_leave = is_week_of_leave(resident, week_start, leaves)
    return CourseWeek(week_start, 0, WeekStatus.ON_LEAVE if is_on_leave else WeekStatus.MISSING)
