import pytest

from countersign.accounts.models import ResidentProfile, User
from countersign.logbook.tests.factories import EntryFactory
from countersign.reviews.tests.requests import get_thread, post_decision


@pytest.fixture
def entry(college):
    return EntryFactory(user=college.resident)


@pytest.fixture
def verified_entry(college):
    return EntryFactory(user=college.resident, status="verified")


@pytest.mark.parametrize("reviewer", ["guide", "hod"])
def test_verification_records_score_and_verifier(college, create_client, entry, reviewer):
    faculty = getattr(college, reviewer)

    post_decision(create_client(faculty), entry, "verify", score=4)

    entry.refresh_from_db()
    assert (entry.status, entry.score, entry.verified_by, entry.revision) == (
        "verified",
        4,
        faculty,
        2,
    )


def test_verification_keeps_the_verifiers_former_details(college, create_client, entry):
    post_decision(create_client(college.guide), entry, "verify", score=4)
    User.objects.filter(id=college.guide.id).update(full_name="Dr. A. Rao", designation="Dean")

    data = create_client(college.resident).get(f"/api/entries/{entry.id}").data

    assert data["verifier_name"] == "Dr. Anil Rao"
    assert data["verifier_designation"] == "Associate Professor"


@pytest.mark.parametrize("score", [None, 0, 6, 3.5, "good"])
def test_verification_needs_a_score_from_one_to_five(college, create_client, entry, score):
    response = post_decision(create_client(college.guide), entry, "verify", score=score)

    assert response.data["fields"] == {"score": "Choose a score from 1 to 5."}


@pytest.mark.parametrize("action", ["verify", "return"])
@pytest.mark.parametrize(
    "account", ["resident", "co_guide", "unlinked_guide", "other_department_hod", "admin"]
)
def test_only_guide_and_hod_decide(college, create_client, entry, account, action):
    client = create_client(getattr(college, account))

    assert post_decision(client, entry, action, score=4, comment="Add notes").status_code == 403


def test_open_entry_moves_to_the_new_guide(college, create_client, entry):
    ResidentProfile.objects.filter(pk=college.resident.id).update(guide=college.unlinked_guide)

    status_codes = [
        post_decision(create_client(guide), entry, "verify", score=4).status_code
        for guide in (college.guide, college.unlinked_guide)
    ]

    assert status_codes == [403, 200]


def test_draft_cannot_be_verified(college, create_client):
    draft = EntryFactory(user=college.resident, status="draft")

    assert post_decision(create_client(college.hod), draft, "verify", score=4).status_code == 403


def test_return_needs_a_comment(college, create_client, entry):
    response = post_decision(create_client(college.guide), entry, "return", comment="  ")

    assert response.data["fields"] == {"comment": "Say what the resident should change."}


def test_return_comment_stays_in_the_thread_after_resubmission(college, create_client, entry):
    resident_client = create_client(college.resident)
    post_decision(create_client(college.guide), entry, "return", comment="Add the findings")
    resident_client.post(f"/api/entries/{entry.id}/submit")

    thread = get_thread(resident_client, entry)

    assert [(item["action"], item["reason"]) for item in thread] == [
        ("returned", "Add the findings"),
        ("resubmitted", ""),
    ]


def test_decision_on_an_earlier_revision_conflicts(college, create_client, entry):
    post_decision(create_client(college.hod), entry, "return", comment="Add the findings")
    create_client(college.resident).post(f"/api/entries/{entry.id}/submit")

    response = post_decision(create_client(college.guide), entry, "verify", score=4)

    assert (response.status_code, response.data["code"]) == (409, "stale_revision")


def test_second_verification_names_the_first_verifier(college, create_client, entry):
    post_decision(create_client(college.guide), entry, "verify", score=4)

    response = post_decision(create_client(college.hod), entry, "verify", score=2)

    assert response.status_code == 409
    assert response.data["message"] == "Dr. Anil Rao has already verified this entry."


def test_reopening_clears_the_verification(college, create_client, verified_entry):
    data = post_decision(create_client(college.hod), verified_entry, "reopen", reason="Role").data

    assert (data["status"], data["score"], data["verified_at"]) == ("returned", None, None)


def test_thread_keeps_the_score_of_a_reopened_entry(college, create_client, entry):
    client = create_client(college.hod)
    post_decision(client, entry, "verify", score=4)
    post_decision(client, entry, "reopen", revision=2, reason="Wrong role")

    verification, reopening = get_thread(client, entry)

    assert (verification["feedback"]["score"], reopening["reason"]) == (4, "Wrong role")


def test_reopening_needs_a_reason(college, create_client, verified_entry):
    response = post_decision(create_client(college.hod), verified_entry, "reopen")

    assert response.data["fields"] == {"reason": "Say why you are reopening this entry."}


def test_guide_cannot_reopen(college, create_client, verified_entry):
    response = post_decision(create_client(college.guide), verified_entry, "reopen", reason="Role")

    assert response.status_code == 403


def test_submitted_entry_cannot_be_reopened(college, create_client, entry):
    response = post_decision(create_client(college.hod), entry, "reopen", reason="Role")

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("status", "action", "verb"),
    [
        ("submitted", "verify", "verified"),
        ("submitted", "return", "returned"),
        ("verified", "reopen", "reopened"),
    ],
)
def test_alert_links_to_the_entry_without_clinical_text(
    college, create_client, status, action, verb
):
    entry = EntryFactory(user=college.resident, status=status, diagnosis="Appendicitis")

    post_decision(create_client(college.hod), entry, action, score=4, comment="Pus", reason="Pus")

    alert = college.resident.notifications.get()
    assert (alert.title, alert.path) == (f"Entry {verb}", f"/entries/{entry.id}")
    assert alert.body == f"Dr. Kavita Shah {verb} your procedure entry of 8 Jan 2027."


@pytest.mark.parametrize("action", ["verify", "return"])
def test_response_equals_the_stored_entry(college, create_client, action):
    client = create_client(college.guide)
    entry = EntryFactory(user=college.resident, competency=college.competency)

    response = post_decision(client, entry, action, score=4, comment="Add notes")

    assert response.json() == client.get(f"/api/entries/{entry.id}").json()
