"""Fills gaps in the catalogue from OpenStreetMap. It never deletes or replaces a value."""

import logging

from django.core.exceptions import ValidationError

from catalogue.models import MAX_PAR, MIN_PAR, Course, Hole, Prefecture
from catalogue.osm.courses import build_draft, find_course, is_new_course
from catalogue.osm.holes import convert_point, find_missing_holes
from catalogue.publication import track_published_changes
from operations.services import record_source_errors, record_success
from sources.overpass import fetch_golf_features
from sources.overpass_reply import GolfFeatures, OsmCourse, OsmHole

SOURCE_NAME = "overpass"

logger = logging.getLogger(__name__)


def refresh_prefecture(prefecture: Prefecture) -> None:
    """Raise SourceError, with nothing changed, when the reply is missing or partial."""
    with record_source_errors(SOURCE_NAME):
        features = fetch_golf_features(prefecture.code)
    record_success(SOURCE_NAME)
    with track_published_changes():
        _apply_features(features, prefecture)


def _apply_features(features: GolfFeatures, prefecture: Prefecture) -> None:
    # A course on a border is in the replies of both prefectures.
    courses = list(Course.objects.all())
    boundary_refs = {course.osm_ref for course in features.courses if course.has_boundary}
    # Largest first, so that a club is drafted before a part that lies inside it.
    for osm_course in sorted(features.courses, key=lambda course: -course.geometry.area):
        if _is_point_inside_boundary(osm_course, features):
            continue
        course = find_course(osm_course, courses, boundary_refs)
        if course is None and is_new_course(osm_course, courses):
            draft = build_draft(osm_course, prefecture)
            if _save_if_valid(draft):
                courses.append(draft)
                course = draft
        if course and not course.is_closed and osm_course.has_boundary:
            _add_holes(course, osm_course, features)
            _add_entrance(course, osm_course, features)


def _is_point_inside_boundary(osm_course: OsmCourse, features: GolfFeatures) -> bool:
    return not osm_course.has_boundary and any(
        other.has_boundary and other.geometry.covers(osm_course.geometry)
        for other in features.courses
    )


def _add_holes(course: Course, osm_course: OsmCourse, features: GolfFeatures) -> None:
    deleted_keys = set(course.deleted_holes.values_list("section", "number"))
    for osm_hole in find_missing_holes(osm_course, features.holes, list(course.holes.all())):
        if (osm_hole.section, osm_hole.number) not in deleted_keys:
            _save_if_valid(_build_hole(course, osm_hole))


def _build_hole(course: Course, osm_hole: OsmHole) -> Hole:
    hole = Hole(course=course, section=osm_hole.section, number=osm_hole.number)
    hole.tee_lat, hole.tee_lon = convert_point(osm_hole.tee)
    hole.green_lat, hole.green_lon = convert_point(osm_hole.green)
    if osm_hole.par and MIN_PAR <= osm_hole.par <= MAX_PAR:
        hole.par = osm_hole.par
    return hole


def _add_entrance(course: Course, osm_course: OsmCourse, features: GolfFeatures) -> None:
    if course.had_entrance or course.entrance_lat is not None:
        return
    clubhouses = [point for point in features.clubhouses if osm_course.geometry.covers(point)]
    if len(clubhouses) == 1:
        course.entrance_lat, course.entrance_lon = convert_point(clubhouses[0])
        _save_if_valid(course)


def _save_if_valid(record: Course | Hole) -> bool:
    try:
        record.full_clean()
    except ValidationError as error:
        logger.info("Skipped %r from OpenStreetMap: %s", record, error)
        return False
    record.save()
    return True
