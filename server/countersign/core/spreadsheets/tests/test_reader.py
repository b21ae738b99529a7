import tracemalloc
from datetime import date
from io import BytesIO

import pytest

from countersign.core.spreadsheets.columns import Column
from countersign.core.spreadsheets.errors import SpreadsheetError
from countersign.core.spreadsheets.reader import read_table
from countersign.core.spreadsheets.tests.files import (
    build_xlsx,
    open_workbook,
    replace_in_part,
    save_workbook,
)

COLUMNS = [
    Column("name", "Name", is_required=True),
    Column("email", "Email", aliases=("Email ID",), is_required=True),
    Column("detail", "Detail"),
]
HEADER = ["Name", "Email", "Detail"]
ASHA = ["Asha Rao", "asha@example.org", "Unit 2"]
SHEET_PART = "xl/worksheets/sheet1.xml"


def read_content(content):
    return read_table(BytesIO(content.encode() if isinstance(content, str) else content), COLUMNS)


def read_values(content):
    rows = read_content(content).rows
    return [[row.values.get(column.key, "") for column in COLUMNS] for row in rows]


@pytest.mark.parametrize(
    "text",
    [
        "Name,Email,Detail\nAsha Rao,asha@example.org,Unit 2",
        "Name;Email;Detail\r\nAsha Rao;asha@example.org;Unit 2\r\n",
        "Name\tEmail\tDetail\rAsha Rao\tasha@example.org\tUnit 2\r",
        "sep=;\nName;Email;Detail\nAsha Rao;asha@example.org;Unit 2",
        "PG list, 2024, final, signed\n\nName;Email;Detail\nAsha Rao;asha@example.org;Unit 2",
        "Name,Email,Detail\n\n  \nAsha Rao,asha@example.org,Unit 2\n,,\n",
        "DETAIL (if any),E-mail ID ,name*\nUnit 2,asha@example.org,Asha Rao",
        '"Name", "Email", "Detail"\n"Asha\nRao", "asha@example.org", "Unit 2"',
        "Name,Email,Detail\n Asha\u00a0 Rao\x00,\u202aasha@example.org,Unit 2,",
        "No.,Name,Email,Detail\n1,Asha Rao,asha@example.org,Unit 2\n2,,,",
    ],
)
def test_csv_layouts_give_the_same_row(text):
    assert read_values(text) == [ASHA]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("name", ["Renée D\u2019Souza", "João Muñoz", "Ménière \u2013 5 µg ± ½"])
def test_encodings_give_the_same_text(encoding, name):
    content = f"Name,Email\n{name},a@example.org".encode(encoding)

    assert read_values(content) == [[name, "a@example.org", ""]]


def test_indic_text_is_unchanged():
    assert read_values("Name,Email\nसूर्\u200dया राव,a@example.org")[0][0] == "सूर्\u200dया राव"


def test_row_numbers_match_the_spreadsheet():
    table = read_content("Roster\n\nName,Email\nA,a@example.org\n\nB,b@example.org")

    assert [row.number for row in table.rows] == [4, 6]


def test_data_row_with_two_values_that_equal_headings_is_not_a_header():
    rows = [["Email", "Name", "Unit 1"], ASHA]

    assert read_values("\n".join(map(",".join, [HEADER, *rows]))) == rows


def test_second_table_uses_its_own_header():
    text = "Name,Email\nA,a@example.org\nEmail,Name\nb@example.org,B"

    assert read_values(text) == [["A", "a@example.org", ""], ["B", "b@example.org", ""]]


@pytest.mark.parametrize(
    ("value", "expected"),
    [(date(2024, 8, 1), "2024-08-01"), (9876543210, "9876543210"), (0, "0")],
)
def test_typed_xlsx_cell_becomes_text(value, expected):
    assert read_values(build_xlsx(List=[HEADER, ["A", "a@example.org", value]]))[0][2] == expected


def test_every_sheet_with_a_header_is_read():
    table = read_content(build_xlsx(First=[HEADER, ASHA], Second=[["Title"], [], HEADER, ASHA]))

    assert [(row.sheet_name, row.number) for row in table.rows] == [("First", 2), ("Second", 4)]


def test_sheet_without_a_required_column_is_reported():
    table = read_content(build_xlsx(Old=[["Name"], ["B"]], List=[HEADER, ASHA]))

    assert table.notices == [
        "The sheet “Old” was not read. The header row needs the column “Email”."
    ]


def test_hidden_sheet_is_reported_and_not_read():
    workbook = open_workbook(build_xlsx(List=[HEADER, ASHA], Old=[HEADER, ASHA]))
    workbook["Old"].sheet_state = "hidden"

    table = read_content(save_workbook(workbook))

    assert (len(table.rows), table.notices) == (1, ["The hidden sheet “Old” was not read."])


def test_unknown_column_is_reported():
    table = read_content("Name,Email,Hostel\nA,a@example.org,B2")

    assert table.notices == ["Columns not used: “Hostel”."]


def test_wrong_stored_dimensions_lose_no_row():
    content = build_xlsx(List=[HEADER, ASHA, ASHA])

    assert len(read_values(replace_in_part(content, SHEET_PART, b"A1:C3", b"A1:A1"))) == 2


def test_file_at_the_row_limit_is_read():
    assert len(read_values("Name,Email\n" + "A,a@example.org\n" * 5_000)) == 5_000


@pytest.mark.parametrize(
    ("content", "message"),
    [
        pytest.param("", "is empty", id="empty"),
        pytest.param("Name,Email\n", "no rows below its header", id="header only"),
        pytest.param("Name,Detail\nA,B", "needs the column “Email”", id="missing column"),
        pytest.param("A,a@example.org", "No header row", id="no header"),
        pytest.param("Name,Email,Email ID\nA,a,b", "both mean “Email”", id="repeated column"),
        pytest.param('Name,Email\n"A,a\nB,b', "Row 2 .* quotation mark", id="unclosed quote"),
        pytest.param("Email,Name\na,Rao, Asha", "Row 2 has more cells", id="unquoted comma"),
        pytest.param("Name,Email\n" + "A,a\n" * 5_001, "more than 5,000 rows", id="row limit"),
        pytest.param("x" * (5 * 1024 * 1024 + 1), "File exceeds 5 MB", id="size limit"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", r"old \.xls .* as \.xlsx", id="xls"),
        pytest.param(b"\x89PNG\r\n\x1a\n\x00\x81\x8d", r"\.xlsx or \.csv", id="png"),
        pytest.param(b'%PDF-1.7\n"1 0" obj', r"\.xlsx or \.csv", id="pdf"),
        pytest.param(b"PK\x03\x04truncated", r"\.xlsx or \.csv", id="truncated xlsx"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(content, message):
    with pytest.raises(SpreadsheetError, match=message):
        read_content(content)


@pytest.mark.parametrize(
    ("part_name", "closing_tag", "filler", "repeat_count"),
    [
        (SHEET_PART, b"</sheetData>", b" ", 60_000_000),
        (SHEET_PART, b"</row>", b"<c/>", 600_000),
        ("xl/styles.xml", b"</cellXfs>", b"<xf/>", 200_000),
    ],
)
def test_expanding_xlsx_is_refused_in_bounded_memory(part_name, closing_tag, filler, repeat_count):
    content = replace_in_part(
        build_xlsx(List=[HEADER]), part_name, closing_tag, filler * repeat_count + closing_tag
    )

    tracemalloc.start()
    try:
        with pytest.raises(SpreadsheetError, match="too large"):
            read_content(content)
        _, peak_bytes = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_bytes < 20 * 1024 * 1024


def test_huge_row_number_is_refused():
    content = replace_in_part(
        build_xlsx(List=[HEADER, ASHA]), SHEET_PART, b'<row r="2"', b'<row r="9999999999"'
    )

    with pytest.raises(SpreadsheetError, match="too large"):
        read_content(content)
