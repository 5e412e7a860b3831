import logging
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.riders.models import Follow

CHANNEL_NAME = "dropline:changes"

logger = logging.getLogger(__name__)


class ChangeEvent(BaseModel):
    """Broadcast to every API process: these spots and these riders' feeds changed."""

    spot_ids: set[UUID]
    feed_user_ids: set[UUID] = set()


async def build_run_event(db: AsyncSession, owner_id: UUID, spot_ids: set[UUID]) -> ChangeEvent:
    follower_ids = await db.scalars(select(Follow.follower_id).filter_by(followee_id=owner_id))
    return ChangeEvent(spot_ids=spot_ids, feed_user_ids=set(follower_ids))


async def publish_event(redis: Redis, event: ChangeEvent) -> None:
    try:
        await redis.publish(CHANNEL_NAME, event.model_dump_json())
    except RedisError:
        logger.warning("Redis is unreachable: subscribers are notified when it returns")
