from typing import Any

from django.contrib import admin
from django.db.models import F, QuerySet, URLField
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils import timezone

from articles.admin.editor_views import preview_body, upload_body_image
from articles.admin.forms import ArticleForm
from articles.models import Article
from images.thumbnails import render_thumbnail

# The fields that an import updates until staff change one of them.
IMPORTED_FIELDS = {"title", "image", "body", "source_credit", "source_url"}


@admin.register(Article)
class ArticleAdmin(admin.ModelAdmin[Article]):
    form = ArticleForm
    formfield_overrides = {URLField: {"assume_scheme": "https"}}
    fieldsets = [
        (None, {"fields": ["title", "category", "image", "render_cover", "body"]}),
        ("出典", {"fields": ["source_credit", "source_url", "describe_origin"]}),
        ("公開", {"fields": ["status", "published_at"]}),
    ]
    readonly_fields = ["render_cover", "describe_origin"]
    radio_fields = {"status": admin.HORIZONTAL}
    list_display = [
        "render_cover",
        "title",
        "category",
        "describe_visibility",
        "published_at",
        "feed",
    ]
    list_display_links = ["title"]
    list_filter = ["status", "category", "feed"]
    list_select_related = ["feed"]
    search_fields = ["title", "body"]
    ordering = [F("published_at").desc(nulls_first=True), "-id"]
    actions = ["publish_articles", "unpublish_articles"]

    def get_urls(self) -> list[URLPattern]:
        require_staff = self.admin_site.admin_view
        return [
            path("preview/", require_staff(preview_body), name="articles_article_preview"),
            path("images/", require_staff(upload_body_image), name="articles_article_upload_image"),
            *super().get_urls(),
        ]

    def has_delete_permission(self, request: HttpRequest, obj: Article | None = None) -> bool:
        # The next import would publish a deleted article again; staff make it a draft instead.
        is_imported = obj is not None and obj.feed is not None and obj.feed.is_active
        return not is_imported and super().has_delete_permission(request, obj)

    def save_model(self, request: HttpRequest, obj: Article, form: Any, change: bool) -> None:
        if IMPORTED_FIELDS.intersection(form.changed_data):
            obj.is_edited_by_staff = True
        super().save_model(request, obj, form, change)

    @admin.display(description="保存済みの画像")
    def render_cover(self, article: Article) -> str:
        return render_thumbnail(article.image, width=112)

    @admin.display(description="アプリでの表示", ordering="status")
    def describe_visibility(self, article: Article) -> str:
        if article.status == Article.Status.DRAFT or article.published_at is None:
            return "下書き"
        return "公開予約" if article.published_at > timezone.now() else "公開中"

    @admin.display(description="取り込み元")
    def describe_origin(self, article: Article) -> str:
        if article.feed is None:
            return "なし（この画面で書いた記事）"
        if article.is_edited_by_staff:
            return f"{article.feed}。編集済みのため、提携先での更新は反映されません。"
        return (
            f"{article.feed}。内容を編集すると、提携先での更新は反映されなくなります。"
            "掲載をやめるときは、状態を「下書き」にします。"
        )

    @admin.action(description="選択した記事を公開する", permissions=["change"])
    def publish_articles(self, request: HttpRequest, articles: QuerySet[Article]) -> None:
        self._set_status(request, articles, Article.Status.PUBLISHED)

    @admin.action(description="選択した記事を下書きに戻す", permissions=["change"])
    def unpublish_articles(self, request: HttpRequest, articles: QuerySet[Article]) -> None:
        self._set_status(request, articles, Article.Status.DRAFT)

    def _set_status(
        self, request: HttpRequest, articles: QuerySet[Article], status: Article.Status
    ) -> None:
        for article in articles:
            article.status = status
            article.save(update_fields=["status", "published_at", "updated_at"])
            self.log_change(request, article, f"状態を「{status.label}」に変更")
        self.message_user(request, f"{len(articles)} 件の記事を「{status.label}」にしました。")
