"""Finished tiles in PostgreSQL, bounded in count and age, with a copy in each process."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import NamedTuple

from django.utils import timezone

from common.cache import local_cache
from radar.geometry import TileCoordinate
from radar.models import Tile

# An observed frame is listed for three hours and requestable for a grace period after that.
TILE_LIFETIME = timedelta(hours=3, minutes=30)
# About 300 MB when it rains nationwide.
MAX_TILE_COUNT = 100_000
MEMORY_TIMEOUT_SECONDS = 5 * 60


class StoredTile(NamedTuple):
    png: bytes
    expires_at: datetime

    def get_remaining_seconds(self) -> int:
        return max(0, int((self.expires_at - timezone.now()).total_seconds()))


def format_tile_path(layer_id: str, coordinate: TileCoordinate) -> str:
    return f"{layer_id}/{coordinate.zoom}/{coordinate.x}/{coordinate.y}"


def find_tile(path: str) -> StoredTile | None:
    key = f"tile:{path}"
    tile: StoredTile | None = local_cache.get(key)
    if tile is None and (tile := find_tiles([path]).get(path)):
        local_cache.set(key, tile, min(MEMORY_TIMEOUT_SECONDS, tile.get_remaining_seconds()))
    return tile


def find_tiles(paths: Collection[str]) -> dict[str, StoredTile]:
    rows = Tile.objects.filter(path__in=paths, expires_at__gt=timezone.now())
    return {
        path: StoredTile(bytes(png), expires_at)
        for path, png, expires_at in rows.values_list("path", "png", "expires_at")
    }


def store_tile(path: str, tile: StoredTile) -> None:
    [row] = Tile.objects.bulk_create(
        [Tile(path=path, png=tile.png, expires_at=tile.expires_at)],
        update_conflicts=True,
        unique_fields=["path"],
        update_fields=["png", "expires_at"],
    )
    # Evicting on every write holds the bound without Celery, and under any request rate.
    Tile.objects.filter(pk__lte=row.pk - MAX_TILE_COUNT).delete()


def delete_expired_tiles() -> None:
    Tile.objects.filter(expires_at__lte=timezone.now()).delete()
