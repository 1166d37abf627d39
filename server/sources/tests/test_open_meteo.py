import json
from datetime import UTC, datetime
from urllib.parse import parse_qsl

import pytest

from sources.errors import SourceFormatError
from sources.open_meteo import (
    HourlyValues,
    WeatherModel,
    fetch_hourly_series,
    parse_forecast_reply,
    parse_run_time,
)

URL = "http://forecast.test/v1/forecast"
MSM_VARIABLES = (
    "weather_code,temperature_2m,precipitation,wind_speed_10m,wind_direction_10m,"
    "relative_humidity_2m,apparent_temperature,shortwave_radiation"
)


def create_location(units=None, **columns):
    return {"hourly_units": units or {"time": "unixtime"}, "hourly": {"time": [3600], **columns}}


def parse_location(location):
    return parse_forecast_reply(json.dumps(location).encode(), position_count=1)[0]


@pytest.mark.parametrize(
    ("model", "forecast_days", "hourly"),
    [
        (WeatherModel.MSM, "5", MSM_VARIABLES),
        (WeatherModel.IFS, "16", f"{MSM_VARIABLES},precipitation_probability,wind_gusts_10m"),
    ],
)
def test_one_position_is_requested_with_get(http_mock, model, forecast_days, hourly):
    route = http_mock.get(URL).respond(json=create_location())

    fetch_hourly_series(model, [(35.9, 139.4)])

    assert dict(route.calls.last.request.url.params) == {
        "latitude": "35.9",
        "longitude": "139.4",
        "models": model,
        "forecast_days": forecast_days,
        "hourly": hourly,
        "wind_speed_unit": "ms",
        "timeformat": "unixtime",
        "timezone": "Asia/Tokyo",
    }


def test_several_positions_are_posted_as_a_form(http_mock):
    route = http_mock.post(URL).respond(json=[create_location(), create_location()])

    fetch_hourly_series(WeatherModel.MSM, [(35.9, 139.4), (43.1, 141.3)])

    form = dict(parse_qsl(route.calls.last.request.content.decode()))
    assert (form["latitude"], form["longitude"]) == ("35.9,43.1", "139.4,141.3")


def test_api_key_is_sent_in_a_header_only(http_mock, settings):
    settings.FORECAST_SOURCE_API_KEY = "secret-key"
    route = http_mock.get(URL).respond(json=create_location())

    fetch_hourly_series(WeatherModel.MSM, [(35.9, 139.4)])

    assert route.calls.last.request.headers["X-Api-Key"] == "secret-key"
    assert "secret-key" not in str(route.calls.last.request.url)


def test_values_are_keyed_by_timestamp():
    series = parse_location(create_location(temperature_2m=[0], precipitation=[1.5]))

    assert series == {3600: HourlyValues(temperature_2m=0, precipitation=1.5)}


def test_variable_that_the_model_lacks_is_none():
    location = create_location({"wind_gusts_10m": "undefined"}, wind_gusts_10m=[None])

    assert parse_location(location)[3600].wind_gusts_10m is None


def test_nan_is_none():
    assert parse_location(create_location(precipitation=[float("nan")]))[3600].precipitation is None


@pytest.mark.parametrize(
    "reply",
    [
        create_location({"wind_speed_10m": "km/h"}),
        create_location(temperature_2m=[1, 2]),
        create_location(temperature_2m=["warm"]),
        [create_location(), create_location()],
        {"error": True, "reason": "No data"},
        None,
    ],
    ids=["wrong unit", "uneven columns", "text value", "wrong count", "error body", "null"],
)
def test_malformed_reply_is_rejected(reply):
    with pytest.raises(SourceFormatError):
        parse_location(reply)


def test_run_time_is_the_initialisation_time():
    content = b'{"last_run_initialisation_time": 10800, "last_run_availability_time": 20000}'

    assert parse_run_time(content) == datetime(1970, 1, 1, 3, tzinfo=UTC)


@pytest.mark.parametrize("content", [b"{}", b"[]", b'{"last_run_initialisation_time": 1e99}'])
def test_malformed_run_time_is_rejected(content):
    with pytest.raises(SourceFormatError):
        parse_run_time(content)
