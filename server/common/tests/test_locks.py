from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from common.locks import try_advisory_lock

pytestmark = pytest.mark.django_db(transaction=True)


def acquire_in_other_session(name, wait_seconds=0):
    def acquire():
        try:
            with try_advisory_lock(name, wait_seconds=wait_seconds) as is_acquired:
                return is_acquired
        finally:
            connection.close()

    with ThreadPoolExecutor(1) as executor:
        return executor.submit(acquire).result()


def test_held_lock_excludes_another_session():
    with try_advisory_lock("first"):
        assert not acquire_in_other_session("first")


def test_locks_with_different_names_are_independent():
    with try_advisory_lock("first"):
        assert acquire_in_other_session("second")


def test_error_releases_the_lock():
    with pytest.raises(RuntimeError), try_advisory_lock("first"):
        raise RuntimeError

    assert acquire_in_other_session("first")


def test_lost_connection_releases_the_lock():
    with try_advisory_lock("first"):
        connection.connection.close()

        assert acquire_in_other_session("first", wait_seconds=10)
