from typing import Any

from django import forms
from django.db import models

from catalogue.editing import delete_holes
from catalogue.models import Course, Hole
from catalogue.spreadsheets.widgets import CoordinateWidget


class CoordinateField(forms.FloatField):
    """Reads a value as the spreadsheet import does, so that a round trip changes nothing."""

    # A number input rejects full-width digits and changes its value on scrolling.
    widget = forms.TextInput(attrs={"class": "coordinate", "inputmode": "decimal"})

    def to_python(self, value: Any) -> Any:
        try:
            return CoordinateWidget().clean(value)
        except ValueError as error:
            raise forms.ValidationError(str(error)) from error


COORDINATE_OVERRIDES: dict[Any, Any] = {models.FloatField: {"form_class": CoordinateField}}


class CourseForm(forms.ModelForm[Course]):
    class Meta:
        help_texts = {
            "status": "「下書き」はアプリに表示されません。営業をやめたコースは「閉鎖」にします。",
            "name_kana": "検索と並び順に使います。",
            "name_en": "アプリを英語で使う人に表示します。",
        }


class HoleFormSet(forms.BaseInlineFormSet[Hole, Course, forms.ModelForm[Hole]]):
    def validate_unique(self) -> None:
        # Django's check ignores rows whose section is null.
        keys = set()
        for form in self.forms:
            values = getattr(form, "cleaned_data", {})
            if values.get("number") is None or values.get("DELETE"):
                continue
            key = (values.get("section"), values["number"])
            if key in keys:
                form.add_error("number", "同じ区分に同じ番号のホールがあります。")
            keys.add(key)

    def delete_existing(self, obj: Hole, commit: bool = True) -> None:
        # The form may have changed `obj` before marking it for deletion.
        delete_holes(Hole.objects.filter(pk=obj.pk))
