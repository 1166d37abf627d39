"""Validates an image and re-encodes it at a size that suits a phone."""

from io import BytesIO

from django.core.exceptions import ValidationError
from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
MAX_INPUT_MEGABYTES = 15
MAX_INPUT_BYTES = MAX_INPUT_MEGABYTES * 1024 * 1024
MAX_INPUT_PIXELS = 52_000_000
# Rejects the spacer and tracking pixels that feeds embed.
MIN_SIDE_PIXELS = 32
MAX_OUTPUT_SIZE = (1280, 1920)
WEBP_QUALITY = 82

UNREADABLE_MESSAGE = (
    "画像を読み取れません。JPEG・PNG・WebP・GIF・AVIF のいずれかで保存し直してください"
    "（iPhone の HEIC 形式と SVG は使えません）。"
)
TOO_MANY_PIXELS_MESSAGE = (
    f"画像が大きすぎます。{MAX_INPUT_PIXELS // 10_000}万画素以下にしてください。"
)


def validate_byte_count(byte_count: int) -> None:
    if byte_count > MAX_INPUT_BYTES:
        raise ValidationError(f"画像のファイルは {MAX_INPUT_MEGABYTES} MB 以下にしてください。")


def convert_for_phones(content: bytes) -> bytes:
    """Return `content` as an upright WebP within MAX_OUTPUT_SIZE, without EXIF (GPS) data."""
    validate_byte_count(len(content))
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as original:
            _validate_dimensions(*original.size)
            upright = ImageOps.exif_transpose(original)
            image = upright.convert("RGBA" if upright.has_transparency_data else "RGB")
            # A CMYK or greyscale profile does not describe the converted pixels.
            color_profile = original.info.get("icc_profile") if "RGB" in original.mode else None
    except Image.DecompressionBombError as error:
        raise ValidationError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError(UNREADABLE_MESSAGE) from error

    image.thumbnail(MAX_OUTPUT_SIZE, Image.Resampling.LANCZOS)
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, icc_profile=color_profile)
    return output.getvalue()


def _validate_dimensions(width: int, height: int) -> None:
    if width * height > MAX_INPUT_PIXELS:
        raise ValidationError(TOO_MANY_PIXELS_MESSAGE)
    if min(width, height) < MIN_SIDE_PIXELS:
        raise ValidationError(
            f"画像が小さすぎます（{width}×{height}）。"
            f"縦横とも {MIN_SIDE_PIXELS} ピクセル以上にしてください。"
        )
