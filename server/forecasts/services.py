from datetime import timedelta

from django.utils import timezone
from rest_framework.exceptions import NotFound

from common.concurrency import ConcurrencyLimit
from common.locks import try_advisory_lock
from forecasts.models import ForecastSet
from forecasts.refresh import refresh_forecasts
from forecasts.targets import Target, find_targets
from sources.errors import SourceBusyError, SourceError

LOCK_WAIT_SECONDS = 10
DEMAND_RESOLUTION = timedelta(minutes=10)
# After this long, a short forecast has no step left to show.
RETENTION_PERIOD = timedelta(days=4)

_source_limit = ConcurrencyLimit(slot_count=4)


def get_forecast_set(target_type: str, target_id: str, model: str) -> ForecastSet:
    """Return the stored set, refreshed first if it has expired and the source responds."""
    targets = find_targets(target_type, [target_id])
    if not targets:
        raise NotFound(f"No {target_type} has the id {target_id}.")
    target = targets[0]

    forecast_set = _find_stored_set(target, model)
    if forecast_set is None or _has_expired(forecast_set):
        try:
            forecast_set = _refresh_once(target, model)
        except SourceError:
            if forecast_set is None:
                raise
    _record_demand(forecast_set)
    return forecast_set


def delete_expired_sets() -> int:
    expired_sets = ForecastSet.objects.filter(fetched_at__lt=timezone.now() - RETENTION_PERIOD)
    deleted_count, _ = expired_sets.delete()
    return deleted_count


def _refresh_once(target: Target, model: str) -> ForecastSet:
    """Refresh `target`, unless another request does so while this one waits for the lock."""
    with (
        _source_limit.reserve_slot(),
        try_advisory_lock(target.lock_name, wait_seconds=LOCK_WAIT_SECONDS) as is_acquired,
    ):
        forecast_set = _find_stored_set(target, model)
        if is_acquired and (forecast_set is None or _has_expired(forecast_set)):
            refresh_forecasts([target])
            forecast_set = _find_stored_set(target, model)
    if forecast_set is None:
        raise SourceBusyError(f"The refresh of {target.type} {target.id} has not finished")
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
