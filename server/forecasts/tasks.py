from celery import shared_task

from forecasts.prefetch import prefetch_requested_forecasts
from forecasts.services import delete_expired_sets


@shared_task
def refresh_requested_forecasts() -> int:
    return prefetch_requested_forecasts()


@shared_task
def delete_expired_forecasts() -> int:
    return delete_expired_sets()
