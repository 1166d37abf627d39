"""Turns the untrusted HTML of a feed entry into Markdown."""

import re
from collections.abc import Callable
from urllib.parse import quote

import nh3
from bs4 import BeautifulSoup, Tag
from markdownify import ATX, MarkdownConverter

from sources.feeds import resolve_web_url

ALLOWED_TAGS = {
    *("h1", "h2", "h3", "h4", "h5", "h6", "p", "div", "br", "hr", "blockquote"),
    *("strong", "b", "em", "i", "del", "s", "a", "img", "figure", "figcaption"),
    *("ul", "ol", "li", "dl", "dt", "dd", "table", "thead", "tbody", "tr", "th", "td"),
}
ALLOWED_ATTRIBUTES = {
    "a": {"href"},
    "img": {"src", "alt"},
    "ol": {"start"},
    "th": {"colspan"},
    "td": {"colspan"},
}
# Ruby readings (rt, rp) would otherwise run into the words that they annotate.
REMOVED_TAGS = {"script", "style", "iframe", "noscript", "object", "form", "svg", "rt", "rp"}

ImageResolver = Callable[[str], str | None]


def convert_html_to_markdown(html: str, base_url: str, resolve_image: ImageResolver) -> str:
    """`resolve_image` maps an image's URL to a storage name, or to None to omit the image."""
    sanitized_html = nh3.clean(
        html,
        tags=ALLOWED_TAGS,
        clean_content_tags=REMOVED_TAGS,
        attributes=ALLOWED_ATTRIBUTES,
        url_schemes={"http", "https"},
    )
    document = BeautifulSoup(sanitized_html, "html.parser")
    for image in document.find_all("img"):
        _replace_image_source(image, base_url, resolve_image)
    for link in document.find_all("a"):
        _make_link_absolute(link, base_url)

    converter = _EntryConverter(
        heading_style=ATX, bullets="-", escape_misc=True, table_infer_header=True, autolinks=False
    )
    return converter.convert_soup(document).strip()


def _replace_image_source(image: Tag, base_url: str, resolve_image: ImageResolver) -> None:
    url = resolve_web_url(str(image.get("src", "")), base_url)
    name = resolve_image(url) if url else None
    if name is None:
        image.decompose()
        return
    image["src"] = name
    # markdownify writes alt text unescaped, so brackets in it could open another image.
    image["alt"] = " ".join(re.sub(r"[\[\]\\`<]", " ", str(image.get("alt", ""))).split())


def _make_link_absolute(link: Tag, base_url: str) -> None:
    url = resolve_web_url(str(link.get("href", "")), base_url)
    if url and not link.find("img"):
        # Parentheses and spaces would end a Markdown destination.
        link["href"] = quote(url, safe="%/:?#@!$&'*+,;=")
    else:
        link.unwrap()


class _EntryConverter(MarkdownConverter):
    def escape(self, text: str, parent_tags: set[str]) -> str:
        escaped_text = super().escape(text, parent_tags)  # type: ignore[misc]  # Not in the stubs.
        # An exclamation mark directly before a link would turn the link into an image.
        return re.sub(r"!$", r"\\!", escaped_text)
