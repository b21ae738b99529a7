import uuid

import pytest
from django.apps import apps
from django.core import serializers
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from countersign.accounts.models import User
from countersign.administration.tests.helpers import (
    create_second_admin,
    get_guide,
    revoke_approval,
)
from countersign.logbook.models import LogEntry
from countersign.logbook.tests.factories import EntryFactory


@pytest.fixture
def close_account(create_client, password):
    return lambda user: create_client(user).post("/api/me/close", {"password": password})


def dump_database():
    rows = [row for model in apps.get_models() for row in model.objects.all()]
    return serializers.serialize("json", rows)


def test_erased_account_leaves_no_row(college, close_account, create_client):
    applicant = revoke_approval(college.unlinked_resident)
    draft = EntryFactory(user=applicant, status="draft")
    client = create_client(applicant)
    client.patch(f"/api/entries/{draft.id}", {"title": "Hydrocele", "mutation_id": uuid.uuid4()})
    client.post("/api/auth/request-password-reset", {"email": applicant.email})

    assert close_account(applicant).data == {"is_erased": True}

    dump = dump_database()
    assert [
        text for text in (str(applicant.id), applicant.email, "Hydrocele") if text in dump
    ] == []


def test_erased_accounts_files_are_deleted(college, close_account):
    applicant = revoke_approval(college.unlinked_resident)
    path = default_storage.save("attachments/scan.pdf", ContentFile(b"%PDF"))
    EntryFactory(user=applicant, status="draft", attachment_path=path)

    close_account(applicant)

    assert not default_storage.exists(path)


def test_account_without_a_profile_is_erased(college, close_account):
    user = User.objects.create(email="new@example.edu", role="guide", password=college.hod.password)

    assert close_account(user).data == {"is_erased": True}


def test_approved_account_is_disabled_and_keeps_its_records(college, close_account):
    EntryFactory(user=college.resident, status="verified")

    assert close_account(college.resident).data == {"is_erased": False}

    assert LogEntry.objects.get().resident.user.status == "disabled"


def test_admins_learn_which_residents_lost_their_guide(college, close_account):
    close_account(college.guide)

    assert get_guide(college.resident) is None
    assert college.admin.notifications.get().body == (
        "Dr. Anil Rao closed their account. Dr. Meera Nair now has no guide."
    )


def test_closure_requires_the_password(college, create_client):
    response = create_client(college.resident).post("/api/me/close", {"password": "incorrect"})

    assert list(response.data["fields"]) == ["password"]


def test_last_admin_cannot_close_their_account(college, close_account):
    assert close_account(college.admin).data["code"] == "last_admin"


def test_admin_with_a_colleague_closes_their_account(college, close_account):
    create_second_admin(college)

    assert close_account(college.admin).status_code == 200
