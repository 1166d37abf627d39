import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection
from django.test import Client

LAYER_URL = "/radar/tiles/hrpns-20270116001500-none-20270116001500"


def get_statuses_concurrently(urls):
    """Each thread has its own database session, as each process has."""
    barrier = threading.Barrier(len(urls))

    def get_status(url):
        barrier.wait()
        try:
            return Client().get(url).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(urls)) as executor:
        return list(executor.map(get_status, urls))


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_requests_download_the_frame_lists_once(jma):
    statuses = get_statuses_concurrently(["/radar/frames"] * 8)

    assert statuses == [200] * 8
    assert jma.count_requests("targetTimes_N1") == 1


@pytest.mark.django_db(transaction=True)
def test_burst_larger_than_the_slot_count_succeeds_with_one_download_for_each_source_tile(
    client, jma
):
    client.get("/radar/frames")
    urls = [f"{LAYER_URL}/9/{x}/{y}.png" for x in range(452, 456) for y in range(200, 204)]

    statuses = get_statuses_concurrently(urls)

    assert statuses == [200] * 16
    assert jma.count_requests(".png") == 4
