import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager

from sources.errors import SourceBusyError

DEFAULT_WAIT_SECONDS = 3.0


class ConcurrencyLimit:
    """Bounds the threads of one process that wait on a source, so that the others keep serving."""

    def __init__(self, slot_count: int) -> None:
        self._slot_count = slot_count
        self._start_times: list[float] = []
        self._slot_released = threading.Condition()

    @contextmanager
    def reserve_slot(self, wait_seconds: float = DEFAULT_WAIT_SECONDS) -> Iterator[None]:
        """Hold a slot, or raise SourceBusyError if none becomes free within `wait_seconds`.

        A burst queues while the source is responsive. Once every slot has been held for
        `wait_seconds`, the source counts as slow and further callers are refused at once.
        """
        arrival_time = time.monotonic()
        with self._slot_released:
            while len(self._start_times) >= self._slot_count:
                deadline = min(arrival_time, max(self._start_times)) + wait_seconds
                if time.monotonic() >= deadline:
                    raise SourceBusyError(f"All {self._slot_count} source slots are in use")
                self._slot_released.wait(deadline - time.monotonic())
            start_time = time.monotonic()
            self._start_times.append(start_time)
        try:
            yield
        finally:
            with self._slot_released:
                self._start_times.remove(start_time)
                self._slot_released.notify()
