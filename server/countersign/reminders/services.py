"""Sends the reminders that are due. Any number of runs a day, on any workers, send each once."""

from django.conf import settings
from django.db import transaction

from countersign.colleges.models import College
from countersign.core.locks import acquire_locks
from countersign.notifications.models import Notification, OutgoingEmail
from countersign.notifications.services import queue_emails, send_alerts
from countersign.reminders.builders.appraisals import build_appraisal_reminders
from countersign.reminders.builders.empty_weeks import build_empty_week_reminders
from countersign.reminders.builders.faculty_summaries import build_faculty_summaries
from countersign.reminders.builders.overdue_months import build_overdue_month_reminders
from countersign.reminders.colleges import run_for_each_college
from countersign.reminders.models import ReminderRun
from countersign.reminders.scope import load_scope

REMINDER_BUILDERS = (
    build_faculty_summaries,
    build_empty_week_reminders,
    build_appraisal_reminders,
    build_overdue_month_reminders,
)


def send_due_reminders() -> int:
    """Returns the number of reminders sent."""
    return sum(run_for_each_college(send_college_reminders))


@transaction.atomic
def send_college_reminders(college: College) -> int:
    acquire_locks([f"reminders:{college.id}"])
    scope = load_scope(college)
    sent_today = Notification.objects.filter(reminder_date=scope.today, user__college=college)
    sent_keys = set(sent_today.values_list("user_id", "kind"))
    reminders = [
        reminder
        for build_reminders in REMINDER_BUILDERS
        for reminder in build_reminders(scope)
        if (reminder.user_id, reminder.kind) not in sent_keys
    ]
    for reminder in reminders:
        reminder.reminder_date = scope.today

    send_alerts(reminders)
    delete_superseded_emails(reminders)
    queue_emails(build_email(reminder) for reminder in reminders)
    ReminderRun.objects.get_or_create(college=college, date=scope.today)
    return len(reminders)


def delete_superseded_emails(reminders: list[Notification]) -> None:
    """Makes a mail outage of several days end with one email per recipient and kind."""
    for kind in {reminder.kind for reminder in reminders}:
        recipients = [reminder.user.email for reminder in reminders if reminder.kind == kind]
        OutgoingEmail.objects.filter(reminder_kind=kind, recipient__in=recipients).delete()


def build_email(reminder: Notification) -> OutgoingEmail:
    summary, *details = reminder.body.split("\n")
    paragraphs = [
        f"Dear {reminder.user.full_name},",
        summary,
        "\n".join(f"- {detail}" for detail in details),
        f"Open in Countersign:\n{settings.APP_URL}{reminder.path}",
    ]
    return OutgoingEmail(
        recipient=reminder.user.email,
        subject=reminder.title,
        body="\n\n".join(paragraph for paragraph in paragraphs if paragraph),
        reminder_kind=reminder.kind,
    )
