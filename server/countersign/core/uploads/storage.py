"""
Keeps stored files consistent with the database transaction that refers to them.

A file gets an empty marker file before a transaction stores or deletes it, and loses the marker
after the commit. A marker that remains names a file whose transaction failed, was killed or lost
its connection while committing. Only the database can tell later whether a row refers to it.
"""

import re
import uuid
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from countersign.core.uploads.validation import Upload

MARKER_DIRECTORY = "pending"
MARKER_NAME_PATTERN = re.compile(r"\d+-[0-9a-f]+-([0-9a-f]{2})+")

# Far longer than any request, so that no marked file belongs to an open transaction.
MARKER_TIMEOUT = timedelta(days=1)


@dataclass(frozen=True)
class StoredFile:
    path: str
    name: str
    content_type: str
    size: int


def create_marker(path: str) -> str:
    """Returns the marker's path. Its name is the time, a random part and `path` in hexadecimal."""
    name = f"{timezone.now().timestamp():.0f}-{uuid.uuid4().hex}-{path.encode().hex()}"
    return default_storage.save(f"{MARKER_DIRECTORY}/{name}", ContentFile(b""))


def store_upload(upload: Upload, directory: str) -> StoredFile:
    """Saves `upload` under a random name in `directory`."""
    key = uuid.uuid4().hex
    path = f"{directory}/{key[:2]}/{key}{upload.format.extensions[0]}"
    size = upload.content.size
    marker_path = create_marker(path)
    default_storage.save(path, upload.content)
    transaction.on_commit(lambda: default_storage.delete(marker_path), robust=True)
    return StoredFile(path, upload.name, upload.format.content_type, size)


def delete_files_on_commit(paths: Iterable[str]) -> None:
    """Deletes `paths` once the rows that refer to them are gone. It evaluates `paths` at once."""
    markers_by_path = {path: create_marker(path) for path in paths}

    def delete_files() -> None:
        for path, marker_path in markers_by_path.items():
            default_storage.delete(path)
            default_storage.delete(marker_path)

    transaction.on_commit(delete_files, robust=True)


def list_marker_names() -> list[str]:
    try:
        _, names = default_storage.listdir(MARKER_DIRECTORY)
    except FileNotFoundError:
        # On disk, the first upload creates the directory.
        return []
    return [name for name in names if MARKER_NAME_PATTERN.fullmatch(name)]


def delete_orphaned_files(is_referenced: Callable[[str], bool]) -> None:
    """Deletes each expired marker, and its file unless `is_referenced` is true for its path."""
    expiry_timestamp = (timezone.now() - MARKER_TIMEOUT).timestamp()
    for name in list_marker_names():
        timestamp, _, encoded_path = name.split("-")
        if int(timestamp) < expiry_timestamp:
            path = bytes.fromhex(encoded_path).decode()
            if not is_referenced(path):
                default_storage.delete(path)
            default_storage.delete(f"{MARKER_DIRECTORY}/{name}")
