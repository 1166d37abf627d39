import httpx
import pytest

from radar.tasks import refresh_radar_frames

pytestmark = pytest.mark.usefixtures("db", "jma")

TILES_URL = "http://testserver/radar/tiles"
LATEST_OBSERVED_INDEX = 36


def get_frames(client, **options):
    return client.get("/radar/frames", **options).json()


def test_observed_frame_has_templates_on_this_server(client):
    assert get_frames(client)[LATEST_OBSERVED_INDEX] == {
        "time": "2027-01-16T09:15:00+09:00",
        "kind": "observed",
        "measure": "intensity",
        "tileUrlTemplate": TILES_URL + "/hrpns-20270116001500-none-20270116001500/{z}/{x}/{y}.png",
        "lightningTileUrlTemplate": (
            TILES_URL + "/thns-20270116001000-none-20270116001000/{z}/{x}/{y}.png"
        ),
    }


def test_last_frame_is_the_first_hourly_total_past_six_hours(client):
    assert get_frames(client)[-1] == {
        "time": "2027-01-16T16:00:00+09:00",
        "kind": "forecast",
        "measure": "hourly_total",
        "tileUrlTemplate": TILES_URL + "/rasrf-20270115230000-none-20270116070000/{z}/{x}/{y}.png",
        "lightningTileUrlTemplate": None,
    }


def test_templates_follow_the_host_of_each_request(client, settings):
    settings.ALLOWED_HOSTS = ["testserver", "api.example"]
    get_frames(client)

    frames = get_frames(client, headers={"Host": "api.example"}, secure=True)

    assert frames[0]["tileUrlTemplate"].startswith("https://api.example/radar/tiles/")


def test_new_run_gives_a_forecast_time_a_new_url(client, jma):
    previous_frame = get_frames(client)[LATEST_OBSERVED_INDEX + 2]
    jma.advance_time(minutes=5)

    frame = get_frames(client)[LATEST_OBSERVED_INDEX + 1]

    assert frame["time"] == previous_frame["time"]
    assert frame["tileUrlTemplate"] != previous_frame["tileUrlTemplate"]


def test_task_stores_what_requests_then_serve(client, jma):
    refresh_radar_frames()
    jma.requested_paths.clear()

    assert len(get_frames(client)) == 55
    assert jma.requested_paths == []


def test_last_good_list_survives_a_source_failure(client, jma):
    expected_frames = get_frames(client)
    jma.overrides["jmatile"] = httpx.Response(500)
    jma.advance_time(minutes=25)

    assert get_frames(client) == expected_frames


def test_last_good_list_expires_after_thirty_minutes(client, jma):
    get_frames(client)
    jma.overrides["jmatile"] = httpx.Response(500)
    jma.advance_time(minutes=30)

    assert client.get("/radar/frames").status_code == 503


def test_source_that_keeps_serving_an_old_list_is_a_failure(client, jma):
    jma.clock.shift(30 * 60)

    assert client.get("/radar/frames").status_code == 503


def test_failing_lightning_list_leaves_the_rain_frames(client, jma):
    jma.overrides["targetTimes_N3"] = httpx.Response(404)

    templates = [frame["lightningTileUrlTemplate"] for frame in get_frames(client)]

    assert templates == [None] * 55


def test_failing_nowcast_list_keeps_its_previous_run(client, jma):
    get_frames(client)
    jma.overrides["targetTimes_N2"] = httpx.Response(500)
    jma.advance_time(minutes=5)

    first_forecast = get_frames(client)[LATEST_OBSERVED_INDEX + 1]

    assert "hrpns-20270116001500-none-20270116002500" in first_forecast["tileUrlTemplate"]


def test_rate_limit_on_one_list_stops_the_requests_for_the_others(client, jma):
    jma.overrides["targetTimes_N2"] = httpx.Response(429)

    client.get("/radar/frames")

    assert jma.count_requests("targetTimes") == 2


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(0, 0), (2, 1)])
def test_stored_frames_cost_at_most_one_query_a_second(
    client, jma, django_assert_num_queries, elapsed_seconds, expected_count
):
    get_frames(client)
    jma.advance_time(seconds=elapsed_seconds)

    with django_assert_num_queries(expected_count):
        get_frames(client)
