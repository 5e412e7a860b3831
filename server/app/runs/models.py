from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, CreationTime, UuidPrimaryKey
from app.riders.models import User
from app.spots.models import Spot

RunForeignKey = Annotated[UUID, mapped_column(ForeignKey("runs.id", ondelete="CASCADE"))]


class Run(Base):
    __tablename__ = "runs"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_run_id"),
        Index(None, "owner_id", "uploaded_at", "id"),
        # The ranking indexes cover every leaderboard filter, so ranks need no table access.
        Index(
            "ix_runs_speed_ranking",
            "spot_id",
            text("(- max_speed_mps)"),
            "started_at",
            "id",
            postgresql_include=["owner_id", "sport", "max_speed_mps"],
        ),
        Index(
            "ix_runs_time_ranking",
            "spot_id",
            "moving_time_s",
            "started_at",
            "id",
            postgresql_include=["owner_id", "sport"],
        ),
        Index(
            "ix_runs_rider_ranking",
            "spot_id",
            "owner_id",
            "started_at",
            postgresql_include=["id", "sport", "max_speed_mps", "moving_time_s"],
        ),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    client_run_id: Mapped[UUID]
    spot_id: Mapped[UUID] = mapped_column(ForeignKey(Spot.id))
    name: Mapped[str]
    sport: Mapped[str]
    started_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    uploaded_at: Mapped[CreationTime]
    lat: Mapped[float]
    lng: Mapped[float]
    distance_m: Mapped[float]
    moving_time_s: Mapped[float]
    max_speed_mps: Mapped[float]
    avg_speed_mps: Mapped[float]
    vertical_drop_m: Mapped[float | None]
    # Bounding box of the track, which rules out most courses without reading the file.
    min_lat: Mapped[float]
    min_lng: Mapped[float]
    max_lat: Mapped[float]
    max_lng: Mapped[float]
    thumbnail: Mapped[str]
