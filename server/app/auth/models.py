from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, UuidPrimaryKey
from app.riders.models import UserForeignKey


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One issued token. Deleting the row revokes it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
