"""Checks the JMA client, frame selection and tile rendering against recorded files."""

from datetime import timedelta
from itertools import pairwise
from pathlib import Path
from typing import Any

from PIL import Image

from radar.frames import FORECAST_RANGE, select_frames
from radar.images import encode_translucent_tile, read_intensity_class
from sources.contracts.recordings import find_recordings
from sources.http import parse_json
from sources.jma import amedas, radar
from sources.jma.radar import FrameList, TileLayer

TOKYO_STATION_ID = "44132"
LIST_FILE_PATTERNS = {
    FrameList.OBSERVED: "targetTimes_N1.json",
    FrameList.NOWCAST: "targetTimes_N2.json",
    FrameList.LIGHTNING: "targetTimes_N3.json",
    FrameList.HOURLY: "rasrf_targetTimes*.json",
}


def check_recordings(directory: Path) -> None:
    """Raise AssertionError or SourceError if the client misreads a file in `directory`."""
    amedas.parse_latest_time((directory / "amedas" / "latest_time.txt").read_bytes())
    for path in find_recordings(directory, "amedas/map_*.json"):
        _check_map(path, _read_json(directory / "amedas" / "amedastable.json"))

    # Lists in one directory were recorded together.
    lists_by_directory: dict[Path, dict[FrameList, list[TileLayer]]] = {}
    for frame_list, pattern in LIST_FILE_PATTERNS.items():
        for path in find_recordings(directory, f"radar/*/{pattern}"):
            layers = radar.parse_layers(_read_json(path), frame_list.product)
            lists_by_directory.setdefault(path.parent, {})[frame_list] = layers
    for list_directory, lists in lists_by_directory.items():
        if FrameList.OBSERVED in lists:
            _check_frames(list_directory.name, lists)

    for path in find_recordings(directory, "radar/tiles/*.png"):
        _check_tile(path)


def _read_json(path: Path) -> Any:
    return parse_json(path.read_bytes())


def _check_map(path: Path, station_table: Any) -> None:
    readings = amedas.parse_readings(_read_json(path), station_table)
    assert len(readings) > 0.95 * len(station_table), f"{path.name}: {len(readings)} stations"
    [tokyo] = [reading for reading in readings if reading.station_id == TOKYO_STATION_ID]
    assert (tokyo.name_en, tokyo.lat, tokyo.lon) == ("Tokyo", 35.6917, 139.75), f"got {tokyo}"
    assert None not in (tokyo.temp_c, tokyo.wind_ms, tokyo.precip_mm_1h), f"got {tokyo}"
    for reading in readings:
        if reading.wind_ms is not None and reading.wind_from_deg is None:
            assert reading.wind_ms < 0.3, f"{path.name}: wind without a direction: {reading}"


def _check_frames(name: str, lists: dict[FrameList, list[TileLayer]]) -> None:
    frames = select_frames(lists)
    times = [frame.rain.valid_time for frame in frames if frame.measure == "intensity"]
    steps = [later - earlier for earlier, later in pairwise(times)]
    assert steps == [timedelta(minutes=5)] * 48, f"{name}: expected 49 frames 5 minutes apart"
    if FrameList.HOURLY in lists:
        end_time = lists[FrameList.OBSERVED][-1].valid_time + FORECAST_RANGE
        last_times = [frame.rain.valid_time for frame in frames[-2:]]
        assert last_times[0] < end_time <= last_times[1], f"{name}: ends with {last_times}"
    if FrameList.LIGHTNING in lists:
        # The oldest frame can precede the first 10-minute step.
        assert all(frame.lightning for frame in frames[1:49]), f"{name}: lightning has gaps"


def _check_tile(path: Path) -> None:
    image = radar.parse_tile(path.read_bytes())
    png = encode_translucent_tile(image)
    for index, expected_class in _map_first_pixels_to_classes(image).items():
        row, column = divmod(index, radar.TILE_SIZE_PX)
        actual_class = read_intensity_class(png, column, row)
        assert actual_class == expected_class, (
            f"{path.name}: expected class {expected_class} at {column}, {row}, got {actual_class}"
        )


def _map_first_pixels_to_classes(image: Image.Image) -> dict[int, int]:
    """JMA's palette indexes 0 and 1 are dry and 2 to 9 are rain. Its RGBA placeholder is dry."""
    if image.mode != "P":
        return {0: 0}
    pixels = image.tobytes()
    return {pixels.index(palette_index): max(0, palette_index - 1) for palette_index in set(pixels)}
