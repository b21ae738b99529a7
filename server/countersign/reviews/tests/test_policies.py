"""Reads and writes the month and feedback tables directly, as each role."""

import pytest
from django.db import IntegrityError, ProgrammingError
from django.utils import timezone

from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory

UPDATE_MONTH = "UPDATE logbook_monthlyverification SET "
MARK_DONE = UPDATE_MONTH + "status = 'done', done_at = now(), hod_id = get_current_user_id()"
SIGN_AS_GUIDE = UPDATE_MONTH + "guide_signed_off_at = now(), guide_name = 'Dr. Anil Rao'"
CLEAR_SIGNATURES = UPDATE_MONTH + "status = 'pending', done_at = NULL, hod_id = NULL, hod_name = ''"
INSERT_MONTH_EVENT = """
    INSERT INTO logbook_monthevent
        (id, created_at, updated_at, actor_id, actor_name, verification_id, resident_id, action)
    VALUES (gen_random_uuid(), now(), now(), get_current_user_id(), '', %s, %s, %s)
"""
INSERT_FEEDBACK = """
    INSERT INTO reviews_feedback (
        id, created_at, updated_at, faculty_name, faculty_role_label, strengths, improvements,
        comment, faculty_id, resident_id, entry_id
    )
    VALUES (gen_random_uuid(), now(), now(), '', '', '', '', '', %s, %s, %s)
"""
READERS = ["resident", "guide", "co_guide", "hod"]
OUTSIDERS = ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]
TABLES = ["logbook_monthlyverification", "logbook_monthevent", "reviews_feedback"]


@pytest.fixture
def month(college):
    return MonthFactory(user=college.resident)


@pytest.fixture
def _insert_history(college, execute_sql, month):
    entry = EntryFactory(user=college.resident)
    execute_sql(college.hod, INSERT_MONTH_EVENT, [month.id, month.resident_id, "verified"])
    execute_sql(college.hod, INSERT_FEEDBACK, [college.hod.id, entry.resident_id, entry.id])


@pytest.mark.usefixtures("_insert_history")
@pytest.mark.parametrize("table", TABLES)
def test_only_resident_and_linked_faculty_read(college, execute_sql, table):
    readers = [
        account
        for account in READERS + OUTSIDERS
        if execute_sql(getattr(college, account), f"SELECT FROM {table}")
    ]

    assert readers == READERS


@pytest.mark.usefixtures("_insert_history")
@pytest.mark.parametrize(
    "statement",
    [
        *(f"DELETE FROM {table}" for table in TABLES),
        "UPDATE logbook_monthevent SET actor_name = 'Other'",
        "UPDATE reviews_feedback SET score = 5",
    ],
)
def test_nobody_rewrites_history(college, execute_sql, statement):
    assert {execute_sql(getattr(college, account), statement) for account in READERS} == {0}


@pytest.mark.parametrize(("account", "statement"), [("hod", MARK_DONE), ("guide", SIGN_AS_GUIDE)])
def test_signer_sets_their_own_signature(college, execute_sql, month, account, statement):
    assert execute_sql(getattr(college, account), statement) == 1


@pytest.mark.parametrize(
    ("account", "statement"),
    [
        ("guide", MARK_DONE),
        ("guide", UPDATE_MONTH + "status = 'done'"),
        ("guide", UPDATE_MONTH + "pending_since = NULL"),
        ("guide", UPDATE_MONTH + "hod_designation = 'Dean'"),
        ("hod", UPDATE_MONTH + "guide_designation = 'Dean'"),
        ("resident", MARK_DONE),
        ("resident", SIGN_AS_GUIDE),
        ("hod", SIGN_AS_GUIDE),
        ("hod", UPDATE_MONTH + "status = 'done'"),
        ("hod", UPDATE_MONTH + "month = '2026-01-01'"),
    ],
)
def test_other_changes_to_a_month_are_rejected(college, execute_sql, month, account, statement):
    with pytest.raises(IntegrityError, match="cannot make this change"):
        execute_sql(getattr(college, account), statement)


@pytest.mark.parametrize("account", ["resident", "guide"])
def test_done_month_is_not_cleared_without_a_submission(college, execute_sql, account):
    MonthFactory(user=college.resident, status="done")

    with pytest.raises(IntegrityError, match="cannot make this change"):
        execute_sql(getattr(college, account), CLEAR_SIGNATURES)


def test_guide_cannot_replace_a_predecessors_sign_off(college, execute_sql):
    MonthFactory(user=college.resident, guide_signed_off_at=timezone.now(), guide_name="Dr. Iyer")

    with pytest.raises(IntegrityError, match="cannot make this change"):
        execute_sql(college.guide, SIGN_AS_GUIDE)


def test_co_guide_and_outsiders_update_no_month(college, execute_sql, month):
    users = [getattr(college, account) for account in ["co_guide", *OUTSIDERS]]

    assert {execute_sql(user, MARK_DONE) for user in users} == {0}


def test_hod_cannot_insert_a_month(college, execute_sql, month):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(
            college.hod,
            "INSERT INTO logbook_monthlyverification SELECT * FROM logbook_monthlyverification",
        )


@pytest.mark.parametrize(
    ("account", "action"),
    [
        ("guide", "verified"),
        ("guide", "reopened"),
        ("resident", "verified"),
        ("hod", "guide_signed_off"),
        ("co_guide", "guide_signed_off"),
    ],
)
def test_month_event_needs_the_matching_role(college, execute_sql, month, account, action):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(
            getattr(college, account), INSERT_MONTH_EVENT, [month.id, month.resident_id, action]
        )


def test_month_event_cannot_name_another_residents_month(college, execute_sql, month):
    outsider = college.unlinked_resident

    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(outsider, INSERT_MONTH_EVENT, [month.id, outsider.id, "reopened"])


@pytest.mark.parametrize(
    ("account", "author", "entry_owner", "status"),
    [
        pytest.param("resident", "resident", "resident", "submitted", id="own entry"),
        pytest.param("unlinked_guide", "unlinked_guide", "resident", "submitted", id="unlinked"),
        pytest.param("co_guide", "hod", "resident", "submitted", id="another author"),
        pytest.param("guide", "guide", "resident", "draft", id="draft"),
        pytest.param("guide", "guide", "unlinked_resident", "submitted", id="another resident"),
    ],
)
def test_feedback_insert_is_rejected(college, execute_sql, account, author, entry_owner, status):
    entry = EntryFactory(user=getattr(college, entry_owner), status=status)
    parameters = [getattr(college, author).id, college.resident.id, entry.id]

    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(getattr(college, account), INSERT_FEEDBACK, parameters)
