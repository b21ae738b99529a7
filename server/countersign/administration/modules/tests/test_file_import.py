import pytest

from countersign.administration.tests.imports import get_messages, get_outcomes
from countersign.core.spreadsheets.tests.files import open_workbook
from countersign.logbook.selectors.progress import get_competency_progress
from countersign.logbook.tests.factories import EntryFactory

HEADER = "Code,Title,Category,Performed\n"
RAISED_COUNT = HEADER + "SAMPLE-01,Open appendicectomy,Procedure,10"


@pytest.fixture(autouse=True)
def _mark_sample_item_as_imported(college):
    college.competency.origin = "file"
    college.competency.save()


def test_preview_shows_the_change_and_saves_nothing(import_file, get_items):
    response = import_file(RAISED_COUNT, is_confirmed=False)

    assert response.json()["rows"] == [
        {
            "location": "Row 2",
            "title": "Open appendicectomy",
            "detail": "SAMPLE-01 · Procedure · Performed 10",
            "outcome": "updated",
            "messages": ["Performed: 2 → 10"],
        }
    ]
    assert get_items()["SAMPLE-01"]["required_performed"] == 2


def test_import_keeps_the_progress_of_residents(college, import_file):
    EntryFactory(user=college.resident, status="verified", competency=college.competency)

    import_file(RAISED_COUNT)

    [progress] = get_competency_progress([college.resident.resident_profile])[college.resident.id]
    performed = progress.counts["performed"]
    assert (performed.achieved, performed.required) == (1, 10)


def test_file_without_codes_changes_nothing_the_second_time(import_file):
    content = "Competency;Observed;Sessions\nRobotic docking;3;-\nTumour board;;4"

    assert get_outcomes(import_file(content)) == ["added", "added"]
    assert get_outcomes(import_file(content)) == ["unchanged", "unchanged"]


def test_heading_word_in_a_title_or_a_row_is_not_a_header(import_file):
    content = "Procedures\nUnit,Two\nCode,Procedure,Type,O,A,P\nA,Robotic docking,Procedure,1,2,3"

    [row] = import_file(content).json()["rows"]

    assert row["detail"] == "A · Procedure · Observed 1, assisted 2, performed 3"


def test_list_of_titles_alone_is_refused(import_file):
    message = import_file("Procedure\nRobotic docking").json()["message"]

    assert message.startswith("The header row needs at least one of the columns")


def test_missing_category_follows_from_the_counts(import_file, get_items):
    import_file("Code,Title,Observed,Sessions\nA1,Robotic docking,3,\nA2,Tumour board,,4")

    assert [get_items()[code]["category"] for code in ("A1", "A2")] == ["procedure", "knowledge"]


def test_missing_column_leaves_its_count_unchanged(import_file, get_items):
    import_file("Title,Observed\nOpen appendicectomy,5")

    item = get_items()["SAMPLE-01"]
    assert (item["required_observed"], item["required_performed"]) == (5, 2)


def test_generated_code_avoids_the_codes_of_later_rows(import_file, get_items):
    import_file(HEADER + ",First,,1\nCOL-001,Second,,1")

    assert [get_items()[code]["title"] for code in ("COL-002", "COL-001")] == ["First", "Second"]


@pytest.mark.parametrize(("replaces_edits", "expected"), [(False, 7), (True, 20)])
def test_edit_in_the_app_is_replaced_only_on_request(
    import_file, edit_item, get_items, replaces_edits, expected
):
    content = HEADER + "A1,Robotic docking,Skill,20"
    import_file(content)
    edit_item("A1", required_performed=7)

    import_file(content, replaces_edits=replaces_edits)

    assert get_items()["A1"]["required_performed"] == expected


@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("A2,,Skill,1", "Title is missing."),
        ("A2,Suturing,Skill,", "Set at least one required count above zero."),
        ("A2,Suturing,Skill,5-10", "Performed: “5-10” is not a whole number."),
        ("A2,Suturing,Skill,40000", "Enter a number from 0 to 9,999."),
        ("A2,Suturing,Ward,1", "Write Procedure, Diagnostic, Skill or Knowledge."),
        ("A2,#REF!,Skill,1", "Title: The cell shows the spreadsheet error #REF!."),
        ("a1,Suturing,Skill,1", "Row 2 has the same item."),
        (",robotic docking,Skill,1", "Row 2 has the same item."),
        ("A2,Open appendicectomy,,1", "Item SAMPLE-01 has this title. Use its code, or no code."),
        (",Total,,1", "This is a totals row, not an item."),
    ],
)
def test_invalid_row_is_reported_and_the_rest_imported(import_file, get_items, row, message):
    response = import_file(f"{HEADER}A1,Robotic docking,Skill,1\n{row}")

    assert get_outcomes(response) == ["added", "error"]
    assert get_messages(response)[0].endswith(message)
    assert list(get_items()) == ["A1", "SAMPLE-01"]


def test_export_lists_each_item(client, module_path):
    workbook = open_workbook(client.get(f"{module_path}/export").getvalue())

    assert list(workbook.active.values)[1:] == [
        ("SAMPLE-01", "Open appendicectomy", "Procedure", 0, 0, 2, 0, "Yes", "College")
    ]


def test_export_imports_without_changes(
    client, module_path, import_dataset, edit_item, import_file
):
    import_dataset()
    edit_item("ACAD-01", title="=Long  case\u00a0talk", is_active=False)

    response = import_file(client.get(f"{module_path}/export").getvalue())

    assert (get_outcomes(response), response.json()["notices"]) == (["unchanged"] * 65, [])
