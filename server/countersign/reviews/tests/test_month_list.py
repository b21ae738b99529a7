from datetime import date

import pytest
from django.utils import timezone

from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.reviews.tests.requests import DECEMBER_DAY

PATH = "/api/monthly-verifications"


@pytest.fixture
def months(college):
    return [
        MonthFactory(user=college.resident),
        MonthFactory(user=college.unlinked_resident, pending_since=None),
        MonthFactory(user=college.resident, month=date(2026, 11, 1), status="done"),
    ]


@pytest.mark.parametrize(
    ("account", "query", "expected_indexes"),
    [
        ("hod", "", [0, 1, 2]),
        ("hod", "month=2026-11-15", [2]),
        ("hod", "needs_my_sign_off=true", [0, 1]),
        ("guide", "needs_my_sign_off=true", [0, 2]),
        ("co_guide", "needs_my_sign_off=true", []),
        ("resident", "", [0, 2]),
        ("other_department_hod", "", []),
    ],
)
def test_list_follows_role_and_filters(
    college, create_client, months, account, query, expected_indexes
):
    results = create_client(getattr(college, account)).get(f"{PATH}?{query}").data["results"]

    assert [month["id"] for month in results] == [
        str(months[index].id) for index in expected_indexes
    ]


def test_next_page_continues_within_a_month(college, create_client, months):
    client = create_client(college.hod)

    next_page = client.get(client.get(f"{PATH}?page_size=1").data["next"])

    assert next_page.data["results"][0]["id"] == str(months[1].id)


def test_counts_omit_drafts_withdrawn_entries_and_other_months(college, create_client, months):
    values = {"user": college.resident, "activity_date": DECEMBER_DAY}
    for status in ("draft", "submitted", "verified", "verified"):
        EntryFactory(status=status, **values)
    EntryFactory(status="returned", withdrawn_at=timezone.now(), **values)
    EntryFactory(user=college.resident, activity_date=date(2027, 1, 1))

    month = create_client(college.resident).get(PATH).data["results"][0]

    assert (month["submitted_count"], month["returned_count"], month["verified_count"]) == (1, 0, 2)


def test_summary_counts_by_month(college, create_client, months):
    summary = create_client(college.hod).get(f"{PATH}/summary").json()

    assert summary["months"][0] == {
        "month": "2026-12-01",
        "total_count": 2,
        "done_count": 0,
        "overdue_count": 1,
        "unsigned_count": 2,
    }


def test_summary_counts_by_resident(college, create_client, months):
    residents = create_client(college.hod).get(f"{PATH}/summary").data["residents"]

    assert [(row["resident_name"], row["done_count"], row["total_count"]) for row in residents] == [
        ("Dr. Meera Nair", 1, 2),
        ("Dr. Sana Khan", 0, 1),
    ]


def test_resident_sees_the_next_verification_date(college, create_client):
    summary = create_client(college.resident).get(f"{PATH}/summary").data

    assert summary["next_verification_date"] == "2027-02-01"


@pytest.mark.parametrize("path", [PATH, f"{PATH}/summary"])
def test_query_count_does_not_grow_with_months(college, create_client, count_queries, path):
    client = create_client(college.hod)
    MonthFactory(user=college.resident)
    initial_query_count = count_queries(client, path)

    MonthFactory(user=college.unlinked_resident, status="done")

    assert count_queries(client, path) == initial_query_count
