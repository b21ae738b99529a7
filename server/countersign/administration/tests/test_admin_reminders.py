from datetime import datetime
from unittest.mock import Mock

import pytest
from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.administration.notices import Notice, send_notices
from countersign.administration.tasks import REMINDER_TITLE, send_admin_reminders
from countersign.administration.tests.helpers import revoke_approval

FRIDAY = "2027-01-08"
MONDAY = "2027-01-11"


@pytest.fixture
def run_task(college, time_machine):
    """Returns a function that runs the task, and lists the admin's reminders so far."""

    def run_task_at(day, time="09:00"):
        time_machine.move_to(timezone.make_aware(datetime.fromisoformat(f"{day}T{time}")))
        send_admin_reminders()
        return list(college.admin.notifications.values_list("body", flat=True))

    return run_task_at


def test_applicant_raises_one_reminder_a_day(college, run_task):
    revoke_approval(college.unlinked_resident)
    run_task(FRIDAY)

    assert run_task(FRIDAY, "15:00") == ["1 person is waiting for approval."]


def test_applicant_raises_another_reminder_the_next_day(college, run_task):
    revoke_approval(college.unlinked_resident)
    run_task(FRIDAY)

    assert run_task("2027-01-09") == ["1 person is waiting for approval."] * 2


def test_alert_with_the_same_title_does_not_suppress_the_reminder(college, run_task):
    revoke_approval(college.unlinked_resident)
    send_notices(Notice([college.admin], REMINDER_TITLE, "An alert."))

    assert "1 person is waiting for approval." in run_task(FRIDAY)


def test_vacancy_raises_a_reminder_only_on_monday(run_task):
    assert run_task(FRIDAY) == []
    assert run_task(MONDAY) == ["1 resident has no guide."]


def test_no_reminder_is_sent_at_night(run_task):
    assert run_task(MONDAY, "02:00") == []


@pytest.mark.usefixtures("other_college")
def test_another_colleges_vacancy_raises_no_reminder(college, run_task):
    ResidentProfile.objects.filter(user=college.unlinked_resident).update(guide=college.guide)

    assert run_task(MONDAY) == []


@pytest.mark.usefixtures("other_college")
def test_error_in_one_college_does_not_stop_another(run_task, monkeypatch):
    send_notices = Mock(side_effect=[RuntimeError, None])
    monkeypatch.setattr("countersign.administration.tasks.send_notices", send_notices)

    with pytest.raises(ExceptionGroup):
        run_task(MONDAY)

    assert send_notices.call_count == 2
