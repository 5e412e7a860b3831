from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from app.resources import Resources
from app.tracks.models import TrackDeletion


async def delete_track_files(db: AsyncSession, resources: Resources) -> None:
    """Delete the files that are due. After a failure their rows remain for the next attempt."""
    run_ids = await db.scalars(
        delete(TrackDeletion)
        .where(TrackDeletion.due_at <= func.now())
        .returning(TrackDeletion.run_id)
    )
    for run_id in run_ids:
        await resources.track_store.delete_track(run_id)
    await db.commit()
