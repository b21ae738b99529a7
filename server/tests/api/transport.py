import json
from contextlib import contextmanager
from urllib.parse import urlencode

from django.core.cache import cache
from django.db import connection, transaction
from rest_framework.test import APIClient

from tests.api.operations import OPERATIONS
from tests.api.sample_requests import build_body, build_path_parameters, build_query


@contextmanager
def discard_changes():
    """Restores the database and the rate limits after the block."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
    cache.clear()


def send_sample_request(scenario, operation_id, headers, *, query=None, body_changes=None):
    """Sends the operation's sample request, with `query` instead of its own if that is given."""
    operation = OPERATIONS[operation_id]
    path = operation.path.format(**build_path_parameters(scenario, operation_id))
    query = build_query(scenario, operation_id) if query is None else query
    body = build_body(scenario, operation_id) | (body_changes or {})
    url = f"{path}?{urlencode(query)}"
    with discard_changes():
        if operation.is_multipart:
            response = APIClient().post(url, body, format="multipart", headers=headers)
        else:
            response = APIClient().generic(
                operation.method, url, json.dumps(body), "application/json", headers=headers
            )
        connection.check_constraints()
    return response
