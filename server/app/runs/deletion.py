from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.courses.models import Course, CourseTime
from app.courses.pending import mark_runs_pending
from app.database import AnySelect
from app.errors import ForbiddenError, NotFoundError
from app.live.events import ChangeEvent, build_run_event, publish_event
from app.resources import Resources
from app.riders.models import User
from app.runs.models import Run
from app.runs.service import get_visible_run
from app.spots.membership import recompute_spot
from app.spots.models import Spot
from app.task_queue import TaskName
from app.tracks.models import TrackDeletion


async def delete_own_run(
    db: AsyncSession, resources: Resources, user_id: UUID, run_id: UUID
) -> None:
    run = await get_visible_run(db, user_id, run_id)
    if run.owner_uid != user_id:
        raise ForbiddenError("Only the rider who uploaded this run can delete it.")
    await delete_run(db, resources, run_id)


async def delete_run(db: AsyncSession, resources: Resources, run_id: UUID, /) -> None:
    owner_id = await db.scalar(select(Run.owner_id).where(Run.id == run_id))
    if owner_id is None:
        raise NotFoundError("run")
    event = await delete_run_rows(db, owner_id, Run.id == run_id)
    await commit_run_deletion(db, resources, event)


async def delete_upload(
    db: AsyncSession, resources: Resources, user_id: UUID, client_run_id: UUID
) -> None:
    # The lock waits for an upload that is still being stored after its client timed out.
    await db.get(User, user_id, with_for_update={"key_share": True})
    event = await delete_run_rows(db, user_id, Run.client_run_id == client_run_id)
    await commit_run_deletion(db, resources, event)


async def delete_run_rows(
    db: AsyncSession, owner_id: UUID, *conditions: ColumnElement[bool]
) -> ChangeEvent:
    """Delete the owner's runs that match `conditions`, and all that was derived from them."""
    run_ids = select(Run.id).where(Run.owner_id == owner_id, *conditions).correlate(None)
    spots = list(
        await db.scalars(
            select(Spot)
            .where(Spot.id.in_(run_ids.with_only_columns(Run.spot_id)))
            .order_by(Spot.id)
            .with_for_update()
        )
    )
    await remove_runs_from_courses(db, run_ids)
    deleted_ids = await db.scalars(delete(Run).where(Run.id.in_(run_ids)).returning(Run.id))
    db.add_all(TrackDeletion(run_id=run_id) for run_id in deleted_ids)
    for spot in spots:
        await recompute_spot(db, spot)
    return await build_run_event(db, owner_id, {spot.id for spot in spots})


async def remove_runs_from_courses(db: AsyncSession, run_ids: AnySelect) -> None:
    """A course is deleted with the run that defined it, and its other runs then define it anew."""
    affected_run_ids = (
        select(CourseTime.run_id).join(Course).where(Course.source_run_id.in_(run_ids))
    )
    await mark_runs_pending(db, affected_run_ids)
    removed_times = (
        select(CourseTime.course_id, func.count().label("run_count"))
        .where(CourseTime.run_id.in_(run_ids))
        .group_by(CourseTime.course_id)
        .subquery()
    )
    await db.execute(
        update(Course)
        .where(Course.id == removed_times.c.course_id)
        .values(run_count=Course.run_count - removed_times.c.run_count)
    )


async def commit_run_deletion(db: AsyncSession, resources: Resources, event: ChangeEvent) -> None:
    await db.commit()
    if event.spot_ids:
        # The sweep deletes the files and assigns the runs whose course was deleted.
        await resources.task_queue.enqueue_task(TaskName.SWEEP_PENDING_WORK)
        await publish_event(resources.redis, event)
