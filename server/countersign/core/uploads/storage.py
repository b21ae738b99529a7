"""Keeps stored files consistent with the database transaction that refers to them."""

import uuid
from collections.abc import Callable, Iterable
from contextvars import ContextVar
from dataclasses import dataclass
from http import HTTPStatus

from django.core.files.storage import default_storage
from django.db import transaction
from django.http import HttpRequest, HttpResponse

from countersign.core.uploads.validation import Upload

request_file_paths: ContextVar[list[str]] = ContextVar("request_file_paths")


@dataclass(frozen=True)
class StoredFile:
    path: str
    name: str
    content_type: str
    size: int


def store_upload(upload: Upload, directory: str) -> StoredFile:
    """Saves `upload` under a random name in `directory`. A request that then fails removes it."""
    key = uuid.uuid4().hex
    path = f"{directory}/{key[:2]}/{key}{upload.format.extensions[0]}"
    size = upload.content.size
    # Recorded first, so that a partly written file is removed too.
    request_file_paths.get([]).append(path)
    default_storage.save(path, upload.content)
    return StoredFile(path, upload.name, upload.format.content_type, size)


def delete_files(paths: Iterable[str]) -> None:
    for path in paths:
        default_storage.delete(path)


def delete_files_on_commit(paths: Iterable[str]) -> None:
    """Deletes `paths` once the rows that refer to them are gone. It evaluates `paths` at once."""
    evaluated_paths = list(paths)
    transaction.on_commit(lambda: delete_files(evaluated_paths), robust=True)


class FileRollbackMiddleware:
    """Deletes what a failed request stored. It wraps the transaction, to see a failed commit."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        stored_paths: list[str] = []
        token = request_file_paths.set(stored_paths)
        response = self.get_response(request)
        request_file_paths.reset(token)
        if response.status_code >= HTTPStatus.BAD_REQUEST:
            delete_files(stored_paths)
        return response
