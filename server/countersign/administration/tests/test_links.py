from countersign.accounts.models import User
from countersign.administration.tests.helpers import (
    get_guide,
    get_log,
    get_supervisors,
    revoke_approval,
)
from countersign.logbook.tests.factories import EntryFactory


def post_link(client, action, residents, faculty):
    body = {"resident_ids": [user.id for user in residents], "faculty_id": faculty.id}
    return client.post(f"/api/people/{action}", body)


def move_residents(client, guide, successor):
    return client.post(f"/api/people/{guide.id}/move-residents", {"successor_id": successor.id})


def test_guide_is_linked_in_bulk(college, admin_api):
    residents = [college.resident, college.unlinked_resident]

    post_link(admin_api, "link-guide", residents, college.hod)

    assert [get_guide(resident) for resident in residents] == [college.hod, college.hod]
    assert get_log() == ["Linked Dr. Kavita Shah as guide of Dr. Meera Nair and Dr. Sana Khan"]


def test_bulk_link_notifies_the_guide_once(college, admin_api):
    post_link(admin_api, "link-guide", [college.resident, college.unlinked_resident], college.hod)

    assert college.hod.notifications.count() == 1


def test_open_work_moves_to_the_new_guide(college, admin_api, create_client):
    path = f"/api/entries/{EntryFactory(user=college.resident, status='submitted').id}"

    post_link(admin_api, "link-guide", [college.resident], college.unlinked_guide)

    assert create_client(college.unlinked_guide).get(path).status_code == 200
    assert create_client(college.guide).get(path).status_code == 403


def test_repeated_link_is_not_logged(college, admin_api):
    post_link(admin_api, "link-guide", [college.resident], college.guide)
    post_link(admin_api, "link-co-guide", [college.resident], college.co_guide)

    assert get_log() == []


def test_co_guide_who_becomes_guide_is_no_longer_a_co_guide(college, admin_api):
    post_link(admin_api, "link-guide", [college.resident], college.co_guide)

    assert admin_api.get(f"/api/people/{college.resident.id}").data["course"]["co_guides"] == []


def test_link_rejects_residents_of_two_departments(college, admin_api):
    User.objects.filter(id=college.unlinked_resident.id).update(department=college.other_department)
    residents = [college.resident, college.unlinked_resident]

    response = post_link(admin_api, "link-guide", residents, college.hod)

    assert response.data["fields"] == {"resident_ids": "Choose residents of one department."}


def test_link_rejects_an_applicant(college, admin_api):
    applicant = revoke_approval(college.unlinked_resident)

    assert post_link(admin_api, "link-guide", [applicant], college.guide).status_code == 422


def test_link_rejects_faculty_of_another_department(college, admin_api):
    faculty = college.other_department_hod

    response = post_link(admin_api, "link-co-guide", [college.resident], faculty)

    assert list(response.data["fields"]) == ["faculty_id"]


def test_co_guide_is_added_beside_existing_ones(college, admin_api):
    post_link(admin_api, "link-co-guide", [college.resident], college.unlinked_guide)

    assert {college.co_guide, college.unlinked_guide} < get_supervisors(college.resident)


def test_guide_cannot_also_be_a_co_guide(college, admin_api):
    response = post_link(admin_api, "link-co-guide", [college.resident], college.guide)

    assert response.data["message"] == "Dr. Anil Rao is already the guide of Dr. Meera Nair."


def test_unlinked_co_guide_loses_access(college, admin_api):
    post_link(admin_api, "unlink-co-guide", [college.resident], college.co_guide)

    assert get_supervisors(college.resident) == {college.guide, college.hod}


def test_move_gives_only_the_guides_residents_to_the_successor(college, admin_api):
    move_residents(admin_api, college.guide, college.unlinked_guide)

    assert get_guide(college.resident) == college.unlinked_guide
    assert get_guide(college.unlinked_resident) is None


def test_move_rejects_the_same_guide(college, admin_api):
    assert move_residents(admin_api, college.guide, college.guide).status_code == 422
