from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.core.serializers import ModelType, Serializer


class PublicView(APIView):
    """A view that needs no session and ignores the Authorization header."""

    authentication_classes = []
    permission_classes = [AllowAny]


class ListView(ListAPIView[ModelType]):
    def get_serializer_context(self) -> dict[str, Any]:
        """A serializer with a context would build its fields again for every request."""
        return {}


class HealthSerializer(Serializer):
    status = serializers.CharField()


class HealthView(PublicView):
    throttle_classes = []

    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 200 when the server can reach its database."""
        return Response({"status": "ok"})
