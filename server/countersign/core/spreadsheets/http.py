"""Receives and serves spreadsheet files."""

from io import BytesIO

from drf_spectacular.types import OpenApiTypes

from countersign.core.spreadsheets.limits import MAX_FILE_MEGABYTES
from countersign.core.spreadsheets.writer import XLSX_CONTENT_TYPE
from countersign.core.uploads.parsers import UploadParser
from countersign.core.uploads.responses import DownloadResponse

XLSX_RESPONSES = {(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY}


class SpreadsheetUploadParser(UploadParser):
    max_megabytes = MAX_FILE_MEGABYTES


def build_xlsx_response(content: bytes, file_name: str) -> DownloadResponse:
    return DownloadResponse(BytesIO(content), name=file_name, content_type=XLSX_CONTENT_TYPE)
