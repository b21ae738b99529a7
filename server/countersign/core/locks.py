from collections.abc import Iterable
from uuid import UUID

from django.db import connection


def acquire_locks(keys: Iterable[UUID | str]) -> None:
    """
    Holds an advisory lock on each of `keys` until the transaction ends.

    Sorting the keys prevents deadlocks. `SELECT ... FOR UPDATE` is no substitute: under row-level
    security it skips the rows that the user may not update.
    """
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_advisory_xact_lock(hashtextextended(key, 0)) FROM unnest(%s::text[]) key",
            [sorted({str(key) for key in keys})],
        )
