from datetime import UTC, datetime
from uuid import uuid4

import pytest

from countersign.logbook.models import LogEntry

PROCEDURE = {
    "type": "procedure",
    "activity_date": "2027-01-08",
    "title": "Chest drain",
    "role": "performed",
    "status": "submitted",
}


@pytest.fixture
def create_entry(create_client, college):
    client = create_client(college.resident)
    return lambda **changes: client.post("/api/entries", PROCEDURE | changes)


def test_week_start_is_the_monday_of_the_activity_date(create_entry):
    assert create_entry(activity_date="2027-01-03").data["week_start"] == "2026-12-28"


def test_procedure_requires_a_role(create_entry):
    response = create_entry(role=None)

    assert (response.status_code, response.data["fields"]) == (422, {"role": "Choose your role."})


def test_seminar_rejects_a_role(create_entry):
    assert list(create_entry(type="seminar").data["fields"]) == ["role"]


def test_competency_fills_an_empty_title(create_entry, college):
    response = create_entry(title="", competency_id=college.competency.id)

    assert response.data["title"] == "Open appendicectomy"


def test_competency_of_another_college_is_rejected(create_entry, other_college):
    response = create_entry(competency_id=other_college.competency.id)

    assert list(response.data["fields"]) == ["competency_id"]


@pytest.mark.parametrize(
    ("activity_date", "expected_status"),
    [("2025-12-03", 422), ("2025-12-04", 201), ("2027-01-08", 201), ("2027-01-09", 422)],
)
def test_activity_date_is_between_admission_and_today(create_entry, activity_date, expected_status):
    assert create_entry(activity_date=activity_date).status_code == expected_status


def test_today_is_the_date_in_india(create_client, college, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 20, 30, tzinfo=UTC))

    response = create_client(college.resident).post(
        "/api/entries", PROCEDURE | {"activity_date": "2027-01-09"}
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("patient_ref", "expected_status"),
    [
        ("Case 214, 46 M", 201),
        ("123456789", 201),
        ("9876543210", 422),
        ("1234 5678 9012", 422),
        ("patient@example.org", 422),
    ],
)
def test_patient_ref_rejects_identifiers(create_entry, patient_ref, expected_status):
    assert create_entry(patient_ref=patient_ref).status_code == expected_status


def test_submission_requires_a_guide(create_client, college):
    response = create_client(college.unlinked_resident).post("/api/entries", PROCEDURE)

    assert (response.status_code, response.data["message"]) == (422, "Awaiting faculty link.")


def test_faculty_cannot_create_an_entry(create_client, college):
    assert create_client(college.guide).post("/api/entries", PROCEDURE).status_code == 403


def test_client_cannot_set_created_at(create_entry):
    response = create_entry(created_at="2026-01-01T00:00:00Z")

    assert response.data["created_at"].startswith("2027-01-08T12:00")


def test_repeated_mutation_id_returns_the_first_response(create_entry):
    mutation_id = uuid4()

    responses = [create_entry(mutation_id=mutation_id).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert LogEntry.objects.count() == 1


def test_repeated_id_is_a_conflict(create_entry):
    assert create_entry(id=create_entry().data["id"]).status_code == 409
