"""Push delivery. `settings.PUSH_SENDER` is the dotted path of a `PushSender` class."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from countersign.notifications.models import DeviceToken, Notification, StoredPushMessage


@dataclass(frozen=True)
class PushMessage:
    device: DeviceToken
    notification: Notification


class PushSender(Protocol):
    def send(self, messages: Sequence[PushMessage]) -> None:
        """Runs in the request or job that created the notifications, after its commit."""


class StoredPushSender:
    """Stores each message until its device fetches it, which needs no push vendor."""

    def send(self, messages: Sequence[PushMessage]) -> None:
        StoredPushMessage.objects.bulk_create(
            StoredPushMessage(device=message.device, notification=message.notification)
            for message in messages
        )


def push_notifications(notifications: Sequence[Notification]) -> None:
    """Sends each of the saved `notifications` to every device of its user."""
    user_ids = {notification.user_id for notification in notifications}
    devices_by_user = defaultdict(list)
    for device in DeviceToken.objects.filter(user_id__any=user_ids):
        devices_by_user[device.user_id].append(device)
    messages = [
        PushMessage(device, notification)
        for notification in notifications
        for device in devices_by_user[notification.user_id]
    ]
    if messages:
        sender: PushSender = import_string(settings.PUSH_SENDER)()
        sender.send(messages)
