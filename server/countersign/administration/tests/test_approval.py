import pytest

from countersign.administration.tests.helpers import (
    get_log,
    get_supervisors,
    revoke_approval,
)
from countersign.logbook.tests.factories import EntryFactory


@pytest.fixture
def applicant(college):
    return revoke_approval(college.unlinked_resident)


@pytest.fixture
def faculty_applicant(college):
    return revoke_approval(college.unlinked_guide)


def post_approval(client, person, **body):
    return client.post(f"/api/people/{person.id}/approve", body)


def post_decline(client, person, reason="Check your registration number."):
    return client.post(f"/api/people/{person.id}/decline", {"reason": reason})


def test_approval_links_the_guide_and_the_hod(college, admin_api, applicant):
    response = post_approval(admin_api, applicant, guide_id=college.guide.id)

    assert response.data["status"] == "active"
    assert get_supervisors(applicant) == {college.guide, college.hod}


def test_approved_resident_submits_an_earlier_draft(college, admin_api, applicant, create_client):
    draft = EntryFactory(user=applicant, status="draft")
    post_approval(admin_api, applicant, guide_id=college.guide.id)

    response = create_client(applicant).post(f"/api/entries/{draft.id}/submit")

    assert response.data["status"] == "submitted"


def test_approval_creates_the_elapsed_months(admin_api, applicant):
    post_approval(admin_api, applicant)

    assert applicant.resident_profile.months.filter(pending_since=None).count() == 13


def test_approval_notifies_resident_and_guide(college, admin_api, applicant, mailoutbox):
    post_approval(admin_api, applicant, guide_id=college.guide.id)

    assert "Dr. Anil Rao is your guide" in applicant.notifications.get().body
    assert college.guide.notifications.get().body == "You are now the guide of Dr. Sana Khan."
    assert {email.to[0] for email in mailoutbox} == {applicant.email, college.guide.email}


def test_approval_is_logged(college, admin_api, applicant):
    post_approval(admin_api, applicant, guide_id=college.guide.id)

    assert get_log() == ["Approved Dr. Sana Khan as a resident, with Dr. Anil Rao as guide"]


@pytest.mark.parametrize("guide", ["other_department_hod", "resident", "admin", "unlinked_guide"])
@pytest.mark.usefixtures("faculty_applicant")
def test_ineligible_guide_leaves_the_applicant_waiting(college, admin_api, applicant, guide):
    response = post_approval(admin_api, applicant, guide_id=getattr(college, guide).id)

    applicant.refresh_from_db()
    assert list(response.data["fields"]) == ["guide_id"]
    assert applicant.status == "pending_link"


def test_resident_cannot_be_approved_as_hod(admin_api, applicant):
    assert list(post_approval(admin_api, applicant, as_hod=True).data["fields"]) == ["as_hod"]


def test_faculty_approved_as_hod_replaces_the_hod(college, admin_api, faculty_applicant):
    response = post_approval(admin_api, faculty_applicant, as_hod=True)

    college.hod.refresh_from_db()
    assert (response.data["role"], college.hod.role) == ("hod", "guide")


def test_second_approval_conflicts(admin_api, applicant):
    post_approval(admin_api, applicant)

    assert post_approval(admin_api, applicant).status_code == 409


def test_approval_accepts_the_listed_updated_at(admin_api, applicant):
    updated_at = admin_api.get(f"/api/people/{applicant.id}").data["updated_at"]

    assert post_approval(admin_api, applicant, updated_at=updated_at).status_code == 200


def test_approval_of_a_changed_profile_conflicts(college, admin_api, faculty_applicant):
    updated_at = admin_api.get(f"/api/people/{faculty_applicant.id}").data["updated_at"]
    faculty_applicant.department = college.other_department
    faculty_applicant.save()

    assert post_approval(admin_api, faculty_applicant, updated_at=updated_at).status_code == 409


def test_declined_applicant_sees_the_reason(admin_api, applicant, create_client, mailoutbox):
    post_decline(admin_api, applicant, "Wrong department.")

    assert create_client(applicant).get("/api/me").data["decline_reason"] == "Wrong department."
    assert "Wrong department." in mailoutbox[0].body


def test_decline_requires_a_reason(admin_api, applicant):
    assert list(post_decline(admin_api, applicant, " ").data["fields"]) == ["reason"]


def test_approved_person_cannot_be_declined(college, admin_api):
    assert post_decline(admin_api, college.resident).status_code == 409


def test_declined_applicant_leaves_the_waiting_group(admin_api, applicant):
    post_decline(admin_api, applicant)

    counts = admin_api.get("/api/people/counts").data
    assert (counts["waiting"], counts["declined"]) == (0, 1)


def test_corrected_profile_waits_again(admin_api, faculty_applicant, create_client):
    post_decline(admin_api, faculty_applicant)
    profile = {
        "full_name": "Dr. Vivek Iyer",
        "designation": "Assistant Professor",
        "college_id": faculty_applicant.college_id,
        "department_id": faculty_applicant.department_id,
    }

    create_client(faculty_applicant).put("/api/me/profile", profile)

    assert admin_api.get("/api/people/counts").data["waiting"] == 1


def test_approval_reverses_a_decline(admin_api, applicant):
    post_decline(admin_api, applicant)

    person = post_approval(admin_api, applicant).data

    assert (person["status"], person["decline_reason"]) == ("active", "")
