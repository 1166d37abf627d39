import json
from contextlib import suppress

from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from fault_tests.api_client import format_forecast_path
from fault_tests.processes import TIMEOUT_SECONDS, wait_until
from fault_tests.stack import OBSERVATIONS_PATH, REFRESH_JOB

ANNOUNCEMENT_TIMEOUT_SECONDS = 5


def get_health_status(stack):
    return stack.get("/health").json()["status"]


def connect_to_updates(stack):
    url = f"ws://127.0.0.1:{stack.websocket_port}/updates"
    return connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None)


def receive_announcement(stack, websocket):
    """Announcements are not queued, so the change is repeated until one arrives."""

    def change_observations():
        stack.postgres.execute("DELETE FROM updates_snapshot WHERE topic = 'observations'")
        stack.enqueue_job("observations.tasks.refresh_observations")
        with suppress(TimeoutError):
            return json.loads(websocket.recv(timeout=ANNOUNCEMENT_TIMEOUT_SECONDS))

    return wait_until(change_observations)


def test_every_endpoint_works_without_redis(stack):
    stack.postgres.execute("DELETE FROM updates_snapshot")
    stack.redis.stop()

    paths = [
        format_forecast_path(stack.store_expired_forecast()),
        OBSERVATIONS_PATH,
        "/radar/frames",
        *stack.list_unused_tile_paths(1),
        "/catalogue",
        "/articles",
        "/ads",
    ]

    assert {path: stack.get(path).status for path in paths} == dict.fromkeys(paths, 200)


def test_throttle_fails_open_without_redis(stack):
    stack.redis.stop()

    # More than one batch, after which a process reports its count to Redis.
    statuses = [stack.get("/catalogue/version").status for _ in range(50)]

    assert statuses == [200] * 50


def test_health_is_degraded_until_redis_returns(stack):
    stack.redis.stop()

    assert get_health_status(stack) == "degraded"
    stack.redis.start()
    wait_until(lambda: get_health_status(stack) == "ok")


def test_jobs_run_again_after_a_redis_restart(stack):
    stack.store_expired_forecast()
    stack.redis.stop()
    stack.redis.start()

    stack.repeat_job_until(REFRESH_JOB, lambda: stack.count_expired_forecasts() == 0)


def test_open_websocket_receives_updates_after_a_redis_restart(stack):
    with connect_to_updates(stack) as websocket:
        stack.redis.stop()
        stack.redis.start()

        assert receive_announcement(stack, websocket) == {"topic": "observations"}


def test_websocket_connects_again_after_an_attempt_without_redis(stack):
    stack.redis.stop()
    with suppress(InvalidStatus), connect_to_updates(stack):
        pass
    stack.redis.start()

    with connect_to_updates(stack) as websocket:
        assert receive_announcement(stack, websocket) == {"topic": "observations"}
