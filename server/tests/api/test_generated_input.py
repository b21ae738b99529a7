"""
Sends input that Schemathesis generates, as an allowed user and about existing records.

The default is quick. Set SCHEMATHESIS_EXAMPLES to send more per operation and generation mode.
"""

import os
from contextlib import closing

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.access_matrix import get_first_allowed_actor
from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.api.sample_requests import build_body, build_path_parameters, build_query
from tests.api.transport import discard_changes

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", 2))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
INPUT_OPERATION_IDS = [
    name
    for name, operation in OPERATIONS.items()
    if operation.get_body_schemas() or operation.get_parameter_schemas("query")
]


@pytest.fixture(scope="module")
def schema():
    application = get_wsgi_application()

    def call_application(environ, start_response):
        with closing(application(environ, start_response)) as response:
            return [response.getvalue()]

    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = call_application
    return schema


@pytest.fixture(autouse=True)
def _keep_connection_open():
    """Django's test client does the same, because closing would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def call_and_validate(case, scenario, operation_id):
    case.path_parameters = build_path_parameters(scenario, operation_id)
    case.headers = scenario.get_headers(get_first_allowed_actor(operation_id))
    with discard_changes():
        return case.call_and_validate(checks=CHECKS)


def replace_references(generated_values, sample_values):
    """Keeps the sample's ids and revisions, because random ones end at 403 or 409."""
    if not isinstance(generated_values, dict):
        return generated_values
    return generated_values | {
        name: value
        for name, value in sample_values.items()
        if name.endswith(("id", "ids", "revision"))
    }


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_successful_response_matches_the_schema(schema, scenario, operation_id):
    body = build_body(scenario, operation_id)
    if "file" in body:
        body["file"] = body["file"].read()
    case = schema.find_operation_by_id(operation_id).Case(
        query=build_query(scenario, operation_id),
        **({"body": body} if OPERATIONS[operation_id].get_body_schemas() else {}),
    )

    assert call_and_validate(case, scenario, operation_id).status_code in (200, 201, 204)


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("operation_id", INPUT_OPERATION_IDS)
def test_response_to_generated_input_matches_the_schema(schema, scenario, operation_id, mode):
    @seed(operation_id)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(schema.find_operation_by_id(operation_id).as_strategy(generation_mode=mode))
    def check_case(case):
        case.query = replace_references(case.query, build_query(scenario, operation_id))
        case.body = replace_references(case.body, build_body(scenario, operation_id))
        call_and_validate(case, scenario, operation_id)

    check_case()
