"""Describes exceptions without their messages, which can quote a row, a token or an email."""

import os
import traceback
from collections.abc import Iterator

import psycopg


def describe_exception(error: BaseException) -> str:
    """Returns the class of `error`, with the details that cannot contain a user's data."""
    details: list[str | None] = []
    match error:
        case psycopg.OperationalError(sqlstate=None):
            # A connection failure, raised before the server has answered a statement.
            details = [str(error)]
        case psycopg.Error():
            details = [error.sqlstate, error.diag.table_name, error.diag.constraint_name]
        case OSError(errno=int(error_number)):
            details = [os.strerror(error_number)]
    class_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    return ": ".join(filter(None, [class_name, *details]))


def iterate_exception_chain(error: BaseException) -> Iterator[BaseException]:
    """Yields `error`, then its causes and the members of a group, each once."""
    pending_errors = [error]
    visited_ids = set()
    while pending_errors:
        current = pending_errors.pop()
        if id(current) in visited_ids:
            continue
        visited_ids.add(id(current))
        yield current
        if cause := current.__cause__ or current.__context__:
            pending_errors.append(cause)
        if isinstance(current, BaseExceptionGroup):
            pending_errors.extend(current.exceptions)


def list_frames(error: BaseException) -> list[str]:
    return [
        f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
