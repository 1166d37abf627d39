import json
from contextlib import closing
from http.client import HTTPConnection
from typing import NamedTuple

from fault_tests.processes import TIMEOUT_SECONDS

# What the operator's TLS proxy sends.
PROXY_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1"}


class Response(NamedTuple):
    status: int
    content: bytes

    def json(self):
        return json.loads(self.content)


class PendingRequest:
    """Is sent at once and read later, so that one thread can keep many requests in flight."""

    def __init__(self, port, path):
        self._connection = HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)
        # After "Connection: close", gunicorn's event loop would block until the response is read.
        self._connection.request("GET", path, headers=PROXY_HEADERS)

    def read_response(self):
        with closing(self._connection):
            response = self._connection.getresponse()
            return Response(response.status, response.read())


def format_forecast_path(course_id, model="short"):
    return f"/forecast?type=course&id={course_id}&model={model}"
