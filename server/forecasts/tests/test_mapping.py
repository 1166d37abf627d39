from datetime import datetime, timedelta

import pytest

from forecasts.mapping import build_extended_steps, build_short_steps
from forecasts.steps import JAPAN_TIME
from forecasts.tests.fake_source import DEFAULT_VALUES
from sources.open_meteo import HourlyValues

MIDNIGHT = datetime(2027, 1, 16, tzinfo=JAPAN_TIME)
NOW = MIDNIGHT + timedelta(hours=8, minutes=12)


def create_series(values_by_hour=None, *, hour_count=16 * 24, **values):
    return {
        int(MIDNIGHT.timestamp()) + hour * 3600: HourlyValues(
            **DEFAULT_VALUES | values | (values_by_hour or {}).get(hour, {})
        )
        for hour in range(hour_count)
    }


def build_steps(msm=None, ifs=None):
    """Return the short steps. Without gaps, the index of a step is its hour."""
    steps, _ = build_short_steps(msm or create_series(), ifs or create_series(), NOW)
    return steps


def test_rain_stamped_at_the_end_of_an_hour_belongs_to_that_hour():
    steps = build_steps(msm=create_series({9: {"precipitation": 2.0, "weather_code": 61}}))

    assert [(step.precip_mm, step.symbol) for step in steps[8:10]] == [(2.0, "rain"), (0, "clear")]


def test_temperature_and_wind_stay_at_their_timestamp():
    steps = build_steps(msm=create_series({9: {"temperature_2m": 15, "wind_speed_10m": 3}}))

    assert [(step.temp_c, step.wind_ms) for step in steps[8:10]] == [(10, 2), (15, 3)]


def test_probability_and_gust_come_from_ifs_at_the_end_of_the_hour():
    ifs = create_series({9: {"precipitation_probability": 70, "wind_gusts_10m": 11}})

    step = build_steps(ifs=ifs)[8]

    assert (step.precip_prob, step.gust_ms) == (70, 11)


def test_gust_is_never_below_the_wind_speed():
    step = build_steps(create_series(wind_speed_10m=7), create_series(wind_gusts_10m=5))[8]

    assert step.gust_ms == 7


def test_ifs_thunder_code_overrides_the_msm_symbol():
    steps = build_steps(ifs=create_series({9: {"weather_code": 95}}))

    assert [step.symbol for step in steps[7:10]] == ["clear", "thunderstorm", "clear"]


def test_ifs_rain_code_does_not_override_the_msm_symbol():
    assert build_steps(ifs=create_series(weather_code=65))[8].symbol == "clear"


@pytest.mark.parametrize(
    ("weather_code", "expected_symbol"),
    [
        (1, "clear"),
        (2, "partly_cloudy"),
        (3, "cloudy"),
        (48, "fog"),
        (55, "light_rain"),
        (80, "rain"),
        (82, "heavy_rain"),
        (77, "snow"),
        (99, "thunderstorm"),
    ],
)
def test_weather_code_maps_to_its_symbol(weather_code, expected_symbol):
    assert build_steps(msm=create_series(weather_code=weather_code))[8].symbol == expected_symbol


def test_rain_with_zero_probability_keeps_both_values_and_a_rain_symbol():
    msm = create_series(precipitation=0.5, weather_code=53)

    step = build_steps(msm, create_series(precipitation_probability=0))[8]

    assert (step.symbol, step.precip_mm, step.precip_prob) == ("light_rain", 0.5, 0)


def test_precipitation_never_has_a_dry_symbol():
    assert build_steps(create_series(precipitation=0.5, weather_code=3))[8].symbol == "light_rain"


def test_negative_precipitation_becomes_zero():
    assert build_steps(msm=create_series(precipitation=-0.1))[8].precip_mm == 0


def test_temperature_is_never_negative_zero():
    assert str(build_steps(msm=create_series(temperature_2m=-0.04))[8].temp_c) == "0.0"


def test_wind_from_360_degrees_becomes_zero():
    assert build_steps(msm=create_series(wind_direction_10m=360))[8].wind_from_deg == 0


def test_missing_optional_values_stay_none():
    msm = create_series(relative_humidity_2m=None, apparent_temperature=None)
    ifs = create_series(precipitation_probability=None, wind_gusts_10m=None)

    step = build_steps(msm, ifs)[8]

    optional_values = [step.precip_prob, step.gust_ms, step.apparent_temp_c, step.humidity_percent]
    assert [*optional_values, step.wbgt_c] == [None] * 5


def test_wbgt_uses_the_radiation_at_the_end_of_the_hour_in_kilowatts():
    msm = create_series({9: {"shortwave_radiation": 800}}, temperature_2m=30)

    assert build_steps(msm=msm)[8].wbgt_c == 28.6


def test_ifs_takes_over_at_the_first_hour_that_msm_lacks():
    msm = create_series(hour_count=61, temperature_2m=1)

    steps, fallback_start_time = build_short_steps(msm, create_series(temperature_2m=2), NOW)

    assert fallback_start_time == MIDNIGHT + timedelta(hours=60)
    assert [step.temp_c for step in steps[59:61]] == [1, 2]


def test_there_is_no_fallback_time_while_msm_covers_every_hour():
    _, fallback_start_time = build_short_steps(create_series(), create_series(), NOW)

    assert fallback_start_time is None


def test_hour_that_both_models_lack_is_omitted():
    series = create_series({9: {"temperature_2m": None}})

    assert [step.time.hour for step in build_steps(series, series)[8:10]] == [8, 10]


def test_day_starts_at_midnight_in_japan_for_a_utc_clock():
    now = datetime.fromisoformat("2027-01-15T23:00Z")

    assert build_extended_steps(create_series(), now)[0].time == MIDNIGHT


def test_last_extended_step_sums_all_three_hours():
    steps = build_extended_steps(create_series(precipitation=1), MIDNIGHT + timedelta(hours=6))

    assert (steps[-1].time, steps[-1].precip_mm) == (MIDNIGHT + timedelta(days=14, hours=6), 3)
