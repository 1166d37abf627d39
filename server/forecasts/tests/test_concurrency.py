from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.test import Client

from common.concurrency import ConcurrencyLimit
from forecasts import services

pytestmark = pytest.mark.django_db(transaction=True)


def request_concurrently(request_count):
    """Each thread has its own database session, as separate processes do."""

    def get_forecast(index):
        model = "short" if index % 2 else "extended"
        try:
            return Client().get(f"/forecast?type=course&id=c00001&model={model}")
        finally:
            connection.close()

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(get_forecast, range(request_count)))


@pytest.mark.usefixtures("course")
def test_concurrent_first_requests_cause_one_refresh(source):
    source.delay_seconds = 0.1

    responses = request_concurrently(8)

    assert {response.status_code for response in responses} == {200}
    assert source.refresh_count == 1


def test_concurrent_requests_for_an_hour_old_set_all_get_the_new_one(get_forecast, source, clock):
    get_forecast()
    clock.shift(timedelta(hours=1))
    source.delay_seconds = 0.1

    responses = request_concurrently(8)

    assert {response.json()["fetchedAt"] for response in responses} == {"2027-01-16T09:12:00+09:00"}
    assert source.refresh_count == 2


def test_stored_set_is_served_while_a_slow_source_holds_every_slot(
    get_forecast, source, clock, monkeypatch
):
    stored_set = get_forecast().json()
    clock.shift(timedelta(minutes=31))
    limit = ConcurrencyLimit(slot_count=1)
    monkeypatch.setattr(services, "_source_limit", limit)

    with limit.reserve_slot():
        assert get_forecast().json() == stored_set
    assert source.refresh_count == 1
