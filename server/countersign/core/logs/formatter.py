"""Formats a log record as one line of JSON that holds no token, code or clinical text."""

import json
import logging
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from celery import current_task

from countersign.core.logs.requests import request_context
from countersign.core.logs.tracebacks import (
    describe_exception,
    iterate_exception_chain,
    list_frames,
)

REDACTED = "[redacted]"
EXTRA_FIELDS = ("status_code", "duration_ms")

# Celery's other placeholders hold a task's arguments, result or exception message.
SAFE_PLACEHOLDERS = ("name", "id", "description", "runtime")


def redact_argument(argument: object, *, has_traceback: bool) -> object:
    if isinstance(argument, BaseException):
        return describe_exception(argument)
    # Beside a traceback, libraries quote the input that failed: a URL or a message body.
    if has_traceback and not isinstance(argument, int | float | UUID):
        return REDACTED
    return argument


def format_message(record: logging.LogRecord) -> str:
    # Django attaches `request` to the records whose message contains the path.
    if hasattr(record, "request"):
        return "Request failed."
    template = str(redact_argument(record.msg, has_traceback=False))
    if not record.args:
        return template
    if isinstance(record.args, Mapping):
        return template % {
            name: value if name in SAFE_PLACEHOLDERS else REDACTED
            for name, value in record.args.items()
        }
    return template % tuple(
        redact_argument(argument, has_traceback=bool(record.exc_info)) for argument in record.args
    )


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        fields: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
        }
        if context := request_context.get():
            fields |= context.get_log_fields()
        if current_task:
            fields["task_id"] = current_task.request.id
        fields |= {name: getattr(record, name) for name in EXTRA_FIELDS if hasattr(record, name)}
        if record.exc_info and record.exc_info[1]:
            fields["exceptions"] = [
                {"error": describe_exception(error), "frames": list_frames(error)}
                for error in iterate_exception_chain(record.exc_info[1])
            ]
        return json.dumps(fields)
