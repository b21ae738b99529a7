from celery import shared_task
from django.conf import settings
from django.utils import timezone

from countersign.logbook.services.month_creation import create_due_months
from countersign.reminders.cleanup import delete_expired_rows
from countersign.reminders.services import send_due_reminders


@shared_task
def run_reminder_job() -> None:
    create_due_months()
    # The task checks the hour itself, because a run that downtime delayed can start at night.
    if settings.REMINDER_START_HOUR <= timezone.localtime().hour < settings.REMINDER_END_HOUR:
        send_due_reminders()


@shared_task
def run_cleanup_job() -> None:
    delete_expired_rows()
