from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction

from catalogue.models import Course, Hole
from catalogue.services import lock_catalogue_version, raise_catalogue_version

PUBLISHED_COURSE_FIELDS = (
    *("id", "status", "name", "name_kana", "name_en", "prefecture", "address"),
    *("lat", "lon", "entrance_lat", "entrance_lon", "bounds", "osm_ref"),
)
PUBLISHED_HOLE_FIELDS = (
    *("course", "section", "number", "par"),
    *("tee_lat", "tee_lon", "green_lat", "green_lon"),
)


@contextmanager
def track_published_changes() -> Iterator[None]:
    """Run the block in a transaction and raise the version if it changed what the app receives.

    A new version makes every app download the catalogue, so drafts and saves without a change
    must not raise it. The lock serialises writers, which keeps the comparison valid.
    """
    with transaction.atomic():
        lock_catalogue_version()
        previous_rows = _read_published_rows()
        yield
        if _read_published_rows() != previous_rows:
            raise_catalogue_version()


def _read_published_rows() -> list[object]:
    courses = Course.objects.exclude(status=Course.Status.DRAFT)
    holes = Hole.objects.filter(course__in=courses).order_by("course", "section", "number")
    return [
        *courses.order_by("id").values_list(*PUBLISHED_COURSE_FIELDS),
        *holes.values_list(*PUBLISHED_HOLE_FIELDS),
    ]
