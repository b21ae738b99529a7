from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty
from countersign.accounts.selectors import cache_decision_rights
from countersign.core.serializers import validate_input
from countersign.logbook.models import LogEntry
from countersign.logbook.selectors.entries import build_readable_filter
from countersign.reviews.selectors.queue import (
    get_queue_entries,
    summarize_queue,
)
from countersign.reviews.selectors.review_items import REVIEW_ENTRIES, build_review_items
from countersign.reviews.serializers.queue import (
    QueueQuerySerializer,
    QueueSummarySerializer,
    ReviewItemSerializer,
)


class ReviewQueueView(GenericAPIView[Any]):
    permission_classes = [IsFaculty]

    def get_page_queryset(self) -> QuerySet[LogEntry, Any]:
        return REVIEW_ENTRIES.all()

    @extend_schema(
        operation_id="listReviewQueue",
        parameters=[QueueQuerySerializer],
        responses=ReviewItemSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        faculty = cache_decision_rights(get_user(request))
        query = validate_input(QueueQuerySerializer, request.query_params)
        entries: Sequence[Any] | None = self.paginate_queryset(get_queue_entries(faculty, **query))
        items = build_review_items(faculty, list(entries or []))
        return self.get_paginated_response(ReviewItemSerializer(items, many=True).data)


class QueueSummaryView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="getQueueSummary",
        parameters=[QueueQuerySerializer],
        responses=QueueSummarySerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(QueueQuerySerializer, request.query_params)
        faculty = cache_decision_rights(get_user(request))
        return Response(QueueSummarySerializer(summarize_queue(faculty, **query)).data)


class ReviewItemView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(operation_id="getReviewItem", responses=ReviewItemSerializer)
    def get(self, request: Request, entry_id: UUID) -> Response:
        faculty = cache_decision_rights(get_user(request))
        entry = REVIEW_ENTRIES.get(build_readable_filter(faculty), id=entry_id)
        [item] = build_review_items(faculty, [entry])
        return Response(ReviewItemSerializer(item).data)
