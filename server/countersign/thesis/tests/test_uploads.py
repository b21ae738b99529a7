import uuid
from io import BytesIO
from urllib.parse import quote

import pytest
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

from countersign.accounts.models import User
from countersign.core.tests.concurrency import run_overlapping
from countersign.core.uploads.validation import validate_upload
from countersign.thesis import services
from countersign.thesis.models import ThesisItem
from countersign.thesis.tests.factories import PDF, ThesisItemFactory, build_file
from countersign.thesis.tests.requests import get_file, post_item, post_version

MAX_BYTES = 20 * 1024 * 1024
HINDI_NAME = "हर्निया की शल्य चिकित्सा के बाद नली के उपयोग पर शोध प्रबंध.pdf"


def test_upload_creates_an_item_with_its_first_version(client):
    item = post_item(client).json()

    assert (item["status"], item["version"]) == ("uploaded", 1)
    [version] = item["versions"]
    assert (version["file_name"], version["size"]) == ("Synopsis.pdf", len(PDF))


def test_upload_notifies_the_guide(client, college):
    item = post_item(client).json()

    notification = college.guide.notifications.get()
    assert notification.body == "Dr. Meera Nair uploaded Synopsis, version 1."
    assert notification.path == f"/thesis-items/{item['id']}"


def test_file_at_the_size_limit_is_accepted(client):
    content = PDF.ljust(MAX_BYTES - len(PDF)) + PDF

    assert post_item(client, build_file(content=content)).status_code == 201


def test_file_one_byte_over_the_limit_is_refused(client):
    response = post_item(client, build_file(content=PDF.ljust(MAX_BYTES + 1)))

    assert response.status_code == 422
    assert response.json()["fields"] == {"file": "File exceeds 20 MB."}


def test_oversize_body_is_refused_before_it_is_read(client):
    body = BytesIO(b"unread")
    environ = {"CONTENT_LENGTH": str(50 * MAX_BYTES), "wsgi.input": body}

    response = client.generic("POST", "/api/thesis-items", b"-", MULTIPART_CONTENT, **environ)

    assert response.json()["message"] == "File exceeds 20 MB."
    assert body.tell() == 0


def test_empty_file_is_refused(client):
    response = post_item(client, build_file(content=b""))

    assert response.json()["fields"] == {"file": "This file is empty."}


@pytest.mark.parametrize("sent_name", [HINDI_NAME, quote(HINDI_NAME)], ids=["raw", "encoded"])
def test_name_in_another_script_survives(client, sent_name):
    file = BytesIO(PDF)
    file.name = sent_name

    item = post_item(client, file).json()

    assert item["versions"][0]["file_name"] == HINDI_NAME
    disposition = get_file(client, item["id"])["Content-Disposition"]
    assert disposition == f"attachment; filename*=utf-8''{quote(HINDI_NAME)}"


def test_interrupted_upload_leaves_no_item_or_file(client, list_stored_paths):
    # Each edit appends to a PDF, so a prefix of this file looks complete.
    file = build_file(content=PDF * 10_000)
    body = encode_multipart(BOUNDARY, {"category": "synopsis", "title": "Drains", "file": file})
    environ = {"wsgi.input": BytesIO(body[: len(body) // 2])}

    response = client.generic("POST", "/api/thesis-items", body, MULTIPART_CONTENT, **environ)

    assert response.json()["code"] == "upload_interrupted"
    assert not ThesisItem.objects.exists()
    assert list_stored_paths() == []


def test_retried_upload_makes_no_second_item(client, list_stored_paths):
    mutation_id = uuid.uuid4()

    first, second = (post_item(client, mutation_id=mutation_id).json() for _ in range(2))

    assert first == second
    assert len(list_stored_paths()) == 1


def test_retried_version_makes_no_second_version(client, college):
    item = ThesisItemFactory(user=college.resident)
    mutation_id = uuid.uuid4()

    for _ in range(2):
        assert post_version(client, item.id, mutation_id=mutation_id).json()["version"] == 2

    assert item.versions.count() == 2


@pytest.mark.django_db(transaction=True)
def test_simultaneous_uploads_get_different_numbers(college):
    item = ThesisItemFactory(user=college.resident)

    def upload_version(user):
        services.add_version(user, item.id, file=validate_upload(build_file()))

    run_overlapping(college.resident, upload_version, college.resident, upload_version)

    assert [version.number for version in item.versions.all()] == [3, 2, 1]


@pytest.mark.parametrize("status", ["under_review", "revise", "accepted"])
def test_new_version_needs_a_new_decision(client, college, status):
    item = ThesisItemFactory(user=college.resident, status=status)

    body = post_version(client, item.id).json()

    assert (body["status"], body["decided_at"], body["decided_by_name"]) == ("uploaded", None, "")


def test_unapproved_resident_cannot_upload(client, college):
    User.objects.filter(id=college.resident.id).update(status="pending_link", approved_at=None)

    assert post_item(client).json()["message"] == "Awaiting faculty link."


def test_item_limit_is_named(client, college, monkeypatch):
    monkeypatch.setattr(services, "MAX_ITEMS_PER_RESIDENT", 2)
    ThesisItemFactory.create_batch(2, user=college.resident)

    assert post_item(client).json()["message"] == "You can keep up to 2 items. Delete one first."


def test_version_limit_is_named(client, college):
    item = ThesisItemFactory(user=college.resident, version=50)

    assert post_version(client, item.id).json()["message"] == "An item can have up to 50 versions."
