from collections.abc import Sequence
from typing import NamedTuple

from common.geography import measure_distance_km


class Position(NamedTuple):
    lat: float
    lon: float


# Boxes of (south, west, north, east) that cover Japan's inhabited islands and leave out the
# neighbouring mainland and Taiwan.
JAPAN_BOXES = (
    (24.0, 122.9, 31.0, 131.5),  # Okinawa and Amami
    (31.0, 128.3, 34.0, 141.0),  # Kyushu, southern Shikoku and Kii
    (34.0, 129.1, 34.8, 141.0),  # Tsushima to Izu
    (34.8, 131.5, 41.3, 142.2),  # The rest of Honshu
    (41.3, 139.2, 45.6, 149.0),  # Hokkaido
    (24.0, 141.0, 28.0, 142.5),  # Ogasawara
)


def is_in_box(position: Position, box: Sequence[float]) -> bool:
    south, west, north, east = box
    return south <= position.lat <= north and west <= position.lon <= east


def is_in_japan(position: Position) -> bool:
    return any(is_in_box(position, box) for box in JAPAN_BOXES)


def measure_distance_m(start: Position, end: Position) -> float:
    return 1000 * measure_distance_km(*start, *end)
