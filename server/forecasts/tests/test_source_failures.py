import logging
from datetime import timedelta

import httpx
import pytest

from operations.models import ComponentStatus

FAILURES = {
    "timeout": httpx.ReadTimeout("timed out"),
    "dropped connection": httpx.RemoteProtocolError("closed"),
    "429": httpx.Response(429),
    "500": httpx.Response(500),
    "broken JSON": httpx.Response(200, text='{"hourly": {"time": [1'),
    "wrong structure": httpx.Response(200, json={"hourly": []}),
}
each_failure = pytest.mark.parametrize("failure", FAILURES.values(), ids=FAILURES)


@pytest.fixture
def expired_set(get_forecast, clock):
    forecast_set = get_forecast().json()
    clock.shift(timedelta(minutes=31))
    return forecast_set


@each_failure
def test_failure_serves_the_stored_set(get_forecast, source, expired_set, failure):
    source.fail(failure)

    assert get_forecast().json() == expired_set


@each_failure
def test_failure_without_a_stored_set_gets_a_503(get_forecast, source, failure):
    source.fail(failure)

    response = get_forecast()

    assert (response.status_code, response.json()["code"]) == (503, "source_unavailable")


@pytest.mark.parametrize(
    "hour_counts",
    [{"jma_msm": 0, "ecmwf_ifs": 0}, {"ecmwf_ifs": 0}, {"jma_msm": 5, "ecmwf_ifs": 5}],
    ids=["all null", "IFS null", "only past hours"],
)
def test_reply_without_values_keeps_the_stored_set(get_forecast, source, expired_set, hour_counts):
    source.hour_counts |= hour_counts

    assert get_forecast().json() == expired_set


def test_all_null_reply_without_a_stored_set_gets_a_503(get_forecast, source):
    source.hour_counts = {"jma_msm": 0, "ecmwf_ifs": 0}

    assert get_forecast().status_code == 503


def test_short_set_without_msm_values_is_attributed_to_ifs(get_forecast, source):
    source.hour_counts["jma_msm"] = 0

    forecast_set = get_forecast().json()

    assert forecast_set["fallbackModelStartTime"] == "2027-01-16T00:00:00+09:00"
    assert forecast_set["issuedAt"] == "2027-01-15T21:00:00+09:00"


def test_missing_run_time_gives_a_set_without_an_issue_time(get_forecast, source):
    source.run_time_route.mock(return_value=httpx.Response(404))

    assert get_forecast().json()["issuedAt"] is None


def test_expired_set_is_not_cacheable(get_forecast, source, expired_set):
    source.fail(httpx.Response(500))

    assert get_forecast()["Cache-Control"] == "public, max-age=0"


@pytest.mark.parametrize(
    ("failure", "backoff_seconds"),
    [
        (httpx.Response(500), 10),
        (httpx.Response(429), 60),
        (httpx.Response(429, headers={"Retry-After": "5"}), 60),
        (httpx.Response(429, headers={"Retry-After": "300"}), 300),
    ],
)
def test_source_is_called_again_only_after_the_backoff(
    get_forecast, source, clock, failure, backoff_seconds
):
    source.fail(failure)
    get_forecast()
    source.recover()

    clock.shift(backoff_seconds - 1)
    assert (get_forecast().status_code, source.refresh_count) == (503, 0)
    clock.shift(1)
    assert (get_forecast().status_code, source.refresh_count) == (200, 1)


def test_failure_is_recorded_for_staff(get_forecast, source):
    source.fail(httpx.Response(500))

    get_forecast()

    assert ComponentStatus.objects.get(name="forecast").failure_count == 1


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(400, json={"error": True, "reason": "The key secret-key is invalid"}),
        httpx.LocalProtocolError("Illegal header value b'secret-key'"),
    ],
)
def test_api_key_appears_in_no_log_or_response(get_forecast, source, settings, caplog, failure):
    settings.FORECAST_SOURCE_API_KEY = "secret-key"
    caplog.set_level(logging.DEBUG)
    source.fail(failure)

    response = get_forecast()

    assert "forecast failed" in caplog.text
    assert "secret-key" not in caplog.text + response.text
