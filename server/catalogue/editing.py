from django.db.models import QuerySet

from catalogue.models import DeletedHole, Hole


def delete_holes(holes: QuerySet[Hole]) -> None:
    """Delete `holes` and keep the OpenStreetMap refresh from adding them again."""
    DeletedHole.objects.bulk_create(
        DeletedHole(course_id=hole.course_id, section=hole.section, number=hole.number)
        for hole in holes
    )
    holes.delete()
