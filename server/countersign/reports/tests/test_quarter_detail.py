from datetime import date

import pytest

from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.logbook.tests.factories import EntryFactory


@pytest.fixture
def get_detail(college, create_client):
    def request_detail(quarter="2026/4", user=college.hod):
        return create_client(user).get(f"/api/residents/{college.resident.id}/quarters/{quarter}")

    return request_detail


def test_figures_cover_exactly_the_quarter(college, get_detail):
    scores_by_date = {"2026-09-30": 1, "2026-10-01": 3, "2026-12-31": 4, "2027-01-01": 1}
    for day, score in scores_by_date.items():
        activity_date = date.fromisoformat(day)
        EntryFactory(
            user=college.resident, activity_date=activity_date, status="verified", score=score
        )

    detail = get_detail().data

    assert (detail["verified_count"], detail["mean_score"]) == (2, 3.5)


def test_missing_weeks_share_a_day_with_the_quarter(get_detail):
    weeks = get_detail().data["missing_weeks"]

    assert (weeks[0]["week_start"], weeks[-1]["week_start"]) == ("2026-12-28", "2026-09-28")


def test_previous_appraisal_is_the_latest_earlier_submitted_one(college, get_detail):
    AppraisalFactory(user=college.resident, quarter=1)
    expected = AppraisalFactory(user=college.resident, quarter=2)
    AppraisalFactory(user=college.resident, quarter=3, status="draft")
    AppraisalFactory(user=college.resident, year=2027, quarter=1)

    assert get_detail().data["previous_appraisal"]["id"] == str(expected.id)


@pytest.mark.parametrize(("role", "is_visible"), [("hod", True), ("guide", False)])
def test_draft_is_included_only_for_the_hod(college, get_detail, role, is_visible):
    AppraisalFactory(user=college.resident, status="draft")

    detail = get_detail(user=getattr(college, role)).data

    assert (detail["resident_quarter"]["appraisal"] is not None) == is_visible


@pytest.mark.parametrize("quarter", ["2025/3", "2027/2", "2026/5", "99999/1"])
def test_quarter_outside_the_begun_course_is_denied(get_detail, quarter):
    assert get_detail(quarter).status_code == 403
