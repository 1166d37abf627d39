from datetime import UTC, datetime

import pytest

from articles.tests.feed_documents import create_item, create_rss
from sources.errors import SourceError, SourceFormatError, SourceStatusError
from sources.feeds import MAX_ENTRY_COUNT, MAX_FEED_BYTES, FeedEntry, fetch_feed, fetch_feed_image

FEED_URL = "https://partner.test/feed"
ALLOWED_HOSTS = ["img.partner.test"]


@pytest.fixture
def read_feed(http_mock):
    def read(content, content_type="application/xml"):
        http_mock.get(FEED_URL).respond(content=content, content_type=content_type)
        return fetch_feed(FEED_URL)

    return read


def test_reads_an_atom_entry(read_feed):
    entries = read_feed(
        b"""<feed xmlns="http://www.w3.org/2005/Atom"><entry>
            <id>tag:partner.test,2020:1</id><title>Wind &lt;5 m/s</title>
            <link href="/1"/><link rel="enclosure" type="image/png" href="/1.png"/>
            <updated>2020-01-01T09:00:00+09:00</updated>
            <content type="text">a &lt;b&gt;</content>
        </entry></feed>"""
    )

    assert entries == [
        FeedEntry(
            id="tag:partner.test,2020:1",
            title="Wind <5 m/s",
            url="https://partner.test/1",
            published_at=datetime(2020, 1, 1, tzinfo=UTC),
            body_html="a &lt;b&gt;",
            image_url="https://partner.test/1.png",
        )
    ]


def test_reads_an_rss_1_entry(read_feed):
    [entry] = read_feed(
        b"""<rdf:RDF xmlns="http://purl.org/rss/1.0/"
                     xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
            <channel><title>Partner</title></channel>
            <item><title>A</title><link>https://partner.test/1</link>
                  <description>Text</description></item>
        </rdf:RDF>"""
    )

    assert (entry.id, entry.body_html) == ("https://partner.test/1", "Text")


@pytest.mark.parametrize("encoding", ["UTF-8", "Shift_JIS", "EUC-JP"])
@pytest.mark.parametrize("content_type", ["application/rss+xml", "text/xml", "text/html"])
def test_reads_the_declared_encoding(read_feed, encoding, content_type):
    [entry] = read_feed(create_rss(create_item(title="風を読む"), encoding=encoding), content_type)

    assert entry.title == "風を読む"


def test_rejects_text_that_is_not_in_the_declared_encoding(read_feed):
    content = create_rss(create_item(title="風を読む"), encoding="Shift_JIS")

    with pytest.raises(SourceFormatError, match="character encoding"):
        read_feed(content.replace(b"Shift_JIS", b"UTF-8"))


def test_reads_a_feed_with_a_byte_order_mark(read_feed):
    assert len(read_feed(b"\xef\xbb\xbf" + create_rss(create_item()))) == 1


@pytest.mark.parametrize(
    ("date", "expected"),
    [
        ("Wed, 01 Jan 2020 09:00:00 JST", datetime(2020, 1, 1, tzinfo=UTC)),
        ("Thu, 01 Jan 1970 00:00:00 +0000", None),
        ("yesterday", None),
    ],
)
def test_reads_the_publish_time(read_feed, date, expected):
    [entry] = read_feed(create_rss(create_item(extra=f"<pubDate>{date}</pubDate>")))

    assert entry.published_at == expected


def test_limits_the_entry_count(read_feed):
    items = [create_item(index) for index in range(MAX_ENTRY_COUNT + 1)]

    assert len(read_feed(create_rss(*items))) == MAX_ENTRY_COUNT


@pytest.mark.parametrize(
    "content",
    [b"", b"<html><body>Maintenance</body></html>", bytes(MAX_FEED_BYTES + 1)],
    ids=["empty", "web page", "too large"],
)
def test_rejects_a_reply_that_is_not_a_usable_feed(read_feed, content):
    with pytest.raises(SourceFormatError):
        read_feed(content)


@pytest.mark.parametrize(
    "url",
    [
        "https://other.test/1.png",
        "https://img.partner.test.other.test/1.png",
        "https://sub.img.partner.test/1.png",
        "https://img.partner.test@other.test/1.png",
        "https://img.partner.test:8443/1.png",
        "ftp://img.partner.test/1.png",
    ],
)
def test_requests_no_image_outside_the_allowed_hosts(http_mock, url):
    route = http_mock.route().respond(content=b"image")

    with pytest.raises(SourceError):
        fetch_feed_image(url, ALLOWED_HOSTS, max_bytes=100)

    assert not route.called


def test_follows_no_image_redirect(http_mock):
    target_route = http_mock.get("https://other.test/1.png").respond(content=b"image")
    http_mock.get("https://img.partner.test/1.png").respond(
        302, headers={"Location": "https://other.test/1.png"}
    )

    with pytest.raises(SourceStatusError):
        fetch_feed_image("https://img.partner.test/1.png", ALLOWED_HOSTS, max_bytes=100)

    assert not target_route.called
