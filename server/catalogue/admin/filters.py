from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from catalogue.models import Course

COMPLETE_HOLE_COUNT = 9


class ConditionFilter(admin.SimpleListFilter):
    # The label and the condition of each query parameter value.
    options: dict[str, tuple[str, Q]]

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(value, label) for value, (label, _) in self.options.items()]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        option = self.options.get(self.value() or "")
        return queryset.filter(option[1]) if option else queryset


class StatusFilter(ConditionFilter):
    title = "状態"
    parameter_name = "state"
    options = {
        "published": ("公開", Q(status=Course.Status.PUBLISHED)),
        "draft": ("下書き（確認待ち）", Q(status=Course.Status.DRAFT, is_rejected=False)),
        "rejected": ("見送り", Q(status=Course.Status.DRAFT, is_rejected=True)),
        "closed": ("閉鎖", Q(status=Course.Status.CLOSED)),
    }


class MissingDataFilter(ConditionFilter):
    title = "足りない情報"
    parameter_name = "missing"
    options = {
        "holes": ("ホールなし", Q(hole_count=0)),
        "some_holes": ("ホールが9つ未満", Q(hole_count__gt=0, hole_count__lt=COMPLETE_HOLE_COUNT)),
        "entrance": ("入口なし", Q(entrance_lat=None)),
        "address": ("住所なし", Q(address=None)),
        "names": ("よみがな・英語名なし", Q(name_kana="") | Q(name_en="")),
    }
