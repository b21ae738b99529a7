from countersign.accounts.models import User
from countersign.notifications.tests.factories import NotificationFactory


def list_titles(client, query=""):
    return [item["title"] for item in client.get(f"/api/notifications{query}").json()["results"]]


def get_unread_count(client):
    return client.get("/api/notifications/unread-count").json()["unread_count"]


def test_inbox_lists_own_notifications_newest_first(college, create_client):
    NotificationFactory(user=college.resident, title="First")
    NotificationFactory(user=college.resident, title="Second")
    NotificationFactory(user=college.guide, title="Other user")

    assert list_titles(create_client(college.resident)) == ["Second", "First"]


def test_unread_filter_omits_read_notifications(college, create_client):
    NotificationFactory(user=college.resident, title="Unread")
    NotificationFactory(user=college.resident, title="Read", read=True)

    assert list_titles(create_client(college.resident), "?unread=true") == ["Unread"]


def test_inbox_is_paginated(college, create_client):
    oldest, *_ = NotificationFactory.create_batch(3, user=college.resident)
    client = create_client(college.resident)

    next_url = client.get("/api/notifications?page_size=2").json()["next"]

    assert [item["id"] for item in client.get(next_url).json()["results"]] == [str(oldest.id)]


def test_inbox_query_count_is_constant(college, create_client, count_queries):
    client = create_client(college.resident)
    NotificationFactory(user=college.resident)
    expected_count = count_queries(client, "/api/notifications")
    NotificationFactory.create_batch(10, user=college.resident)

    assert count_queries(client, "/api/notifications") == expected_count


def test_inbox_requires_a_session(create_client):
    assert create_client().get("/api/notifications").status_code == 401


def test_unapproved_user_reads_own_inbox(college, create_client):
    User.objects.filter(id=college.guide.id).update(status="pending_link", approved_at=None)
    NotificationFactory(user=college.guide, title="Profile declined")

    assert list_titles(create_client(college.guide)) == ["Profile declined"]


def test_unread_count_covers_only_own_unread_notifications(college, create_client):
    NotificationFactory.create_batch(2, user=college.resident)
    NotificationFactory(user=college.resident, read=True)
    NotificationFactory(user=college.guide)

    assert get_unread_count(create_client(college.resident)) == 2


def test_update_changes_only_the_read_flag(college, create_client):
    notification = NotificationFactory(user=college.resident, title="Original")

    create_client(college.resident).patch(
        f"/api/notifications/{notification.id}", {"read": True, "title": "Changed"}
    )

    notification.refresh_from_db()
    assert (notification.read, notification.title) == (True, "Original")


def test_update_of_another_users_notification_is_denied(college, create_client):
    notification = NotificationFactory(user=college.resident)

    response = create_client(college.hod).patch(
        f"/api/notifications/{notification.id}", {"read": True}
    )

    assert response.status_code == 403


def test_mark_all_read_affects_only_own_inbox(college, create_client):
    NotificationFactory.create_batch(2, user=college.resident)
    NotificationFactory(user=college.guide)
    client = create_client(college.resident)

    client.post("/api/notifications/mark-all-read")

    assert get_unread_count(client) == 0
    assert get_unread_count(create_client(college.guide)) == 1


def test_mark_all_read_skips_notifications_after_created_until(college, create_client):
    NotificationFactory(user=college.resident, title="Displayed")
    client = create_client(college.resident)
    [displayed] = client.get("/api/notifications").json()["results"]
    NotificationFactory(user=college.resident, title="Later")

    client.post("/api/notifications/mark-all-read", {"created_until": displayed["created_at"]})

    assert list_titles(client, "?unread=true") == ["Later"]
