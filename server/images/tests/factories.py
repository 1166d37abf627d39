from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


@pytest.fixture(autouse=True)
def temporary_storage(settings, tmp_path):
    settings.MEDIA_URL = "/media/"
    settings.MEDIA_ROOT = tmp_path
    settings.STORAGES = {
        **settings.STORAGES,
        "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    }


def create_image(size=(320, 180), *, mode="RGB", color="green", image_format="PNG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def create_upload(size=(320, 180)):
    return SimpleUploadedFile("写真.png", create_image(size))
