import pytest
from django.db import IntegrityError, ProgrammingError

from countersign.core.row_level_security import enforce_row_level_security
from countersign.notifications.models import Notification
from countersign.reviews.models import Feedback
from countersign.thesis.tests.factories import ThesisItemFactory
from countersign.thesis.tests.requests import post_version


@pytest.fixture
def item(college):
    return ThesisItemFactory(user=college.resident)


@pytest.fixture
def guide_client(college, create_client):
    return create_client(college.guide)


@pytest.fixture
def resident_client(college, create_client):
    return create_client(college.resident)


def post_feedback(client, item, **fields):
    body = {"target_type": "thesis_item", "target_id": item.id, "comment": "Cite the trial."}
    return client.post("/api/feedback", body | fields)


def post_decision(client, item, action, **fields):
    body = {"revision": item.revision, **fields}
    return client.post(f"/api/thesis-items/{item.id}/{action}", body)


def get_status(item):
    item.refresh_from_db()
    return item.status


@pytest.mark.parametrize("role", ["guide", "co_guide", "hod"])
def test_first_feedback_starts_the_review(college, create_client, item, role):
    assert post_feedback(create_client(getattr(college, role)), item).status_code == 201
    assert get_status(item) == "under_review"


def test_feedback_keeps_a_decision(college, guide_client):
    item = ThesisItemFactory(user=college.resident, status="accepted")

    assert post_feedback(guide_client, item).status_code == 201
    assert get_status(item) == "accepted"


def test_thread_names_each_author_and_version(college, create_client, resident_client, item):
    post_feedback(create_client(college.co_guide), item)
    post_version(resident_client, item.id)
    post_feedback(create_client(college.hod), item)

    thread = resident_client.get(f"/api/feedback?target_id={item.id}").json()["results"]

    assert [(row["faculty_role_label"], row["thesis_version"]) for row in thread] == [
        ("Head of department", 2),
        ("Co-guide", 1),
    ]


def test_feedback_on_a_replaced_version_conflicts(guide_client, resident_client, item):
    post_version(resident_client, item.id)

    assert post_feedback(guide_client, item, thesis_version=1).status_code == 409


@pytest.mark.parametrize("role", ["resident", "unlinked_guide", "other_department_hod", "admin"])
def test_only_linked_faculty_give_feedback(college, create_client, item, role):
    assert post_feedback(create_client(getattr(college, role)), item).status_code == 403


@pytest.mark.parametrize("role", ["guide", "hod"])
def test_guide_or_hod_accepts(college, create_client, item, role):
    faculty = getattr(college, role)

    body = post_decision(create_client(faculty), item, "accept").json()

    assert (body["status"], body["decided_by_name"]) == ("accepted", faculty.full_name)


@pytest.mark.parametrize("action", ["accept", "revise"])
@pytest.mark.parametrize("role", ["resident", "co_guide", "unlinked_guide", "other_department_hod"])
def test_nobody_else_decides(college, create_client, item, role, action):
    response = post_decision(create_client(getattr(college, role)), item, action, comment="Text")

    assert response.status_code == 403


def test_revision_request_needs_a_comment(guide_client, item):
    response = post_decision(guide_client, item, "revise", comment=" ")

    assert response.json()["fields"] == {"comment": "Say what needs to change."}


def test_mistaken_acceptance_can_be_replaced(college, guide_client):
    item = ThesisItemFactory(user=college.resident, status="accepted")

    body = post_decision(guide_client, item, "revise", comment="Unsigned.").json()

    assert (body["status"], body["decision_comment"]) == ("revise", "Unsigned.")


def test_decision_on_a_replaced_version_conflicts(guide_client, resident_client, item):
    post_version(resident_client, item.id)

    assert post_decision(guide_client, item, "accept").status_code == 409
    assert get_status(item) == "uploaded"


def test_second_reviewer_does_not_overwrite_an_unseen_decision(college, create_client, item):
    post_decision(create_client(college.guide), item, "revise", comment="Unsigned.")

    assert post_decision(create_client(college.hod), item, "accept").status_code == 409


def test_decision_notifies_the_resident_without_its_text(college, guide_client, item):
    post_decision(guide_client, item, "revise", comment="Unsigned.")

    notification = college.resident.notifications.get()
    assert notification.body == "Dr. Anil Rao asked you to revise Synopsis, version 1."
    assert notification.path == f"/thesis-items/{item.id}"


def test_deleted_item_takes_its_feedback_and_alerts(guide_client, resident_client, item):
    post_feedback(guide_client, item)

    assert resident_client.delete(f"/api/thesis-items/{item.id}").status_code == 204
    assert not Feedback.objects.exists()
    assert not Notification.objects.exists()


def test_archived_item_refuses_feedback_and_decisions(college, guide_client):
    item = ThesisItemFactory(user=college.resident, archived=True)

    assert post_feedback(guide_client, item).status_code == 409
    assert post_decision(guide_client, item, "revise", comment="Text").status_code == 409


def test_database_rejects_feedback_on_an_archived_item(college):
    item = ThesisItemFactory(user=college.resident, archived=True)

    with pytest.raises(IntegrityError, match="reject_insert_if_archived"):
        Feedback.objects.create(thesis_item=item, resident=item.resident, faculty=college.guide)


def test_database_keeps_the_feedback_of_an_archived_item(guide_client, resident_client, item):
    post_decision(guide_client, item, "accept")
    resident_client.post(f"/api/thesis-items/{item.id}/archive")

    with pytest.raises(IntegrityError, match="reject_change_if_archived"):
        Feedback.objects.all().delete()


def test_policy_rejects_a_decision_by_a_co_guide(college, item):
    with pytest.raises(ProgrammingError), enforce_row_level_security(college.co_guide.id):
        item.feedback.create(
            resident=item.resident, faculty=college.co_guide, thesis_decision="accepted"
        )
