import pytest

from articles.importing import images
from articles.models import Article
from articles.tests.feed_documents import create_item
from images.services import store_image
from images.tests.factories import create_image

IMAGE_URL = "https://img.partner.test/1.png"
ITEM = create_item(body=f'<p>本文</p><img src="{IMAGE_URL}" alt="1番">')


@pytest.fixture
def image_route(http_mock):
    return http_mock.get(IMAGE_URL).respond(content=create_image())


def test_copies_a_body_image_into_our_storage(import_items, image_route):
    import_items(ITEM)

    assert Article.objects.get().body == f"本文\n\n![1番]({store_image(create_image())})"


def test_takes_the_enclosure_as_the_cover(import_items, image_route):
    import_items(create_item(extra=f'<enclosure url="{IMAGE_URL}" type="image/png"/>'))

    assert Article.objects.get().image.name == store_image(create_image())


def test_moves_a_leading_image_to_the_cover(import_items, image_route):
    import_items(create_item(body=f'<img src="{IMAGE_URL}"><p>本文</p>'))

    article = Article.objects.get()
    assert (article.image.name, article.body) == (store_image(create_image()), "本文")


def test_downloads_an_image_only_once(import_items, image_route):
    import_items(ITEM)
    import_items(ITEM)

    assert image_route.call_count == 1


def test_retries_a_failed_image_in_the_next_import(import_items, image_route):
    image_route.respond(503)
    import_items(ITEM)
    image_route.respond(content=create_image())

    import_items(ITEM)

    assert "![1番]" in Article.objects.get().body


def test_tells_staff_which_host_is_not_allowed(feed, import_items):
    import_items(create_item(body='本文<img src="https://other.test/1.png">'))

    assert Article.objects.get().body == "本文"
    assert "other.test の画像は、許可されていない" in feed.last_result


def test_omits_a_file_that_is_not_an_image(import_items, image_route):
    image_route.respond(text="<html>")

    import_items(ITEM)

    assert Article.objects.get().body == "本文"


def test_stops_downloading_at_the_time_limit(feed, import_items, image_route, monkeypatch):
    monkeypatch.setattr(images, "DOWNLOAD_TIME_LIMIT_SECONDS", 0)

    import_items(ITEM)

    assert not image_route.called
    assert "時間切れ" in feed.last_result
