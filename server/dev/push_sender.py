from collections.abc import Sequence

from countersign.notifications.push import PushMessage
from dev.message_log import append_message


class RecordingPushSender:
    """Records each message for the dev menu, and delivers nothing."""

    def send(self, messages: Sequence[PushMessage]) -> None:
        for message in messages:
            notification = message.notification
            append_message(
                "push",
                {
                    "recipient": notification.user.email,
                    "token": message.device.token,
                    "id": str(notification.id),
                    "title": notification.title,
                    "body": notification.body,
                    "path": notification.path,
                },
            )
