from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from countersign.accounts.models import User
from countersign.core.uploads.limits import MAX_UPLOAD_MEGABYTES, MEGABYTE
from countersign.core.uploads.storage import MARKER_TIMEOUT
from countersign.core.uploads.validation import validate_upload
from countersign.logbook.services.attachments import set_attachment
from countersign.logbook.tests.factories import EntryFactory
from countersign.reminders.tasks import run_cleanup_job

PDF_BYTES = b"%PDF-1.4\n%%EOF\n"


@pytest.fixture(autouse=True)
def read_stored_files(settings, tmp_path):
    backend = "django.core.files.storage.FileSystemStorage"
    settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": {"location": tmp_path}}}
    return lambda: [path.read_bytes() for path in tmp_path.rglob("*.*")]


@pytest.fixture
def client(college, create_client):
    return create_client(college.resident)


@pytest.fixture
def entry_path(college):
    return f"/api/entries/{EntryFactory(user=college.resident, status='draft').id}"


def upload_file(client, entry_path, content=PDF_BYTES, name="Notes.pdf", **fields):
    body = {"file": SimpleUploadedFile(name, content), **fields}
    return client.post(f"{entry_path}/attachment", body, format="multipart")


def test_upload_describes_file_on_entry(client, entry_path):
    body = upload_file(client, entry_path, revision=1).json()

    assert (
        body.items()
        >= {
            "attachment_name": "Notes.pdf",
            "attachment_content_type": "application/pdf",
            "attachment_size": len(PDF_BYTES),
            "revision": 2,
        }.items()
    )


@pytest.mark.parametrize("reader", ["resident", "guide", "co_guide", "hod"])
def test_linked_user_downloads_submitted_file(college, create_client, client, entry_path, reader):
    upload_file(client, entry_path)
    client.post(f"{entry_path}/submit", {})

    response = create_client(getattr(college, reader)).get(f"{entry_path}/attachment")

    assert response.getvalue() == PDF_BYTES


@pytest.mark.parametrize(
    "reader", ["admin", "unlinked_resident", "unlinked_guide", "other_department_hod"]
)
def test_outsider_cannot_download_file(college, create_client, client, entry_path, reader):
    upload_file(client, entry_path)
    client.post(f"{entry_path}/submit", {})

    response = create_client(getattr(college, reader)).get(f"{entry_path}/attachment")

    assert response.status_code == 403


def test_guide_cannot_download_file_of_draft(college, create_client, client, entry_path):
    upload_file(client, entry_path)

    assert create_client(college.guide).get(f"{entry_path}/attachment").status_code == 403


def test_entry_without_attachment_has_nothing_to_download(client, entry_path):
    response = client.get(f"{entry_path}/attachment")

    assert response.json()["message"] == "This entry has no attachment."


def test_guide_cannot_upload_file(college, create_client):
    entry = EntryFactory(user=college.resident, status="returned")

    assert upload_file(create_client(college.guide), f"/api/entries/{entry.id}").status_code == 403


@pytest.mark.parametrize("status", ["submitted", "verified"])
def test_locked_entry_refuses_upload(college, client, read_stored_files, status):
    entry = EntryFactory(user=college.resident, status=status)

    response = upload_file(client, f"/api/entries/{entry.id}")

    assert (response.status_code, read_stored_files()) == (409, [])


def test_upload_for_stale_revision_is_a_conflict(client, entry_path):
    assert upload_file(client, entry_path, revision=2).status_code == 409


def test_html_named_as_pdf_is_refused(client, entry_path):
    response = upload_file(client, entry_path, b"<html></html>")

    assert (response.status_code, response.json()["code"]) == (422, "file_mislabelled")


def test_oversized_file_is_refused(client, entry_path):
    content = PDF_BYTES.ljust(MAX_UPLOAD_MEGABYTES * MEGABYTE + 1)

    assert upload_file(client, entry_path, content).json()["message"] == "File exceeds 20 MB."


def test_stored_image_has_no_metadata(client, entry_path):
    exif, photo = Image.Exif(), BytesIO()
    exif[ExifTags.Base.ImageDescription] = "Bed 12"
    Image.new("RGB", (4, 4)).save(photo, "JPEG", exif=exif)

    upload_file(client, entry_path, photo.getvalue(), "Wound.jpg")

    assert not Image.open(BytesIO(client.get(f"{entry_path}/attachment").getvalue())).getexif()


def test_repeated_upload_is_applied_once(client, entry_path, read_stored_files):
    fields = {"mutation_id": str(uuid4()), "revision": 1}

    revisions = [upload_file(client, entry_path, **fields).json()["revision"] for _ in range(2)]

    assert (revisions, read_stored_files()) == ([2, 2], [PDF_BYTES])


def test_replacement_deletes_previous_file(client, entry_path, read_stored_files):
    upload_file(client, entry_path)

    upload_file(client, entry_path, PDF_BYTES * 2)

    assert read_stored_files() == [PDF_BYTES * 2]


def test_refused_replacement_keeps_previous_file(client, entry_path, read_stored_files):
    upload_file(client, entry_path)

    upload_file(client, entry_path, b"%PDF-1.4 truncated")

    assert read_stored_files() == [PDF_BYTES]


def test_removal_deletes_file(client, entry_path, read_stored_files):
    upload_file(client, entry_path)

    body = client.delete(f"{entry_path}/attachment").json()

    assert (body["attachment_name"], read_stored_files()) == (None, [])


def test_deleting_entry_deletes_file(client, entry_path, read_stored_files):
    upload_file(client, entry_path)

    client.delete(entry_path)

    assert read_stored_files() == []


def test_cleanup_keeps_the_attachment_of_a_worker_killed_after_its_commit(
    college, read_stored_files, time_machine
):
    entry = EntryFactory(user=college.resident, status="draft")
    upload = validate_upload(SimpleUploadedFile("Report.pdf", PDF_BYTES))
    set_attachment(college.resident, entry.id, file=upload)
    time_machine.shift(2 * MARKER_TIMEOUT)

    run_cleanup_job()

    assert read_stored_files() == [PDF_BYTES]


@pytest.mark.parametrize(
    ("account_changes", "expected_status"),
    [({}, 200), ({"status": "pending_link", "approved_at": None}, 422)],
)
def test_attachment_count_is_limited_only_before_approval(
    college, client, entry_path, account_changes, expected_status
):
    User.objects.filter(id=college.resident.id).update(**account_changes)
    EntryFactory.create_batch(50, user=college.resident, status="draft", attachment_path="a.pdf")

    assert upload_file(client, entry_path).status_code == expected_status
