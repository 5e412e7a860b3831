"""Statements about riders that several domains compose."""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    CompoundSelect,
    Select,
    Uuid,
    bindparam,
    exists,
    func,
    select,
    union_all,
)

from app.riders.models import Block, Follow, User
from app.runs.models import Run

UserId = UUID | BindParameter[UUID]

# Stands for the signed-in rider in statements that are built once.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def select_followee_ids(user_id: UserId) -> Select[UUID]:
    return select(Follow.followee_id).where(Follow.follower_id == user_id)


def select_blocked_ids(user_id: UserId) -> Select[UUID]:
    return select(Block.blocked_id).where(Block.blocker_id == user_id)


def select_hidden_user_ids(viewer_id: UserId) -> CompoundSelect[UUID]:
    """Riders that the viewer blocked, and riders that blocked the viewer."""
    blocker_ids = select(Block.blocker_id).where(Block.blocked_id == viewer_id)
    return union_all(select_blocked_ids(viewer_id), blocker_ids)


def select_riders(viewer_id: UUID) -> Select[UUID, str | None, int, bool]:
    """The fields of `Rider`."""
    run_count = select(func.count()).where(Run.owner_id == User.id).scalar_subquery()
    is_following = exists().where(Follow.follower_id == viewer_id, Follow.followee_id == User.id)
    return select(
        User.id.label("uid"),
        User.display_name,
        run_count.label("run_count"),
        is_following.label("is_following"),
    )
