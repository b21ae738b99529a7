import pytest

from countersign.accounts.services.sessions import start_session
from countersign.notifications.models import DeviceToken, Notification
from countersign.notifications.push import StoredPushSender
from countersign.notifications.services import send_alerts
from countersign.notifications.tests.factories import NotificationFactory
from dev.message_log import read_messages


def register_device(client, token="phone"):
    response = client.put("/api/device-token", {"token": token, "platform": "android"})
    assert response.status_code == 204
    return client


def list_message_ids(client):
    return [message["id"] for message in client.get("/api/push-messages").json()]


@pytest.fixture
def phone(college, create_client):
    return register_device(create_client(college.resident))


@pytest.fixture
def send_alert(django_capture_on_commit_callbacks):
    def send_user_alert(user):
        notification = NotificationFactory.build(user=user)
        with django_capture_on_commit_callbacks(execute=True):
            send_alerts([notification])
        return str(notification.id)

    return send_user_alert


def test_message_repeats_until_acknowledged(college, phone, send_alert):
    alert_id = send_alert(college.resident)
    assert list_message_ids(phone) == list_message_ids(phone) == [alert_id]

    phone.post("/api/push-messages/acknowledge", {"notification_ids": [alert_id]})

    assert list_message_ids(phone) == []


def test_each_device_receives_its_own_copy(college, create_client, phone, send_alert):
    tablet = register_device(create_client(college.resident), "tablet")
    alert_id = send_alert(college.resident)

    phone.post("/api/push-messages/acknowledge", {"notification_ids": [alert_id]})

    assert list_message_ids(tablet) == [alert_id]


def test_device_receives_no_message_of_another_user(college, phone, send_alert):
    send_alert(college.guide)

    assert list_message_ids(phone) == []


def test_read_notification_is_not_delivered(college, phone, send_alert):
    alert_id = send_alert(college.resident)

    phone.patch(f"/api/notifications/{alert_id}", {"read": True})

    assert list_message_ids(phone) == []


def test_alert_sends_no_email(college, send_alert, mailoutbox):
    send_alert(college.resident)

    assert mailoutbox == []


def test_repeated_registration_keeps_stored_messages(college, phone, send_alert):
    alert_id = send_alert(college.resident)

    register_device(phone)

    assert list_message_ids(phone) == [alert_id]


def test_next_user_of_a_device_receives_no_earlier_message(
    college, create_client, phone, send_alert
):
    send_alert(college.resident)

    guide_phone = register_device(create_client(college.guide))

    assert DeviceToken.objects.get().user == college.guide
    assert list_message_ids(guide_phone) == []


def test_unknown_platform_is_rejected(phone):
    response = phone.put("/api/device-token", {"token": "phone", "platform": "pager"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["platform"])


def test_device_can_delete_its_token(college, phone, send_alert):
    send_alert(college.resident)

    phone.delete("/api/device-token")

    assert not DeviceToken.objects.exists()


def test_sign_out_deletes_only_that_sessions_token(college, create_client, phone):
    tokens = start_session(college.resident)
    tablet = create_client()
    tablet.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens.access}")
    register_device(tablet, "tablet")

    tablet.post("/api/auth/logout", {"refresh": tokens.refresh})

    assert DeviceToken.objects.get().token == "phone"


def test_password_change_deletes_every_token(college, create_client, phone, password):
    create_client(college.resident).post(
        "/api/auth/change-password", {"current_password": password, "password": "ward-round-at-7"}
    )

    assert not DeviceToken.objects.exists()


def test_disabling_the_account_deletes_its_token(college, create_client, phone):
    create_client(college.admin).post(f"/api/people/{college.resident.id}/disable")

    assert not DeviceToken.objects.exists()


def test_sender_error_keeps_the_inbox_item(college, phone, send_alert, monkeypatch):
    def raise_error(sender, messages):
        raise ConnectionError

    monkeypatch.setattr(StoredPushSender, "send", raise_error)

    alert_id = send_alert(college.resident)

    assert Notification.objects.filter(id=alert_id).exists()


def test_setting_selects_the_sender(college, phone, send_alert, settings):
    settings.PUSH_SENDER = "dev.push_sender.RecordingPushSender"

    alert_id = send_alert(college.resident)

    assert read_messages("push")[0]["id"] == alert_id
    assert list_message_ids(phone) == []
