from contextlib import suppress
from datetime import timedelta

import pytest

from common.backoff import apply_backoff
from sources.errors import SourceBackoffError, SourceError, SourceRateLimitError

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to("2027-01-16T00:00:00+00:00", tick=False)


def fail_call(source_name, error):
    with suppress(SourceError), apply_backoff(source_name):
        raise error


def is_in_backoff(source_name):
    with suppress(SourceBackoffError), apply_backoff(source_name):
        return False
    return True


def test_rate_limit_affects_only_its_own_source():
    fail_call("first", SourceRateLimitError("429"))

    assert (is_in_backoff("first"), is_in_backoff("second")) == (True, False)


def test_other_failure_starts_no_backoff_by_default():
    fail_call("first", SourceError("500"))

    assert not is_in_backoff("first")


def test_concurrent_failure_does_not_shorten_a_backoff(time_machine):
    with suppress(SourceError), apply_backoff("first", failure_backoff_seconds=10):
        fail_call("first", SourceRateLimitError("429"))
        raise SourceError("500")
    time_machine.shift(30)

    assert is_in_backoff("first")


def test_backoff_lasts_at_most_a_day(time_machine):
    fail_call("first", SourceRateLimitError("429", retry_after_seconds=1e30))
    time_machine.shift(timedelta(days=1, seconds=1))

    assert not is_in_backoff("first")
