"""The database's own rules for entries and their history, tested in SQL without the API."""

import pytest
from django.db import IntegrityError, ProgrammingError, transaction
from django.utils import timezone

from countersign.accounts.models import User
from countersign.core.row_level_security import enforce_row_level_security
from countersign.logbook.models import EntryEvent, LogEntry
from countersign.logbook.tests.factories import EntryFactory

SELECT = "SELECT id FROM logbook_logentry"
DELETE = "DELETE FROM logbook_logentry"
EDIT = "UPDATE logbook_logentry SET notes = 'Changed'"
SUBMIT = "UPDATE logbook_logentry SET status = 'submitted'"
RETURN = """
    UPDATE logbook_logentry
    SET status = 'returned', score = NULL, verified_at = NULL, verified_by_id = NULL
"""
VERIFY = """
    UPDATE logbook_logentry
    SET status = 'verified', score = 5, verified_at = now(), verified_by_id = get_current_user_id()
"""
READERS = {"resident", "guide", "co_guide", "hod"}


def get_permitted_users(college, operation):
    """Runs `operation(user)` as each account, and names those for whom it affects a row."""
    users = {name: user for name, user in vars(college).items() if isinstance(user, User)}
    return {name for name, user in users.items() if is_permitted(operation, user)}


def is_permitted(operation, user):
    try:
        with transaction.atomic():
            result = operation(user)
            transaction.set_rollback(True)
    except IntegrityError:
        return False
    except ProgrammingError as error:
        if "row-level security" not in str(error):
            raise
        return False
    return bool(result)


def create_event(entry, actor, action="submitted"):
    return EntryEvent.objects.create(
        entry=entry, resident_id=entry.resident_id, action=action, actor=actor
    )


@pytest.mark.parametrize(
    ("status", "statement", "expected_users"),
    [
        pytest.param("draft", SELECT, {"resident"}, id="select draft"),
        pytest.param("submitted", SELECT, READERS, id="select submitted"),
        pytest.param("returned", SELECT, READERS, id="select returned"),
        pytest.param("verified", SELECT, READERS, id="select verified"),
        pytest.param("draft", EDIT, {"resident"}, id="edit draft"),
        pytest.param("submitted", EDIT, set(), id="edit submitted"),
        pytest.param("returned", EDIT, {"resident"}, id="edit returned"),
        pytest.param("verified", EDIT, set(), id="edit verified"),
        pytest.param("draft", DELETE, {"resident"}, id="delete draft"),
        pytest.param("submitted", DELETE, set(), id="delete submitted"),
        pytest.param("returned", DELETE, set(), id="delete returned"),
        pytest.param("verified", DELETE, set(), id="delete verified"),
        pytest.param("draft", SUBMIT, {"resident"}, id="submit draft"),
        pytest.param("returned", SUBMIT, {"resident"}, id="submit returned"),
        pytest.param("draft", VERIFY, set(), id="verify draft"),
        pytest.param("submitted", VERIFY, {"guide", "hod"}, id="verify submitted"),
        pytest.param("returned", VERIFY, set(), id="verify returned"),
        pytest.param("verified", VERIFY, set(), id="rescore verified"),
        pytest.param("draft", RETURN, set(), id="return draft"),
        pytest.param("submitted", RETURN, {"guide", "hod"}, id="return submitted"),
        pytest.param("verified", RETURN, {"hod"}, id="reopen verified"),
        pytest.param("submitted", f"{VERIFY}, title = 'Changed'", set(), id="verify and edit"),
        pytest.param("verified", f"{RETURN}, title = 'Changed'", set(), id="reopen and edit"),
    ],
)
def test_statement_is_limited_by_role_and_status(
    college, execute_sql, status, statement, expected_users
):
    EntryFactory(user=college.resident, status=status)

    assert get_permitted_users(college, lambda user: execute_sql(user, statement)) == expected_users


def test_connection_without_an_identity_reads_nothing(college, execute_sql):
    EntryFactory(user=college.resident)

    assert execute_sql(None, SELECT) == 0


def test_disabled_guide_reads_nothing(college, execute_sql):
    EntryFactory(user=college.resident)
    User.objects.filter(id=college.guide.id).update(status="disabled")

    assert execute_sql(college.guide, SELECT) == 0


def test_another_college_reads_nothing(college, other_college, execute_sql):
    EntryFactory(user=college.resident)

    assert get_permitted_users(other_college, lambda user: execute_sql(user, SELECT)) == set()


def test_withdrawn_entry_cannot_be_updated(college, execute_sql):
    EntryFactory(user=college.resident, status="returned", withdrawn_at=timezone.now())

    assert execute_sql(college.resident, SUBMIT) == 0


@pytest.mark.parametrize(
    ("status", "expected_users"),
    [
        ("draft", {"resident"}),
        ("submitted", {"resident"}),
        ("returned", set()),
        ("verified", set()),
    ],
)
def test_resident_inserts_only_their_own_unreviewed_entry(college, status, expected_users):
    def insert_entry(user):
        with enforce_row_level_security(user.id):
            return EntryFactory(user=college.resident, status=status)

    assert get_permitted_users(college, insert_entry) == expected_users


def test_draft_cannot_move_to_another_resident(college, execute_sql):
    EntryFactory(user=college.resident, status="draft")
    statement = "UPDATE logbook_logentry SET resident_id = %s"

    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(college.resident, statement, [college.unlinked_resident.id])


def test_guide_cannot_verify_in_the_hods_name(college, execute_sql):
    EntryFactory(user=college.resident)
    statement = VERIFY.replace("get_current_user_id()", "%s")

    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(college.guide, statement, [college.hod.id])


def test_trigger_locks_a_verified_entry_for_the_table_owner(college):
    EntryFactory(user=college.resident, status="verified")

    with pytest.raises(IntegrityError, match="cannot change"):
        LogEntry.objects.update(notes="Changed")


@pytest.mark.parametrize(
    ("fields", "constraint"),
    [
        ({"role": None}, "entry_role_matches_type"),
        ({"type": "seminar", "role": "observed"}, "entry_role_matches_type"),
        ({"status": "verified", "score": 6}, "entry_score_is_in_range"),
        ({"score": 4}, "entry_verification_matches_status"),
    ],
)
def test_constraint_rejects_an_inconsistent_entry(college, fields, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        EntryFactory(user=college.resident, **fields)


def test_history_has_the_readers_of_its_entry(college, execute_sql):
    create_event(EntryFactory(user=college.resident), college.resident)
    statement = "SELECT id FROM logbook_entryevent"

    assert get_permitted_users(college, lambda user: execute_sql(user, statement)) == READERS


@pytest.mark.parametrize(
    ("action", "expected_users"),
    [
        ("submitted", {"resident"}),
        ("resubmitted", {"resident"}),
        ("withdrawn", {"resident"}),
        ("verified", {"guide", "hod"}),
        ("returned", {"guide", "hod"}),
        ("bulk_verified", {"hod"}),
        ("reopened", {"hod"}),
    ],
)
def test_history_accepts_an_action_only_from_its_role(college, action, expected_users):
    entry = EntryFactory(user=college.resident)

    def insert_event(user):
        with enforce_row_level_security(user.id):
            return create_event(entry, user, action)

    assert get_permitted_users(college, insert_event) == expected_users


def test_history_rejects_another_user_as_actor(college):
    entry = EntryFactory(user=college.resident)

    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        enforce_row_level_security(college.guide.id),
    ):
        create_event(entry, college.hod, "verified")


@pytest.mark.parametrize(
    "change_events",
    [lambda events: events.update(reason="Changed"), lambda events: events.delete()],
    ids=["update", "delete"],
)
def test_history_is_append_only_for_the_table_owner(college, change_events):
    create_event(EntryFactory(user=college.resident), college.resident)

    with pytest.raises(IntegrityError):
        change_events(EntryEvent.objects.all())
