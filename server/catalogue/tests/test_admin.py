import pytest

from catalogue.models import Course, DeletedHole, Hole
from catalogue.services import INITIAL_VERSION, get_catalogue_version

COURSES_URL = "/admin/catalogue/course/"
HOLE_FIELDS = {
    "number": 1,
    "tee_lat": 35.9,
    "tee_lon": 139.4,
    "green_lat": 35.903,
    "green_lon": 139.4,
}
COURSE_FIELD_NAMES = ("status", "name", "name_kana", "name_en", "lat", "lon")


def submit_course(client, course, holes=(), **changes):
    data = {name: getattr(course, name) for name in COURSE_FIELD_NAMES} | {
        "prefecture": course.prefecture_id,
        "holes-TOTAL_FORMS": len(holes),
        "holes-INITIAL_FORMS": sum("id" in hole for hole in holes),
    }
    for index, hole in enumerate(holes):
        data |= {f"holes-{index}-{name}": value for name, value in (HOLE_FIELDS | hole).items()}
    path = f"{course.pk}/change/" if course.pk else "add/"
    return client.post(COURSES_URL + path, data | changes)


def run_action(client, action, *courses):
    data = {"action": action, "_selected_action": [course.pk for course in courses]}
    return client.post(COURSES_URL, data, follow=True)


def list_course_ids(client, **query):
    return [course.pk for course in client.get(COURSES_URL, query).context["cl"].result_list]


def is_version_raised():
    return get_catalogue_version() > INITIAL_VERSION


@pytest.fixture
def hole(course):
    return course.holes.create(**HOLE_FIELDS)


@pytest.fixture
def draft(create_course):
    return create_course(id="c00002", status=Course.Status.DRAFT)


def test_editing_a_published_course_raises_the_version(staff_client, course):
    submit_course(staff_client, course, entrance_lat="３５．９０１", entrance_lon="139.4")

    assert Course.objects.get().entrance_lat == 35.901
    assert is_version_raised()


def test_saving_without_a_change_keeps_the_version(staff_client, course, hole):
    response = submit_course(staff_client, course, [{"id": hole.pk}])

    assert response.status_code == 302
    assert not is_version_raised()


def test_editing_a_draft_keeps_the_version(staff_client, draft):
    submit_course(staff_client, draft, [{}], name="改名")

    assert Hole.objects.get().course.name == "改名"
    assert not is_version_raised()


def test_adding_a_hole_inline_raises_the_version(staff_client, course):
    submit_course(staff_client, course, [{}])

    assert is_version_raised()


def test_adding_a_hole_on_its_own_page_raises_the_version(staff_client, course):
    staff_client.post("/admin/catalogue/hole/add/", HOLE_FIELDS | {"course": course.pk})

    assert is_version_raised()


def test_a_hole_deleted_inline_is_published_and_remembered(staff_client, course, hole):
    submit_course(staff_client, course, [{"id": hole.pk, "DELETE": "on"}])

    assert DeletedHole.objects.get().number == 1
    assert is_version_raised()


@pytest.mark.parametrize("path", ["{id}/delete/", ""], ids=["page", "action"])
def test_a_deleted_hole_is_published_and_remembered(staff_client, hole, path):
    data = {"action": "delete_selected", "_selected_action": hole.pk, "post": "yes"}

    staff_client.post("/admin/catalogue/hole/" + path.format(id=hole.pk), data)

    assert DeletedHole.objects.get().number == 1
    assert is_version_raised()


def test_a_new_course_gets_the_next_id_and_its_holes(staff_client, course):
    course.pk = ""

    submit_course(staff_client, course, [{}], name="新設ゴルフ場")

    assert Hole.objects.get().course_id == "c00002"


def test_an_inline_hole_far_from_its_course_is_refused(staff_client, course):
    response = submit_course(staff_client, course, [{"tee_lat": 36.9, "green_lat": 36.903}])

    assert "km離れています" in response.text


def test_a_repeated_hole_number_is_refused(staff_client, course, hole):
    response = submit_course(staff_client, course, [{"id": hole.pk}, {}])

    assert "同じ番号のホールがあります" in response.text


def test_two_holes_can_swap_numbers(staff_client, course, hole):
    other_hole = course.holes.create(**HOLE_FIELDS | {"number": 2})

    submit_course(staff_client, course, [{"id": hole.pk, "number": 2}, {"id": other_hole.pk}])

    assert Hole.objects.get(number=1) == other_hole


def test_a_course_cannot_be_deleted(staff_client, course):
    response = staff_client.post(f"{COURSES_URL}{course.pk}/delete/", {"post": "yes"})

    assert response.status_code == 403


def test_publishing_a_draft_raises_the_version(staff_client, draft):
    run_action(staff_client, "publish_courses", draft)

    assert is_version_raised()


def test_an_incomplete_draft_is_not_published(staff_client, create_course):
    draft = create_course(status=Course.Status.DRAFT, name_kana="")

    response = run_action(staff_client, "publish_courses", draft)

    assert "よみがなが必要です" in response.text
    assert not is_version_raised()


def test_closing_applies_only_to_published_courses(staff_client, course, draft):
    run_action(staff_client, "close_courses", course, draft)

    assert list(Course.objects.values_list("status", flat=True)) == ["closed", "draft"]
    assert is_version_raised()


def test_a_rejected_draft_leaves_the_review_list(staff_client, draft):
    run_action(staff_client, "reject_drafts", draft)

    assert list_course_ids(staff_client, state="draft") == []
    assert list_course_ids(staff_client, state="rejected") == [draft.pk]


@pytest.mark.parametrize(
    ("missing", "expected_id"), [("holes", "c00002"), ("some_holes", "c00001")]
)
def test_filters_by_missing_holes(staff_client, hole, draft, missing, expected_id):
    assert list_course_ids(staff_client, missing=missing) == [expected_id]


def test_a_katakana_search_matches_the_reading(staff_client, course, create_course):
    create_course(id="c00002", name_kana="べつ")

    assert list_course_ids(staff_client, q="シケン") == [course.pk]


def test_the_filters_show_their_counts(staff_client, hole, draft):
    assert "ホールなし (1)" in staff_client.get(COURSES_URL, {"_facets": "True"}).text
