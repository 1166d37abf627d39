import math
from typing import IO

from django.core.exceptions import ValidationError
from PIL import Image

from images.forms import ImageModelForm, PhoneImageField

BANNER_ASPECT_RATIO = 320 / 50
ASPECT_RATIO_TOLERANCE = 0.03


def validate_banner_shape(file: IO[bytes]) -> None:
    width, height = Image.open(file).size
    if not math.isclose(width / height, BANNER_ASPECT_RATIO, rel_tol=ASPECT_RATIO_TOLERANCE):
        raise ValidationError(
            f"画像の縦横比が合いません（横が縦の {width / height:.1f} 倍）。"
            f"1280×200 ピクセルなど、横が縦の {BANNER_ASPECT_RATIO} 倍の画像にしてください。"
        )


class BannerImageField(PhoneImageField):
    default_validators = [validate_banner_shape]


class AdForm(ImageModelForm):
    class Meta(ImageModelForm.Meta):
        field_classes = {"image": BannerImageField}
