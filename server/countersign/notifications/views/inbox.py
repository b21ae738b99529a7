from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.core.serializers import validate_input
from countersign.core.views import ListView
from countersign.notifications import serializers
from countersign.notifications.models import Notification
from countersign.notifications.views.identity import get_user_id


def get_inbox(request: Request) -> QuerySet[Notification]:
    return Notification.objects.filter(user_id=get_user_id(request))


@extend_schema_view(
    get=extend_schema(
        operation_id="listNotifications", parameters=[serializers.NotificationQuerySerializer]
    )
)
class NotificationListView(ListView[Notification]):
    permission_classes = [IsAuthenticated]
    serializer_class = serializers.NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        query = validate_input(serializers.NotificationQuerySerializer, self.request.query_params)
        notifications = get_inbox(self.request).order_by("-created_at", "-id")
        return notifications.filter(read=False) if query["unread"] else notifications


class NotificationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="updateNotification",
        request=serializers.NotificationUpdateSerializer,
        responses=serializers.NotificationSerializer,
    )
    def patch(self, request: Request, notification_id: UUID) -> Response:
        values = validate_input(
            serializers.NotificationUpdateSerializer, request.data, partial=True
        )
        notification = get_inbox(request).get(id=notification_id)
        notification.read = values.get("read", notification.read)
        notification.save(update_fields=["read", "updated_at"])
        return Response(serializers.NotificationSerializer(notification).data)


class UnreadCountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getUnreadCount", responses=serializers.UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        return Response({"unread_count": get_inbox(request).filter(read=False).count()})


class MarkAllReadView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="markAllNotificationsRead",
        request=serializers.MarkAllReadSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.MarkAllReadSerializer, request.data)
        notifications = get_inbox(request).filter(read=False)
        if "created_until" in values:
            notifications = notifications.filter(created_at__lte=values["created_until"])
        notifications.update(read=True)
        return Response(status=HTTPStatus.NO_CONTENT)
