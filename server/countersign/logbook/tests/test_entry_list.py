from datetime import date
from uuid import uuid4

import pytest

from countersign.accounts import pagination
from countersign.accounts.pagination import build_page_filter
from countersign.logbook.models import LogEntry
from countersign.logbook.tests.factories import EntryFactory


def get_titles(response):
    return [entry["title"] for entry in response.data["results"]]


def test_next_page_skips_nothing_after_earlier_entries_are_reviewed(college, create_client):
    for title in "ABCD":
        EntryFactory(user=college.resident, title=title)
    client = create_client(college.guide)
    first_page = client.get("/api/entries?status=submitted&ordering=oldest&page_size=2")
    LogEntry.objects.filter(title__in=get_titles(first_page)).update(status="returned")

    assert get_titles(client.get(first_page.data["next"])) == ["C", "D"]


def test_page_stays_full_if_an_entry_is_reviewed_during_the_request(
    college, create_client, monkeypatch
):
    for day, title in enumerate("ABCDE", start=1):
        EntryFactory(user=college.resident, title=title, activity_date=date(2027, 1, day))

    def build_filter_then_review(*arguments):
        result = build_page_filter(*arguments)
        LogEntry.objects.filter(title__in=["A", "B"]).update(status="returned")
        return result

    monkeypatch.setattr(pagination, "build_page_filter", build_filter_then_review)

    page = create_client(college.hod).get(
        "/api/entries?status=submitted&ordering=oldest&page_size=2"
    )

    assert get_titles(page) == ["C", "D"]


def test_department_pages_interleave_residents_by_date(college, create_client):
    for day, title in enumerate("ABCDEF", start=1):
        user = college.unlinked_resident if title in "AE" else college.resident
        EntryFactory(user=user, title=title, activity_date=date(2027, 1, day))
    client = create_client(college.hod)

    pages = [client.get("/api/entries?page_size=2")]
    while next_url := pages[-1].data["next"]:
        pages.append(client.get(next_url))

    assert [get_titles(page) for page in pages] == [["F", "E"], ["D", "C"], ["B", "A"]]


def test_department_pages_can_start_with_the_oldest_entry(college, create_client):
    for day, title in enumerate("ABCD", start=1):
        user = college.unlinked_resident if title == "B" else college.resident
        EntryFactory(user=user, title=title, activity_date=date(2027, 1, day))

    page = create_client(college.hod).get("/api/entries?page_size=2&ordering=oldest")

    assert get_titles(page) == ["A", "B"]


@pytest.mark.parametrize("search", ["SYNDROME", "SJÖGREN"])
def test_search_ignores_letter_case(college, create_client, search):
    EntryFactory(user=college.resident, title="Sjögren syndrome")

    page = create_client(college.resident).get("/api/entries", {"search": search})

    assert get_titles(page) == ["Sjögren syndrome"]


def test_faculty_list_omits_drafts(college, create_client):
    EntryFactory(user=college.resident, status="draft")

    assert get_titles(create_client(college.hod).get("/api/entries")) == []


def test_query_count_does_not_grow_with_entries(college, create_client, count_queries):
    client = create_client(college.hod)
    EntryFactory(user=college.resident, competency=college.competency)
    initial_query_count = count_queries(client, "/api/entries")

    EntryFactory.create_batch(3, user=college.unlinked_resident, competency=college.competency)

    assert count_queries(client, "/api/entries") == initial_query_count


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("", ["Chest drain", "Thyroid storm", "Appendicectomy"]),
        ("ordering=oldest", ["Appendicectomy", "Thyroid storm", "Chest drain"]),
        ("status=draft&status=verified", ["Chest drain", "Appendicectomy"]),
        ("type=seminar", ["Thyroid storm"]),
        ("role=assisted", ["Chest drain"]),
        ("competency_id={competency_id}", ["Appendicectomy"]),
        ("start_date=2027-01-05&end_date=2027-01-05", ["Thyroid storm"]),
        ("search=EMPYEMA+chest", ["Chest drain"]),
        ("search=214", ["Appendicectomy"]),
        ("search=%25", []),
    ],
)
def test_list_is_filtered_by_its_query(college, create_client, query, expected_titles):
    EntryFactory(
        user=college.resident,
        title="Appendicectomy",
        activity_date=date(2027, 1, 4),
        status="verified",
        competency=college.competency,
        patient_ref="Case 214",
    )
    EntryFactory(
        user=college.resident, title="Thyroid storm", activity_date=date(2027, 1, 5), type="seminar"
    )
    EntryFactory(
        user=college.resident, title="Chest drain", status="draft", role="assisted", notes="Empyema"
    )
    path = f"/api/entries?{query.format(competency_id=college.competency.id)}"

    assert get_titles(create_client(college.resident).get(path)) == expected_titles


@pytest.mark.parametrize("user_name", ["resident", "guide", "co_guide", "hod"])
def test_resident_and_linked_faculty_open_an_entry(college, create_client, user_name):
    entry = EntryFactory(user=college.resident)

    response = create_client(getattr(college, user_name)).get(f"/api/entries/{entry.id}")

    assert response.data["resident_name"] == "Dr. Meera Nair"


@pytest.mark.parametrize(
    "user_name", ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]
)
def test_hidden_entry_is_indistinguishable_from_a_missing_one(college, create_client, user_name):
    entry = EntryFactory(user=college.resident)
    client = create_client(getattr(college, user_name))

    hidden, missing = (client.get(f"/api/entries/{entry_id}") for entry_id in (entry.id, uuid4()))

    assert (hidden.status_code, hidden.data) == (403, missing.data)


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_matches_a_wildcard_character_literally(college, create_client, search):
    EntryFactory(user=college.resident, title="Burns")
    EntryFactory(user=college.resident, title=f"Burns {search}")

    page = create_client(college.resident).get("/api/entries", {"search": search})

    assert get_titles(page) == [f"Burns {search}"]


def test_search_word_does_not_span_two_fields(college, create_client):
    EntryFactory(user=college.resident, title="Chest drain", diagnosis="Empyema")

    page = create_client(college.resident).get("/api/entries", {"search": "drainempyema"})

    assert get_titles(page) == []
