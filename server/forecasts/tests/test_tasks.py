from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from forecasts.models import ForecastSet
from forecasts.refresh import refresh_forecasts
from forecasts.targets import find_targets
from forecasts.tasks import delete_expired_forecasts, refresh_requested_forecasts
from sources.errors import SourceError


@pytest.fixture
def request_two_courses(get_forecast, create_course):
    create_course(id="c00002", lat=36.5)
    get_forecast(id="c00001")
    get_forecast(id="c00002")


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(24, 0), (25, 1)])
def test_requested_target_is_refreshed_shortly_before_it_expires(
    get_forecast, clock, age_minutes, expected_count
):
    get_forecast()
    clock.shift(timedelta(minutes=age_minutes))

    assert refresh_requested_forecasts() == expected_count


def test_request_after_the_job_does_not_call_the_source(get_forecast, source, clock):
    get_forecast()
    clock.shift(timedelta(minutes=26))
    refresh_requested_forecasts()
    clock.shift(timedelta(minutes=10))

    assert get_forecast(model="extended").json()["fetchedAt"] == "2027-01-16T08:38:00+09:00"
    assert source.refresh_count == 2


def test_target_that_nobody_requested_is_not_refreshed(source, course):
    refresh_requested_forecasts()

    assert source.requests == []


def test_refreshing_stops_an_hour_after_the_last_request(get_forecast, clock):
    get_forecast()
    refresh_counts = []

    for _ in range(3):
        clock.shift(timedelta(minutes=26))
        refresh_counts.append(refresh_requested_forecasts())

    assert refresh_counts == [1, 1, 0]


def test_request_for_a_stored_set_renews_the_demand(get_forecast, clock):
    get_forecast()
    clock.shift(timedelta(minutes=20))
    get_forecast()
    clock.shift(timedelta(minutes=50))

    assert refresh_requested_forecasts() == 1


def test_withdrawn_course_is_not_refreshed(get_forecast, course, clock):
    get_forecast()
    course.status = "draft"
    course.save()
    clock.shift(timedelta(minutes=26))

    assert refresh_requested_forecasts() == 0


def test_targets_are_requested_100_at_a_time(source, create_course, clock):
    course_ids = [create_course(id=f"c{number:05}").id for number in range(101)]
    refresh_forecasts(find_targets("course", course_ids))
    source.requests.clear()
    clock.shift(timedelta(minutes=26))

    refresh_requested_forecasts()

    batch_sizes = [len(request["latitude"].split(",")) for request in source.requests]
    assert batch_sizes == [100, 100, 1, 1]


@pytest.mark.usefixtures("request_two_courses")
def test_each_target_of_a_batch_gets_its_own_weather(get_forecast, clock):
    clock.shift(timedelta(minutes=26))

    refresh_requested_forecasts()

    assert get_forecast(id="c00001").json()["steps"][0]["tempC"] == 35.9
    assert get_forecast(id="c00002").json()["steps"][0]["tempC"] == 36.5


@pytest.mark.usefixtures("request_two_courses")
def test_target_without_values_does_not_fail_its_batch(source, clock):
    source.null_latitudes = {35.9}
    clock.shift(timedelta(minutes=26))

    refresh_requested_forecasts()

    refreshed_sets = ForecastSet.objects.filter(fetched_at=timezone.now())
    assert {forecast_set.target_id for forecast_set in refreshed_sets} == {"c00002"}


def test_source_failure_fails_the_job_and_keeps_the_sets(get_forecast, source, clock):
    stored_set = get_forecast().json()
    clock.shift(timedelta(minutes=26))
    source.fail(httpx.Response(503))

    with pytest.raises(SourceError):
        refresh_requested_forecasts()

    assert get_forecast().json() == stored_set


@pytest.mark.parametrize(("age_hours", "expected_set_count"), [(95, 2), (97, 0)])
def test_sets_are_deleted_after_four_days(get_forecast, clock, age_hours, expected_set_count):
    get_forecast()
    clock.shift(timedelta(hours=age_hours))

    delete_expired_forecasts()

    assert ForecastSet.objects.count() == expected_set_count
