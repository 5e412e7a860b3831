from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from app.config import Settings
from app.database import create_database_engine
from app.rate_limiter import RateLimiter
from app.task_queue import TaskQueue
from app.tracks.store import TrackStore

REDIS_TIMEOUT_S = 2


@dataclass(frozen=True)
class Resources:
    """The connections that a process shares between its requests."""

    settings: Settings
    open_database: async_sessionmaker[AsyncSession]
    open_autocommit_database: async_sessionmaker[AsyncSession]
    redis: Redis
    rate_limiter: RateLimiter
    task_queue: TaskQueue
    track_store: TrackStore


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    engine = create_database_engine(settings)
    redis_pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_keepalive=True,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
    )
    try:
        yield Resources(
            settings=settings,
            open_database=async_sessionmaker(engine, expire_on_commit=False),
            open_autocommit_database=async_sessionmaker(
                engine.execution_options(isolation_level="AUTOCOMMIT")
            ),
            redis=Redis(connection_pool=redis_pool),
            rate_limiter=RateLimiter(redis_pool),
            task_queue=TaskQueue(settings.redis_url),
            track_store=TrackStore(settings.track_directory),
        )
    finally:
        await redis_pool.aclose()
        await engine.dispose()
