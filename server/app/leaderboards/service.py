from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.courses.models import Course
from app.database import AnySelect, fetch_rows
from app.errors import NotFoundError
from app.leaderboards.ranking import Ranking, get_sort_key
from app.leaderboards.schemas import (
    Leaderboard,
    LeaderboardEntry,
    LeaderboardMetric,
    LeaderboardQuery,
)
from app.runs.models import Run
from app.runs.queries import select_public_runs
from app.runs.schemas import PublicRun
from app.spots.service import get_spot


async def get_leaderboard(
    db: AsyncSession, viewer_id: UUID, spot_id: UUID, query: LeaderboardQuery
) -> Leaderboard:
    await check_leaderboard_exists(db, spot_id, query)
    ranking = Ranking(viewer_id, spot_id, query)

    page_entries = query.slice_statement(ranking.select_ranked_entries())
    rows = await fetch_rows(db, join_public_runs(page_entries))
    items = [
        LeaderboardEntry(rank=rank, value=row["value"], run=row)
        for rank, row in enumerate(rows[: query.limit], start=query.offset + 1)
    ]
    return Leaderboard(
        items=items,
        next_offset=query.get_next_offset(len(rows)),
        record_value=await find_record_value(db, ranking, items),
        own_entry=await find_own_entry(db, ranking),
    )


async def get_run_rank(
    db: AsyncSession, viewer_id: UUID, run: PublicRun, metric: LeaderboardMetric
) -> int:
    ranking = Ranking(viewer_id, run.spot_id, LeaderboardQuery(by=metric))
    rows = await fetch_rows(db, ranking.select_best_entry(run_id=run.remote_id))
    if not rows:
        raise NotFoundError("run")
    return int(rows[0]["rank"])


async def check_leaderboard_exists(
    db: AsyncSession, spot_id: UUID, query: LeaderboardQuery
) -> None:
    if not query.is_course_ranking:
        await get_spot(db, spot_id)
    elif not await db.scalar(select(Course.id).filter_by(id=query.course_id, spot_id=spot_id)):
        raise NotFoundError("course")


async def find_record_value(
    db: AsyncSession, ranking: Ranking, page_items: list[LeaderboardEntry]
) -> float | None:
    if ranking.query.offset == 0:
        return page_items[0].value if page_items else None
    rows = await fetch_rows(db, ranking.select_ranked_entries().limit(1))
    return rows[0]["value"] if rows else None


async def find_own_entry(db: AsyncSession, ranking: Ranking) -> LeaderboardEntry | None:
    best_entry = ranking.select_best_entry(owner_id=ranking.viewer_id)
    rows = await fetch_rows(db, join_public_runs(best_entry))
    if not rows:
        return None
    return LeaderboardEntry(rank=rows[0]["rank"], value=rows[0]["value"], run=rows[0])


def join_public_runs(entry_statement: AnySelect) -> AnySelect:
    """Add the run's fields after the entries are limited, so that only those runs are read."""
    entries = entry_statement.subquery()
    return (
        select_public_runs()
        .add_columns(entries)
        .join_from(Run, entries, entries.c.run_id == Run.id)
        .order_by(*get_sort_key(entries).clauses)
    )
