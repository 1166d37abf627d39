import httpx
import pytest

from radar import intensity
from radar.geometry import locate_pixel
from sources.jma.testing import create_tile_png

pytestmark = pytest.mark.usefixtures("db", "jma")

URL = "/radar/intensity-series?lat=35.9&lon=139.4"


def get_classes(client, url=URL):
    return [item["intensityClass"] for item in client.get(url).json()]


def test_covers_the_latest_observed_and_every_forecast_frame(client):
    frames = client.get("/radar/frames").json()

    series = client.get(URL).json()

    assert series == [
        {key: frame[key] for key in ("time", "kind", "measure")} | {"intensityClass": 3}
        for frame in frames[36:]
    ]


@pytest.mark.parametrize("intensity_class", range(9))
def test_reads_the_class_of_the_pixel_at_the_point(client, jma, intensity_class):
    _, left, top = locate_pixel(35.9, 139.4, 10)
    jma.tile_png = create_tile_png(intensity_class, box=(left, top, left + 1, top + 1))

    assert get_classes(client)[0] == intensity_class


@pytest.mark.parametrize("status", [404, 500])
def test_missing_frame_is_unknown_and_not_dry(client, jma, status):
    jma.tile_png = create_tile_png(intensity_class=0)
    jma.overrides["20270116002000/surf"] = httpx.Response(status)

    assert get_classes(client)[:3] == [0, None, 0]


def test_unknown_frame_is_read_again_by_the_next_request(client, jma):
    jma.overrides["20270116002000/surf"] = httpx.Response(500)
    get_classes(client)
    jma.overrides.clear()

    assert get_classes(client)[1] == 3


def test_only_stored_tiles_are_read_after_the_time_limit(client, monkeypatch):
    client.get("/radar/tiles/hrpns-20270116001500-none-20270116002000/10/908/402.png")
    monkeypatch.setattr(intensity, "DOWNLOAD_TIME_LIMIT_SECONDS", 0)

    assert get_classes(client)[:3] == [None, 3, None]


@pytest.mark.parametrize("point", ["lat=51.5&lon=0", "lat=90&lon=139", "lat=-90&lon=-180"])
def test_point_outside_the_radar_area_is_unknown(client, point):
    assert set(get_classes(client, f"/radar/intensity-series?{point}")) == {None}


def test_invalid_parameter_is_named_in_a_400(client):
    response = client.get("/radar/intensity-series?lat=35.9&lon=east")

    assert response.status_code == 400
    assert response.json()["message"].startswith("lon:")


def test_without_a_frame_list_the_response_is_a_503(client, jma):
    jma.overrides["targetTimes_N1"] = httpx.Response(500)

    assert client.get(URL).status_code == 503


def test_stored_tiles_are_read_in_one_query(client, django_assert_num_queries):
    get_classes(client)

    with django_assert_num_queries(1):
        get_classes(client, "/radar/intensity-series?lat=35.91&lon=139.41")
