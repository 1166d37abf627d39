"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

import httpx
import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from ads.models import Ad
from articles.models import Article
from config.settings.environment import BASE_DIR
from forecasts.tests.fake_source import FakeForecastSource
from sources.jma.testing import jma  # noqa: F401

pytestmark = pytest.mark.django_db(transaction=True)

# No operation documents a 500, so status_code_conformance rejects it.
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")


@pytest.fixture
def stored_parameters(client, http_mock, jma, course, municipality):  # noqa: F811
    """Stores one of everything, and returns the parameters that generation cannot guess."""
    FakeForecastSource(http_mock)
    course.holes.create(number=1, tee_lat=35.9, tee_lon=139.4, green_lat=35.903, green_lon=139.4)
    article = Article.objects.create(title="題", category="gear", body="本文", status="published")
    Ad.objects.create(
        image="banner.webp", alt_text="広告", link_url="https://ad.test/", ends_on="2099-01-01"
    )
    layer = client.get("/radar/frames").json()[0]["tileUrlTemplate"].split("/")[-4]
    return {
        "/forecast": {"query": {"type": "course", "id": course.id, "model": "short"}},
        "/observations": {"query": {"lat": 35.7, "lon": 139.7}},
        "/radar/intensity-series": {"query": {"lat": 35.7, "lon": 139.7}},
        "/articles/{id}": {"path_parameters": {"id": article.id}},
        "/radar/tiles/{layer}/{z}/{x}/{y}.png": {
            "path_parameters": {"layer": layer, "z": 8, "x": 227, "y": 100}
        },
    }


def list_operations():
    return [result.ok() for result in schema.get_all_operations()]


each_operation = pytest.mark.parametrize(
    "operation", list_operations(), ids=lambda operation: operation.path
)


def call_and_validate(case):
    # The in-process transport does not decompress.
    response = case.call(app=WSGIHandler(), headers={"Accept-Encoding": "identity"})
    case.validate_response(response, checks=CHECKS)
    return response


@schema.parametrize()
@settings(max_examples=40, suppress_health_check=list(HealthCheck))
@pytest.mark.usefixtures("stored_parameters")
def test_generated_request_gets_a_documented_response(case):
    call_and_validate(case)


@each_operation
def test_successful_response_matches_the_schema(operation, stored_parameters):
    case = operation.Case(**stored_parameters.get(operation.path, {}))

    assert call_and_validate(case).status_code == 200


@each_operation
def test_response_while_every_source_fails_matches_the_schema(
    operation,
    stored_parameters,
    http_mock,
    jma,  # noqa: F811
):
    FakeForecastSource(http_mock).fail(httpx.Response(500))
    jma.overrides[""] = httpx.Response(500)
    case = operation.Case(**stored_parameters.get(operation.path, {}))

    assert call_and_validate(case).status_code in (200, 503)
