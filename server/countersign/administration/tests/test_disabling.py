import pytest

from countersign.accounts.models import User
from countersign.administration.people.access import disable_person
from countersign.administration.tests.helpers import (
    create_second_admin,
    get_guide,
    get_log,
    get_names,
    get_supervisors,
    remove_password,
    revoke_approval,
)
from countersign.core.errors import AccessDeniedError, RuleError
from countersign.core.tests.concurrency import run_overlapping


def send_disable_request(client, person, **body):
    return client.post(f"/api/people/{person.id}/disable", body)


def send_enable_request(client, person):
    return client.post(f"/api/people/{person.id}/enable")


def test_enabling_does_not_restore_an_ended_session(college, admin_api, create_client):
    resident_api = create_client(college.resident)

    send_disable_request(admin_api, college.resident)
    send_enable_request(admin_api, college.resident)

    assert resident_api.get("/api/me").status_code == 401


def test_enabled_resident_keeps_their_guide(college, admin_api):
    send_disable_request(admin_api, college.resident)

    person = send_enable_request(admin_api, college.resident).data

    assert (person["status"], person["course"]["guide"]["full_name"]) == ("active", "Dr. Anil Rao")


def test_applicant_cannot_be_disabled(college, admin_api):
    assert (
        send_disable_request(admin_api, revoke_approval(college.unlinked_guide)).status_code == 409
    )


def test_enabling_does_not_approve_an_applicant(college, admin_api):
    applicant = revoke_approval(college.unlinked_guide)
    User.objects.filter(id=applicant.id).update(status="disabled")

    assert send_enable_request(admin_api, applicant).data["status"] == "pending_link"


def test_disabled_guides_residents_appear_in_the_overview(college, admin_api):
    send_disable_request(admin_api, college.guide)

    overview = admin_api.get("/api/college/overview").data
    assert "Dr. Meera Nair" in get_names(overview["residents_without_guide"])
    assert get_log() == ["Disabled Dr. Anil Rao. Dr. Meera Nair now has no guide"]


def test_disabled_guides_residents_are_notified(college, admin_api):
    send_disable_request(admin_api, college.guide)

    assert college.resident.notifications.get().title == "You are waiting for a new guide"


def test_successor_takes_a_disabled_guides_residents(college, admin_api):
    send_disable_request(admin_api, college.guide, successor_id=college.unlinked_guide.id)

    assert get_guide(college.resident) == college.unlinked_guide


def test_disabled_hod_leaves_a_vacancy(college, admin_api):
    send_disable_request(admin_api, college.hod)

    [department] = admin_api.get("/api/college/overview").data["departments_without_hod"]
    assert department["name"] == "General Surgery"


@pytest.mark.parametrize("role", ["hod", "guide", "co_guide"])
def test_enabled_faculty_regain_no_access(college, admin_api, role):
    faculty = getattr(college, role)

    send_disable_request(admin_api, faculty)
    send_enable_request(admin_api, faculty)

    assert faculty not in get_supervisors(college.resident)


@pytest.mark.usefixtures("other_college")
def test_last_admin_cannot_be_disabled(college, admin_api):
    assert send_disable_request(admin_api, college.admin).data["code"] == "last_admin"


def test_invited_admin_does_not_replace_the_last_admin(college, admin_api):
    remove_password(create_second_admin(college))

    assert send_disable_request(admin_api, college.admin).data["code"] == "last_admin"


def test_admin_with_a_colleague_can_be_disabled(college, admin_api):
    create_second_admin(college)

    assert send_disable_request(admin_api, college.admin).data["status"] == "disabled"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("get_targets", "expected_error"),
    [(list, RuleError), (reversed, AccessDeniedError)],
    ids=["themselves", "each_other"],
)
def test_one_admin_remains_when_two_disable_concurrently(college, get_targets, expected_error):
    admins = [college.admin, create_second_admin(college)]
    targets = dict(zip(admins, get_targets(admins), strict=True))

    def disable_target(admin):
        disable_person(admin, targets[admin].id)

    with pytest.raises(expected_error):
        run_overlapping(admins[0], disable_target, admins[1], disable_target)

    assert User.objects.filter(role="admin", status="active").count() == 1
