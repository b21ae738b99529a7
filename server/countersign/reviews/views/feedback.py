from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.pagination import ResidentRecordPagination
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.core.idempotency import apply_once
from countersign.core.serializers import validate_input
from countersign.core.views import ListView
from countersign.logbook.selectors.entries import get_entry
from countersign.reviews.models import Feedback, FeedbackTarget
from countersign.reviews.selectors.feedback import get_recent_phrases, search_feedback
from countersign.reviews.selectors.thread import get_entry_thread
from countersign.reviews.serializers.feedback import (
    FeedbackPhrasesSerializer,
    FeedbackQuerySerializer,
    FeedbackSerializer,
    NewFeedbackSerializer,
    ThreadItemSerializer,
)
from countersign.reviews.services.feedback import add_entry_feedback
from countersign.reviews.services.thesis import add_thesis_feedback

FEEDBACK_SERVICES: dict[str, Callable[..., Feedback]] = {
    FeedbackTarget.ENTRY: add_entry_feedback,
    FeedbackTarget.THESIS_ITEM: add_thesis_feedback,
}


@extend_schema_view(
    get=extend_schema(operation_id="listFeedback", parameters=[FeedbackQuerySerializer])
)
class FeedbackListView(ListView[Feedback]):
    permission_classes = [IsResident | IsFaculty]
    serializer_class = FeedbackSerializer
    pagination_class = ResidentRecordPagination

    def get_queryset(self) -> QuerySet[Feedback]:
        query = validate_input(FeedbackQuerySerializer, self.request.query_params)
        return search_feedback(get_user(self.request), **query)

    @extend_schema(
        operation_id="createFeedback",
        request=NewFeedbackSerializer,
        responses={201: FeedbackSerializer},
    )
    @apply_once
    def post(self, request: Request) -> Response:
        content = validate_input(NewFeedbackSerializer, request.data)
        add_feedback = FEEDBACK_SERVICES[content.pop("target_type")]
        target_id = content.pop("target_id")
        feedback = add_feedback(get_user(request), target_id, **content)
        return Response(FeedbackSerializer(feedback).data, HTTPStatus.CREATED)


class FeedbackPhrasesView(APIView):
    permission_classes = [IsFaculty]

    @extend_schema(operation_id="getFeedbackPhrases", responses=FeedbackPhrasesSerializer)
    def get(self, request: Request) -> Response:
        return Response(FeedbackPhrasesSerializer(get_recent_phrases(get_user(request))).data)


class EntryThreadView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="getEntryThread", responses=ThreadItemSerializer(many=True))
    def get(self, request: Request, entry_id: UUID) -> Response:
        thread = get_entry_thread(get_entry(get_user(request), entry_id))
        return Response(ThreadItemSerializer(thread, many=True).data)
