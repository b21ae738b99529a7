import pytest

from countersign.administration.tests.helpers import get_guide, get_log, get_supervisors
from countersign.curriculum.models import CompetencyItem, Specialty


@pytest.fixture
def specialty(db):
    return Specialty.objects.get_or_create(name="Orthopaedics", degree="MS", course_years=3)[0]


@pytest.fixture
def department_path(college):
    return f"/api/departments/{college.department.id}"


def appoint_hod(client, department_path, faculty):
    return client.put(f"{department_path}/hod", {"faculty_id": faculty.id})


def test_department_is_created_with_its_specialties(admin_api, specialty):
    body = {"name": "Orthopaedics", "specialty_ids": [specialty.id]}

    department = admin_api.post("/api/departments", body).data

    assert [item["display_name"] for item in department["specialties"]] == ["MS Orthopaedics"]
    assert get_log() == [
        "Created the department Orthopaedics",
        "Added MS Orthopaedics to Orthopaedics",
    ]


def test_name_is_unique_whatever_its_case_and_spacing(admin_api):
    response = admin_api.post("/api/departments", {"name": " general   SURGERY"})

    assert list(response.data["fields"]) == ["name"]


def test_rename_may_change_only_the_letter_case(admin_api, department_path):
    assert admin_api.put(department_path, {"name": "General surgery"}).data["name"] == (
        "General surgery"
    )


def test_rename_rejects_another_departments_name(admin_api, department_path):
    assert admin_api.put(department_path, {"name": "Paediatrics"}).status_code == 422


def test_empty_department_is_removed(admin_api, specialty):
    body = {"name": "Orthopaedics", "specialty_ids": [specialty.id]}
    department = admin_api.post("/api/departments", body).data

    admin_api.delete(f"/api/departments/{department['id']}")

    names = [item["name"] for item in admin_api.get("/api/departments").data]
    assert names == ["General Surgery", "Paediatrics"]


def test_department_with_people_is_not_removed(admin_api, department_path):
    assert admin_api.delete(department_path).status_code == 409


def test_department_lists_its_faculty_with_their_load(admin_api, department_path):
    department = admin_api.get(department_path).data

    assert [(user["full_name"], user["resident_count"]) for user in department["faculty"]] == [
        ("Dr. Anil Rao", 1),
        ("Dr. Kavita Shah", 0),
        ("Dr. Priya Deshmukh", 0),
        ("Dr. Vivek Iyer", 0),
    ]
    assert (department["hod"]["full_name"], department["resident_count"]) == ("Dr. Kavita Shah", 2)


def test_offered_specialty_gets_its_module(college, admin_api, department_path, specialty):
    admin_api.put(f"{department_path}/specialties/{specialty.id}")

    items = CompetencyItem.objects.filter(specialty=specialty)
    assert set(items.values_list("college_id", flat=True)) == {college.admin.college_id}


def test_module_edits_survive_withdrawing_and_offering(admin_api, department_path, specialty):
    path = f"{department_path}/specialties/{specialty.id}"
    items = CompetencyItem.objects.filter(specialty=specialty)
    admin_api.put(path)
    items.update(required_observed=99)

    assert admin_api.delete(path).status_code == 204
    admin_api.put(path)

    assert set(items.values_list("required_observed", flat=True)) == {99}


def test_specialty_with_residents_is_not_withdrawn(college, admin_api, department_path):
    specialty_id = college.resident.resident_profile.specialty_id

    assert admin_api.delete(f"{department_path}/specialties/{specialty_id}").status_code == 409


def test_access_moves_to_the_new_hod(college, admin_api, department_path):
    appoint_hod(admin_api, department_path, college.unlinked_guide)

    assert get_supervisors(college.unlinked_resident) == {college.unlinked_guide}
    assert get_log() == [
        "Appointed Dr. Vivek Iyer head of General Surgery, replacing Dr. Kavita Shah"
    ]


def test_replaced_hod_keeps_their_own_residents(college, admin_api, department_path):
    appoint_hod(admin_api, department_path, college.guide)
    appoint_hod(admin_api, department_path, college.hod)

    assert get_guide(college.resident) == college.guide


@pytest.mark.parametrize("person", ["other_department_hod", "resident", "admin"])
def test_hod_must_be_faculty_of_the_department(college, admin_api, department_path, person):
    assert appoint_hod(admin_api, department_path, getattr(college, person)).status_code == 422


def test_members_see_the_new_privacy_contact(college, admin_api, create_client):
    admin_api.put("/api/college/privacy-contact", {"privacy_contact": "dean@example.edu"})

    account = create_client(college.resident).get("/api/me").data
    assert account["college"]["privacy_contact"] == "dean@example.edu"
