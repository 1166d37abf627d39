"""Records the result of every Celery job."""

from typing import Any

from celery.signals import task_failure, task_success

from operations.models import JOB_NAME_PREFIX
from operations.services import record_failure, record_success
from sources.errors import SourceError


@task_success.connect
def record_job_success(sender: Any, **kwargs: Any) -> None:
    record_success(JOB_NAME_PREFIX + sender.name)


@task_failure.connect
def record_job_failure(sender: Any, exception: BaseException, **kwargs: Any) -> None:
    # A source's failure is recorded under the source's name, so one outage sends one mail.
    if not isinstance(exception, SourceError):
        record_failure(JOB_NAME_PREFIX + sender.name, exception)
