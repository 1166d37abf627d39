import pytest
from django.core.cache import caches

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _allow_one_request(settings, time_machine):
    settings.THROTTLE_REQUESTS_PER_MINUTE = 1
    time_machine.move_to("2027-01-16T00:00:15+00:00", tick=False)


@pytest.fixture
def send_request(client):
    def send(address="192.0.2.1", forwarded_for=None):
        headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
        return client.get("/catalogue/version", REMOTE_ADDR=address, headers=headers)

    return send


@pytest.fixture
def _trust_one_proxy(settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}


def test_request_past_the_limit_gets_a_429_with_retry_after(send_request):
    send_request()

    response = send_request()

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response["Retry-After"] == "45"


def test_limit_resets_in_the_next_minute(send_request, time_machine):
    send_request()
    time_machine.shift(45)

    assert send_request().status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_each_subscriber_has_its_own_limit(
    send_request, first_address, second_address, expected_status_code
):
    send_request(first_address)

    assert send_request(second_address).status_code == expected_status_code


def test_forwarded_header_is_ignored_without_a_trusted_proxy(send_request):
    send_request(forwarded_for="198.51.100.1")

    assert send_request(forwarded_for="198.51.100.2").status_code == 429


@pytest.mark.usefixtures("_trust_one_proxy")
def test_entries_before_the_trusted_proxy_are_ignored(send_request):
    send_request(forwarded_for="198.51.100.1, 203.0.113.1")

    assert send_request(forwarded_for="198.51.100.2, 203.0.113.1").status_code == 429


@pytest.mark.usefixtures("_trust_one_proxy")
def test_clients_behind_the_trusted_proxy_are_counted_separately(send_request):
    send_request(forwarded_for="203.0.113.1")

    assert send_request(forwarded_for="203.0.113.2").status_code == 200


def test_limit_is_shared_between_processes(send_request):
    send_request()
    caches["throttle"].clear()

    assert send_request().status_code == 429


def test_batched_counting_exceeds_the_limit_by_less_than_one_batch(send_request, settings):
    settings.THROTTLE_REQUESTS_PER_MINUTE = 300

    status_codes = [send_request().status_code for _ in range(305)]

    assert status_codes == [200] * 302 + [429] * 3
