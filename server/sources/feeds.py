"""Client for RSS and Atom feeds and the images that they refer to."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from html import escape, unescape
from io import BytesIO
from time import struct_time
from typing import Any
from urllib.parse import urljoin
from xml.sax import SAXException

import feedparser
import httpx
import nh3

from sources.errors import SourceError, SourceFormatError
from sources.http import send_request

FEED_TIMEOUT_SECONDS = 15
MAX_FEED_BYTES = 5_000_000
MAX_ENTRY_COUNT = 50
IMAGE_TIMEOUT_SECONDS = 10
# Publishing systems write the Unix epoch or year 1 for an unknown date.
VALID_YEARS = range(1990, 2100)
# feedparser tries these last; they accept any bytes and garble Japanese text.
FALLBACK_ENCODINGS = ("windows-1252", "iso-8859-2")


class ImageHostNotAllowedError(SourceError):
    def __init__(self, host: str) -> None:
        super().__init__(f"Image host {host} is not in allowed_hosts")
        self.host = host


@dataclass(frozen=True)
class FeedEntry:
    id: str
    title: str
    url: str
    published_at: datetime | None
    # Untrusted: sanitise before use.
    body_html: str
    image_url: str


def fetch_feed(url: str) -> list[FeedEntry]:
    """Return the newest MAX_ENTRY_COUNT entries, newest first."""
    response = send_request(url, timeout_seconds=FEED_TIMEOUT_SECONDS, max_bytes=MAX_FEED_BYTES)
    document = _parse_document(response.content, response.headers.get("Content-Type", ""))
    entries = [_parse_entry(entry, url) for entry in document.entries]
    now = datetime.now(UTC)
    entries.sort(key=lambda entry: entry.published_at or now, reverse=True)
    return entries[:MAX_ENTRY_COUNT]


def fetch_feed_image(url: str, allowed_hosts: Collection[str], max_bytes: int) -> bytes:
    """`allowed_hosts` holds exact host names, with a port where it is not the default one."""
    try:
        # httpx's own parser, so that the checked host is the one that the request goes to.
        parsed_url = httpx.URL(url)
    except (httpx.InvalidURL, UnicodeError):
        raise SourceFormatError("The image URL is malformed") from None
    if parsed_url.scheme not in ("http", "https") or parsed_url.userinfo:
        raise SourceFormatError("The image URL must be http(s) and hold no credentials")
    host = parsed_url.netloc.decode()
    if host not in allowed_hosts:
        raise ImageHostNotAllowedError(host)
    return send_request(url, timeout_seconds=IMAGE_TIMEOUT_SECONDS, max_bytes=max_bytes).content


def resolve_web_url(reference: str, base_url: str) -> str:
    """Return `reference` as an absolute http(s) URL, or "" if it is anything else."""
    try:
        url = urljoin(base_url, reference.strip()) if reference.strip() else ""
    except ValueError:
        return ""
    return url if url.lower().startswith(("http://", "https://")) else ""


def _parse_document(content: bytes, content_type: str) -> Any:
    # A stream, because feedparser would open bytes as a file name.
    document = feedparser.parse(
        BytesIO(content.lstrip()),
        response_headers={"content-type": content_type},
        sanitize_html=False,
    )
    error = document.get("bozo_exception")
    # feedparser recovers what it can from truncated XML, which would shorten a stored article.
    if isinstance(error, SAXException):
        raise SourceFormatError(f"The feed is not well-formed XML: {error}")
    is_misdeclared = isinstance(error, feedparser.CharacterEncodingOverride)
    if is_misdeclared and document.encoding in FALLBACK_ENCODINGS:
        raise SourceFormatError("The feed is not valid in its declared character encoding")
    if not document.get("version"):
        raise SourceFormatError("The reply is neither RSS nor Atom")
    return document


def _parse_entry(entry: Any, feed_url: str) -> FeedEntry:
    url = resolve_web_url(entry.get("link", ""), feed_url)
    title_html = _convert_to_html(entry.get("title_detail"))
    title = " ".join(unescape(nh3.clean(title_html, tags=set())).split())
    body = entry.content[0] if entry.get("content") else entry.get("summary_detail")
    return FeedEntry(
        id=entry.get("id") or url or title,
        title=title,
        url=url,
        published_at=_parse_published_at(entry),
        body_html=_convert_to_html(body),
        image_url=resolve_web_url(_find_image_url(entry), url or feed_url),
    )


def _convert_to_html(text_construct: Any) -> str:
    if text_construct is None:
        return ""
    value: str = text_construct.value
    return escape(value).replace("\n", "<br>") if text_construct.type == "text/plain" else value


def _parse_published_at(entry: Any) -> datetime | None:
    parts = entry.get("published_parsed") or ("updated_parsed" in entry and entry.updated_parsed)
    if not parts or parts.tm_year not in VALID_YEARS:
        return None
    year, month, day, hour, minute, second = parts[:6]
    return datetime(year, month, day, hour, minute, second, tzinfo=UTC)


def _parse_japan_time(text: str) -> struct_time | None:
    """feedparser would read the zone name JST as UTC, which delays an article by nine hours."""
    if not text.endswith(" JST"):
        return None
    return parsedate_to_datetime(text.replace(" JST", " +0900")).utctimetuple()


feedparser.registerDateHandler(_parse_japan_time)


def _find_image_url(entry: Any) -> str:
    for attachment in [*entry.get("media_content", []), *entry.get("enclosures", [])]:
        if attachment.get("medium") == "image" or attachment.get("type", "").startswith("image/"):
            return str(attachment.get("url", ""))
    thumbnails = entry.get("media_thumbnail")
    return str(thumbnails[0].get("url", "")) if thumbnails else ""
