from collections.abc import Hashable
from functools import cached_property
from typing import Any

from django.core.exceptions import ValidationError
from import_export.fields import Field
from import_export.resources import ModelResource
from import_export.results import Result
from tablib import Dataset

from catalogue.models import Course, Hole
from catalogue.spreadsheets.table import (
    COURSE_ID_COLUMN,
    ROW_NUMBER_COLUMN,
    SpreadsheetError,
    normalize_text,
)
from catalogue.spreadsheets.widgets import (
    CoordinateWidget,
    CourseWidget,
    IntegerWidget,
    OptionalTextWidget,
    PrefectureWidget,
    ReadingWidget,
    StatusWidget,
    TextWidget,
)

NOTE_COLUMNS = frozenset({"メモ", "備考"})

Row = dict[str, Any]


class CatalogueResource(ModelResource):  # type: ignore[misc]
    """An absent column keeps its stored values; a blank cell clears its value."""

    required_columns: tuple[str, ...] = (COURSE_ID_COLUMN,)

    class Meta:
        clean_model_instances = True
        skip_unchanged = True
        report_skipped = False
        use_transactions = True

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.row_numbers_by_key: dict[Hashable, int] = {}

    def before_import(self, dataset: Dataset, **kwargs: Any) -> None:
        known_columns = self.get_diff_headers()
        for column in dataset.headers:
            if column not in {*known_columns, *NOTE_COLUMNS, ROW_NUMBER_COLUMN}:
                raise SpreadsheetError(
                    f"「{column}」という列は取り込めません。見出しを直すか、列を削除してください。"
                    f"使える見出し：{'、'.join(known_columns)}"
                )
        for column in self.required_columns:
            if column not in dataset.headers:
                raise SpreadsheetError(f"「{column}」の列がありません。")

    def handle_import_error(self, result: Result, error: Exception, *args: Any) -> None:
        # The library would go on to import the rows of a file whose header is wrong.
        raise error

    def after_import(self, dataset: Dataset, result: Result, **kwargs: Any) -> None:
        row_numbers = dataset[ROW_NUMBER_COLUMN]
        column_names = {name: field.column_name for name, field in self.fields.items()}
        for row in result.invalid_rows:
            row.number = row_numbers[row.number - 1]
            row.error_dict = {
                column_names.get(name, name): [_describe_cell_error(error) for error in errors]
                for name, errors in row.error.update_error_dict({}).items()
            }
        for row in result.error_rows:
            row.number = row_numbers[row.number - 1]

    def clean_cell(self, field_name: str, row: Row) -> Any:
        field = self.fields[field_name]
        try:
            return field.widget.clean(row.get(field.column_name))
        except ValueError as error:
            raise ValidationError({field_name: str(error)}) from error

    def register_key(self, key: Hashable, row: Row) -> None:
        """Raise ValidationError if an earlier row of the file has `key`."""
        first_row_number = self.row_numbers_by_key.setdefault(key, row[ROW_NUMBER_COLUMN])
        if first_row_number != row[ROW_NUMBER_COLUMN]:
            raise ValidationError(f"{first_row_number}行目と重複しています。")


def _describe_cell_error(error: ValidationError) -> str:
    # Django's messages for these codes speak of fields and NULL.
    return "空欄にできません。" if error.code in ("null", "blank") else "".join(error.messages)


class CourseResource(CatalogueResource):
    id = Field("id", COURSE_ID_COLUMN, CourseWidget(), readonly=True)
    name = Field("name", "コース名", TextWidget())
    name_kana = Field("name_kana", "よみがな", ReadingWidget())
    name_en = Field("name_en", "英語名", TextWidget())
    prefecture = Field("prefecture", "都道府県", PrefectureWidget())
    address = Field("address", "住所", OptionalTextWidget())
    lat = Field("lat", "緯度", CoordinateWidget())
    lon = Field("lon", "経度", CoordinateWidget())
    entrance_lat = Field("entrance_lat", "入口緯度", CoordinateWidget())
    entrance_lon = Field("entrance_lon", "入口経度", CoordinateWidget())
    status = Field("status", "状態", StatusWidget(), saves_null_values=False)

    class Meta:
        model = Course
        fields = (
            *("id", "name", "name_kana", "name_en", "prefecture", "address"),
            *("lat", "lon", "entrance_lat", "entrance_lon", "status"),
        )

    def get_instance(self, instance_loader: Any, row: Row) -> Course | None:
        if row[COURSE_ID_COLUMN] is None:
            return None
        try:
            course: Course = self.fields["id"].widget.clean(row[COURSE_ID_COLUMN])
        except ValueError as error:
            message = f"{error}新しいコースは、この欄を空にしてください。"
            raise ValidationError({"id": message}) from error
        self.register_key(course.pk, row)
        return course


class HoleResource(CatalogueResource):
    required_columns = (COURSE_ID_COLUMN, "区分", "ホール番号")

    course = Field("course", COURSE_ID_COLUMN, CourseWidget())
    course_name = Field("course__name", "コース名", TextWidget(), readonly=True)
    section = Field("section", "区分", OptionalTextWidget())
    number = Field("number", "ホール番号", IntegerWidget())
    par = Field("par", "パー", IntegerWidget())
    tee_lat = Field("tee_lat", "ティー緯度", CoordinateWidget())
    tee_lon = Field("tee_lon", "ティー経度", CoordinateWidget())
    green_lat = Field("green_lat", "グリーン緯度", CoordinateWidget())
    green_lon = Field("green_lon", "グリーン経度", CoordinateWidget())

    class Meta:
        model = Hole
        import_id_fields = ("course", "section", "number")
        fields = (
            *("course", "course_name", "section", "number", "par"),
            *("tee_lat", "tee_lon", "green_lat", "green_lon"),
        )

    def get_instance(self, instance_loader: Any, row: Row) -> Hole | None:
        course, section, number = (
            self.clean_cell(field_name, row) for field_name in self.get_import_id_fields()
        )
        # Excel's fill handle increments an ID, which would move holes to the next course.
        course_name = normalize_text(self.clean_cell("course_name", row))
        if course_name and course_name != normalize_text(course.name):
            message = f"{course.pk} は「{course.name}」です。コースIDとコース名を確認してください。"
            raise ValidationError({"course_name": message})
        self.register_key((course.pk, section, number), row)
        hole = self.holes_by_key.get((course.pk, section, number))
        if hole:
            hole.course = course
        return hole

    @cached_property
    def holes_by_key(self) -> dict[tuple[str, str | None, int], Hole]:
        return {(hole.course_id, hole.section, hole.number): hole for hole in Hole.objects.all()}
