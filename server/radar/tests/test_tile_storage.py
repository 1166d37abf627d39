from datetime import timedelta

import pytest
from django.utils import timezone

from radar import tile_storage
from radar.models import Tile
from radar.tasks import delete_expired_tiles
from radar.tile_storage import StoredTile, find_tile, store_tile

pytestmark = pytest.mark.django_db


def create_tile(lifetime_seconds=60):
    return StoredTile(b"png", timezone.now() + timedelta(seconds=lifetime_seconds))


def list_paths():
    return sorted(Tile.objects.values_list("path", flat=True))


def test_write_beyond_the_maximum_count_evicts_the_oldest_tile(monkeypatch):
    monkeypatch.setattr(tile_storage, "MAX_TILE_COUNT", 2)

    for path in ("a", "b", "c"):
        store_tile(path, create_tile())

    assert list_paths() == ["b", "c"]


def test_expired_tile_is_not_found():
    store_tile("expired", create_tile(lifetime_seconds=-1))

    assert find_tile("expired") is None


def test_task_deletes_only_expired_tiles():
    store_tile("expired", create_tile(lifetime_seconds=-1))
    store_tile("current", create_tile())

    delete_expired_tiles()

    assert list_paths() == ["current"]
