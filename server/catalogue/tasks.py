from celery import Task, shared_task
from django.conf import settings

from catalogue.models import Prefecture
from catalogue.osm.refresh import refresh_prefecture
from sources.errors import SourceError


# The job is weekly, so the run of a killed worker is delivered again. Repeating it is harmless.
@shared_task(
    bind=True,
    max_retries=6,
    default_retry_delay=20 * 60,
    acks_late=True,
    reject_on_worker_lost=True,
)
def refresh_catalogue(self: "Task[[int], None]", first_prefecture_code: int = 1) -> None:
    """Refresh one prefecture, then enqueue the next. A failure retries the same prefecture.

    One task for all of them could last over an hour, after which Redis delivers it again.
    """
    prefecture = Prefecture.objects.filter(code__gte=first_prefecture_code).first()
    if prefecture is None or not settings.OVERPASS_SOURCE_URL:
        return
    try:
        refresh_prefecture(prefecture)
    except SourceError as error:
        raise self.retry(exc=error) from error
    refresh_catalogue.delay(prefecture.code + 1)
