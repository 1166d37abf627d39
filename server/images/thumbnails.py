from django.db.models.fields.files import FieldFile
from django.utils.html import format_html


def render_thumbnail(image: FieldFile, width: int) -> str:
    if not image:
        return "—"
    return format_html(
        '<img src="{}" alt="" width="{}" loading="lazy" style="max-width:100%;border-radius:6px">',
        image.url,
        width,
    )
