from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.courses.models import PendingAssignment
from app.database import AnySelect


async def mark_runs_pending(db: AsyncSession, run_ids: AnySelect) -> bool:
    """Request course assignment for the runs. Return whether any was not pending already."""
    added_run_ids = await db.scalars(
        insert(PendingAssignment)
        .from_select([PendingAssignment.run_id], run_ids)
        .on_conflict_do_nothing()
        .returning(PendingAssignment.run_id)
    )
    return added_run_ids.first() is not None
