from uuid import uuid4

import pytest
from django.utils import timezone

from countersign.accounts.models import User
from countersign.logbook.models import LogEntry
from countersign.logbook.tests.factories import EntryFactory

REQUESTS = {
    "edit": lambda client, path: client.patch(path, {"notes": "Drain left in situ."}),
    "submit": lambda client, path: client.post(f"{path}/submit"),
    "withdraw": lambda client, path: client.post(f"{path}/withdraw"),
    "delete": lambda client, path: client.delete(path),
}
ALLOWED_ACTIONS = {
    "draft": {"edit", "submit", "delete"},
    "submitted": set(),
    "returned": {"edit", "submit", "withdraw"},
    "verified": set(),
}


@pytest.fixture
def client(college, create_client):
    return create_client(college.resident)


@pytest.fixture
def create_entry(college):
    return lambda status, **fields: EntryFactory(user=college.resident, status=status, **fields)


def get_path(entry):
    return f"/api/entries/{entry.id}"


@pytest.mark.parametrize("action", REQUESTS)
@pytest.mark.parametrize("status", ALLOWED_ACTIONS)
def test_status_decides_the_residents_actions(client, create_entry, status, action):
    response = REQUESTS[action](client, get_path(create_entry(status)))

    assert response.status_code in ((200, 204) if action in ALLOWED_ACTIONS[status] else (409,))


@pytest.mark.parametrize("action", REQUESTS)
def test_withdrawn_entry_rejects_every_action(client, create_entry, action):
    entry = create_entry("returned", withdrawn_at=timezone.now())

    assert REQUESTS[action](client, get_path(entry)).status_code == 409


@pytest.mark.parametrize("user_name", ["unlinked_resident", "guide", "hod", "admin"])
def test_only_its_resident_writes_an_entry(college, create_client, create_entry, user_name):
    client = create_client(getattr(college, user_name))
    path = get_path(create_entry("returned"))

    assert {send(client, path).status_code for send in REQUESTS.values()} == {403}


@pytest.mark.parametrize(
    ("status", "action", "expected_event"),
    [
        ("draft", "submit", "submitted"),
        ("returned", "submit", "resubmitted"),
        ("returned", "withdraw", "withdrawn"),
    ],
)
def test_transition_is_recorded_in_the_history(
    client, create_entry, status, action, expected_event
):
    entry = create_entry(status)

    REQUESTS[action](client, get_path(entry))

    events = list(entry.events.values_list("action", "actor_name"))
    assert events == [(expected_event, "Dr. Meera Nair")]


def test_edit_can_resubmit_in_the_same_request(client, create_entry):
    changes = {"notes": "Findings added.", "status": "submitted"}

    response = client.patch(get_path(create_entry("returned")), changes)

    assert {name: response.data[name] for name in changes} == changes


def test_saving_a_returned_entry_keeps_it_returned(client, create_entry):
    response = client.patch(get_path(create_entry("returned")), {"status": "draft"})

    assert response.data["status"] == "returned"


def test_changed_date_moves_the_entry_to_its_week(client, create_entry):
    response = client.patch(get_path(create_entry("draft")), {"activity_date": "2026-12-23"})

    assert response.data["week_start"] == "2026-12-21"


def test_edit_meets_the_same_rules_as_creation(client, create_entry):
    response = client.patch(get_path(create_entry("draft")), {"role": None})

    assert response.data["fields"] == {"role": "Choose your role."}


def test_resident_cannot_set_the_status_to_verified(client, create_entry):
    assert client.patch(get_path(create_entry("draft")), {"status": "verified"}).status_code == 422


def test_edit_sets_updated_at_from_the_servers_clock(client, create_entry, time_machine):
    entry = create_entry("draft")
    time_machine.shift(120)

    response = client.patch(get_path(entry), {"updated_at": "2026-01-01T00:00:00Z"})

    assert response.data["updated_at"].startswith("2027-01-08T12:02")


def test_stale_revision_keeps_the_first_edit(client, create_entry):
    path = get_path(create_entry("draft"))
    client.patch(path, {"notes": "First", "revision": 1})

    response = client.patch(path, {"notes": "Second", "revision": 1})

    assert (response.data["code"], client.get(path).data["notes"]) == ("stale_revision", "First")


def test_conflict_names_the_verifier(client, create_entry):
    response = REQUESTS["edit"](client, get_path(create_entry("verified")))

    assert response.data["message"].startswith("Dr. Anil Rao has verified this entry")


def test_unapproved_resident_cannot_submit_despite_a_guide(college, client, create_entry):
    User.objects.filter(id=college.resident.id).update(status="pending_link", approved_at=None)

    response = REQUESTS["submit"](client, get_path(create_entry("draft")))

    assert response.data["message"] == "Awaiting faculty link."
    assert LogEntry.objects.get().status == "draft"


def test_withdrawn_entry_leaves_the_list_and_stays_readable(client, create_entry):
    path = get_path(create_entry("returned"))

    REQUESTS["withdraw"](client, path)

    assert client.get("/api/entries").data["results"] == []
    assert client.get(path).data["withdrawn_at"] is not None


def test_repeated_deletion_succeeds_with_its_mutation_id(client, create_entry):
    path = f"{get_path(create_entry('draft'))}?mutation_id={uuid4()}"

    assert [client.delete(path).status_code for _ in range(2)] == [204, 204]
    assert not LogEntry.objects.exists()


def test_repeated_submission_is_recorded_once(client, create_entry):
    entry = create_entry("draft")
    body = {"mutation_id": uuid4()}

    responses = [client.post(f"{get_path(entry)}/submit", body) for _ in range(2)]

    assert (responses[1].status_code, entry.events.count()) == (200, 1)


def test_draft_with_a_competency_of_a_previous_module_cannot_be_submitted(
    college, other_college, client
):
    draft = EntryFactory(user=college.resident, status="draft", competency=other_college.competency)

    response = client.post(f"/api/entries/{draft.id}/submit")

    assert response.data["fields"] == {"competency_id": "This competency is not in your module."}
