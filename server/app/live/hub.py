"""Fans change events out from one Redis subscription to the process's WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from app.live.events import CHANNEL_NAME, ChangeEvent
from app.live.schemas import FeedChangedMessage, ServerMessage, SpotChangedMessage

RECONNECT_DELAY_S = 1

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscriber:
    user_id: UUID
    spot_ids: set[UUID] = field(default_factory=set)
    messages: asyncio.Queue[ServerMessage] = field(default_factory=asyncio.Queue)

    def handle_event(self, event: ChangeEvent) -> None:
        for spot_id in self.spot_ids & event.spot_ids:
            self.messages.put_nowait(SpotChangedMessage(spot_id=spot_id))
        if self.user_id in event.feed_user_ids:
            self.messages.put_nowait(FeedChangedMessage())

    def invalidate_all(self) -> None:
        self.handle_event(ChangeEvent(spot_ids=self.spot_ids, feed_user_ids={self.user_id}))


class LiveHub:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._subscribers: set[Subscriber] = set()

    @contextmanager
    def register_subscriber(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id)
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)

    async def relay_events(self) -> None:
        while True:
            try:
                await self._relay_until_disconnect()
            except RedisError:
                logger.warning("Redis is unreachable: live updates are paused")
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _relay_until_disconnect(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(CHANNEL_NAME)
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    # Redis keeps no events, so any of them may have been missed until now.
                    for subscriber in self._subscribers:
                        subscriber.invalidate_all()
                elif message["type"] == "message":
                    event = ChangeEvent.model_validate_json(message["data"])
                    for subscriber in self._subscribers:
                        subscriber.handle_event(event)


@asynccontextmanager
async def run_live_hub(redis: Redis) -> AsyncIterator[LiveHub]:
    hub = LiveHub(redis)
    relay_task = asyncio.create_task(hub.relay_events())
    try:
        yield hub
    finally:
        relay_task.cancel()
        with suppress(asyncio.CancelledError):
            await relay_task
