"""An append-only log of outgoing messages that the API and worker processes share."""

import json
from pathlib import Path

from django.conf import settings
from django.utils import timezone


def get_log_path(channel: str) -> Path:
    settings.MESSAGE_LOG_DIRECTORY.mkdir(parents=True, exist_ok=True)
    return Path(settings.MESSAGE_LOG_DIRECTORY, f"{channel}.jsonl")


def append_message(channel: str, message: dict[str, str]) -> None:
    with get_log_path(channel).open("a") as file:
        file.write(json.dumps({**message, "sent_at": timezone.now().isoformat()}) + "\n")


def read_messages(channel: str) -> list[dict[str, str]]:
    """Returns the messages of `channel`, newest first."""
    log_path = get_log_path(channel)
    lines = log_path.read_text().splitlines() if log_path.exists() else []
    return [json.loads(line) for line in reversed(lines)]
