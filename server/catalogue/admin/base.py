from collections.abc import Callable
from typing import Any, TypeVar

from django.contrib import admin
from django.db import models
from django.http import HttpRequest

from catalogue.admin.forms import COORDINATE_OVERRIDES
from catalogue.admin.spreadsheets import SpreadsheetMixin
from catalogue.publication import track_published_changes

ModelT = TypeVar("ModelT", bound=models.Model)


class CatalogueAdmin(SpreadsheetMixin, admin.ModelAdmin[ModelT]):
    """Tracks whole views, so that no form, inline or action can bypass the catalogue version."""

    formfield_overrides = COORDINATE_OVERRIDES
    list_per_page = 50

    class Media:
        css = {"all": ["catalogue/admin.css"]}
        js = ["catalogue/coordinates.js"]

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        return _call_tracked(super().changeform_view, request, *args, **kwargs)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        context = {"title": f"{self.opts.verbose_name}一覧", **(extra_context or {})}
        return _call_tracked(super().changelist_view, request, context)

    def delete_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        return _call_tracked(super().delete_view, request, *args, **kwargs)


def _call_tracked(view: Callable[..., Any], request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
    if request.method != "POST":
        return view(request, *args, **kwargs)
    with track_published_changes():
        return view(request, *args, **kwargs)
