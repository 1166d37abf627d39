import pytest
from celery import shared_task

from operations.models import ComponentStatus
from sources.errors import SourceError

pytestmark = pytest.mark.django_db


@shared_task(name="example")
def run_example_job(error=None):
    if error:
        raise error


def test_a_finished_job_records_a_success():
    run_example_job.apply()

    assert ComponentStatus.objects.get(name="job:example").last_success_at is not None


def test_a_crashed_job_records_a_failure():
    run_example_job.apply([KeyError("x")])

    assert ComponentStatus.objects.get(name="job:example").last_error == "KeyError"


def test_a_source_error_is_not_counted_against_the_job():
    run_example_job.apply([SourceError("status 500")])

    assert not ComponentStatus.objects.exists()
