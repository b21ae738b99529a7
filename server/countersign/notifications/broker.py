from typing import Any

from celery import Task
from django.db import transaction

# By default a publisher retries for seconds, and has no timeout if the broker does not answer.
PUBLISH_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 0.5, "socket_timeout": 0.5}


def publish_after_commit(task: "Task[..., None]", *arguments: Any) -> None:
    """Makes one short attempt to publish `task`. Django logs a failure without raising it."""

    def publish_task() -> None:
        with task.app.connection_for_write(transport_options=PUBLISH_TRANSPORT_OPTIONS) as broker:
            # `argsrepr` keeps one-time codes out of the worker's log and events.
            options: dict[str, Any] = {"connection": broker, "retry": False, "argsrepr": "(...)"}
            task.apply_async(arguments, **options)

    transaction.on_commit(publish_task, robust=True)
