import logging
from typing import Any

from django.core.cache.backends.locmem import LocMemCache
from django.core.cache.backends.redis import RedisCache
from redis import RedisError

logger = logging.getLogger(__name__)

OUTAGE_KEY = "redis-is-unreachable"
RETRY_AFTER_SECONDS = 30

local_cache = LocMemCache("redis-fallback", {"OPTIONS": {"MAX_ENTRIES": 10_000}})


class FallbackRedisCache(RedisCache):
    """
    Serves `get` and `set` from process memory while Redis is unreachable.

    Every request passes a throttle, which would otherwise turn a Redis outage into an API outage.
    """

    def get(self, *args: Any, **kwargs: Any) -> Any:
        if OUTAGE_KEY not in local_cache:
            try:
                return super().get(*args, **kwargs)
            except RedisError:
                record_outage()
        return local_cache.get(*args, **kwargs)

    def set(self, *args: Any, **kwargs: Any) -> None:
        if OUTAGE_KEY not in local_cache:
            try:
                return super().set(*args, **kwargs)
            except RedisError:
                record_outage()
        return local_cache.set(*args, **kwargs)


def record_outage() -> None:
    logger.exception("Redis is unreachable; using process memory for %s s.", RETRY_AFTER_SECONDS)
    local_cache.set(OUTAGE_KEY, True, RETRY_AFTER_SECONDS)
