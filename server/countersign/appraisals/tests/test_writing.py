from datetime import date, datetime
from uuid import uuid4

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.administration.college.services import appoint_hod
from countersign.appraisals.models import SCORE_FIELDS, Appraisal
from countersign.appraisals.tests.factories import SCORES, AppraisalFactory
from countersign.notifications.models import Notification


@pytest.fixture
def post_appraisal(college, create_client):
    def send_creation_request(author=college.hod, **values):
        body = {"resident_id": college.resident.id, "year": 2026, "quarter": 4, **values}
        return create_client(author).post("/api/appraisals", body)

    return send_creation_request


@pytest.fixture
def patch_appraisal(college, create_client):
    def send_update_request(appraisal, author=college.hod, **values):
        return create_client(author).patch(f"/api/appraisals/{appraisal.id}", values)

    return send_update_request


@pytest.fixture
def draft(college):
    return AppraisalFactory(user=college.resident, status="draft", remarks="Steady progress.")


def get_error(response):
    return response.status_code, list(response.data["fields"])


def test_submission_stores_scores_and_author(post_appraisal):
    response = post_appraisal(status="submitted", remarks="Steady <b>progress</b>.", **SCORES)

    expected = {**SCORES, "remarks": "Steady <b>progress</b>.", "hod_name": "Dr. Kavita Shah"}
    assert response.status_code == 201
    assert Appraisal.objects.values(*expected).get() == expected


def test_server_sets_the_timestamps(post_appraisal):
    timestamps = dict.fromkeys(["submitted_at", "created_at", "updated_at"], "2026-01-01T00:00Z")

    appraisal = post_appraisal(status="submitted", **SCORES, **timestamps).data

    assert {appraisal[name][:10] for name in timestamps} == {"2027-01-08"}


def test_draft_may_lack_scores(post_appraisal):
    draft = post_appraisal(knowledge=4).data

    assert (draft["status"], draft["skills"], draft["submitted_at"]) == ("draft", None, None)


@pytest.mark.parametrize("name", SCORE_FIELDS)
def test_submission_requires_every_score(post_appraisal, name):
    response = post_appraisal(status="submitted", **{**SCORES, name: None})

    assert get_error(response) == (422, [name])


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("skills", 0),
        ("skills", 6),
        ("aetcom_score", 3.5),
        ("attitude", True),
        ("quarter", 5),
        ("year", 10**9),
        ("status", "verified"),
        pytest.param("remarks", "x" * 4001, id="long_remarks"),
    ],
)
def test_invalid_value_is_refused_at_its_field(post_appraisal, name, value):
    assert get_error(post_appraisal(**{name: value})) == (422, [name])


@pytest.mark.parametrize("status", ["draft", "submitted"])
def test_second_appraisal_of_a_quarter_is_refused(college, post_appraisal, status):
    AppraisalFactory(user=college.resident, status=status)

    response = post_appraisal()

    assert (response.status_code, response.data["message"]) == (
        422,
        f"Dr. Meera Nair already has a {status} appraisal for Q4 2026 · Oct–Dec.",
    )


def test_retried_submission_is_applied_once(post_appraisal):
    body = {"status": "submitted", "mutation_id": uuid4(), **SCORES}

    status_codes = [post_appraisal(**body).status_code for _ in range(2)]

    assert (status_codes, Notification.objects.count()) == ([201, 201], 1)


@pytest.mark.parametrize(
    ("year", "quarter", "expected_status"),
    [(2025, 3, 422), (2025, 4, 201), (2027, 1, 201), (2027, 2, 422)],
)
def test_quarter_must_be_a_begun_one_of_the_course(post_appraisal, year, quarter, expected_status):
    assert post_appraisal(year=year, quarter=quarter).status_code == expected_status


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2027-03-31T23:59+05:30", 422), ("2027-04-01T00:00+05:30", 201)]
)
def test_quarter_begins_at_midnight_in_india(post_appraisal, time_machine, now, expected_status):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)

    assert post_appraisal(year=2027, quarter=2).status_code == expected_status


def test_quarter_after_the_course_is_refused(post_appraisal):
    ResidentProfile.objects.update(course_end_date=date(2026, 9, 30))

    assert get_error(post_appraisal()) == (422, ["quarter"])


def test_current_quarter_is_refused_before_admission(post_appraisal):
    ResidentProfile.objects.update(admission_date=date(2027, 2, 1))

    assert get_error(post_appraisal(year=2027, quarter=1)) == (422, ["quarter"])


def test_update_keeps_omitted_fields(patch_appraisal, draft):
    updated = patch_appraisal(draft, skills=5).data

    expected = {"skills": 5, "knowledge": 3, "remarks": "Steady progress.", "status": "draft"}
    assert {name: updated[name] for name in expected} == expected


@pytest.mark.parametrize("values", [{"skills": 5}, {"status": "draft"}, {"status": "submitted"}])
def test_submitted_appraisal_rejects_update(college, patch_appraisal, values):
    response = patch_appraisal(AppraisalFactory(user=college.resident), **values)

    assert (response.status_code, response.data["code"]) == (409, "appraisal_submitted")


def test_submission_alerts_the_resident_without_its_content(college, patch_appraisal, draft):
    patch_appraisal(draft, status="submitted")

    assert Notification.objects.values_list("user_id", "body", "path").get() == (
        college.resident.id,
        "Dr. Kavita Shah submitted your appraisal for Q4 2026 · Oct–Dec.",
        "/my-appraisals",
    )


def test_draft_sends_no_alert(post_appraisal):
    assert (post_appraisal(**SCORES).status_code, Notification.objects.count()) == (201, 0)


@pytest.mark.parametrize("role", ["resident", "guide", "co_guide", "other_department_hod", "admin"])
def test_only_the_hod_creates_an_appraisal(college, post_appraisal, role):
    assert post_appraisal(getattr(college, role)).status_code == 403


@pytest.mark.parametrize("role", ["resident", "guide", "other_department_hod"])
@pytest.mark.parametrize("status", ["draft", "submitted"])
def test_only_the_hod_updates_an_appraisal(college, patch_appraisal, role, status):
    appraisal = AppraisalFactory(user=college.resident, status=status)

    assert patch_appraisal(appraisal, getattr(college, role), skills=5).status_code == 403


def test_successor_submits_an_inherited_draft_in_their_name(college, patch_appraisal, draft):
    appoint_hod(college.admin, college.department.id, faculty_id=college.unlinked_guide.id)

    appraisal = patch_appraisal(draft, college.unlinked_guide, status="submitted").data

    assert (appraisal["hod_name"], appraisal["remarks"]) == ("Dr. Vivek Iyer", "Steady progress.")


def test_former_hod_loses_their_draft(college, create_client, draft):
    ResidentProfile.objects.update(guide=college.hod)
    appoint_hod(college.admin, college.department.id, faculty_id=college.unlinked_guide.id)

    assert create_client(college.hod).get(f"/api/appraisals/{draft.id}").status_code == 403
