import pytest
from django.db import connection
from django.db.transaction import TransactionManagementError

from countersign.accounts.models import User
from countersign.core.row_level_security import (
    bypass_row_level_security,
    enforce_row_level_security,
)
from countersign.logbook.models import LogEntry
from countersign.logbook.tests.factories import EntryFactory


def test_policies_apply_again_after_a_bypass(college):
    with enforce_row_level_security():
        with bypass_row_level_security():
            assert User.objects.exists()

        assert not User.objects.exists()


def test_no_query_runs_after_a_caught_exception_from_a_bypass(college):
    with enforce_row_level_security():
        with pytest.raises(KeyError), bypass_row_level_security():
            raise KeyError

        with pytest.raises(TransactionManagementError):
            User.objects.exists()


def test_nested_block_does_not_inherit_the_identity(college):
    with enforce_row_level_security(college.resident.id), enforce_row_level_security():
        assert not User.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_role_and_identity_end_with_the_transaction(college):
    with enforce_row_level_security(college.resident.id):
        pass

    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting('role'), get_current_user_id()")
        assert cursor.fetchone() == ("none", None)


def test_prepared_statement_applies_the_policies_for_each_user(college):
    EntryFactory(user=college.resident, status="draft")

    def count_entries(user):
        with enforce_row_level_security(user.id):
            return LogEntry.objects.filter(status="draft").count()

    users = [college.resident, college.resident, college.resident, college.hod]
    assert [count_entries(user) for user in users] == [1, 1, 1, 0]
