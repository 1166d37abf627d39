import threading
from contextlib import contextmanager, suppress

import pytest

from common import concurrency
from common.concurrency import LOCK_WAIT_SECONDS, ConcurrencyLimit, RefreshLock
from sources.errors import SourceBackoffError, SourceBusyError, SourceTimeoutError

SLOW_SECONDS = 4


class CallerWaitedError(Exception):
    pass


@pytest.fixture
def clock(monkeypatch):
    class FakeClock:
        seconds = 100

        def monotonic(self):
            return self.seconds

    fake_clock = FakeClock()
    monkeypatch.setattr(concurrency, "time", fake_clock)
    return fake_clock


@pytest.fixture
def finish_call(clock):
    def finish(reservation, *, seconds=0, error=None):
        with suppress(SourceBackoffError, SourceTimeoutError), reservation:
            clock.seconds += seconds
            if error:
                raise error

    return finish


def is_caller_queued(limit, **options):
    """Return whether a caller waits for the occupied slots or is refused at once."""

    def raise_instead_of_waiting(timeout):
        raise CallerWaitedError

    limit._slot_released.wait = raise_instead_of_waiting
    with (
        pytest.raises((CallerWaitedError, SourceBusyError)) as outcome,
        limit.reserve_slot(**options),
    ):
        pass
    return outcome.type is CallerWaitedError


def test_caller_that_should_not_wait_is_refused(clock):
    limit = ConcurrencyLimit(slot_count=2)

    with limit.reserve_slot(), limit.reserve_slot():
        assert not is_caller_queued(limit, should_wait=False)


def test_error_releases_the_slot(finish_call):
    limit = ConcurrencyLimit(slot_count=1)
    finish_call(limit.reserve_slot(), error=SourceTimeoutError())

    with limit.reserve_slot(should_wait=False):
        assert is_caller_queued(limit)


def test_waiting_caller_gets_the_released_slot(clock):
    limit = ConcurrencyLimit(slot_count=1)
    reservation = limit.reserve_slot()
    reservation.__enter__()
    threading.Timer(0.05, reservation.__exit__, [None, None, None]).start()

    with limit.reserve_slot():
        assert is_caller_queued(limit)


@pytest.mark.parametrize(("queue_length", "is_queued"), [(0, False), (1, True)])
def test_only_the_queue_waits_for_a_slow_call(clock, queue_length, is_queued):
    limit = ConcurrencyLimit(slot_count=1, queue_length=queue_length)

    with limit.reserve_slot():
        clock.seconds += SLOW_SECONDS
        assert is_caller_queued(limit) is is_queued


@pytest.mark.parametrize(
    ("next_error", "is_queued"), [(None, True), (SourceBackoffError(), False)], ids=repr
)
def test_only_a_fast_success_lets_callers_queue_again(finish_call, next_error, is_queued):
    limit = ConcurrencyLimit(slot_count=1)
    finish_call(limit.reserve_slot(), seconds=SLOW_SECONDS)
    finish_call(limit.reserve_slot(), error=next_error)

    with limit.reserve_slot():
        assert is_caller_queued(limit) is is_queued


@pytest.fixture
def lock_waits(monkeypatch):
    """The wait_seconds of each attempt to take the PostgreSQL lock."""
    waits = []

    @contextmanager
    def try_advisory_lock(name, wait_seconds):
        waits.append(wait_seconds)
        yield True

    monkeypatch.setattr(concurrency, "try_advisory_lock", try_advisory_lock)
    return waits


def test_requests_do_not_wait_between_a_timeout_and_the_next_success(finish_call, lock_waits):
    lock = RefreshLock()

    finish_call(lock.acquire("a", should_wait=True), seconds=5, error=SourceTimeoutError())
    finish_call(lock.acquire("a", should_wait=True), error=SourceBackoffError())
    finish_call(lock.acquire("a", should_wait=True))
    finish_call(lock.acquire("a", should_wait=True))

    assert lock_waits == [LOCK_WAIT_SECONDS, 0, 0, LOCK_WAIT_SECONDS]


def test_requests_keep_waiting_after_a_slow_success(finish_call, lock_waits):
    lock = RefreshLock()

    finish_call(lock.acquire("a", should_wait=True), seconds=SLOW_SECONDS)
    finish_call(lock.acquire("a", should_wait=True))

    assert lock_waits == [LOCK_WAIT_SECONDS, LOCK_WAIT_SECONDS]
