"""Responses whose body is rendered and compressed once, then served many times."""

import gzip
import hashlib
import re
from dataclasses import dataclass
from typing import Any

from django.http import HttpResponse, HttpResponseNotModified
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request

ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


@dataclass(frozen=True)
class RenderedJson:
    gzipped_body: bytes
    etag: str


def compute_etag(content: bytes) -> str:
    # Weak, because the compressed and the plain representation share it.
    return f'W/"{hashlib.blake2b(content, digest_size=12).hexdigest()}"'


def create_query_cache_key(request: Request) -> str:
    """Identify the path and query. The query is hashed, because it has not been validated yet."""
    return request.path + compute_etag(request.META.get("QUERY_STRING", "").encode())


def render_json(data: Any) -> RenderedJson:
    body = JSONRenderer().render(data)
    return RenderedJson(gzip.compress(body, mtime=0), compute_etag(body))


def create_json_response(
    request: Request, rendered: RenderedJson, *, max_age_seconds: int
) -> HttpResponse:
    """Return `rendered` as a cacheable response: a 304, gzip, or plain if the client needs it."""
    headers = _create_cache_headers(rendered.etag, max_age_seconds) | {"Vary": "Accept-Encoding"}
    if _has_matching_etag(request, rendered.etag):
        return HttpResponseNotModified(headers=headers)
    if ACCEPTS_GZIP.search(request.META.get("HTTP_ACCEPT_ENCODING", "")):
        body = rendered.gzipped_body
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(rendered.gzipped_body)
    return HttpResponse(body, content_type="application/json", headers=headers)


def create_binary_response(
    request: Request, content: bytes, *, content_type: str, max_age_seconds: int
) -> HttpResponse:
    """Return already compressed `content`, such as a PNG, as a cacheable response or a 304."""
    etag = compute_etag(content)
    headers = _create_cache_headers(etag, max_age_seconds)
    if _has_matching_etag(request, etag):
        return HttpResponseNotModified(headers=headers)
    return HttpResponse(content, content_type=content_type, headers=headers)


def _create_cache_headers(etag: str, max_age_seconds: int) -> dict[str, str]:
    return {"ETag": etag, "Cache-Control": f"public, max-age={max_age_seconds}"}


def _has_matching_etag(request: Request, etag: str) -> bool:
    return etag.removeprefix("W/") in request.META.get("HTTP_IF_NONE_MATCH", "")
