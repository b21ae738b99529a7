from celery import shared_task

from countersign.core.uploads.storage import delete_orphaned_files
from countersign.logbook.services.month_creation import create_due_months
from countersign.reminders.cleanup import delete_expired_rows, is_file_referenced
from countersign.reminders.schedule import is_reminder_hour
from countersign.reminders.services import send_due_reminders


@shared_task
def run_reminder_job() -> None:
    create_due_months()
    if is_reminder_hour():
        send_due_reminders()


@shared_task
def run_cleanup_job() -> None:
    delete_expired_rows()
    delete_orphaned_files(is_file_referenced)
