from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.permissions import IsFaculty, IsResident
from countersign.core.errors import AccessDeniedError
from countersign.core.idempotency import RecordMutationSerializer, apply_once
from countersign.core.serializers import validate_input
from countersign.core.uploads.parsers import UploadParser
from countersign.core.uploads.responses import (
    STORED_FILE_RESPONSES,
    DownloadResponse,
    serve_stored_file,
)
from countersign.logbook.selectors.entries import get_entry
from countersign.logbook.serializers.attachments import AttachmentSerializer
from countersign.logbook.serializers.entries import EntrySerializer
from countersign.logbook.services.attachments import set_attachment


class AttachmentView(APIView):
    permission_classes = [IsResident | IsFaculty]
    parser_classes = [UploadParser]

    @extend_schema(operation_id="downloadAttachment", responses=STORED_FILE_RESPONSES)
    def get(self, request: Request, entry_id: UUID) -> DownloadResponse:
        entry = get_entry(get_user(request), entry_id)
        if not (entry.attachment_path and entry.attachment_name and entry.attachment_content_type):
            raise AccessDeniedError("This entry has no attachment.")
        return serve_stored_file(
            entry.attachment_path,
            name=entry.attachment_name,
            content_type=entry.attachment_content_type,
        )

    @extend_schema(
        operation_id="uploadAttachment", request=AttachmentSerializer, responses=EntrySerializer
    )
    @apply_once
    def post(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(AttachmentSerializer, request.data)
        entry = set_attachment(get_user(request), entry_id, **values)
        return Response(EntrySerializer(entry).data)

    @extend_schema(
        operation_id="deleteAttachment",
        parameters=[RecordMutationSerializer],
        responses={200: EntrySerializer},
    )
    @apply_once
    def delete(self, request: Request, entry_id: UUID) -> Response:
        values = validate_input(RecordMutationSerializer, request.query_params)
        entry = set_attachment(get_user(request), entry_id, file=None, **values)
        return Response(EntrySerializer(entry).data)
