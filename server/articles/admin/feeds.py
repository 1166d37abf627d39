from django.conf import settings
from django.contrib import admin, messages
from django.db.models import QuerySet, URLField
from django.http import HttpRequest
from django.template.defaultfilters import linebreaksbr
from kombu.exceptions import OperationalError

from articles.models import Feed
from articles.tasks import import_single_feed

STATUS_FIELDS = ["describe_status", "last_checked_at", "last_success_at", "render_last_result"]


@admin.register(Feed)
class FeedAdmin(admin.ModelAdmin[Feed]):
    formfield_overrides = {URLField: {"assume_scheme": "https"}}
    fieldsets = [
        (None, {"fields": ["name", "url", "category", "allowed_image_hosts"]}),
        ("取り込み", {"fields": ["publishes_immediately", "is_active", *STATUS_FIELDS]}),
    ]
    readonly_fields = STATUS_FIELDS
    list_display = ["id", "name", *STATUS_FIELDS]
    list_display_links = ["name"]
    actions = ["import_now"]

    @admin.display(description="状況")
    def describe_status(self, feed: Feed) -> str:
        if not feed.is_active:
            return "停止中"
        if feed.last_checked_at is None:
            return "取り込み待ち（30分以内）"
        return "正常" if feed.last_success_at == feed.last_checked_at else "エラー"

    @admin.display(description="最後の結果")
    def render_last_result(self, feed: Feed) -> str:
        return linebreaksbr(feed.last_result or "—")

    @admin.action(description="選択したフィードを今すぐ取り込む", permissions=["change"])
    def import_now(self, request: HttpRequest, feeds: QuerySet[Feed]) -> None:
        # Without Redis, which only development allows, no worker would receive the task.
        start_import = import_single_feed.delay if settings.REDIS_URL else import_single_feed
        try:
            for feed in feeds:
                start_import(feed.id)
        except OperationalError:
            message = "取り込みを始められませんでした。しばらくしてからもう一度お試しください。"
            self.message_user(request, message, messages.ERROR)
            return
        self.message_user(
            request, "取り込みを始めました。結果は、この画面を開き直すと表示されます。"
        )
