"""Lets requests wait for a responsive source, and keeps a slow one from occupying every thread."""

import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager

from common.locks import try_advisory_lock
from sources.errors import SourceBusyError, SourceError

SLOW_CALL_SECONDS = 1.5
# With the source's own timeouts, these keep a response within the app's timeout of 15 s.
SLOT_WAIT_SECONDS = 3.0
LOCK_WAIT_SECONDS = 5.0


class ConcurrencyLimit:
    """Bounds the threads of one process that call a source.

    Any number of callers queue while calls are fast. Once a call is slow, only `queue_length`
    of them do, until a call is fast again.
    """

    def __init__(self, slot_count: int, *, queue_length: int = 0) -> None:
        self._slot_count = slot_count
        self._queue_length = queue_length
        self._start_times: list[float] = []
        self._waiter_count = 0
        self._is_source_slow = False
        self._slot_released = threading.Condition()

    @contextmanager
    def reserve_slot(self, *, should_wait: bool = True) -> Iterator[None]:
        """Hold a slot for one call to the source, or raise SourceBusyError."""
        with self._slot_released:
            self._wait_for_slot(SLOT_WAIT_SECONDS if should_wait else 0)
            start_time = time.monotonic()
            self._start_times.append(start_time)
        try:
            yield
            self._is_source_slow = False
        finally:
            with self._slot_released:
                self._is_source_slow |= _is_slow(start_time)
                self._start_times.remove(start_time)
                self._slot_released.notify()

    def _wait_for_slot(self, wait_seconds: float) -> None:
        deadline = time.monotonic() + wait_seconds
        is_beyond_queue = self._waiter_count >= self._queue_length
        while len(self._start_times) >= self._slot_count:
            slow_time = 0 if self._is_source_slow else min(self._start_times) + SLOW_CALL_SECONDS
            end_time = min(deadline, slow_time) if is_beyond_queue else deadline
            if end_time <= time.monotonic():
                raise SourceBusyError(f"All {self._slot_count} source slots are in use")
            self._waiter_count += 1
            self._slot_released.wait(end_time - time.monotonic())
            self._waiter_count -= 1


class RefreshLock:
    """Lets one request of all processes refresh an item, and the others wait for its result.

    After a slow failure no request of this process waits, until a refresh succeeds.
    """

    def __init__(self) -> None:
        self._is_source_timing_out = False

    @contextmanager
    def acquire(self, name: str, *, should_wait: bool) -> Iterator[None]:
        """Hold the lock `name`, or raise SourceBusyError. Read the item again inside the block."""
        wait_seconds = LOCK_WAIT_SECONDS if should_wait and not self._is_source_timing_out else 0
        start_time = time.monotonic()
        try:
            with try_advisory_lock(name, wait_seconds=wait_seconds) as is_acquired:
                if not is_acquired:
                    raise SourceBusyError(f"The refresh of {name} has not finished")
                yield
        except SourceError:
            self._is_source_timing_out |= _is_slow(start_time)
            raise
        self._is_source_timing_out = False


def _is_slow(start_time: float) -> bool:
    return time.monotonic() - start_time > SLOW_CALL_SECONDS
