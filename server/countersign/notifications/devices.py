"""A session's device, and the push messages that are stored for it."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Q

from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security
from countersign.notifications.models import DeviceToken, Notification, StoredPushMessage

MAX_MESSAGES_PER_FETCH = 20


def register_device(user_id: UUID, session_id: UUID, *, token: str, platform: str) -> None:
    """Also takes `token` from an earlier session, which an offline sign-out leaves behind."""
    acquire_locks([session_id, f"device:{token}"])
    with bypass_row_level_security():
        DeviceToken.objects.filter(~Q(session_id=session_id), token=token).delete()
        DeviceToken.objects.update_or_create(
            user_id=user_id, session_id=session_id, defaults={"token": token, "platform": platform}
        )


def unregister_device(session_id: UUID) -> None:
    DeviceToken.objects.filter(session_id=session_id).delete()


def get_undelivered_notifications(session_id: UUID) -> list[Notification]:
    """Returns the oldest unacknowledged ones, without those that the user has already read."""
    notifications = Notification.objects.filter(
        push_messages__device__session_id=session_id, read=False
    )
    return list(notifications.order_by("created_at")[:MAX_MESSAGES_PER_FETCH])


def acknowledge_messages(session_id: UUID, notification_ids: Collection[UUID]) -> None:
    StoredPushMessage.objects.filter(
        device__session_id=session_id, notification_id__any=notification_ids
    ).delete()
