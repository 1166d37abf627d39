"""Pairs OpenStreetMap courses with the catalogue's, and drafts the unknown ones."""

import re
from collections.abc import Sequence

from shapely import Point

from catalogue.geography import measure_distance_m
from catalogue.models import Course, Prefecture
from catalogue.osm.holes import convert_point
from catalogue.validation import is_valid_reading, normalize_reading
from sources.overpass_reply import OsmCourse

SAME_COURSE_DISTANCE_M = 500
# Driving ranges and golf-like games are often tagged leisure=golf_course.
OTHER_FACILITY_PATTERN = re.compile(
    "練習場|(パーク|マレット|グラウンド|グランド|パター)・?ゴルフ場"
)


def find_course(
    osm_course: OsmCourse, courses: Sequence[Course], boundary_refs: set[str]
) -> Course | None:
    """Match by reference, or else the only course inside that has no boundary of its own.

    `boundary_refs` holds the references of the reply's courses that have a boundary.
    """
    for course in courses:
        if course.osm_ref == osm_course.osm_ref:
            return course
    enclosed = _find_enclosed_courses(osm_course, courses)
    if len(enclosed) == 1 and enclosed[0].osm_ref not in boundary_refs:
        return enclosed[0]
    return None


def is_new_course(osm_course: OsmCourse, courses: Sequence[Course]) -> bool:
    name = _get_name(osm_course)
    if not name or OTHER_FACILITY_PATTERN.search(name):
        return False
    if osm_course.tags.get("golf") == "driving_range":
        return False
    if osm_course.has_boundary:
        return not _find_enclosed_courses(osm_course, courses)
    position = convert_point(osm_course.geometry.centroid)
    return all(
        measure_distance_m(position, course.center) > SAME_COURSE_DISTANCE_M for course in courses
    )


def build_draft(osm_course: OsmCourse, prefecture: Prefecture) -> Course:
    west, south, east, north = osm_course.geometry.bounds
    center = convert_point(Point((west + east) / 2, (south + north) / 2))
    bounds = [*convert_point(Point(west, south)), *convert_point(Point(east, north))]
    reading = normalize_reading(osm_course.tags.get("name:ja-Hira", _get_name(osm_course)))
    return Course(
        status=Course.Status.DRAFT,
        name=_get_name(osm_course),
        name_kana=reading if is_valid_reading(reading) else "",
        name_en=osm_course.tags.get("name:en", "").strip(),
        prefecture=prefecture,
        lat=center.lat,
        lon=center.lon,
        bounds=bounds if osm_course.has_boundary else None,
        osm_ref=osm_course.osm_ref,
    )


def _get_name(osm_course: OsmCourse) -> str:
    return (osm_course.tags.get("name:ja") or osm_course.tags.get("name", "")).strip()


def _find_enclosed_courses(osm_course: OsmCourse, courses: Sequence[Course]) -> list[Course]:
    # The center of a crescent-shaped course lies outside its boundary, but inside the hull.
    hull = osm_course.geometry.convex_hull
    west, south, east, north = hull.bounds
    return [
        course
        for course in courses
        if south <= course.lat <= north
        and west <= course.lon <= east
        and hull.covers(Point(course.lon, course.lat))
    ]
