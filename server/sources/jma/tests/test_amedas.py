from datetime import UTC, datetime

import pytest

from sources.errors import SourceFormatError
from sources.jma.amedas import fetch_readings, parse_latest_time, parse_readings
from sources.jma.testing import create_station


def parse_reading(**values):
    values = {"precipitation1h": [1.5, 0], **values}
    [reading] = parse_readings({"44132": values}, {"44132": create_station()})
    return reading


def test_coordinates_are_converted_from_degrees_and_minutes():
    [reading] = parse_readings(
        {"44132": {"temp": [5, 0]}}, {"44132": create_station(lat=[35, 41.5], lon=[139, 45.0])}
    )

    assert (reading.lat, reading.lon) == (35.6917, 139.75)


@pytest.mark.parametrize("flag", [0, 1])
def test_normal_and_slightly_doubtful_values_are_used(flag):
    assert parse_reading(temp=[-3.2, flag]).temp_c == -3.2


@pytest.mark.parametrize(
    "pair", [[9, 2], [9, 3], [9, 4], [None, 5], [0, 6], [0, 7], [0, None], [None, 0]], ids=str
)
def test_other_flags_and_null_values_are_not_measurements(pair):
    assert parse_reading(temp=pair).temp_c is None


@pytest.mark.parametrize(("code", "expected_deg"), [(1, 22.5), (4, 90), (12, 270), (16, 0)])
def test_direction_code_becomes_degrees(code, expected_deg):
    assert parse_reading(windDirection=[code, 0]).wind_from_deg == expected_deg


def test_calm_has_a_speed_and_no_direction():
    reading = parse_reading(wind=[0.2, 0], windDirection=[0, 0])

    assert (reading.wind_ms, reading.wind_from_deg) == (0.2, None)


def test_station_missing_from_the_table_is_skipped():
    values = {"44132": {"temp": [5, 0]}, "99999": {"temp": [6, 0]}}

    readings = parse_readings(values, {"44132": create_station()})

    assert [reading.station_id for reading in readings] == ["44132"]


def test_station_without_a_measurement_is_skipped():
    values = {"1": {"temp": [5, 0]}, "2": {"temp": [0, 6], "humidity": [50, 0]}}

    readings = parse_readings(values, {"1": create_station(), "2": create_station()})

    assert [reading.station_id for reading in readings] == ["1"]


@pytest.mark.parametrize(
    "values_by_station",
    [
        [],
        {},
        {"1": {"temp": [None, 5]}},
        {"1": {"temp": 5}},
        {"1": {"temp": ["5", 0]}},
        {"1": {"temp": [float("nan"), 0]}},
    ],
    ids=str,
)
def test_malformed_or_empty_map_is_a_source_failure(values_by_station):
    with pytest.raises(SourceFormatError):
        parse_readings(values_by_station, {"1": create_station()})


@pytest.mark.parametrize("content", [b"", b"<html>", b"2027-01-16T09:10:00", b"\xff"])
def test_latest_time_without_a_full_timestamp_is_a_source_failure(content):
    with pytest.raises(SourceFormatError):
        parse_latest_time(content)


def test_map_is_requested_by_its_japan_time(jma):
    fetch_readings(datetime(2027, 1, 16, 0, 10, tzinfo=UTC))

    assert "amedas/data/map/20270116091000.json" in jma.requested_paths
