import pytest

from countersign.administration.models import AdminLogEntry
from countersign.curriculum.models import DepartmentSpecialty, Specialty
from countersign.logbook.tests.factories import EntryFactory

NEW_ITEM = {"title": "Robotic docking", "category": "skill", "required_observed": 3}


def test_list_counts_active_items_by_source(client, import_dataset, edit_item):
    import_dataset()
    edit_item("ACAD-01", is_active=False)

    modules = client.get("/api/modules").json()

    assert [module["specialty"]["display_name"] for module in modules] == [
        "MS General Surgery",
        "MD Paediatrics",
    ]
    assert modules[0]["active_item_counts"] == {
        "curriculum": 0,
        "default": 54,
        "starter": 9,
        "college": 1,
    }


def test_query_counts_do_not_grow(college, client, module_path, import_dataset, count_queries):
    expected = [count_queries(client, "/api/modules"), count_queries(client, module_path)]
    import_dataset()
    for specialty in Specialty.objects.filter(degree="MCh"):
        DepartmentSpecialty.objects.create(department=college.department, specialty=specialty)

    assert [count_queries(client, "/api/modules"), count_queries(client, module_path)] == expected


def test_new_item_gets_a_code_and_the_college_as_source(client, module_path):
    item = client.post(f"{module_path}/items", NEW_ITEM).json()

    assert (item["code"], item["count_source"]) == ("COL-001", "college")


def test_deleted_code_is_not_generated_again(client, module_path):
    item = client.post(f"{module_path}/items", NEW_ITEM).json()
    client.delete(f"{module_path}/items/{item['id']}")

    assert client.post(f"{module_path}/items", NEW_ITEM).json()["code"] == "COL-002"


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"code": "sample-01"}, "code"),
        ({"title": "OPEN appendicectomy"}, "title"),
        ({"required_observed": 0}, "required_performed"),
        ({"required_observed": 10_000}, "required_observed"),
    ],
)
def test_invalid_item_is_refused(client, module_path, values, field):
    response = client.post(f"{module_path}/items", NEW_ITEM | values)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_changed_count_is_attributed_to_the_college(import_dataset, edit_item):
    import_dataset()

    assert edit_item("ACAD-01", required_sessions=12).json()["count_source"] == "college"


def test_changed_title_keeps_the_source_of_the_count(import_dataset, edit_item):
    import_dataset()

    assert edit_item("ACAD-01", title="Long case").json()["count_source"] == "starter"


def test_edit_is_logged_with_its_old_and_new_value(edit_item):
    edit_item("SAMPLE-01", required_performed=5)

    assert AdminLogEntry.objects.get().description == (
        "Changed SAMPLE-01 “Open appendicectomy” in MS General Surgery. Performed: 2 → 5"
    )


def test_unlinked_item_can_be_deleted(client, item_path, get_items):
    assert client.delete(item_path).status_code == 204
    assert get_items() == {}


def test_item_linked_to_a_draft_cannot_be_deleted(college, client, item_path):
    EntryFactory(user=college.resident, status="draft", competency=college.competency)

    assert client.delete(item_path).json()["code"] == "item_has_entries"


def test_linked_item_can_be_deactivated(college, edit_item):
    EntryFactory(user=college.resident, competency=college.competency)

    item = edit_item("SAMPLE-01", is_active=False).json()

    assert (item["is_active"], item["has_entries"]) == (False, True)
