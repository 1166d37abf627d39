import codecs
import io

import pytest
from openpyxl import load_workbook

from catalogue.services import INITIAL_VERSION, get_catalogue_version
from catalogue.tests.spreadsheet_helpers import export_file, import_file

FORMULA_TEXTS = ["=1+1", "+1", "-1", "@SUM(A1)", "＝1+1"]
SPECIAL_TEXTS = [*FORMULA_TEXTS, "'=1", "'t Zand", "001", 'a,"b"']


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
@pytest.mark.parametrize("model_name", ["course", "hole"])
def test_importing_an_export_changes_nothing(staff_client, create_course, model_name, extension):
    for index, text in enumerate([*SPECIAL_TEXTS, None]):
        course = create_course(id=f"c{index:05}", name=text or "名", address=text)
        course.holes.create(
            section=text,
            number=1,
            tee_lat=35.9,
            tee_lon=139.400001,
            green_lat=35.903,
            green_lon=139.4,
        )
    content = export_file(staff_client, model_name, extension)

    response = import_file(staff_client, model_name, content, extension)

    assert "0件を追加、0件を変更しました" in response.text
    assert get_catalogue_version() == INITIAL_VERSION


@pytest.mark.parametrize("text", FORMULA_TEXTS)
def test_csv_text_is_not_a_formula(staff_client, create_course, text):
    create_course(name=text)

    assert f"c00001,'{text}," in export_file(staff_client, "course", "csv").decode()


@pytest.mark.parametrize("text", FORMULA_TEXTS)
def test_xlsx_text_is_not_a_formula(staff_client, create_course, text):
    create_course(name=text)

    cell = load_workbook(io.BytesIO(export_file(staff_client, "course", "xlsx"))).active["B2"]

    assert (cell.data_type, cell.value) == ("s", text)


def test_csv_starts_with_the_byte_order_mark_that_excel_needs(staff_client, course):
    assert export_file(staff_client, "course", "csv").startswith(codecs.BOM_UTF8)


def test_the_export_follows_the_lists_filter(staff_client, create_course):
    create_course(id="c00001", entrance_lat=35.9, entrance_lon=139.4)
    create_course(id="c00002")

    lines = export_file(staff_client, "course", "csv", "?missing=entrance").decode().splitlines()

    assert [line.split(",")[0] for line in lines[1:]] == ["c00002"]
