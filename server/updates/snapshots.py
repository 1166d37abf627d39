"""Nationwide data that is downloaded once for all processes and announced when it changes."""

import hashlib
import json
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, TypeVar

from django.utils import timezone

from common.backoff import apply_backoff
from common.cache import local_cache
from common.concurrency import RefreshLock
from common.locks import try_advisory_lock
from operations.services import record_failure, record_source_errors, record_success
from sources.errors import SourceError
from updates.models import Snapshot
from updates.services import Topic, announce_update

# Longer than the one-minute beat schedule, so that with Celery no request waits for a download.
ON_DEMAND_REFRESH_INTERVAL = timedelta(seconds=90)
FAILURE_BACKOFF_SECONDS = 10
MEMORY_MAX_AGE_SECONDS = 1
HTTP_MAX_AGE_SECONDS = 1

Value = TypeVar("Value")


@dataclass(frozen=True)
class Download:
    content: Any
    expires_at: datetime
    # The failure of an optional part, which `content` lacks or holds in its previous state.
    partial_error: SourceError | None = None


@dataclass(frozen=True)
class ParsedSnapshot(Generic[Value]):
    digest: str
    value: Value


class SnapshotStore(Generic[Value]):
    """Keeps a topic's JSON content in PostgreSQL, and its parsed value in each process.

    `download` receives the previous content, or None. `parse` runs once for each new content.
    """

    def __init__(
        self,
        topic: Topic,
        *,
        source_name: str,
        download: Callable[[Any], Download],
        parse: Callable[[Any], Value],
    ) -> None:
        self._topic = topic
        self._source_name = source_name
        self._download = download
        self._parse = parse
        self._key = f"snapshot:{topic}"
        self._refresh_lock = RefreshLock()
        self._parsed: ParsedSnapshot[Value] | None = None

    def read(self) -> ParsedSnapshot[Value]:
        """Like `read_latest`, but without a query for MEMORY_MAX_AGE_SECONDS after it."""
        parsed = self._parsed
        if parsed and local_cache.get(self._key) == parsed.digest:
            return parsed
        return self.read_latest()

    def read_latest(self) -> ParsedSnapshot[Value]:
        """Refresh if that is due. Raise SourceError only when no unexpired content is stored."""
        snapshot = self._find_unexpired()
        if snapshot is None or _is_refresh_due(snapshot):
            try:
                self._refresh_on_demand(should_wait=snapshot is None)
            except SourceError:
                if snapshot is None:
                    raise
            snapshot = self._find_unexpired()
        if snapshot is None:
            raise SourceError(f"No unexpired snapshot of topic {self._topic} is stored")

        local_cache.set(self._key, snapshot.digest, MEMORY_MAX_AGE_SECONDS)
        parsed = self._parsed
        if parsed is None or parsed.digest != snapshot.digest:
            snapshot.refresh_from_db(fields=["digest", "content"])
            parsed = self._parsed = ParsedSnapshot(snapshot.digest, self._parse(snapshot.content))
        return parsed

    def refresh(self) -> None:
        """Download now, unless another process is doing so. A failure keeps the stored content."""
        with try_advisory_lock(self._key) as is_acquired:
            if is_acquired:
                self._download_and_store()

    def _refresh_on_demand(self, *, should_wait: bool) -> None:
        with self._refresh_lock.acquire(self._key, should_wait=should_wait):
            snapshot = self._find_unexpired()
            if snapshot is None or _is_refresh_due(snapshot):
                self._download_and_store()

    def _download_and_store(self) -> None:
        with (
            apply_backoff(self._source_name, failure_backoff_seconds=FAILURE_BACKOFF_SECONDS),
            record_source_errors(self._source_name),
        ):
            previous = Snapshot.objects.filter(pk=self._topic).first()
            download = self._download(previous.content if previous else None)

        digest = hashlib.sha256(json.dumps(download.content, sort_keys=True).encode()).hexdigest()
        has_changed = previous is None or previous.digest != digest
        fields = {"checked_at": timezone.now(), "expires_at": download.expires_at}
        if has_changed:
            Snapshot(topic=self._topic, content=download.content, digest=digest, **fields).save()
            announce_update(self._topic)
        else:
            Snapshot.objects.filter(pk=self._topic).update(**fields)

        if download.partial_error:
            record_failure(self._source_name, download.partial_error)
        else:
            record_success(self._source_name)

    def _find_unexpired(self) -> Snapshot | None:
        snapshots = Snapshot.objects.filter(pk=self._topic, expires_at__gt=timezone.now())
        return snapshots.defer("content").first()


def _is_refresh_due(snapshot: Snapshot) -> bool:
    return timezone.now() - snapshot.checked_at >= ON_DEMAND_REFRESH_INTERVAL
