import pytest

from countersign.accounts.models import User
from tests.api.access_matrix import ACCESS_MATRIX, get_first_allowed_actor
from tests.api.operations import OPERATIONS
from tests.api.transport import discard_changes, send_sample_request

READ_OPERATION_IDS = [name for name, operation in OPERATIONS.items() if operation.method == "get"]
UNRELATED_ACTORS = ["peer", "unlinked", "applicant", "other_hod", "external_hod", "external_admin"]


def get_status(scenario, operation_id, actor):
    with discard_changes():
        if actor == "disabled":
            actor = get_first_allowed_actor(operation_id)
            User.objects.filter(id=scenario.users[actor].id).update(status="disabled")
        headers = {} if actor == "anonymous" else scenario.get_headers(actor)
        status_code = send_sample_request(scenario, operation_id, headers).status_code
    return "ok" if status_code in (200, 201, 204) else str(status_code)


def list_operations_that_return(scenario, actor, record):
    """Returns the unfiltered reads whose response to `actor` contains the id of `record`."""
    headers = scenario.get_headers(actor)
    responses = {
        operation_id: send_sample_request(scenario, operation_id, headers, query={})
        for operation_id in READ_OPERATION_IDS
    }
    record_id = str(record.id).encode()
    return [name for name, response in responses.items() if record_id in response.getvalue()]


def test_every_operation_has_a_row():
    assert sorted(ACCESS_MATRIX) == sorted(OPERATIONS)


@pytest.mark.parametrize("operation_id", ACCESS_MATRIX)
def test_each_actor_gets_the_status_in_the_matrix(scenario, operation_id):
    expected_statuses = ACCESS_MATRIX[operation_id]

    statuses = {actor: get_status(scenario, operation_id, actor) for actor in expected_statuses}

    assert statuses == expected_statuses


@pytest.mark.parametrize("actor", UNRELATED_ACTORS)
def test_no_read_returns_the_resident_to_an_unrelated_user(scenario, actor):
    assert list_operations_that_return(scenario, actor, scenario.resident) == []


@pytest.mark.parametrize(
    ("actor", "expected_operation_ids"), [("resident", ["listEntries"]), ("guide", []), ("hod", [])]
)
def test_draft_entry_is_returned_only_to_its_resident(scenario, actor, expected_operation_ids):
    operation_ids = list_operations_that_return(scenario, actor, scenario.draft_entry)

    assert operation_ids == expected_operation_ids


@pytest.mark.parametrize("actor", ["resident", "guide"])
def test_draft_appraisal_is_returned_only_to_the_hod(scenario, actor):
    assert list_operations_that_return(scenario, actor, scenario.draft_appraisal) == []
