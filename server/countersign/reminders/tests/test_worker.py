"""Runs the job on a real Celery worker with the production settings, Redis and SMTP."""

import os
import subprocess
import sys
from datetime import timedelta
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from celery import Celery
from django.db import connection
from redis import Redis

from countersign.core.dates import get_month_start, get_today
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.notifications.tests.servers import HOST, run_smtp_server
from countersign.reminders.tasks import run_reminder_job

REDIS_URL = os.environ.get("REDIS_URL")
EMAIL_TIMEOUT_SECONDS = 90

pytestmark = [
    pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set."),
    pytest.mark.django_db(transaction=True),
]


@pytest.fixture
def _set_clock():
    """Overrides the fixed clock, because the worker process uses the real one."""


@pytest.fixture
def key_prefix():
    prefix = f"countersign-test-{uuid4()}:"
    yield prefix
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", ""))
    return f"postgres://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@pytest.fixture(autouse=True)
def _run_worker(transactional_db, settings, key_prefix, mailbox):
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": "api.example.edu",
        "APP_URL": "https://logbook.example.edu",
        "DATABASE_URL": get_test_database_url(),
        "EMAIL_URL": f"smtp://{HOST}:{mailbox.port}",
        "DEFAULT_FROM_EMAIL": "countersign@example.edu",
        "REDIS_KEY_PREFIX": key_prefix,
        "REMINDER_START_HOUR": "0",
        "REMINDER_END_HOUR": "24",
    }
    command = [sys.executable, "-m", "celery", "--app=config", "worker", "--concurrency=1"]
    with subprocess.Popen(command, cwd=settings.BASE_DIRECTORY, env=environment) as worker:
        yield
        worker.terminate()


def wait_for_email(mailbox, subject_suffix):
    while True:
        email = mailbox.messages.get(timeout=EMAIL_TIMEOUT_SECONDS)
        if email["Subject"].endswith(subject_suffix):
            return email


def test_worker_delivers_an_overdue_reminder_over_smtp(college, key_prefix, mailbox):
    pending_since = get_today() - timedelta(days=7)
    month = get_month_start(pending_since - timedelta(days=31))
    MonthFactory(user=college.resident, month=month, pending_since=pending_since)

    with Celery(broker=REDIS_URL, set_as_current=False) as publisher:
        publisher.conf.broker_transport_options = {"global_keyprefix": key_prefix}
        publisher.send_task(run_reminder_job.name)

    email = wait_for_email(mailbox, "overdue")
    assert email["To"] == college.hod.email
    assert f"Dr. Meera Nair: {month:%B %Y}" in email.get_content()
    assert "https://logbook.example.edu/month" in email.get_content()
