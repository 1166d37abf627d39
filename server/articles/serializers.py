from typing import Any

from django.db.models import BigIntegerField
from rest_framework import serializers

from articles.markdown import prepare_markdown
from articles.models import Article, Category
from images.services import build_image_url

DEFAULT_PAGE_SIZE = 10
MAX_PAGE_SIZE = 20


class ArticleQuerySerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(Category.values, required=False)
    limit = serializers.IntegerField(
        min_value=1,
        max_value=MAX_PAGE_SIZE,
        default=DEFAULT_PAGE_SIZE,
        help_text="A shorter page is the last one.",
    )
    beforePublishedAt = serializers.DateTimeField(
        required=False, help_text="`publishedAt` of the previous page's last article."
    )
    beforeId = serializers.IntegerField(
        min_value=0,
        max_value=BigIntegerField.MAX_BIGINT,
        default=0,
        help_text="`id` of the same article; it orders articles with equal `publishedAt`.",
    )


class ArticleSerializer(serializers.Serializer[Any]):
    """A published article."""

    id = serializers.CharField()
    title = serializers.CharField()
    category = serializers.ChoiceField(Category.values)
    publishedAt = serializers.DateTimeField(source="published_at")
    imageUrl = serializers.SerializerMethodField("get_image_url")
    bodyMarkdown = serializers.SerializerMethodField("get_body_markdown")
    sourceCredit = serializers.CharField(source="source_credit")
    sourceUrl = serializers.SerializerMethodField("get_source_url")

    def get_image_url(self, article: Article) -> str | None:
        name = article.image.name
        return build_image_url(name, self.context["request"]) if name else None

    def get_body_markdown(self, article: Article) -> str:
        return prepare_markdown(article.body, self.context["request"])

    def get_source_url(self, article: Article) -> str | None:
        return article.source_url or None
