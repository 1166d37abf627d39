"""Runs a Celery worker and an ASGI server as separate processes that share a real Redis."""

import json
import os
import socket
import subprocess
import sys
import threading
import uuid
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import urlsplit

import httpx
import pytest
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from updates.models import Snapshot

# The test settings blank REDIS_URL for this process and keep its value under this name.
REDIS_URL = os.environ.get("TEST_REDIS_URL")
TIMEOUT_SECONDS = 120

pytestmark = [
    pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set"),
    pytest.mark.django_db(transaction=True),
]


@pytest.fixture
def jma_url(jma):
    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            response = jma.respond(httpx.Request("GET", settings.JMA_SOURCE_URL + self.path))
            self.send_response(response.status_code)
            self.end_headers()
            self.wfile.write(response.content)

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def run_module(jma_url):
    """Run `python -m <command>` on the test database until the block ends."""
    database_url = urlsplit(os.environ.get("DATABASE_URL") or "postgres://")
    test_database = f"{database_url.netloc}/{connection.settings_dict['NAME']}"
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": f"postgres://{test_database}?{database_url.query}",
        "REDIS_URL": REDIS_URL,
        "JMA_SOURCE_URL": jma_url,
    }

    @contextmanager
    def run(command, **options):
        arguments = [sys.executable, "-m", *command.split()]
        with subprocess.Popen(
            arguments, cwd=settings.BASE_DIR, env=environment, **options
        ) as process:
            try:
                yield process
            finally:
                process.terminate()

    return run


@pytest.fixture
def websocket(run_module):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"ws://127.0.0.1:{listener.getsockname()[1]}/updates"
        command = f"uvicorn config.asgi:application --fd {listener.fileno()}"
        with (
            run_module(command, pass_fds=[listener.fileno()]),
            connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as client,
        ):
            yield client


def test_update_travels_from_a_celery_worker_through_redis_to_a_client(run_module, websocket):
    queue = f"test-{uuid.uuid4()}"
    task = "observations.tasks.refresh_observations"

    with (
        run_module(f"celery -A config worker --pool solo --queues {queue} --without-mingle"),
        run_module(f"celery -A config call {task} --queue {queue}"),
    ):
        message = websocket.recv(timeout=TIMEOUT_SECONDS)

    assert json.loads(message) == {"topic": "observations"}
    assert Snapshot.objects.filter(topic="observations").exists()
