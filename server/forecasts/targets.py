from collections.abc import Collection, Iterable
from typing import NamedTuple

from catalogue.geography import Position
from catalogue.models import Course, Municipality
from forecasts.models import TargetType


class Target(NamedTuple):
    type: str
    id: str
    position: Position

    @property
    def lock_name(self) -> str:
        return f"forecast:{self.type}:{self.id}"


def find_targets(target_type: str, target_ids: Collection[str]) -> list[Target]:
    """Return those of `target_ids` that the published catalogue holds."""
    rows: Iterable[tuple[str, float, float]]
    if target_type == TargetType.COURSE:
        courses = Course.objects.filter(pk__in=target_ids).exclude(status=Course.Status.DRAFT)
        rows = courses.values_list("id", "lat", "lon")
    else:
        municipalities = Municipality.objects.filter(pk__in=target_ids)
        rows = municipalities.values_list("code", "office_lat", "office_lon")
    return [Target(target_type, target_id, Position(lat, lon)) for target_id, lat, lon in rows]
