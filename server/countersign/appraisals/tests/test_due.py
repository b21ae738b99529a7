from datetime import date, datetime

import pytest

from countersign.appraisals.due import get_due_quarters
from countersign.appraisals.models import SCORE_FIELDS, Appraisal
from countersign.appraisals.quarters import Quarter

Q3, Q4, Q1 = Quarter(2026, 3), Quarter(2026, 4), Quarter(2027, 1)


@pytest.fixture
def resident(college):
    college.resident.approved_at = datetime.fromisoformat("2026-10-01T12:00+05:30")
    return college.resident.resident_profile


def list_due_quarters(resident):
    return get_due_quarters([resident])[resident.pk]


def test_finished_quarters_are_due_from_the_one_before_approval(resident):
    assert list_due_quarters(resident) == [Q3, Q4]


def test_only_previous_quarter_is_due_after_a_recent_approval(college):
    assert list_due_quarters(college.resident.resident_profile) == [Q4]


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-03-16T23:59+05:30", [Q3, Q4]), ("2027-03-17T00:00+05:30", [Q3, Q4, Q1])],
)
def test_quarter_falls_due_14_days_before_its_last_day(resident, time_machine, now, expected):
    time_machine.move_to(datetime.fromisoformat(now))

    assert list_due_quarters(resident) == expected


@pytest.mark.parametrize(("status", "expected"), [("submitted", [Q3]), ("draft", [Q3, Q4])])
def test_quarter_is_due_until_submission(college, resident, status, expected):
    scores = dict.fromkeys(SCORE_FIELDS, 4)
    Appraisal.objects.create(
        resident=resident, hod=college.hod, year=2026, quarter=4, status=status, **scores
    )

    assert list_due_quarters(resident) == expected


def test_quarter_before_admission_is_not_due(resident):
    resident.admission_date = date(2026, 10, 1)

    assert list_due_quarters(resident) == [Q4]


def test_quarter_after_course_end_is_not_due(resident):
    resident.course_end_date = date(2026, 9, 30)

    assert list_due_quarters(resident) == [Q3]


def test_nothing_is_due_for_a_disabled_resident(resident):
    resident.user.status = "disabled"

    assert list_due_quarters(resident) == []


def test_quarter_before_approval_stays_due_in_a_later_quarter(college, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-04-01T12:00+05:30"))

    assert list_due_quarters(college.resident.resident_profile) == [Q4, Q1]
