from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Any

from django.utils import timezone

from observations.stations import StationIndex
from sources.jma import amedas
from updates.snapshots import Download, SnapshotStore

# How long the last good download is served while the source fails. The app marks it as stale.
RETENTION = timedelta(hours=24)


@dataclass(frozen=True)
class NationwideObservations:
    observed_at: str
    stations: StationIndex


def _download_observations(previous_content: Any) -> Download:
    observed_at = amedas.fetch_latest_time()
    content = previous_content
    if content is None or content["observed_at"] != observed_at.isoformat():
        content = {
            "observed_at": observed_at.isoformat(),
            "readings": [asdict(reading) for reading in amedas.fetch_readings(observed_at)],
        }
    return Download(content, expires_at=timezone.now() + RETENTION)


def _parse_observations(content: Any) -> NationwideObservations:
    readings = [amedas.StationReading(**fields) for fields in content["readings"]]
    return NationwideObservations(content["observed_at"], StationIndex(readings))


observation_store = SnapshotStore(
    "observations",
    source_name="amedas",
    download=_download_observations,
    parse=_parse_observations,
)
