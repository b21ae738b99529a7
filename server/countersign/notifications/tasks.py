from celery import shared_task

from countersign.notifications import outbox


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_email(recipient: str, subject: str, body: str) -> None:
    outbox.build_message(recipient, subject, body).send()


@shared_task
def send_queued_emails() -> None:
    """Beat also runs this every minute, which retries after a mail or broker outage."""
    outbox.deliver_emails()
