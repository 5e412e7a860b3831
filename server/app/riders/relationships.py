"""Follows and blocks."""

from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import AnySelect
from app.errors import ForbiddenError, NotFoundError
from app.pagination import PageQuery
from app.riders.models import Block, Follow, User
from app.riders.queries import (
    select_blocked_ids,
    select_followee_ids,
    select_hidden_user_ids,
    select_riders,
)
from app.riders.schemas import RiderPage


async def lock_rider_pair(db: AsyncSession, user_id: UUID, other_id: UUID) -> None:
    """Keep both accounts from being deleted, and a follow from racing a block, until commit."""
    if other_id == user_id:
        raise ForbiddenError("You can't do that with your own account.")
    rows = await db.execute(
        select(User.id, User.display_name)
        .where(User.id.in_([user_id, other_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    display_names = {row.id: row.display_name for row in rows}
    if len(display_names) < 2 or display_names[other_id] is None:
        raise NotFoundError("rider")


async def follow_rider(db: AsyncSession, user_id: UUID, followee_id: UUID) -> None:
    await lock_rider_pair(db, user_id, followee_id)
    if followee_id in await db.scalars(select_hidden_user_ids(user_id)):
        raise NotFoundError("rider")
    await db.execute(
        insert(Follow).values(follower_id=user_id, followee_id=followee_id).on_conflict_do_nothing()
    )
    await db.commit()


async def unfollow_rider(db: AsyncSession, user_id: UUID, followee_id: UUID) -> None:
    await db.execute(delete(Follow).filter_by(follower_id=user_id, followee_id=followee_id))
    await db.commit()


async def block_rider(db: AsyncSession, user_id: UUID, blocked_id: UUID) -> None:
    await lock_rider_pair(db, user_id, blocked_id)
    await db.execute(
        insert(Block).values(blocker_id=user_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    both_directions = [(user_id, blocked_id), (blocked_id, user_id)]
    await db.execute(
        delete(Follow).where(tuple_(Follow.follower_id, Follow.followee_id).in_(both_directions))
    )
    await db.commit()


async def unblock_rider(db: AsyncSession, user_id: UUID, blocked_id: UUID) -> None:
    await db.execute(delete(Block).filter_by(blocker_id=user_id, blocked_id=blocked_id))
    await db.commit()


async def list_followed_riders(db: AsyncSession, user_id: UUID, page: PageQuery) -> RiderPage:
    return await list_riders(db, user_id, select_followee_ids(user_id), page)


async def list_blocked_riders(db: AsyncSession, user_id: UUID, page: PageQuery) -> RiderPage:
    return await list_riders(db, user_id, select_blocked_ids(user_id), page)


async def list_riders(
    db: AsyncSession, viewer_id: UUID, rider_ids: AnySelect, page: PageQuery
) -> RiderPage:
    statement = select_riders(viewer_id).where(User.id.in_(rider_ids))
    return await RiderPage.fetch_page(db, statement.order_by(User.normalized_name, User.id), page)
