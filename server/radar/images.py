"""Image operations on 256 px PNG tiles. Results are palette PNGs, half the size of RGBA ones."""

import io
from typing import cast

from PIL import Image

from radar.geometry import TileCoordinate
from sources.jma.radar import INTENSITY_COLORS, TILE_SIZE_PX

# Google's tile layer on iOS ignores `opacity`, so the tiles themselves are translucent.
TILE_OPACITY = 0.75
TILE_SIZE = (TILE_SIZE_PX, TILE_SIZE_PX)


def encode_translucent_tile(image: Image.Image) -> bytes:
    tile = image.copy() if image.mode == "P" else image.convert("RGBA").quantize()
    tile.apply_transparency()
    palette = tile.getpalette("RGBA") or []
    palette[3::4] = [round(alpha * TILE_OPACITY) for alpha in palette[3::4]]
    tile.putpalette(palette, "RGBA")
    return _encode_png(tile)


def enlarge_tile(ancestor_png: bytes, ancestor_zoom: int, tile: TileCoordinate) -> bytes:
    """Cut `tile` out of its ancestor. Nearest-neighbour sampling keeps the legend's colours."""
    tiles_per_side = 1 << (tile.zoom - ancestor_zoom)
    left = tile.x % tiles_per_side * TILE_SIZE_PX // tiles_per_side
    top = tile.y % tiles_per_side * TILE_SIZE_PX // tiles_per_side
    side = max(1, TILE_SIZE_PX // tiles_per_side)
    square = Image.open(io.BytesIO(ancestor_png)).crop((left, top, left + side, top + side))
    return _encode_png(square.resize(TILE_SIZE, Image.Resampling.NEAREST))


def read_intensity_class(png: bytes, column: int, row: int) -> int | None:
    """Return 0 for a dry pixel, 1 to 8 for a legend colour and None for any other colour."""
    pixel = Image.open(io.BytesIO(png)).crop((column, row, column + 1, row + 1)).convert("RGBA")
    red, green, blue, alpha = cast(tuple[int, ...], pixel.getpixel((0, 0)))
    return INTENSITY_COLORS.get((red, green, blue)) if alpha else 0


def _encode_png(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


EMPTY_TILE_PNG = encode_translucent_tile(Image.new("RGBA", TILE_SIZE))
