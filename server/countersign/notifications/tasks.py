import logging
from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from countersign.notifications.models import OutgoingEmail

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 60


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_email(recipient: str, subject: str, body: str) -> None:
    single_line_subject = " ".join(subject.split())
    send_mail(single_line_subject, body, from_email=None, recipient_list=[recipient])


@shared_task
def send_queued_emails() -> None:
    while send_next_queued_email():
        pass


@transaction.atomic
def send_next_queued_email() -> bool:
    """Attempts one due email that no other worker holds. Returns False when there is none."""
    due_emails = OutgoingEmail.objects.filter(next_attempt_at__lte=timezone.now())
    email = due_emails.select_for_update(skip_locked=True).order_by("next_attempt_at").first()
    if email is None:
        return False
    try:
        send_email(email.recipient, email.subject, email.body)
    except OSError:
        logger.exception("Delivery of email %s failed.", email.id)
        email.attempt_count += 1
        delay_minutes = min(2**email.attempt_count, MAX_RETRY_DELAY_MINUTES)
        email.next_attempt_at = timezone.now() + timedelta(minutes=delay_minutes)
        email.save()
    else:
        email.delete()
    return True
