from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from app.dependencies import AppResources, Database
from app.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]
    """`degraded` while Redis is unreachable: uploads and leaderboards still work."""


@router.get("/health")
async def get_health(db: Database, resources: AppResources) -> Health:
    """Answers 503 while PostgreSQL is unreachable."""
    await db.execute(select(1))
    try:
        await resources.redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
