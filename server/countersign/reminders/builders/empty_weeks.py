"""Reminds a resident on Saturday that the week has no submitted entry."""

from calendar import SATURDAY
from collections import Counter
from collections.abc import Iterator
from datetime import date, timedelta

from countersign.accounts.models import User
from countersign.accounts.selectors import can_submit
from countersign.core.dates import format_date, get_week_start
from countersign.core.text import format_count
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.notifications.models import Notification, NotificationKind
from countersign.reminders.builders.weeks import get_week_by_resident
from countersign.reminders.scope import ReminderScope
from countersign.reports.selectors.weeks import WeekStatus


def build_empty_week_reminders(scope: ReminderScope) -> Iterator[Notification]:
    saturday = scope.today - timedelta(days=(scope.today.weekday() - SATURDAY) % 7)
    if not scope.includes_day(saturday):
        return
    week_start = get_week_start(saturday)
    residents = [resident for resident in scope.residents if can_submit(resident)]
    weeks = get_week_by_resident(residents, week_start)
    drafts = LogEntry.objects.filter(
        resident__in=residents, week_start=week_start, status=EntryStatus.DRAFT
    )
    draft_counts = Counter(drafts.values_list("resident_id", flat=True))

    for resident in residents:
        if resident.pk in weeks and weeks[resident.pk].status == WeekStatus.MISSING:
            yield build_reminder(resident.user, week_start, draft_counts[resident.pk], scope.today)


def build_reminder(user: User, week_start: date, draft_count: int, today: date) -> Notification:
    week_name = "this week" if week_start == get_week_start(today) else "last week"
    if draft_count:
        action, path = f"Submit your {format_count(draft_count, 'draft', 'drafts')}", "/logbook"
    else:
        action, path = "Log a case or a session", "/entries/new"
    return Notification(
        user=user,
        kind=NotificationKind.WEEKLY_REMINDER,
        title=f"Nothing submitted {week_name}",
        body=f"{action} to cover the week of {format_date(week_start)}.",
        path=path,
    )
