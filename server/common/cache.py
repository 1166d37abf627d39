import logging
import time
from collections.abc import Callable
from typing import Any, ClassVar

from django.core.cache import BaseCache, caches
from django.core.cache.backends.redis import RedisCache
from django.utils.connection import ConnectionProxy
from redis import RedisError

logger = logging.getLogger(__name__)

RECONNECT_INTERVAL_SECONDS = 5

local_cache: BaseCache = ConnectionProxy(caches, "local")  # type: ignore[assignment]


class FailOpenRedisCache(RedisCache):
    """Acts as an empty cache while Redis is unreachable, without a timeout on every call."""

    # A class attribute, because Django creates one instance for each thread.
    _next_attempt_time: ClassVar[float] = 0

    def get(self, key: Any, default: Any = None, version: int | None = None) -> Any:
        return self._call_or_return(default, super().get, key, default, version)

    def set(self, *args: Any, **kwargs: Any) -> None:
        self._call_or_return(None, super().set, *args, **kwargs)

    def add(self, *args: Any, **kwargs: Any) -> Any:
        return self._call_or_return(True, super().add, *args, **kwargs)

    def incr(self, key: Any, delta: int = 1, version: int | None = None) -> Any:
        return self._call_or_return(delta, super().incr, key, delta, version)

    def delete(self, *args: Any, **kwargs: Any) -> Any:
        return self._call_or_return(False, super().delete, *args, **kwargs)

    def _call_or_return(
        self, fallback: Any, operation: Callable[..., Any], *args: Any, **kwargs: Any
    ) -> Any:
        if time.monotonic() < FailOpenRedisCache._next_attempt_time:
            return fallback
        try:
            return operation(*args, **kwargs)
        except RedisError as error:
            FailOpenRedisCache._next_attempt_time = time.monotonic() + RECONNECT_INTERVAL_SECONDS
            logger.warning("The cache is bypassed for %s s: %s", RECONNECT_INTERVAL_SECONDS, error)
            return fallback
