from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.pagination import ResidentRecordPagination
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.core.idempotency import RecordMutationSerializer, apply_once
from countersign.core.serializers import validate_input
from countersign.core.views import ListView
from countersign.logbook.models import EntryStatus, LogEntry
from countersign.logbook.selectors.entries import ENTRY_ROWS, get_entry, search_entries
from countersign.logbook.serializers.entries import (
    EntrySerializer,
    EntryUpdateSerializer,
    NewEntrySerializer,
)
from countersign.logbook.serializers.entry_query import EntryQuerySerializer
from countersign.logbook.services import entries as services


@extend_schema_view(
    get=extend_schema(operation_id="listEntries", parameters=[EntryQuerySerializer])
)
class EntryListView(ListView[LogEntry]):
    permission_classes = [IsResident | IsFaculty]
    serializer_class = EntrySerializer
    pagination_class = ResidentRecordPagination

    def get_queryset(self) -> QuerySet[LogEntry]:
        query = validate_input(EntryQuerySerializer, self.request.query_params)
        return search_entries(get_user(self.request), query)

    def get_page_queryset(self) -> QuerySet[LogEntry, Any]:
        return ENTRY_ROWS.all()

    @extend_schema(
        operation_id="createEntry", request=NewEntrySerializer, responses={201: EntrySerializer}
    )
    @apply_once
    def post(self, request: Request) -> Response:
        values = validate_input(NewEntrySerializer, request.data)
        entry = services.create_entry(get_user(request), **values)
        return Response(EntrySerializer(entry).data, HTTPStatus.CREATED)


class EntryView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="getEntry", responses=EntrySerializer)
    def get(self, request: Request, entry_id: UUID) -> Response:
        return Response(EntrySerializer(get_entry(get_user(request), entry_id)).data)

    @extend_schema(
        operation_id="updateEntry", request=EntryUpdateSerializer, responses=EntrySerializer
    )
    @apply_once
    def patch(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(EntryUpdateSerializer, request.data, partial=True)
        entry = services.update_entry(get_user(request), entry_id, **values)
        return Response(EntrySerializer(entry).data)

    @extend_schema(
        operation_id="deleteEntry", parameters=[RecordMutationSerializer], responses={204: None}
    )
    @apply_once
    def delete(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(RecordMutationSerializer, request.query_params)
        services.delete_entry(get_user(request), entry_id, **values)
        return Response(status=HTTPStatus.NO_CONTENT)


class SubmitEntryView(APIView):
    permission_classes = [IsResident]

    @extend_schema(
        operation_id="submitEntry", request=RecordMutationSerializer, responses=EntrySerializer
    )
    @apply_once
    def post(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(RecordMutationSerializer, request.data)
        entry = services.update_entry(
            get_user(request), entry_id, status=EntryStatus.SUBMITTED, **values
        )
        return Response(EntrySerializer(entry).data)


class WithdrawEntryView(APIView):
    permission_classes = [IsResident]

    @extend_schema(
        operation_id="withdrawEntry", request=RecordMutationSerializer, responses=EntrySerializer
    )
    @apply_once
    def post(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(RecordMutationSerializer, request.data)
        entry = services.withdraw_entry(get_user(request), entry_id, **values)
        return Response(EntrySerializer(entry).data)
