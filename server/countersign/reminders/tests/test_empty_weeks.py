from datetime import date

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.logbook.tests.factories import EntryFactory
from countersign.postings.models import Rotation


@pytest.fixture
def kind():
    return "weekly_reminder"


def test_resident_is_reminded_only_on_saturdays(college, send_on, list_reminder_days):
    send_on("2027-01-01", "2027-01-10")

    assert list_reminder_days(college.resident) == ["2027-01-02", "2027-01-09"]


def test_reminder_links_to_the_entry_form(college, send_on, list_reminders):
    send_on("2027-01-09")

    [reminder] = list_reminders(college.resident)
    assert (reminder.title, reminder.path) == ("Nothing submitted this week", "/entries/new")


def test_entry_before_a_year_end_covers_its_week(college, send_on, list_reminder_days):
    EntryFactory(user=college.resident, activity_date=date(2026, 12, 28))

    send_on("2027-01-02", "2027-01-09")

    assert list_reminder_days(college.resident) == ["2027-01-09"]


def test_week_with_only_drafts_asks_to_submit_them(college, send_on, list_reminders):
    EntryFactory.create_batch(2, user=college.resident, status="draft")

    send_on("2027-01-09")

    [reminder] = list_reminders(college.resident)
    assert reminder.body == "Submit your 2 drafts to cover the week of 4 Jan 2027."
    assert reminder.path == "/logbook"


@pytest.mark.parametrize(("first_day_of_leave", "expected_count"), [(4, 0), (5, 1)])
def test_only_a_whole_week_of_leave_raises_no_reminder(
    college, send_on, list_reminders, first_day_of_leave, expected_count
):
    Rotation.objects.create(
        resident_id=college.resident.id,
        kind="leave",
        start_date=date(2027, 1, first_day_of_leave),
        end_date=date(2027, 1, 10),
    )

    send_on("2027-01-09")

    assert len(list_reminders(college.resident)) == expected_count


def test_resident_without_a_guide_is_not_reminded(college, send_on, list_reminders):
    send_on("2027-01-09")

    assert list_reminders(college.unlinked_resident) == []


def test_resident_is_not_reminded_after_the_course(college, send_on, list_reminders):
    ResidentProfile.objects.update(course_end_date=date(2027, 1, 3))

    send_on("2027-01-09")

    assert list_reminders(college.resident) == []


def test_downtime_ends_with_one_reminder_of_last_week(college, send_on, list_reminders):
    send_on("2027-01-08")

    send_on("2027-01-19", "2027-01-20")

    [reminder] = list_reminders(college.resident)
    assert reminder.title == "Nothing submitted last week"
    assert reminder.body == "Log a case or a session to cover the week of 11 Jan 2027."
