import httpx
import pytest

from catalogue.editing import delete_holes
from catalogue.models import Course, Hole, Prefecture
from catalogue.services import INITIAL_VERSION, get_catalogue_version
from catalogue.tasks import refresh_catalogue
from operations.models import ComponentStatus
from sources.errors import SourceError
from sources.tests.overpass_elements import (
    create_boundary,
    create_clubhouse,
    create_hole,
    create_node,
)

HOLE_POSITIONS = {"tee_lat": 35.9, "tee_lon": 139.4, "green_lat": 35.903, "green_lon": 139.4}
EAST = {"golf:course:name": "東"}


@pytest.fixture
def route(http_mock, settings, prefecture):
    settings.OVERPASS_SOURCE_URL = "http://overpass.test/api/interpreter"
    return http_mock.post(settings.OVERPASS_SOURCE_URL)


@pytest.fixture
def refresh(route):
    def run(*elements, boundary=None, **reply_fields):
        route.respond(json={"elements": [boundary or create_boundary(), *elements], **reply_fields})
        refresh_catalogue()

    return run


def read_hole_keys():
    return list(Hole.objects.order_by("number").values_list("section", "number"))


def test_does_nothing_without_a_source_address(prefecture, http_mock):
    refresh_catalogue()

    assert not http_mock.calls


def test_adds_the_holes_inside_the_boundary(refresh, course):
    refresh(create_hole("1", par="4"), create_hole("2", lon=139.42))

    assert list(course.holes.values("number", "par", *HOLE_POSITIONS)) == [
        {"number": 1, "par": 4, **HOLE_POSITIONS}
    ]
    assert get_catalogue_version() > INITIAL_VERSION


def test_a_second_run_changes_nothing(refresh, course):
    refresh(create_hole("1"), create_clubhouse())
    version = get_catalogue_version()

    refresh(create_hole("1"), create_clubhouse())

    assert get_catalogue_version() == version


def test_a_repeated_number_skips_only_its_section(refresh, course):
    unnamed_holes = [create_hole("1"), create_hole("1", 139.401), create_hole("2", 139.402)]

    refresh(*unnamed_holes, create_hole("1", 139.403, **EAST))

    assert read_hole_keys() == [("東", 1)]


def test_keeps_an_existing_hole_and_adds_the_missing_one(refresh, course):
    course.holes.create(number=1, par=5, **HOLE_POSITIONS)

    refresh(create_hole("1", par="4"), create_hole("2", 139.401, par="3"))

    assert list(course.holes.order_by("number").values_list("par", flat=True)) == [5, 3]


def test_does_not_duplicate_a_section_that_staff_renamed(refresh, course):
    course.holes.create(section="East", number=1, **HOLE_POSITIONS)

    refresh(create_hole("1", **EAST), create_hole("2", 139.401, **EAST))

    assert read_hole_keys() == [("East", 1)]


def test_does_not_guess_the_section_of_a_hole(refresh, course):
    course.holes.create(section="東", number=1, **HOLE_POSITIONS)

    refresh(create_hole("2", 139.401))

    assert read_hole_keys() == [("東", 1)]


def test_does_not_restore_a_hole_that_staff_deleted(refresh, course):
    refresh(create_hole("1"))
    delete_holes(course.holes.all())

    refresh(create_hole("1"))

    assert read_hole_keys() == []


def test_takes_the_clubhouse_as_the_entrance(refresh, course):
    refresh(create_clubhouse((35.895, 139.405)))

    assert Course.objects.values_list("entrance_lat", "entrance_lon").get() == (35.895, 139.405)


def test_does_not_choose_between_two_clubhouses(refresh, course):
    refresh(create_clubhouse(), create_clubhouse((35.905, 139.395)))

    assert Course.objects.get().entrance_lat is None


def test_keeps_an_entrance_that_staff_entered(refresh, create_course):
    create_course(entrance_lat=35.901, entrance_lon=139.401)

    refresh(create_clubhouse())

    assert Course.objects.get().entrance_lat == 35.901


def test_does_not_restore_an_entrance_that_staff_cleared(refresh, course):
    refresh(create_clubhouse())
    Course.objects.update(entrance_lat=None, entrance_lon=None)

    refresh(create_clubhouse())

    assert Course.objects.get().entrance_lat is None


def test_keeps_the_name_and_position_that_staff_entered(refresh, create_course):
    create_course(name="改名", lat=36.2, osm_ref="way/1")

    refresh()

    assert list(Course.objects.values_list("name", "lat")) == [("改名", 36.2)]


def test_files_a_new_course_as_a_draft(refresh):
    refresh(create_hole("1"))

    draft = Hole.objects.get().course
    assert (draft.status, draft.osm_ref, draft.center) == ("draft", "way/1", (35.9, 139.4))
    assert get_catalogue_version() == INITIAL_VERSION


def test_a_point_inside_a_boundary_is_not_a_second_course(refresh):
    refresh(create_node((35.908, 139.408), {"leisure": "golf_course", "name": "試験CC"}))

    assert Course.objects.count() == 1


@pytest.mark.parametrize("name", ["", "試験ゴルフ練習場", "試験パークゴルフ場"])
def test_other_facilities_are_not_drafted(refresh, name):
    refresh(boundary=create_boundary(name))

    assert not Course.objects.exists()


def test_a_partial_reply_changes_nothing_and_is_recorded(refresh, course):
    with pytest.raises(SourceError):
        refresh(create_hole("1"), remark="runtime error: Query timed out")

    assert read_hole_keys() == []
    assert ComponentStatus.objects.get(name="overpass").failure_count == 1


def test_a_retry_resumes_at_the_prefecture_that_failed(route, course, settings):
    settings.CELERY_TASK_ALWAYS_EAGER = True
    Prefecture.objects.create(code=12, name="千葉県")
    complete_reply = httpx.Response(200, json={"elements": [create_boundary()]})
    route.side_effect = [complete_reply, httpx.Response(504), complete_reply]

    refresh_catalogue.apply()

    assert [b"JP-12" in call.request.content for call in route.calls] == [False, True, True]
