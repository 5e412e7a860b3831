"""Fills an empty database with the riders and runs of demoData.ts, read as JSON from stdin."""

import asyncio
import sys
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.courses.assignment import assign_courses
from app.geo.places import load_place_index
from app.resources import Resources, open_resources
from app.riders.models import User
from app.riders.profiles import get_or_create_user_id, set_display_name
from app.riders.relationships import follow_rider
from app.runs.schemas import RunMetadata
from app.runs.upload import store_run
from app.schemas import Schema


class DemoRider(Schema):
    email: str
    display_name: str
    followed_emails: list[str]


class DemoRun(RunMetadata):
    owner_email: str
    track_json: bytes


class DemoData(Schema):
    riders: list[DemoRider]
    runs: list[DemoRun]


async def seed_riders(db: AsyncSession, riders: list[DemoRider]) -> dict[str, UUID]:
    """Return the riders' ids by email address."""
    user_ids = {rider.email: await get_or_create_user_id(db, rider.email) for rider in riders}
    for rider in riders:
        await set_display_name(db, user_ids[rider.email], rider.display_name)
    for rider in riders:
        for email in rider.followed_emails:
            await follow_rider(db, user_ids[rider.email], user_ids[email])
    return user_ids


async def seed_run(db: AsyncSession, resources: Resources, owner_id: UUID, demo: DemoRun) -> None:
    places = load_place_index()
    run = await store_run(db, resources.track_store, places, owner_id, demo, demo.track_json)
    run.uploaded_at = run.started_at + timedelta(seconds=run.moving_time_s)
    await assign_courses(db, resources, run.id)


async def seed_demo_data(data: DemoData) -> None:
    async with open_resources(Settings()) as resources, resources.open_database() as db:
        if await db.scalar(select(User.id).limit(1)):
            return
        user_ids = await seed_riders(db, data.riders)
        for run in data.runs:
            await seed_run(db, resources, user_ids[run.owner_email], run)


if __name__ == "__main__":
    asyncio.run(seed_demo_data(DemoData.model_validate_json(sys.stdin.buffer.read())))
