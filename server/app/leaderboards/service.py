from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.courses.models import Course
from app.database import fetch_rows
from app.errors import NotFoundError
from app.leaderboards.ranking import (
    RankedValue,
    Ranking,
    select_own_entry,
    select_page,
    select_run_rank,
)
from app.leaderboards.schemas import (
    Leaderboard,
    LeaderboardEntry,
    LeaderboardMetric,
    LeaderboardQuery,
)
from app.runs.schemas import PublicRun
from app.spots.service import get_spot


async def get_leaderboard(
    db: AsyncSession, viewer_id: UUID, spot_id: UUID, query: LeaderboardQuery
) -> Leaderboard:
    ranking = Ranking(get_ranked_value(query), query.sport, query.friends, query.best_per_rider)
    fetch_entries = partial(
        fetch_rows, db, viewer_id=viewer_id, spot_id=spot_id, course_id=query.course_id
    )

    rows = await fetch_entries(select_page(ranking), offset=query.offset, row_count=query.row_count)
    top_rows = rows
    if query.offset > 0:
        top_rows = await fetch_entries(select_page(ranking), offset=0, row_count=1)
    if not top_rows or top_rows[0]["spot_id"] != spot_id:
        await check_leaderboard_exists(db, spot_id, query)
    own_entries = [
        LeaderboardEntry(rank=row["rank"], value=row["value"], run=row)
        for row in await fetch_entries(select_own_entry(ranking))
    ]
    return Leaderboard(
        items=[
            LeaderboardEntry(rank=rank, value=row["value"], run=row)
            for rank, row in enumerate(rows[: query.limit], start=query.offset + 1)
        ],
        next_offset=query.get_next_offset(len(rows)),
        record_value=top_rows[0]["value"] if top_rows else None,
        own_entry=own_entries[0] if own_entries else None,
    )


async def get_run_rank(
    db: AsyncSession, viewer_id: UUID, run: PublicRun, value: RankedValue
) -> int:
    parameters = {"viewer_id": viewer_id, "spot_id": run.spot_id, "run_id": run.remote_id}
    rank: int | None = await db.scalar(select_run_rank(Ranking(value)), parameters)
    if rank is None:
        raise NotFoundError("run")
    return rank


def get_ranked_value(query: LeaderboardQuery) -> RankedValue:
    if query.by is LeaderboardMetric.SPEED:
        return RankedValue.TOP_SPEED
    return RankedValue.MOVING_TIME if query.course_id is None else RankedValue.COURSE_TIME


async def check_leaderboard_exists(
    db: AsyncSession, spot_id: UUID, query: LeaderboardQuery
) -> None:
    if get_ranked_value(query) is not RankedValue.COURSE_TIME:
        await get_spot(db, spot_id)
    elif not await db.scalar(select(Course.id).filter_by(id=query.course_id, spot_id=spot_id)):
        raise NotFoundError("course")
