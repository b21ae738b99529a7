from dataclasses import dataclass

from django.core.files.base import ContentFile, File

from countersign.core.uploads.errors import DamagedFileError
from countersign.core.uploads.formats import (
    HEADER_BYTES,
    HEIC,
    JPEG,
    PDF,
    FileFormat,
    identify_format,
    set_extension,
)
from countersign.core.uploads.images import strip_image_metadata

PDF_TRAILER_BYTES = 1024
MAX_PDF_PADDING_BYTES = 1024 * 1024


@dataclass(frozen=True)
class Upload:
    """A validated upload."""

    name: str
    format: FileFormat
    content: "File[bytes]"


def check_pdf_is_complete(file: "File[bytes]") -> None:
    file.seek(max(file.size - MAX_PDF_PADDING_BYTES, 0))
    trailer = file.read().rstrip(b"\0\t\n\r ")[-PDF_TRAILER_BYTES:]
    if b"%%EOF" not in trailer:
        raise DamagedFileError(PDF.label)


def validate_upload(file: "File[bytes]") -> Upload:
    """Checks that `file` is a whole PDF, JPG or PNG, and strips the metadata of an image."""
    name = file.name or ""
    file_format = identify_format(name, file.read(HEADER_BYTES))
    if file_format == PDF:
        check_pdf_is_complete(file)
    else:
        file = ContentFile(strip_image_metadata(file))
    file.seek(0)
    stored_format = JPEG if file_format == HEIC else file_format
    return Upload(set_extension(name, stored_format), stored_format, file)
