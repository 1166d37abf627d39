import pytest

from catalogue.services import raise_catalogue_version

pytestmark = pytest.mark.django_db


def test_drafts_are_not_served(client, create_course):
    for course_id, status in [("c1", "published"), ("c2", "draft"), ("c3", "closed")]:
        create_course(id=course_id, status=status)

    courses = client.get("/catalogue").json()["courses"]

    assert [(course["id"], course["isClosed"]) for course in courses] == [
        ("c1", False),
        ("c3", True),
    ]


def test_version_is_the_utc_time_of_the_last_change(client, time_machine):
    time_machine.move_to("2027-01-16T08:12:30.5+09:00", tick=False)

    raise_catalogue_version()

    assert client.get("/catalogue/version").json() == {"version": "2027-01-15T23:12:30Z"}


def test_version_increases_within_one_second(time_machine):
    time_machine.move_to("2027-01-16T08:12:30+09:00", tick=False)

    assert raise_catalogue_version() < raise_catalogue_version()


def test_change_is_announced_only_after_its_commit(monkeypatch, django_capture_on_commit_callbacks):
    topics = []
    monkeypatch.setattr("catalogue.services.announce_update", topics.append)

    with django_capture_on_commit_callbacks(execute=True):
        raise_catalogue_version()
        assert topics == []

    assert topics == ["catalogue"]


def test_new_version_is_served_at_once(client, course):
    client.get("/catalogue")
    course.name = "新名称"
    course.save()
    raise_catalogue_version()

    assert client.get("/catalogue").json()["courses"][0]["name"] == "新名称"


def test_revalidation_is_a_304_with_one_query(client, course, django_assert_num_queries):
    etag = client.get("/catalogue")["ETag"]

    with django_assert_num_queries(1):
        response = client.get("/catalogue", headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_query_count_does_not_grow_with_the_courses(
    client, create_course, django_assert_num_queries
):
    for number in range(5):
        create_course(id=f"c{number}")

    with django_assert_num_queries(6):
        client.get("/catalogue")
