"""The stored frame lists, and the tile layers that clients may request."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from radar.frames import Frame, LayerLists, select_frames
from sources.errors import SourceError, SourceFormatError, SourceRateLimitError
from sources.jma.radar import FrameList, TileLayer, fetch_layers
from updates.snapshots import Download, SnapshotStore

# Clients show the latest observed frame as "now", so an older list is not served at all.
MAX_OBSERVATION_AGE = timedelta(minutes=30)
# Each run replaces every forecast frame, while phones still play the list that they hold.
REPLACED_LAYER_GRACE_PERIOD = timedelta(minutes=20)


@dataclass(frozen=True)
class Timeline:
    frames: list[Frame]
    requestable_layer_ids: frozenset[str]


def find_listed_layer(layer_id: str) -> TileLayer | None:
    # Another process may have served a list that is newer than the one in this one's memory.
    is_listed = (
        layer_id in timeline_store.read().value.requestable_layer_ids
        or layer_id in timeline_store.read_latest().value.requestable_layer_ids
    )
    return TileLayer.parse_id(layer_id) if is_listed else None


def _download_timeline(previous_content: Any) -> Download:
    """Only the observed list is required. Another list that fails keeps its previous layers."""
    observed_layers = fetch_layers(FrameList.OBSERVED)
    latest_time = observed_layers[-1].valid_time
    if timezone.now() - latest_time >= MAX_OBSERVATION_AGE:
        raise SourceFormatError(f"The latest observed radar frame is outdated: {latest_time}")

    previous_lists = _parse_lists(previous_content) if previous_content else {}
    lists = {**previous_lists, FrameList.OBSERVED: observed_layers}
    partial_error = None
    for frame_list in (FrameList.NOWCAST, FrameList.HOURLY, FrameList.LIGHTNING):
        try:
            lists[frame_list] = fetch_layers(frame_list)
        except SourceRateLimitError:
            raise
        except SourceError as error:
            partial_error = SourceError(f"{frame_list.path}: {error}")

    content = {
        "lists": {key.name: [layer.id for layer in layers] for key, layers in lists.items()},
        "replaced_at": _track_replaced_layers(previous_content, lists, latest_time),
    }
    return Download(content, latest_time + MAX_OBSERVATION_AGE, partial_error)


def _track_replaced_layers(
    previous_content: Any, lists: LayerLists, latest_time: datetime
) -> dict[str, str]:
    """Map the id of each layer in its grace period to the frame time at which it was replaced."""
    if previous_content is None:
        return {}
    previous_ids = _collect_layer_ids(select_frames(_parse_lists(previous_content)))
    replaced_ids = previous_ids - _collect_layer_ids(select_frames(lists))
    replaced_at = previous_content["replaced_at"] | dict.fromkeys(
        replaced_ids, latest_time.isoformat()
    )
    return {
        layer_id: time
        for layer_id, time in replaced_at.items()
        if latest_time - datetime.fromisoformat(time) < REPLACED_LAYER_GRACE_PERIOD
    }


def _parse_timeline(content: Any) -> Timeline:
    frames = select_frames(_parse_lists(content))
    return Timeline(frames, frozenset({*_collect_layer_ids(frames), *content["replaced_at"]}))


def _parse_lists(content: Any) -> LayerLists:
    return {
        FrameList[name]: [TileLayer.parse_id(layer_id) for layer_id in layer_ids]
        for name, layer_ids in content["lists"].items()
    }


def _collect_layer_ids(frames: list[Frame]) -> set[str]:
    return {layer.id for frame in frames for layer in (frame.rain, frame.lightning) if layer}


timeline_store = SnapshotStore(
    "radar", source_name="radar", download=_download_timeline, parse=_parse_timeline
)
