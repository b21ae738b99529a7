import pytest
from django.db import IntegrityError, ProgrammingError

from countersign.accounts.models import CodePurpose, User
from countersign.accounts.services.codes import create_code

SELECT_PROFILE = "SELECT FROM accounts_residentprofile WHERE user_id = %s"


@pytest.mark.parametrize("statement", ["SELECT FROM accounts_user WHERE id = %s", SELECT_PROFILE])
@pytest.mark.parametrize(
    ("reader", "expected_row_count"),
    [
        ("resident", 1),
        ("guide", 1),
        ("co_guide", 1),
        ("hod", 1),
        ("admin", 1),
        ("unlinked_resident", 0),
        ("unlinked_guide", 0),
        ("other_department_hod", 0),
    ],
)
def test_resident_visibility(college, execute_sql, statement, reader, expected_row_count):
    row_count = execute_sql(getattr(college, reader), statement, [college.resident.id])

    assert row_count == expected_row_count


def test_connection_without_identity_reads_no_user(college, execute_sql):
    assert execute_sql(None, "SELECT FROM accounts_user") == 0


def test_admin_reads_no_resident_of_another_college(college, other_college, execute_sql):
    assert execute_sql(other_college.admin, SELECT_PROFILE, [college.resident.id]) == 0


def test_hod_reads_no_unapproved_resident(college, execute_sql):
    User.objects.filter(id=college.resident.id).update(status="pending_link", approved_at=None)

    assert execute_sql(college.hod, SELECT_PROFILE, [college.resident.id]) == 0


def test_disabled_guide_reads_no_resident(college, execute_sql):
    User.objects.filter(id=college.guide.id).update(status="disabled")

    assert execute_sql(college.guide, SELECT_PROFILE, [college.resident.id]) == 0


def test_guide_who_left_the_department_reads_no_resident(college, execute_sql):
    User.objects.filter(id=college.guide.id).update(department=college.other_department)

    assert execute_sql(college.guide, SELECT_PROFILE, [college.resident.id]) == 0


@pytest.mark.parametrize("assignment", ["role = 'admin'", "department_id = NULL"])
def test_user_cannot_change_their_privileges(college, execute_sql, assignment):
    with pytest.raises(IntegrityError, match="reject_privilege_change"):
        execute_sql(college.guide, f"UPDATE accounts_user SET {assignment}")


def test_admin_cannot_move_to_another_college(college, other_college, execute_sql):
    with pytest.raises(IntegrityError, match="reject_college_change"):
        execute_sql(
            college.admin,
            "UPDATE accounts_user SET college_id = %s WHERE id = %s",
            [other_college.admin.college_id, college.admin.id],
        )


def test_approved_resident_cannot_update_their_course(college, execute_sql):
    statement = "UPDATE accounts_residentprofile SET batch_year = 2023"

    assert execute_sql(college.unlinked_resident, statement) == 0


def test_faculty_cannot_link_themselves(college, execute_sql):
    with pytest.raises(ProgrammingError, match="row-level security"):
        execute_sql(
            college.unlinked_guide,
            "INSERT INTO accounts_coguidelink (id, created_at, updated_at, resident_id, faculty_id)"
            " VALUES (gen_random_uuid(), now(), now(), %s, %s)",
            [college.resident.id, college.unlinked_guide.id],
        )


def test_admin_reads_no_one_time_code(college, execute_sql):
    create_code(college.admin.email, CodePurpose.PASSWORD_RESET)

    assert execute_sql(college.admin, "SELECT FROM accounts_onetimecode") == 0
