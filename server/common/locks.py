import hashlib
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from django.db import Error as DatabaseError
from django.db import connection

POLL_INTERVAL_SECONDS = 0.02


@contextmanager
def try_advisory_lock(name: str, *, wait_seconds: float = 0) -> Iterator[bool]:
    """Yield whether the lock `name`, shared by all processes, was acquired in `wait_seconds`.

    The lock belongs to the database session, so PostgreSQL releases it when a process dies.
    """
    key = int.from_bytes(hashlib.blake2b(name.encode(), digest_size=8).digest(), signed=True)
    deadline = time.monotonic() + wait_seconds
    while not (is_acquired := _select_boolean("SELECT pg_try_advisory_lock(%s)", key)):
        if time.monotonic() >= deadline:
            break
        time.sleep(POLL_INTERVAL_SECONDS)
    try:
        yield is_acquired
    finally:
        if is_acquired:
            _release_lock(key)


def _release_lock(key: int) -> None:
    try:
        _select_boolean("SELECT pg_advisory_unlock(%s)", key)
    except DatabaseError:
        # The session cannot run a query, and ending it releases the lock as well.
        with suppress(DatabaseError):
            connection.close()


def _select_boolean(query: str, key: int) -> bool:
    with connection.cursor() as cursor:
        cursor.execute(query, [key])
        return bool(cursor.fetchone()[0])
