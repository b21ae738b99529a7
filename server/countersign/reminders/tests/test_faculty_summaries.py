from datetime import date

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.logbook.tests.factories import EntryFactory
from countersign.notifications.models import Notification
from countersign.postings.models import Rotation


@pytest.fixture
def kind():
    return "faculty_summary"


def test_summary_is_sent_only_on_mondays(college, send_on, list_reminder_days):
    send_on("2026-12-27", "2027-01-05")

    assert list_reminder_days(college.guide) == ["2026-12-28", "2027-01-04"]


def test_only_faculty_with_residents_get_a_summary(college, send_on, kind):
    send_on("2027-01-11")

    recipients = {summary.user for summary in Notification.objects.filter(kind=kind)}
    assert recipients == {college.hod, college.guide, college.co_guide}


def test_summary_counts_last_week_and_the_review_backlog(college, send_on, list_reminders):
    for status in ["draft", "submitted", "verified", "verified"]:
        EntryFactory(user=college.resident, status=status)
    EntryFactory(user=college.resident, activity_date=date(2027, 1, 3))

    send_on("2027-01-11")

    assert list_reminders(college.hod)[0].body.splitlines() == [
        "3 entries in the week of 4 Jan 2027. Awaiting review: 2.",
        "Dr. Meera Nair: 3 entries, 2 to review",
        "Dr. Sana Khan: missing week",
    ]


def test_guide_summary_lists_only_linked_residents(college, send_on, list_reminders):
    send_on("2027-01-11")

    [summary] = list_reminders(college.guide)
    assert summary.body.splitlines()[1:] == ["Dr. Meera Nair: missing week"]


def test_week_of_leave_is_named(college, send_on, list_reminders):
    Rotation.objects.create(
        resident_id=college.resident.id,
        kind="leave",
        start_date=date(2027, 1, 1),
        end_date=date(2027, 1, 20),
    )

    send_on("2027-01-11")

    assert list_reminders(college.guide)[0].body.endswith("Dr. Meera Nair: on leave")


def test_finished_course_is_listed_only_with_entries_to_review(college, send_on, list_reminders):
    EntryFactory(user=college.resident, activity_date=date(2026, 12, 1))
    ResidentProfile.objects.update(course_end_date=date(2026, 12, 31))

    send_on("2027-01-11")

    [summary] = list_reminders(college.hod)
    assert summary.body.splitlines()[1:] == ["Dr. Meera Nair: 1 to review"]


def test_downtime_ends_with_one_summary(college, send_on, list_reminder_days):
    send_on("2027-01-08")

    send_on("2027-01-20", "2027-01-21")

    assert list_reminder_days(college.guide) == ["2027-01-20"]


def test_emails_contain_no_text_of_an_entry(college, send_on, mailoutbox):
    fields = dict.fromkeys(["title", "notes", "diagnosis", "patient_ref"], "CLINICAL")
    EntryFactory(user=college.resident, **fields)

    send_on("2027-01-11")

    assert ["CLINICAL" in email.body for email in mailoutbox] == [False, False, False]
