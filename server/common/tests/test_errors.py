from unittest.mock import Mock

import pytest
from django.db import OperationalError


@pytest.fixture
def fail_with(monkeypatch):
    return lambda error: monkeypatch.setattr(
        "catalogue.views.get_catalogue_version", Mock(side_effect=error)
    )


@pytest.mark.parametrize("is_debug", [False, True])
def test_unknown_path_gets_a_json_404(client, settings, is_debug):
    settings.DEBUG = is_debug

    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_gets_a_json_405(client):
    response = client.post("/catalogue")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_database_outage_gets_a_503(client, fail_with):
    fail_with(OperationalError("connection refused"))

    response = client.get("/catalogue")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_unexpected_error_gets_a_json_500_without_details(client, fail_with):
    fail_with(RuntimeError("internal detail"))
    client.raise_request_exception = False

    response = client.get("/catalogue")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_error_is_not_cacheable(client):
    assert client.get("/forecast")["Cache-Control"] == "no-store"
