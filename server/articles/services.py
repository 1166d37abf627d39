from datetime import datetime

from django.db.models import QuerySet
from django.utils import timezone

from articles.models import Article


def select_published_articles() -> QuerySet[Article]:
    return Article.objects.filter(status=Article.Status.PUBLISHED, published_at__lte=timezone.now())


def select_article_page(
    *, category: str | None, limit: int, before_published_at: datetime | None, before_id: int
) -> QuerySet[Article]:
    """Page by key, not by offset, so that publishing or removing an article shifts no page."""
    articles = select_published_articles().order_by("-published_at", "-id")
    if category:
        articles = articles.filter(category=category)
    if before_published_at:
        articles = articles.filter(published_at__lte=before_published_at).exclude(
            published_at=before_published_at, id__gte=before_id
        )
    return articles[:limit]
