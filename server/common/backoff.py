from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.utils import timezone

from common.models import SourceBackoff
from sources.errors import SourceBackoffError, SourceError, SourceRateLimitError

RATE_LIMIT_BACKOFF_SECONDS = 60
MAX_BACKOFF_SECONDS = 24 * 60 * 60


@contextmanager
def apply_backoff(source_name: str, *, failure_backoff_seconds: float = 0) -> Iterator[None]:
    """Guard the calls to a source: raise SourceBackoffError while its backoff lasts.

    A 429 in the block starts a backoff of 60 s, or of its Retry-After if that is longer.
    Any other SourceError starts one of `failure_backoff_seconds`. Both errors propagate.
    """
    backoff = SourceBackoff.objects.filter(pk=source_name, ends_at__gt=timezone.now()).first()
    if backoff:
        raise SourceBackoffError(f"Source {source_name} is in backoff until {backoff.ends_at}")
    try:
        yield
    except SourceRateLimitError as error:
        _start_backoff(source_name, max(RATE_LIMIT_BACKOFF_SECONDS, error.retry_after_seconds))
        raise
    except SourceError:
        if failure_backoff_seconds:
            _start_backoff(source_name, failure_backoff_seconds)
        raise


def _start_backoff(source_name: str, duration_seconds: float) -> None:
    ends_at = timezone.now() + timedelta(seconds=min(duration_seconds, MAX_BACKOFF_SECONDS))
    SourceBackoff.objects.get_or_create(pk=source_name, defaults={"ends_at": ends_at})
    # A concurrent call may have started a longer backoff.
    SourceBackoff.objects.filter(pk=source_name, ends_at__lt=ends_at).update(ends_at=ends_at)
