from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime
from itertools import groupby
from typing import TypeVar

from forecasts.steps import ForecastStep, get_most_severe_symbol

AGGREGATED_STEP_HOURS = 3

Number = TypeVar("Number", int, float)


def aggregate_steps(hourly_steps: Iterable[ForecastStep]) -> list[ForecastStep]:
    """Combine ascending hourly steps into 3-hour steps that start at 0, 3, 6 … o'clock."""
    return [
        _combine_steps(start_time, list(steps))
        for start_time, steps in groupby(hourly_steps, key=_get_aligned_time)
    ]


def _get_aligned_time(step: ForecastStep) -> datetime:
    return step.time.replace(hour=step.time.hour - step.time.hour % AGGREGATED_STEP_HOURS)


def _combine_steps(start_time: datetime, steps: list[ForecastStep]) -> ForecastStep:
    # On a tie, max() returns the earliest hour.
    windiest_step = max(steps, key=lambda step: step.wind_ms)
    return replace(
        steps[0],
        time=start_time,
        symbol=get_most_severe_symbol(*(step.symbol for step in steps)),
        precip_mm=round(sum(step.precip_mm for step in steps), 1),
        precip_prob=_get_maximum(step.precip_prob for step in steps),
        wind_ms=windiest_step.wind_ms,
        wind_from_deg=windiest_step.wind_from_deg,
        gust_ms=_get_maximum(step.gust_ms for step in steps),
        wbgt_c=_get_maximum(step.wbgt_c for step in steps),
    )


def _get_maximum(values: Iterable[Number | None]) -> Number | None:
    return max((value for value in values if value is not None), default=None)
