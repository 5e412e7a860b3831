from uuid import UUID

import numpy as np
from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from app.courses.definition import build_course
from app.courses.gates import GATE_HALF_WIDTH_M
from app.courses.models import Course, CourseTime, PendingAssignment
from app.courses.pending import mark_runs_pending
from app.courses.timing import CourseTimer
from app.geo.geometry import METRES_PER_DEGREE
from app.live.events import ChangeEvent, publish_event
from app.resources import Resources
from app.runs.models import Run
from app.spots.models import Spot
from app.task_queue import TaskName
from app.tracks.track import Track
from app.tracks.validation import parse_track_file


def build_gate_filter(lat: Mapped[float], lng: Mapped[float]) -> ColumnElement[bool]:
    """Whether a gate centred at `lat` and `lng` reaches into the run's bounding box."""
    lat_margin = GATE_HALF_WIDTH_M / METRES_PER_DEGREE
    lng_margin = lat_margin / func.cosd(lat)
    return and_(
        lat.between(Run.min_lat - lat_margin, Run.max_lat + lat_margin),
        lng.between(Run.min_lng - lng_margin, Run.max_lng + lng_margin),
    )


RUN_CAN_REACH_GATES = and_(
    Run.spot_id == Course.spot_id,
    build_gate_filter(Course.start_gate_lat, Course.start_gate_lng),
    build_gate_filter(Course.finish_gate_lat, Course.finish_gate_lng),
)


async def assign_courses(db: AsyncSession, resources: Resources, run_id: UUID) -> None:
    """Time a pending run on its spot's courses, and let it define a course where none fits."""
    run = await lock_pending_run(db, run_id)
    if run is None:
        return
    track = Track.from_file(parse_track_file(await resources.track_store.read_track(run_id)))

    ridden_courses = await time_run_on_courses(db, run, track)
    new_course = build_course(run, track)
    has_pending_runs = False
    if new_course and all(course.length_m < new_course.length_m / 2 for course in ridden_courses):
        has_pending_runs = await add_course(db, new_course, run, track)
    await db.execute(delete(PendingAssignment).filter_by(run_id=run_id))
    await db.commit()

    await publish_event(resources.redis, ChangeEvent(spot_ids={run.spot_id}))
    if has_pending_runs:
        await resources.task_queue.enqueue_task(TaskName.SWEEP_PENDING_WORK)


async def lock_pending_run(db: AsyncSession, run_id: UUID) -> Run | None:
    """Lock the run's spot, so that concurrent first runs of a hill define one course."""
    pending_run = select(Run).join(PendingAssignment).where(Run.id == run_id)
    spot_id = pending_run.with_only_columns(Run.spot_id).scalar_subquery()
    if await db.scalar(select(Spot.id).where(Spot.id == spot_id).with_for_update()) is None:
        return None
    # The previous holder of the lock may have assigned or deleted the run.
    return (await db.scalars(pending_run)).first()


async def time_run_on_courses(db: AsyncSession, run: Run, track: Track) -> list[Course]:
    """Add the run's missing course times, and return every course that it is on."""
    timed_course_ids = select(CourseTime.course_id).where(CourseTime.run_id == run.id)
    candidates = await db.scalars(
        select(Course)
        .join(Run, RUN_CAN_REACH_GATES)
        .where(Run.id == run.id, Course.id.not_in(timed_course_ids))
    )
    for course in candidates:
        time_s = CourseTimer(np.array(course.line)).compute_time_s(track)
        if time_s is not None:
            add_course_time(db, course, run, time_s)
    return list(await db.scalars(select(Course).where(Course.id.in_(timed_course_ids))))


async def add_course(db: AsyncSession, course: Course, source_run: Run, track: Track) -> bool:
    """Store the course. Return whether other runs may be on it, which are now pending again."""
    time_s = CourseTimer(np.array(course.line)).compute_time_s(track)
    if time_s is None:
        return False
    db.add(course)
    await db.flush()
    add_course_time(db, course, source_run, time_s)
    nearby_run_ids = select(Run.id).join(Course, RUN_CAN_REACH_GATES).where(Course.id == course.id)
    return await mark_runs_pending(db, nearby_run_ids)


def add_course_time(db: AsyncSession, course: Course, run: Run, time_s: float) -> None:
    course.run_count += 1
    db.add(
        CourseTime(
            run_id=run.id,
            course_id=course.id,
            time_s=time_s,
            owner_id=run.owner_id,
            sport=run.sport,
            started_at=run.started_at,
        )
    )
