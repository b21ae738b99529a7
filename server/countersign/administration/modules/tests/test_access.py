import pytest

from countersign.administration.tests.imports import upload_file
from countersign.curriculum.models import Specialty


@pytest.mark.parametrize("account", ["resident", "hod"])
def test_only_an_admin_uses_the_module_routes(
    college, create_client, module_path, item_path, account
):
    client = create_client(getattr(college, account))

    responses = [
        client.get("/api/modules"),
        client.get(module_path),
        client.get(f"{module_path}/export"),
        client.post(f"{module_path}/items"),
        client.post(f"{module_path}/dataset-import"),
        upload_file(client, f"{module_path}/file-import", "Title"),
        client.patch(item_path),
        client.delete(item_path),
    ]

    assert {response.status_code for response in responses} == {403}


def test_course_that_the_college_does_not_offer_has_no_module(client):
    specialty = Specialty.objects.get(name="Urology")

    assert client.get(f"/api/modules/{specialty.id}").status_code == 403


def test_admin_reads_only_the_own_college_module(other_college, create_client, module_path):
    items = create_client(other_college.admin).get(module_path).json()["items"]

    assert [item["id"] for item in items] == [str(other_college.competency.id)]


def test_admin_cannot_change_an_item_of_another_college(other_college, create_client, item_path):
    client = create_client(other_college.admin)

    assert client.patch(item_path, {"title": "Changed"}).status_code == 403
    assert client.delete(item_path).status_code == 403


def test_imports_do_not_reach_another_college(other_college, create_client, module_path, get_items):
    client = create_client(other_college.admin)
    expected = get_items()

    dataset_response = client.post(f"{module_path}/dataset-import", {"is_confirmed": True})
    file_response = upload_file(
        client, f"{module_path}/file-import", "Code,Title\nSAMPLE-01,Changed", replaces_edits=True
    )

    assert (dataset_response.status_code, file_response.status_code) == (200, 200)
    assert get_items() == expected


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT FROM curriculum_competencyitem WHERE college_id = %s",
        "UPDATE curriculum_competencyitem SET title = 'x' WHERE college_id = %s",
        "DELETE FROM curriculum_competencyitem WHERE college_id = %s",
    ],
)
def test_policies_confine_items_to_their_college(college, other_college, execute_sql, statement):
    assert execute_sql(other_college.admin, statement, [college.admin.college_id]) == 0
    assert execute_sql(college.admin, statement, [college.admin.college_id]) == 1


def test_policies_hide_deleted_codes_from_another_college(
    college, other_college, client, item_path, execute_sql
):
    client.delete(item_path)
    statement = "SELECT FROM curriculum_deletedcompetencycode"

    assert execute_sql(other_college.admin, statement) == 0
    assert execute_sql(college.admin, statement) == 1


def test_policies_deny_a_resident_changes_to_the_module(college, execute_sql):
    statement = "UPDATE curriculum_competencyitem SET required_performed = 1"

    assert execute_sql(college.resident, statement) == 0
