from django.contrib import admin
from django.db.models import URLField
from django.utils import timezone

from ads.forms import AdForm
from ads.models import Ad
from images.thumbnails import render_thumbnail


@admin.register(Ad)
class AdAdmin(admin.ModelAdmin[Ad]):
    form = AdForm
    formfield_overrides = {URLField: {"assume_scheme": "https"}}
    fieldsets = [
        (None, {"fields": ["sponsor_name", "image", "render_banner", "alt_text", "link_url"]}),
        ("掲載期間", {"fields": ["starts_on", "ends_on", "is_active"]}),
    ]
    readonly_fields = ["render_banner"]
    list_display = ["sponsor_name", "render_banner", "describe_status", "starts_on", "ends_on"]
    search_fields = ["sponsor_name", "alt_text"]
    ordering = ["-ends_on"]

    @admin.display(description="保存済みの画像")
    def render_banner(self, ad: Ad) -> str:
        return render_thumbnail(ad.image, width=320)

    @admin.display(description="状況")
    def describe_status(self, ad: Ad) -> str:
        today = timezone.localdate()
        if ad.ends_on < today:
            return "終了"
        if not ad.is_active:
            return "停止中"
        return "掲載前" if today < ad.starts_on else "掲載中"
