from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, CreationTime, UuidPrimaryKey
from app.riders.models import UserForeignKey


class SupportMessage(Base):
    """Feedback or a report, as it is mailed to SUPPORT_EMAIL. Only a report names riders."""

    __tablename__ = "support_messages"
    __table_args__ = (
        Index(
            "ix_support_messages_pending", "created_at", postgresql_where=text("mailed_at IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    subject: Mapped[str]
    body: Mapped[str]
    reporter_id: Mapped[UserForeignKey | None] = mapped_column(index=True)
    reported_user_id: Mapped[UserForeignKey | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    mailed_at: Mapped[datetime | None]
