from datetime import date, datetime

import pytest

from countersign.accounts.models import ResidentProfile, User
from countersign.core.row_level_security import enforce_row_level_security
from countersign.logbook.models import MonthEvent, MonthlyVerification
from countersign.logbook.selectors.months import get_next_verification_date, get_overdue_months
from countersign.logbook.services.month_creation import (
    create_course_months,
    create_due_months,
    update_course_months,
)
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory


def get_pending_dates(user):
    months = MonthlyVerification.objects.filter(resident_id=user.id)
    return dict(months.values_list("month", "pending_since"))


def update_course(user, **dates):
    ResidentProfile.objects.filter(pk=user.id).update(**dates)
    return ResidentProfile.objects.get(pk=user.id)


def test_approval_creates_elapsed_months_without_pending_since(college):
    resident = update_course(college.resident, admission_date=date(2026, 11, 30))

    with enforce_row_level_security(college.admin.id):
        create_course_months([resident])

    assert get_pending_dates(college.resident) == {date(2026, 11, 1): None, date(2026, 12, 1): None}


def test_extended_course_makes_a_month_with_a_submitted_entry_pending_since_today(college):
    resident = update_course(college.resident, admission_date=date(2026, 11, 1))
    EntryFactory(user=college.resident, activity_date=date(2026, 11, 30), status="verified")
    EntryFactory(user=college.resident, activity_date=date(2026, 12, 1), status="submitted")

    with enforce_row_level_security(college.admin.id):
        create_course_months([resident])

    assert get_pending_dates(college.resident) == {
        date(2026, 11, 1): None,
        date(2026, 12, 1): date(2027, 1, 8),
    }


def test_shortened_course_loses_only_months_without_history(college):
    create_course_months([update_course(college.resident, admission_date=date(2026, 9, 15))])
    december = MonthlyVerification.objects.get(month=date(2026, 12, 1))
    MonthEvent.objects.create(
        verification=december, resident=december.resident, action="verified", actor=college.hod
    )
    resident = update_course(
        college.resident, admission_date=date(2026, 10, 5), course_end_date=date(2026, 10, 20)
    )

    update_course_months(resident)

    assert set(get_pending_dates(college.resident)) == {date(2026, 10, 1), date(2026, 12, 1)}


@pytest.mark.parametrize(
    ("now", "expected_pending_since"),
    [("2027-01-31T23:59+05:30", None), ("2027-02-01T00:00+05:30", date(2027, 2, 1))],
)
def test_month_falls_due_at_midnight_in_india(college, time_machine, now, expected_pending_since):
    time_machine.move_to(datetime.fromisoformat(now))

    create_due_months()

    assert get_pending_dates(college.resident).get(date(2027, 1, 1)) == expected_pending_since


def test_second_run_creates_nothing(college):
    assert [create_due_months(), create_due_months()] == [2, 0]


def test_job_leaves_months_of_the_approval_unchanged(college):
    create_course_months([college.resident.resident_profile])

    create_due_months()

    assert set(get_pending_dates(college.resident).values()) == {None}


def test_job_catches_up_after_downtime(college, time_machine):
    time_machine.move_to(date(2027, 3, 5))

    create_due_months()

    assert get_pending_dates(college.resident) == {
        date(2027, 1, 1): date(2027, 2, 1),
        date(2027, 2, 1): date(2027, 3, 1),
    }


def test_last_month_is_the_one_in_which_the_course_ends(college, time_machine):
    update_course(college.resident, course_end_date=date(2027, 1, 1))
    time_machine.move_to(date(2027, 4, 2))

    create_due_months()

    assert list(get_pending_dates(college.resident)) == [date(2027, 1, 1)]


def test_no_month_precedes_admission(college):
    update_course(college.resident, admission_date=date(2027, 1, 4))

    create_due_months()

    assert get_pending_dates(college.resident) == {}


@pytest.mark.parametrize("status", ["pending_link", "disabled"])
def test_inactive_resident_gets_no_month(college, status):
    User.objects.filter(id=college.resident.id).update(status=status)

    create_due_months()

    assert get_pending_dates(college.resident) == {}


@pytest.mark.parametrize(
    ("values", "is_overdue"),
    [
        ({"pending_since": date(2027, 1, 1)}, True),
        ({"pending_since": date(2027, 1, 2)}, False),
        ({"pending_since": None}, False),
        ({"status": "done"}, False),
    ],
)
def test_pending_month_is_overdue_after_seven_days(college, values, is_overdue):
    MonthFactory(user=college.resident, **values)

    assert get_overdue_months().exists() == is_overdue


@pytest.mark.parametrize(
    ("course_end_date", "expected_date"),
    [(date(2027, 1, 2), date(2027, 2, 1)), (date(2026, 12, 31), None)],
)
def test_next_verification_date_ends_with_the_course(college, course_end_date, expected_date):
    resident = update_course(college.resident, course_end_date=course_end_date)

    assert get_next_verification_date(resident) == expected_date
