from datetime import date

import pytest

from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.reviews.tests.requests import DECEMBER_DAY, post_sign_off, post_submission


@pytest.fixture
def month(college):
    return MonthFactory(user=college.resident)


def get_detail(client, month):
    return client.get(f"/api/monthly-verifications/{month.id}")


def test_figures_omit_drafts_and_other_months(college, create_client, month):
    values = {"user": college.resident, "activity_date": DECEMBER_DAY}
    EntryFactory(status="verified", score=5, **values)
    EntryFactory(status="verified", score=2, type="diagnostic", **values)
    EntryFactory(type="seminar", **values)
    EntryFactory(status="draft", type="teaching", **values)
    EntryFactory(user=college.resident, status="verified", score=1)

    data = get_detail(create_client(college.resident), month).data

    assert (data["clinical_count"], data["academic_count"], data["teaching_count"]) == (2, 1, 0)
    assert data["mean_score"] == 3.5


def test_missing_weeks_are_those_that_touch_the_month(college, create_client, month):
    for day in (date(2026, 12, 7), date(2026, 12, 14), date(2027, 1, 2)):
        EntryFactory(user=college.resident, activity_date=day)

    weeks = get_detail(create_client(college.hod), month).data["missing_weeks"]

    assert [week["week_start"] for week in weeks] == ["2026-12-21", "2026-11-30"]


def test_history_is_newest_first(college, create_client, month):
    post_sign_off(create_client(college.hod), month)
    post_submission(create_client(college.resident), DECEMBER_DAY)

    history = get_detail(create_client(college.co_guide), month).data["history"]

    assert [(event["action"], event["actor_name"]) for event in history] == [
        ("reopened", "Dr. Meera Nair"),
        ("verified", "Dr. Kavita Shah"),
    ]


@pytest.mark.parametrize(
    "account", ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]
)
def test_outsider_cannot_open_a_month(college, create_client, month, account):
    assert get_detail(create_client(getattr(college, account)), month).status_code == 403
