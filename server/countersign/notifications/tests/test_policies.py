import pytest
from django.db import ProgrammingError

from countersign.accounts.models import Session
from countersign.core.row_level_security import enforce_row_level_security
from countersign.notifications.models import DeviceToken, OutgoingEmail, StoredPushMessage
from countersign.notifications.tests.factories import NotificationFactory

OWNED_TABLES = ["notification", "devicetoken", "storedpushmessage"]


@pytest.fixture(autouse=True)
def rows(college):
    user = college.resident
    notification = NotificationFactory(user=user)
    device = DeviceToken.objects.create(
        user=user, session=Session.objects.create(user=user), token="phone", platform="ios"
    )
    return {
        "notification": notification,
        "devicetoken": device,
        "storedpushmessage": StoredPushMessage.objects.create(
            device=device, notification=notification
        ),
        "outgoingemail": OutgoingEmail.objects.create(recipient=user.email),
    }


@pytest.mark.parametrize("table", OWNED_TABLES)
def test_only_the_owner_reads_a_row(college, execute_sql, table):
    users = [college.resident, college.hod, college.admin, None]

    row_counts = [execute_sql(user, f"SELECT FROM notifications_{table}") for user in users]

    assert row_counts == [1, 0, 0, 0]


@pytest.mark.parametrize("table", OWNED_TABLES)
def test_another_user_deletes_no_row(college, execute_sql, table):
    assert execute_sql(college.hod, f"DELETE FROM notifications_{table}") == 0


@pytest.mark.parametrize("table", OWNED_TABLES)
def test_another_user_updates_no_row(college, execute_sql, table):
    assert execute_sql(college.hod, f"UPDATE notifications_{table} SET updated_at = now()") == 0


@pytest.mark.parametrize("table", [*OWNED_TABLES, "outgoingemail"])
def test_owner_cannot_insert_a_row(college, rows, table):
    with (
        pytest.raises(ProgrammingError, match="row-level security"),
        enforce_row_level_security(college.resident.id),
    ):
        rows[table].save(force_insert=True)


def test_owner_cannot_change_the_text_of_a_notification(college, execute_sql):
    with pytest.raises(ProgrammingError, match="permission denied"):
        execute_sql(college.resident, "UPDATE notifications_notification SET title = 'Changed'")


def test_recipient_cannot_read_the_outbox(college, execute_sql):
    assert execute_sql(college.resident, "SELECT FROM notifications_outgoingemail") == 0
