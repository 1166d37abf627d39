"""Translucent tiles at every zoom, made from the few zooms at which JMA has data."""

from datetime import timedelta
from http import HTTPStatus

from django.utils import timezone

from common.backoff import apply_backoff
from common.concurrency import ConcurrencyLimit
from common.locks import try_advisory_lock
from operations.services import record_failure, record_success
from radar.geometry import TileCoordinate, is_tile_covered
from radar.images import EMPTY_TILE_PNG, encode_translucent_tile, enlarge_tile
from radar.tile_storage import TILE_LIFETIME, StoredTile, find_tile, format_tile_path, store_tile
from radar.timeline import find_listed_layer
from sources.errors import SourceBusyError, SourceError, SourceStatusError
from sources.jma.files import REQUEST_TIMEOUT_SECONDS
from sources.jma.radar import TileLayer, fetch_tile

SOURCE_NAME = "radar-tiles"
# A 404 can also come from a tile that is not published yet.
MISSING_TILE_LIFETIME = timedelta(minutes=1)

_source_limit = ConcurrencyLimit(slot_count=6)


def get_listed_tile(layer_id: str, coordinate: TileCoordinate) -> StoredTile | None:
    """Return None for a layer that no recent frame list holds, without asking the source."""
    if tile := find_tile(format_tile_path(layer_id, coordinate)):
        return tile
    layer = find_listed_layer(layer_id)
    return create_tile(layer, coordinate) if layer else None


def create_tile(layer: TileLayer, coordinate: TileCoordinate) -> StoredTile:
    """Download or derive a tile that is not stored. A failure raises SourceError."""
    lower_zooms = [zoom for zoom in layer.product.native_zooms if zoom <= coordinate.zoom]
    if not lower_zooms or not is_tile_covered(coordinate):
        return StoredTile(EMPTY_TILE_PNG, timezone.now() + TILE_LIFETIME)

    source_coordinate = coordinate.get_ancestor(max(lower_zooms))
    source_tile = find_tile(format_tile_path(layer.id, source_coordinate))
    if source_tile is None:
        with _source_limit.reserve_slot():
            source_tile = _download_tile_once(layer, source_coordinate)
    if source_coordinate == coordinate:
        return source_tile

    png = enlarge_tile(source_tile.png, source_coordinate.zoom, coordinate)
    tile = StoredTile(png, source_tile.expires_at)
    store_tile(format_tile_path(layer.id, coordinate), tile)
    return tile


def _download_tile_once(layer: TileLayer, coordinate: TileCoordinate) -> StoredTile:
    path = format_tile_path(layer.id, coordinate)
    with try_advisory_lock(f"tile:{path}", wait_seconds=REQUEST_TIMEOUT_SECONDS) as is_acquired:
        if tile := find_tile(path):
            return tile
        if not is_acquired:
            raise SourceBusyError(f"Another request is still downloading tile {path}")
        tile = _download_tile(layer, coordinate)
        store_tile(path, tile)
        return tile


def _download_tile(layer: TileLayer, coordinate: TileCoordinate) -> StoredTile:
    overview_coordinate = coordinate.get_ancestor(min(layer.product.native_zooms))
    # One failing frame must not block the others, so only a 429 starts a backoff.
    with apply_backoff(SOURCE_NAME):
        try:
            image = fetch_tile(layer, *coordinate)
        except SourceError as error:
            if coordinate == overview_coordinate or not _is_not_found(error):
                record_failure(SOURCE_NAME, error)
                raise
            # JMA answers 404 for a dry tile and for a missing frame. The zoom-4 tile loads
            # only in the first case, and otherwise raises here.
            _download_tile_once(layer, overview_coordinate)
            return StoredTile(EMPTY_TILE_PNG, timezone.now() + MISSING_TILE_LIFETIME)
    record_success(SOURCE_NAME)
    return StoredTile(encode_translucent_tile(image), timezone.now() + TILE_LIFETIME)


def _is_not_found(error: SourceError) -> bool:
    return isinstance(error, SourceStatusError) and error.status_code == HTTPStatus.NOT_FOUND
