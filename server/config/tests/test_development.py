import pytest

pytestmark = pytest.mark.django_db

PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://other.test", None)]
)
def test_cors_allows_only_the_preview(client, origin, expected_header):
    response = client.get("/catalogue/version", headers={"Origin": origin})

    assert response.get("Access-Control-Allow-Origin") == expected_header


def test_preview_can_read_retry_after_and_date(client):
    response = client.get("/catalogue/version", headers={"Origin": PREVIEW_ORIGIN})

    assert response["Access-Control-Expose-Headers"] == "Retry-After, Date"


@pytest.mark.parametrize(
    ("address", "expected_status_code"), [("127.0.0.1", 200), ("192.0.2.1", 404)]
)
def test_admin_answers_on_loopback_only(client, address, expected_status_code):
    assert client.get("/admin/login/", REMOTE_ADDR=address).status_code == expected_status_code


def test_api_answers_on_the_local_network(client):
    assert client.get("/catalogue/version", REMOTE_ADDR="192.0.2.1").status_code == 200
