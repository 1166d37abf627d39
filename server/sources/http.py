import json
import time
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from typing import Any

import httpx
from django.utils.http import parse_http_date_safe

from sources.errors import (
    SourceConnectionError,
    SourceFormatError,
    SourceRateLimitError,
    SourceStatusError,
    SourceTimeoutError,
)

DEFAULT_TIMEOUT_SECONDS = 5.0
DEFAULT_MAX_BYTES = 5_000_000

_client = httpx.Client(headers={"User-Agent": "Kazeyomi/1.0"})


@dataclass(frozen=True)
class SourceResponse:
    status_code: int
    headers: httpx.Headers
    content: bytes


def send_request(
    url: str,
    *,
    method: str = "GET",
    params: Mapping[str, str] | None = None,
    data: Mapping[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    max_bytes: int = DEFAULT_MAX_BYTES,
    accepted_statuses: Collection[int] = (200,),
) -> SourceResponse:
    """Send one request, with `data` form-encoded, and raise a SourceError for every failure.

    Redirects are not followed, because they would carry `headers` to another host.
    """
    deadline = time.monotonic() + timeout_seconds
    try:
        with _client.stream(
            method, url, params=params, data=data, headers=headers, timeout=timeout_seconds
        ) as response:
            if response.status_code not in accepted_statuses:
                raise _create_status_error(response)
            content = _read_content(response, deadline, max_bytes)
    # httpx's messages can quote the URL or a header value, so only the error's type is kept.
    except httpx.TimeoutException:
        raise SourceTimeoutError(f"No complete reply within {timeout_seconds:g} s") from None
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError) as error:
        raise SourceConnectionError(f"The request failed with {type(error).__name__}") from None
    return SourceResponse(response.status_code, response.headers, content)


def parse_json(content: bytes) -> Any:
    try:
        return json.loads(content)
    except (ValueError, RecursionError) as error:
        raise SourceFormatError(f"The reply is not valid JSON: {error}") from None


def _read_content(response: httpx.Response, deadline: float, max_bytes: int) -> bytes:
    content = bytearray()
    for chunk in response.iter_bytes():
        content += chunk
        if len(content) > max_bytes:
            raise SourceFormatError(f"The reply exceeds {max_bytes} bytes")
        # httpx applies its timeout to each read, which a trickling reply never exceeds.
        if time.monotonic() > deadline:
            raise httpx.ReadTimeout("The deadline has passed")
    return bytes(content)


def _create_status_error(response: httpx.Response) -> SourceStatusError:
    message = f"The source answered with status {response.status_code}"
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        return SourceRateLimitError(message, _parse_retry_after(response.headers))
    return SourceStatusError(message, response.status_code)


def _parse_retry_after(headers: httpx.Headers) -> float:
    value = headers.get("Retry-After", "")
    if value.isdecimal():
        return float(value)
    retry_timestamp = parse_http_date_safe(value)
    return max(0, retry_timestamp - time.time()) if retry_timestamp else 0
