"""Cell converters. Each accepts a CSV string or a native XLSX value, in either character width.

django-import-export shows the message of a ValueError beside the row and the column.
"""

import re
from datetime import date, time, timedelta
from functools import cached_property
from typing import Any

from import_export.widgets import Widget
from openpyxl.cell.cell import ERROR_CODES

from catalogue.models import Course, Prefecture
from catalogue.spreadsheets.table import normalize_text
from catalogue.validation import COORDINATE_DECIMAL_PLACES, normalize_name, normalize_reading

DECIMAL_PATTERN = re.compile(r"[+-]?[0-9]{1,9}(\.[0-9]+)?")


class CellWidget(Widget):  # type: ignore[misc]
    def render(self, value: Any, obj: Any = None, **kwargs: Any) -> object:
        return "" if value is None else value


class TextWidget(CellWidget):
    def clean(self, value: object, row: Any = None, **kwargs: Any) -> str:
        if isinstance(value, date | time | timedelta):
            raise ValueError(
                "日付や時刻に変換されています。セルの表示形式を「文字列」にして入力し直してください。"
            )
        if value in ERROR_CODES:
            raise ValueError(f"数式のエラー（{value}）が入っています。")
        return "" if value is None else normalize_name(str(value))


class OptionalTextWidget(CellWidget):
    def clean(self, value: object, row: Any = None, **kwargs: Any) -> str | None:
        return TextWidget().clean(value) or None


class ReadingWidget(TextWidget):
    def clean(self, value: object, row: Any = None, **kwargs: Any) -> str:
        return normalize_reading(super().clean(value))


class CoordinateWidget(CellWidget):
    def clean(self, value: object, row: Any = None, **kwargs: Any) -> float | None:
        text = normalize_text(value)
        if not text:
            return None
        if not DECIMAL_PATTERN.fullmatch(text):
            raise ValueError(f"「{text}」は読み取れません。35.681236 の形で入力してください。")
        return round(float(text), COORDINATE_DECIMAL_PLACES)


class IntegerWidget(CellWidget):
    def clean(self, value: object, row: Any = None, **kwargs: Any) -> int | None:
        text = normalize_text(value)
        if not text:
            return None
        if not DECIMAL_PATTERN.fullmatch(text) or not float(text).is_integer():
            raise ValueError(f"「{text}」は読み取れません。整数で入力してください。")
        return int(float(text))


class StatusWidget(CellWidget):
    def clean(self, value: object, row: Any = None, **kwargs: Any) -> str | None:
        text = normalize_text(value)
        statuses_by_label = {label: status for status, label in Course.Status.choices}
        if text and text not in statuses_by_label:
            raise ValueError(
                f"「{text}」は使えません。{'、'.join(statuses_by_label)}から選んでください。"
            )
        return statuses_by_label.get(text)

    def render(self, value: str, obj: Any = None, **kwargs: Any) -> str:
        return Course.Status(value).label


class PrefectureWidget(CellWidget):
    """Accepts 東京都, 東京 and 13."""

    @cached_property
    def prefectures_by_alias(self) -> dict[str, Prefecture]:
        return {
            alias: prefecture
            for prefecture in Prefecture.objects.all()
            for alias in (
                prefecture.name,
                re.sub("[都府県]$", "", prefecture.name),
                str(prefecture.code),
                f"{prefecture.code:02}",
            )
        }

    def clean(self, value: object, row: Any = None, **kwargs: Any) -> Prefecture:
        text = normalize_text(value)
        if not text:
            raise ValueError("都道府県を入力してください。")
        if text not in self.prefectures_by_alias:
            raise ValueError(
                f"「{text}」は都道府県名ではありません。「千葉県」の形で入力してください。"
            )
        return self.prefectures_by_alias[text]

    def render(self, value: Prefecture | None, obj: Any = None, **kwargs: Any) -> str:
        return value.name if value else ""


class CourseWidget(CellWidget):
    @cached_property
    def courses_by_id(self) -> dict[str, Course]:
        return Course.objects.select_related("prefecture").in_bulk()

    def clean(self, value: object, row: Any = None, **kwargs: Any) -> Course:
        course_id = normalize_text(value)
        if not course_id:
            raise ValueError("コースIDを入力してください。")
        course = self.courses_by_id.get(course_id.lower())
        if course is None:
            raise ValueError(f"「{course_id}」というIDのコースはありません。")
        return course

    def render(self, value: Course | str | None, obj: Any = None, **kwargs: Any) -> str:
        return value.pk if isinstance(value, Course) else value or ""
