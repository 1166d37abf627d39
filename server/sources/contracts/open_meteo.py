"""Checks the Open-Meteo client against replies recorded from the real service."""

from pathlib import Path

from sources.contracts.recordings import find_recordings
from sources.errors import SourceFormatError
from sources.open_meteo import parse_forecast_reply, parse_run_time

# The recording holds these of the variables that the client requests.
RECORDED_VARIABLES = (
    "weather_code",
    "temperature_2m",
    "precipitation",
    "precipitation_probability",
    "relative_humidity_2m",
    "wind_speed_10m",
    "wind_direction_10m",
)


def check_recordings(directory: Path) -> None:
    """Raise AssertionError or SourceError if the client misreads a file in `directory`."""
    source_directory = directory / "open_meteo"
    _check_forecast(source_directory / "best_match_tokyo_unixtime.json")
    for path in find_recordings(source_directory, "meta_*.json"):
        run_time = parse_run_time(path.read_bytes())
        assert run_time.hour % 3 == run_time.minute == 0, f"{path.name}: no run starts {run_time}"
    for path in find_recordings(source_directory, "error_*"):
        _check_rejection(path)


def _check_forecast(path: Path) -> None:
    [series] = parse_forecast_reply(path.read_bytes(), position_count=1)
    assert series, f"{path.name}: no hour was parsed"
    expected_timestamps = list(range(min(series), max(series) + 1, 3600))
    assert list(series) == expected_timestamps, f"{path.name}: the hours are not consecutive"
    for name in RECORDED_VARIABLES:
        values = [getattr(hourly_values, name) for hourly_values in series.values()]
        assert None not in values, f"{path.name}: {name} has missing values"


def _check_rejection(path: Path) -> None:
    try:
        parse_forecast_reply(path.read_bytes(), position_count=1)
    except SourceFormatError:
        return
    raise AssertionError(f"{path.name}: the error reply was accepted as a forecast")
