from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from django.core.cache import cache
from django.db import connection
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from countersign.accounts.services.sessions import start_session
from countersign.core.row_level_security import enforce_row_level_security
from dev.people import read_demo_password
from dev.sample_college import create_sample_college

START_TIME = datetime(2027, 1, 8, 12, 0, tzinfo=ZoneInfo("Asia/Kolkata"))


class CommittingAPIClient(APIClient):
    """Runs the on-commit callbacks of each request, which the test's transaction defers."""

    def request(self, **request):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**request)


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    """Every test starts on Friday 8 January 2027 at noon in India."""
    time_machine.move_to(START_TIME, tick=True)


@pytest.fixture(autouse=True)
def _clear_throttle_history():
    cache.clear()


@pytest.fixture
def college(db):
    return create_sample_college()


@pytest.fixture
def other_college(db):
    return create_sample_college()


@pytest.fixture
def password():
    """The password of every account of `college`."""
    return read_demo_password()


@pytest.fixture
def create_client(db):
    """Returns a function that creates an API client, signed in as `user` if one is given."""

    def create_api_client(user=None):
        client = CommittingAPIClient()
        if user:
            client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access}")
        return client

    return create_api_client


@pytest.fixture
def execute_sql(db):
    """Returns a function that runs SQL under the policies as `user`, and returns the row count."""

    def execute_statement(user, statement, parameters=()):
        with enforce_row_level_security(user and user.id), connection.cursor() as cursor:
            cursor.execute(statement, parameters)
            return cursor.rowcount

    return execute_statement


@pytest.fixture
def count_queries(db):
    """Returns a function that counts the queries of a successful GET request."""

    def count_request_queries(client, path):
        with CaptureQueriesContext(connection) as queries:
            assert client.get(path).status_code == 200
        return len(queries)

    return count_request_queries
