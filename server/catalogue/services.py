from datetime import UTC, datetime, timedelta

from django.db import connection, transaction
from django.utils import timezone

from catalogue.models import CatalogueVersion
from updates.services import announce_update

# The version of an empty database: older than the copy that any app bundles.
INITIAL_VERSION = datetime(1970, 1, 1, tzinfo=UTC)


def get_catalogue_version() -> datetime:
    # Runs for every catalogue request, where building a QuerySet costs more than the query.
    with connection.cursor() as cursor:
        cursor.execute("SELECT changed_at FROM catalogue_catalogueversion")
        row = cursor.fetchone()
    return row[0] if row else INITIAL_VERSION


@transaction.atomic
def raise_catalogue_version() -> datetime:
    """Record a published change. Call it in the transaction that makes the change."""
    version = lock_catalogue_version()
    now = timezone.now().replace(microsecond=0)
    version.changed_at = max(now, version.changed_at + timedelta(seconds=1))
    version.save()
    transaction.on_commit(lambda: announce_update("catalogue"))
    return version.changed_at


def lock_catalogue_version() -> CatalogueVersion:
    """Return the version row, locked until the current transaction ends."""
    version, _ = CatalogueVersion.objects.select_for_update().get_or_create(
        pk=1, defaults={"changed_at": INITIAL_VERSION}
    )
    return version
