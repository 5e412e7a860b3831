from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Double, MetaData, Select, Text, func, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from app.config import Settings

CONNECT_TIMEOUT_S = 5

AnySelect = Select[*tuple[Any, ...]]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(server_default=func.now())]


class Base(DeclarativeBase):
    registry = registry(
        type_annotation_map={datetime: DateTime(timezone=True), float: Double, str: Text},
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
    )


def parse_database_url(database_url: str) -> URL:
    """Accept the `postgresql://` and `postgres://` URLs that hosting providers issue."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold email addresses and coordinates, which must stay out of logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "options": "-c timezone=UTC",
            # A prepared statement's generic plan would ignore how much spots differ in size.
            "prepare_threshold": None,
        },
    )


async def fetch_rows(
    db: AsyncSession, statement: AnySelect, **parameters: object
) -> list[dict[str, Any]]:
    result = await db.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result]
