import re
from datetime import timedelta

import pytest

pytestmark = pytest.mark.usefixtures("admin_user")

NEW_PASSWORD = "fairway-bunker-green"


def sign_in(client, username="admin", password="password", **request_meta):
    credentials = {"username": username, "password": password}
    return client.post("/admin/login/", credentials, **request_meta)


def lock_out(client):
    for _ in range(5):
        sign_in(client, password="wrong")


def request_reset(client, email="admin@example.com"):
    return client.post("/admin/password_reset/", {"email": email})


def reset_password(client, mailoutbox):
    request_reset(client)
    form_url = client.get(re.search(r"/admin/reset/\S+", mailoutbox[0].body)[0]).url
    client.post(form_url, {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD})


def test_the_sign_in_page_is_japanese(client):
    assert "ユーザー名" in client.get("/admin/login/").text


def test_five_failures_lock_out_the_correct_password(client):
    lock_out(client)

    response = sign_in(client)

    assert response.status_code == 429
    assert "15分" in response.text


def test_the_lockout_ends_after_15_minutes(client, time_machine):
    time_machine.move_to("2027-01-10T00:00:00Z")
    lock_out(client)
    time_machine.shift(timedelta(minutes=16))

    assert sign_in(client).status_code == 302


@pytest.mark.parametrize("proxy_count", [0, 1])
def test_a_forged_forwarding_header_does_not_evade_the_lockout(client, settings, proxy_count):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": proxy_count}
    for index in range(5):
        sign_in(client, f"user{index}", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}, 198.51.100.1")

    assert sign_in(client, HTTP_X_FORWARDED_FOR="192.0.2.99, 198.51.100.1").status_code == 429


def test_changing_the_address_does_not_evade_the_lockout(client, settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    for index in range(5):
        sign_in(client, password="wrong", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}")

    assert sign_in(client, HTTP_X_FORWARDED_FOR="192.0.2.99").status_code == 429


def test_another_client_behind_the_proxy_is_not_locked_out(client, settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    for _ in range(5):
        sign_in(client, "other", HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert sign_in(client, HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 302


def test_a_malformed_forwarded_address_still_counts_failures(client, settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    for _ in range(5):
        sign_in(client, password="wrong", HTTP_X_FORWARDED_FOR="unknown")

    assert sign_in(client, HTTP_X_FORWARDED_FOR="unknown").status_code == 429


def test_the_mailed_link_sets_a_new_password(client, mailoutbox):
    reset_password(client, mailoutbox)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 302


def test_a_password_reset_ends_the_lockout(client, mailoutbox):
    lock_out(client)

    reset_password(client, mailoutbox)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 302


def test_repeated_reset_requests_send_one_mail(client, mailoutbox):
    request_reset(client)
    request_reset(client)

    assert len(mailoutbox) == 1


def test_the_reset_form_does_not_reveal_whether_an_address_is_known(client):
    assert request_reset(client, "unknown@example.com").url == request_reset(client).url
