from datetime import date

import pytest

from countersign.logbook.tests.factories import EntryFactory
from countersign.reviews.tests.requests import post_decision, post_feedback


def get_items(client, query=""):
    return client.get(f"/api/reviews?{query}").data["results"]


def get_titles(client, query=""):
    return [item["entry"]["title"] for item in get_items(client, query)]


@pytest.fixture
def entries(college):
    return [
        EntryFactory(user=college.resident, title="C", activity_date=date(2027, 1, 1)),
        EntryFactory(user=college.unlinked_resident, title="B", activity_date=date(2026, 12, 31)),
        EntryFactory(
            user=college.resident, title="A", activity_date=date(2026, 12, 1), type="seminar"
        ),
    ]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [("", "ABC"), ("resident_id={}", "AC"), ("type=procedure", "BC"), ("month=2026-12-01", "AB")],
)
def test_queue_is_filtered_and_oldest_first(
    college, create_client, entries, query, expected_titles
):
    titles = get_titles(create_client(college.hod), query.format(college.resident.id))

    assert titles == list(expected_titles)


def test_guide_sees_only_linked_residents(college, create_client, entries):
    assert get_titles(create_client(college.guide)) == ["A", "C"]


def test_queue_holds_only_submitted_entries(college, create_client):
    for status in ("draft", "returned", "verified"):
        EntryFactory(user=college.resident, status=status)

    assert get_titles(create_client(college.hod)) == []


@pytest.mark.parametrize(("account", "expected_titles"), [("co_guide", "A"), ("guide", "AC")])
def test_feedback_removes_an_entry_only_from_a_co_guides_queue(
    college, create_client, entries, account, expected_titles
):
    client = create_client(getattr(college, account))

    post_feedback(client, entries[0], score=4)

    assert get_titles(client) == list(expected_titles)


def test_co_guide_has_no_decisions_to_make(college, create_client, entries):
    client = create_client(college.co_guide)

    assert client.get("/api/reviews/summary").data["decision_count"] == 0
    assert [item["can_decide"] for item in get_items(client)] == [False, False]


def test_summary_counts_matches_and_each_filter_value(college, create_client, entries):
    summary = create_client(college.hod).get("/api/reviews/summary?type=seminar").json()

    assert summary["entry_count"] == 1
    assert [resident["entry_count"] for resident in summary["residents"]] == [2, 1]
    assert summary["types"][0] == {"type": "procedure", "entry_count": 2}
    assert summary["months"][0] == {"month": "2026-12-01", "entry_count": 2}


def test_progress_counts_verified_entries_in_the_same_role(college, create_client):
    for status, role in [
        ("verified", "performed"),
        ("verified", "assisted"),
        ("submitted", "performed"),
    ]:
        EntryFactory(user=college.resident, competency=college.competency, status=status, role=role)

    [item] = get_items(create_client(college.guide))

    assert (item["achieved_count"], item["required_count"]) == (1, 2)


def test_progress_of_a_session_counts_verified_entries_without_a_role(college, create_client):
    for status, entry_type in [
        ("verified", "seminar"),
        ("verified", "procedure"),
        ("submitted", "seminar"),
    ]:
        EntryFactory(
            user=college.resident, competency=college.competency, status=status, type=entry_type
        )

    [item] = get_items(create_client(college.guide))

    assert item["achieved_count"] == 1


def test_resubmitted_entry_shows_the_latest_return_comment(college, create_client):
    entry = EntryFactory(user=college.resident)
    client = create_client(college.guide)
    for comment in ("Add the findings", "Add the outcome"):
        post_decision(client, entry, "return", comment=comment)
        create_client(college.resident).post(f"/api/entries/{entry.id}/submit")
        entry.refresh_from_db()

    assert client.get(f"/api/reviews/{entry.id}").data["return_comment"] == "Add the outcome"


@pytest.mark.parametrize("path", ["/api/reviews", "/api/reviews/summary"])
def test_query_count_does_not_grow_with_entries(college, create_client, count_queries, path):
    client = create_client(college.hod)
    EntryFactory(user=college.resident, competency=college.competency)
    initial_query_count = count_queries(client, path)

    EntryFactory.create_batch(3, user=college.unlinked_resident, competency=college.competency)

    assert count_queries(client, path) == initial_query_count
