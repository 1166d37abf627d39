from contextlib import suppress
from datetime import timedelta

from django.utils import timezone
from rest_framework.exceptions import NotFound

from common.concurrency import ConcurrencyLimit, RefreshLock
from forecasts.models import ForecastSet
from forecasts.refresh import refresh_forecasts
from forecasts.targets import Target, find_targets
from sources.errors import SourceError

# A younger set is served at once while another request refreshes it. The app keeps a response
# for 30 minutes and marks a set as outdated after 90.
RECENT_SET_AGE = timedelta(hours=1)
DEMAND_RESOLUTION = timedelta(minutes=10)
# After this long, a short forecast has no step left to show.
RETENTION_PERIOD = timedelta(days=4)

_source_limit = ConcurrencyLimit(slot_count=4, queue_length=4)
_refresh_lock = RefreshLock()


def get_forecast_set(target_type: str, target_id: str, model: str) -> ForecastSet:
    """Return the stored set, refreshed first if it has expired and the source responds."""
    targets = find_targets(target_type, [target_id])
    if not targets:
        raise NotFound(f"No {target_type} has the id {target_id}.")
    target = targets[0]

    forecast_set = _find_stored_set(target, model)
    if forecast_set is None:
        forecast_set = _refresh_once(target, model, should_wait=True)
    elif _has_expired(forecast_set):
        is_recent = timezone.now() - forecast_set.fetched_at < RECENT_SET_AGE
        with suppress(SourceError):
            forecast_set = _refresh_once(target, model, should_wait=not is_recent)
    _record_demand(forecast_set)
    return forecast_set


def delete_expired_sets() -> int:
    expired_sets = ForecastSet.objects.filter(fetched_at__lt=timezone.now() - RETENTION_PERIOD)
    deleted_count, _ = expired_sets.delete()
    return deleted_count


def _refresh_once(target: Target, model: str, *, should_wait: bool) -> ForecastSet:
    """Refresh `target`, unless another request does so while this one waits for the lock."""
    with _refresh_lock.acquire(target.lock_name, should_wait=should_wait):
        forecast_set = _find_stored_set(target, model)
        if forecast_set is None or _has_expired(forecast_set):
            with _source_limit.reserve_slot(should_wait=should_wait):
                refresh_forecasts([target])
            forecast_set = _find_stored_set(target, model)
    if forecast_set is None:
        raise SourceError(f"No forecast set of {target.type} {target.id} is stored")
    return forecast_set


def _find_stored_set(target: Target, model: str) -> ForecastSet | None:
    return ForecastSet.objects.filter(
        target_type=target.type,
        target_id=target.id,
        model=model,
        lat=target.position.lat,
        lon=target.position.lon,
    ).first()


def _has_expired(forecast_set: ForecastSet) -> bool:
    return forecast_set.expires_at <= timezone.now()


def _record_demand(forecast_set: ForecastSet) -> None:
    now = timezone.now()
    if now - forecast_set.requested_at >= DEMAND_RESOLUTION:
        ForecastSet.objects.filter(pk=forecast_set.pk).update(requested_at=now)
