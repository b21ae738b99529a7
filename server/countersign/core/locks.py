from collections.abc import Iterable
from uuid import UUID

from countersign.core.sql import execute_statement


def build_lock_statement(key_query: str) -> str:
    """Returns a statement that locks each text that `key_query` selects, in sorted order."""
    # PostgreSQL evaluates a volatile function of the select list after sorting.
    return f"""
        SELECT pg_advisory_xact_lock(hashtextextended(key, 0))
        FROM ({key_query}) keys (key) ORDER BY key COLLATE "C"
    """


LOCK_KEYS = build_lock_statement("SELECT unnest(%s::text[])")


def acquire_locks(keys: Iterable[UUID | str]) -> None:
    """
    Holds an advisory lock on each of `keys` until the transaction ends.

    Sorting the keys prevents deadlocks. `SELECT ... FOR UPDATE` is no substitute: under row-level
    security it skips the rows that the user may not update.
    """
    execute_statement(LOCK_KEYS, [list({str(key) for key in keys})])
