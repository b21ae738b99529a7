from typing import IO

from django.core.files.storage import default_storage
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes

from countersign.core.uploads.formats import STORED_FORMATS

BLOCK_BYTES = 64 * 1024

# The `responses` of `extend_schema` for a view that returns `serve_stored_file`.
STORED_FILE_RESPONSES = {
    (200, file_format.content_type): OpenApiTypes.BINARY for file_format in STORED_FORMATS
}


class DownloadResponse(FileResponse):
    """Streams `content` as an attachment."""

    block_size = BLOCK_BYTES

    def __init__(self, content: IO[bytes], *, name: str, content_type: str) -> None:
        super().__init__(content, as_attachment=True, filename=name, content_type=content_type)


def serve_stored_file(path: str, *, name: str, content_type: str) -> DownloadResponse:
    """The caller must have authorised the record that `path` belongs to."""
    return DownloadResponse(default_storage.open(path), name=name, content_type=content_type)
