from celery import Task, shared_task
from django.conf import settings

from catalogue.models import Prefecture
from catalogue.osm.refresh import refresh_prefecture
from sources.errors import SourceError


@shared_task(bind=True, max_retries=6, default_retry_delay=20 * 60)
def refresh_catalogue(self: "Task[[int], None]", first_prefecture_code: int = 1) -> None:
    """Stop at the first prefecture that fails; a retry resumes there."""
    if not settings.OVERPASS_SOURCE_URL:
        return
    for prefecture in Prefecture.objects.filter(code__gte=first_prefecture_code):
        try:
            refresh_prefecture(prefecture)
        except SourceError as error:
            raise self.retry(args=(prefecture.code,), kwargs={}, exc=error) from error
