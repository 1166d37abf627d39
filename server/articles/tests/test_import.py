import httpx
import pytest

from articles.importing.services import import_feed
from articles.models import MAX_BODY_LENGTH, Article
from articles.tasks import import_feeds, import_single_feed
from articles.tests.feed_documents import create_item, create_rss


def test_publishes_an_entry_with_the_partners_credit(import_items, client):
    import_items(create_item(extra="<pubDate>Wed, 01 Jan 2020 08:00:00 +0900</pubDate>"))

    [article] = client.get("/articles?category=partner_review").json()
    assert article["title"] == "コース探訪"
    assert article["publishedAt"] == "2020-01-01T08:00:00+09:00"
    assert article["sourceCredit"] == "提携先"
    assert article["sourceUrl"] == "https://partner.test/reviews/1"


def test_changes_nothing_on_a_repeated_import(import_items):
    import_items(create_item())
    expected_rows = list(Article.objects.values())

    import_items(create_item())

    assert list(Article.objects.values()) == expected_rows


def test_applies_the_partners_correction(import_items):
    import_items(create_item(body="誤り"))

    import_items(create_item(body="訂正"))

    assert Article.objects.get().body == "訂正"


def test_never_overwrites_a_staff_edit(import_items):
    import_items(create_item())
    Article.objects.update(body="編集済み", is_edited_by_staff=True)

    import_items(create_item(body="訂正"))

    assert Article.objects.get().body == "編集済み"


def test_does_not_republish_an_article_that_staff_withdrew(import_items):
    import_items(create_item())
    Article.objects.update(status=Article.Status.DRAFT)

    import_items(create_item(body="訂正"))

    assert Article.objects.get().status == Article.Status.DRAFT


def test_keeps_an_article_that_left_the_feed(import_items):
    import_items(create_item())

    import_items()

    assert Article.objects.count() == 1


def test_imports_drafts_when_the_feed_needs_review(feed, import_items):
    feed.publishes_immediately = False

    import_items(create_item())

    assert Article.objects.get().status == Article.Status.DRAFT


@pytest.mark.parametrize(
    "body", ["", "あ" * (MAX_BODY_LENGTH + 1), "<div>" * 3000 + "a"], ids=["empty", "long", "deep"]
)
def test_reports_an_unusable_entry_and_imports_the_others(feed, import_items, body):
    import_items(create_item("1", "unusable", body), create_item("2", "usable"))

    assert Article.objects.get().title == "usable"
    assert "「unusable」は取り込めません" in feed.last_result


@pytest.mark.parametrize(
    ("reply", "expected_result"),
    [
        (httpx.Response(500), "HTTP 500"),
        (httpx.Response(301, headers={"Location": "https://partner.test/new"}), "転送"),
        (httpx.Response(200, content=create_rss(create_item(body="途中"))[:-50]), "壊れて"),
        (httpx.ReadTimeout("timeout"), "時間内"),
    ],
    ids=["error", "redirect", "truncated", "timeout"],
)
def test_loses_nothing_when_the_feed_breaks(feed, import_items, http_mock, reply, expected_result):
    import_items(create_item())
    expected_rows = list(Article.objects.values())
    http_mock.get(feed.url).side_effect = [reply]

    import_feed(feed)

    feed.refresh_from_db()
    assert list(Article.objects.values()) == expected_rows
    assert expected_result in feed.last_result


def test_waits_after_a_rate_limit(feed, http_mock):
    route = http_mock.get(feed.url).respond(429)

    import_feed(feed)
    import_feed(feed)

    assert route.call_count == 1


@pytest.mark.parametrize(("is_active", "expected_count"), [(True, 1), (False, 0)])
def test_the_job_imports_only_active_feeds(feed, http_mock, monkeypatch, is_active, expected_count):
    monkeypatch.setattr(import_single_feed, "delay", import_single_feed)
    http_mock.get(feed.url).respond(content=create_rss(create_item()))
    feed.is_active = is_active
    feed.save()

    import_feeds()

    assert Article.objects.count() == expected_count


def test_reports_a_failing_feed_in_health_until_it_is_paused(feed, http_mock, client):
    http_mock.get(feed.url).respond(500)
    import_feed(feed)
    assert f"feed:{feed.id}" in client.get("/health").text

    feed.is_active = False
    feed.save()
    import_feeds()

    assert f"feed:{feed.id}" not in client.get("/health").text
