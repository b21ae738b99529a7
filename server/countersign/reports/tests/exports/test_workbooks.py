from datetime import date

import pytest

from countersign.accounts.models import User
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.postings.tests.factories import DrpPostingFactory, RotationFactory

RECORDS_PATH = "/api/exports/records"
REPORT_PATH = "/api/exports/compliance-report"


def test_records_include_own_drafts_and_no_entry_of_another_resident(college, download_rows):
    EntryFactory(user=college.resident, status="draft", title="Chest drain")
    EntryFactory(user=college.unlinked_resident)

    rows = download_rows(college.resident, RECORDS_PATH)["Entries"]

    assert [(row["Title"], row["Status"]) for row in rows] == [("Chest drain", "Draft")]


def test_note_that_starts_with_an_equals_sign_stays_text(college, download_rows):
    EntryFactory(user=college.resident, notes="=1+1")

    assert download_rows(college.resident, RECORDS_PATH)["Entries"][0]["Notes"] == "=1+1"


def test_records_include_the_history_and_feedback_of_a_review(
    college, create_client, download_rows
):
    entry = EntryFactory(user=college.resident)
    create_client(college.guide).post(
        f"/api/entries/{entry.id}/verify", {"revision": 1, "score": 5, "strengths": "Calm."}
    )

    sheets = download_rows(college.resident, RECORDS_PATH)

    assert sheets["Entry history"][0]["Action"] == "Verified"
    assert sheets["Feedback"][0]["Strengths"] == "Calm."


@pytest.mark.parametrize(
    ("factory", "sheet_name"),
    [
        (DrpPostingFactory, "DRP postings"),
        (RotationFactory, "Rotations and leave"),
        (MonthFactory, "Monthly sign-offs"),
    ],
)
def test_record_has_a_row_in_its_sheet(college, download_rows, factory, sheet_name):
    factory(user=college.resident)

    assert len(download_rows(college.resident, RECORDS_PATH)[sheet_name]) == 1


def test_compliance_report_has_the_figures_of_a_resident(college, download_rows):
    EntryFactory(user=college.resident, status="verified", competency=college.competency)
    EntryFactory(user=college.resident, activity_date=date(2026, 11, 2))
    MonthFactory(user=college.resident, status="done")
    expected_cells = {
        "Resident": "Dr. Meera Nair",
        "Weeks logged": 2,
        "Weeks missing": 56,
        "Entries verified": 1,
        "Entries awaiting review": 1,
        "Months signed off by guide": 0,
        "Months verified by head": 1,
        "Appraisals outstanding": 1,
        "Competency progress (%)": 50,
        "Exam requirements met": 0,
    }

    row = download_rows(college.hod, REPORT_PATH)["Compliance on 8 Jan 2027"][0]

    assert {heading: row[heading] for heading in expected_cells} == expected_cells


def test_compliance_report_omits_other_departments(college, download_rows):
    assert list(download_rows(college.other_department_hod, REPORT_PATH).values()) == [[]]


def test_compliance_query_count_does_not_grow_with_residents(college, create_client, count_queries):
    client = create_client(college.hod)
    initial_query_count = count_queries(client, REPORT_PATH)

    User.objects.filter(id=college.unlinked_resident.id).update(status="disabled")

    assert count_queries(client, REPORT_PATH) == initial_query_count
