"""Delivers the stored emails. A row is deleted only after the mail server has accepted it."""

import logging
from contextlib import closing
from datetime import datetime, timedelta

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.utils import timezone

from countersign.core.text import collapse_whitespace
from countersign.notifications.models import OutgoingEmail

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 6 * 60


def build_message(recipient: str, subject: str, body: str) -> EmailMessage:
    return EmailMessage(
        subject=collapse_whitespace(subject),
        body=body,
        to=[recipient],
        # Suppresses out-of-office replies (RFC 3834).
        headers={"Auto-Submitted": "auto-generated"},
    )


def deliver_emails(deadline: datetime | None = None) -> bool:
    """
    Sends the due emails on one connection. Returns False if it stopped at `deadline`.

    Raises OSError if the mail server is unreachable.
    """
    with closing(get_connection()) as connection:
        while deliver_next_email(connection):
            if deadline and timezone.now() >= deadline:
                return False
    return True


@transaction.atomic
def deliver_next_email(connection: BaseEmailBackend) -> bool:
    """Attempts one due email that no other worker holds. Returns False when there is none."""
    due_emails = OutgoingEmail.objects.filter(next_attempt_at__lte=timezone.now())
    email = due_emails.select_for_update(skip_locked=True).order_by("next_attempt_at").first()
    if email is None:
        return False
    # Outside the `try`, so that an outage costs one timeout per run instead of one per email.
    connection.open()
    try:
        connection.send_messages([build_message(email.recipient, email.subject, email.body)])
    except (OSError, ValueError):
        logger.exception("Delivery of email %s failed.", email.id)
        postpone_email(email)
        connection.close()
    else:
        email.delete()
    return True


def postpone_email(email: OutgoingEmail) -> None:
    email.attempt_count += 1
    delay_minutes = min(2**email.attempt_count, MAX_RETRY_DELAY_MINUTES)
    email.next_attempt_at = timezone.now() + timedelta(minutes=delay_minutes)
    email.save()
