from django.utils import timezone

from articles.importing.entries import EntryError, import_entry
from articles.importing.images import FeedImageCopier
from articles.importing.report import ImportReport, describe_source_error
from articles.models import Feed
from common.backoff import apply_backoff
from common.locks import try_advisory_lock
from operations.models import FEED_NAME_PREFIX, ComponentStatus
from operations.services import record_source_errors, record_success
from sources.errors import SourceBackoffError, SourceError
from sources.feeds import FeedEntry, fetch_feed


def import_feed(feed: Feed) -> None:
    """Add and update the feed's articles, and store the outcome on the feed. Deletes nothing."""
    source_name = f"{FEED_NAME_PREFIX}{feed.id}"
    feed_row = Feed.objects.filter(id=feed.id)
    with try_advisory_lock(source_name) as is_acquired:
        if not is_acquired:
            return
        try:
            with apply_backoff(source_name), record_source_errors(source_name):
                entries = fetch_feed(feed.url)
        except SourceBackoffError:
            return
        except SourceError as error:
            feed_row.update(
                last_checked_at=timezone.now(), last_result=describe_source_error(error)
            )
            return
        report = _import_entries(feed, entries)
        now = timezone.now()
        feed_row.update(last_checked_at=now, last_success_at=now, last_result=report.format_text())
        record_success(source_name)


def delete_inactive_feed_statuses() -> None:
    """A paused or deleted feed would otherwise keep its last failure in /health forever."""
    active_names = [f"{FEED_NAME_PREFIX}{feed.id}" for feed in Feed.objects.filter(is_active=True)]
    feed_statuses = ComponentStatus.objects.filter(name__startswith=FEED_NAME_PREFIX)
    feed_statuses.exclude(name__in=active_names).delete()


def _import_entries(feed: Feed, entries: list[FeedEntry]) -> ImportReport:
    report = ImportReport()
    copier = FeedImageCopier(feed, report)
    # Of entries that share an id, the newest one stays.
    newest_entries = {entry.id: entry for entry in reversed(entries)}
    # Oldest first, so that articles with equal publish times keep the feed's order.
    for entry in newest_entries.values():
        try:
            import_entry(feed, entry, copier, report)
        except EntryError as error:
            label = (entry.title or entry.url)[:100]
            report.problems.append(f"「{label}」は取り込めません：{error}")
    return report
