from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty
from countersign.accounts.selectors import prefetch_supervisions
from countersign.core.serializers import validate_input
from countersign.logbook.selectors.entries import get_readable_entries
from countersign.reviews.selectors.queue import (
    annotate_for_review,
    build_review_items,
    get_queue_entries,
    summarize_queue,
)
from countersign.reviews.serializers.queue import (
    QueueQuerySerializer,
    QueueSummarySerializer,
    ReviewItemSerializer,
)


class ReviewQueueView(GenericAPIView[Any]):
    permission_classes = [IsFaculty]

    @extend_schema(
        operation_id="listReviewQueue",
        parameters=[QueueQuerySerializer],
        responses=ReviewItemSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        faculty = prefetch_supervisions(get_user(request))
        query = validate_input(QueueQuerySerializer, request.query_params)
        entries = self.paginate_queryset(annotate_for_review(get_queue_entries(faculty, **query)))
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
        faculty = prefetch_supervisions(get_user(request))
        return Response(QueueSummarySerializer(summarize_queue(faculty, **query)).data)


class ReviewItemView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(operation_id="getReviewItem", responses=ReviewItemSerializer)
    def get(self, request: Request, entry_id: UUID) -> Response:
        faculty = prefetch_supervisions(get_user(request))
        entry = annotate_for_review(get_readable_entries(faculty)).get(id=entry_id)
        [item] = build_review_items(faculty, [entry])
        return Response(ReviewItemSerializer(item).data)
