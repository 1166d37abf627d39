"""JMA's radar products: frame lists and map tiles."""

import io
import re
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import Enum
from typing import Any

from PIL import Image

from sources.jma.files import fetch_file, fetch_json, reject_malformed

TILE_SIZE_PX = 256
SOUTH_LAT, NORTH_LAT, WEST_LON, EAST_LON = 20, 48, 118, 150
TIMESTAMP_FORMAT = "%Y%m%d%H%M%S"
MEMBER_PATTERN = re.compile(r"[a-z0-9_]{1,16}")

# Class 1 is under 1 mm/h; the others start at 1, 5, 10, 20, 30, 50 and 80 mm/h.
INTENSITY_COLORS = {
    (242, 242, 255): 1,
    (160, 210, 255): 2,
    (33, 140, 255): 3,
    (0, 65, 255): 4,
    (250, 245, 0): 5,
    (255, 153, 0): 6,
    (255, 40, 0): 7,
    (180, 0, 104): 8,
}


@dataclass(frozen=True)
class Product:
    element: str
    directory: str
    # At every other zoom JMA answers with a transparent placeholder.
    native_zooms: tuple[int, ...]


RAIN_INTENSITY = Product("hrpns", "nowc", (4, 6, 8, 10))
HOURLY_RAIN_TOTAL = Product("rasrf", "rasrf", (4, 6, 8, 10))
LIGHTNING_ACTIVITY = Product("thns", "nowc", (4, 6, 8))
PRODUCTS_BY_ELEMENT = {
    product.element: product for product in (RAIN_INTENSITY, HOURLY_RAIN_TOTAL, LIGHTNING_ACTIVITY)
}


class FrameList(Enum):
    OBSERVED = ("targetTimes_N1.json", RAIN_INTENSITY)
    NOWCAST = ("targetTimes_N2.json", RAIN_INTENSITY)
    HOURLY = ("targetTimes.json", HOURLY_RAIN_TOTAL)
    LIGHTNING = ("targetTimes_N3.json", LIGHTNING_ACTIVITY)

    def __init__(self, file_name: str, product: Product) -> None:
        self.product = product
        self.path = f"jmatile/data/{product.directory}/{file_name}"


@dataclass(frozen=True)
class TileLayer:
    """The tiles of one product, run and time. They never change once published."""

    product: Product
    base_time: datetime
    member: str
    valid_time: datetime

    @property
    def id(self) -> str:
        return f"{self.product.element}/{self.run_path}".replace("/", "-")

    @property
    def run_path(self) -> str:
        base_time = self.base_time.strftime(TIMESTAMP_FORMAT)
        return f"{base_time}/{self.member}/{self.valid_time.strftime(TIMESTAMP_FORMAT)}"

    @classmethod
    def parse_id(cls, layer_id: str) -> "TileLayer":
        element, base_time, member, valid_time = layer_id.split("-")
        return _create_layer(PRODUCTS_BY_ELEMENT[element], base_time, member, valid_time)


def fetch_layers(frame_list: FrameList) -> list[TileLayer]:
    return parse_layers(fetch_json(frame_list.path), frame_list.product)


def fetch_tile(layer: TileLayer, zoom: int, x: int, y: int) -> Image.Image:
    layer_path = f"{layer.product.directory}/{layer.run_path}/surf/{layer.product.element}"
    return parse_tile(fetch_file(f"jmatile/data/{layer_path}/{zoom}/{x}/{y}.png"))


@reject_malformed("radar frame list")
def parse_layers(rows: Any, product: Product) -> list[TileLayer]:
    """Return the newest run of `product` for each valid time, in ascending order of time."""
    layers = [
        _create_layer(product, row["basetime"], row.get("member", "none"), row["validtime"])
        for row in rows
        if product.element in row["elements"]
    ]
    if not layers:
        raise ValueError(f"no row has the element {product.element}")
    layers.sort(key=lambda layer: (layer.valid_time, layer.base_time))
    return list({layer.valid_time: layer for layer in layers}.values())


@reject_malformed("radar tile")
def parse_tile(content: bytes) -> Image.Image:
    image = Image.open(io.BytesIO(content), formats=["PNG"])
    if image.size != (TILE_SIZE_PX, TILE_SIZE_PX):
        raise ValueError(f"expected {TILE_SIZE_PX} px on each side, got {image.size}")
    image.load()
    return image


def _create_layer(product: Product, base_time: str, member: str, valid_time: str) -> TileLayer:
    # `member` becomes a path segment of requests to the source.
    if not MEMBER_PATTERN.fullmatch(member):
        raise ValueError(f"member must match {MEMBER_PATTERN.pattern}, got {member!r}")
    return TileLayer(product, _parse_timestamp(base_time), member, _parse_timestamp(valid_time))


def _parse_timestamp(timestamp: str) -> datetime:
    return datetime.strptime(timestamp, TIMESTAMP_FORMAT).replace(tzinfo=UTC)
