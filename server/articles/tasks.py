from celery import shared_task

from articles.importing.services import delete_inactive_feed_statuses, import_feed
from articles.models import Feed


@shared_task
def import_feeds() -> None:
    delete_inactive_feed_statuses()
    # One task for each feed, so that a slow or failing feed delays no other.
    for feed_id in Feed.objects.filter(is_active=True).values_list("id", flat=True):
        import_single_feed.delay(feed_id)


@shared_task
def import_single_feed(feed_id: int) -> None:
    if feed := Feed.objects.filter(id=feed_id).first():
        import_feed(feed)
