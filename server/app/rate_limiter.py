import math
import time

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import ConnectionPool

from app.errors import RateLimitedError


class RateLimiter:
    """Counts requests in Redis, so that a limit holds across processes."""

    def __init__(self, connection_pool: ConnectionPool) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            connection_pool=connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = MovingWindowRateLimiter(storage)

    async def count_request(self, rate_limit: str, *key: str) -> None:
        """Raise `RateLimitedError` once `key` has used up `rate_limit`, such as "5/hour"."""
        limit = limits.parse(rate_limit)
        if await self._limiter.hit(limit, *key):
            return
        window = await self._limiter.get_window_stats(limit, *key)
        retry_after_s = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(
            f"Too many requests. Try again in {math.ceil(retry_after_s / 60)} min.",
            {"Retry-After": str(retry_after_s)},
        )
