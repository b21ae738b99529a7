from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsHod
from countersign.core.idempotency import apply_once
from countersign.core.serializers import validate_input
from countersign.logbook.serializers.entries import EntrySerializer
from countersign.reviews.serializers.decisions import (
    BulkVerificationResultSerializer,
    BulkVerificationSerializer,
    EntryReopeningSerializer,
    EntryReturnSerializer,
    EntryVerificationSerializer,
)
from countersign.reviews.services.bulk_verification import bulk_verify_entries
from countersign.reviews.services.decisions import reopen_entry, return_entry, verify_entry


class VerifyEntryView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="verifyEntry", request=EntryVerificationSerializer, responses=EntrySerializer
    )
    @apply_once
    def post(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(EntryVerificationSerializer, request.data)
        return Response(EntrySerializer(verify_entry(get_user(request), entry_id, **values)).data)


class ReturnEntryView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="returnEntry", request=EntryReturnSerializer, responses=EntrySerializer
    )
    @apply_once
    def post(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(EntryReturnSerializer, request.data)
        return Response(EntrySerializer(return_entry(get_user(request), entry_id, **values)).data)


class ReopenEntryView(APIView):
    permission_classes = [IsHod]

    @extend_schema(
        operation_id="reopenEntry", request=EntryReopeningSerializer, responses=EntrySerializer
    )
    @apply_once
    def post(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(EntryReopeningSerializer, request.data)
        return Response(EntrySerializer(reopen_entry(get_user(request), entry_id, **values)).data)


class BulkVerifyView(APIView):
    permission_classes = [IsHod]

    @extend_schema(
        operation_id="bulkVerifyEntries",
        request=BulkVerificationSerializer,
        responses=BulkVerificationResultSerializer,
    )
    @apply_once
    def post(self, request: Request) -> Response:
        values = validate_input(BulkVerificationSerializer, request.data)
        revisions_by_id = {entry["id"]: entry["revision"] for entry in values["entries"]}
        result = bulk_verify_entries(get_user(request), revisions_by_id, values.get("score"))
        return Response(BulkVerificationResultSerializer(result).data)
