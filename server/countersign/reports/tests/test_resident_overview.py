from datetime import date

import pytest
from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.postings.tests.factories import DrpPostingFactory
from countersign.thesis.tests.factories import ThesisItemFactory


@pytest.fixture
def path(college):
    return f"/api/residents/{college.resident.id}"


@pytest.fixture
def get_overview(college, create_client, path):
    return lambda user=college.hod: create_client(user).get(path).json()


def test_activity_counts_a_month_by_kind(college, get_overview):
    EntryFactory(user=college.resident, status="verified", score=5)
    EntryFactory(user=college.resident, type="diagnostic", status="verified", score=None)
    EntryFactory(user=college.resident, type="seminar", status="verified", score=2)
    EntryFactory(user=college.resident, type="teaching")

    assert get_overview()["activity"][-1] == {
        "month": "2027-01-01",
        "clinical_count": 2,
        "academic_count": 1,
        "teaching_count": 1,
        "verified_count": 3,
        "mean_score": 3.5,
    }


def test_draft_and_withdrawn_entries_are_not_counted(college, get_overview):
    EntryFactory(user=college.resident, status="draft")
    EntryFactory(user=college.resident, status="returned", withdrawn_at=timezone.now())

    assert get_overview()["clinical_count"] == 0


def test_activity_includes_months_without_entries(get_overview):
    ResidentProfile.objects.update(admission_date=date(2026, 11, 30))

    months = [row["month"] for row in get_overview()["activity"]]

    assert months == ["2026-11-01", "2026-12-01", "2027-01-01"]


def test_activity_keeps_entries_outside_changed_course_dates(college, get_overview):
    EntryFactory(user=college.resident, activity_date=date(2026, 12, 5))
    ResidentProfile.objects.update(admission_date=date(2027, 1, 1))

    assert [row["clinical_count"] for row in get_overview()["activity"]] == [1, 0]


def test_records_are_counted(college, get_overview):
    MonthFactory(user=college.resident, status="done", month=date(2026, 11, 1))
    MonthFactory(user=college.resident)
    AppraisalFactory(user=college.resident, quarter=3)
    AppraisalFactory(user=college.resident, status="draft")
    ThesisItemFactory.create_batch(2, user=college.resident)
    DrpPostingFactory(user=college.resident, start_date=date(2026, 6, 1), end_date=date(2026, 6, 9))

    overview = get_overview()

    expected = {
        "verified_month_count": 1,
        "submitted_appraisal_count": 1,
        "thesis_item_count": 2,
        "drp_day_count": 9,
    }
    assert {name: overview[name] for name in expected} == expected


def test_co_guide_sees_the_name_of_the_guide(college, get_overview):
    assert get_overview(college.co_guide)["profile"]["guide"]["full_name"] == "Dr. Anil Rao"


@pytest.mark.parametrize("suffix", ["", "/quarters/2026/4"])
@pytest.mark.parametrize(
    "role", ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]
)
def test_unlinked_user_is_denied(college, create_client, path, role, suffix):
    assert create_client(getattr(college, role)).get(path + suffix).status_code == 403


def test_query_count_does_not_grow(college, create_client, count_queries, path):
    client = create_client(college.hod)
    initial_query_count = count_queries(client, path)
    for month in (date(2026, 10, 1), date(2026, 11, 1)):
        EntryFactory(user=college.resident, activity_date=month)
        MonthFactory(user=college.resident, month=month)

    assert count_queries(client, path) == initial_query_count
