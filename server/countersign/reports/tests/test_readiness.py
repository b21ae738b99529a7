from datetime import date

import pytest
from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.postings.tests.factories import DrpPostingFactory
from countersign.reports.readiness.selectors import get_exam_readiness, is_in_final_year
from countersign.thesis.models import CERTIFICATE_CATEGORIES
from countersign.thesis.tests.factories import ThesisItemFactory

NOVEMBER, DECEMBER = date(2026, 11, 1), date(2026, 12, 1)


@pytest.fixture
def resident(college):
    """A resident with two finished months and one finished quarter."""
    profile = college.resident.resident_profile
    profile.admission_date = date(2026, 11, 15)
    profile.save()
    return profile


def get_readiness(resident):
    return get_exam_readiness([resident])[resident.pk]


def get_requirement(resident, key):
    return next(line for line in get_readiness(resident).requirements if line.key == key)


def sign_month(resident, month):
    MonthFactory(user=resident.user, month=month, status="done", guide_signed_off_at=timezone.now())


def create_posting(resident, start_date, end_date):
    DrpPostingFactory(user=resident.user, start_date=start_date, end_date=end_date)


def test_new_resident_has_met_nothing(resident):
    resident.admission_date = date(2027, 1, 2)

    assert [line.state for line in get_readiness(resident).requirements] == ["not_started"] * 11


@pytest.mark.parametrize(
    ("status", "expected_state", "expected_evidence"),
    [
        ("uploaded", "awaiting_review", "Uploaded on 8 Jan 2027"),
        ("revise", "revise", "Dr. Anil Rao asked for a revision on 8 Jan 2027"),
        ("accepted", "met", "Accepted by Dr. Anil Rao on 8 Jan 2027"),
    ],
)
def test_certificate_follows_its_item(resident, status, expected_state, expected_evidence):
    ThesisItemFactory(user=resident.user, category="bcls_certificate", status=status)

    requirement = get_requirement(resident, "bcls")

    assert (requirement.state, requirement.evidence) == (expected_state, expected_evidence)


@pytest.mark.parametrize("category", ["poster_presentation", "paper_presentation", "publication"])
def test_one_accepted_research_output_outweighs_a_later_upload(resident, category):
    accepted_item = ThesisItemFactory(user=resident.user, category=category, archived=True)
    ThesisItemFactory(user=resident.user, category="publication", status="revise")

    requirement = get_requirement(resident, "research_output")

    assert (requirement.state, requirement.thesis_item_id) == ("met", accepted_item.id)


def test_accepted_synopsis_meets_nothing(resident):
    ThesisItemFactory(user=resident.user, category="synopsis", status="accepted")

    assert get_readiness(resident).met_count == 0


def test_drp_counts_only_the_days_served(resident):
    create_posting(resident, date(2027, 1, 1), date(2027, 3, 31))

    requirement = get_requirement(resident, "drp_posting")

    assert (requirement.state, requirement.evidence) == ("in_progress", "8 of 90 days served")


@pytest.mark.parametrize("signer", ["guide", "hod"])
def test_month_needs_both_sign_offs(resident, signer):
    sign_month(resident, NOVEMBER)
    sign_offs = {"guide": {"guide_signed_off_at": timezone.now()}, "hod": {"status": "done"}}
    MonthFactory(user=resident.user, month=DECEMBER, **sign_offs[signer])

    requirement = get_requirement(resident, "monthly_sign_offs")

    assert requirement.evidence == "1 of 2 months signed by guide and HOD"


def test_nothing_falls_due_after_the_course(resident):
    resident.admission_date, resident.course_end_date = date(2023, 7, 1), date(2026, 6, 30)

    assert get_requirement(resident, "monthly_sign_offs").evidence.startswith("0 of 36 months")
    assert get_requirement(resident, "appraisals").evidence == "0 of 12 quarters appraised"


def test_draft_appraisal_does_not_count(resident):
    AppraisalFactory(user=resident.user, status="draft")

    assert get_requirement(resident, "appraisals").evidence == "0 of 1 quarter appraised"


def test_resident_is_ready_once_the_last_requirement_is_met(college, resident):
    for category in [*CERTIFICATE_CATEGORIES, "publication", "final_thesis"]:
        ThesisItemFactory(user=resident.user, category=category, status="accepted")
    create_posting(resident, date(2026, 10, 1), date(2026, 12, 31))
    sign_month(resident, NOVEMBER)
    sign_month(resident, DECEMBER)
    AppraisalFactory(user=resident.user, status="submitted")
    EntryFactory(user=resident.user, competency=college.competency, status="verified")
    assert not get_readiness(resident).is_ready

    EntryFactory(user=resident.user, competency=college.competency, status="verified")

    assert get_readiness(resident).is_ready


def test_missing_module_is_not_complete(college, resident):
    college.competency.delete()

    assert get_requirement(resident, "competencies").state == "not_started"


@pytest.mark.parametrize(
    ("course_end_date", "expected"),
    [(date(2028, 1, 8), False), (date(2028, 1, 7), True), (date(2026, 12, 31), True)],
)
def test_final_year_counts_back_from_the_course_end(course_end_date, expected):
    assert is_in_final_year(ResidentProfile(course_end_date=course_end_date)) is expected


def test_query_count_is_constant(college, other_college, django_assert_num_queries):
    residents = list(ResidentProfile.objects.select_related("user"))

    for selected_residents in (residents[:1], residents):
        with django_assert_num_queries(6):
            get_exam_readiness(selected_residents)


@pytest.mark.parametrize("role", ["resident", "guide", "co_guide", "hod"])
def test_resident_and_their_faculty_read_the_checklist(college, create_client, role):
    ThesisItemFactory(user=college.resident, category="final_thesis", status="accepted")
    client = create_client(getattr(college, role))

    body = client.get(f"/api/exam-readiness?resident_id={college.resident.id}").json()

    assert (body["met_count"], body["pace"]["status"]) == (1, "behind")


@pytest.mark.parametrize("role", ["unlinked_resident", "unlinked_guide", "admin"])
def test_others_are_denied(college, create_client, role):
    client = create_client(getattr(college, role))

    assert client.get(f"/api/exam-readiness?resident_id={college.resident.id}").status_code == 403
