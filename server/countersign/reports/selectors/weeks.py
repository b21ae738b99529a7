"""The weekly rule: a finished week of the course needs an entry beyond draft."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import chain
from uuid import UUID

from django.db.models import Count, TextChoices

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_today, get_week_start
from countersign.postings.models import Rotation, RotationKind
from countersign.reports.selectors.empty_weeks import find_empty_weeks
from countersign.reports.selectors.entry_figures import COUNTED_ENTRIES

WEEK = timedelta(weeks=1)
LEAVES = Rotation.objects.filter(kind=RotationKind.LEAVE)
WEEK_COUNTS = COUNTED_ENTRIES.values_list("resident_id", "week_start").annotate(
    entry_count=Count("*")
)


class WeekStatus(TextChoices):
    LOGGED = "logged"
    MISSING = "missing"
    ON_LEAVE = "on_leave", "On leave"
    OPEN = "open"


@dataclass(slots=True)
class CourseWeek:
    """`entry_count` omits drafts. The current week is open until it has an entry."""

    week_start: date
    entry_count: int
    status: WeekStatus


def get_course_weeks(
    residents: Collection[ResidentProfile],
    start_date: date = date.min,
    end_date: date = date.max,
    *,
    today: date | None = None,
) -> dict[UUID, list[CourseWeek]]:
    """
    Returns the weeks of each resident's course that have begun by `today`, oldest first.

    A week must share a day with the period from `start_date` to `end_date`. It takes two queries.
    """
    today = today or get_today()
    resident_ids = [resident.pk for resident in residents]
    entry_counts = count_entries_by_week(resident_ids, start_date, end_date)
    leaves = load_leaves(resident_ids)
    return {
        resident.pk: build_weeks(
            resident,
            iterate_week_starts(resident, start_date, min(end_date, today)),
            entry_counts[resident.pk],
            leaves[resident.pk],
            today,
        )
        for resident in residents
    }


def get_recent_and_missing_weeks(
    residents: Collection[ResidentProfile], recent_week_count: int
) -> dict[UUID, list[CourseWeek]]:
    """Returns `get_course_weeks` without the logged weeks before the last `recent_week_count`."""
    today = get_today()
    start_date = get_week_start(today) - (recent_week_count - 1) * WEEK
    resident_ids = [resident.pk for resident in residents]
    earlier_weeks = find_empty_weeks(resident_ids, start_date - WEEK)
    entry_counts = count_entries_by_week(resident_ids, start_date, today)
    leaves = load_leaves(resident_ids)
    return {
        resident.pk: build_weeks(
            resident,
            chain(earlier_weeks[resident.pk], iterate_week_starts(resident, start_date, today)),
            entry_counts[resident.pk],
            leaves[resident.pk],
            today,
        )
        for resident in residents
    }


def load_leaves(resident_ids: list[UUID]) -> defaultdict[UUID, list[Rotation]]:
    leaves = defaultdict(list)
    for leave in LEAVES.filter(resident_id__any=resident_ids):
        leaves[leave.resident_id].append(leave)
    return leaves


def get_missing_weeks(weeks: list[CourseWeek]) -> list[CourseWeek]:
    """Returns the flagged `weeks`, most recent first. A week of leave stays flagged."""
    flagged_statuses = (WeekStatus.MISSING, WeekStatus.ON_LEAVE)
    return [week for week in reversed(weeks) if week.status in flagged_statuses]


def get_missing_weeks_between(
    resident: ResidentProfile, start_date: date, end_date: date
) -> list[CourseWeek]:
    """Returns the flagged weeks that share a day with the period, most recent first."""
    return get_missing_weeks(get_course_weeks([resident], start_date, end_date)[resident.pk])


def count_entries_by_week(
    resident_ids: list[UUID], start_date: date, end_date: date
) -> defaultdict[UUID, dict[date, int]]:
    rows = WEEK_COUNTS.filter(resident_id__any=resident_ids)
    if (start_date, end_date) != (date.min, date.max):
        rows = rows.filter(week_start__range=(get_week_start(start_date), end_date))
    counts: defaultdict[UUID, dict[date, int]] = defaultdict(dict)
    for resident_id, week_start, entry_count in rows:
        counts[resident_id][week_start] = entry_count
    return counts


def iterate_week_starts(
    resident: ResidentProfile, start_date: date, end_date: date
) -> Iterator[date]:
    week_start = get_week_start(max(start_date, resident.admission_date))
    last_day = min(end_date, resident.course_end_date)
    if last_day < resident.admission_date:
        return
    while week_start <= last_day:
        yield week_start
        week_start += WEEK


def build_weeks(
    resident: ResidentProfile,
    week_starts: Iterator[date],
    entry_counts: dict[date, int],
    leaves: list[Rotation],
    today: date,
) -> list[CourseWeek]:
    weeks = []
    for week_start in week_starts:
        entry_count = entry_counts.get(week_start, 0)
        if entry_count:
            status = WeekStatus.LOGGED
        elif week_start + WEEK > today:
            status = WeekStatus.OPEN
        elif is_week_of_leave(resident, week_start, leaves):
            status = WeekStatus.ON_LEAVE
        else:
            status = WeekStatus.MISSING
        weeks.append(CourseWeek(week_start, entry_count, status))
    return weeks


def is_week_of_leave(resident: ResidentProfile, week_start: date, leaves: list[Rotation]) -> bool:
    """Returns whether `leaves` together cover every day that the week shares with the course."""
    days = (week_start + timedelta(days=offset) for offset in range(WEEK.days))
    return all(
        any(leave.start_date <= day <= leave.end_date for leave in leaves)
        for day in days
        if resident.admission_date <= day <= resident.course_end_date
    )
