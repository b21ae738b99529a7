from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from countersign.notifications import outbox

# A long outbox goes to the end of the task queue after this time, so no one-time code waits for it.
DELIVERY_TIME_LIMIT = timedelta(seconds=15)


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_email(recipient: str, subject: str, body: str) -> None:
    outbox.build_message(recipient, subject, body).send()


@shared_task
def send_queued_emails() -> None:
    """Beat also runs this every minute, which retries after a mail or broker outage."""
    if not outbox.deliver_emails(deadline=timezone.now() + DELIVERY_TIME_LIMIT):
        # Every run would otherwise keep a successor in the queue until the outbox is empty.
        send_queued_emails.apply_async(expires=2 * DELIVERY_TIME_LIMIT.total_seconds())
