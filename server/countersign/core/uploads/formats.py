"""Identifies a file by its content, because the client chooses its name and declared type."""

from dataclasses import dataclass
from pathlib import PurePosixPath

from countersign.core.uploads.errors import InvalidFileError
from countersign.core.uploads.names import clean_file_name

HEADER_BYTES = 1024


@dataclass(frozen=True)
class FileFormat:
    label: str
    content_type: str
    extensions: tuple[str, ...]


PDF = FileFormat("PDF", "application/pdf", (".pdf",))
JPEG = FileFormat("JPG", "image/jpeg", (".jpg", ".jpeg"))
PNG = FileFormat("PNG", "image/png", (".png",))
HEIC = FileFormat("HEIC photo", "image/heic", (".heic", ".heif"))
STORED_FORMATS = (PDF, JPEG, PNG)
FILE_FORMATS = (*STORED_FORMATS, HEIC)


def find_content_format(header: bytes) -> FileFormat | None:
    if header.startswith(b"\xff\xd8\xff"):
        return JPEG
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return PNG
    if header[4:12] in (b"ftypheic", b"ftypheix", b"ftypmif1"):
        return HEIC
    # PDF readers accept bytes before the signature, and some scanners write them.
    return PDF if b"%PDF-" in header else None


def find_named_format(name: str) -> FileFormat | None:
    extension = PurePosixPath(name).suffix.lower()
    return next((known for known in FILE_FORMATS if extension in known.extensions), None)


def identify_format(name: str, header: bytes) -> FileFormat:
    """Returns the format of the file that starts with `header`, unless `name` contradicts it."""
    content_format = find_content_format(header)
    named_format = find_named_format(name)
    if named_format and content_format != named_format:
        content = f"a {content_format.label}" if content_format else "something else"
        raise InvalidFileError(
            f"This file is named as a {named_format.label} but contains {content}. "
            "Save it again as a PDF, JPG or PNG.",
            code="file_mislabelled",
        )
    if content_format is None:
        raise InvalidFileError("Choose a PDF, JPG or PNG file.", code="file_type_unsupported")
    return content_format


def set_extension(name: str, file_format: FileFormat) -> str:
    """Returns `name` with an extension of `file_format`. A suffix such as ".2" is no extension."""
    named_format = find_named_format(name)
    if named_format == file_format:
        return name
    stem = PurePosixPath(name).stem if named_format else name
    return clean_file_name(stem + file_format.extensions[0])
