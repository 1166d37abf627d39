import json
from datetime import datetime, timedelta
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from forecasts.aggregation import aggregate_steps
from forecasts.serializers import ForecastStepSerializer
from forecasts.steps import JAPAN_TIME, SEVERITY_BY_SYMBOL, ForecastStep, Symbol

# The app's aggregation is tested against the same file.
CASES = json.loads(Path(__file__).with_name("aggregation_cases.json").read_bytes())
MIDNIGHT = datetime(2027, 1, 16, tzinfo=JAPAN_TIME)

tenths = st.integers(0, 500).map(lambda value: value / 10)
percentages = st.none() | st.integers(0, 100)
hourly_step_lists = st.lists(
    st.builds(
        ForecastStep,
        time=st.integers(0, 30).map(lambda hour: MIDNIGHT + timedelta(hours=hour)),
        symbol=st.sampled_from(Symbol),
        temp_c=tenths,
        precip_mm=tenths,
        precip_prob=percentages,
        wind_ms=tenths,
        wind_from_deg=st.integers(0, 359),
        gust_ms=st.none() | tenths,
        apparent_temp_c=st.none() | tenths,
        humidity_percent=percentages,
        wbgt_c=st.none() | tenths,
    ),
    unique_by=lambda step: step.time,
).map(lambda steps: sorted(steps, key=lambda step: step.time))


def select_covered_hours(step, hourly_steps):
    return [
        hour for hour in hourly_steps if step.time <= hour.time < step.time + timedelta(hours=3)
    ]


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shared_case(case):
    serializer = ForecastStepSerializer(data=case["hourlySteps"], many=True)
    serializer.is_valid(raise_exception=True)

    steps = aggregate_steps(ForecastStep(**fields) for fields in serializer.validated_data)

    assert ForecastStepSerializer(steps, many=True).data == case["expectedSteps"]


@given(hourly_step_lists)
def test_steps_start_at_a_multiple_of_three_hours(hourly_steps):
    assert all(step.time.hour % 3 == 0 for step in aggregate_steps(hourly_steps))


@given(hourly_step_lists)
def test_every_hour_belongs_to_exactly_one_step(hourly_steps):
    steps = aggregate_steps(hourly_steps)

    covered_hours = [hour for step in steps for hour in select_covered_hours(step, hourly_steps)]
    assert covered_hours == hourly_steps


@given(hourly_step_lists)
def test_total_precipitation_is_preserved(hourly_steps):
    total_mm = sum(step.precip_mm for step in aggregate_steps(hourly_steps))

    assert total_mm == pytest.approx(sum(hour.precip_mm for hour in hourly_steps))


@given(hourly_step_lists)
def test_wind_is_that_of_one_hour(hourly_steps):
    for step in aggregate_steps(hourly_steps):
        hours = select_covered_hours(step, hourly_steps)
        assert (step.wind_ms, step.wind_from_deg) in [(h.wind_ms, h.wind_from_deg) for h in hours]


@given(hourly_step_lists)
def test_no_hour_is_more_severe_than_its_step(hourly_steps):
    for step in aggregate_steps(hourly_steps):
        for hour in select_covered_hours(step, hourly_steps):
            assert SEVERITY_BY_SYMBOL[hour.symbol] <= SEVERITY_BY_SYMBOL[step.symbol]
            assert hour.wind_ms <= step.wind_ms
            assert hour.gust_ms is None or hour.gust_ms <= step.gust_ms
            assert hour.wbgt_c is None or hour.wbgt_c <= step.wbgt_c


@given(hourly_step_lists)
def test_aggregating_twice_changes_nothing(hourly_steps):
    steps = aggregate_steps(hourly_steps)

    assert aggregate_steps(steps) == steps
