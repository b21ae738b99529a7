"""Sends notifications and emails. Their text must hold no clinical details."""

from collections.abc import Iterable

from django.db import transaction

from countersign.core.row_level_security import bypass_row_level_security
from countersign.notifications import tasks
from countersign.notifications.broker import publish_after_commit
from countersign.notifications.models import Notification, OutgoingEmail
from countersign.notifications.push import push_notifications


def send_alerts(notifications: Iterable[Notification]) -> None:
    """Stores unsaved `notifications` in this transaction, and pushes them after it commits."""
    with bypass_row_level_security():
        saved_notifications = Notification.objects.bulk_create(notifications)
    transaction.on_commit(lambda: push_notifications(saved_notifications), robust=True)


def queue_emails(emails: Iterable[OutgoingEmail]) -> None:
    """Stores unsaved `emails` in this transaction; they are sent after it commits."""
    with bypass_row_level_security():
        saved_emails = OutgoingEmail.objects.bulk_create(emails)
    if saved_emails:
        publish_after_commit(tasks.send_queued_emails)


def send_secret_email(recipient: str, subject: str, body: str) -> None:
    """Sends an email after commit without storing `body` in the database."""
    publish_after_commit(tasks.send_email, recipient, subject, body)
