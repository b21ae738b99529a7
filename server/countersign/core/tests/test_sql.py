from datetime import date
from uuid import uuid4

import pytest
from django.db import ProgrammingError

from countersign.accounts.models import User
from countersign.core.models import AppliedMutation
from countersign.core.row_level_security import enforce_row_level_security
from countersign.core.sql import fetch_records, insert_records, list_columns
from countersign.notifications.tests.factories import NotificationFactory


def get_field_values(record):
    return {field.name: field.value_from_object(record) for field in record._meta.concrete_fields}


@pytest.mark.parametrize("text", ["", "null", 'O\'Neil \\n "%s"\n', "शस्त्रक्रिया 🩺"])
def test_inserted_record_keeps_every_value(college, text):
    record = NotificationFactory.build(
        user=college.resident, body=text, reminder_date=date(2027, 1, 8)
    )

    insert_records([record])

    assert get_field_values(college.resident.notifications.get()) == get_field_values(record)


@pytest.mark.parametrize("body", [None, {}, {"title": "Drain", "scores": [4, None]}])
def test_inserted_json_keeps_its_structure(db, body):
    insert_records(
        [
            AppliedMutation(
                user_id=uuid4(), mutation_id=uuid4(), response_status=200, response_body=body
            )
        ]
    )

    assert AppliedMutation.objects.get().response_body == body


def test_insert_is_subject_to_the_policies(college):
    record = NotificationFactory.build(user=college.resident)

    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        enforce_row_level_security(college.guide.id),
    ):
        insert_records([record])


def test_fetched_record_equals_that_of_the_orm(college):
    statement = f"SELECT {list_columns(User)} FROM accounts_user WHERE id = %s"

    [user] = fetch_records(User, statement, [college.guide.id])

    assert get_field_values(user) == get_field_values(User.objects.get(id=college.guide.id))
