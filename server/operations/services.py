"""Records the results of sources and jobs. A recording error is logged, never raised."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from operations.alerts import send_pending_alert
from operations.models import ComponentStatus
from operations.redaction import describe_error
from sources.errors import SourceError

# A healthy source is written at most this often, however many requests it serves.
SUCCESS_WRITE_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def record_success(name: str) -> None:
    try:
        send_pending_alert(_store_success(name))
    except Exception:
        logger.exception("Could not record a success of %s", name)


def record_failure(name: str, error: BaseException) -> None:
    try:
        logger.warning("%s failed: %s", name, describe_error(error))
        send_pending_alert(_store_failure(name, error))
    except Exception:
        logger.exception("Could not record a failure of %s", name)


@contextmanager
def record_source_errors(name: str) -> Iterator[None]:
    """Record a SourceError of the block as a failure of `name`, and let it propagate."""
    try:
        yield
    except SourceError as error:
        record_failure(name, error)
        raise


@transaction.atomic
def _store_success(name: str) -> ComponentStatus:
    now = timezone.now()
    status, _ = ComponentStatus.objects.get_or_create(name=name)
    is_recent = status.last_success_at and now - status.last_success_at < SUCCESS_WRITE_INTERVAL
    if status.failure_count or not is_recent:
        status.last_success_at = now
        status.first_failure_at = None
        status.failure_count = 0
        status.save(update_fields=["last_success_at", "first_failure_at", "failure_count"])
    return status


@transaction.atomic
def _store_failure(name: str, error: BaseException) -> ComponentStatus:
    now = timezone.now()
    status, _ = ComponentStatus.objects.select_for_update().get_or_create(name=name)
    status.last_failure_at = now
    status.first_failure_at = status.first_failure_at or now
    status.failure_count += 1
    status.last_error = describe_error(error)
    status.save()
    return status
