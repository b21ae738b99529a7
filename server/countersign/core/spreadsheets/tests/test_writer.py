from datetime import UTC, date, datetime

import pytest

from countersign.core.spreadsheets.tests.files import open_workbook
from countersign.core.spreadsheets.writer import Sheet, write_workbook


def write_and_read_cell(value):
    return open_workbook(write_workbook([Sheet("Data", ["Value"], [[value]])]))["Data"]["A2"]


@pytest.mark.parametrize(
    "text",
    [
        "=1+1",
        "+919876543210",
        "-2",
        "@SUM(A1)",
        "#N/A",
        "007",
        "{=1+1}",
        "https://example.org",
        "<r>a & b</r>",
    ],
)
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.data_type, cell.value) == ("s", text)


def test_formula_text_stays_text_when_edited():
    assert write_and_read_cell("=1+1").quotePrefix


def test_control_characters_become_spaces():
    assert write_and_read_cell("a\x00b\x0bc\uffffd\ne").value == "a b c d\ne"


def test_date_is_a_date_cell():
    assert write_and_read_cell(date(2024, 8, 1)).value.date() == date(2024, 8, 1)


def test_timestamp_is_written_in_india_time():
    cell = write_and_read_cell(datetime(2024, 8, 1, 20, 0, tzinfo=UTC))

    assert cell.value.isoformat() == "2024-08-02T01:30:00"


def test_each_sheet_has_its_header_and_rows():
    content = write_workbook([Sheet("One", ["A"], [[1]]), Sheet("Two", ["B", "C"], [[None, 2]])])

    assert {sheet.title: list(sheet.values) for sheet in open_workbook(content)} == {
        "One": [("A",), (1,)],
        "Two": [("B", "C"), (None, 2)],
    }
