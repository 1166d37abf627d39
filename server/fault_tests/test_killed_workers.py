import pytest

from fault_tests.api_client import format_forecast_path
from fault_tests.processes import wait_until
from fault_tests.source_server import Fault
from fault_tests.stack import CATALOGUE_JOB, REFRESH_JOB


def kill_during_source_call(process, source):
    wait_until(lambda: source.held_requests)
    process.kill_children()
    wait_until(lambda: not source.held_requests)


def test_killed_web_worker_leaves_no_lock_and_is_replaced(stack):
    path = format_forecast_path(stack.get_unused_course_id())
    stack.forecast_source.fail(Fault.SLOW)
    interrupted_request = stack.send(path)

    kill_during_source_call(stack.web_process, stack.forecast_source)
    stack.forecast_source.recover()

    with pytest.raises(ConnectionError):
        interrupted_request.read_response()
    assert stack.get(path, process_index=1).status == 200
    assert stack.get(path, process_index=0).status == 200


def test_killed_job_keeps_the_stored_sets_and_the_next_run_refreshes_them(stack):
    for _ in range(2):
        stack.store_expired_forecast()
    stack.forecast_source.fail(Fault.SLOW)
    stack.enqueue_job(REFRESH_JOB)

    kill_during_source_call(stack.celery_process, stack.forecast_source)

    assert stack.count_expired_forecasts() == 2
    stack.forecast_source.recover()
    stack.repeat_job_until(REFRESH_JOB, lambda: stack.count_expired_forecasts() == 0)


def test_killed_catalogue_refresh_resumes_without_waiting_for_the_next_week(stack):
    stack.overpass_source.fail(Fault.SLOW)
    stack.enqueue_job(CATALOGUE_JOB)
    wait_until(lambda: stack.overpass_source.held_requests)

    stack.celery_process.kill_children()
    stack.overpass_source.recover()

    assert wait_until(lambda: stack.postgres.execute("SELECT number FROM catalogue_hole")) == [1]
