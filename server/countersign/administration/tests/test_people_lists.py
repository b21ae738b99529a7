import pytest

from countersign.accounts.models import CoGuideLink, User, UserRole
from countersign.administration.admin_log import record_admin_action
from countersign.administration.people.access import create_admin
from countersign.administration.tests.helpers import get_names, remove_password, revoke_approval
from countersign.colleges.models import College
from countersign.core.dates import get_today
from dev.people import CollegeBuilder


def list_names(client, **query):
    return get_names(client.get("/api/people", query).data["results"])


@pytest.mark.parametrize(
    ("group", "expected_names"),
    [
        ("waiting", ["Dr. Vivek Iyer"]),
        ("residents", ["Dr. Meera Nair", "Dr. Sana Khan"]),
        ("faculty", ["Dr. Anil Rao", "Dr. Kavita Shah", "Dr. Leela Menon"]),
        ("without_guide", ["Dr. Sana Khan"]),
        ("invited", ["Dr. Kavita Shah"]),
        ("admins", ["Ramesh Kulkarni"]),
        ("disabled", ["Dr. Priya Deshmukh"]),
    ],
)
def test_group_matches_its_count(college, admin_api, group, expected_names):
    revoke_approval(college.unlinked_guide)
    remove_password(college.hod)
    User.objects.filter(id=college.co_guide.id).update(status="disabled")

    assert list_names(admin_api, group=group) == expected_names
    assert admin_api.get("/api/people/counts").data[group] == len(expected_names)


@pytest.mark.parametrize("search", ["nair MEERA", "meera.nair@", "{mobile}", "{registration_no}"])
def test_search_finds_a_resident(college, admin_api, search):
    search = search.format(
        mobile=f"{college.resident.mobile[3:8]} {college.resident.mobile[8:]}",
        registration_no=college.resident.resident_profile.registration_no,
    )

    assert list_names(admin_api, search=search) == ["Dr. Meera Nair"]


def test_counts_follow_the_search(admin_api):
    counts = admin_api.get("/api/people/counts", {"search": "Sana"}).data

    assert (counts["total"], counts["residents"], counts["faculty"]) == (1, 1, 0)


def test_people_are_filtered_by_department(college, admin_api):
    assert list_names(admin_api, department_id=college.other_department.id) == ["Dr. Leela Menon"]


def test_people_are_filtered_by_guide(college, admin_api):
    assert list_names(admin_api, guide_id=college.guide.id) == ["Dr. Meera Nair"]


def test_pages_are_sorted_by_name_without_its_title(admin_api):
    next_url = admin_api.get("/api/people", {"page_size": 5}).data["next"]

    names = get_names(admin_api.get(next_url).data["results"])

    assert names == ["Ramesh Kulkarni", "Dr. Sana Khan", "Dr. Vivek Iyer"]


def test_newest_applicant_is_last(college, admin_api):
    revoke_approval(college.unlinked_guide)
    revoke_approval(college.unlinked_resident)

    assert list_names(admin_api, group="waiting") == ["Dr. Vivek Iyer", "Dr. Sana Khan"]


def test_new_college_has_no_setup_step_done(create_client):
    college = College.objects.create(name="Godavari Medical College", state="Telangana")
    admin = create_admin(college, full_name="Sunita Pawar", email="sunita@example.edu")

    setup = create_client(admin).get("/api/college/overview").data["setup"]

    assert set(setup.values()) == {False}


def test_working_college_has_every_setup_step_done(admin_api):
    assert set(admin_api.get("/api/college/overview").data["setup"].values()) == {True}


def test_admin_log_lists_matches_newest_first(college, admin_api):
    for description in ["Disabled Dr. Rao", "Enabled Dr. Shah", "Enabled Dr. Rao"]:
        record_admin_action(college.admin, description)

    entries = admin_api.get("/api/admin-log", {"search": "rao"}).data["results"]

    assert [entry["description"] for entry in entries] == ["Enabled Dr. Rao", "Disabled Dr. Rao"]


@pytest.mark.parametrize("path", ["people", "departments", "college/overview", "admin-log"])
def test_query_count_does_not_grow_with_rows(college, admin_api, count_queries, path):
    initial_count = count_queries(admin_api, f"/api/{path}")
    builder = CollegeBuilder("Unused College", "more.example.edu")
    builder.college = college.admin.college
    for name in ["Anatomy", "Pathology"]:
        department = builder.create_department(name, "MD")
        hod = builder.create_user(f"Head {name}", UserRole.HOD, department)
        resident = builder.create_resident(f"Resident {name}", department, get_today(), None)
        CoGuideLink.objects.create(resident_id=resident.id, faculty=hod)
        record_admin_action(college.admin, f"Created the department {name}")

    assert count_queries(admin_api, f"/api/{path}") == initial_count
