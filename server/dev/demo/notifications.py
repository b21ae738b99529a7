from datetime import datetime, time, timedelta

from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.colleges.models import College
from countersign.core.dates import get_today, get_week_start
from countersign.logbook.models import EntryAction, EntryEvent, MonthStatus
from countersign.notifications.models import Notification, NotificationKind
from countersign.reminders.models import ReminderRun
from countersign.reminders.services import send_college_reminders
from countersign.reviews.services.alerts import build_entry_alert, build_month_alert

ENTRY_ALERTS = [
    (EntryAction.VERIFIED, NotificationKind.ENTRY_VERIFIED, 4),
    (EntryAction.RETURNED, NotificationKind.ENTRY_RETURNED, 2),
]
UNREAD_ALERT_COUNT = 2


def create_demo_notifications(residents: list[ResidentProfile]) -> None:
    """Fills the inboxes from the other demo records, so it runs after they are created."""
    for resident in residents:
        alerts = [*build_entry_alerts(resident), *build_month_alerts(resident)]
        alerts.sort(key=lambda alert: alert.created_at, reverse=True)
        for alert in alerts[UNREAD_ALERT_COUNT:]:
            alert.read = True
        Notification.objects.bulk_create(alerts)
    send_reminders_of_past_week(College.objects.get(users=residents[0].pk))


def build_entry_alerts(resident: ResidentProfile) -> list[Notification]:
    events = EntryEvent.objects.filter(resident=resident).select_related("entry", "actor")
    alerts = []
    for action, kind, alert_count in ENTRY_ALERTS:
        for event in events.filter(action=action).order_by("-created_at")[:alert_count]:
            alert = build_entry_alert(
                event.entry, event.actor, kind=kind, title=f"Entry {action}", verb=action
            )
            alert.created_at = event.created_at
            alerts.append(alert)
    return alerts


def build_month_alerts(resident: ResidentProfile) -> list[Notification]:
    month = resident.months.filter(status=MonthStatus.DONE).order_by("month").last()
    if month is None or month.hod is None or month.done_at is None:
        return []
    alert = build_month_alert([month], month.hod)
    alert.created_at = month.done_at
    return [alert]


def send_reminders_of_past_week(college: College) -> None:
    today = get_today()
    ReminderRun.objects.create(college=college, date=today - timedelta(weeks=1))
    send_college_reminders(college)
    monday_morning = timezone.make_aware(datetime.combine(get_week_start(today), time(8)))
    summaries = Notification.objects.filter(kind=NotificationKind.FACULTY_SUMMARY)
    summaries.update(created_at=min(monday_morning, timezone.now()))
