"""Keeps each spot's position, run count and records in step with its runs."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.geo.geometry import convert_to_cartesian
from app.names import normalize_name
from app.runs.models import Run
from app.spots.models import Spot
from app.spots.proximity import build_distance_m, build_radius_filter

SPOT_RADIUS_M = 25_000


async def add_run_to_spot(db: AsyncSession, run: Run, name: str, country_code: str | None) -> None:
    """Set `run.spot_id` to the nearest matching spot or a new one, locked until commit."""
    normalized_name = normalize_name(name)
    # A spot that does not exist yet has no row to lock, so first uploads queue on its name.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(normalized_name))))
    spot = await db.scalar(
        select(Spot)
        .filter_by(normalized_name=normalized_name, country_code=country_code)
        .where(build_radius_filter(run.lat, run.lng, SPOT_RADIUS_M))
        .order_by(build_distance_m(run.lat, run.lng))
        .limit(1)
        .with_for_update()
    )
    if spot is None:
        spot = Spot(
            name=name,
            normalized_name=normalized_name,
            country_code=country_code,
            run_count=0,
            best_time_s=run.moving_time_s,
            best_speed_mps=run.max_speed_mps,
        )
        copy_position(run, spot)
        db.add(spot)
    spot.run_count += 1
    spot.best_time_s = min(spot.best_time_s, run.moving_time_s)
    spot.best_speed_mps = max(spot.best_speed_mps, run.max_speed_mps)
    await db.flush()
    run.spot_id = spot.id


async def recompute_spot(db: AsyncSession, spot: Spot) -> None:
    """Derive a locked spot again from its remaining runs, or delete it when none remain."""
    is_at_spot = Run.spot_id == spot.id
    first_run = await db.scalar(select(Run).where(is_at_spot).order_by(Run.uploaded_at).limit(1))
    if first_run is None:
        await db.delete(spot)
        return
    copy_position(first_run, spot)
    totals = await db.execute(
        select(func.count(), func.min(Run.moving_time_s), func.max(Run.max_speed_mps)).where(
            is_at_spot
        )
    )
    spot.run_count, spot.best_time_s, spot.best_speed_mps = totals.one()


def copy_position(run: Run, spot: Spot) -> None:
    spot.lat, spot.lng, spot.thumbnail = run.lat, run.lng, run.thumbnail
    spot.x_m, spot.y_m, spot.z_m = convert_to_cartesian((run.lat, run.lng)).tolist()
