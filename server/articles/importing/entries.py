"""Creates or updates the article of one feed entry."""

import re
from hashlib import sha256
from typing import Any

from django.utils import timezone
from django.utils.text import Truncator

from articles.importing.html import convert_html_to_markdown
from articles.importing.images import FeedImageCopier
from articles.importing.report import ImportReport
from articles.models import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, MAX_URL_LENGTH, Article, Feed
from sources.feeds import FeedEntry

MAX_BODY_HTML_LENGTH = 300_000
MAX_IMAGES_PER_ARTICLE = 30


class EntryError(Exception):
    """The entry cannot become an article. The message is for staff."""


def import_entry(
    feed: Feed, entry: FeedEntry, copier: FeedImageCopier, report: ImportReport
) -> None:
    entry_hash = sha256(entry.id.encode()).hexdigest()
    article = Article.objects.filter(feed=feed, feed_entry_hash=entry_hash).first()
    if article and article.is_edited_by_staff:
        return

    content = _build_content(feed, entry, copier, article.copied_images if article else {})
    if article is None:
        Article.objects.create(
            feed=feed,
            feed_entry_hash=entry_hash,
            category=feed.category,
            status=Article.Status.PUBLISHED if feed.publishes_immediately else Article.Status.DRAFT,
            published_at=entry.published_at,
            **content,
        )
        report.created_count += 1
        return

    content["image"] = content["image"] or article.image.name
    if any(getattr(article, name) != value for name, value in content.items()):
        # The filter repeats the check, because staff may have saved during the downloads.
        unedited_article = Article.objects.filter(id=article.id, is_edited_by_staff=False)
        report.updated_count += unedited_article.update(**content, updated_at=timezone.now())


def _build_content(
    feed: Feed, entry: FeedEntry, copier: FeedImageCopier, known_images: dict[str, str]
) -> dict[str, Any]:
    if not entry.title:
        raise EntryError("タイトルがありません。")
    if len(entry.body_html) > MAX_BODY_HTML_LENGTH:
        raise EntryError("本文が長すぎます。")

    copied_images: dict[str, str] = {}

    def resolve_image(url: str) -> str | None:
        is_within_limit = len(copied_images) < MAX_IMAGES_PER_ARTICLE
        if is_within_limit and (name := known_images.get(url) or copier.copy_image(url)):
            copied_images[url] = name
        return copied_images.get(url)

    if entry.image_url:
        resolve_image(entry.image_url)
    try:
        body = convert_html_to_markdown(entry.body_html, entry.url or feed.url, resolve_image)
    except RecursionError:
        raise EntryError("本文の HTML の入れ子が深すぎます。") from None
    if not body:
        raise EntryError("本文がありません。")
    if len(body) > MAX_BODY_LENGTH:
        raise EntryError(f"本文が {MAX_BODY_LENGTH:,} 文字を超えています。")

    cover_name = next(iter(copied_images.values()), "")
    return {
        "title": Truncator(entry.title).chars(MAX_TITLE_LENGTH, truncate="…"),
        "image": cover_name,
        "body": _remove_leading_image(body, cover_name),
        "source_credit": feed.name,
        "source_url": entry.url if len(entry.url) <= MAX_URL_LENGTH else "",
        "copied_images": copied_images,
    }


def _remove_leading_image(body: str, name: str) -> str:
    """The reader already shows the cover directly above the body."""
    return re.sub(rf"\A!\[[^\]]*\]\({re.escape(name)}\)\s*(?=\S)", "", body)
