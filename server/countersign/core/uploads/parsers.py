"""Receives a multipart body into temporary files, up to a size limit."""

from collections.abc import Mapping
from io import BufferedReader, RawIOBase
from typing import IO, Any
from urllib.parse import unquote

from django.core.files.uploadhandler import TemporaryFileUploadHandler
from rest_framework.parsers import MultiPartParser

from countersign.core.uploads.errors import FileTooLargeError, UploadInterruptedError
from countersign.core.uploads.limits import MAX_UPLOAD_MEGABYTES, MEGABYTE
from countersign.core.uploads.names import clean_file_name

# Bytes allowed for the part headers and the text fields that accompany the file.
MAX_OVERHEAD_BYTES = 64 * 1024


class CompleteBodyStream(RawIOBase):
    """Raises when the body ends early, where Django would keep the received part of a file."""

    def __init__(self, stream: IO[bytes], content_length: int) -> None:
        self.stream = stream
        self.remaining_bytes = content_length

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        try:
            chunk = self.stream.read(len(buffer))
        except OSError as error:
            raise UploadInterruptedError from error
        if not chunk and self.remaining_bytes:
            raise UploadInterruptedError
        self.remaining_bytes -= len(chunk)
        buffer[: len(chunk)] = chunk
        return len(chunk)


class NameDecodingUploadHandler(TemporaryFileUploadHandler):
    """
    Decodes the file name, which React Native percent-encodes.

    Decoding any later is too late: Django cuts a name at 255 characters, or 28 encoded Indic ones.
    """

    def new_file(self, field_name: str, file_name: str, *args: Any, **kwargs: Any) -> None:
        super().new_file(field_name, "upload", *args, **kwargs)
        self.file.name = clean_file_name(unquote(file_name))


class UploadParser(MultiPartParser):
    max_megabytes = MAX_UPLOAD_MEGABYTES

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        request = (parser_context or {})["request"]
        content_length = int(request.META["CONTENT_LENGTH"])
        max_bytes = self.max_megabytes * MEGABYTE
        # Django reads no more than Content-Length, so this check bounds the body before it is read.
        if content_length > max_bytes + MAX_OVERHEAD_BYTES:
            raise FileTooLargeError(self.max_megabytes)

        request.upload_handlers = [NameDecodingUploadHandler()]
        complete_stream = BufferedReader(CompleteBodyStream(stream, content_length))
        body = super().parse(complete_stream, media_type, parser_context)
        if any(file.size > max_bytes for _, files in body.files.lists() for file in files):
            raise FileTooLargeError(self.max_megabytes)
        return body
