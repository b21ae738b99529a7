import pytest
from django.db import IntegrityError, ProgrammingError, connection

from countersign.core.row_level_security import enforce_row_level_security
from countersign.thesis.models import ThesisItem
from countersign.thesis.tests.factories import ThesisItemFactory

INSERT_VERSION = """
INSERT INTO thesis_thesisversion
    (id, item_id, number, file_path, file_name, content_type, size, created_at, updated_at)
SELECT gen_random_uuid(), id, 2, 'a', 'a', 'a', 1, now(), now() FROM thesis_thesisitem
"""


@pytest.mark.parametrize("table", ["thesis_thesisitem", "thesis_thesisversion"])
def test_only_the_resident_and_their_faculty_read(college, execute_sql, table):
    ThesisItemFactory(user=college.resident)
    readers = [college.resident, college.guide, college.co_guide, college.hod]
    outsiders = [
        college.unlinked_resident,
        college.unlinked_guide,
        college.other_department_hod,
        college.admin,
        None,
    ]

    users = [user for user in readers + outsiders if execute_sql(user, f"SELECT FROM {table}")]

    assert users == readers


@pytest.mark.parametrize(("role", "status"), [("guide", "uploaded"), ("resident", "accepted")])
def test_forbidden_item_insert_is_rejected(college, role, status):
    with pytest.raises(ProgrammingError), enforce_row_level_security(getattr(college, role).id):
        ThesisItem.objects.create(resident_id=college.resident.id, status=status)


@pytest.mark.parametrize(
    ("role", "status", "assignment"),
    [
        ("resident", "uploaded", "status = 'accepted'"),
        ("resident", "uploaded", "version = 2, status = 'accepted'"),
        ("resident", "accepted", "version = 2"),
        ("resident", "accepted", "category = 'final_thesis'"),
        ("resident", "revise", "decision_comment = 'Excellent'"),
        ("guide", "uploaded", "title = 'Changed'"),
        ("hod", "accepted", "archived = true"),
    ],
)
def test_forbidden_column_change_is_rejected(college, execute_sql, role, status, assignment):
    ThesisItemFactory(user=college.resident, status=status)

    with pytest.raises(IntegrityError, match="may change only"):
        execute_sql(getattr(college, role), f"UPDATE thesis_thesisitem SET {assignment}")


@pytest.mark.parametrize(
    ("role", "statement"),
    [
        ("co_guide", "UPDATE thesis_thesisitem SET status = 'accepted'"),
        ("hod", "DELETE FROM thesis_thesisitem"),
        ("resident", "UPDATE thesis_thesisversion SET file_path = 'other'"),
        ("resident", "DELETE FROM thesis_thesisversion"),
    ],
)
def test_forbidden_write_affects_no_row(college, execute_sql, role, statement):
    ThesisItemFactory(user=college.resident)

    assert execute_sql(getattr(college, role), statement) == 0


@pytest.mark.parametrize("role", ["resident", "guide"])
def test_file_cannot_be_added_under_an_existing_decision(college, execute_sql, role):
    ThesisItemFactory(user=college.resident, status="accepted")

    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(getattr(college, role), INSERT_VERSION)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE thesis_thesisitem SET archived = false",
        "DELETE FROM thesis_thesisitem",
        "UPDATE thesis_thesisversion SET file_path = 'other'",
        "DELETE FROM thesis_thesisversion",
        pytest.param(INSERT_VERSION, id="INSERT"),
    ],
)
def test_archived_item_rejects_writes_by_the_table_owner(college, statement):
    ThesisItemFactory(user=college.resident, archived=True)

    with pytest.raises(IntegrityError, match="rejects this"), connection.cursor() as cursor:
        cursor.execute(statement)


def test_unaccepted_item_cannot_be_stored_as_archived(college):
    with pytest.raises(IntegrityError, match="archived_thesis_item_is_accepted"):
        ThesisItemFactory(user=college.resident, archived=True, status="revise")
