import runpy

import pytest
from django.conf import settings

from fault_tests.api_client import format_forecast_path
from fault_tests.processes import wait_until
from fault_tests.source_server import Fault
from fault_tests.stack import OBSERVATIONS_PATH, REFRESH_JOB

THREAD_COUNT = runpy.run_path(settings.BASE_DIR / "gunicorn.conf.py")["threads"]
BURST_SIZE = THREAD_COUNT + 4


def get_statuses_from_both_processes(stack, path, request_count):
    requests = [stack.send(path, process_index=index % 2) for index in range(request_count)]
    return [request.read_response().status for request in requests]


def test_200_requests_for_an_expired_target_cause_one_refresh(stack):
    path = format_forecast_path(stack.store_expired_forecast())
    stack.fake_forecast.requests.clear()
    stack.fake_forecast.delay_seconds = 0.3

    statuses = get_statuses_from_both_processes(stack, path, 200)

    assert statuses == [200] * 200
    assert stack.fake_forecast.refresh_count == 1
    assert stack.count_expired_forecasts() == 0


def test_200_requests_for_a_new_target_share_one_refresh_of_over_a_second(stack):
    # Requests wait for a refresh only in a process whose previous one did not time out.
    for process_index in (0, 1):
        stack.get(format_forecast_path(stack.get_unused_course_id()), process_index)
    path = format_forecast_path(stack.get_unused_course_id())
    stack.fake_forecast.requests.clear()
    stack.fake_forecast.delay_seconds = 0.6

    statuses = get_statuses_from_both_processes(stack, path, 200)

    assert statuses == [200] * 200
    assert stack.fake_forecast.refresh_count == 1


def test_stored_set_is_served_while_the_refresh_job_holds_its_lock(stack):
    course_ids = [stack.store_expired_forecast() for _ in range(2)]
    stack.forecast_source.fail(Fault.SLOW)
    stack.enqueue_job(REFRESH_JOB)
    held_requests = wait_until(lambda: set(stack.forecast_source.held_requests))

    statuses = get_statuses_from_both_processes(stack, format_forecast_path(course_ids[0]), 40)

    assert statuses == [200] * 40
    assert stack.forecast_source.held_requests == held_requests


def list_forecast_paths(stack):
    return [format_forecast_path(stack.get_unused_course_id()) for _ in range(BURST_SIZE)]


def list_single_forecast_paths(stack):
    return [format_forecast_path(stack.get_unused_course_id())] * BURST_SIZE


def list_tile_paths(stack):
    return stack.list_unused_tile_paths(BURST_SIZE)


def list_observation_paths(stack):
    stack.postgres.execute("DELETE FROM updates_snapshot WHERE topic = 'observations'")
    return [OBSERVATIONS_PATH] * BURST_SIZE


def list_frame_paths(stack):
    stack.make_snapshots_due()
    return ["/radar/frames"] * BURST_SIZE


def list_all_paths(stack):
    list_functions = (
        list_tile_paths,
        list_forecast_paths,
        list_observation_paths,
        list_frame_paths,
    )
    return [path for list_paths in list_functions for path in list_paths(stack)]


@pytest.mark.parametrize(
    "list_paths",
    [
        list_forecast_paths,
        list_single_forecast_paths,
        list_tile_paths,
        list_observation_paths,
        list_all_paths,
    ],
)
def test_slow_sources_leave_threads_for_stored_responses(stack, list_paths):
    stored_path = format_forecast_path(stack.get_unused_course_id())
    stack.get(stored_path)
    sources = (stack.forecast_source, stack.jma_source)

    def count_timeouts():
        return sum(len(source.abandoned_requests) for source in sources)

    def is_answered_before_a_timeout():
        """With every thread occupied, no response could precede the first source timeout."""
        stack.end_backoffs()
        paths = list_paths(stack)
        for source in sources:
            source.fail(Fault.SLOW)
        timeout_count = count_timeouts()
        burst = [stack.send(path) for path in paths]

        assert stack.get(stored_path).status == 200

        is_source_busy = any(source.held_requests for source in sources)
        is_answered = is_source_busy and count_timeouts() == timeout_count
        if is_answered:
            for source in sources:
                source.recover()
        assert {request.read_response().status for request in burst} <= {200, 503}
        return is_answered

    # A process learns from its first slow call, and an overloaded machine can miss an attempt.
    wait_until(is_answered_before_a_timeout)
