import pytest
from django.db import DatabaseError, IntegrityError, ProgrammingError

from countersign.appraisals.models import Appraisal
from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.core.row_level_security import enforce_row_level_security

READERS = ["resident", "guide", "co_guide"]
OUTSIDERS = ["unlinked_resident", "unlinked_guide", "other_department_hod", "admin"]


@pytest.fixture
def list_allowed_roles(college, execute_sql):
    def list_roles(statement):
        roles = [*READERS, *OUTSIDERS, "hod"]
        return [role for role in roles if execute_sql(getattr(college, role), statement)]

    return list_roles


@pytest.mark.parametrize(
    ("status", "expected"), [("draft", ["hod"]), ("submitted", [*READERS, "hod"])]
)
def test_select_depends_on_status(college, list_allowed_roles, status, expected):
    AppraisalFactory(user=college.resident, status=status)

    assert list_allowed_roles("SELECT FROM appraisals_appraisal") == expected


def test_only_the_hod_updates_a_draft(college, list_allowed_roles):
    AppraisalFactory(user=college.resident, status="draft")

    assert list_allowed_roles("UPDATE appraisals_appraisal SET skills = 5") == ["hod"]


def test_nobody_deletes_a_draft(college, list_allowed_roles):
    AppraisalFactory(user=college.resident, status="draft")

    assert list_allowed_roles("DELETE FROM appraisals_appraisal") == []


@pytest.mark.parametrize(
    ("role", "author_role"), [*((role, role) for role in READERS + OUTSIDERS), ("hod", "guide")]
)
def test_insert_requires_the_hod_as_user_and_author(college, role, author_role):
    appraisal = AppraisalFactory.build(user=college.resident, hod=getattr(college, author_role))

    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        enforce_row_level_security(getattr(college, role).id),
    ):
        appraisal.save()


def test_submitted_appraisal_rejects_update_by_the_table_owner(college):
    AppraisalFactory(user=college.resident)

    with pytest.raises(DatabaseError, match="appraisals_appraisal"):
        Appraisal.objects.update(status="draft")


def test_submitted_appraisal_rejects_deletion_by_the_table_owner(college):
    appraisal = AppraisalFactory(user=college.resident)

    with pytest.raises(DatabaseError, match="appraisals_appraisal"):
        appraisal.delete()


@pytest.mark.parametrize(
    ("values", "constraint"),
    [
        ({"quarter": 3}, "one_appraisal_per_quarter"),
        ({"quarter": 5}, "quarter_is_in_range"),
        ({"status": "draft", "knowledge": None, "skills": 6}, "appraisal_scores_are_in_range"),
        ({"aetcom_score": None}, "submitted_appraisal_has_scores"),
    ],
)
def test_constraint_rejects_an_invalid_row(college, values, constraint):
    AppraisalFactory(user=college.resident, quarter=3)

    with pytest.raises(IntegrityError, match=constraint):
        AppraisalFactory(user=college.resident, **values)
