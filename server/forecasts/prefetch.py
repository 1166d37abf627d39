"""Refreshes recently requested targets before they expire, so that no request has to wait."""

from contextlib import ExitStack
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from common.locks import try_advisory_lock
from forecasts.models import REUSE_PERIOD, ForecastSet, TargetType
from forecasts.refresh import refresh_forecasts
from forecasts.targets import Target, find_targets
from sources.open_meteo import MAX_POSITIONS_PER_REQUEST

DEMAND_PERIOD = timedelta(hours=1)
# Covers the job's two-minute interval plus a run over the whole catalogue.
LEAD_TIME = timedelta(minutes=5)


def prefetch_requested_forecasts() -> int:
    """Return the number of targets requested from the source. A SourceError ends the run."""
    with try_advisory_lock("forecast-prefetch") as is_acquired:
        if not is_acquired:
            return 0
        targets = _find_due_targets()
        return sum(
            _refresh_batch(targets[index : index + MAX_POSITIONS_PER_REQUEST])
            for index in range(0, len(targets), MAX_POSITIONS_PER_REQUEST)
        )


def _query_due_sets() -> QuerySet[ForecastSet]:
    now = timezone.now()
    return ForecastSet.objects.filter(
        requested_at__gte=now - DEMAND_PERIOD, fetched_at__lte=now - REUSE_PERIOD + LEAD_TIME
    )


def _find_due_targets() -> list[Target]:
    targets = []
    for target_type in TargetType.values:
        due_sets = _query_due_sets().filter(target_type=target_type)
        targets += find_targets(target_type, set(due_sets.values_list("target_id", flat=True)))
    return targets


def _refresh_batch(targets: list[Target]) -> int:
    with ExitStack() as locks:
        locked_targets = [
            target for target in targets if locks.enter_context(try_advisory_lock(target.lock_name))
        ]
        # A request may have refreshed a target since this run began.
        due_sets = _query_due_sets().filter(target_id__in=[target.id for target in locked_targets])
        due_keys = set(due_sets.values_list("target_type", "target_id"))
        due_targets = [target for target in locked_targets if (target.type, target.id) in due_keys]
        if due_targets:
            refresh_forecasts(due_targets)
        return len(due_targets)
