"""Receives and serves spreadsheet files."""

from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework.parsers import MultiPartParser

from countersign.core.spreadsheets.errors import FILE_TOO_LARGE_MESSAGE, SpreadsheetError
from countersign.core.spreadsheets.limits import MAX_FILE_BYTES
from countersign.core.spreadsheets.writer import XLSX_CONTENT_TYPE

XLSX_RESPONSES = {(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY}
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class SpreadsheetUploadParser(MultiPartParser):
    """Refuses an oversized request before its body is read."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body_size = (
            int(parser_context["request"].headers["Content-Length"]) if parser_context else 0
        )
        if body_size > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise SpreadsheetError(FILE_TOO_LARGE_MESSAGE)
        return super().parse(stream, media_type, parser_context)


def build_xlsx_response(content: bytes, file_name: str) -> FileResponse:
    return FileResponse(
        BytesIO(content), as_attachment=True, filename=file_name, content_type=XLSX_CONTENT_TYPE
    )
