from datetime import date

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.appraisals.tests.factories import AppraisalFactory
from dev.month_routes import copy_resident

BY_QUARTER_PATH = "/api/appraisals/by-quarter"
BY_RESIDENT_PATH = "/api/appraisals/by-resident"


@pytest.fixture
def hod_client(college, create_client):
    return create_client(college.hod)


def get_quarter_key(row):
    return row["quarter"]["year"], row["quarter"]["number"]


@pytest.mark.parametrize(
    ("role", "expected_quarters"),
    [
        ("hod", [4, 3]),
        ("resident", [3]),
        ("guide", [3]),
        ("co_guide", [3]),
        ("unlinked_guide", []),
        ("unlinked_resident", []),
        ("other_department_hod", []),
    ],
)
def test_list_follows_access_by_role(college, create_client, role, expected_quarters):
    AppraisalFactory(user=college.resident, quarter=3)
    AppraisalFactory(user=college.resident, quarter=4, status="draft")

    results = create_client(getattr(college, role)).get("/api/appraisals").data["results"]

    assert [appraisal["quarter"] for appraisal in results] == expected_quarters


def test_list_is_filtered_by_resident_and_quarter(college, hod_client):
    expected = AppraisalFactory(user=college.resident, quarter=3)
    AppraisalFactory(user=college.resident, quarter=4)
    AppraisalFactory(user=college.unlinked_resident, quarter=3)
    query = {"resident_id": college.resident.id, "year": 2026, "quarter": 3}

    results = hod_client.get("/api/appraisals", query).data["results"]

    assert [appraisal["id"] for appraisal in results] == [str(expected.id)]


def test_default_quarter_is_the_latest_due_one(hod_client):
    assert get_quarter_key(hod_client.get(BY_QUARTER_PATH).data) == (2026, 4)


def test_default_quarter_of_a_new_batch_is_the_current_one(hod_client):
    ResidentProfile.objects.update(admission_date=date(2027, 1, 1))

    assert get_quarter_key(hod_client.get(BY_QUARTER_PATH).data) == (2027, 1)


def test_quarter_lists_due_residents_first(college, hod_client):
    AppraisalFactory(user=college.resident)

    rows = hod_client.get(BY_QUARTER_PATH).data["results"]

    expected = [("Dr. Sana Khan", True), ("Dr. Meera Nair", False)]
    assert [(row["resident"]["full_name"], row["is_due"]) for row in rows] == expected


def test_quarter_omits_residents_admitted_after_it(college, hod_client):
    ResidentProfile.objects.filter(pk=college.resident.id).update(admission_date=date(2026, 10, 1))

    rows = hod_client.get(BY_QUARTER_PATH, {"year": 2026, "quarter": 3}).data["results"]

    assert [row["resident"]["full_name"] for row in rows] == ["Dr. Sana Khan"]


def test_quarter_options_count_due_appraisals(hod_client):
    options = hod_client.get(BY_QUARTER_PATH).data["options"]

    assert [option["due_count"] for option in options] == [0, 2, 0, 0, 0, 0]


def test_year_without_a_quarter_is_refused(hod_client):
    assert hod_client.get(BY_QUARTER_PATH, {"year": 2026}).status_code == 422


def test_guide_sees_a_drafted_quarter_as_due(college, create_client):
    AppraisalFactory(user=college.resident, status="draft")

    [row] = create_client(college.guide).get(BY_QUARTER_PATH).data["results"]

    assert (row["appraisal"], row["is_due"]) == (None, True)


def test_resident_cannot_list_a_quarter(college, create_client):
    assert create_client(college.resident).get(BY_QUARTER_PATH).status_code == 403


def test_submitted_appraisal_stays_listed_outside_changed_course_dates(college, create_client):
    AppraisalFactory(user=college.resident, quarter=1)
    ResidentProfile.objects.update(admission_date=date(2026, 10, 1))

    rows = create_client(college.resident).get(BY_RESIDENT_PATH).data["results"]

    assert [get_quarter_key(row) for row in rows] == [(2027, 1), (2026, 4), (2026, 1)]


@pytest.mark.parametrize("role", ["unlinked_resident", "unlinked_guide", "admin"])
def test_quarters_of_an_unlinked_resident_are_denied(college, create_client, role):
    client = create_client(getattr(college, role))

    assert client.get(BY_RESIDENT_PATH, {"resident_id": college.resident.id}).status_code == 403


@pytest.mark.parametrize(
    "path_template", ["/api/appraisals", BY_QUARTER_PATH, BY_RESIDENT_PATH + "?resident_id={}"]
)
def test_query_count_does_not_grow(college, hod_client, count_queries, path_template):
    path = path_template.format(college.resident.id)
    AppraisalFactory(user=college.resident, quarter=1)
    initial_query_count = count_queries(hod_client, path)
    for quarter in (2, 3, 4):
        colleague = ResidentProfile.objects.get(pk=copy_resident(college.resident.id, quarter))
        AppraisalFactory(user=colleague.user)
        AppraisalFactory(user=college.resident, quarter=quarter)

    assert count_queries(hod_client, path) == initial_query_count
