"""Rules that the admin forms, the spreadsheet import and the OpenStreetMap refresh share."""

import re
import unicodedata
from typing import TYPE_CHECKING

from django.core.exceptions import ValidationError

from catalogue.geography import Position, is_in_japan, measure_distance_m

if TYPE_CHECKING:
    from catalogue.models import Course, Hole

COORDINATE_DECIMAL_PLACES = 6
MAX_DISTANCE_FROM_COURSE_M = 3000
MIN_HOLE_LENGTH_M = 20
MAX_HOLE_LENGTH_M = 1000
KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}

# Messages by field name.
Errors = dict[str, str]


def normalize_name(text: str) -> str:
    """Remove differences that staff cannot see: decomposed kana and no-break spaces."""
    return unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ").strip()


def normalize_reading(text: str) -> str:
    """Convert katakana of either width to hiragana and drop separators."""
    return re.sub(r"[\s・]", "", unicodedata.normalize("NFKC", text)).translate(
        KATAKANA_TO_HIRAGANA
    )


def is_valid_reading(text: str) -> bool:
    return re.fullmatch(r"[ぁ-ゖー]+", text) is not None


def validate_single_line(text: str) -> None:
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValidationError("改行やタブは使えません。")


def validate_course(course: "Course") -> None:
    errors = (
        _check_names(course)
        | _check_duplicate(course)
        | _check_position("lat", course.lat, course.lon)
        | _check_entrance(course)
    )
    if errors:
        raise ValidationError(errors)


def validate_hole(hole: "Hole") -> None:
    errors = _check_position("tee_lat", hole.tee_lat, hole.tee_lon) | _check_position(
        "green_lat", hole.green_lat, hole.green_lon
    )
    if errors := errors or _check_hole_geometry(hole):
        raise ValidationError(errors)


def _check_names(course: "Course") -> Errors:
    errors = {}
    if course.name_kana and not is_valid_reading(course.name_kana):
        errors["name_kana"] = "ひらがなかカタカナで入力してください。"
    if not course.name_kana and not course.is_draft:
        errors["name_kana"] = "公開するには、よみがなが必要です。"
    if not course.name_en and not course.is_draft:
        errors["name_en"] = "公開するには、英語名が必要です。"
    return errors


def _check_duplicate(course: "Course") -> Errors:
    """Catch a new course that is entered twice, as when one file is imported again."""
    if course.pk or not hasattr(course, "prefecture"):
        return {}
    duplicate = course.prefecture.courses.filter(name=course.name).first()
    if duplicate is None:
        return {}
    return {"name": f"{course.prefecture}には同じ名前のコース（{duplicate.pk}）があります。"}


def _check_position(field_name: str, lat: float | None, lon: float | None) -> Errors:
    # Field validation reports a missing value.
    if lat is None or lon is None or is_in_japan(Position(lat, lon)):
        return {}
    if is_in_japan(Position(lat=lon, lon=lat)):
        return {field_name: f"緯度と経度が逆です。緯度は {lon}、経度は {lat} ではありませんか。"}
    return {field_name: f"緯度 {lat}、経度 {lon} は日本の範囲外です。"}


def _check_entrance(course: "Course") -> Errors:
    lat, lon = course.entrance_lat, course.entrance_lon
    if lat is None and lon is None:
        return {}
    if lat is None or lon is None:
        missing_field_name = "entrance_lat" if lat is None else "entrance_lon"
        return {missing_field_name: "入口は緯度と経度の両方を入力してください。"}
    return _check_position("entrance_lat", lat, lon) or _check_distance_from_course(
        "entrance_lat", Position(lat, lon), course
    )


def _check_hole_geometry(hole: "Hole") -> Errors:
    if None in (*hole.tee, *hole.green) or not hasattr(hole, "course"):
        return {}
    if errors := _check_distance_from_course("tee_lat", hole.tee, hole.course):
        return errors
    length_m = measure_distance_m(hole.tee, hole.green)
    if MIN_HOLE_LENGTH_M <= length_m <= MAX_HOLE_LENGTH_M:
        return {}
    return {
        "green_lat": f"ティーからグリーンまでが{length_m:,.0f}mです。"
        f"{MIN_HOLE_LENGTH_M}〜{MAX_HOLE_LENGTH_M:,}mになるよう座標を確認してください。"
    }


def _check_distance_from_course(field_name: str, position: Position, course: "Course") -> Errors:
    # The course's own validation reports a missing or misplaced center.
    if None in course.center or not is_in_japan(course.center):
        return {}
    distance_m = measure_distance_m(position, course.center)
    if distance_m <= MAX_DISTANCE_FROM_COURSE_M:
        return {}
    return {
        field_name: f"コースの中心から{distance_m / 1000:,.1f}km離れています。"
        f"{MAX_DISTANCE_FROM_COURSE_M // 1000}km以内になるよう座標を確認してください。"
    }
