from datetime import date
from io import BytesIO

import pytest
from django.utils import timezone
from pypdf import PdfReader

from countersign.accounts.models import User
from countersign.appraisals.models import SCORE_FIELDS, Appraisal
from countersign.curriculum.models import CompetencyItem
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.postings.tests.factories import DrpPostingFactory, RotationFactory
from countersign.reports.exports.pdf_content import get_printed_range
from countersign.reports.exports.selection import Selection
from countersign.reports.tests.pdf.reading import FRONT_MATTER_PAGE_COUNT, extract_text
from countersign.reviews.tests.requests import post_sign_off
from countersign.thesis.tests.factories import ThesisItemFactory


@pytest.fixture
def export_text(create_client, college):
    """Returns a function that exports the resident's logbook, and reads its sections' text."""

    def read_exported_text(user=college.resident, **options):
        body = {"resident_id": college.resident.id, **options}
        content = create_client(user).post("/api/export", body).getvalue()
        return extract_text(PdfReader(BytesIO(content)).pages[FRONT_MATTER_PAGE_COUNT:])

    return read_exported_text


def test_verified_entry_is_listed_with_its_verifier_and_date(college, export_text):
    EntryFactory(user=college.resident, status="verified", activity_date=date(2026, 5, 4))

    text = export_text(sections=["procedures"])

    assert "4 May 2026 Open appendicectomy" in text
    assert "Dr. Anil Rao Associate Professor 8 Jan 2027" in text


@pytest.mark.parametrize("status", ["draft", "submitted", "returned"])
def test_unverified_entry_is_omitted(college, export_text, status):
    EntryFactory(user=college.resident, status=status, title="Chest drain")

    assert "Chest drain" not in export_text()


def test_summary_counts_the_entries_that_await_verification(college, export_text):
    EntryFactory.create_batch(2, user=college.resident)

    assert "2 entries in this period still await verification" in export_text()


def test_date_range_is_inclusive(college, export_text):
    for day in range(1, 5):
        EntryFactory(user=college.resident, status="verified", activity_date=date(2026, 6, day))

    text = export_text(start_date="2026-06-02", end_date="2026-06-03")

    assert "2 verified entries from" in text


def test_whole_course_includes_an_entry_before_a_corrected_admission_date(college, export_text):
    EntryFactory(user=college.resident, status="verified", activity_date=date(2025, 8, 1))

    assert "1 verified entry from 1 Aug 2025" in export_text()


def test_competency_progress_counts_the_listed_entries(college, export_text):
    EntryFactory(user=college.resident, status="verified", competency=college.competency)

    assert "1 / 2" in export_text(sections=["summary"])


@pytest.mark.parametrize(
    ("end_date", "expected_text"),
    [("2026-06-01", "0 of 1 complete"), ("2026-06-02", "1 of 1 complete")],
)
def test_competency_is_complete_only_with_the_listed_entries(
    college, export_text, end_date, expected_text
):
    CompetencyItem.objects.exclude(id=college.competency.id).delete()
    CompetencyItem.objects.update(required_observed=0, required_assisted=0, required_performed=1)
    EntryFactory(
        user=college.resident,
        status="verified",
        role="performed",
        competency=college.competency,
        activity_date=date(2026, 6, 2),
    )

    assert expected_text in export_text(sections=["summary"], end_date=end_date)


def test_unselected_section_is_omitted(college, export_text):
    EntryFactory(user=college.resident, status="verified", type="teaching", title="Suturing")

    assert "Suturing" not in export_text(sections=["procedures"])


@pytest.mark.parametrize(
    ("factory", "values", "expected_text"),
    [
        (DrpPostingFactory, {"district": "Satara"}, "Satara"),
        (RotationFactory, {"unit": "Burns unit"}, "Burns unit"),
        (ThesisItemFactory, {"title": "Drains after repair"}, "Drains after repair"),
        (MonthFactory, {"status": "done"}, "December 2026 0 Pending Dr. Kavita Shah 8 Jan 2027"),
    ],
)
def test_record_is_printed(college, export_text, factory, values, expected_text):
    factory(user=college.resident, **values)

    assert expected_text in export_text()


def test_sign_offs_keep_the_designations_at_signing(college, create_client, export_text):
    month = MonthFactory(user=college.resident)
    for faculty in (college.guide, college.hod):
        post_sign_off(create_client(faculty), month)
    User.objects.update(designation="Dean")

    text = export_text(sections=["sign_offs"])

    assert "Dr. Anil Rao Associate Professor · 8 Jan 2027" in text
    assert "Dr. Kavita Shah Professor and Head · 8 Jan 2027" in text


def test_appraisal_keeps_the_designation_at_submission(college, create_client, export_text):
    body = {"resident_id": college.resident.id, "year": 2026, "quarter": 4, "status": "submitted"}
    create_client(college.hod).post("/api/appraisals", body | dict.fromkeys(SCORE_FIELDS, 4))
    User.objects.update(designation="Dean")

    assert "Dr. Kavita Shah Professor and Head 8 Jan 2027" in export_text(sections=["appraisals"])


@pytest.mark.parametrize(("status", "is_printed"), [("submitted", True), ("draft", False)])
def test_export_by_the_hod_has_only_submitted_appraisals(college, export_text, status, is_printed):
    Appraisal.objects.create(
        resident_id=college.resident.id,
        hod=college.hod,
        year=2026,
        quarter=4,
        remarks="Steady progress.",
        status=status,
        submitted_at=timezone.now() if is_printed else None,
        **dict.fromkeys(SCORE_FIELDS, 4),
    )

    assert ("Steady progress." in export_text(college.hod)) == is_printed


def test_reversed_range_is_rejected(college, create_client):
    response = create_client(college.resident).post(
        "/api/export", {"start_date": "2026-06-02", "end_date": "2026-06-01"}
    )

    assert response.data["fields"] == {"end_date": "The end date can’t be before the start date."}


def test_unapproved_resident_cannot_export(college, create_client):
    User.objects.filter(id=college.resident.id).update(status="pending_link", approved_at=None)

    assert create_client(college.resident).post("/api/export").status_code == 422


@pytest.mark.parametrize(("reader", "expected_draft_count"), [("resident", 1), ("guide", 0)])
def test_preview_counts_included_and_omitted_entries(
    college, create_client, reader, expected_draft_count
):
    for status in ["verified", "verified", "submitted", "draft"]:
        EntryFactory(user=college.resident, status=status)

    response = create_client(getattr(college, reader)).get(
        "/api/exports/preview", {"resident_id": college.resident.id}
    )

    assert response.json()["section_counts"]["procedures"] == 2
    assert response.json()["submitted_count"] == 1
    assert response.json()["draft_count"] == expected_draft_count


def test_printed_range_is_limited_to_the_course_so_far(college):
    resident = college.resident.resident_profile
    selection = Selection(resident, date(2020, 1, 1), date(2030, 1, 1))

    assert get_printed_range(selection, []) == (resident.admission_date, date(2027, 1, 8))


def test_period_before_admission_is_refused(college, create_client):
    period = {"start_date": "2020-01-01", "end_date": "2020-12-31"}

    response = create_client(college.resident).post("/api/export", period)

    assert response.json()["message"].startswith("This period is outside the course")
