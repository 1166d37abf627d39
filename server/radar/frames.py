"""Selects the frames to play from JMA's frame lists."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

from sources.jma.radar import HOURLY_RAIN_TOTAL, FrameList, TileLayer

PAST_RANGE = timedelta(hours=3)
FORECAST_RANGE = timedelta(hours=6)
LIGHTNING_STEP = timedelta(minutes=10)
# A list that stops updating keeps offering its last run. Hourly runs beyond +6 h are
# normally up to 2 h behind the latest observation.
MAX_NOWCAST_AGE = timedelta(minutes=30)
MAX_HOURLY_FORECAST_AGE = timedelta(hours=3)

FrameKind = Literal["observed", "forecast"]
Measure = Literal["intensity", "hourly_total"]
LayerLists = Mapping[FrameList, Sequence[TileLayer]]


@dataclass(frozen=True)
class Frame:
    kind: FrameKind
    rain: TileLayer
    lightning: TileLayer | None

    @property
    def measure(self) -> Measure:
        return "hourly_total" if self.rain.product == HOURLY_RAIN_TOTAL else "intensity"


def select_frames(lists: LayerLists) -> list[Frame]:
    """Return frames from 3 h before the latest observation to the first at or past +6 h.

    Each list is in ascending order of time, and only the observed one must be present.
    """
    now = lists[FrameList.OBSERVED][-1].valid_time

    def select_recent_runs(frame_list: FrameList, max_age: timedelta) -> list[TileLayer]:
        return [
            layer
            for layer in lists.get(frame_list, ())
            if layer.valid_time > max(now, layer.base_time) and now - layer.base_time <= max_age
        ]

    layers = [layer for layer in lists[FrameList.OBSERVED] if now - layer.valid_time <= PAST_RANGE]
    layers += select_recent_runs(FrameList.NOWCAST, MAX_NOWCAST_AGE)
    for layer in select_recent_runs(FrameList.HOURLY, MAX_HOURLY_FORECAST_AGE):
        if layers[-1].valid_time < min(layer.valid_time, now + FORECAST_RANGE):
            layers.append(layer)

    return [
        Frame(
            kind="observed" if layer.valid_time <= now else "forecast",
            rain=layer,
            lightning=_find_lightning_layer(layer, lists.get(FrameList.LIGHTNING, ())),
        )
        for layer in layers
    ]


def _find_lightning_layer(rain: TileLayer, candidates: Sequence[TileLayer]) -> TileLayer | None:
    """Lightning has 10-minute steps, so a 5-minute frame takes the step in progress."""
    if rain.product == HOURLY_RAIN_TOTAL:
        return None
    for layer in candidates:
        is_step_in_progress = timedelta() <= rain.valid_time - layer.valid_time < LIGHTNING_STEP
        if is_step_in_progress and rain.base_time - layer.base_time <= MAX_NOWCAST_AGE:
            return layer
    return None
