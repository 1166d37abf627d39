from collections.abc import Collection
from typing import NamedTuple

from catalogue.models import Course, Municipality
from forecasts.models import TargetType
from sources.open_meteo import Position


class Target(NamedTuple):
    type: str
    id: str
    position: Position

    @property
    def lock_name(self) -> str:
        return f"forecast:{self.type}:{self.id}"


def find_targets(target_type: str, target_ids: Collection[str]) -> list[Target]:
    """Return those of `target_ids` that the published catalogue holds."""
    if target_type == TargetType.COURSE:
        courses = Course.objects.exclude(status=Course.Status.DRAFT)
        rows = courses.values_list("id", "lat", "lon")
    else:
        rows = Municipality.objects.values_list("code", "office_lat", "office_lon")
    return [
        Target(target_type, target_id, Position(lat, lon))
        for target_id, lat, lon in rows.filter(pk__in=target_ids)
    ]
