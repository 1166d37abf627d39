import csv
import io
import re
from typing import Any

from import_export.formats.base_formats import CSV
from tablib import Dataset

from catalogue.spreadsheets.table import SpreadsheetError, build_dataset, has_header_row

DELIMITERS = ",;\t"
# Excel evaluates a cell that starts with one of these characters, in either width. Leading
# apostrophes are part of the pattern so that unescaping restores any text exactly.
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@＝＋－＠]")


class CsvFormat(CSV):  # type: ignore[misc]
    def create_dataset(self, in_stream: bytes, **kwargs: Any) -> Dataset:
        try:
            text = in_stream.decode("utf-8-sig")
        except UnicodeDecodeError as error:
            raise SpreadsheetError(
                "文字コードがUTF-8ではありません（Excelの「CSV (コンマ区切り)」はShift_JISで"
                "保存されます）。「名前を付けて保存」で「CSV UTF-8 (コンマ区切り)」か"
                "「Excel ブック (.xlsx)」を選んで保存し直してください。"
            ) from error
        reader = csv.reader(
            io.StringIO(text, newline=""),
            delimiter=_find_delimiter(text),
            skipinitialspace=True,
            strict=True,
        )
        try:
            return build_dataset([_unescape_formula(cell) for cell in row] for row in reader)
        except csv.Error as error:
            raise SpreadsheetError(
                f'{reader.line_num}行目までに、対応の取れていない引用符（"）があります。'
            ) from error

    def export_data(self, dataset: Dataset, **kwargs: Any) -> str:
        output = io.StringIO()
        writer = csv.writer(output)
        writer.writerow(dataset.headers)
        writer.writerows([_escape_formula(cell) for cell in row] for row in dataset)
        return output.getvalue()


def _find_delimiter(text: str) -> str:
    """Return the delimiter of the header row; Excel's depends on the regional settings."""
    lines = text.splitlines()
    for delimiter in DELIMITERS:
        if has_header_row(line.replace('"', "").split(delimiter) for line in lines):
            return delimiter
    return ","


def _escape_formula(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PATTERN.match(cell) else cell


def _unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if FORMULA_PATTERN.match(cell) else cell
