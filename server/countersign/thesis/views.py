from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.accounts.selectors import RESIDENT_NAME_ANNOTATION, get_visible_resident_ids
from countersign.core.idempotency import apply_once
from countersign.core.serializers import validate_input
from countersign.core.uploads.parsers import UploadParser
from countersign.core.uploads.responses import STORED_FILE_RESPONSES, serve_stored_file
from countersign.core.views import ListView
from countersign.thesis import selectors, services
from countersign.thesis.models import ThesisItem
from countersign.thesis.serializers import (
    NewThesisItemSerializer,
    NewThesisVersionSerializer,
    ThesisItemContentSerializer,
    ThesisItemDetailSerializer,
    ThesisItemQuerySerializer,
    ThesisItemSerializer,
)


@extend_schema_view(
    get=extend_schema(operation_id="listThesisItems", parameters=[ThesisItemQuerySerializer])
)
class ThesisItemListView(ListView[ThesisItem]):
    permission_classes = [IsResident | IsFaculty]
    parser_classes = [UploadParser]
    serializer_class = ThesisItemSerializer

    def get_queryset(self) -> QuerySet[ThesisItem]:
        user = get_user(self.request)
        query = validate_input(ThesisItemQuerySerializer, self.request.query_params)
        resident_id = query.get("resident_id")
        if query["awaiting_review"]:
            return selectors.get_items_awaiting_review(get_visible_resident_ids(user, resident_id))
        return selectors.get_visible_items(user, resident_id)

    def get_page_queryset(self) -> QuerySet[ThesisItem]:
        return ThesisItem.objects.annotate(**RESIDENT_NAME_ANNOTATION).prefetch_related("versions")

    @extend_schema(
        operation_id="createThesisItem",
        request=NewThesisItemSerializer,
        responses={201: ThesisItemSerializer},
    )
    @apply_once
    def post(self, request: Request) -> Response:
        values = validate_input(NewThesisItemSerializer, request.data)
        item = services.create_item(get_user(request), **values)
        return Response(ThesisItemSerializer(item).data, HTTPStatus.CREATED)


class ThesisItemView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="getThesisItem", responses=ThesisItemDetailSerializer)
    def get(self, request: Request, item_id: UUID) -> Response:
        user = get_user(request)
        item = selectors.get_thesis_item(user, item_id)
        return Response(ThesisItemDetailSerializer(item, context={"user": user}).data)

    @extend_schema(
        operation_id="updateThesisItem",
        request=ThesisItemContentSerializer,
        responses=ThesisItemSerializer,
    )
    def patch(self, request: Request, item_id: UUID) -> Response:
        values = validate_input(ThesisItemContentSerializer, request.data, partial=True)
        item = services.update_item(get_user(request), item_id, **values)
        return Response(ThesisItemSerializer(item).data)

    @extend_schema(operation_id="deleteThesisItem", responses={204: None})
    def delete(self, request: Request, item_id: UUID) -> Response:
        services.delete_item(get_user(request), item_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class ArchiveThesisItemView(APIView):
    permission_classes = [IsResident]

    @extend_schema(operation_id="archiveThesisItem", request=None, responses=ThesisItemSerializer)
    def post(self, request: Request, item_id: UUID) -> Response:
        item = services.archive_item(get_user(request), item_id)
        return Response(ThesisItemSerializer(item).data)


class ThesisVersionListView(APIView):
    permission_classes = [IsResident]
    parser_classes = [UploadParser]

    @extend_schema(
        operation_id="createThesisVersion",
        request=NewThesisVersionSerializer,
        responses={201: ThesisItemSerializer},
    )
    @apply_once
    def post(self, request: Request, item_id: UUID) -> Response:
        values = validate_input(NewThesisVersionSerializer, request.data)
        item = services.add_version(get_user(request), item_id, **values)
        return Response(ThesisItemSerializer(item).data, HTTPStatus.CREATED)


class ThesisFileView(APIView):
    permission_classes = [IsResident | IsFaculty]

    @extend_schema(operation_id="downloadThesisVersion", responses=STORED_FILE_RESPONSES)
    def get(self, request: Request, item_id: UUID, number: int) -> FileResponse:
        version = selectors.get_thesis_item(get_user(request), item_id).versions.get(number=number)
        return serve_stored_file(
            version.file_path, name=version.file_name, content_type=version.content_type
        )
