"""Tells each faculty member on Monday what their residents logged in the previous week."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count

from countersign.accounts.models import User
from countersign.core.dates import format_date, get_week_start
from countersign.core.text import format_count
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.notifications.models import Notification, NotificationKind
from countersign.reminders.builders.weeks import get_week_by_resident
from countersign.reminders.scope import ReminderScope
from countersign.reports.selectors.weeks import CourseWeek, WeekStatus


@dataclass(frozen=True)
class ResidentActivity:
    """`week` is None if it is outside the course. `pending_count` covers the whole course."""

    name: str
    week: CourseWeek | None
    pending_count: int


def build_faculty_summaries(scope: ReminderScope) -> Iterator[Notification]:
    monday = get_week_start(scope.today)
    if not scope.includes_day(monday):
        return
    week_start = monday - timedelta(weeks=1)
    weeks = get_week_by_resident(scope.residents, week_start)
    pending = LogEntry.objects.filter(resident__in=scope.residents, status=EntryStatus.SUBMITTED)
    pending_counts = dict(pending.values_list("resident_id").annotate(entry_count=Count("*")))

    for faculty, residents in scope.residents_by_faculty.items():
        activities = [
            ResidentActivity(
                resident.user.full_name, weeks.get(resident.pk), pending_counts.get(resident.pk, 0)
            )
            for resident in residents
            if resident.pk in weeks or resident.pk in pending_counts
        ]
        if activities:
            yield build_summary(faculty, activities, week_start)


def build_summary(
    faculty: User, activities: list[ResidentActivity], week_start: date
) -> Notification:
    entry_count = sum(activity.week.entry_count for activity in activities if activity.week)
    pending_count = sum(activity.pending_count for activity in activities)
    summary = (
        f"{format_count(entry_count, 'entry', 'entries')} in the week of"
        f" {format_date(week_start)}. Awaiting review: {pending_count:,}."
    )
    return Notification(
        user=faculty,
        kind=NotificationKind.FACULTY_SUMMARY,
        title="Your residents’ week",
        body="\n".join([summary, *(describe_activity(activity) for activity in activities)]),
        path="/dashboard",
    )


def describe_activity(activity: ResidentActivity) -> str:
    facts = []
    if activity.week:
        facts.append(describe_week(activity.week))
    if activity.pending_count:
        facts.append(f"{activity.pending_count:,} to review")
    return f"{activity.name}: {', '.join(facts)}"


def describe_week(week: CourseWeek) -> str:
    if week.entry_count:
        return format_count(week.entry_count, "entry", "entries")
    return "on leave" if week.status == WeekStatus.ON_LEAVE else "missing week"
