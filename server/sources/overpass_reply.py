"""Converts an Overpass `out geom` reply into golf features. Geometries are (lon, lat)."""

import re
import unicodedata
from dataclasses import dataclass
from typing import Any

import shapely
from shapely import LineString, MultiLineString, Point
from shapely.errors import ShapelyError
from shapely.geometry.base import BaseGeometry

from sources.errors import SourceFormatError


@dataclass(frozen=True)
class OsmCourse:
    osm_ref: str
    tags: dict[str, str]
    # A polygon, or a point when the course has no closed boundary.
    geometry: BaseGeometry

    @property
    def has_boundary(self) -> bool:
        return not isinstance(self.geometry, Point)


@dataclass(frozen=True)
class OsmHole:
    section: str | None
    number: int
    par: int | None
    tee: Point
    green: Point


@dataclass(frozen=True)
class GolfFeatures:
    courses: list[OsmCourse]
    holes: list[OsmHole]
    clubhouses: list[Point]


def parse_golf_features(reply: Any) -> GolfFeatures:
    """Raise SourceFormatError when `reply` is partial or malformed."""
    if not isinstance(reply, dict) or not isinstance(reply.get("elements"), list):
        raise SourceFormatError("Overpass reply has no elements array")
    # Overpass reports a timeout or memory exhaustion with status 200 and a remark.
    if "remark" in reply:
        raise SourceFormatError(f"Overpass reply is partial: {reply['remark']}")
    try:
        return _parse_elements(reply["elements"])
    except (AttributeError, LookupError, TypeError, ValueError, ShapelyError) as error:
        raise SourceFormatError(f"Overpass reply has a malformed element: {error!r}") from error


def _parse_elements(elements: list[dict[str, Any]]) -> GolfFeatures:
    features = GolfFeatures(courses=[], holes=[], clubhouses=[])
    for element in elements:
        tags = element.get("tags", {})
        if tags.get("leisure") == "golf_course":
            osm_ref = f"{element['type']}/{element['id']}"
            features.courses.append(OsmCourse(osm_ref, tags, _parse_geometry(element)))
        elif tags.get("golf") == "hole" and element["type"] == "way":
            if hole := _parse_hole(element):
                features.holes.append(hole)
        elif "clubhouse" in (tags.get("golf"), tags.get("building")):
            features.clubhouses.append(_parse_geometry(element).centroid)
    return features


def _parse_hole(element: dict[str, Any]) -> OsmHole | None:
    """Return None for a hole without a plain number, such as "1-2" or "East 3"."""
    tags = element["tags"]
    number = _parse_integer(tags.get("ref", ""))
    if number is None:
        return None
    line = _parse_line(element)
    return OsmHole(
        section=tags.get("golf:course:name", "").strip() or None,
        number=number,
        par=_parse_integer(tags.get("par", "")),
        tee=Point(line.coords[0]),
        green=Point(line.coords[-1]),
    )


def _parse_geometry(element: dict[str, Any]) -> BaseGeometry:
    if element["type"] == "node":
        return Point(element["lon"], element["lat"])
    if element["type"] == "way":
        lines = [_parse_line(element)]
    else:
        # A hole inside an inner ring (a pond, a wood) still belongs to the course.
        lines = [
            _parse_line(member)
            for member in element["members"]
            if member["type"] == "way" and member["role"] != "inner"
        ]
    outline = MultiLineString(lines)
    area = shapely.build_area(shapely.node(outline))
    if not area.is_empty:
        return area
    bounds = element["bounds"]
    return Point(
        (bounds["minlon"] + bounds["maxlon"]) / 2, (bounds["minlat"] + bounds["maxlat"]) / 2
    )


def _parse_line(way: dict[str, Any]) -> LineString:
    return LineString([(node["lon"], node["lat"]) for node in way["geometry"]])


def _parse_integer(tag_value: str) -> int | None:
    digits = unicodedata.normalize("NFKC", tag_value).strip()
    return int(digits) if re.fullmatch(r"[0-9]{1,2}", digits) else None
