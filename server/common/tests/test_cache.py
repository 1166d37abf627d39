from unittest.mock import Mock

import pytest
import redis
from django.core.cache import cache

from common.cache import FailOpenRedisCache


@pytest.fixture
def redis_command(settings, monkeypatch):
    """Configures the Redis cache, whose every command fails until a test changes the mock."""
    command = Mock(side_effect=redis.ConnectionError)
    monkeypatch.setattr(redis.Redis, "execute_command", command)
    monkeypatch.setattr(FailOpenRedisCache, "_next_attempt_time", 0)
    backend = {"BACKEND": "common.cache.FailOpenRedisCache", "LOCATION": "redis://redis.test"}
    settings.CACHES = settings.CACHES | {"default": backend}
    return command


def test_unreachable_cache_acts_as_an_empty_one(redis_command):
    assert cache.get_or_set("key", "computed") == "computed"


def test_redis_is_not_called_again_right_after_a_failure(redis_command):
    cache.get("key")
    cache.set("key", 1)

    assert redis_command.call_count == 1


def test_redis_is_used_again_after_the_reconnect_interval(redis_command, monkeypatch):
    monkeypatch.setattr("common.cache.RECONNECT_INTERVAL_SECONDS", 0)
    cache.get("key")
    redis_command.configure_mock(side_effect=None, return_value=b"7")

    assert cache.get("key") == 7


@pytest.mark.django_db
def test_throttle_fails_open(redis_command, client, settings):
    settings.THROTTLE_REQUESTS_PER_MINUTE = 1

    assert [client.get("/catalogue/version").status_code for _ in range(3)] == [200, 200, 200]
