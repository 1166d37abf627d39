from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from catalogue.admin.base import CatalogueAdmin
from catalogue.admin.forms import COORDINATE_OVERRIDES, HoleFormSet
from catalogue.editing import delete_holes
from catalogue.geography import measure_distance_m
from catalogue.models import Course, Hole
from catalogue.spreadsheets.resources import HoleResource

METERS_PER_YARD = 0.9144


class HoleInline(admin.TabularInline[Hole, Course]):
    model = Hole
    formset = HoleFormSet
    formfield_overrides = COORDINATE_OVERRIDES
    ordering = ("section", "number")
    extra = 0


@admin.register(Hole)
class HoleAdmin(CatalogueAdmin[Hole]):
    resource_classes = (HoleResource,)
    list_display = ("course", "section", "number", "par", "get_length")
    list_display_links = ("course", "number")
    list_filter = ("course__prefecture",)
    search_fields = ("course__id", "course__name", "course__name_kana")
    search_help_text = "コース名、よみがな、コースIDで検索できます。"
    ordering = ("course", "section", "number")
    autocomplete_fields = ("course",)
    fields = (
        *("course", "section", "number", "par"),
        *(("tee_lat", "tee_lon"), ("green_lat", "green_lon")),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Hole]:
        holes: QuerySet[Hole] = super().get_queryset(request)
        return holes.select_related("course")

    @admin.display(description="直線距離")
    def get_length(self, hole: Hole) -> str:
        return f"{measure_distance_m(hole.tee, hole.green) / METERS_PER_YARD:.0f}ヤード"

    def delete_model(self, request: HttpRequest, obj: Hole) -> None:
        delete_holes(Hole.objects.filter(pk=obj.pk))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Hole]) -> None:
        delete_holes(queryset)
