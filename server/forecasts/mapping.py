"""Turns the source's hourly series into forecast steps."""

from datetime import datetime, timedelta

from forecasts.aggregation import AGGREGATED_STEP_HOURS, aggregate_steps
from forecasts.steps import JAPAN_TIME, ForecastStep, Symbol, get_most_severe_symbol
from forecasts.wbgt import estimate_wbgt
from sources.open_meteo import HourlySeries, HourlyValues

SHORT_HORIZON = timedelta(hours=84)
EXTENDED_HORIZON = timedelta(days=14)
HOUR_SECONDS = 3600
NO_VALUES = HourlyValues()

WMO_CODES_BY_SYMBOL = {
    Symbol.CLEAR: (0, 1),
    Symbol.PARTLY_CLOUDY: (2,),
    Symbol.CLOUDY: (3,),
    Symbol.FOG: (45, 48),
    Symbol.LIGHT_RAIN: (51, 53, 55, 56, 57),
    Symbol.RAIN: (61, 63, 66, 80, 81),
    Symbol.HEAVY_RAIN: (65, 67, 82),
    Symbol.SNOW: (71, 73, 75, 77, 85, 86),
    Symbol.THUNDERSTORM: (95, 96, 99),
}
SYMBOL_BY_WMO_CODE: dict[float | None, Symbol] = {
    code: symbol for symbol, codes in WMO_CODES_BY_SYMBOL.items() for code in codes
}


def build_short_steps(
    msm: HourlySeries, ifs: HourlySeries, now: datetime
) -> tuple[list[ForecastStep], datetime | None]:
    """Return hourly steps, from MSM where it has the hour, and the first time taken from IFS."""
    steps = []
    fallback_start_time = None
    for timestamp in _list_hours(now, now + SHORT_HORIZON):
        step = _build_step(timestamp, msm, ifs)
        if step is None and (step := _build_step(timestamp, ifs, ifs)):
            fallback_start_time = fallback_start_time or step.time
        if step:
            steps.append(step)
    return steps, fallback_start_time


def build_extended_steps(ifs: HourlySeries, now: datetime) -> list[ForecastStep]:
    end_time = now + EXTENDED_HORIZON
    # The last step starts within the horizon and needs all of its hours.
    timestamps = _list_hours(now, end_time + timedelta(hours=AGGREGATED_STEP_HOURS))
    hourly_steps = filter(None, (_build_step(timestamp, ifs, ifs) for timestamp in timestamps))
    return [step for step in aggregate_steps(hourly_steps) if step.time <= end_time]


def _list_hours(now: datetime, end_time: datetime) -> range:
    midnight = now.astimezone(JAPAN_TIME).replace(hour=0, minute=0, second=0, microsecond=0)
    return range(int(midnight.timestamp()), int(end_time.timestamp()) + 1, HOUR_SECONDS)


def _build_step(timestamp: int, series: HourlySeries, ifs: HourlySeries) -> ForecastStep | None:
    """Return the hour that starts at `timestamp`, or None if `series` lacks a required value."""
    start = series.get(timestamp, NO_VALUES)
    end = series.get(timestamp + HOUR_SECONDS, NO_VALUES)
    ifs_end = ifs.get(timestamp + HOUR_SECONDS, NO_VALUES)
    symbol = SYMBOL_BY_WMO_CODE.get(end.weather_code)
    if (
        symbol is None
        or end.precipitation is None
        or start.temperature_2m is None
        or start.wind_speed_10m is None
        or start.wind_direction_10m is None
    ):
        return None

    precip_mm = _round_to_tenths(max(0, end.precipitation))
    if precip_mm > 0:
        symbol = get_most_severe_symbol(symbol, Symbol.LIGHT_RAIN)
    # MSM has no thunder code.
    if SYMBOL_BY_WMO_CODE.get(ifs_end.weather_code) is Symbol.THUNDERSTORM:
        symbol = Symbol.THUNDERSTORM

    wind_ms = max(0, start.wind_speed_10m)
    gust_ms = ifs_end.wind_gusts_10m
    apparent_temp_c = start.apparent_temperature
    radiation_kw_m2 = None if end.shortwave_radiation is None else end.shortwave_radiation / 1000
    wbgt_c = estimate_wbgt(
        start.temperature_2m, start.relative_humidity_2m, radiation_kw_m2, wind_ms
    )
    return ForecastStep(
        time=datetime.fromtimestamp(timestamp, JAPAN_TIME),
        symbol=symbol,
        temp_c=_round_to_tenths(start.temperature_2m),
        precip_mm=precip_mm,
        precip_prob=_clamp_percent(ifs_end.precipitation_probability),
        wind_ms=_round_to_tenths(wind_ms),
        wind_from_deg=round(start.wind_direction_10m) % 360,
        gust_ms=None if gust_ms is None else _round_to_tenths(max(gust_ms, wind_ms)),
        apparent_temp_c=None if apparent_temp_c is None else _round_to_tenths(apparent_temp_c),
        humidity_percent=_clamp_percent(start.relative_humidity_2m),
        wbgt_c=None if wbgt_c is None else _round_to_tenths(wbgt_c),
    )


def _round_to_tenths(value: float) -> float:
    # Adding zero turns -0.0 into 0.0.
    return round(value, 1) + 0.0


def _clamp_percent(value: float | None) -> int | None:
    return None if value is None else min(100, max(0, round(value)))
