from typing import Any

from django.core.management import BaseCommand, CommandError

from countersign.logbook.services.month_creation import create_due_months
from countersign.notifications.outbox import deliver_emails
from countersign.reminders.services import send_due_reminders


class Command(BaseCommand):
    help = "Runs the reminder job now, at any hour and without a worker. It sends nothing twice."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Monthly verifications created: {create_due_months()}")
        self.stdout.write(f"Reminders sent: {send_due_reminders()}")
        try:
            deliver_emails()
        except OSError as error:
            message = f"The emails stay queued, because the mail server is unreachable: {error}"
            raise CommandError(message) from error
