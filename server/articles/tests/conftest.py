from datetime import UTC, datetime

import pytest

from articles.importing.services import import_feed
from articles.models import Article, Feed
from articles.tests.feed_documents import create_rss
from articles.views import page_cache
from images.tests.factories import temporary_storage  # noqa: F401


@pytest.fixture(autouse=True)
def _clear_page_cache():
    page_cache.clear()


@pytest.fixture
def create_article(db):
    def create(title="風を読む", **fields):
        defaults = {
            "category": "column",
            "body": "本文",
            "status": Article.Status.PUBLISHED,
            "published_at": datetime(2020, 1, 1, tzinfo=UTC),
        }
        return Article.objects.create(title=title, **defaults | fields)

    return create


@pytest.fixture
def feed(db):
    return Feed.objects.create(
        name="提携先", url="https://partner.test/feed", allowed_image_hosts="img.partner.test"
    )


@pytest.fixture
def import_items(feed, http_mock):
    def run_import(*items):
        http_mock.get(feed.url).respond(content=create_rss(*items))
        import_feed(feed)
        feed.refresh_from_db()

    return run_import
