import pytest
from django.contrib.auth.models import Permission

from catalogue.models import Course, Hole
from catalogue.services import INITIAL_VERSION, get_catalogue_version
from catalogue.tests.spreadsheet_helpers import (
    HOLE_HEADER,
    HOLE_ROW,
    confirm_preview,
    create_csv,
    import_file,
    preview_file,
)

pytestmark = pytest.mark.usefixtures("course")

NEW_COURSE_FILE = create_csv(
    "コースID,コース名,よみがな,英語名,都道府県,緯度,経度,状態",
    ",新設ゴルフ場,シンセツ,Shinsetsu,埼玉,36.0,139.5,公開",
)


def test_the_preview_saves_nothing(staff_client):
    preview = preview_file(staff_client, "hole", create_csv(HOLE_HEADER, HOLE_ROW))

    assert "追加 1件" in preview.text
    assert not Hole.objects.exists()
    assert get_catalogue_version() == INITIAL_VERSION


def test_an_import_raises_the_version(staff_client):
    import_file(staff_client, "hole", create_csv(HOLE_HEADER, HOLE_ROW))

    assert get_catalogue_version() > INITIAL_VERSION


def test_a_known_hole_is_updated(staff_client):
    import_file(staff_client, "hole", create_csv(HOLE_HEADER, HOLE_ROW))

    import_file(staff_client, "hole", create_csv("コースID,区分,ホール番号,パー", "c00001,,1,5"))

    assert list(Hole.objects.values_list("par", "green_lat")) == [(5, 35.903)]


def test_a_row_without_an_id_adds_a_course(staff_client):
    import_file(staff_client, "course", NEW_COURSE_FILE)

    course = Course.objects.get(pk="c00002")
    assert (course.name_kana, course.prefecture_id, course.status) == ("しんせつ", 11, "published")


def test_importing_a_new_course_twice_is_refused(staff_client):
    import_file(staff_client, "course", NEW_COURSE_FILE)

    assert (
        "同じ名前のコース（c00002）" in preview_file(staff_client, "course", NEW_COURSE_FILE).text
    )


def test_decomposed_kana_and_no_break_spaces_are_normalized(staff_client):
    content = create_csv("コースID,コース名", "c00001,試験\u00a0コ\u3099ルフ場")

    import_file(staff_client, "course", content)

    assert Course.objects.get().name == "試験 ゴルフ場"


def test_a_blank_status_keeps_the_stored_status(staff_client):
    import_file(staff_client, "course", create_csv("コースID,コース名,状態", "c00001,改名,"))

    assert list(Course.objects.values_list("name", "status")) == [("改名", "published")]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("c00001,,2,4,139.4,35.9,35.903,139.4", "緯度と経度が逆です"),
        ("c00009,,2,4,35.9,139.4,35.903,139.4", "「c00009」というIDのコースはありません"),
        (",,2,4,35.9,139.4,35.903,139.4", "コースIDを入力してください"),
        ("c00001,,2.5,4,35.9,139.4,35.903,139.4", "整数で入力してください"),
        ("c00001,,,4,35.9,139.4,35.903,139.4", "空欄にできません"),
        ("c00001,,2,4,nan,139.4,35.903,139.4", "「nan」は読み取れません"),
        ("c00001,,2,4,,139.4,35.903,139.4", "空欄にできません"),
        ("c00001,#N/A,2,4,35.9,139.4,35.903,139.4", "数式のエラー"),
        (HOLE_ROW, "2行目と重複しています"),
    ],
)
def test_an_invalid_row_blocks_the_file(staff_client, row, expected_message):
    preview = preview_file(staff_client, "hole", create_csv(HOLE_HEADER, HOLE_ROW, row))

    assert expected_message in preview.text
    assert "confirm_form" not in preview.context


def test_an_error_names_the_row_and_column_that_excel_shows(staff_client):
    content = create_csv("ホール一覧", HOLE_HEADER, "", "c00001,,1,x,35.9,139.4,35.903,139.4")

    [row] = preview_file(staff_client, "hole", content).context["result"].invalid_rows

    assert (row.number, list(row.error_dict)) == (4, ["パー"])


def test_a_course_name_that_contradicts_the_id_is_refused(staff_client):
    content = create_csv(f"{HOLE_HEADER},コース名", f"{HOLE_ROW},別のコース")

    assert "コースIDとコース名を確認" in preview_file(staff_client, "hole", content).text


def test_a_row_that_became_invalid_after_the_preview_rolls_back_all(staff_client, create_course):
    create_course(id="c00002")
    content = create_csv(HOLE_HEADER, HOLE_ROW, HOLE_ROW.replace("c00001", "c00002"))
    preview = preview_file(staff_client, "hole", content)
    Course.objects.filter(pk="c00002").update(lat=36.5)

    response = confirm_preview(staff_client, "hole", preview)

    assert "何も取り込んでいません" in response.text
    assert not Hole.objects.exists()


def test_confirming_twice_imports_once(staff_client):
    preview = preview_file(staff_client, "course", NEW_COURSE_FILE)
    confirm_preview(staff_client, "course", preview)

    response = confirm_preview(staff_client, "course", preview)

    assert "取り込み済み" in response.text
    assert Course.objects.count() == 2


def test_a_viewer_cannot_import(staff_client, admin_user):
    admin_user.is_superuser = False
    admin_user.save()
    admin_user.user_permissions.add(Permission.objects.get(codename="view_course"))

    assert preview_file(staff_client, "course", NEW_COURSE_FILE).status_code == 403
