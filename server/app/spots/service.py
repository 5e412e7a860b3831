from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from app.courses.models import Course, CourseTime
from app.database import fetch_rows
from app.errors import NotFoundError
from app.riders.queries import VIEWER_ID
from app.runs.models import Run
from app.spots.models import Spot
from app.spots.proximity import build_distance_m, build_radius_filter
from app.spots.schemas import SpotDetail, SpotPage, SpotQuery, SpotScope

NEAR_RADIUS_M = 50_000
MAX_LISTED_COURSE_COUNT = 50


async def list_spots(db: AsyncSession, query: SpotQuery) -> SpotPage:
    statement = select(Spot.__table__)
    if query.scope is SpotScope.NEAR and query.lat is not None and query.lng is not None:
        distance_m = build_distance_m(query.lat, query.lng).label("distance_m")
        statement = (
            statement.add_columns(distance_m)
            .where(build_radius_filter(query.lat, query.lng, NEAR_RADIUS_M))
            .order_by(distance_m, Spot.id)
        )
    else:
        if query.country is not None:
            statement = statement.where(Spot.country_code == query.country)
        statement = statement.order_by(Spot.run_count.desc(), Spot.id.desc())
    return await SpotPage.fetch_page(db, statement, query)


async def get_spot(db: AsyncSession, spot_id: UUID) -> Spot:
    spot = await db.get(Spot, spot_id)
    if spot is None:
        raise NotFoundError("spot")
    return spot


async def get_spot_detail(db: AsyncSession, viewer_id: UUID, spot_id: UUID) -> SpotDetail:
    course_count = select(func.count()).where(Course.spot_id == spot_id).label("course_count")
    spot_rows = await fetch_rows(db, select(Spot.__table__, course_count).where(Spot.id == spot_id))
    if not spot_rows:
        raise NotFoundError("spot")
    courses = list(
        await db.scalars(
            select(Course)
            .options(defer(Course.line))
            .where(Course.spot_id == spot_id)
            .order_by(Course.run_count.desc(), Course.length_m.desc())
            .limit(MAX_LISTED_COURSE_COUNT)
        )
    )
    default_course = await find_default_course(db, viewer_id, spot_id, courses)
    if default_course is not None and default_course not in courses:
        courses.append(default_course)
    return SpotDetail(
        **spot_rows[0],
        courses=courses,
        default_course_id=default_course.id if default_course else None,
    )


async def find_default_course(
    db: AsyncSession, viewer_id: UUID, spot_id: UUID, most_ridden_courses: list[Course]
) -> Course | None:
    """The longest course of the viewer's latest run at the spot; without a run, the most ridden."""
    rows = await db.execute(select_latest_run(), {"viewer_id": viewer_id, "spot_id": spot_id})
    latest_run = rows.first()
    if latest_run is None:
        return next(iter(most_ridden_courses), None)
    _run_id, course = latest_run
    return course


@cache
def select_latest_run() -> Select[UUID, Course]:
    """The id of the latest run of `viewer_id` at `spot_id`, and its longest course or null."""
    return (
        select(Run.id, Course)
        .options(defer(Course.line))
        .outerjoin_from(Run, CourseTime, CourseTime.run_id == Run.id)
        .outerjoin(Course, Course.id == CourseTime.course_id)
        .where(Run.spot_id == bindparam("spot_id"), Run.owner_id == VIEWER_ID)
        .order_by(Run.started_at.desc(), Course.length_m.desc().nulls_last())
        .limit(1)
    )
