"""Adapts django-import-export's admin views to the catalogue."""

from pathlib import PurePath
from typing import Any

from django import forms
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from import_export.admin import ImportExportMixin
from import_export.forms import ExportForm, ImportForm
from import_export.results import Result
from import_export.tmp_storages import CacheStorage

from catalogue.publication import track_published_changes
from catalogue.spreadsheets.csv_format import CsvFormat
from catalogue.spreadsheets.table import MAX_ROW_COUNT, SpreadsheetError
from catalogue.spreadsheets.xlsx_format import XlsxFormat

MAX_FILE_SIZE_MB = 2
FORMATS = (XlsxFormat, CsvFormat)
FORMAT_LABELS = ("Excel ブック (.xlsx)", "CSV UTF-8 (.csv)")


class SpreadsheetImportForm(ImportForm):  # type: ignore[misc]
    """Takes the format from the file name's extension."""

    import_file = forms.FileField(
        label="ファイル",
        help_text=f"{'、'.join(FORMAT_LABELS)}。{MAX_FILE_SIZE_MB}MB、{MAX_ROW_COUNT:,}行まで。",
        widget=forms.FileInput(attrs={"accept": ".xlsx,.csv"}),
    )
    format = forms.ChoiceField(required=False)

    def clean(self) -> None:
        upload = self.cleaned_data.get("import_file")
        if upload is None:
            return
        extensions = [f".{file_format().get_extension()}" for file_format in FORMATS]
        extension = PurePath(upload.name).suffix.lower()
        if extension not in extensions:
            self.add_error("import_file", f"{'か'.join(FORMAT_LABELS)}で保存してください。")
        elif upload.size > MAX_FILE_SIZE_MB * 1024 * 1024:
            message = f"ファイルが{MAX_FILE_SIZE_MB}MBを超えています。ファイルを分けてください。"
            self.add_error("import_file", message)
        else:
            self.cleaned_data["format"] = extensions.index(extension)


class SpreadsheetExportForm(ExportForm):  # type: ignore[misc]
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["format"].label = "ファイル形式"
        self.fields["format"].choices = list(enumerate(FORMAT_LABELS))


class UploadStorage(CacheStorage):  # type: ignore[misc]
    """Holds the upload between the preview and the confirmation, for any web process."""

    def read(self) -> bytes:
        content: bytes | None = super().read()
        if content is None:
            raise SpreadsheetError(
                "このファイルは取り込み済みか、期限切れです。もう一度選んでください。"
            )
        return content


class SpreadsheetMixin(ImportExportMixin):  # type: ignore[misc]
    formats = import_formats = export_formats = FORMATS
    import_form_class = SpreadsheetImportForm
    export_form_class = SpreadsheetExportForm
    import_template_name = "admin/catalogue/import.html"
    export_template_name = "admin/catalogue/export.html"
    tmp_storage_class = UploadStorage
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    to_encoding = "utf-8-sig"

    def has_import_permission(self, request: HttpRequest) -> bool:
        return bool(self.has_add_permission(request) and self.has_change_permission(request))

    def has_export_permission(self, request: HttpRequest) -> bool:
        return bool(self.has_view_permission(request))

    def import_action(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        try:
            response: HttpResponse = super().import_action(request, **kwargs)
        except SpreadsheetError as error:
            return self._reject_import(request, error)
        return response

    def process_import(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        try:
            with track_published_changes():
                response: HttpResponse = super().process_import(request, **kwargs)
        except SpreadsheetError as error:
            return self._reject_import(request, error)
        return response

    def process_result(self, result: Result, request: HttpRequest) -> HttpResponse:
        # The library would commit the valid rows. The exception rolls back process_import.
        if result.has_errors() or result.has_validation_errors():
            raise SpreadsheetError(
                "確認のあとでデータが変わったため、何も取り込んでいません。"
                "もう一度ファイルを選んでください。"
            )
        response: HttpResponse = super().process_result(result, request)
        return response

    def add_success_message(self, result: Result, request: HttpRequest) -> None:
        totals = result.totals
        messages.success(request, f"{totals['new']}件を追加、{totals['update']}件を変更しました。")

    def add_data_read_fail_error_to_form(self, form: forms.Form, error: Exception) -> None:
        message = (
            str(error)
            if isinstance(error, SpreadsheetError)
            else "ファイルを開けません。パスワードなしの .xlsx で保存し直してください。"
        )
        form.add_error("import_file", message)

    def get_export_filename(self, request: HttpRequest, queryset: Any, file_format: Any) -> str:
        name = f"{self.opts.model_name}s-{timezone.localdate()}"
        return f"{name}.{file_format.get_extension()}"

    def _reject_import(self, request: HttpRequest, error: SpreadsheetError) -> HttpResponse:
        messages.error(request, str(error))
        return redirect(f"admin:catalogue_{self.opts.model_name}_import")
