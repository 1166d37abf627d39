from datetime import date, datetime

import pytest

from ads.models import Ad
from images.tests.factories import create_upload

FIELDS = {
    "sponsor_name": "広告主",
    "alt_text": "春のセール",
    "link_url": "https://sponsor.test/",
    "starts_on": date(2027, 4, 1),
    "ends_on": date(2027, 4, 30),
    "is_active": True,
}


@pytest.fixture
def ad(db, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-04-10T12:00+09:00"))
    return Ad.objects.create(image="images/banner.webp", **FIELDS)


def add_ad(client, size=(1280, 200), **fields):
    return client.post("/admin/ads/ad/add/", FIELDS | {"image": create_upload(size)} | fields)


def test_returns_a_banner_without_the_internal_sponsor_name(client, ad):
    assert client.get("/ads").json() == [
        {
            "id": str(ad.id),
            "imageUrl": "http://testserver/media/images/banner.webp",
            "altText": "春のセール",
            "linkUrl": "https://sponsor.test/",
            "endsAt": "2027-04-30T23:59:59+09:00",
        }
    ]


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        ("2027-03-31T23:59+09:00", 0),
        ("2027-04-01T00:00+09:00", 1),
        ("2027-04-30T23:59+09:00", 1),
        ("2027-05-01T00:00+09:00", 0),
    ],
)
def test_follows_the_date_range_in_japan_time(client, ad, time_machine, now, expected_count):
    time_machine.move_to(datetime.fromisoformat(now).timestamp())

    assert len(client.get("/ads").json()) == expected_count


def test_hides_a_paused_banner(client, ad):
    Ad.objects.update(is_active=False)

    assert client.get("/ads").json() == []


def test_sets_no_cookie(client, ad):
    assert not client.get("/ads").cookies


def test_lists_a_running_banner_for_staff(ad, staff_client):
    assert "掲載中" in staff_client.get("/admin/ads/ad/").text


def test_serves_an_uploaded_banner(staff_client):
    add_ad(staff_client, size=(2560, 400))

    assert staff_client.get(Ad.objects.get().image.url).status_code == 200


def test_rejects_an_image_of_another_shape(staff_client):
    assert "縦横比が合いません" in add_ad(staff_client, size=(300, 250)).text


def test_rejects_an_end_before_the_start(staff_client):
    assert "掲載開始日以降" in add_ad(staff_client, ends_on=date(2027, 3, 31)).text


def test_rejects_a_link_that_is_not_http(staff_client):
    response = add_ad(staff_client, link_url="ftp://sponsor.test/")

    assert "link_url" in response.context["adminform"].form.errors
