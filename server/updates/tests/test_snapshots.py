from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connections
from django.utils import timezone

from common import locks
from operations.models import ComponentStatus
from sources.errors import SourceError
from updates import snapshots
from updates.snapshots import Download, SnapshotStore

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to("2027-01-16T00:00:00Z", tick=False)
    return time_machine


@pytest.fixture(autouse=True)
def announced_topics(monkeypatch):
    topics = []
    monkeypatch.setattr(snapshots, "announce_update", topics.append)
    return topics


def create_download(content, partial_error=None):
    return Download(content, timezone.now() + timedelta(hours=1), partial_error)


def create_store(*results):
    """Each download takes the next of `results`; a download beyond them fails the test."""
    download = Mock(side_effect=results)
    return SnapshotStore("radar", source_name="radar", download=download, parse=str.upper)


@contextmanager
def hold_lock_in_another_session(name):
    session = connections.create_connection("default")
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(locks, "connection", session)
        lock = locks.try_advisory_lock(name)
        assert lock.__enter__()
    try:
        yield
    finally:
        session.close()


def test_second_process_serves_the_download_of_the_first():
    create_store(create_download("a")).read()

    assert create_store().read().value == "A"


def test_content_stored_by_another_process_is_served_within_a_second(clock):
    store = create_store(create_download("a"))
    store.read()
    create_store(create_download("b")).refresh()
    clock.shift(1)

    assert store.read().value == "B"


def test_stored_content_is_served_while_another_process_downloads(clock):
    create_store(create_download("a")).refresh()
    clock.shift(90)

    with hold_lock_in_another_session("snapshot:radar"):
        assert create_store().read().value == "A"


def test_only_changed_content_is_announced(announced_topics):
    store = create_store(create_download("a"), create_download("a"), create_download("b"))

    for _ in range(3):
        store.refresh()

    assert announced_topics == ["radar", "radar"]


def test_failed_source_is_not_called_again_during_the_backoff(clock):
    store = create_store(create_download("a"), SourceError("down"))
    store.read()
    clock.shift(90)
    store.read()
    clock.shift(9)

    assert store.read().value == "A"


def test_recovers_after_the_backoff(clock):
    store = create_store(SourceError("down"), create_download("a"))
    with pytest.raises(SourceError):
        store.read()
    clock.shift(10)

    assert store.read().value == "A"


@pytest.mark.parametrize("is_partial", [False, True])
def test_failure_is_recorded_for_the_staff(clock, is_partial):
    error = SourceError("down")
    store = create_store(create_download("a"), create_download("b", error) if is_partial else error)
    store.read()
    clock.shift(90)

    store.read()

    assert ComponentStatus.objects.get(name="radar").failure_count == 1
