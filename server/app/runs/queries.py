from sqlalchemy import select

from app.database import AnySelect
from app.riders.models import User
from app.runs.models import Run
from app.spots.models import Spot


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
