"""Client of the Open-Meteo protocol."""

import math
from collections.abc import Sequence
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, NamedTuple

from django.conf import settings
from django.views.decorators.debug import sensitive_variables

from sources.errors import SourceFormatError
from sources.http import parse_json, send_request

MAX_POSITIONS_PER_REQUEST = 100
SINGLE_TIMEOUT_SECONDS = 5
BATCH_TIMEOUT_SECONDS = 60
METADATA_TIMEOUT_SECONDS = 1.5
MAX_BYTES_PER_POSITION = 200_000


class WeatherModel(StrEnum):
    MSM = "jma_msm"
    IFS = "ecmwf_ifs"


class HourlyValues(NamedTuple):
    """The source's variables at one timestamp.

    The weather code, precipitation, radiation, probability and gust describe the preceding hour.
    """

    weather_code: float | None = None
    temperature_2m: float | None = None
    precipitation: float | None = None
    wind_speed_10m: float | None = None
    wind_direction_10m: float | None = None
    relative_humidity_2m: float | None = None
    apparent_temperature: float | None = None
    shortwave_radiation: float | None = None
    precipitation_probability: float | None = None
    wind_gusts_10m: float | None = None


# Keyed by epoch seconds.
HourlySeries = dict[int, HourlyValues]

IFS_ONLY_VARIABLES = ("precipitation_probability", "wind_gusts_10m")
VARIABLES = {
    WeatherModel.MSM: [name for name in HourlyValues._fields if name not in IFS_ONLY_VARIABLES],
    WeatherModel.IFS: list(HourlyValues._fields),
}
FORECAST_DAYS = {WeatherModel.MSM: 5, WeatherModel.IFS: 16}
EXPECTED_UNITS = {
    "time": "unixtime",
    "temperature_2m": "°C",
    "precipitation": "mm",
    "wind_speed_10m": "m/s",
    "wind_gusts_10m": "m/s",
}


@sensitive_variables()
def fetch_hourly_series(
    model: WeatherModel, positions: Sequence[tuple[float, float]]
) -> list[HourlySeries]:
    """Return one series for each of at most MAX_POSITIONS_PER_REQUEST (lat, lon), in order."""
    parameters = {
        "latitude": ",".join(str(lat) for lat, _ in positions),
        "longitude": ",".join(str(lon) for _, lon in positions),
        "models": model.value,
        "forecast_days": str(FORECAST_DAYS[model]),
        "hourly": ",".join(VARIABLES[model]),
        "wind_speed_unit": "ms",
        "timeformat": "unixtime",
        "timezone": "Asia/Tokyo",
    }
    api_key = settings.FORECAST_SOURCE_API_KEY
    is_batch = len(positions) > 1
    response = send_request(
        f"{settings.FORECAST_SOURCE_URL}/v1/forecast",
        method="POST" if is_batch else "GET",
        params=None if is_batch else parameters,
        data=parameters if is_batch else None,
        # A header, because URLs end up in logs.
        headers={"X-Api-Key": api_key} if api_key else None,
        timeout_seconds=BATCH_TIMEOUT_SECONDS if is_batch else SINGLE_TIMEOUT_SECONDS,
        max_bytes=MAX_BYTES_PER_POSITION * len(positions),
    )
    return parse_forecast_reply(response.content, len(positions))


def fetch_run_time(model: WeatherModel) -> datetime:
    """Return the initialisation time of the model's latest run."""
    url = f"{settings.FORECAST_SOURCE_URL}/data/{model}/static/meta.json"
    return parse_run_time(send_request(url, timeout_seconds=METADATA_TIMEOUT_SECONDS).content)


def parse_forecast_reply(content: bytes, position_count: int) -> list[HourlySeries]:
    reply = parse_json(content)
    # One position gives an object, several give an array.
    locations = reply if isinstance(reply, list) else [reply]
    if len(locations) != position_count:
        raise SourceFormatError(f"Expected {position_count} locations, got {len(locations)}")
    try:
        return [_parse_location(location) for location in locations]
    except (AttributeError, KeyError, OverflowError, TypeError, ValueError) as error:
        raise SourceFormatError(f"The hourly data is malformed ({type(error).__name__})") from None


def parse_run_time(content: bytes) -> datetime:
    try:
        return datetime.fromtimestamp(parse_json(content)["last_run_initialisation_time"], UTC)
    except (KeyError, OSError, OverflowError, TypeError, ValueError):
        raise SourceFormatError("last_run_initialisation_time is not a timestamp") from None


def _parse_location(location: dict[str, Any]) -> HourlySeries:
    for name, expected_unit in EXPECTED_UNITS.items():
        # A variable that the model lacks has the unit "undefined".
        if location["hourly_units"].get(name, "undefined") not in (expected_unit, "undefined"):
            raise SourceFormatError(f"The unit of {name} is not {expected_unit}")
    hourly = location["hourly"]
    missing_column = [None] * len(hourly["time"])
    columns = [
        map(_parse_number, hourly.get(name, missing_column)) for name in HourlyValues._fields
    ]
    return {
        int(timestamp): HourlyValues(*values)
        for timestamp, *values in zip(hourly["time"], *columns, strict=True)
    }


def _parse_number(value: Any) -> float | None:
    return value if value is not None and math.isfinite(value) else None
