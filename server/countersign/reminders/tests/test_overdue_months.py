from datetime import date

import pytest

from countersign.accounts.models import User
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.notifications.models import Notification


@pytest.fixture
def kind():
    return "month_overdue"


def test_hod_is_reminded_on_day_7_and_every_third_day(college, send_on, list_reminder_days):
    MonthFactory(user=college.resident, pending_since=date(2027, 1, 1))

    send_on("2027-01-06", "2027-01-16")

    assert list_reminder_days(college.hod) == ["2027-01-08", "2027-01-11", "2027-01-14"]


def test_interval_crosses_a_year_end(college, send_on, list_reminder_days):
    MonthFactory(user=college.resident, month=date(2026, 11, 1), pending_since=date(2026, 12, 23))

    send_on("2026-12-29", "2027-01-03")

    assert list_reminder_days(college.hod) == ["2026-12-30", "2027-01-02"]


def test_downtime_ends_with_one_reminder_and_keeps_the_interval(
    college, send_on, list_reminder_days
):
    MonthFactory(user=college.resident, pending_since=date(2027, 1, 1))
    send_on("2027-01-07")

    send_on("2027-01-15", "2027-01-17")

    assert list_reminder_days(college.hod) == ["2027-01-15", "2027-01-17"]


def test_one_reminder_lists_every_resident_and_month(college, send_on, list_reminders):
    MonthFactory(user=college.unlinked_resident)
    MonthFactory(user=college.resident)
    MonthFactory(user=college.resident, month=date(2026, 11, 1))

    send_on("2027-01-08")

    [reminder] = list_reminders(college.hod)
    assert (reminder.title, reminder.path) == ("3 monthly verifications overdue", "/monthly")
    assert reminder.body.splitlines()[1:] == [
        "Dr. Meera Nair: November 2026, December 2026",
        "Dr. Sana Khan: December 2026",
    ]


def test_reminder_of_one_month_links_to_it(college, send_on, list_reminders):
    month = MonthFactory(user=college.resident)

    send_on("2027-01-08")

    assert list_reminders(college.hod)[0].path == f"/months/{month.id}"


def test_only_the_residents_hod_is_reminded(college, other_college, send_on, kind):
    MonthFactory(user=college.resident)

    send_on("2027-01-08")

    assert Notification.objects.get(kind=kind).user == college.hod


def test_reminders_move_to_the_next_hod(college, send_on, list_reminder_days):
    MonthFactory(user=college.resident)
    send_on("2027-01-08")
    User.objects.filter(id=college.hod.id).update(role="guide")
    User.objects.filter(id=college.guide.id).update(role="hod")

    send_on("2027-01-09", "2027-01-11")

    assert list_reminder_days(college.hod) == ["2027-01-08"]
    assert list_reminder_days(college.guide) == ["2027-01-11"]


@pytest.mark.parametrize("fields", [{"status": "done"}, {"pending_since": None}])
def test_month_that_is_not_overdue_raises_no_reminder(college, send_on, list_reminders, fields):
    MonthFactory(user=college.resident, **fields)

    send_on("2027-01-08")

    assert list_reminders(college.hod) == []


def test_disabled_residents_month_raises_no_reminder(college, send_on, list_reminders):
    MonthFactory(user=college.resident)
    User.objects.filter(id=college.resident.id).update(status="disabled")

    send_on("2027-01-08")

    assert list_reminders(college.hod) == []
