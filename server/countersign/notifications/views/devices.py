from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.core.serializers import validate_input
from countersign.notifications import devices, serializers
from countersign.notifications.views.identity import get_session_id, get_user_id


class DeviceTokenView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="saveDeviceToken",
        request=serializers.DeviceTokenSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """Registers this session's device for push messages, until the session ends."""
        values = validate_input(serializers.DeviceTokenSerializer, request.data)
        devices.register_device(get_user_id(request), get_session_id(request), **values)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="deleteDeviceToken", responses={204: None})
    def delete(self, request: Request) -> Response:
        devices.unregister_device(get_session_id(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class PushMessageListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="listPushMessages", responses=serializers.NotificationSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """Lists up to 20 messages of this session's device. Each repeats until acknowledged."""
        notifications = devices.get_undelivered_notifications(get_session_id(request))
        return Response(serializers.NotificationSerializer(notifications, many=True).data)


class PushAcknowledgementView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="acknowledgePushMessages",
        request=serializers.PushAcknowledgementSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.PushAcknowledgementSerializer, request.data)
        devices.acknowledge_messages(get_session_id(request), **values)
        return Response(status=HTTPStatus.NO_CONTENT)
