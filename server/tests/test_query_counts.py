"""Covers the lists that have no query-count test in their own app."""

from uuid import uuid4

import pytest

from countersign.colleges.models import College, Department
from countersign.curriculum.models import Specialty
from countersign.notifications.push import push_notifications
from countersign.notifications.tests.factories import NotificationFactory
from countersign.postings.tests.factories import RotationFactory


@pytest.fixture
def resident_client(college, create_client):
    return create_client(college.resident)


@pytest.mark.parametrize(
    "path_template",
    [
        "/api/colleges",
        "/api/colleges/{0.college_id}/departments",
        "/api/departments/{0.id}/specialties",
        "/api/specialties",
    ],
)
def test_query_count_does_not_grow_with_directory(
    college, create_client, count_queries, path_template
):
    client = create_client(college.admin)
    path = path_template.format(college.department)
    expected_count = count_queries(client, path)

    College.objects.create(name="Second College")
    Department.objects.create(college=college.admin.college, name="Anatomy")
    specialty = Specialty.objects.create(name="Robotic Surgery", degree="MS", course_years=3)
    college.department.offerings.create(specialty=specialty)

    assert count_queries(client, path) == expected_count


def test_query_count_does_not_grow_with_rotations(college, resident_client, count_queries):
    RotationFactory(user=college.resident)
    expected_count = count_queries(resident_client, "/api/rotations")

    RotationFactory(user=college.resident, start_date="2026-11-01", end_date="2026-11-30")

    assert count_queries(resident_client, "/api/rotations") == expected_count


def test_query_count_does_not_grow_with_exports(resident_client, count_queries):
    resident_client.post("/api/export")
    expected_count = count_queries(resident_client, "/api/exports")

    resident_client.post("/api/export")

    assert len(resident_client.get("/api/exports").data["results"]) == 2
    assert count_queries(resident_client, "/api/exports") == expected_count


def test_query_count_does_not_grow_with_push_messages(college, resident_client, count_queries):
    resident_client.put("/api/device-token", {"token": uuid4().hex, "platform": "android"})
    expected_count = count_queries(resident_client, "/api/push-messages")

    push_notifications(NotificationFactory.create_batch(3, user=college.resident))

    assert len(resident_client.get("/api/push-messages").data) == 3
    assert count_queries(resident_client, "/api/push-messages") == expected_count
