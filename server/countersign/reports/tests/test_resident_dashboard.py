from datetime import date

import pytest
from django.utils import timezone

from countersign.accounts.models import ResidentProfile, User
from countersign.logbook.tests.factories import EntryFactory


@pytest.fixture
def get_dashboard(college, create_client):
    return lambda: create_client(college.resident).get("/api/dashboard").json()["resident"]


def test_entries_are_counted_by_status(college, get_dashboard):
    for status in ["draft", "submitted", "submitted", "verified"]:
        EntryFactory(user=college.resident, status=status)

    expected_counts = {"draft": 1, "submitted": 2, "returned": 0, "verified": 1}
    assert get_dashboard()["status_counts"] == expected_counts


def test_withdrawn_entry_is_not_counted(college, get_dashboard):
    EntryFactory(user=college.resident, status="returned", withdrawn_at=timezone.now())

    dashboard = get_dashboard()

    assert (dashboard["status_counts"]["returned"], dashboard["day_counts"]) == (0, {})


def test_day_counts_cover_only_the_current_week(college, get_dashboard):
    for day in [3, 4, 4, 8]:
        EntryFactory(user=college.resident, activity_date=date(2027, 1, day))

    assert get_dashboard()["day_counts"] == {"2027-01-04": 2, "2027-01-08": 1}


def test_weeks_show_missing_and_logged_ones(college, get_dashboard):
    EntryFactory(user=college.resident)

    assert get_dashboard()["weeks"][-2:] == [
        {"week_start": "2026-12-28", "entry_count": 0, "status": "missing"},
        {"week_start": "2027-01-04", "entry_count": 1, "status": "logged"},
    ]


def test_progress_is_totalled_by_category(college, get_dashboard):
    EntryFactory(user=college.resident, competency=college.competency, status="verified")

    assert get_dashboard()["progress"]["categories"] == [
        {"category": "procedure", "required": 2, "achieved": 1, "pending": 0}
    ]


@pytest.mark.parametrize(
    ("course_end_date", "expected_date"), [("2027-01-01", "2027-02-01"), ("2026-12-31", None)]
)
def test_next_verification_follows_each_month_of_the_course(
    college, get_dashboard, course_end_date, expected_date
):
    ResidentProfile.objects.filter(user=college.resident).update(course_end_date=course_end_date)

    assert get_dashboard()["next_verification_date"] == expected_date


def test_resident_awaiting_approval_sees_their_drafts(college, get_dashboard):
    User.objects.filter(id=college.resident.id).update(status="pending_link", approved_at=None)
    EntryFactory(user=college.resident, status="draft")

    assert get_dashboard()["status_counts"]["draft"] == 1


def test_admin_has_no_dashboard(college, create_client):
    assert create_client(college.admin).get("/api/dashboard").status_code == 403


def test_query_count_does_not_grow_with_entries(college, create_client, count_queries):
    client = create_client(college.resident)
    initial_query_count = count_queries(client, "/api/dashboard")

    EntryFactory.create_batch(3, user=college.resident, competency=college.competency)

    assert count_queries(client, "/api/dashboard") == initial_query_count
