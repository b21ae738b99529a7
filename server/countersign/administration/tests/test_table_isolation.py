"""The tables come from the catalogue and each gets a row, so that a new table is covered too."""

import json
import math
import uuid

import pytest
from django.apps import apps
from django.db import DatabaseError, connection, transaction
from psycopg.errors import InsufficientPrivilege

from countersign.accounts.models import User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.people.access import create_admin
from countersign.colleges.models import College
from countersign.core.models import TimestampedModel
from countersign.core.row_level_security import enforce_row_level_security
from dev.demo.loader import load_demo_data

# What a person chooses from at sign-up.
DIRECTORY_TABLES = {
    "colleges_college",
    "colleges_department",
    "curriculum_departmentspecialty",
    "curriculum_specialty",
}
ADMINISTERED_TABLES = {
    "accounts_coguidelink",
    "accounts_residentprofile",
    "accounts_user",
    "administration_adminlogentry",
    "curriculum_competencyitem",
    "curriculum_deletedcompetencycode",
}
SELECT_TABLES = """
SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^(django|auth)_'
"""
# No statement has a WHERE clause, with which the SELECT policy would mask the command's own.
STATEMENTS = {
    "select": "SELECT FROM {table}",
    "insert": "INSERT INTO {table} SELECT * FROM json_populate_record(NULL::{table}, %(row)s)",
    "update": "UPDATE {table} SET updated_at = now()",
    "delete": "DELETE FROM {table}",
}
MAX_INSERT_SAMPLES = 20
VALUES_BY_FIELD_TYPE = {
    "ArrayField": [],
    "DateField": "2027-01-01",
    "DateTimeField": "2027-01-01T12:00Z",
    "UUIDField": uuid.uuid4(),
}


def get_or_create_row(model):
    """Returns a row of `model`. A created row belongs to a resident of the demo college."""
    rows = model.objects.filter(role="resident") if model is User else model.objects.all()
    if row := rows.first():
        return row
    values = {
        field.name: get_or_create_row(field.related_model)
        if field.is_relation
        else VALUES_BY_FIELD_TYPE.get(field.get_internal_type(), 1)
        for field in model._meta.fields
        if not (field.null or field.has_default())
    }
    return model.objects.create(**values)


def fetch_values(statement):
    with connection.cursor() as cursor:
        cursor.execute(statement)
        return [value for (value,) in cursor.fetchall()]


def count_permitted_rows(user, statement, row):
    try:
        with enforce_row_level_security(user.id), connection.cursor() as cursor:
            cursor.execute(statement, {"row": json.dumps(row)})
            transaction.set_rollback(True)
            return cursor.rowcount
    except DatabaseError as error:
        # A constraint is checked only after the policy has permitted the statement.
        return 0 if isinstance(error.__cause__, InsufficientPrivilege) else math.inf


def get_permitted_commands(admin):
    """Maps each table to the commands that its policies let `admin` run on other people's rows."""
    commands_by_table = {}
    connection.check_constraints()
    for table in fetch_values(SELECT_TABLES):
        rows = fetch_values(f"SELECT to_json(record) FROM {table} record")
        other_rows = [row for row in rows if row.get("user_id", row.get("id")) != str(admin.id)]
        with connection.cursor() as cursor:
            cursor.execute(f"ALTER TABLE {table} DISABLE TRIGGER USER")
        for command, statement in STATEMENTS.items():
            own_row_count = 0 if command == "insert" else len(rows) - len(other_rows)
            samples = other_rows[: MAX_INSERT_SAMPLES if command == "insert" else 1]
            sql = statement.format(table=table)
            if max(count_permitted_rows(admin, sql, row) for row in samples) > own_row_count:
                commands_by_table.setdefault(table, []).append(command)
    return commands_by_table


@pytest.fixture
def demo_admin(db):
    load_demo_data()
    for model in apps.get_models():
        if issubclass(model, TimestampedModel):
            get_or_create_row(model)
    return User.objects.filter(role="admin").earliest("created_at")


def test_admin_reaches_only_administered_tables_of_the_own_college(demo_admin):
    commands_by_table = get_permitted_commands(demo_admin)

    assert commands_by_table["accounts_user"] == ["select", "insert", "update"]
    assert set(commands_by_table) <= DIRECTORY_TABLES | ADMINISTERED_TABLES


@pytest.mark.usefixtures("demo_admin")
def test_admin_reads_only_the_directory_of_another_college():
    empty_college = College.objects.create(name="Godavari Medical College", state="Telangana")
    admin = create_admin(empty_college, full_name="Sunita Pawar", email="sunita@example.org")
    expected_commands = {table: ["select"] for table in DIRECTORY_TABLES}
    own_college_commands = {"colleges_college": ["select", "update"]}

    assert get_permitted_commands(admin) == expected_commands | own_college_commands


@pytest.mark.usefixtures("other_college")
def test_admin_updates_only_the_own_college(college, execute_sql):
    execute_sql(college.admin, "UPDATE colleges_college SET privacy_contact = 'Changed'")

    assert College.objects.get(privacy_contact="Changed") == college.admin.college


@pytest.mark.parametrize("role", ["resident", "guide", "hod"])
@pytest.mark.parametrize(
    "statement",
    [
        "SELECT FROM administration_adminlogentry",
        "UPDATE colleges_college SET name = 'Changed'",
        "UPDATE colleges_department SET name = 'Changed'",
        "DELETE FROM colleges_department",
    ],
)
def test_other_roles_do_not_administer(college, execute_sql, role, statement):
    record_admin_action(college.admin, "Created the department Anatomy")

    assert execute_sql(getattr(college, role), statement) == 0


@pytest.mark.parametrize("statement", ["UPDATE {} SET description = ''", "DELETE FROM {}"])
def test_admin_cannot_rewrite_the_log(college, execute_sql, statement):
    record_admin_action(college.admin, "Created the department Anatomy")

    assert execute_sql(college.admin, statement.format("administration_adminlogentry")) == 0
