from functools import cache

from sqlalchemy import bindparam, select, true

from app.database import AnySelect
from app.riders.models import Follow, User
from app.riders.queries import VIEWER_ID
from app.runs.models import Run
from app.spots.models import Spot

LATEST_UPLOAD_FIRST = (Run.uploaded_at.desc(), Run.id.desc())


@cache
def select_public_runs() -> AnySelect:
    """The fields of `PublicRun`."""
    return (
        select(
            Run.id.label("remote_id"),
            Run.name,
            Run.sport,
            Run.owner_id.label("owner_uid"),
            User.display_name.label("owner_name"),
            Run.spot_id,
            Spot.name.label("spot_name"),
            Spot.country_code,
            Run.lat,
            Run.lng,
            Run.distance_m,
            Run.moving_time_s,
            Run.max_speed_mps,
            Run.avg_speed_mps,
            Run.vertical_drop_m,
            Run.started_at,
            Run.utc_offset_minutes,
            Run.uploaded_at,
            Run.thumbnail,
        )
        .join_from(Run, User)
        .join_from(Run, Spot)
    )


@cache
def select_feed() -> AnySelect:
    """The latest `run_count` runs of the riders that `viewer_id` follows."""
    # Merging each followee's latest runs from the index keeps the cost independent of how many
    # runs they have in total.
    latest_runs = (
        select(Run.id, Run.uploaded_at)
        .where(Run.owner_id == Follow.followee_id)
        .order_by(*LATEST_UPLOAD_FIRST)
        .limit(bindparam("run_count"))
        .correlate(Follow)
        .lateral()
    )
    run_ids = (
        select(latest_runs.c.id)
        .join_from(Follow, latest_runs, true())
        .where(Follow.follower_id == VIEWER_ID)
        .order_by(latest_runs.c.uploaded_at.desc(), latest_runs.c.id.desc())
        .limit(bindparam("run_count"))
    )
    return select_public_runs().where(Run.id.in_(run_ids)).order_by(*LATEST_UPLOAD_FIRST)
