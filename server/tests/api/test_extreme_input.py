"""Replaces one field of a valid request at a time, with values that random input seldom reaches."""

import pytest

from tests.api.access_matrix import get_first_allowed_actor
from tests.api.operations import OPERATIONS
from tests.api.transport import send_sample_request

LONE_SURROGATE = "\ud800"
VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "0001-01-01T00:00:00", "9999-12-31T23:59:59-23:59"],
}
JSON_OPERATION_IDS = [
    name
    for name, operation in OPERATIONS.items()
    if operation.get_body_schemas() and not operation.is_multipart
]
QUERY_OPERATION_IDS = [
    name for name, operation in OPERATIONS.items() if operation.get_parameter_schemas("query")
]
LIST_FIELDS = [
    (operation_id, name)
    for operation_id in JSON_OPERATION_IDS
    for name, schema in OPERATIONS[operation_id].get_body_schemas().items()
    if schema.get("type") == "array"
]


def list_extreme_values(schema):
    if "integer" in schema.get("type", ""):
        return [10**40]
    return VALUES_BY_FORMAT.get(schema.get("format"), ["a\0"])


@pytest.fixture
def send_request(scenario, operation_id):
    headers = scenario.get_headers(get_first_allowed_actor(operation_id))
    return lambda **changes: send_sample_request(scenario, operation_id, headers, **changes)


@pytest.mark.parametrize("operation_id", JSON_OPERATION_IDS)
def test_extreme_body_field_causes_no_server_error(send_request, operation_id):
    for name, schema in OPERATIONS[operation_id].get_body_schemas().items():
        for value in [*list_extreme_values(schema), LONE_SURROGATE, [LONE_SURROGATE, {}]]:
            assert send_request(body_changes={name: value}).status_code < 500


@pytest.mark.parametrize("operation_id", QUERY_OPERATION_IDS)
def test_extreme_query_parameter_causes_no_server_error(send_request, operation_id):
    for name, schema in OPERATIONS[operation_id].get_parameter_schemas("query").items():
        for value in list_extreme_values(schema):
            assert send_request(query={name: value}).status_code < 500


@pytest.mark.parametrize(("operation_id", "name"), LIST_FIELDS)
def test_oversized_list_is_refused_before_its_items_are_parsed(send_request, name):
    response = send_request(body_changes={name: [""] * 2001})

    assert (response.status_code, list(response.data["fields"])) == (422, [name])


def test_all_free_text_has_a_length_limit():
    unlimited_names = {
        name
        for operation in OPERATIONS.values()
        for name, schema in operation.get_body_schemas().items()
        if schema.get("type") == "string" and not {"maxLength", "format"} & set(schema)
    }

    # These two are parsed, not stored as sent.
    assert unlimited_names == {"mobile", "refresh"}
