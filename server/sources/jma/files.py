from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.conf import settings
from PIL.Image import DecompressionBombError

from sources.errors import SourceFormatError
from sources.http import parse_json, send_request

REQUEST_TIMEOUT_SECONDS = 4
# The largest file, the AMeDAS map, has about 250 KB.
MAX_FILE_BYTES = 2_000_000


def fetch_file(path: str) -> bytes:
    url = f"{settings.JMA_SOURCE_URL}/{path}"
    return send_request(
        url, timeout_seconds=REQUEST_TIMEOUT_SECONDS, max_bytes=MAX_FILE_BYTES
    ).content


def fetch_json(path: str) -> Any:
    return parse_json(fetch_file(path))


@contextmanager
def reject_malformed(description: str) -> Iterator[None]:
    """Decorate a parser, so that content of an unexpected shape raises SourceFormatError."""
    try:
        yield
    except (
        ArithmeticError,
        AttributeError,
        LookupError,
        TypeError,
        ValueError,
        # Pillow raises these three for a truncated, a corrupt and an oversized image.
        OSError,
        SyntaxError,
        DecompressionBombError,
    ) as error:
        raise SourceFormatError(f"The {description} is malformed: {error!r}") from error
