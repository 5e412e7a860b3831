from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, UuidPrimaryKey
from app.runs.models import RunForeignKey
from app.spots.models import Spot


class Course(Base):
    """One line down one hill, taken from the track of its source run."""

    __tablename__ = "courses"

    id: Mapped[UuidPrimaryKey]
    spot_id: Mapped[UUID] = mapped_column(ForeignKey(Spot.id), index=True)
    source_run_id: Mapped[RunForeignKey] = mapped_column(unique=True)
    length_m: Mapped[float]
    vertical_drop_m: Mapped[float | None]
    run_count: Mapped[int]
    start_gate_lat: Mapped[float]
    start_gate_lng: Mapped[float]
    finish_gate_lat: Mapped[float]
    finish_gate_lng: Mapped[float]
    thumbnail: Mapped[str]
    # Pairs of (lat, lng).
    line: Mapped[list[list[float]]] = mapped_column(JSON)


class CourseTime(Base):
    __tablename__ = "course_times"
    __table_args__ = (
        Index(
            "ix_course_times_ranking",
            "course_id",
            "time_s",
            "started_at",
            "run_id",
            postgresql_include=["owner_id", "sport"],
        ),
        Index(
            "ix_course_times_rider_ranking",
            "course_id",
            "owner_id",
            "time_s",
            postgresql_include=["started_at", "run_id", "sport"],
        ),
    )

    run_id: Mapped[RunForeignKey] = mapped_column(primary_key=True)
    course_id: Mapped[UUID] = mapped_column(
        ForeignKey(Course.id, ondelete="CASCADE"), primary_key=True
    )
    time_s: Mapped[float]
    # Copies of the run's immutable columns, so that ranking needs no join.
    owner_id: Mapped[UUID]
    sport: Mapped[str]
    started_at: Mapped[datetime]


class PendingAssignment(Base):
    """A run that is new, or whose spot's courses changed since the run was last assigned."""

    __tablename__ = "pending_assignments"

    run_id: Mapped[RunForeignKey] = mapped_column(primary_key=True)
