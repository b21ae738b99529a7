from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import transaction

from countersign.notifications import tasks
from countersign.notifications.models import OutgoingEmail
from countersign.notifications.outbox import deliver_emails
from countersign.notifications.services import queue_emails
from countersign.notifications.tests.servers import (
    HOST,
    REFUSED_RECIPIENT,
    configure_smtp,
    reserve_port,
    run_smtp_server,
)

pytestmark = pytest.mark.django_db


def queue_email(recipient="hod@example.edu", subject="Reminder"):
    queue_emails([OutgoingEmail(recipient=recipient, subject=subject, body="Body")])


@pytest.fixture
def mailbox(settings):
    with run_smtp_server() as mailbox:
        configure_smtp(settings, mailbox.port)
        yield mailbox


def test_email_is_sent_only_after_commit(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        queue_email()
        assert mailoutbox == []

    assert [email.to for email in mailoutbox] == [["hod@example.edu"]]


def test_rolled_back_email_is_not_sent(mailoutbox):
    with transaction.atomic():
        queue_email()
        transaction.set_rollback(True)

    deliver_emails()

    assert mailoutbox == []


def test_delivered_email_is_not_sent_again(mailbox):
    queue_email()

    deliver_emails()
    deliver_emails()

    assert mailbox.messages.qsize() == 1


def test_line_break_in_subject_adds_no_header(mailbox):
    queue_email(subject="Reminder\r\nBcc: other@example.edu")

    deliver_emails()

    assert mailbox.messages.get_nowait()["Subject"] == "Reminder Bcc: other@example.edu"


def test_email_is_delivered_after_a_mail_outage(settings, mailbox):
    queue_email()
    with reserve_port() as closed_port:
        configure_smtp(settings, closed_port)
        with pytest.raises(ConnectionRefusedError):
            deliver_emails()

    configure_smtp(settings, mailbox.port)
    deliver_emails()

    assert mailbox.messages.qsize() == 1


def test_refused_email_does_not_block_the_next(mailbox):
    queue_email(REFUSED_RECIPIENT)
    queue_email("hod@example.edu")

    deliver_emails()

    assert mailbox.messages.get_nowait()["To"] == "hod@example.edu"


@pytest.mark.parametrize(("elapsed_minutes", "expected_attempts"), [(1, 1), (3, 2)])
def test_refused_email_is_retried_after_a_delay(
    mailbox, time_machine, elapsed_minutes, expected_attempts
):
    queue_email(REFUSED_RECIPIENT)
    deliver_emails()

    time_machine.shift(timedelta(minutes=elapsed_minutes))
    deliver_emails()

    assert OutgoingEmail.objects.get().attempt_count == expected_attempts


@pytest.mark.parametrize("is_listening", [False, True], ids=["refused", "timed_out"])
def test_broker_outage_leaves_the_email_queued(
    settings, monkeypatch, django_capture_on_commit_callbacks, caplog, is_listening
):
    settings.CELERY_TASK_ALWAYS_EAGER = False

    with reserve_port(is_listening=is_listening) as port:
        monkeypatch.setenv("CELERY_BROKER_WRITE_URL", f"redis://{HOST}:{port}")
        with django_capture_on_commit_callbacks(execute=True):
            queue_email()

    assert "kombu.exceptions.OperationalError" in caplog.text
    assert OutgoingEmail.objects.count() == 1


def test_task_is_queued_again_at_its_time_limit(mailoutbox, monkeypatch):
    queue_email()
    queue_email()
    apply_async = Mock()
    monkeypatch.setattr(tasks, "DELIVERY_TIME_LIMIT", timedelta(0))
    monkeypatch.setattr(tasks.send_queued_emails, "apply_async", apply_async)

    tasks.send_queued_emails()

    assert (len(mailoutbox), apply_async.call_count) == (1, 1)
