from datetime import timedelta

import pytest
from django.db import OperationalError, connection
from django.utils import timezone

from operations.models import ComponentStatus
from operations.services import record_success

pytestmark = pytest.mark.django_db


@pytest.fixture
def outage():
    return ComponentStatus.objects.create(
        name="radar",
        failure_count=3,
        first_failure_at=timezone.now() - timedelta(hours=1),
        last_failure_at=timezone.now(),
        last_error="SourceError: internal detail",
    )


def test_reports_each_sources_last_success(client, time_machine):
    time_machine.move_to("2027-01-10T00:00:00Z", tick=False)
    record_success("forecast")

    assert client.get("/health").json() == {
        "status": "ok",
        "isDatabaseAvailable": True,
        "isCacheAvailable": True,
        "sources": [
            {"name": "amedas", "lastSuccessAt": None, "hasOutage": False},
            {"name": "forecast", "lastSuccessAt": "2027-01-10T09:00:00+09:00", "hasOutage": False},
            {"name": "radar", "lastSuccessAt": None, "hasOutage": False},
        ],
        "jobs": [],
    }


def test_an_outage_degrades_the_status_but_answers_200(client, outage):
    response = client.get("/health")

    assert (response.status_code, response.json()["status"]) == (200, "degraded")


def test_error_details_are_not_public(client, outage):
    assert "internal detail" not in client.get("/health").text


def test_reports_a_cache_that_stores_nothing(client, settings):
    dummy_cache = {"BACKEND": "django.core.cache.backends.dummy.DummyCache"}
    settings.CACHES = settings.CACHES | {"default": dummy_cache}

    report = client.get("/health").json()

    assert (report["status"], report["isCacheAvailable"]) == ("degraded", False)


def test_answers_503_without_the_database(client):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = client.get("/health")

    assert (response.status_code, response.json()["isDatabaseAvailable"]) == (503, False)


def test_the_admin_shows_the_outage_and_its_error(staff_client, outage):
    page = staff_client.get("/admin/operations/componentstatus/").text

    assert "障害" in page
    assert "internal detail" in page
