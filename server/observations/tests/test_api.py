import httpx
import pytest

from observations.serializers import ObservationSerializer
from observations.tasks import refresh_observations
from sources.jma.testing import create_station

pytestmark = pytest.mark.usefixtures("db", "jma")

URL = "/observations?lat=35.6917&lon=139.75"


def list_station_ids(response):
    return [row["stationId"] for row in response.json()]


def test_returns_the_measurements_with_name_elevation_and_distance(client, jma):
    jma.values_by_station["44132"] = {
        "temp": [8.5, 0],
        "wind": [3.6, 0],
        "windDirection": [14, 0],
        "precipitation1h": [2.5, 0],
    }

    response = client.get("/observations?lat=35.7917&lon=139.75&radiusKm=50")

    assert response.json() == [
        {
            "stationId": "44132",
            "name": "東京",
            "nameEn": "Tokyo",
            "lat": 35.6917,
            "lon": 139.75,
            "elevationM": 25,
            "distanceKm": 11.1,
            "observedAt": "2027-01-16T09:10:00+09:00",
            "tempC": 8.5,
            "windMs": 3.6,
            "windFromDeg": 315,
            "precipMm1h": 2.5,
        }
    ]


def test_rows_have_the_fields_of_the_schema(client):
    [row] = client.get(URL).json()

    assert ObservationSerializer(row).data == row


def test_station_with_only_a_temperature_of_zero_is_returned(client, jma):
    jma.values_by_station["44132"] = {"temp": [0, 0]}

    [row] = client.get(URL).json()

    assert (row["tempC"], row["windMs"], row["precipMm1h"]) == (0, None, None)


def test_north_wind_has_a_direction_of_zero_and_not_null(client, jma):
    jma.values_by_station["44132"] = {"wind": [4, 0], "windDirection": [16, 0]}

    [row] = client.get(URL).json()

    assert (row["windMs"], row["windFromDeg"]) == (4, 0)


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("&radiusKm=1", []),
        ("", ["east-45-km", "north-49-km"]),
        ("&radiusKm=100", ["east-45-km", "north-49-km", "south-56-km", "north-east-66-km"]),
    ],
)
def test_lists_the_stations_within_the_radius_nearest_first(client, jma, query, expected_ids):
    jma.station_table = {
        "south-56-km": create_station(lat=[35, 30], lon=[139, 0]),
        "north-east-66-km": create_station(lat=[36, 26], lon=[139, 30]),
        "north-49-km": create_station(lat=[36, 26.5], lon=[139, 0]),
        "east-45-km": create_station(lat=[36, 0], lon=[139, 30]),
    }
    jma.values_by_station = {station_id: {"temp": [1, 0]} for station_id in jma.station_table}

    response = client.get(f"/observations?lat=36&lon=139{query}")

    assert list_station_ids(response) == expected_ids


@pytest.mark.parametrize(
    ("query", "parameter"),
    [
        ("lon=139", "lat"),
        ("lat=nan&lon=139", "lat"),
        ("lat=35&lon=181", "lon"),
        ("lat=35&lon=139&radiusKm=0.5", "radiusKm"),
        ("lat=35&lon=139&radiusKm=101", "radiusKm"),
    ],
)
def test_invalid_parameter_is_named_in_a_400(client, query, parameter):
    response = client.get(f"/observations?{query}")

    assert response.status_code == 400
    assert response.json()["message"].startswith(f"{parameter}:")


def test_one_download_serves_every_point(client, jma):
    client.get(URL)
    client.get("/observations?lat=34.7&lon=135.5")

    assert jma.count_requests("amedas/data/map") == 1


def test_unchanged_latest_time_downloads_no_map(client, jma):
    client.get(URL)
    jma.advance_time(minutes=2)

    client.get(URL)

    assert (jma.count_requests("latest_time"), jma.count_requests("amedas/data/map")) == (2, 1)


def test_new_measurements_replace_a_cached_response(client, jma):
    client.get(URL)
    jma.values_by_station["44132"] = {"temp": [9.5, 0]}
    jma.advance_time(minutes=5)

    assert client.get(URL).json()[0]["tempC"] == 9.5


def test_task_stores_what_requests_then_serve(client, jma):
    refresh_observations()
    jma.requested_paths.clear()

    assert list_station_ids(client.get(URL)) == ["44132"]
    assert jma.requested_paths == []


@pytest.mark.parametrize(
    ("path", "failure"),
    [
        ("latest_time", httpx.ConnectError("refused")),
        ("latest_time", httpx.Response(429)),
        ("data/map", httpx.ReadTimeout("slow")),
        ("data/map", httpx.Response(404)),
        ("data/map", httpx.Response(200, content=b'{"44132": {"te')),
        ("data/map", httpx.Response(200, json={"44132": {"temp": [None, 5]}})),
        ("amedastable", httpx.Response(500)),
    ],
)
def test_last_good_download_survives_a_source_failure(client, jma, path, failure):
    expected_rows = client.get(URL).json()
    jma.overrides[path] = failure
    jma.advance_time(hours=3)

    assert client.get(URL).json() == expected_rows


def test_last_good_download_expires_after_a_day(client, jma):
    client.get(URL)
    jma.overrides["amedas"] = httpx.Response(500)
    jma.advance_time(hours=24)

    assert client.get(URL).status_code == 503


def test_source_failure_with_nothing_stored_is_a_503(client, jma):
    jma.overrides["amedas"] = httpx.Response(500)

    response = client.get(URL)

    assert (response.status_code, response.json()["code"]) == (503, "source_unavailable")


def test_revalidation_is_a_304(client):
    etag = client.get(URL)["ETag"]

    assert client.get(URL, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(0, 0), (2, 1)])
def test_stored_observations_cost_at_most_one_query_a_second(
    client, jma, django_assert_num_queries, elapsed_seconds, expected_count
):
    client.get(URL)
    jma.advance_time(seconds=elapsed_seconds)

    with django_assert_num_queries(expected_count):
        client.get("/observations?lat=35.5&lon=139.5")
