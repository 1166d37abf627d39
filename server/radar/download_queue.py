import time
from collections.abc import Iterator
from contextlib import contextmanager

from common.concurrency import ConcurrencyLimit

QUEUE_WAIT_SECONDS = 3
SLOW_DOWNLOAD_SECONDS = 1.5


class DownloadQueue:
    """Queues a phone's burst of tile requests, but only while the source is responsive.

    A queued request occupies a web thread. So after a slow download, requests that find no
    free slot raise SourceBusyError at once, until a download is fast again.
    """

    def __init__(self, slot_count: int) -> None:
        self._limit = ConcurrencyLimit(slot_count)
        self._is_source_slow = False

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        with self._limit.reserve_slot(0 if self._is_source_slow else QUEUE_WAIT_SECONDS):
            start_time = time.monotonic()
            try:
                yield
            finally:
                self._is_source_slow = time.monotonic() - start_time > SLOW_DOWNLOAD_SECONDS
