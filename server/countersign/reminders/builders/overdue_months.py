"""Reminds the HOD on day 7, 10, 13 and so on of a pending month."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import timedelta

from countersign.accounts.models import ResidentProfile, User
from countersign.core.dates import format_month
from countersign.core.text import format_count
from countersign.logbook.models import MonthlyVerification
from countersign.logbook.selectors.months import OVERDUE_AFTER_DAYS, get_overdue_months
from countersign.notifications.models import Notification, NotificationKind
from countersign.reminders.scope import ReminderScope

INTERVAL_DAYS = 3


def build_overdue_month_reminders(scope: ReminderScope) -> Iterator[Notification]:
    months_by_resident = defaultdict(list)
    for month in get_overdue_months().filter(resident__in=scope.residents).order_by("month"):
        months_by_resident[month.resident_id].append(month)

    for hod, residents in scope.residents_by_hod.items():
        overdue = {
            resident: months
            for resident in residents
            if (months := months_by_resident[resident.pk])
        }
        if any(has_reminder_day(month, scope) for months in overdue.values() for month in months):
            yield build_reminder(hod, overdue)


def has_reminder_day(month: MonthlyVerification, scope: ReminderScope) -> bool:
    if month.pending_since is None:
        return False
    overdue_days = (scope.today - month.pending_since).days - OVERDUE_AFTER_DAYS
    return scope.includes_day(scope.today - timedelta(days=overdue_days % INTERVAL_DAYS))


def build_reminder(
    hod: User, overdue: dict[ResidentProfile, list[MonthlyVerification]]
) -> Notification:
    all_months = [month for months in overdue.values() for month in months]
    count = format_count(len(all_months), "monthly verification", "monthly verifications")
    lines = [
        f"{resident.user.full_name}: {', '.join(format_month(month.month) for month in months)}"
        for resident, months in overdue.items()
    ]
    return Notification(
        user=hod,
        kind=NotificationKind.MONTH_OVERDUE,
        title=f"{count} overdue",
        body="\n".join([f"Pending for {OVERDUE_AFTER_DAYS} days or more.", *lines]),
        path=f"/months/{all_months[0].id}" if len(all_months) == 1 else "/monthly",
    )
