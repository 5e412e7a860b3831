"""Reads of public runs."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import NotFoundError
from app.leaderboards.ranking import RankedValue
from app.leaderboards.service import get_run_rank
from app.pagination import PageQuery
from app.riders.models import User
from app.riders.queries import select_hidden_user_ids, select_riders
from app.runs.models import Run
from app.runs.queries import LATEST_UPLOAD_FIRST, select_feed, select_public_runs
from app.runs.schemas import PublicRun, PublicRunPage, RunDetail, UploadPage
from app.spots.service import get_spot
from app.tracks.store import TrackStore


async def get_visible_run(db: AsyncSession, viewer_id: UUID, run_id: UUID) -> PublicRun:
    rows = await db.execute(
        select_public_runs().where(
            Run.id == run_id, Run.owner_id.not_in(select_hidden_user_ids(viewer_id))
        )
    )
    row = rows.first()
    if row is None:
        raise NotFoundError("run")
    return PublicRun.model_validate(row)


async def get_run_detail(db: AsyncSession, viewer_id: UUID, run_id: UUID) -> RunDetail:
    run = await get_visible_run(db, viewer_id, run_id)
    owner = (await db.execute(select_riders(viewer_id).where(User.id == run.owner_uid))).first()
    if owner is None:
        raise NotFoundError("run")
    return RunDetail(
        run=run,
        owner=owner,
        spot=await get_spot(db, run.spot_id),
        speed_rank=await get_run_rank(db, viewer_id, run, RankedValue.TOP_SPEED),
        time_rank=await get_run_rank(db, viewer_id, run, RankedValue.MOVING_TIME),
    )


async def read_track(db: AsyncSession, store: TrackStore, viewer_id: UUID, run_id: UUID) -> bytes:
    run = await get_visible_run(db, viewer_id, run_id)
    return await store.read_track(run.remote_id)


async def list_uploads(db: AsyncSession, user_id: UUID, page: PageQuery) -> UploadPage:
    statement = select_public_runs().add_columns(Run.client_run_id).where(Run.owner_id == user_id)
    return await UploadPage.fetch_page(db, statement.order_by(*LATEST_UPLOAD_FIRST), page)


async def get_feed(db: AsyncSession, user_id: UUID, page: PageQuery) -> PublicRunPage:
    return await PublicRunPage.fetch_page(
        db, select_feed(), page, viewer_id=user_id, run_count=page.offset + page.row_count
    )
