from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base, CreationTime, UuidPrimaryKey

UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_normalized_name_trigrams",
            "normalized_name",
            postgresql_using="gin",
            postgresql_ops={"normalized_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    # The C collation lets the B-tree index serve prefix searches.
    normalized_name: Mapped[str | None] = mapped_column(Text(collation="C"), index=True)
    created_at: Mapped[CreationTime]


class Follow(Base):
    __tablename__ = "follows"

    follower_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    followee_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
