import httpx
import pytest

from operations.models import ComponentStatus
from radar.geometry import locate_pixel
from radar.images import read_intensity_class
from radar.tasks import refresh_radar_frames
from sources.jma.testing import create_tile_png, read_pixel

pytestmark = pytest.mark.usefixtures("db", "jma")

OBSERVED_LAYER = "hrpns-20270116001500-none-20270116001500"
FORECAST_LAYER = "hrpns-20270116001500-none-20270116004500"
LIGHTNING_LAYER = "thns-20270116001000-none-20270116001000"
COURSE_POSITION = (35.9, 139.4)


def get_tile(client, coordinate="8/227/100", layer=OBSERVED_LAYER):
    return client.get(f"/radar/tiles/{layer}/{coordinate}.png")


def get_course_tile(client, zoom, layer=OBSERVED_LAYER):
    tile = locate_pixel(*COURSE_POSITION, zoom).tile
    return get_tile(client, f"{zoom}/{tile.x}/{tile.y}", layer)


def test_serves_a_translucent_png(client):
    response = get_tile(client)

    assert response["Content-Type"] == "image/png"
    assert read_pixel(response.content, 0, 0) == (33, 140, 255, 191)


@pytest.mark.parametrize(
    ("zoom", "source_zoom"), [(4, 4), (5, 4), (7, 6), (8, 8), (9, 8), (13, 10), (22, 10)]
)
def test_rain_over_the_course_is_drawn_at_every_zoom(client, jma, zoom, source_zoom):
    _, left, top = locate_pixel(*COURSE_POSITION, source_zoom)
    jma.tile_png = create_tile_png(intensity_class=4, box=(left, top, left + 1, top + 1))

    response = get_course_tile(client, zoom)

    _, column, row = locate_pixel(*COURSE_POSITION, zoom)
    assert read_intensity_class(response.content, column, row) == 4


def test_lightning_above_zoom_eight_comes_from_zoom_eight(client, jma):
    response = get_course_tile(client, 10, LIGHTNING_LAYER)

    assert read_pixel(response.content, 0, 0)[3] == 191
    assert jma.requested_paths[-1].endswith("/surf/thns/8/227/100.png")


@pytest.mark.parametrize("coordinate", ["3/7/3", "8/127/85"], ids=["below zoom 4", "London"])
def test_tile_without_source_data_is_transparent_and_not_requested(client, jma, coordinate):
    response = get_tile(client, coordinate)

    assert read_pixel(response.content, 0, 0)[3] == 0
    assert jma.count_requests(".png") == 0


def test_one_download_serves_all_zooms_made_from_it(client, jma):
    for zoom in (13, 10, 11, 13):
        get_course_tile(client, zoom)

    assert jma.count_requests(".png") == 1


def test_tile_may_be_cached_for_as_long_as_it_is_listed(client):
    assert get_tile(client)["Cache-Control"] == "public, max-age=12600"


@pytest.mark.parametrize(
    "layer",
    [
        "hrpns-20270116002000-none-20270116002000",
        "hrpns-20270116001500-immed-20270116001500",
        "rasrf-20270115230000-none-20270116080000",
        "amedas",
    ],
    ids=["not yet published", "wrong member", "beyond the last frame", "malformed"],
)
def test_unlisted_layer_is_a_404_without_a_source_request(client, jma, layer):
    assert get_tile(client, layer=layer).status_code == 404
    assert jma.count_requests(".png") == 0


@pytest.mark.parametrize(
    ("coordinate", "parameter"), [("23/0/0", "z"), ("8/256/100", "x"), ("8/227/256", "y")]
)
def test_coordinate_outside_the_grid_is_named_in_a_400(client, coordinate, parameter):
    response = get_tile(client, coordinate)

    assert response.status_code == 400
    assert response.json()["message"].startswith(f"{parameter}:")


@pytest.mark.parametrize(("run_count", "expected_status"), [(1, 200), (4, 200), (5, 404)])
def test_replaced_frame_stays_available_for_twenty_minutes(client, jma, run_count, expected_status):
    refresh_radar_frames()
    for _ in range(run_count):
        jma.advance_time(minutes=5)
        refresh_radar_frames()

    assert get_tile(client, layer=FORECAST_LAYER).status_code == expected_status


def test_frame_just_stored_by_another_process_is_accepted(client, jma):
    client.get("/radar/frames")
    jma.now = jma.now.replace(minute=20)
    refresh_radar_frames()

    assert get_tile(client, layer="hrpns-20270116002000-none-20270116002000").status_code == 200


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(500),
        httpx.Response(403),
        httpx.Response(200, text="<html>"),
        httpx.ReadTimeout("slow"),
        httpx.ConnectError("refused"),
    ],
    ids=repr,
)
def test_source_failure_is_an_uncacheable_503(client, jma, failure):
    jma.overrides["/8/227/100.png"] = failure

    response = get_tile(client)

    assert (response.status_code, response["Cache-Control"]) == (503, "no-store")


def test_tile_failure_is_recorded_apart_from_the_frame_lists(client, jma):
    jma.overrides[".png"] = httpx.Response(500)

    get_tile(client)

    failure_counts = dict(ComponentStatus.objects.values_list("name", "failure_count"))
    assert failure_counts == {"radar": 0, "radar-tiles": 1}


def test_failing_frame_does_not_block_another(client, jma):
    jma.overrides["20270116004500/surf"] = httpx.Response(500)
    get_tile(client, layer=FORECAST_LAYER)

    assert get_tile(client).status_code == 200


def test_rate_limit_stops_tile_downloads(client, jma):
    jma.overrides[".png"] = httpx.Response(429)

    get_tile(client)
    get_tile(client, layer=FORECAST_LAYER)

    assert jma.count_requests(".png") == 1


def test_source_404_is_an_empty_tile_when_the_zoom_four_tile_loads(client, jma):
    jma.overrides["/8/227/100.png"] = httpx.Response(404)

    response = get_tile(client)

    assert read_pixel(response.content, 0, 0)[3] == 0
    assert jma.requested_paths[-1].endswith("20270116001500/surf/hrpns/4/14/6.png")


@pytest.mark.parametrize("overview_status", [404, 500])
def test_source_404_is_a_failure_when_the_zoom_four_tile_fails(client, jma, overview_status):
    jma.overrides["/8/227/100.png"] = httpx.Response(404)
    jma.overrides["/4/14/6.png"] = httpx.Response(overview_status)

    assert get_tile(client).status_code == 503


@pytest.mark.parametrize("zoom", [8, 9])
def test_empty_tile_from_a_404_is_kept_for_one_minute(client, jma, zoom):
    jma.overrides["/8/227/100.png"] = httpx.Response(404)
    empty_response = get_course_tile(client, zoom)
    jma.overrides.clear()
    jma.advance_time(seconds=60)

    response = get_course_tile(client, zoom)

    assert empty_response["Cache-Control"] == "public, max-age=60"
    assert read_intensity_class(response.content, 0, 0) == 3


def test_stored_tile_survives_a_source_failure(client, jma):
    expected_png = get_tile(client).content
    jma.overrides["jmatile"] = httpx.Response(500)
    jma.advance_time(minutes=20)

    assert get_tile(client).content == expected_png


def test_stored_tile_costs_one_query_in_each_process(client, django_assert_num_queries):
    get_course_tile(client, 13)

    with django_assert_num_queries(1):
        get_course_tile(client, 13)
        get_course_tile(client, 13)
