import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.courses.pending import mark_runs_pending
from app.errors import DisplayNameRequiredError, UnauthorizedError
from app.geo.places import PlaceIndex
from app.live.events import build_run_event, publish_event
from app.resources import Resources
from app.riders.models import User
from app.runs.models import Run
from app.runs.schemas import RunMetadata
from app.spots.membership import add_run_to_spot
from app.task_queue import TaskName
from app.tracks.models import TrackDeletion
from app.tracks.simplification import create_thumbnail
from app.tracks.store import TrackStore
from app.tracks.summary import compute_run_summary
from app.tracks.track import Track
from app.tracks.validation import parse_track_file, validate_summary, validate_track

UNNAMED_SPOT_NAME = "Unnamed spot"
ORPHAN_FILE_LIFETIME = timedelta(hours=1)
# The app rounds its city lookups to this, and both must arrive at the same city.
LOOKUP_DECIMAL_COUNT = 2


async def upload_run(
    db: AsyncSession,
    resources: Resources,
    places: PlaceIndex,
    owner_id: UUID,
    metadata: RunMetadata,
    track_json: bytes,
) -> UUID:
    run = await store_run(db, resources.track_store, places, owner_id, metadata, track_json)
    await resources.task_queue.enqueue_task(TaskName.ASSIGN_COURSES, run.id)
    await publish_event(resources.redis, await build_run_event(db, owner_id, {run.spot_id}))
    return run.id


async def store_run(
    db: AsyncSession,
    track_store: TrackStore,
    places: PlaceIndex,
    owner_id: UUID,
    metadata: RunMetadata,
    track_json: bytes,
) -> Run:
    """Store the run and its track, or return the owner's run with the same `client_run_id`."""
    run, canonical_json = await asyncio.to_thread(build_run, owner_id, metadata, track_json)

    # The file's deletion is committed before the file is written, and cancelled by the
    # transaction that inserts the run. A failure in between leaves neither behind.
    await db.execute(
        insert(TrackDeletion).values(run_id=run.id, due_at=func.now() + ORPHAN_FILE_LIFETIME)
    )
    await db.commit()

    await lock_owner(db, owner_id)
    existing_run = await db.scalar(
        select(Run).filter_by(owner_id=owner_id, client_run_id=metadata.client_run_id)
    )
    if existing_run is None:
        await track_store.write_track(run.id, canonical_json)
        city = places.find_city(
            round(run.lat, LOOKUP_DECIMAL_COUNT), round(run.lng, LOOKUP_DECIMAL_COUNT)
        )
        spot_name = metadata.spot_name or city.name or UNNAMED_SPOT_NAME
        await add_run_to_spot(db, run, spot_name, city.country_code)
        db.add(run)
        await mark_runs_pending(db, select(Run.id).filter_by(id=run.id))
    await db.execute(delete(TrackDeletion).filter_by(run_id=run.id))
    await db.commit()
    return existing_run or run


async def lock_owner(db: AsyncSession, owner_id: UUID) -> None:
    """Serialize the rider's uploads with each other and with the deletion of the account."""
    owner = await db.get(User, owner_id, with_for_update={"key_share": True})
    if owner is None:
        raise UnauthorizedError
    if owner.display_name is None:
        raise DisplayNameRequiredError("Choose a display name before you upload.")


def build_run(owner_id: UUID, metadata: RunMetadata, track_json: bytes) -> tuple[Run, bytes]:
    """Validate the track. Return its run, still without a spot, and its canonical JSON."""
    track_file = parse_track_file(track_json)
    track = Track.from_file(track_file)
    validate_track(track)
    summary = compute_run_summary(track)
    validate_summary(summary)

    first_point = track_file.points[0]
    run = Run(
        id=uuid4(),
        owner_id=owner_id,
        client_run_id=metadata.client_run_id,
        name=metadata.name,
        sport=metadata.sport.value,
        started_at=datetime.fromtimestamp(first_point.t / 1000, UTC),
        utc_offset_minutes=metadata.utc_offset_minutes,
        lat=first_point.lat,
        lng=first_point.lng,
        thumbnail=create_thumbnail(track.positions),
        **dict(summary),
    )
    run.min_lat, run.min_lng = track.positions.min(axis=0).tolist()
    run.max_lat, run.max_lng = track.positions.max(axis=0).tolist()
    return run, track_file.model_dump_json().encode()
