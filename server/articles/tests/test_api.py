from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from articles.models import Article


def get_titles(client, **query):
    return [article["title"] for article in client.get("/articles", query).json()]


def get_next_titles(client, previous_page):
    last = previous_page[-1]
    return get_titles(client, beforePublishedAt=last["publishedAt"], beforeId=last["id"])


def test_returns_an_article_in_the_documented_shape(client, create_article):
    article = create_article(image="images/cover.webp", source_url="https://partner.test/1")

    assert client.get("/articles").json() == [
        {
            "id": str(article.id),
            "title": "風を読む",
            "category": "column",
            "publishedAt": "2020-01-01T09:00:00+09:00",
            "imageUrl": "http://testserver/media/images/cover.webp",
            "bodyMarkdown": "本文",
            "sourceCredit": "Kazeyomi",
            "sourceUrl": "https://partner.test/1",
        }
    ]


def test_gives_null_for_a_missing_image(client, create_article):
    create_article()

    assert client.get("/articles").json()[0]["imageUrl"] is None


def test_lists_the_newest_article_first(client, create_article):
    create_article("new", published_at=datetime(2021, 1, 1, tzinfo=UTC))
    create_article("old", published_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert get_titles(client) == ["new", "old"]


def test_filters_by_category(client, create_article):
    create_article("gear", category="gear")
    create_article("column", category="column")

    assert get_titles(client, category="gear") == ["gear"]


def test_hides_a_draft(client, create_article):
    draft = create_article(status=Article.Status.DRAFT)

    assert get_titles(client) == []
    assert client.get(f"/articles/{draft.id}").status_code == 404


def test_shows_a_scheduled_article_from_its_publish_time(client, create_article, time_machine):
    time_machine.move_to(timezone.now())
    create_article("scheduled", published_at=timezone.now() + timedelta(hours=1))
    assert get_titles(client) == []

    time_machine.shift(timedelta(hours=1))

    assert get_titles(client) == ["scheduled"]


def test_returns_ten_articles_by_default(client, create_article):
    for _ in range(11):
        create_article()

    assert len(get_titles(client)) == 10


def test_continues_between_articles_with_equal_publish_times(client, create_article):
    for title in "abcd":
        create_article(title, published_at=datetime(2020, 1, 1, microsecond=5, tzinfo=UTC))

    first_page = client.get("/articles?limit=2").json()

    assert get_next_titles(client, first_page) == ["b", "a"]


def test_repeats_nothing_when_an_article_is_published_between_pages(client, create_article):
    for title in "abcd":
        create_article(title)
    first_page = client.get("/articles?limit=2").json()

    create_article("e")

    assert get_next_titles(client, first_page) == ["b", "a"]


def test_skips_nothing_when_the_previous_page_is_deleted(client, create_article):
    for title in "abcd":
        create_article(title)
    first_page = client.get("/articles?limit=2").json()

    Article.objects.filter(title__in=["c", "d"]).delete()

    assert get_next_titles(client, first_page) == ["b", "a"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("category", "news"), ("limit", "21"), ("beforePublishedAt", "today"), ("beforeId", "x")],
)
def test_names_an_invalid_parameter(client, name, value):
    response = client.get("/articles", {name: value})

    assert response.status_code == 400
    assert response.json()["message"].startswith(f"{name}:")


def test_reads_a_full_page_with_one_query(client, create_article, feed, django_assert_num_queries):
    for index in range(20):
        create_article(feed=feed, feed_entry_hash=index, image="images/cover.webp")

    with django_assert_num_queries(1):
        client.get("/articles?limit=20")


def test_repeats_a_page_without_a_query(client, db, time_machine, django_assert_num_queries):
    time_machine.move_to(timezone.now(), tick=False)
    client.get("/articles")

    with django_assert_num_queries(0):
        client.get("/articles")


def test_revalidates_with_304(client, create_article):
    create_article()
    etag = client.get("/articles")["ETag"]

    assert client.get("/articles", headers={"If-None-Match": etag}).status_code == 304


def test_returns_one_article_by_id(client, create_article):
    article = create_article("single")

    assert client.get(f"/articles/{article.id}").json()["title"] == "single"
