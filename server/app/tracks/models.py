from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class TrackDeletion(Base):
    """A track file that has no run: its run was deleted, or its upload has not committed."""

    __tablename__ = "track_deletions"

    run_id: Mapped[UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(server_default=func.now())
