"""Each source fails in each way: stored data is served, and new data arrives after recovery."""

import pytest

from articles.tests.feed_documents import create_item
from fault_tests.api_client import format_forecast_path
from fault_tests.processes import wait_until
from fault_tests.source_server import Fault
from fault_tests.stack import CATALOGUE_JOB, FEED_JOB, OBSERVATIONS_PATH, REFRESH_JOB

each_fault = pytest.mark.parametrize("fault", Fault)


def end_fault(stack, source):
    source.recover()
    stack.end_backoffs()


def get_until_failure(stack, path, source_name):
    """Return the response to the request that met the fault, past the process's own copy."""

    def get_response():
        response = stack.get(path)
        return stack.count_failures(source_name) and response

    return wait_until(get_response)


@each_fault
def test_stored_forecast_is_served_until_the_source_recovers(stack, fault):
    path = format_forecast_path(stack.store_expired_forecast())
    stack.forecast_source.fail(fault)

    response = get_until_failure(stack, path, "forecast")

    assert response.status == 200
    assert response.json()["steps"]
    end_fault(stack, stack.forecast_source)
    assert stack.get(path).status == 200
    assert stack.count_expired_forecasts() == 0


@each_fault
def test_forecast_with_nothing_stored_is_a_503_until_the_source_recovers(stack, fault):
    path = format_forecast_path(stack.get_unused_course_id())
    stack.forecast_source.fail(fault)

    response = stack.get(path)

    assert (response.status, response.json()["code"]) == (503, "source_unavailable")
    end_fault(stack, stack.forecast_source)
    assert stack.get(path).status == 200


@each_fault
@pytest.mark.parametrize(
    ("path", "source_name"),
    [(OBSERVATIONS_PATH, "amedas"), ("/radar/frames", "radar")],
    ids=["observations", "frames"],
)
def test_last_download_is_served_until_jma_recovers(stack, fault, path, source_name):
    stored_response = stack.get(path)
    stack.make_snapshots_due()
    stack.jma_source.fail(fault)

    response = get_until_failure(stack, path, source_name)

    assert response == (200, stored_response.content)
    end_fault(stack, stack.jma_source)
    wait_until(lambda: stack.get(path).status == 200 and not stack.count_failures(source_name))


@each_fault
def test_tile_is_a_503_and_not_a_dry_tile_until_jma_recovers(stack, fault):
    stored_path, new_path = stack.list_unused_tile_paths(2)
    rain_tile = stack.get(stored_path).content
    stack.jma_source.fail(fault)

    assert stack.get(new_path).status == 503
    assert stack.get(stored_path, process_index=1) == (200, rain_tile)
    end_fault(stack, stack.jma_source)
    assert stack.get(new_path) == (200, rain_tile)


def list_article_titles(stack):
    return sorted(article["title"] for article in stack.get("/articles").json())


@each_fault
def test_articles_are_kept_until_the_feed_recovers(stack, fault):
    stack.feed_items = [create_item("1", "first")]
    stack.repeat_job_until(FEED_JOB, lambda: list_article_titles(stack) == ["first"])
    stack.feed_items.append(create_item("2", "second"))
    stack.feed_source.fail(fault)

    stack.enqueue_job(FEED_JOB)
    wait_until(lambda: stack.count_failures("feed:1") or stack.feed_source.held_requests)

    assert list_article_titles(stack) == ["first"]
    end_fault(stack, stack.feed_source)
    stack.repeat_job_until(FEED_JOB, lambda: list_article_titles(stack) == ["first", "second"])


@pytest.mark.parametrize("fault", [Fault.REFUSING, Fault.TRUNCATED, Fault.DOWN])
def test_catalogue_is_unchanged_until_overpass_recovers(stack, fault):
    version = stack.get("/catalogue/version").json()
    stack.overpass_source.fail(fault)

    stack.enqueue_job(CATALOGUE_JOB)
    wait_until(lambda: stack.count_failures("overpass"))

    assert stack.get("/catalogue/version").json() == version
    end_fault(stack, stack.overpass_source)
    stack.enqueue_job(CATALOGUE_JOB)
    wait_until(lambda: stack.get("/catalogue/version").json() != version)


def test_slow_overpass_delays_no_other_job(stack):
    stack.store_expired_forecast()
    stack.overpass_source.fail(Fault.SLOW)
    stack.enqueue_job(CATALOGUE_JOB)
    wait_until(lambda: stack.overpass_source.held_requests)

    stack.repeat_job_until(REFRESH_JOB, lambda: stack.count_expired_forecasts() == 0)

    assert stack.overpass_source.held_requests
    stack.overpass_source.recover()
    assert wait_until(lambda: stack.postgres.execute("SELECT number FROM catalogue_hole")) == [1]
