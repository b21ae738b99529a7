from datetime import UTC, datetime
from uuid import uuid4

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.curriculum.models import CompetencyItem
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


def test_entry_after_the_course_end_date_is_accepted(create_entry):
    ResidentProfile.objects.update(course_end_date="2026-12-31")

    assert create_entry(activity_date="2027-01-08").data["status"] == "submitted"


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
        ("(98765) 43210", 422),
        ("98765\u201343210", 422),
        ("08.01.2027 46 M", 201),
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


def test_entry_needs_a_title_or_a_competency(create_entry):
    assert list(create_entry(title="  ").data["fields"]) == ["title"]


def test_deactivated_competency_is_accepted_from_an_offline_device(create_entry, college):
    CompetencyItem.objects.update(is_active=False)

    assert create_entry(competency_id=college.competency.id).status_code == 201


@pytest.mark.parametrize(
    "content",
    [
        {"type": "procedure", "supervision_level": "independent", "diagnosis": "Empyema"},
        {"type": "diagnostic", "role": "observed", "diagnosis": "Blunt trauma"},
        {"type": "case_presentation", "role": None, "diagnosis": "Goitre"},
        {"type": "journal_club", "role": None, "citation": "Lancet 2026;407:11"},
        {"type": "seminar", "role": None, "participation_type": "presented"},
        {"type": "grand_rounds", "role": None, "participation_type": "attended"},
        {"type": "teaching", "role": None, "audience": "Interns"},
    ],
    ids=lambda content: content["type"],
)
def test_type_specific_fields_are_saved(create_entry, content):
    entry = create_entry(**content).data

    assert {name: entry[name] for name in content} == content


@pytest.mark.parametrize(
    ("content", "field"),
    [
        ({"audience": "Interns"}, "audience"),
        ({"citation": "Lancet"}, "citation"),
        ({"participation_type": "attended"}, "participation_type"),
        ({"role": "assisted", "supervision_level": "supervised"}, "supervision_level"),
        ({"type": "teaching", "role": None, "diagnosis": "Goitre"}, "diagnosis"),
    ],
)
def test_field_of_another_type_is_rejected(create_entry, content, field):
    assert list(create_entry(**content).data["fields"]) == [field]


@pytest.mark.parametrize(("field", "max_length"), [("title", 200), ("notes", 4000)])
def test_text_is_accepted_up_to_its_limit(create_entry, field, max_length):
    responses = [create_entry(**{field: "x" * length}) for length in (max_length, max_length + 1)]

    assert [response.status_code for response in responses] == [201, 422]


def test_resident_without_a_guide_saves_a_draft(create_client, college):
    client = create_client(college.unlinked_resident)

    assert client.post("/api/entries", PROCEDURE | {"status": "draft"}).status_code == 201


def test_submitted_entry_starts_its_history(create_entry):
    create_entry()

    assert [event.action for event in LogEntry.objects.get().events.all()] == ["submitted"]
