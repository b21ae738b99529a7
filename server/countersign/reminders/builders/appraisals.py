"""Reminds the HOD 14 days before a quarter's last day, and on each of the 7 days after it."""

from collections.abc import Iterator
from datetime import date, timedelta

from countersign.accounts.models import ResidentProfile, User
from countersign.appraisals.due import NOTICE_PERIOD, get_due_quarters, get_latest_due_quarter
from countersign.appraisals.quarters import Quarter
from countersign.core.dates import format_date
from countersign.core.text import format_count
from countersign.notifications.models import Notification, NotificationKind
from countersign.reminders.scope import ReminderScope

DAILY_REMINDER_PERIOD = timedelta(days=7)


def build_appraisal_reminders(scope: ReminderScope) -> Iterator[Notification]:
    quarter = get_latest_due_quarter()
    if not scope.includes_day(get_latest_reminder_day(quarter, scope.today)):
        return
    due_quarters = get_due_quarters(scope.residents)
    for hod, residents in scope.residents_by_hod.items():
        due_residents = [resident for resident in residents if quarter in due_quarters[resident.pk]]
        if due_residents:
            yield build_reminder(hod, due_residents, quarter, scope.today)


def get_latest_reminder_day(quarter: Quarter, today: date) -> date:
    if today <= quarter.end_date:
        return quarter.end_date - NOTICE_PERIOD
    return min(today, quarter.end_date + DAILY_REMINDER_PERIOD)


def build_reminder(
    hod: User, residents: list[ResidentProfile], quarter: Quarter, today: date
) -> Notification:
    if today <= quarter.end_date:
        summary = f"{quarter.label} ends on {format_date(quarter.end_date)}."
    else:
        summary = f"{quarter.label} has ended."
    return Notification(
        user=hod,
        kind=NotificationKind.APPRAISAL_DUE,
        title=f"{format_count(len(residents), 'appraisal', 'appraisals')} to submit",
        body="\n".join([summary, *(resident.user.full_name for resident in residents)]),
        path="/appraisals",
    )
