from datetime import date

import pytest

from catalogue.models import Hole
from catalogue.tests.spreadsheet_helpers import (
    HOLE_HEADER,
    HOLE_ROW,
    create_csv,
    create_workbook,
    import_file,
    preview_file,
    save_workbook,
)

pytestmark = pytest.mark.usefixtures("course")

HEADER_CELLS = HOLE_HEADER.split(",")
HOLE_CELLS = ["c00001", None, 1.0, 4.0, 35.9, 139.4, 35.903000000000006, "139.4"]
EXPECTED_HOLES = [(None, 1, 4, 35.9, 139.4, 35.903, 139.4)]

ACCEPTED_CSV_TEXTS = {
    "bom_and_crlf": f"\ufeff{HOLE_HEADER}\r\n{HOLE_ROW}\r\n",
    "blank_rows": f"{HOLE_HEADER}\n\n{HOLE_ROW}\n,,,,,,,\n , ,\n",
    "blank_columns": f",{HOLE_HEADER},,\n,{HOLE_ROW},,",
    "title_rows": f"ホール一覧\n\n{HOLE_HEADER}\n{HOLE_ROW}",
    "note_column": f"{HOLE_HEADER},メモ\n{HOLE_ROW},要確認",
    "semicolons": f"{HOLE_HEADER}\n{HOLE_ROW}".replace(",", ";"),
    "floats": f"{HOLE_HEADER}\nc00001,,1.0,4.00,35.900000,139.4,35.903,139.4",
    "full_width": f"{HOLE_HEADER}\nＣ００００１,　,１,４,３５．９,139.4,35.903,139.4",
    "reordered_columns": "\n".join(
        ",".join(reversed(line.split(","))) for line in (HOLE_HEADER, HOLE_ROW)
    ),
}

REFUSED_CSV_CONTENTS = {
    "「CSV UTF-8 (コンマ区切り)」か": f"{HOLE_HEADER}\n{HOLE_ROW}".encode("cp932"),
    "見出しの行が見つかりません": create_csv(HOLE_ROW),
    "データの行がありません": create_csv(HOLE_HEADER),
    "「パア」という列は取り込めません": create_csv(HOLE_HEADER.replace("パー", "パア"), HOLE_ROW),
    "「パー」の列が複数あります": create_csv(f"{HOLE_HEADER},パー", f"{HOLE_ROW},5"),
    "「区分」の列がありません": create_csv("コースID,ホール番号", "c00001,1"),
    "2行目のI列に値があります": create_csv(HOLE_HEADER, f"{HOLE_ROW},1"),
    "対応の取れていない引用符": create_csv(HOLE_HEADER, f'"{HOLE_ROW}'),
    "取り込めるのは5,000行まで": create_csv(HOLE_HEADER, *[HOLE_ROW] * 5001),
    "2MBを超えています": b"x" * (2 * 1024 * 1024 + 1),
}


def read_holes():
    field_names = ("section", "number", "par", "tee_lat", "tee_lon", "green_lat", "green_lon")
    return list(Hole.objects.values_list(*field_names))


def preview_workbook(client, workbook):
    return preview_file(client, "hole", save_workbook(workbook), "xlsx").text


@pytest.mark.parametrize("variant", ACCEPTED_CSV_TEXTS)
def test_a_csv_variant_gives_the_same_hole(staff_client, variant):
    import_file(staff_client, "hole", ACCEPTED_CSV_TEXTS[variant].encode())

    assert read_holes() == EXPECTED_HOLES


@pytest.mark.parametrize("expected_message", REFUSED_CSV_CONTENTS)
def test_a_refused_csv_names_the_cause(staff_client, expected_message):
    preview = preview_file(staff_client, "hole", REFUSED_CSV_CONTENTS[expected_message])

    assert expected_message in preview.text


def test_a_workbook_with_floats_and_blank_rows_gives_the_same_hole(staff_client):
    workbook = create_workbook(HEADER_CELLS, HOLE_CELLS, [""] * 8)

    import_file(staff_client, "hole", save_workbook(workbook), "xlsx")

    assert read_holes() == EXPECTED_HOLES


def test_the_data_sheet_need_not_be_the_first(staff_client):
    workbook = create_workbook(HEADER_CELLS, HOLE_CELLS)
    workbook.create_sheet("説明", 0).append(["入力の手引き"])

    import_file(staff_client, "hole", save_workbook(workbook), "xlsx")

    assert read_holes() == EXPECTED_HOLES


def test_two_data_sheets_are_refused(staff_client):
    workbook = create_workbook(HEADER_CELLS, HOLE_CELLS)
    workbook.copy_worksheet(workbook.active)

    assert "シートが複数あります" in preview_workbook(staff_client, workbook)


def test_vertically_merged_cells_are_refused(staff_client):
    workbook = create_workbook(HEADER_CELLS, HOLE_CELLS, HOLE_CELLS)
    workbook.active.merge_cells("B2:B3")

    assert "B2:B3 が結合されています" in preview_workbook(staff_client, workbook)


def test_text_that_excel_converted_to_a_date_is_refused(staff_client):
    workbook = create_workbook(HEADER_CELLS, HOLE_CELLS)
    workbook.active["B2"] = date(2027, 1, 9)

    assert "日付や時刻に変換されています" in preview_workbook(staff_client, workbook)


def test_a_damaged_workbook_is_refused(staff_client):
    assert "ファイルを開けません" in preview_file(staff_client, "hole", b"PK", "xlsx").text


def test_another_file_type_is_refused(staff_client):
    assert "(.csv)で保存してください" in preview_file(staff_client, "hole", b"x", "xls").text
