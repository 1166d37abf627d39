"""Builds a dataset from the rows of a worksheet or a CSV file."""

import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice

from openpyxl.utils import get_column_letter
from tablib import Dataset

MAX_ROW_COUNT = 5000
MAX_TITLE_ROW_COUNT = 20
COURSE_ID_COLUMN = "コースID"
# Added to every dataset, so that an error can name the row that Excel shows.
ROW_NUMBER_COLUMN = "__row_number__"

Row = Sequence[object]


class SpreadsheetError(Exception):
    """The file as a whole cannot be imported. The message is shown to staff."""


def normalize_text(value: object) -> str:
    return "" if value is None else unicodedata.normalize("NFKC", str(value)).strip()


def normalize_header(value: object) -> str:
    return "".join(normalize_text(value).split()).upper()


def is_header_row(row: Row) -> bool:
    return COURSE_ID_COLUMN in map(normalize_header, row)


def has_header_row(rows: Iterable[Row]) -> bool:
    return any(map(is_header_row, islice(rows, MAX_TITLE_ROW_COUNT + 1)))


def build_dataset(rows: Iterable[Row]) -> Dataset:
    """Skip the rows above the header row, blank rows and blank columns."""
    numbered_rows = enumerate(rows, start=1)
    column_names = _read_header(numbered_rows)
    dataset = Dataset(headers=[ROW_NUMBER_COLUMN, *column_names.values()])
    for row_number, row in numbered_rows:
        cells = {index: cell for index, cell in enumerate(row) if normalize_text(cell)}
        if not cells:
            continue
        if unnamed_indexes := cells.keys() - column_names.keys():
            column_letter = get_column_letter(min(unnamed_indexes) + 1)
            raise SpreadsheetError(
                f"{row_number}行目の{column_letter}列に値がありますが、"
                "この列には見出しがありません。値がずれていないか確認してください。"
            )
        if len(dataset) == MAX_ROW_COUNT:
            raise SpreadsheetError(
                f"一度に取り込めるのは{MAX_ROW_COUNT:,}行までです。ファイルを分けてください。"
            )
        dataset.append([row_number, *(cells.get(index) for index in column_names)])
    if not dataset:
        raise SpreadsheetError("見出しの下にデータの行がありません。")
    return dataset


def _read_header(numbered_rows: Iterator[tuple[int, Row]]) -> dict[int, str]:
    """Consume `numbered_rows` through the header row and return its names by column index."""
    for _, row in islice(numbered_rows, MAX_TITLE_ROW_COUNT + 1):
        if not is_header_row(row):
            continue
        names = [normalize_header(cell) for cell in row]
        for name in filter(None, names):
            if names.count(name) > 1:
                raise SpreadsheetError(f"「{name}」の列が複数あります。1つにしてください。")
        return {index: name for index, name in enumerate(names) if name}
    raise SpreadsheetError(
        f"「{COURSE_ID_COLUMN}」を含む見出しの行が見つかりません。"
        "エクスポートしたファイルと同じ見出しを付けてください。"
    )
