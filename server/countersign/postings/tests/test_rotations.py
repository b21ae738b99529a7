import pytest

from countersign.postings.models import Rotation
from countersign.postings.services import MAX_PERIOD_COUNT
from countersign.postings.tests.factories import RotationFactory

PATH = "/api/rotations"
LEAVE = {"kind": "leave", "start_date": "2026-10-05", "end_date": "2026-10-11"}


@pytest.fixture
def client(college, create_client):
    return create_client(college.resident)


def test_rotation_requires_unit(client):
    response = client.post(PATH, {**LEAVE, "kind": "rotation"})

    assert response.json()["fields"] == {"unit": "Enter the unit."}


def test_leave_may_fall_inside_a_rotation(college, client):
    RotationFactory(user=college.resident)

    client.post(PATH, LEAVE)

    assert [row["kind"] for row in client.get(PATH).json()] == ["leave", "rotation"]


def test_resident_edits_rotation(college, client):
    rotation = RotationFactory(user=college.resident)

    client.patch(f"{PATH}/{rotation.id}", {"unit": "Neurosurgery"})

    assert Rotation.objects.get().unit == "Neurosurgery"


def test_resident_deletes_rotation(college, client):
    rotation = RotationFactory(user=college.resident)

    client.delete(f"{PATH}/{rotation.id}")

    assert client.get(PATH).json() == []


def test_full_list_refuses_another_item(college, client):
    Rotation.objects.bulk_create(
        RotationFactory.build_batch(MAX_PERIOD_COUNT, user=college.resident)
    )

    response = client.post(PATH, LEAVE)

    assert response.json()["message"] == "This list holds at most 200 items. Delete one first."
