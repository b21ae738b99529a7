from dataclasses import replace

import pytest

from countersign.reports.pdf.logbook import Section
from countersign.reports.tests.pdf import examples
from countersign.reports.tests.pdf.reading import extract_text, render_entry, render_section


def test_entry_has_its_verifier_date_and_score():
    assert "Dr Meera Iyer Associate Professor 9 Mar 2024 4" in extract_text(render_entry())


def test_entry_without_a_score_has_a_dash():
    assert "9 Mar 2024 \N{EN DASH}" in extract_text(render_entry(score=None))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"diagnosis": "Acute appendicitis"}, "Diagnosis: Acute appendicitis"),
        ({"patient_ref": "Bed 12"}, "Patient: Bed 12"),
        ({"supervision_level": "independent"}, "Performed Independent"),
        ({"type": "diagnostic", "role": "observed"}, "Observed Diagnostic"),
        (
            {"competency_code": "GS-7", "competency_title": "Suturing"},
            "Competency: GS-7 · Suturing",
        ),
        ({"type": "seminar", "role": "", "participation_type": "attended"}, "Attended Seminar"),
        ({"type": "journal_club", "role": "", "citation": "BMJ 2024"}, "Citation: BMJ 2024"),
        ({"type": "teaching", "role": "", "audience": "Interns"}, "Interns"),
    ],
)
def test_entry_prints_its_type_specific_field(fields, expected):
    assert expected in extract_text(render_entry(**fields))


def test_unknown_entry_type_is_rejected():
    with pytest.raises(ValueError, match="'Journal club'"):
        replace(examples.ENTRY, type="Journal club")


def test_rotation_counts_both_end_dates():
    pages = render_section(Section.POSTINGS, rotations=[examples.ROTATION])
    assert "Trauma unit 1 Feb 2024 29 Feb 2024 29" in extract_text(pages)


def test_leave_prints_with_its_notes():
    pages = render_section(Section.POSTINGS, leaves=[examples.LEAVE])
    assert "Medical leave Dengue 3 Jun 2024 9 Jun 2024 7" in extract_text(pages)


def test_drp_posting_prints_every_field():
    pages = render_section(Section.POSTINGS, drp_postings=[examples.DRP_POSTING])
    assert (
        "District Hospital District: Satara Casualty and minor theatre "
        "Dr Nitin Pawar Completed 1 Apr 2025 30 Jun 2025 91"
    ) in extract_text(pages)


def test_thesis_item_prints_every_field():
    text = extract_text(render_section(Section.THESIS, thesis_items=[examples.THESIS_ITEM]))
    assert "Synopsis Early feeding after emergency laparotomy 2 20 May 2024 Accepted" in text


def test_certificate_prints_under_its_own_heading():
    text = extract_text(render_section(Section.THESIS, certificates=[examples.CERTIFICATE]))
    assert "Certificates Category Title Version Uploaded Status BCLS Life support course" in text


def test_appraisal_prints_scores_in_the_order_of_their_domains():
    pages = render_section(Section.APPRAISALS, appraisals=[examples.APPRAISAL])
    assert (
        "Q1 2024 Jan\N{EN DASH}Mar Knowledge Skills Attitude Communication AETCOM 3 2 5 1 4 "
        "Careful and dependable on call. Dr Sanjay Kulkarni Professor and Head 3 Apr 2024"
    ) in extract_text(pages)


def test_month_prints_the_sign_offs_of_guide_and_hod():
    pages = render_section(Section.SIGN_OFFS, monthly_sign_offs=[examples.MONTHLY_SIGN_OFF])
    assert (
        "March 2024 1 Dr Meera Iyer Associate Professor · 2 Apr 2024 "
        "Dr Sanjay Kulkarni Professor and Head · 4 Apr 2024"
    ) in extract_text(pages)


def test_missing_sign_off_prints_as_pending():
    record = replace(examples.MONTHLY_SIGN_OFF, guide=None)
    pages = render_section(Section.SIGN_OFFS, monthly_sign_offs=[record])
    assert "March 2024 1 Pending Dr Sanjay Kulkarni" in extract_text(pages)


@pytest.mark.parametrize(
    ("section", "expected"),
    [
        (Section.SUMMARY, "No competencies have been set"),
        (Section.POSTINGS, "No district postings are recorded"),
        (Section.ACADEMIC_SESSIONS, "no verified entries"),
        (Section.PROCEDURES, "no verified entries"),
        (Section.TEACHING, "no verified entries"),
        (Section.THESIS, "No thesis or research work is recorded"),
        (Section.APPRAISALS, "No appraisals have been submitted"),
        (Section.SIGN_OFFS, "No month has fallen due"),
    ],
)
def test_empty_section_says_so(section, expected):
    assert expected in extract_text(render_section(section))
