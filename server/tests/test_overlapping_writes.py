import pytest

from countersign.accounts.models import User
from countersign.accounts.services.passwords import replace_password
from countersign.accounts.services.profiles import save_own_profile
from countersign.accounts.services.sessions import authenticate_password
from countersign.core.errors import RuleError
from countersign.core.tests.concurrency import run_overlapping
from countersign.reports.exports.selection import Selection
from countersign.reports.exports.services import export_logbook, revoke_export

NEW_PASSWORD = "ward-round-at-six"

pytestmark = pytest.mark.django_db(transaction=True)


def test_profile_save_keeps_a_concurrent_password_change(college):
    run_overlapping(
        college.guide,
        lambda user: replace_password(user, NEW_PASSWORD),
        User.objects.get(id=college.guide.id),
        lambda user: save_own_profile(user, {"full_name": "Dr. Anil K. Rao"}),
    )

    assert User.objects.get(id=college.guide.id).check_password(NEW_PASSWORD)


def test_concurrent_revocations_of_an_export_both_succeed(college):
    resident = college.resident.resident_profile
    export_logbook(college.resident, Selection(resident), [], "https://logbook.example.edu")
    export_id = resident.exports.get().id

    def revoke_own_export(user):
        revoke_export(user, export_id)

    run_overlapping(college.resident, revoke_own_export, college.resident, revoke_own_export)

    assert resident.exports.get().revoked_at is not None


def test_sign_in_during_a_password_change_needs_the_new_password(college, password):
    with pytest.raises(RuleError):
        run_overlapping(
            college.guide,
            lambda user: replace_password(user, NEW_PASSWORD),
            college.guide,
            lambda user: authenticate_password(user.email, password),
        )
