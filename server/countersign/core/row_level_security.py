"""Runs each request in one transaction, as a database role that row-level security restricts."""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from http import HTTPStatus
from uuid import UUID

from django.db import connection, transaction
from django.http import HttpRequest, HttpResponse

API_ROLE = "countersign_api"


def is_in_transaction() -> bool:
    return not transaction.get_autocommit()


def set_current_user(user_id: UUID | None) -> None:
    """Sets the identity that policies read, until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT set_config('app.user_id', %s, true)", [str(user_id or "")])


def set_role(role: str) -> str:
    """Switches to `role` until the transaction ends, and returns the previous role."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT current_setting('role'), set_config('role', %s, true)", [role])
        return str(cursor.fetchone()[0])


@contextmanager
def assume_role(role: str, *, savepoint: bool) -> Iterator[None]:
    is_nested = is_in_transaction()
    with transaction.atomic(savepoint=savepoint):
        previous_role = set_role(role)
        yield
        # A commit or rollback restores the previous role by itself.
        if is_nested and not transaction.get_rollback():
            set_role(previous_role)


@contextmanager
def enforce_row_level_security(user_id: UUID | None = None) -> Iterator[None]:
    may_have_identity = is_in_transaction()
    with assume_role(API_ROLE, savepoint=True):
        if user_id or may_have_identity:
            set_current_user(user_id)
        yield


def bypass_row_level_security() -> AbstractContextManager[None]:
    """
    Runs the block as the tables' owner. Querysets are lazy: evaluate them inside the block.

    An exception fails the enclosing transaction, so that no later query runs as the owner.
    """
    return assume_role("none", savepoint=False)


class RestrictedTransactionMiddleware:
    """A view sees no user's rows until authentication calls `set_current_user`."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        with enforce_row_level_security():
            response = self.get_response(request)
            # Django converts an unhandled exception to a response before middleware sees it.
            if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
                transaction.set_rollback(True)
        return response
