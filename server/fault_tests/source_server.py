"""Serves a fake source over HTTP on loopback, with a fault that a test can switch."""

import select
import threading
from enum import StrEnum
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx

POLL_INTERVAL_SECONDS = 0.05


class Fault(StrEnum):
    # Holds every request until the client times out or the source recovers.
    SLOW = "slow"
    REFUSING = "refusing"
    TRUNCATED = "truncated"
    DOWN = "down"


class SourceServer:
    """`respond` maps an httpx request, addressed to `origin`, to the healthy reply."""

    def __init__(self, origin, respond):
        self.origin = origin
        self.respond = respond
        self.fault = None
        self.held_requests = set()
        self.abandoned_requests = []
        self._port = 0
        self._server = None
        self.recover()
        self.url = f"http://127.0.0.1:{self._port}"

    def fail(self, fault):
        self.fault = fault
        if fault is Fault.DOWN:
            self.close()

    def recover(self):
        self.fault = None
        if self._server is None:
            self._server = _Server(("127.0.0.1", self._port), _Handler)
            self._server.source = self
            self._port = self._server.server_port
            threading.Thread(
                target=self._server.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True
            ).start()

    def close(self):
        if self._server is not None:
            self._server.shutdown()
            self._server.server_close()
            self._server = None


class _Server(ThreadingHTTPServer):
    request_queue_size = 128


class _Handler(BaseHTTPRequestHandler):
    def do_GET(self):
        source = self.server.source
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        if source.fault is Fault.SLOW and not self._wait_for_recovery(source):
            return
        if source.fault is Fault.REFUSING:
            reply = httpx.Response(429)
        else:
            request = httpx.Request(self.command, source.origin + self.path, content=body)
            reply = source.respond(request)
        length = len(reply.content)
        self.send_response(reply.status_code)
        self.send_header("Content-Length", str(length))
        self.end_headers()
        self.wfile.write(reply.content[: length // 2 if source.fault is Fault.TRUNCATED else None])

    def do_POST(self):
        self.do_GET()

    def _wait_for_recovery(self, source):
        """Return False if the client disconnects first."""
        source.held_requests.add(self)
        try:
            while source.fault is Fault.SLOW:
                readable_sockets, _, _ = select.select(
                    [self.connection], [], [], POLL_INTERVAL_SECONDS
                )
                if readable_sockets:
                    source.abandoned_requests.append(self.path)
                    return False
            return True
        finally:
            source.held_requests.remove(self)
