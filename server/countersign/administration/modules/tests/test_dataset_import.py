from countersign.administration.models import AdminLogEntry
from countersign.administration.tests.imports import get_messages, get_outcomes
from countersign.curriculum.models import CompetencyItem


def test_preview_saves_nothing(client, module_path, get_items):
    response = client.post(f"{module_path}/dataset-import", {})

    assert get_outcomes(response) == ["added"] * 64
    assert list(get_items()) == ["SAMPLE-01"]


def test_second_import_changes_and_logs_nothing(import_dataset, get_items):
    import_dataset()
    expected = get_items()

    assert set(get_outcomes(import_dataset())) == {"unchanged"}
    assert get_items() == expected
    assert AdminLogEntry.objects.get().description == (
        "Imported the curriculum into MS General Surgery: 64 added"
    )


def test_edit_in_the_app_is_kept(import_dataset, edit_item, get_items):
    import_dataset()
    expected = edit_item("ACAD-01", required_sessions=12, is_active=False).json()

    assert get_messages(import_dataset()) == [
        "Your edit stays. Replacing it would change Sessions: 12 → 1; Active: No → Yes"
    ]
    assert get_items()["ACAD-01"] == expected


def test_edit_from_a_file_is_kept(import_dataset, import_file, get_items):
    import_dataset()
    import_file("Title,Sessions\nSeminar,6")

    import_dataset()

    assert get_items()["ACAD-03"]["required_sessions"] == 6


def test_deleted_item_is_not_restored(client, module_path, import_dataset, get_items):
    import_dataset()
    client.delete(f"{module_path}/items/{get_items()['ACAD-01']['id']}")

    import_dataset()

    assert "ACAD-01" not in get_items()


def test_own_item_with_the_same_title_is_not_duplicated(import_dataset, import_file, get_items):
    import_file("Title,Sessions\nseminar,6")

    import_dataset()

    assert "ACAD-03" not in get_items()


def test_unedited_item_of_an_older_dataset_is_updated_in_place(import_dataset, get_items):
    import_dataset()
    CompetencyItem.objects.filter(code="ACAD-03").update(title="Semminar")
    item_id = get_items()["ACAD-03"]["id"]

    import_dataset()

    assert CompetencyItem.objects.get(id=item_id).title == "Seminar"
