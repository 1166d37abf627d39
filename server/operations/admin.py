from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse

from operations.badges import render_badge
from operations.models import ComponentStatus

admin.site.index_title = "メニュー"
admin.site.site_url = None


@admin.register(ComponentStatus)
class ComponentStatusAdmin(admin.ModelAdmin[ComponentStatus]):
    """Read-only, but a row can be deleted once its feed or source is no longer used."""

    list_display = ("get_label", "get_state", "last_success_at", "last_failure_at", "last_error")
    list_display_links = None
    fields = list_display

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        return super().changelist_view(request, {"title": "稼働状況", **(extra_context or {})})

    @admin.display(description="処理")
    def get_label(self, status: ComponentStatus) -> str:
        return str(status)

    @admin.display(description="状態")
    def get_state(self, status: ComponentStatus) -> str:
        if status.has_outage:
            return render_badge("障害", "error")
        if status.failure_count:
            return render_badge("再試行中", "warning")
        return render_badge("正常", "success")

    def has_view_permission(self, request: HttpRequest, obj: object = None) -> bool:
        # Every staff member receives the alert mails, which refer to this page.
        return request.user.is_staff

    def has_module_permission(self, request: HttpRequest) -> bool:
        return request.user.is_staff

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False
