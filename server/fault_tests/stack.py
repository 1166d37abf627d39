"""The production processes, with a PostgreSQL, a Redis and fake sources of their own."""

import json
import os
import socket
import subprocess
import sys
import time
from datetime import UTC, datetime
from itertools import count

import httpx
import respx
from celery import Celery
from django.conf import settings

from articles.tests.feed_documents import create_item, create_rss
from config.tests.test_production import REQUIRED_VARIABLES
from fault_tests.api_client import PendingRequest, format_forecast_path
from fault_tests.processes import ServerProcess, wait_until
from fault_tests.source_server import SourceServer
from forecasts.tests.fake_source import FakeForecastSource
from sources.jma.testing import FakeJma
from sources.tests.overpass_elements import create_boundary, create_hole

COURSE_COUNT = 1000
JOB_INTERVAL_SECONDS = 10
REFRESH_JOB = "forecasts.tasks.refresh_requested_forecasts"
FEED_JOB = "articles.tasks.import_feeds"
CATALOGUE_JOB = "catalogue.tasks.refresh_catalogue"
OBSERVATIONS_PATH = "/observations?lat=35.7&lon=139.7"


class Stack:
    """Two gunicorn instances with one worker each, so that a test chooses the process."""

    def __init__(self, postgres, redis, cleanup):
        self.postgres = postgres
        self.redis = redis
        self._cleanup = cleanup
        self._course_numbers = count(2)
        self._tile_indexes = count()
        self._start_sources()
        self._environment = os.environ | REQUIRED_VARIABLES
        self._environment |= {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DJANGO_DEBUG": "false",
            "DJANGO_ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": postgres.url,
            "REDIS_URL": redis.url,
            "FORECAST_SOURCE_URL": self.forecast_source.url,
            "JMA_SOURCE_URL": self.jma_source.url,
            "OVERPASS_SOURCE_URL": self.overpass_source.url,
        }
        self.web_process, first_port = self._start_listener("gunicorn -w 1 --bind fd://{fd}")
        _, second_port = self._start_listener("gunicorn -w 1 --bind fd://{fd}")
        self._web_ports = (first_port, second_port)
        _, self.websocket_port = self._start_listener("uvicorn config.asgi:application --fd {fd}")
        self.celery_process = self._start_module("celery -A config worker --concurrency 2")
        self._run_command("migrate")
        self._run_command("loaddata --format json -", input=json.dumps(self._list_records()))

    def send(self, path, process_index=0):
        return PendingRequest(self._web_ports[process_index], path)

    def get(self, path, process_index=0):
        return self.send(path, process_index).read_response()

    def enqueue_job(self, name):
        with Celery(broker=self.redis.url, set_as_current=False) as producer:
            producer.send_task(name)

    def repeat_job_until(self, name, is_done):
        """Act as Celery beat. A run that finds its lock held leaves the work to the next one."""
        next_run_time = 0

        def enqueue_if_due():
            nonlocal next_run_time
            if time.monotonic() >= next_run_time:
                self.enqueue_job(name)
                next_run_time = time.monotonic() + JOB_INTERVAL_SECONDS
            return is_done()

        wait_until(enqueue_if_due)

    def get_unused_course_id(self):
        """Web processes keep copies of responses, so tests do not share courses or tiles."""
        return f"c{next(self._course_numbers):05}"

    def list_unused_tile_paths(self, tile_count):
        template = self.get("/radar/frames").json()[0]["tileUrlTemplate"]
        path_template = template[template.index("/radar/tiles") :]
        offsets = [divmod(next(self._tile_indexes), 60) for _ in range(tile_count)]
        return [path_template.format(z=10, x=860 + column, y=370 + row) for row, column in offsets]

    def store_expired_forecast(self):
        """Return the id of a course whose short forecast is stored, expired and in no memory."""
        course_id = self.get_unused_course_id()
        assert self.get(format_forecast_path(course_id, "extended")).status == 200
        self.postgres.execute(
            "UPDATE forecasts_forecastset SET fetched_at = fetched_at - interval '31 minutes'"
            " WHERE target_id = %s",
            course_id,
        )
        return course_id

    def count_expired_forecasts(self):
        [expired_count] = self.postgres.execute(
            "SELECT count(DISTINCT target_id) FROM forecasts_forecastset"
            " WHERE fetched_at < now() - interval '30 minutes'"
        )
        return expired_count

    def make_snapshots_due(self):
        self.postgres.execute("UPDATE updates_snapshot SET checked_at = now() - interval '1 hour'")

    def end_backoffs(self):
        self.postgres.execute("UPDATE common_sourcebackoff SET ends_at = now()")

    def count_failures(self, source_name):
        query = "SELECT failure_count FROM operations_componentstatus WHERE name = %s"
        return sum(self.postgres.execute(query, source_name))

    def reset(self):
        """End every fault and delete what tests store. The application's processes keep running."""
        self.postgres.start()
        self.redis.start()
        for source in self.sources:
            source.recover()
        wait_until(
            lambda: not self.postgres.execute("SELECT 1 FROM pg_locks WHERE locktype = 'advisory'")
        )
        for table in (
            "articles_article",
            "catalogue_hole",
            "common_sourcebackoff",
            "forecasts_forecastset",
            "operations_componentstatus",
        ):
            self.postgres.execute(f"DELETE FROM {table}")
        self.fake_forecast.requests.clear()
        self.fake_forecast.delay_seconds = 0

    def _start_sources(self):
        router = respx.Router()
        self.fake_forecast = FakeForecastSource(router)
        self.fake_jma = FakeJma(router, clock=None)
        self.fake_jma.now = datetime.now(UTC)
        self.feed_items = [create_item()]
        router.get(host="feed.test").mock(
            side_effect=lambda _: httpx.Response(200, content=create_rss(*self.feed_items))
        )
        osm_elements = [create_boundary(), create_hole("1")]
        router.post(host="overpass.test").respond(json={"elements": osm_elements})
        self.sources = [
            SourceServer(f"http://{name}.test", router.handler)
            for name in ("forecast", "jma", "feed", "overpass")
        ]
        self.forecast_source, self.jma_source, self.feed_source, self.overpass_source = self.sources
        for source in self.sources:
            self._cleanup.callback(source.close)

    def _list_records(self):
        course = {"status": "published", "name": "試験", "prefecture": 11, "lat": 35.9}
        feed = {"name": "Partner", "url": self.feed_source.url}
        return [
            {"model": "articles.feed", "pk": 1, "fields": feed},
            {"model": "catalogue.prefecture", "pk": 11, "fields": {"name": "埼玉県"}},
            # Only the first course lies inside the boundary that Overpass returns.
            {"model": "catalogue.course", "pk": "c00001", "fields": course | {"lon": 139.4}},
            *(
                {
                    "model": "catalogue.course",
                    "pk": f"c{number:05}",
                    "fields": course | {"lon": 139},
                }
                for number in range(2, COURSE_COUNT)
            ),
        ]

    def _run_command(self, command, **options):
        arguments = [sys.executable, "manage.py", *command.split(), "--verbosity", "0"]
        subprocess.run(
            arguments,
            cwd=settings.BASE_DIR,
            env=self._environment,
            check=True,
            text=True,
            **options,
        )

    def _start_listener(self, command):
        """The server inherits a listening socket, so a request waits until it has started."""
        with socket.create_server(("127.0.0.1", 0), backlog=512) as listener:
            process = self._start_module(
                command.format(fd=listener.fileno()), pass_fds=[listener.fileno()]
            )
            return process, listener.getsockname()[1]

    def _start_module(self, command, **options):
        arguments = [sys.executable, "-m", *command.split()]
        process = ServerProcess(arguments, cwd=settings.BASE_DIR, env=self._environment, **options)
        self._cleanup.callback(process.stop)
        process.start()
        return process
