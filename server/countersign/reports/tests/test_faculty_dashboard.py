from datetime import date

import pytest
from django.utils import timezone

from countersign.accounts.models import ResidentProfile, User
from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.postings.tests.factories import DrpPostingFactory, RotationFactory
from countersign.thesis.models import ThesisCategory
from countersign.thesis.tests.factories import ThesisItemFactory
from dev.month_routes import copy_resident

CURRENT_WEEK_START = date(2027, 1, 4)
PREVIOUS_WEEK_START = date(2026, 12, 28)
FINAL_YEAR_END_DATE = date(2027, 6, 30)
UNREADY_PATH = "/api/dashboard/unready-residents"


@pytest.fixture
def get_dashboard(college, create_client):
    return lambda user=college.hod: create_client(user).get("/api/dashboard").json()["faculty"]


@pytest.fixture
def get_standing(college, get_dashboard):
    def request_dashboard(user=college.hod):
        rows = {row["resident"]["id"]: row for row in get_dashboard(user)["residents"]}
        return rows[str(college.resident.id)]

    return request_dashboard


def list_names(dashboard):
    return [row["resident"]["full_name"] for row in dashboard["residents"]]


def create_colleagues(college, count):
    return [
        User.objects.get(id=copy_resident(college.resident.id, index)) for index in range(count)
    ]


@pytest.mark.parametrize(
    ("role", "expected_names"),
    [
        ("hod", ["Dr. Meera Nair", "Dr. Sana Khan"]),
        ("guide", ["Dr. Meera Nair"]),
        ("co_guide", ["Dr. Meera Nair"]),
        ("unlinked_guide", []),
        ("other_department_hod", []),
    ],
)
def test_only_linked_residents_are_listed(college, get_dashboard, role, expected_names):
    assert list_names(get_dashboard(getattr(college, role))) == expected_names


def test_unapproved_faculty_have_no_dashboard(college, create_client):
    User.objects.filter(id=college.guide.id).update(status="pending_link")

    assert create_client(college.guide).get("/api/dashboard").status_code == 403


def test_only_submitted_entries_are_pending(college, get_standing):
    for status in ("draft", "submitted", "submitted", "returned", "verified"):
        EntryFactory(user=college.resident, status=status)

    assert get_standing()["pending_entry_count"] == 2


def test_only_undecided_thesis_items_are_pending(college, get_standing):
    for status in ("uploaded", "under_review", "revise", "accepted"):
        ThesisItemFactory(user=college.resident, status=status)

    assert get_standing()["pending_thesis_count"] == 2


def test_month_is_overdue_after_7_pending_days(college, get_standing):
    MonthFactory(user=college.resident, month=date(2026, 10, 1), status="done")
    MonthFactory(user=college.resident, month=date(2026, 11, 1), pending_since=date(2027, 1, 2))
    overdue = MonthFactory(user=college.resident, pending_since=date(2027, 1, 1))

    assert get_standing()["overdue_months"] == [{"id": str(overdue.id), "month": "2026-12-01"}]


@pytest.mark.parametrize(("status", "expected"), [("draft", [4]), ("submitted", [])])
def test_appraisal_is_due_until_submitted(college, get_standing, status, expected):
    AppraisalFactory(user=college.resident, status=status)

    assert [quarter["number"] for quarter in get_standing()["due_quarters"]] == expected


def test_recent_weeks_are_the_last_12(college, get_standing):
    EntryFactory(user=college.resident, activity_date=PREVIOUS_WEEK_START)

    statuses = [week["status"] for week in get_standing()["recent_weeks"]]

    assert statuses == ["missing"] * 10 + ["logged", "open"]


def test_week_of_leave_is_flagged_without_needing_attention(college, get_standing):
    ResidentProfile.objects.update(admission_date=PREVIOUS_WEEK_START)
    dates = {"start_date": PREVIOUS_WEEK_START, "end_date": CURRENT_WEEK_START}
    RotationFactory(user=college.resident, kind="leave", **dates)

    standing = get_standing(college.guide)

    expected = {"missing_week_count": 1, "leave_week_count": 1, "needs_attention": False}
    assert {name: standing[name] for name in expected} == expected


@pytest.mark.parametrize(("role", "expected"), [("hod", True), ("guide", False)])
def test_due_appraisal_needs_attention_only_from_the_hod(college, get_standing, role, expected):
    ResidentProfile.objects.update(admission_date=PREVIOUS_WEEK_START)
    EntryFactory(user=college.resident, activity_date=PREVIOUS_WEEK_START, status="verified")

    assert get_standing(getattr(college, role))["needs_attention"] is expected


def test_order_is_overdue_then_missing_weeks_then_pending_then_name(college, get_dashboard):
    ResidentProfile.objects.update(admission_date=CURRENT_WEEK_START)
    pending, missing, overdue = create_colleagues(college, 3)
    EntryFactory(user=pending)
    ResidentProfile.objects.filter(pk=missing.id).update(admission_date=date(2027, 1, 1))
    MonthFactory(user=overdue)

    expected_users = [overdue, missing, pending, college.resident, college.unlinked_resident]
    assert list_names(get_dashboard()) == [user.full_name for user in expected_users]


def test_former_resident_has_pending_work_but_no_weeks(college, get_standing):
    EntryFactory(user=college.resident, activity_date=date(2026, 9, 1))
    ResidentProfile.objects.update(course_end_date=date(2026, 9, 30))

    standing = get_standing()

    assert (standing["pending_entry_count"], standing["recent_weeks"]) == (1, [])


@pytest.mark.parametrize(
    ("course_end_date", "is_listed"),
    [("2027-01-07", False), ("2027-01-08", True), ("2028-01-07", True), ("2028-01-08", False)],
)
def test_only_final_year_residents_are_unready(college, create_client, course_end_date, is_listed):
    ResidentProfile.objects.filter(pk=college.resident.id).update(course_end_date=course_end_date)

    resident_ids = create_client(college.hod).get(UNREADY_PATH).data["resident_ids"]

    assert resident_ids == ([str(college.resident.id)] if is_listed else [])


def test_final_year_resident_who_meets_every_requirement_is_omitted(college, create_client):
    admission_date = date(2026, 10, 1)
    ResidentProfile.objects.update(
        admission_date=admission_date, course_end_date=FINAL_YEAR_END_DATE
    )
    user = college.resident
    for category in ThesisCategory:
        ThesisItemFactory(user=user, category=category, status="accepted")
    for month in (10, 11, 12):
        MonthFactory(
            user=user, month=date(2026, month, 1), status="done", guide_signed_off_at=timezone.now()
        )
    DrpPostingFactory(user=user, start_date=admission_date, end_date=date(2026, 12, 31))
    AppraisalFactory(user=user)
    EntryFactory.create_batch(2, user=user, competency=college.competency, status="verified")

    resident_ids = create_client(college.hod).get(UNREADY_PATH).data["resident_ids"]

    assert resident_ids == [str(college.unlinked_resident.id)]


def test_guide_cannot_list_unready_residents(college, create_client):
    assert create_client(college.guide).get(UNREADY_PATH).status_code == 403


@pytest.mark.parametrize("path", ["/api/dashboard", UNREADY_PATH])
def test_query_count_does_not_grow(college, create_client, count_queries, path):
    ResidentProfile.objects.update(course_end_date=FINAL_YEAR_END_DATE)
    client = create_client(college.hod)
    initial_query_count = count_queries(client, path)
    for colleague in create_colleagues(college, 3):
        for create_record in (EntryFactory, MonthFactory, ThesisItemFactory, AppraisalFactory):
            create_record(user=colleague)

    assert count_queries(client, path) == initial_query_count
