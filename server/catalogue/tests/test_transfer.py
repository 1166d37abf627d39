import json

import pytest
from django.core.management import CommandError, call_command

from catalogue.models import Course, Hole, Municipality
from catalogue.services import raise_catalogue_version
from catalogue.transfer import serialize_catalogue
from config.settings.environment import BASE_DIR

pytestmark = pytest.mark.django_db

BUNDLED_PATH = BASE_DIR.parent / "assets" / "catalogue.json"


@pytest.fixture
def catalogue():
    """The bundled catalogue, cut down to two courses and one municipality."""
    bundled = json.loads(BUNDLED_PATH.read_bytes())
    courses = [course for course in bundled["courses"] if course["holes"]][:2]
    return bundled | {"courses": courses, "municipalities": bundled["municipalities"][:1]}


@pytest.fixture
def run_import(tmp_path):
    def run(catalogue, *options, encoding="utf-8"):
        path = tmp_path / "catalogue.json"
        path.write_text(json.dumps(catalogue, ensure_ascii=False), encoding=encoding)
        call_command("import_catalogue", path, *options)

    return run


def test_export_after_import_reproduces_the_bundled_file(tmp_path):
    call_command("import_catalogue", BUNDLED_PATH)

    call_command("export_catalogue", tmp_path / "export.json")

    assert (tmp_path / "export.json").read_bytes() == BUNDLED_PATH.read_bytes()


def test_fresh_server_takes_the_version_of_the_file(client, run_import, catalogue):
    run_import(catalogue)

    assert client.get("/catalogue/version").json() == {"version": catalogue["version"]}


def test_file_with_a_byte_order_mark_is_imported(run_import, catalogue):
    run_import(catalogue, encoding="utf-8-sig")

    assert serialize_catalogue() == catalogue


def test_closed_course_stays_closed(run_import, catalogue):
    catalogue["courses"][0]["isClosed"] = True

    run_import(catalogue)

    assert Course.objects.get(pk=catalogue["courses"][0]["id"]).status == "closed"


def test_repeated_import_changes_nothing(run_import, catalogue):
    run_import(catalogue)

    run_import(catalogue)

    assert serialize_catalogue() == catalogue


def test_import_refuses_to_replace_edits(run_import, catalogue):
    run_import(catalogue)
    Course.objects.update(name="編集済み")
    raise_catalogue_version()

    with pytest.raises(CommandError, match="--overwrite"):
        run_import(catalogue)

    assert Course.objects.first().name == "編集済み"


def test_overwrite_replaces_records_and_raises_the_version(run_import, catalogue):
    run_import(catalogue)
    catalogue["courses"][0] |= {"name": "新名称", "holes": []}

    run_import(catalogue, "--overwrite")

    assert serialize_catalogue()["courses"] == catalogue["courses"]
    assert serialize_catalogue()["version"] > catalogue["version"]


def test_overwrite_keeps_courses_that_the_file_lacks(run_import, catalogue):
    run_import(catalogue)

    run_import(catalogue | {"courses": []}, "--overwrite")

    assert serialize_catalogue()["courses"] == catalogue["courses"]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"lat": 135.0}, "courses.1.lat: must be between 22.4 and 47.6, got 135"),
        ({"name": None}, "courses.1.name"),
        ({"prefectureCode": 48}, "courses.1.prefectureCode"),
    ],
)
def test_invalid_record_is_named_and_nothing_is_stored(
    run_import, catalogue, fields, expected_message
):
    catalogue["courses"][1] |= fields

    with pytest.raises(CommandError, match=expected_message):
        run_import(catalogue)

    assert [model.objects.count() for model in (Course, Hole, Municipality)] == [0, 0, 0]


def test_duplicate_course_id_is_rejected(run_import, catalogue):
    catalogue["courses"][1]["id"] = catalogue["courses"][0]["id"]

    with pytest.raises(CommandError, match="occurs 2 times"):
        run_import(catalogue)


def test_missing_file_is_named(tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*missing\.json"):
        call_command("import_catalogue", tmp_path / "missing.json")


def test_empty_database_does_not_overwrite_a_file(tmp_path):
    path = tmp_path / "catalogue.json"
    path.write_text("previous content")

    with pytest.raises(CommandError, match="holds no catalogue"):
        call_command("export_catalogue", path)

    assert path.read_text() == "previous content"


def test_imported_entrance_is_marked_so_that_the_refresh_does_not_refill_it(catalogue, run_import):
    course = catalogue["courses"][0]
    course |= {"entranceLat": course["lat"], "entranceLon": course["lon"]}

    run_import(catalogue)

    assert Course.objects.get(had_entrance=True).id == course["id"]
