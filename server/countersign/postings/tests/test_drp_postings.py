from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from countersign.postings.models import DrpPosting
from countersign.postings.tests.factories import DrpPostingFactory

PATH = "/api/drp-postings"
BODY = {
    "district": "Pune",
    "facility": "District Hospital, Aundh",
    "start_date": "2026-11-01",
    "end_date": "2026-11-30",
    "supervisor_name": "Dr. Sunita More",
    "notes": "Casualty and minor theatre.",
}
OVERLAP_MESSAGE = (
    "These dates overlap your posting at Rural Hospital, Wai, 1 Oct 2026 to 31 Oct 2026."
)


@pytest.fixture
def client(college, create_client):
    return create_client(college.resident)


@pytest.fixture
def posting(college):
    return DrpPostingFactory(user=college.resident)


def test_created_posting_keeps_client_id_and_content(client):
    body = {**BODY, "id": str(uuid4())}

    assert client.post(PATH, body).status_code == 201
    assert client.get(f"{PATH}/{body['id']}").json().items() >= body.items()


def test_unapproved_resident_creates_posting(college, create_client):
    college.unlinked_resident.status = "pending_link"
    college.unlinked_resident.save()

    assert create_client(college.unlinked_resident).post(PATH, BODY).status_code == 201


@pytest.mark.parametrize(
    ("change", "expected_field"),
    [
        ({"end_date": "2026-10-31"}, "end_date"),
        ({"start_date": "2023-01-01"}, "start_date"),
        ({"end_date": "9999-12-31"}, "end_date"),
        ({"district": " "}, "district"),
        ({"facility": "x" * 201}, "facility"),
        ({"notes": "x" * 4001}, "notes"),
    ],
)
def test_invalid_field_is_refused(client, change, expected_field):
    response = client.post(PATH, {**BODY, **change})

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_one_day_posting_is_accepted(client):
    assert client.post(PATH, {**BODY, "end_date": BODY["start_date"]}).status_code == 201


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_field"),
    [
        ("2026-10-31", "2026-11-30", "start_date"),
        ("2026-10-10", "2026-10-12", "start_date"),
        ("2026-09-01", "2026-10-01", "end_date"),
        ("2026-09-01", "2026-11-30", "end_date"),
    ],
)
def test_overlap_refusal_names_other_posting(client, posting, start_date, end_date, expected_field):
    response = client.post(PATH, {**BODY, "start_date": start_date, "end_date": end_date})

    assert response.status_code == 422
    assert response.json()["fields"] == {expected_field: OVERLAP_MESSAGE}


def test_posting_may_start_the_day_after_another_ends(client, posting):
    assert client.post(PATH, BODY).status_code == 201


def test_postings_of_two_residents_may_overlap(college, create_client, posting):
    response = create_client(college.unlinked_resident).post(
        PATH, {**BODY, "start_date": "2026-10-01"}
    )

    assert response.status_code == 201


def test_edit_into_overlap_is_refused(client, posting):
    other_id = client.post(PATH, BODY).json()["id"]

    response = client.patch(f"{PATH}/{other_id}", {"start_date": "2026-10-20"})

    assert response.json()["message"] == OVERLAP_MESSAGE


def test_edit_increases_revision(client, posting):
    body = client.patch(f"{PATH}/{posting.id}", {"end_date": "2026-11-15", "revision": 1}).json()

    assert (body["end_date"], body["revision"]) == ("2026-11-15", 2)


def test_edit_of_stale_revision_is_a_conflict(client, posting):
    assert client.patch(f"{PATH}/{posting.id}", {"notes": "x", "revision": 2}).status_code == 409


def test_delete_of_stale_revision_is_a_conflict(client, posting):
    assert client.delete(f"{PATH}/{posting.id}?revision=2").status_code == 409


def test_repeated_create_stores_one_posting(client):
    body = {**BODY, "mutation_id": str(uuid4())}

    statuses = [client.post(PATH, body).status_code for _ in range(2)]

    assert (statuses, DrpPosting.objects.count()) == ([201, 201], 1)


def test_repeated_delete_succeeds(client, posting):
    path = f"{PATH}/{posting.id}?mutation_id={uuid4()}"

    statuses = [client.delete(path).status_code for _ in range(2)]

    assert (statuses, DrpPosting.objects.count()) == ([204, 204], 0)


def test_id_of_another_residents_posting_is_refused(college, create_client, posting):
    response = create_client(college.unlinked_resident).post(PATH, {**BODY, "id": str(posting.id)})

    assert response.status_code == 409


def test_client_cannot_set_timestamps(client):
    body = client.post(PATH, {**BODY, "created_at": "2020-01-01T00:00:00Z"}).json()

    assert body["created_at"].startswith("2027-01-08")


@pytest.mark.parametrize(
    ("utc_time", "expected_status"),
    [
        (datetime(2026, 9, 30, 18, 29, tzinfo=UTC), "planned"),
        (datetime(2026, 9, 30, 18, 30, tzinfo=UTC), "ongoing"),
        (datetime(2026, 10, 31, 18, 29, tzinfo=UTC), "ongoing"),
        (datetime(2026, 10, 31, 18, 30, tzinfo=UTC), "completed"),
    ],
)
def test_status_follows_date_in_india(posting, time_machine, utc_time, expected_status):
    time_machine.move_to(utc_time)

    assert posting.status == expected_status


def test_list_has_latest_posting_first(client, posting):
    client.post(PATH, BODY)

    assert [row["district"] for row in client.get(PATH).json()] == ["Pune", "Satara"]


def test_list_query_count_is_constant(college, client, count_queries, posting):
    expected_query_count = count_queries(client, PATH)
    for day in (date(2026, 12, 1), date(2026, 12, 2)):
        DrpPostingFactory(user=college.resident, start_date=day, end_date=day)

    assert count_queries(client, PATH) == expected_query_count
