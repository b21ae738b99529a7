from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from countersign.logbook.tests.factories import EntryFactory
from countersign.postings.models import Rotation
from countersign.reports.selectors.weeks import (
    get_course_weeks,
    get_missing_weeks,
    get_recent_and_missing_weeks,
)

CURRENT_WEEK = date(2027, 1, 4)
PREVIOUS_WEEK = date(2026, 12, 28)
INDIA = ZoneInfo("Asia/Kolkata")


@pytest.fixture
def resident(college):
    return college.resident.resident_profile


def get_statuses(resident):
    return {week.week_start: week.status for week in get_course_weeks([resident])[resident.pk]}


def create_rotation(resident, start_date, end_date, kind="leave"):
    Rotation.objects.create(
        resident=resident,
        kind=kind,
        unit="" if kind == "leave" else "Urology",
        start_date=start_date,
        end_date=end_date,
    )


def test_weeks_run_from_admission_to_the_current_week(resident):
    week_starts = list(get_statuses(resident))

    assert (week_starts[0], week_starts[-1]) == (date(2025, 12, 1), CURRENT_WEEK)


def test_weeks_stop_at_the_end_of_the_course(resident):
    resident.course_end_date = date(2026, 12, 23)

    assert max(get_statuses(resident)) == date(2026, 12, 21)


@pytest.mark.parametrize(
    ("entry_status", "expected_status"),
    [("draft", "missing"), ("submitted", "logged"), ("returned", "logged"), ("verified", "logged")],
)
def test_week_needs_an_entry_beyond_draft(resident, entry_status, expected_status):
    EntryFactory(user=resident.user, status=entry_status, activity_date=date(2027, 1, 3))

    assert get_statuses(resident)[PREVIOUS_WEEK] == expected_status


def test_withdrawn_entry_leaves_its_week_missing(resident):
    EntryFactory(
        user=resident.user,
        status="returned",
        withdrawn_at=timezone.now(),
        activity_date=PREVIOUS_WEEK,
    )

    assert get_statuses(resident)[PREVIOUS_WEEK] == "missing"


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2027, 1, 10, 23, 58, tzinfo=INDIA), "open"),
        (datetime(2027, 1, 11, 0, 0, tzinfo=INDIA), "missing"),
    ],
)
def test_week_finishes_at_midnight_on_sunday_in_india(resident, time_machine, now, expected_status):
    time_machine.move_to(now)

    assert get_statuses(resident)[CURRENT_WEEK] == expected_status


@pytest.mark.parametrize(
    ("leaves", "expected_status"),
    [
        ([("2026-12-28", "2027-01-03")], "on_leave"),
        ([("2026-12-28", "2027-01-02")], "missing"),
        ([("2026-12-20", "2026-12-30"), ("2026-12-31", "2027-01-05")], "on_leave"),
        ([("2026-12-20", "2026-12-30"), ("2027-01-01", "2027-01-05")], "missing"),
    ],
)
def test_week_is_on_leave_when_leave_covers_every_day(resident, leaves, expected_status):
    for start_date, end_date in leaves:
        create_rotation(resident, start_date, end_date)

    assert get_statuses(resident)[PREVIOUS_WEEK] == expected_status


def test_leave_need_not_cover_days_before_admission(resident):
    create_rotation(resident, "2025-12-04", "2025-12-07")

    assert get_statuses(resident)[date(2025, 12, 1)] == "on_leave"


def test_rotation_is_not_leave(resident):
    create_rotation(resident, "2026-12-28", "2027-01-03", kind="rotation")

    assert get_statuses(resident)[PREVIOUS_WEEK] == "missing"


def test_missing_weeks_are_most_recent_first_and_include_leave(resident):
    resident.admission_date = date(2026, 12, 14)
    EntryFactory(user=resident.user, activity_date=date(2026, 12, 21))
    create_rotation(resident, "2026-12-28", "2027-01-03")

    weeks = get_missing_weeks(get_course_weeks([resident])[resident.pk])

    assert [week.week_start for week in weeks] == [PREVIOUS_WEEK, date(2026, 12, 14)]


def test_several_residents_are_counted_apart_in_two_queries(college, django_assert_num_queries):
    residents = [college.resident.resident_profile, college.unlinked_resident.resident_profile]
    EntryFactory.create_batch(2, user=college.resident)

    with django_assert_num_queries(2):
        weeks = get_course_weeks(residents)

    assert [weeks[resident.pk][-1].entry_count for resident in residents] == [2, 0]


@pytest.mark.parametrize(
    "admission_date", [date(2026, 11, 4), date(2026, 12, 27), date(2027, 1, 9)]
)
def test_recent_and_missing_weeks_omit_only_the_earlier_logged_weeks(resident, admission_date):
    resident.admission_date = admission_date
    resident.save()
    create_rotation(resident, date(2026, 11, 23), date(2026, 11, 29))
    EntryFactory(user=resident.user, activity_date=date(2026, 11, 16), status="draft")
    for activity_date in (date(2026, 11, 9), PREVIOUS_WEEK):
        EntryFactory(user=resident.user, activity_date=activity_date)
    course_weeks = get_course_weeks([resident])[resident.pk]

    weeks = get_recent_and_missing_weeks([resident], recent_week_count=2)[resident.pk]

    assert weeks == [week for week in course_weeks if week.week_start != date(2026, 11, 9)]
