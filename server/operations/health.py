from typing import Any

from django.core.cache import cache
from django.db import Error as DatabaseError

from operations.models import JOB_NAME_PREFIX, ComponentStatus

ALWAYS_CONFIGURED_SOURCES = ("amedas", "forecast", "radar")
CACHE_PROBE_KEY = "health-probe"


def check_health() -> dict[str, Any]:
    try:
        statuses = {status.name: status for status in ComponentStatus.objects.all()}
    except DatabaseError:
        return _build_report(is_database_available=False, statuses=[])
    for name in ALWAYS_CONFIGURED_SOURCES:
        statuses.setdefault(name, ComponentStatus(name=name))
    return _build_report(
        is_database_available=True, statuses=[statuses[name] for name in sorted(statuses)]
    )


def _build_report(is_database_available: bool, statuses: list[ComponentStatus]) -> dict[str, Any]:
    is_cache_available = _probe_cache()
    if not is_database_available:
        overall_status = "unavailable"
    elif not is_cache_available or any(status.has_outage for status in statuses):
        overall_status = "degraded"
    else:
        overall_status = "ok"
    return {
        "status": overall_status,
        "is_database_available": is_database_available,
        "is_cache_available": is_cache_available,
        "sources": [status for status in statuses if not status.name.startswith(JOB_NAME_PREFIX)],
        "jobs": [status for status in statuses if status.name.startswith(JOB_NAME_PREFIX)],
    }


def _probe_cache() -> bool:
    # The cache back end acts as empty while Redis is unreachable.
    cache.set(CACHE_PROBE_KEY, True)
    return bool(cache.get(CACHE_PROBE_KEY))
