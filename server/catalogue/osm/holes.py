"""Decides which OpenStreetMap holes can be numbered without guessing."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from shapely import Point

from catalogue.geography import Position, measure_distance_m
from catalogue.models import Hole
from catalogue.validation import COORDINATE_DECIMAL_PLACES
from sources.overpass_reply import OsmCourse, OsmHole

# Two records with greens this close describe one hole. Tees are not compared, because
# a hole's tees can lie 100 m apart.
SAME_GREEN_DISTANCE_M = 25


def convert_point(point: Point) -> Position:
    return Position(
        lat=round(point.y, COORDINATE_DECIMAL_PLACES),
        lon=round(point.x, COORDINATE_DECIMAL_PLACES),
    )


def find_missing_holes(
    osm_course: OsmCourse, osm_holes: Iterable[OsmHole], existing_holes: Sequence[Hole] = ()
) -> list[OsmHole]:
    """Return the holes inside `osm_course` that are unambiguous and not in `existing_holes`."""
    holes_by_section = defaultdict(list)
    for hole in osm_holes:
        if osm_course.geometry.covers(hole.tee) and osm_course.geometry.covers(hole.green):
            holes_by_section[hole.section].append(hole)

    existing_keys = {(hole.section, hole.number) for hole in existing_holes}
    return [
        hole
        for section_holes in holes_by_section.values()
        if _is_unambiguous(section_holes, existing_holes)
        for hole in section_holes
        if (hole.section, hole.number) not in existing_keys
    ]


def _is_unambiguous(section_holes: list[OsmHole], existing_holes: Sequence[Hole]) -> bool:
    # A repeated number means that several unnamed layouts share the boundary.
    if len({hole.number for hole in section_holes}) < len(section_holes):
        return False
    existing_sections = {hole.section for hole in existing_holes}
    # Holes without a section could belong to any of the course's named sections.
    if section_holes[0].section is None and existing_sections and None not in existing_sections:
        return False
    return not any(
        _is_numbered_differently(osm_hole, hole)
        for osm_hole in section_holes
        for hole in existing_holes
    )


def _is_numbered_differently(osm_hole: OsmHole, hole: Hole) -> bool:
    return (osm_hole.section, osm_hole.number) != (hole.section, hole.number) and (
        measure_distance_m(convert_point(osm_hole.green), hole.green) <= SAME_GREEN_DISTANCE_M
    )
