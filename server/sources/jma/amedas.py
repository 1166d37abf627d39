"""AMeDAS, JMA's network of automatic weather stations."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sources.jma.files import fetch_file, fetch_json, reject_malformed

JAPAN_TIME_ZONE = ZoneInfo("Asia/Tokyo")
# 0 is normal and 1 slightly doubtful. With any other flag the value is not a measurement.
USABLE_QUALITY_FLAGS = (0, 1)
CALM_DIRECTION_CODE = 0
DEGREES_PER_DIRECTION_CODE = 22.5


@dataclass(frozen=True)
class StationReading:
    station_id: str
    name: str
    name_en: str
    lat: float
    lon: float
    elevation_m: float
    temp_c: float | None
    wind_ms: float | None
    wind_from_deg: float | None
    precip_mm_1h: float | None


def fetch_latest_time() -> datetime:
    return parse_latest_time(fetch_file("amedas/data/latest_time.txt"))


def fetch_readings(observed_at: datetime) -> list[StationReading]:
    file_name = f"{observed_at.astimezone(JAPAN_TIME_ZONE):%Y%m%d%H%M}00.json"
    return parse_readings(
        values_by_station=fetch_json(f"amedas/data/map/{file_name}"),
        station_table=fetch_json("amedas/const/amedastable.json"),
    )


@reject_malformed("AMeDAS latest time")
def parse_latest_time(content: bytes) -> datetime:
    return datetime.strptime(content.decode().strip(), "%Y-%m-%dT%H:%M:%S%z")


@reject_malformed("AMeDAS map or station table")
def parse_readings(values_by_station: Any, station_table: Any) -> list[StationReading]:
    """Join the map with the table, leaving out unknown stations and those without a value."""
    readings = [
        _parse_reading(station_id, station_table[station_id], values)
        for station_id, values in values_by_station.items()
        if station_id in station_table
    ]
    usable_readings = [reading for reading in readings if _has_measurement(reading)]
    if not usable_readings:
        raise ValueError(f"none of {len(values_by_station)} stations has a usable measurement")
    return usable_readings


def _parse_reading(
    station_id: str, station: Mapping[str, Any], values: Mapping[str, Any]
) -> StationReading:
    return StationReading(
        station_id=station_id,
        name=str(station["kjName"]),
        name_en=str(station["enName"]),
        lat=_parse_coordinate(*station["lat"]),
        lon=_parse_coordinate(*station["lon"]),
        elevation_m=_parse_number(station["alt"]),
        temp_c=_parse_measurement(values, "temp"),
        wind_ms=_parse_measurement(values, "wind"),
        wind_from_deg=_convert_direction_code(_parse_measurement(values, "windDirection")),
        precip_mm_1h=_parse_measurement(values, "precipitation1h"),
    )


def _parse_coordinate(degrees: float, minutes: float) -> float:
    return round(_parse_number(degrees + minutes / 60), 4)


def _parse_measurement(values: Mapping[str, Any], key: str) -> float | None:
    value, flag = values.get(key) or (None, None)
    return _parse_number(value) if value is not None and flag in USABLE_QUALITY_FLAGS else None


def _parse_number(value: float) -> float:
    if not math.isfinite(value):
        raise ValueError(f"expected a finite number, got {value}")
    return value


def _convert_direction_code(code: float | None) -> float | None:
    """Codes run clockwise from 1 (north-north-east) to 16 (north)."""
    if code is None or code == CALM_DIRECTION_CODE:
        return None
    return code * DEGREES_PER_DIRECTION_CODE % 360


def _has_measurement(reading: StationReading) -> bool:
    measurements = (reading.temp_c, reading.wind_ms, reading.wind_from_deg, reading.precip_mm_1h)
    return any(measurement is not None for measurement in measurements)
