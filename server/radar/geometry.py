"""Web Mercator XYZ tile arithmetic."""

import math
from typing import NamedTuple

from sources.jma.radar import EAST_LON, NORTH_LAT, SOUTH_LAT, TILE_SIZE_PX, WEST_LON

MAX_ZOOM = 22


class TileCoordinate(NamedTuple):
    zoom: int
    x: int
    y: int

    def get_ancestor(self, zoom: int) -> "TileCoordinate":
        """Return the tile at the lower or equal `zoom` that contains this one."""
        depth = self.zoom - zoom
        return TileCoordinate(zoom, self.x >> depth, self.y >> depth)


class TilePixel(NamedTuple):
    tile: TileCoordinate
    column: int
    row: int


def locate_pixel(lat: float, lon: float, zoom: int) -> TilePixel:
    world_size_px = TILE_SIZE_PX << zoom
    world_x = (lon + 180) / 360 * world_size_px
    world_y = (1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2 * world_size_px
    x, column = divmod(int(world_x), TILE_SIZE_PX)
    y, row = divmod(int(world_y), TILE_SIZE_PX)
    return TilePixel(TileCoordinate(zoom, x, y), column, row)


def is_point_covered(lat: float, lon: float) -> bool:
    return SOUTH_LAT <= lat <= NORTH_LAT and WEST_LON <= lon <= EAST_LON


def is_tile_covered(tile: TileCoordinate) -> bool:
    north_west = locate_pixel(NORTH_LAT, WEST_LON, tile.zoom).tile
    south_east = locate_pixel(SOUTH_LAT, EAST_LON, tile.zoom).tile
    return north_west.x <= tile.x <= south_east.x and north_west.y <= tile.y <= south_east.y
