from datetime import date

import pytest

from countersign.administration.roster.tests.rows import RESIDENT, get_imported_resident
from countersign.administration.tests.imports import get_messages, get_outcomes
from countersign.core.spreadsheets.tests.files import build_xlsx, open_workbook, save_workbook

OFFICE_HEADER = (
    "Sl. No.;NAME OF THE STUDENT;Mobile No.;E-mail ID;Dept.;Batch;Date of Joining;Reg. No."
)
OFFICE_CSV = (
    f"List of PG students\r\n\r\n{OFFICE_HEADER}\r\n"
    "1;Renée D’Souza;098765-43211;Asha@Example.org;Surgery;2024-25;1-Aug-24;1234\r\n;;;;\r\n"
)
OFFICE_XLSX_ROWS = [
    ["List of PG students"],
    OFFICE_HEADER.split(";"),
    [1, "Renée D’Souza", 919876543211, "asha@example.org", "Surgery", 2024, date(2024, 8, 1), 1234],
]


@pytest.mark.parametrize(
    "content",
    [OFFICE_CSV.encode("cp1252"), OFFICE_CSV.encode("utf-16"), build_xlsx(PG=OFFICE_XLSX_ROWS)],
    ids=["windows csv", "unicode text", "xlsx"],
)
def test_office_file_gives_the_same_account(import_file, content):
    response = import_file(content)

    resident = get_imported_resident()
    assert (get_outcomes(response), response.json()["notices"]) == (["added"], [])
    assert (resident.user.full_name, resident.user.mobile) == ("Renée D’Souza", "+919876543211")
    assert (resident.batch_year, resident.admission_date) == (2024, date(2024, 8, 1))
    assert resident.registration_no == "1234"


def test_month_first_file_is_not_read_day_first(import_rows):
    response = import_rows(
        RESIDENT | {"Admission date": "8/1/2024"},
        RESIDENT | {"Admission date": "9/25/2024", "Email": "other@example.org"},
    )

    assert get_outcomes(response) == ["error", "error"]
    assert "other dates in this file have the month first" in get_messages(response)[0]


def test_filled_template_imports_both_sheets(college, create_client, import_file):
    workbook = open_workbook(create_client(college.admin).get("/api/roster/template").getvalue())
    workbook["Residents"].append([*RESIDENT.values(), "sen@example.org"])
    workbook["Faculty"].append(["Dr. Sen", "sen@example.org", None, "General Surgery", "Professor"])

    report = import_file(save_workbook(workbook)).json()

    assert [(row["location"], row["outcome"]) for row in report["rows"]] == [
        ("Row 2 of Residents", "added"),
        ("Row 2 of Faculty", "added"),
    ]
    assert report["notices"] == []


@pytest.mark.parametrize(
    ("content", "message"),
    [
        pytest.param("", "This file is empty.", id="empty"),
        pytest.param("Name\nAsha", "The header row needs the column “Email”.", id="no email"),
        pytest.param("x" * 6_000_000, "File exceeds 5 MB.", id="oversized"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(import_file, content, message):
    response = import_file(content)

    assert response.json()["message"].startswith(message)
