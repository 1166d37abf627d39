"""The stored form of an article's Markdown, and its conversion to what readers receive."""

import re
import unicodedata

from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage
from django.http import HttpRequest
from markdown_it import MarkdownIt

from images.services import IMAGE_NAME_PATTERN, build_image_url

# Bodies refer to images by storage name, so they survive a move to another host or bucket.
IMAGE_DESTINATION = re.compile(rf"(?<=\]\(){IMAGE_NAME_PATTERN}")
STRONG_SPAN = re.compile(r"(?<![\\*])\*\*(?![\s*])([^*\n]+)(?<![\s\\])\*\*(?!\*)")
WORD_JOINER = "\u2060"

# The same dialect as the app's reader: no raw HTML, and a newline is a line break.
_parser = MarkdownIt("js-default", {"breaks": True})


def prepare_markdown(body: str, request: HttpRequest) -> str:
    """Return `body` with absolute image URLs and with bold spans that work in Japanese text."""
    body = IMAGE_DESTINATION.sub(lambda match: build_image_url(match[0], request), body)
    return STRONG_SPAN.sub(_pad_strong_span, body)


def render_preview_html(body: str, request: HttpRequest) -> str:
    html: str = _parser.render(prepare_markdown(body, request))
    return html


def validate_markdown(body: str) -> None:
    """Reject images outside our storage, and links that the app would not open."""
    errors = []
    for block in _parser.parse(body):
        for token in block.children or []:
            source, link = str(token.attrGet("src")), str(token.attrGet("href"))
            if token.type == "image" and not _is_stored_image(source):
                errors.append(f"画像「{source}」は使えません。「画像」ボタンから追加してください。")
            if token.type == "link_open" and not re.match(r"https?://[^/]", link, re.IGNORECASE):
                errors.append(
                    f"リンク「{link}」は開けません。https:// で始まる URL にしてください。"
                )
    if errors:
        raise ValidationError(errors)


def _is_stored_image(name: str) -> bool:
    return re.fullmatch(IMAGE_NAME_PATTERN, name) is not None and default_storage.exists(name)


def _pad_strong_span(match: re.Match[str]) -> str:
    # CommonMark ignores ** between a letter and punctuation, which in text without spaces
    # would leave the asterisks of これが**「風」**です visible.
    text = match[1]
    prefix = WORD_JOINER if _is_punctuation(text[0]) else ""
    suffix = WORD_JOINER if _is_punctuation(text[-1]) else ""
    return f"**{prefix}{text}{suffix}**"


def _is_punctuation(character: str) -> bool:
    return unicodedata.category(character)[0] in "PS"
