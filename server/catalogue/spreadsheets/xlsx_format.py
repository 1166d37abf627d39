import io
import re
from contextlib import closing
from typing import Any
from zipfile import ZipFile

from import_export.formats.base_formats import XLSX
from openpyxl import Workbook, load_workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, TYPE_STRING
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from tablib import Dataset

from catalogue.spreadsheets.table import SpreadsheetError, build_dataset, has_header_row

MAX_UNCOMPRESSED_BYTES = 20 * 1024 * 1024
MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]+(\d+):[A-Z]+(\d+))"')


class XlsxFormat(XLSX):  # type: ignore[misc]
    def create_dataset(self, in_stream: bytes) -> Dataset:
        _validate_archive(in_stream)
        workbook = load_workbook(io.BytesIO(in_stream), read_only=True, data_only=True)
        with closing(workbook):
            for sheet in workbook.worksheets:
                # Some programs store a wrong used range, which would truncate the rows.
                sheet.reset_dimensions()
            sheets = [sheet for sheet in workbook.worksheets if has_header_row(sheet.values)]
            if len(sheets) > 1:
                titles = "、".join(sheet.title for sheet in sheets)
                raise SpreadsheetError(
                    f"データのあるシートが複数あります（{titles}）。1つだけ残してください。"
                )
            return build_dataset(sheets[0].values if sheets else [])

    def export_data(self, dataset: Dataset, **kwargs: Any) -> bytes:
        workbook = Workbook()
        sheet = workbook.worksheets[0]
        for row_number, row in enumerate([dataset.headers, *dataset], start=1):
            for column_number, value in enumerate(row, start=1):
                cell = sheet.cell(row_number, column_number)
                if isinstance(value, str):
                    cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
                    # openpyxl types a string that starts with "=" as a formula. The text format
                    # also keeps Excel from converting the cell when it is edited.
                    cell.data_type = TYPE_STRING
                    cell.number_format = FORMAT_TEXT
                else:
                    cell.value = value
        for column_number, column in enumerate(sheet.iter_cols(), start=1):
            column[0].font = Font(bold=True)
            byte_length = max(len(str(cell.value).encode()) for cell in column)
            width = min(max(byte_length * 0.7 + 3, 13), 40)
            sheet.column_dimensions[get_column_letter(column_number)].width = width
        sheet.freeze_panes = "C2"
        output = io.BytesIO()
        workbook.save(output)
        return output.getvalue()


def _validate_archive(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(
                "ブックの内容が大きすぎます。不要なシートや行を削除するか、ファイルを分けてください。"
            )
        # The lower cells of a merged range read as blank, which would clear their values.
        # openpyxl's read-only mode does not report merged ranges.
        for name in archive.namelist():
            if not name.startswith("xl/worksheets/"):
                continue
            for cell_range, first_row, last_row in MERGED_RANGE_PATTERN.findall(archive.read(name)):
                if first_row != last_row:
                    raise SpreadsheetError(
                        f"セル {cell_range.decode()} が結合されています。"
                        "結合を解除して、各行に値を入力してください。"
                    )
