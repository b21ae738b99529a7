import pytest

from countersign.accounts.models import User
from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.notifications.models import Notification


@pytest.fixture
def kind():
    return "appraisal_due"


def test_hod_is_reminded_14_days_before_and_7_days_after_a_year_end(
    college, send_on, list_reminder_days
):
    send_on("2026-12-16", "2027-01-09")

    assert list_reminder_days(college.hod) == [
        "2026-12-17",
        *(f"2027-01-0{day}" for day in range(1, 8)),
    ]


def test_notice_is_counted_from_the_last_day_of_a_30_day_month(
    college, send_on, list_reminder_days
):
    User.objects.update(approved_at="2026-08-01T12:00+05:30")

    send_on("2026-09-15", "2026-09-17")

    assert list_reminder_days(college.hod) == ["2026-09-16"]


@pytest.mark.parametrize(
    ("restart_day", "next_day"), [("2026-12-20", "2026-12-21"), ("2027-01-10", "2027-01-11")]
)
def test_downtime_ends_with_one_reminder(
    college, send_on, list_reminder_days, restart_day, next_day
):
    send_on("2026-12-16")

    send_on(restart_day, next_day)

    assert list_reminder_days(college.hod) == [restart_day]


def test_one_reminder_lists_every_resident(college, send_on, kind):
    send_on("2027-03-17")

    reminder = Notification.objects.get(kind=kind)
    assert (reminder.user, reminder.title) == (college.hod, "2 appraisals to submit")
    assert reminder.body.splitlines() == [
        "Q1 2027 · Jan–Mar ends on 31 Mar 2027.",
        "Dr. Meera Nair",
        "Dr. Sana Khan",
    ]


def test_appraised_resident_is_not_listed(college, send_on, list_reminders):
    AppraisalFactory(user=college.resident, year=2027, quarter=1)

    send_on("2027-04-01")

    [reminder] = list_reminders(college.hod)
    assert reminder.body == "Q1 2027 · Jan–Mar has ended.\nDr. Sana Khan"


def test_reminders_stop_when_every_appraisal_is_submitted(college, send_on, list_reminder_days):
    send_on("2027-04-01")
    AppraisalFactory(user=college.resident, year=2027, quarter=1)
    AppraisalFactory(user=college.unlinked_resident, year=2027, quarter=1)

    send_on("2027-04-02")

    assert list_reminder_days(college.hod) == ["2027-04-01"]
