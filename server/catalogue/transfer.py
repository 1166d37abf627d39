"""Moves the published catalogue between the database and its JSON form."""

import json
from typing import Any

from django.db import models, transaction
from django.db.models import F, Prefetch
from django.db.models.functions import Collate

from catalogue.models import Course, Hole, Municipality, Prefecture
from catalogue.serializers import CatalogueSerializer, Record
from catalogue.services import (
    get_catalogue_version,
    lock_catalogue_version,
    raise_catalogue_version,
)

LIST_NAMES = ("courses", "municipalities", "prefectures")


class CatalogueConflictError(Exception):
    """The import would overwrite records that may have been edited."""


def serialize_catalogue() -> Record:
    # Read first: a concurrent change then makes the records newer than the version, never older.
    version = get_catalogue_version()
    # Collation "C" gives the same order on every database.
    holes = Hole.objects.order_by(Collate(F("section"), "C").asc(nulls_first=True), "number")
    courses = Course.objects.exclude(status=Course.Status.DRAFT).order_by("id")
    catalogue = {
        "version": version,
        "courses": courses.prefetch_related(Prefetch("holes", holes)),
        "municipalities": Municipality.objects.order_by("code"),
        "prefectures": Prefecture.objects.order_by("code"),
    }
    return CatalogueSerializer(catalogue).data


def format_catalogue(catalogue: Record) -> str:
    """Return JSON with one record on each line, so that a diff shows the changed records."""
    members = [f'"version": "{catalogue["version"]}"']
    for name in LIST_NAMES:
        lines = ",\n".join(json.dumps(record, ensure_ascii=False) for record in catalogue[name])
        members.append(f'"{name}": [\n{lines}\n]')
    return "{\n" + ",\n".join(members) + "\n}\n"


@transaction.atomic
def import_catalogue(data: Any, *, overwrite: bool = False) -> None:
    """Store every record of `data`, or none. Records that `data` lacks are kept.

    An empty database takes the version of `data`, so that it agrees with an app that bundles
    the same file. Raises ValidationError, or CatalogueConflictError unless `overwrite` is set.
    """
    serializer = CatalogueSerializer(data=data)
    serializer.is_valid(raise_exception=True)
    catalogue = serializer.validated_data

    version = lock_catalogue_version()
    if not Prefecture.objects.exists():
        _store_records(catalogue)
        version.changed_at = catalogue["version"].replace(microsecond=0)
        version.save()
    elif serializer.data != serialize_catalogue():
        if not overwrite:
            raise CatalogueConflictError("The database already holds a different catalogue.")
        _store_records(catalogue)
        raise_catalogue_version()


def _store_records(catalogue: Record) -> None:
    courses, holes = [], []
    for record in catalogue["courses"]:
        fields = dict(record)
        holes += [Hole(course_id=record["id"], **hole) for hole in fields.pop("holes")]
        status = Course.Status.CLOSED if fields.pop("is_closed") else Course.Status.PUBLISHED
        courses.append({**fields, "status": status})
    _upsert_records(Prefecture, "code", catalogue["prefectures"])
    _upsert_records(Municipality, "code", catalogue["municipalities"])
    _upsert_records(Course, "id", courses)
    # The upsert bypasses Course.save(), which sets this flag.
    Course.objects.exclude(entrance_lat=None).update(had_entrance=True)
    Hole.objects.filter(course_id__in=[course["id"] for course in courses]).delete()
    Hole.objects.bulk_create(holes)


def _upsert_records(model: type[models.Model], key_name: str, records: list[Record]) -> None:
    if records:
        model._default_manager.bulk_create(
            [model(**record) for record in records],
            update_conflicts=True,
            unique_fields=[key_name],
            update_fields=[name for name in records[0] if name != key_name],
        )
