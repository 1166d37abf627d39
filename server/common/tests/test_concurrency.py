import threading

import pytest

from common.concurrency import ConcurrencyLimit
from sources.errors import SourceBusyError


def reserve_and_release(limit, wait_seconds):
    with limit.reserve_slot(wait_seconds):
        return True


def test_caller_is_refused_while_every_slot_is_held():
    limit = ConcurrencyLimit(slot_count=2)

    with limit.reserve_slot(0), limit.reserve_slot(0), pytest.raises(SourceBusyError):
        reserve_and_release(limit, wait_seconds=0)


def test_error_releases_the_slot():
    limit = ConcurrencyLimit(slot_count=1)
    with pytest.raises(RuntimeError), limit.reserve_slot():
        raise RuntimeError

    assert reserve_and_release(limit, wait_seconds=0)


def test_waiting_caller_gets_the_released_slot():
    limit = ConcurrencyLimit(slot_count=1)
    reservation = limit.reserve_slot()
    reservation.__enter__()
    threading.Timer(0.05, reservation.__exit__, [None, None, None]).start()

    assert reserve_and_release(limit, wait_seconds=30)


def test_caller_does_not_wait_for_a_source_that_is_already_slow(monkeypatch):
    limit = ConcurrencyLimit(slot_count=1)
    monkeypatch.setattr(threading.Condition, "wait", lambda *_: pytest.fail("The caller waited"))
    monkeypatch.setattr("common.concurrency.time.monotonic", lambda: 100)

    with limit.reserve_slot():
        monkeypatch.setattr("common.concurrency.time.monotonic", lambda: 103)
        with pytest.raises(SourceBusyError):
            reserve_and_release(limit, wait_seconds=3)
