import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager

from sources.errors import SourceBusyError

DEFAULT_WAIT_SECONDS = 3.0
LONG_QUEUE_WAIT_SECONDS = 1.0


class ConcurrencyLimit:
    """Bounds the threads of one process that wait on a source, so that the others keep serving."""

    def __init__(self, slot_count: int) -> None:
        self._slot_count = slot_count
        self._start_times: list[float] = []
        self._queue_length = 0
        self._slot_released = threading.Condition()

    @contextmanager
    def reserve_slot(self, wait_seconds: float = DEFAULT_WAIT_SECONDS) -> Iterator[None]:
        """Hold a slot, or raise SourceBusyError if none becomes free within `wait_seconds`.

        A burst queues while the source is responsive. Once a slot has been held for
        `wait_seconds`, the source counts as slow and further callers are refused at once.
        """
        with self._slot_released:
            self._queue_length += 1
            try:
                self._wait_for_slot(wait_seconds)
            finally:
                self._queue_length -= 1
            start_time = time.monotonic()
            self._start_times.append(start_time)
        try:
            yield
        finally:
            with self._slot_released:
                self._start_times.remove(start_time)
                self._slot_released.notify()

    def _wait_for_slot(self, wait_seconds: float) -> None:
        deadline = time.monotonic() + wait_seconds
        # A long queue could hold every thread of the process, so its tail gives up sooner.
        is_queue_long = self._queue_length > self._slot_count
        slow_seconds = min(wait_seconds, LONG_QUEUE_WAIT_SECONDS) if is_queue_long else wait_seconds
        while len(self._start_times) >= self._slot_count:
            slow_time = min(self._start_times) + slow_seconds
            remaining_seconds = min(deadline, slow_time) - time.monotonic()
            if remaining_seconds <= 0:
                raise SourceBusyError(f"All {self._slot_count} source slots are in use")
            self._slot_released.wait(remaining_seconds)
