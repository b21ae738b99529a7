import pytest
from django.db import IntegrityError, ProgrammingError

from countersign.core.row_level_security import enforce_row_level_security
from countersign.postings.models import DrpPosting, Rotation
from countersign.postings.tests.factories import DrpPostingFactory, RotationFactory

PATHS = {DrpPosting: "/api/drp-postings", Rotation: "/api/rotations"}
READERS = ["resident", "guide", "co_guide", "hod"]
OUTSIDERS = ["admin", "unlinked_resident", "unlinked_guide", "other_department_hod"]
NON_OWNERS = [*READERS[1:], *OUTSIDERS]


@pytest.fixture(params=[DrpPostingFactory, RotationFactory])
def period(request, college):
    return request.param(user=college.resident)


@pytest.fixture
def path(period):
    return PATHS[type(period)]


@pytest.fixture
def table(period):
    return period._meta.db_table


@pytest.fixture
def get_statuses(college, create_client):
    def send_requests(names, method, path, *body):
        clients = [create_client(getattr(college, name)) for name in names]
        return {getattr(client, method)(path, *body).status_code for client in clients}

    return send_requests


@pytest.fixture
def get_row_counts(college, execute_sql):
    return lambda names, statement: {
        execute_sql(getattr(college, name), statement) for name in names
    }


def test_linked_users_open_record(get_statuses, period, path):
    assert get_statuses(READERS, "get", f"{path}/{period.id}") == {200}


def test_outsiders_cannot_open_record(get_statuses, period, path):
    assert get_statuses(OUTSIDERS, "get", f"{path}/{period.id}") == {403}


def test_outsiders_cannot_list_records(get_statuses, period, path):
    assert get_statuses(OUTSIDERS, "get", f"{path}?resident_id={period.resident_id}") == {403}


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_only_owner_changes_record(get_statuses, period, path, method):
    assert get_statuses(NON_OWNERS, method, f"{path}/{period.id}", {"notes": "x"}) == {403}


def test_faculty_cannot_create_record(college, create_client, path):
    client = create_client(college.hod)
    [body] = client.get(path).json()

    assert client.post(path, body).status_code == 403


def test_policy_shows_row_to_linked_users(get_row_counts, table):
    assert get_row_counts(READERS, f"SELECT FROM {table}") == {1}


def test_policy_hides_row_from_outsiders(get_row_counts, table):
    assert get_row_counts(OUTSIDERS, f"SELECT FROM {table}") == {0}


@pytest.mark.parametrize("statement", ["UPDATE {} SET notes = 'x'", "DELETE FROM {}"])
def test_policy_lets_only_owner_change_row(get_row_counts, table, statement):
    assert get_row_counts(NON_OWNERS, statement.format(table)) == {0}


def test_policy_refuses_row_for_another_resident(college, period):
    period.delete()

    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        enforce_row_level_security(college.guide.id),
    ):
        period.save()


def test_policy_refuses_moving_row_to_another_resident(college, execute_sql, table):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(
            college.resident, f"UPDATE {table} SET resident_id = %s", [college.unlinked_resident.id]
        )


def test_database_refuses_overlapping_postings(college):
    posting = DrpPostingFactory(user=college.resident)

    with pytest.raises(IntegrityError, match="drp_postings_do_not_overlap"):
        DrpPostingFactory(user=college.resident, start_date=posting.end_date)
