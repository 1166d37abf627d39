import itertools

import httpx
import pytest

from sources.errors import (
    SourceConnectionError,
    SourceFormatError,
    SourceRateLimitError,
    SourceStatusError,
    SourceTimeoutError,
)
from sources.http import send_request

URL = "http://source.test/data"


def test_accepted_status_is_returned(http_mock):
    http_mock.get(URL).respond(404)

    assert send_request(URL, accepted_statuses=(200, 404)).status_code == 404


def test_redirect_is_not_followed(http_mock):
    http_mock.get(URL).respond(302, headers={"Location": "http://other.test/"})

    with pytest.raises(SourceStatusError, match="302"):
        send_request(URL)


def test_endless_reply_is_rejected_at_the_size_limit(http_mock):
    http_mock.get(URL).mock(httpx.Response(200, content=itertools.repeat(b"x" * 100)))

    with pytest.raises(SourceFormatError, match="1000 bytes"):
        send_request(URL, max_bytes=1000)


def test_reply_that_ends_after_the_deadline_times_out(http_mock):
    http_mock.get(URL).respond(content=b"late")

    with pytest.raises(SourceTimeoutError):
        send_request(URL, timeout_seconds=0)


def test_refused_connection_is_a_source_error(http_mock):
    http_mock.get(URL).mock(side_effect=httpx.ConnectError)

    with pytest.raises(SourceConnectionError):
        send_request(URL)


@pytest.mark.parametrize(
    ("retry_after", "expected_seconds"),
    [("120", 120), ("Sat, 16 Jan 2027 00:05:00 GMT", 300), ("soon", 0), ("-5", 0)],
)
def test_retry_after_is_read_as_seconds(http_mock, time_machine, retry_after, expected_seconds):
    time_machine.move_to("2027-01-16T00:00:00+00:00", tick=False)
    http_mock.get(URL).respond(429, headers={"Retry-After": retry_after})

    with pytest.raises(SourceRateLimitError) as raised:
        send_request(URL)

    assert raised.value.retry_after_seconds == expected_seconds
