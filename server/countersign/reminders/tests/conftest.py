from datetime import date, datetime, time, timedelta

import pytest
from django.utils import timezone

from countersign.notifications.models import Notification
from countersign.reminders.services import send_due_reminders


@pytest.fixture
def send_on(college, time_machine, django_capture_on_commit_callbacks):
    """Returns a function that sends the reminders of each day from `first_day` to `last_day`."""

    def send_daily_reminders(first_day, last_day=None):
        day = date.fromisoformat(first_day)
        while day <= date.fromisoformat(last_day or first_day):
            time_machine.move_to(timezone.make_aware(datetime.combine(day, time(8))))
            with django_capture_on_commit_callbacks(execute=True):
                send_due_reminders()
            day += timedelta(days=1)

    return send_daily_reminders


@pytest.fixture
def list_reminders(kind):
    """Returns a function that lists a user's reminders of the test module's `kind`."""
    return lambda user: list(
        Notification.objects.filter(user=user, kind=kind).order_by("reminder_date")
    )


@pytest.fixture
def list_reminder_days(list_reminders):
    return lambda user: [str(reminder.reminder_date) for reminder in list_reminders(user)]
