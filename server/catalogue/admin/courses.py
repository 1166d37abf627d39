from typing import Any

from django.contrib import admin, messages
from django.core.exceptions import ValidationError
from django.db.models import Count, QuerySet
from django.http import HttpRequest
from django.template.loader import render_to_string

from catalogue.admin.base import CatalogueAdmin
from catalogue.admin.filters import MissingDataFilter, StatusFilter
from catalogue.admin.forms import CourseForm
from catalogue.admin.holes import HoleInline
from catalogue.models import Course
from catalogue.spreadsheets.resources import CourseResource
from catalogue.validation import normalize_reading
from operations.badges import render_badge


@admin.register(Course)
class CourseAdmin(CatalogueAdmin[Course]):
    form = CourseForm
    inlines = (HoleInline,)
    resource_classes = (CourseResource,)
    actions = ("publish_courses", "close_courses", "reject_drafts")
    list_display = ("name", "id", "prefecture", "get_hole_count", "get_entrance", "get_status")
    list_filter = (StatusFilter, MissingDataFilter, "prefecture")
    search_fields = ("id", "name", "name_kana", "name_en", "address")
    search_help_text = "コース名、よみがな、英語名、住所、コースIDで検索できます。"
    ordering = ("prefecture", "name_kana", "id")
    readonly_fields = ("id", "get_map_links")
    fieldsets = (
        (
            None,
            {"fields": ("id", "status", "name", "name_kana", "name_en", "prefecture", "address")},
        ),
        (
            "位置",
            {
                "description": "天気予報はコースの中心、ルート案内は入口の位置を使います。"
                "地図でコピーした「35.681236, 139.767125」を"
                "緯度の欄に貼り付けると、経度も入ります。",
                "fields": (("lat", "lon"), ("entrance_lat", "entrance_lon"), "get_map_links"),
            },
        ),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Course]:
        courses = Course.objects.select_related("prefecture").annotate(hole_count=Count("holes"))
        return courses.order_by(*self.ordering)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Course], search_term: str
    ) -> tuple[QuerySet[Course], bool]:
        matches, may_have_duplicates = super().get_search_results(request, queryset, search_term)
        if reading := normalize_reading(search_term):
            matches |= queryset.filter(name_kana__contains=reading)
        return matches, may_have_duplicates

    def has_delete_permission(self, request: HttpRequest, obj: Course | None = None) -> bool:
        # Bookmarks on phones refer to courses, so a course is closed instead.
        return False

    @admin.display(description="ホール数", ordering="hole_count")
    def get_hole_count(self, course: Any) -> str:
        return str(course.hole_count or "なし")

    @admin.display(description="入口", ordering="entrance_lat")
    def get_entrance(self, course: Course) -> str:
        return "なし" if course.entrance_lat is None else "あり"

    @admin.display(description="状態", ordering="status")
    def get_status(self, course: Course) -> str:
        label = course.get_status_display()
        if not course.is_draft:
            return render_badge(label, "neutral" if course.is_closed else "success")
        if course.is_rejected:
            return render_badge("見送り", "neutral")
        return render_badge(label, "warning")

    @admin.display(description="地図で確認")
    def get_map_links(self, course: Course) -> str:
        if course.lat is None or course.lon is None:
            return "保存すると表示されます。"
        return render_to_string("admin/catalogue/map_links.html", {"course": course})

    @admin.action(description="選択したコースを公開する", permissions=["change"])
    def publish_courses(self, request: HttpRequest, queryset: QuerySet[Course]) -> None:
        self._change_statuses(request, queryset, Course.Status.PUBLISHED)

    @admin.action(description="選択した公開中のコースを閉鎖する", permissions=["change"])
    def close_courses(self, request: HttpRequest, queryset: QuerySet[Course]) -> None:
        # The app lists closed courses, so closing a draft would publish it.
        published_courses = queryset.filter(status=Course.Status.PUBLISHED)
        self._change_statuses(request, published_courses, Course.Status.CLOSED)

    @admin.action(description="選択した下書きの掲載を見送る", permissions=["change"])
    def reject_drafts(self, request: HttpRequest, queryset: QuerySet[Course]) -> None:
        draft_count = queryset.filter(status=Course.Status.DRAFT).update(is_rejected=True)
        self.message_user(request, f"{draft_count}件の下書きを「見送り」にしました。")

    def _change_statuses(
        self, request: HttpRequest, courses: QuerySet[Course], status: Course.Status
    ) -> None:
        changed_count = 0
        for course in courses.exclude(status=status):
            course.status = status
            try:
                course.full_clean()
            except ValidationError as error:
                self.message_user(request, f"{course}：{''.join(error.messages)}", messages.ERROR)
                continue
            course.save()
            self.log_change(request, course, f"状態を「{status.label}」に変更しました。")
            changed_count += 1
        level = messages.SUCCESS if changed_count else messages.WARNING
        self.message_user(request, f"{changed_count}件を「{status.label}」にしました。", level)
