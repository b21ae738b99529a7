from dataclasses import dataclass
from datetime import date

from django.db.models import Count, QuerySet

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident
from countersign.core.dates import get_today, get_week_start
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.logbook.selectors.entries import get_listed_entries
from countersign.logbook.selectors.months import get_next_verification_date
from countersign.logbook.selectors.progress import (
    ProgressSummary,
    get_competency_progress,
    summarize_progress,
)
from countersign.reports.selectors.weeks import CourseWeek, get_course_weeks


@dataclass(frozen=True)
class ResidentDashboard:
    status_counts: dict[str, int]
    day_counts: dict[date, int]
    next_verification_date: date | None
    weeks: list[CourseWeek]
    progress: ProgressSummary


def get_resident_dashboard(user: User) -> ResidentDashboard:
    resident = get_visible_resident(user)
    entries = get_listed_entries(user)
    current_week_entries = entries.filter(week_start=get_week_start(get_today()))
    day_rows = current_week_entries.values_list("activity_date").annotate(entry_count=Count("*"))
    return ResidentDashboard(
        status_counts=count_entries_by_status(entries),
        day_counts=dict(day_rows),
        next_verification_date=get_next_verification_date(resident),
        weeks=get_course_weeks([resident])[resident.pk],
        progress=summarize_progress(get_competency_progress([resident])[resident.pk]),
    )


def count_entries_by_status(entries: QuerySet[LogEntry]) -> dict[str, int]:
    rows = entries.values_list("status").annotate(entry_count=Count("*"))
    return dict.fromkeys(EntryStatus.values, 0) | dict(rows)
