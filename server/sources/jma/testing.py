"""Test support: builders for JMA's files, and a fake of its server."""

import io
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import pytest
import respx
import time_machine
from django.conf import settings
from PIL import Image

from sources.jma.radar import INTENSITY_COLORS, PRODUCTS_BY_ELEMENT, TIMESTAMP_FORMAT, FrameList

NOW = datetime(2027, 1, 16, 0, 15, tzinfo=UTC)


def create_station(lat: Any = (35, 41.5), lon: Any = (139, 45.0)) -> dict[str, Any]:
    return {"lat": lat, "lon": lon, "alt": 25, "kjName": "東京", "enName": "Tokyo"}


def create_tile_png(
    intensity_class: int = 0, box: tuple[int, int, int, int] = (0, 0, 256, 256)
) -> bytes:
    """Build a tile as JMA does: a 4-bit palette whose first two entries are transparent."""
    image = Image.new("P", (256, 256))
    image.putpalette([255] * 6 + [channel for color in INTENSITY_COLORS for channel in color])
    image.paste(intensity_class + 1, box)
    buffer = io.BytesIO()
    image.save(buffer, "PNG", bits=4, transparency=bytes([0, 0]))
    return buffer.getvalue()


def read_pixel(png: bytes, column: int, row: int) -> Any:
    return Image.open(io.BytesIO(png)).convert("RGBA").getpixel((column, row))


def create_frame_rows(frame_list: FrameList, now: datetime) -> list[dict[str, Any]]:
    """Build the list that JMA publishes when its latest observation is at `now`."""
    now = now.replace(minute=now.minute // 5 * 5, second=0)
    ten_minute_run = now.replace(minute=now.minute // 10 * 10)
    hourly_run = now.replace(minute=0)

    def create_rows(run: datetime, offsets: range, **fields: str) -> list[dict[str, Any]]:
        times = [run + timedelta(minutes=offset) for offset in reversed(offsets)]
        return [
            {
                "basetime": min(run, time).strftime(TIMESTAMP_FORMAT),
                "validtime": time.strftime(TIMESTAMP_FORMAT),
                "elements": [frame_list.product.element],
                **fields,
            }
            for time in times
        ]

    return {
        FrameList.OBSERVED: create_rows(now, range(-180, 1, 5)),
        FrameList.NOWCAST: create_rows(now, range(5, 61, 5)),
        FrameList.LIGHTNING: create_rows(ten_minute_run, range(-180, 61, 10)),
        FrameList.HOURLY: [
            *create_rows(hourly_run - timedelta(hours=1), range(480, 901, 60), member="none"),
            *create_rows(hourly_run, range(60, 361, 60), member="immed"),
            *create_rows(ten_minute_run, range(1), member="immed"),
        ],
    }[frame_list]


class FakeJma:
    """Serves the data of `now`. `overrides` maps a part of a path to a reply or an exception."""

    def __init__(self, router: respx.Router, clock: time_machine.Traveller) -> None:
        self.clock = clock
        self.now = NOW
        self.station_table: dict[str, Any] = {"44132": create_station()}
        self.values_by_station: dict[str, Any] = {"44132": {"temp": [8.5, 0]}}
        self.tile_png = create_tile_png(intensity_class=3)
        self.overrides: dict[str, httpx.Response | Exception] = {}
        self.requested_paths: list[str] = []
        self._base_url = f"{settings.JMA_SOURCE_URL}/"
        router.get(url__startswith=self._base_url).mock(side_effect=self.respond)

    def advance_time(self, **duration: float) -> None:
        """Move the clock and publish the data of the new time."""
        self.clock.shift(timedelta(**duration))
        self.now += timedelta(**duration)

    def count_requests(self, path_part: str) -> int:
        return sum(path_part in path for path in self.requested_paths)

    def respond(self, request: httpx.Request) -> httpx.Response:
        path = str(request.url).removeprefix(self._base_url)
        self.requested_paths.append(path)
        for path_part, override in self.overrides.items():
            if path_part in path:
                if isinstance(override, Exception):
                    raise override
                return httpx.Response(override.status_code, content=override.content)
        return self._serve_tile(path) if path.endswith(".png") else self._serve_file(path)

    def _serve_tile(self, path: str) -> httpx.Response:
        element, zoom = path.split("/")[-4:-2]
        is_native = int(zoom) in PRODUCTS_BY_ELEMENT[element].native_zooms
        return httpx.Response(200, content=self.tile_png if is_native else create_tile_png())

    def _serve_file(self, path: str) -> httpx.Response:
        japan_time = self.now.replace(minute=self.now.minute // 10 * 10) + timedelta(hours=9)
        if path == "amedas/data/latest_time.txt":
            return httpx.Response(200, text=f"{japan_time:%Y-%m-%dT%H:%M}:00+09:00")
        files = {
            "amedas/const/amedastable.json": self.station_table,
            f"amedas/data/map/{japan_time:%Y%m%d%H%M}00.json": self.values_by_station,
            **{listing.path: create_frame_rows(listing, self.now) for listing in FrameList},
        }
        return httpx.Response(200, json=files[path]) if path in files else httpx.Response(404)


@pytest.fixture
def jma(http_mock: respx.Router) -> Iterator[FakeJma]:
    """The fake source, with the clock stopped at NOW."""
    with time_machine.travel(NOW, tick=False) as clock:
        yield FakeJma(http_mock, clock)
