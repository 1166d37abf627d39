"""Checks the Overpass client and the hole assignment against recorded replies."""

from collections import Counter
from dataclasses import replace
from pathlib import Path
from typing import Any

from catalogue.osm.holes import find_missing_holes
from sources.errors import SourceFormatError
from sources.http import parse_json
from sources.overpass_reply import parse_golf_features


def check_recordings(directory: Path) -> None:
    def read_reply(name: str) -> Any:
        return parse_json((directory / "overpass" / name).read_bytes())

    _check_club(read_reply("golf_27_holes_gb.json"))
    _check_relation(read_reply("relation_out_geom.json"))
    _check_timeout(read_reply("remark_timeout.json"))


def _check_club(reply: Any) -> None:
    features = parse_golf_features(reply)
    assert len(features.courses) == 3, f"expected 3 boundaries, got {len(features.courses)}"
    assert all(course.has_boundary for course in features.courses), "a boundary is not closed"

    holes = [
        hole for course in features.courses for hole in find_missing_holes(course, features.holes)
    ]
    hole_counts = Counter(hole.section for hole in holes)
    assert hole_counts == {None: 18, "Kingfisher Course": 9}, f"got hole counts {hole_counts}"

    club = replace(features.courses[0], geometry=features.courses[0].geometry.buffer(0.1))
    unnamed_holes = [replace(hole, section=None) for hole in features.holes]
    assert not find_missing_holes(club, unnamed_holes), "repeated hole numbers were accepted"


def _check_relation(reply: Any) -> None:
    # The recorded relation is a road; only the shape of its members matters.
    reply["elements"][0]["tags"] = {"leisure": "golf_course"}
    assert len(parse_golf_features(reply).courses) == 1, "the relation was not read"


def _check_timeout(reply: Any) -> None:
    try:
        parse_golf_features(reply)
    except SourceFormatError:
        return
    raise AssertionError("a reply with a remark was accepted")
