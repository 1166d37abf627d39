"""Images are named by their content, so a stored file never changes and can be cached forever."""

from hashlib import sha256

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import HttpRequest

from images.processing import convert_for_phones

IMAGE_NAME_PATTERN = r"images/[0-9a-f]{20}\.webp"


def store_image(content: bytes) -> str:
    """Validate, convert and store `content`, and return its name in the storage."""
    return store_converted_image(convert_for_phones(content))


def store_converted_image(webp_content: bytes) -> str:
    name = f"images/{sha256(webp_content).hexdigest()[:20]}.webp"
    if not default_storage.exists(name):
        default_storage.save(name, ContentFile(webp_content))
    return name


def build_image_url(name: str, request: HttpRequest) -> str:
    return request.build_absolute_uri(default_storage.url(name))
