from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from PIL import ExifTags, Image

from images.processing import MAX_INPUT_BYTES, convert_for_phones
from images.tests.factories import create_image


def open_converted(content):
    return Image.open(BytesIO(convert_for_phones(content)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF"])
def test_converts_each_accepted_format_to_webp(image_format):
    assert open_converted(create_image(image_format=image_format)).format == "WEBP"


def test_scales_a_wide_photo_down_to_1280_pixels():
    assert open_converted(create_image((4000, 3000), image_format="JPEG")).size == (1280, 960)


def test_does_not_enlarge_a_small_image():
    assert open_converted(create_image((320, 180))).size == (320, 180)


def test_rotates_a_photo_by_its_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = open_converted(create_image((300, 200), image_format="JPEG", exif=exif))

    assert image.size == (200, 300)


def test_removes_the_position_from_a_photo():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    assert not open_converted(create_image(image_format="JPEG", exif=exif)).getexif()


def test_keeps_transparency():
    assert open_converted(create_image(mode="RGBA", color=(0, 0, 0, 0))).mode == "RGBA"


@pytest.mark.parametrize(
    "content",
    [b"<svg xmlns='http://www.w3.org/2000/svg'/>", create_image(image_format="JPEG")[:700]],
    ids=["svg", "truncated"],
)
def test_rejects_an_unreadable_file(content):
    with pytest.raises(ValidationError, match="読み取れません"):
        convert_for_phones(content)


def test_rejects_a_file_over_the_byte_limit():
    with pytest.raises(ValidationError, match="15 MB"):
        convert_for_phones(bytes(MAX_INPUT_BYTES + 1))


def test_rejects_an_image_over_the_pixel_limit():
    with pytest.raises(ValidationError, match="5200万画素"):
        convert_for_phones(create_image((8000, 8000), mode="1", color=0))


def test_rejects_a_tracking_pixel():
    with pytest.raises(ValidationError, match="1×1"):
        convert_for_phones(create_image((1, 1)))
