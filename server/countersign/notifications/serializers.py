from rest_framework import serializers

from countersign.core.serializers import (
    BoundedListField,
    ModelSerializer,
    Serializer,
    TimestampField,
)
from countersign.notifications.devices import MAX_MESSAGES_PER_FETCH
from countersign.notifications.models import MAX_TOKEN_LENGTH, DevicePlatform, Notification


class NotificationSerializer(ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = ["id", "kind", "title", "body", "path", "read", "created_at", "updated_at"]
        read_only_fields = fields


class NotificationQuerySerializer(Serializer):
    unread = serializers.BooleanField(default=False, help_text="Lists only unread notifications.")


class NotificationUpdateSerializer(Serializer):
    read = serializers.BooleanField()


class MarkAllReadSerializer(Serializer):
    created_until = TimestampField(
        required=False, help_text="Notifications that were created later stay unread."
    )


class UnreadCountSerializer(Serializer):
    unread_count = serializers.IntegerField()


class DeviceTokenSerializer(Serializer):
    token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    platform = serializers.ChoiceField(DevicePlatform.choices)


class PushAcknowledgementSerializer(Serializer):
    notification_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_MESSAGES_PER_FETCH
    )
