import pytest
import respx
from django.core.cache import caches
from hypothesis import settings as hypothesis_settings

from catalogue.models import Course, Municipality, Prefecture

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture(autouse=True)
def http_mock():
    """Intercepts every httpx request, so that a request without a route fails the test."""
    with respx.mock(assert_all_called=False) as router:
        yield router


@pytest.fixture
def staff_client(client, admin_user):
    # The test client's login() passes no request, which django-axes requires.
    client.force_login(admin_user, backend="django.contrib.auth.backends.ModelBackend")
    return client


@pytest.fixture
def prefecture(db):
    return Prefecture.objects.create(
        code=11, name="埼玉県", name_kana="さいたまけん", name_en="Saitama", region="関東"
    )


@pytest.fixture
def create_course(prefecture):
    def create(**fields):
        defaults = {
            "id": "c00001",
            "status": Course.Status.PUBLISHED,
            "name": "試験カントリー倶楽部",
            "name_kana": "しけんかんとりーくらぶ",
            "name_en": "Shiken Country Club",
            "prefecture": prefecture,
            "lat": 35.9,
            "lon": 139.4,
        }
        return Course.objects.create(**defaults | fields)

    return create


@pytest.fixture
def course(create_course):
    return create_course()


@pytest.fixture
def municipality(prefecture):
    return Municipality.objects.create(
        code="112011",
        name="川越市",
        name_kana="かわごえし",
        name_en="Kawagoe City",
        prefecture=prefecture,
        office_lat=35.925,
        office_lon=139.486,
    )
