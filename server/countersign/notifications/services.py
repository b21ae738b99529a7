from collections.abc import Iterable

from django.db import transaction

from countersign.core.row_level_security import bypass_row_level_security
from countersign.notifications import tasks
from countersign.notifications.models import Notification, OutgoingEmail


def send_alerts(notifications: Iterable[Notification]) -> None:
    """Delivers unsaved `notifications`. Their text must hold no clinical details."""
    with bypass_row_level_security():
        Notification.objects.bulk_create(notifications)


def queue_emails(emails: Iterable[OutgoingEmail]) -> None:
    """Stores unsaved `emails` in this transaction; they are sent after it commits."""
    with bypass_row_level_security():
        OutgoingEmail.objects.bulk_create(emails)
    transaction.on_commit(lambda: tasks.send_queued_emails.delay(), robust=True)


def send_secret_email(recipient: str, subject: str, body: str) -> None:
    """Sends an email after commit without storing `body` in the database."""
    transaction.on_commit(lambda: tasks.send_email.delay(recipient, subject, body), robust=True)
