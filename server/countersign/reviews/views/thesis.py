from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty
from countersign.core.idempotency import apply_once
from countersign.core.serializers import validate_input
from countersign.reviews.serializers.thesis import (
    ThesisAcceptanceSerializer,
    ThesisRevisionSerializer,
)
from countersign.reviews.services.thesis import decide_thesis_item
from countersign.thesis.models import ThesisStatus
from countersign.thesis.serializers import ThesisItemSerializer


class AcceptThesisItemView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="acceptThesisItem",
        request=ThesisAcceptanceSerializer,
        responses=ThesisItemSerializer,
    )
    @apply_once
    def post(self, request: Request, item_id: UUID) -> Response:
        values = validate_input(ThesisAcceptanceSerializer, request.data)
        item = decide_thesis_item(get_user(request), item_id, ThesisStatus.ACCEPTED, **values)
        return Response(ThesisItemSerializer(item).data)


class RequestThesisRevisionView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="requestThesisRevision",
        request=ThesisRevisionSerializer,
        responses=ThesisItemSerializer,
    )
    @apply_once
    def post(self, request: Request, item_id: UUID) -> Response:
        values = validate_input(ThesisRevisionSerializer, request.data)
        item = decide_thesis_item(get_user(request), item_id, ThesisStatus.REVISE, **values)
        return Response(ThesisItemSerializer(item).data)
