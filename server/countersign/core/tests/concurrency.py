"""Runs writes at the same time on separate database connections."""

from concurrent.futures import ThreadPoolExecutor, wait

from django.db import connection

from countersign.core.row_level_security import enforce_row_level_security

POLL_INTERVAL_SECONDS = 0.01


def run_on_new_connection(user, write, barrier=None):
    try:
        with enforce_row_level_security(user.id):
            if barrier:
                barrier.wait()
            return write(user)
    finally:
        connection.close()


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


def run_overlapping(first_user, first_write, second_user, second_write):
    """Keeps `first_write` uncommitted until `second_write` finishes or waits for a lock."""
    with ThreadPoolExecutor() as executor:
        with enforce_row_level_security(first_user.id):
            first_write(first_user)
            future = executor.submit(run_on_new_connection, second_user, second_write)
            while not (future.done() or is_blocking_another_connection()):
                wait([future], timeout=POLL_INTERVAL_SECONDS)
        return future.result()
