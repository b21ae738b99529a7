import pytest
import time_machine

from conftest import START_TIME
from tests.api.scenario import Scenario
from tests.api.transport import discard_changes


@pytest.fixture(scope="package")
def shared_scenario(django_db_setup, django_db_blocker):
    """Is built once, in a transaction that encloses the transaction of each test."""
    with django_db_blocker.unblock(), discard_changes():
        with time_machine.travel(START_TIME, tick=False):
            scenario = Scenario()
        yield scenario


@pytest.fixture
def scenario(shared_scenario, db):
    return shared_scenario
