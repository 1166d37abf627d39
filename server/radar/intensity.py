"""The rain intensity at a point, read from the tiles of the latest and the forecast frames."""

import time
from contextlib import suppress
from typing import NamedTuple

from radar.frames import Frame
from radar.geometry import TilePixel, is_point_covered, locate_pixel
from radar.images import read_intensity_class
from radar.tile_storage import find_tiles, format_tile_path
from radar.tiles import create_tile
from sources.errors import SourceError
from sources.jma.radar import RAIN_INTENSITY

SAMPLING_ZOOM = max(RAIN_INTENSITY.native_zooms)
# Frames not downloaded by then are unknown; the next request continues with them.
DOWNLOAD_TIME_LIMIT_SECONDS = 8


class FrameIntensity(NamedTuple):
    frame: Frame
    # None is unknown, which is not the same as dry (0).
    intensity_class: int | None


def read_intensity_series(frames: list[Frame], lat: float, lon: float) -> list[FrameIntensity]:
    observed_count = sum(frame.kind == "observed" for frame in frames)
    series_frames = frames[observed_count - 1 :]
    if not is_point_covered(lat, lon):
        return [FrameIntensity(frame, None) for frame in series_frames]
    return _sample_frames(series_frames, locate_pixel(lat, lon, SAMPLING_ZOOM))


def _sample_frames(frames: list[Frame], pixel: TilePixel) -> list[FrameIntensity]:
    frames_by_path = {format_tile_path(frame.rain.id, pixel.tile): frame for frame in frames}
    stored_tiles = find_tiles(frames_by_path)
    deadline = time.monotonic() + DOWNLOAD_TIME_LIMIT_SECONDS
    series = []
    for path, frame in frames_by_path.items():
        tile = stored_tiles.get(path)
        if tile is None and time.monotonic() < deadline:
            with suppress(SourceError):
                tile = create_tile(frame.rain, pixel.tile)
        intensity_class = read_intensity_class(tile.png, pixel.column, pixel.row) if tile else None
        series.append(FrameIntensity(frame, intensity_class))
    return series
