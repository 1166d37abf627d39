import pytest
from django.core.exceptions import ValidationError

from catalogue.geography import Position, is_in_japan
from catalogue.models import Hole


@pytest.mark.parametrize(
    "position",
    [(45.52, 141.94), (43.38, 145.81), (34.65, 129.47), (24.47, 123.0), (27.09, 142.19)],
    ids=["soya", "nemuro", "tsushima", "yonaguni", "chichijima"],
)
def test_outlying_regions_are_in_japan(position):
    assert is_in_japan(Position(*position))


@pytest.mark.parametrize(
    "position",
    [(35.18, 129.08), (33.5, 126.53), (43.12, 131.89), (25.03, 121.56), (0, 0)],
    ids=["busan", "jeju", "vladivostok", "taipei", "origin"],
)
def test_neighbouring_countries_are_not_in_japan(position):
    assert not is_in_japan(Position(*position))


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"lat": 139.4, "lon": 35.9}, "緯度と経度が逆です"),
        ({"lat": 37.56, "lon": 126.97}, "日本の範囲外です"),
        ({"entrance_lat": 139.4, "entrance_lon": 35.9}, "緯度と経度が逆です"),
        ({"entrance_lat": 35.9}, "両方を入力してください"),
        ({"entrance_lat": 36.9, "entrance_lon": 139.4}, "111.2km離れています"),
        ({"name_kana": "試験"}, "ひらがなかカタカナで"),
        ({"name_kana": ""}, "よみがなが必要です"),
        ({"name_en": ""}, "英語名が必要です"),
        ({"name": "試験\nコース"}, "改行やタブは使えません"),
    ],
)
def test_an_invalid_course_is_refused(create_course, fields, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_course(**fields).full_clean()


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"green_lat": 139.4, "green_lon": 35.903}, "緯度と経度が逆です"),
        ({"green_lat": 35.9}, "グリーンまでが0mです"),
        ({"green_lat": 35.93}, "グリーンまでが3,336mです"),
        ({"tee_lat": 36.0, "green_lat": 36.003}, "11.1km離れています"),
    ],
)
def test_an_invalid_hole_is_refused(course, fields, expected_message):
    positions = {"tee_lat": 35.9, "tee_lon": 139.4, "green_lat": 35.903, "green_lon": 139.4}

    with pytest.raises(ValidationError, match=expected_message):
        Hole(course=course, number=1, **positions | fields).full_clean()


def test_moving_the_center_out_of_the_bounds_clears_them(create_course):
    course = create_course(bounds=[35.89, 139.39, 35.91, 139.41])
    course.lat = 36.0

    course.full_clean()

    assert course.bounds is None
