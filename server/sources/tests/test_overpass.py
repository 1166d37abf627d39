from urllib.parse import parse_qs

import pytest
from shapely import Point

from sources.errors import SourceFormatError
from sources.overpass import fetch_golf_features
from sources.tests.overpass_elements import SQUARE, create_boundary, create_geometry, create_hole


@pytest.fixture
def route(http_mock, settings):
    settings.OVERPASS_SOURCE_URL = "http://overpass.test/api/interpreter"
    return http_mock.post(settings.OVERPASS_SOURCE_URL)


def fetch_elements(route, *elements):
    route.respond(json={"elements": elements})
    return fetch_golf_features(1)


def test_selects_the_prefecture_by_its_iso_code(route):
    fetch_elements(route, create_boundary())

    assert '"JP-01"' in parse_qs(route.calls.last.request.content.decode())["data"][0]


def test_a_hole_runs_from_its_first_node_to_its_last(route):
    [hole] = fetch_elements(route, create_boundary(), create_hole("1")).holes

    assert (hole.tee, hole.green) == (Point(139.4, 35.9), Point(139.4, 35.903))


@pytest.mark.parametrize(("ref", "expected"), [("１２", [12]), ("1;10", []), ("E1", []), ("", [])])
def test_only_a_plain_number_is_a_hole_number(route, ref, expected):
    holes = fetch_elements(route, create_boundary(), create_hole(ref)).holes

    assert [hole.number for hole in holes] == expected


def test_joins_the_outer_ways_of_a_relation(route):
    members = [
        {"type": "way", "role": "outer", "geometry": create_geometry(positions)}
        for positions in (SQUARE[:3], SQUARE[:1:-1])
    ]
    relation = {"type": "relation", "id": 7, "members": members, "tags": {"leisure": "golf_course"}}

    [course] = fetch_elements(route, relation).courses

    assert course.osm_ref == "relation/7"
    assert course.geometry.covers(Point(139.4, 35.9))


def test_an_unclosed_way_has_no_boundary(route):
    [course] = fetch_elements(route, create_boundary(positions=SQUARE[:3])).courses

    assert not course.has_boundary


@pytest.mark.parametrize(
    "reply",
    [
        {"elements": [create_boundary()], "remark": "runtime error: Query timed out"},
        {"elements": []},
        {"elements": [{"type": "way", "id": 1, "tags": {"leisure": "golf_course"}}]},
        {"elements": [None]},
        [],
    ],
    ids=["remark", "no_course", "no_geometry", "null_element", "array"],
)
def test_a_partial_or_malformed_reply_is_refused(route, reply):
    route.respond(json=reply)

    with pytest.raises(SourceFormatError):
        fetch_golf_features(1)
