import gzip
from datetime import timedelta

import pytest

from common.cache import local_cache


def test_short_set_describes_its_target_and_model_run(get_forecast):
    forecast_set = get_forecast().json()

    del forecast_set["steps"]
    assert forecast_set == {
        "targetType": "course",
        "targetId": "c00001",
        "model": "short",
        "stepHours": 1,
        "issuedAt": "2027-01-16T03:00:00+09:00",
        "fetchedAt": "2027-01-16T08:12:00+09:00",
        "fallbackModelStartTime": "2027-01-18T23:00:00+09:00",
    }


def test_extended_set_is_issued_at_the_ifs_run(get_forecast):
    assert get_forecast(model="extended").json()["issuedAt"] == "2027-01-15T21:00:00+09:00"


@pytest.mark.parametrize(
    ("model", "expected_count", "expected_last_time"),
    [("short", 93, "2027-01-19T20:00:00+09:00"), ("extended", 115, "2027-01-30T06:00:00+09:00")],
)
def test_steps_run_from_midnight_to_the_horizon(
    get_forecast, model, expected_count, expected_last_time
):
    times = [step["time"] for step in get_forecast(model=model).json()["steps"]]

    assert times[0] == "2027-01-16T00:00:00+09:00"
    assert (len(times), times[-1]) == (expected_count, expected_last_time)


def test_municipality_is_forecast_at_its_office(get_forecast, source, municipality):
    get_forecast(type="municipality", id=municipality.code)

    assert (source.requests[0]["latitude"], source.requests[0]["longitude"]) == (
        "35.925",
        "139.486",
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("type", "city"),
        ("model", "long"),
        ("model", ""),
        ("id", ""),
        ("id", "c" * 17),
        ("id", "\0"),
    ],
)
def test_bad_parameter_gets_a_400_that_names_it(get_forecast, name, value):
    response = get_forecast(**{name: value})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_parameter")
    assert response.json()["message"].startswith(f"{name}: ")


def test_unknown_id_gets_a_404(get_forecast):
    response = get_forecast(id="c99999")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 404), ("closed", 200)])
def test_only_a_draft_has_no_forecast(get_forecast, create_course, status, expected_status_code):
    create_course(id="c00002", status=status)

    assert get_forecast(id="c00002").status_code == expected_status_code


def test_one_refresh_stores_both_models(get_forecast, source):
    get_forecast(model="short")
    get_forecast(model="extended")

    assert source.refresh_count == 1


@pytest.mark.parametrize(("age_minutes", "expected_refresh_count"), [(29, 1), (30, 2)])
def test_set_is_reused_for_30_minutes(
    get_forecast, source, clock, age_minutes, expected_refresh_count
):
    get_forecast()
    clock.shift(timedelta(minutes=age_minutes))

    get_forecast()

    assert source.refresh_count == expected_refresh_count


def test_local_copy_does_not_outlive_the_set(get_forecast, source, clock):
    get_forecast()
    clock.shift(timedelta(minutes=29, seconds=59))
    get_forecast()
    clock.shift(timedelta(seconds=1))

    assert get_forecast().json()["fetchedAt"] == "2027-01-16T08:42:00+09:00"


def test_moved_course_is_forecast_at_its_new_position(get_forecast, course, clock):
    get_forecast()
    course.lat = 36.5
    course.save()
    clock.shift(timedelta(minutes=5))

    assert get_forecast().json()["steps"][0]["tempC"] == 36.5


def test_response_is_cacheable_until_the_set_expires(get_forecast, clock):
    get_forecast()
    clock.shift(timedelta(minutes=20))

    assert get_forecast()["Cache-Control"] == "public, max-age=600"


def test_revalidation_gets_a_304(get_forecast):
    etag = get_forecast()["ETag"]

    assert get_forecast(headers={"If-None-Match": etag}).status_code == 304


def test_gzip_body_equals_the_plain_body(get_forecast):
    response = get_forecast(headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.content) == get_forecast().content


def test_repeated_request_makes_no_query(get_forecast, django_assert_num_queries):
    get_forecast()

    with django_assert_num_queries(0):
        get_forecast()


def test_stored_set_takes_two_reads_and_no_write(get_forecast, django_assert_num_queries):
    get_forecast()
    local_cache.clear()

    with django_assert_num_queries(2):
        get_forecast()
