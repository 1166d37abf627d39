from fault_tests.api_client import format_forecast_path
from fault_tests.processes import wait_until
from fault_tests.source_server import Fault
from fault_tests.stack import REFRESH_JOB


def test_request_without_the_database_gets_a_503(stack):
    stack.postgres.stop()

    response = stack.get(format_forecast_path(stack.get_unused_course_id()))

    assert (response.status, response.json()["code"]) == (503, "database_unavailable")


def test_health_is_a_503_until_the_database_returns(stack):
    stack.postgres.stop()

    assert stack.get("/health").status == 503
    stack.postgres.start()
    assert stack.get("/health").status == 200


def test_no_request_fails_on_a_connection_from_before_the_restart(stack):
    def get_statuses():
        requests = [stack.send("/catalogue/version") for _ in range(50)]
        return {request.read_response().status for request in requests}

    get_statuses()
    stack.postgres.stop()
    stack.postgres.start()

    assert get_statuses() == {200}


def test_stored_forecast_survives_a_restart(stack):
    path = format_forecast_path(stack.get_unused_course_id())
    stored_response = stack.get(path, process_index=0)
    stack.forecast_source.fail(Fault.DOWN)

    stack.postgres.stop()
    stack.postgres.start()

    assert stack.get(path, process_index=1) == (200, stored_response.content)


def test_restart_during_a_job_leaves_its_work_to_the_next_run(stack):
    for _ in range(2):
        stack.store_expired_forecast()
    stack.forecast_source.fail(Fault.SLOW)
    stack.enqueue_job(REFRESH_JOB)
    wait_until(lambda: stack.forecast_source.held_requests)

    stack.postgres.stop()
    stack.postgres.start()
    stack.forecast_source.recover()

    stack.repeat_job_until(REFRESH_JOB, lambda: stack.count_expired_forecasts() == 0)
