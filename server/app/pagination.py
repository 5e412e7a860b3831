from typing import Annotated, Generic, Self, TypeVar

from fastapi import Query
from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import AnySelect, fetch_rows
from app.schemas import Schema

ItemT = TypeVar("ItemT")


class PageQuery(Schema):
    offset: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=50, ge=1, le=100)

    @property
    def row_count(self) -> int:
        """One row past the page is read, which shows whether another page exists."""
        return self.limit + 1

    def get_next_offset(self, fetched_row_count: int) -> int | None:
        return self.offset + self.limit if fetched_row_count > self.limit else None


PageParams = Annotated[PageQuery, Query()]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_offset: int | None
    """The `offset` of the next page; null on the last page."""

    @classmethod
    async def fetch_page(
        cls, db: AsyncSession, statement: AnySelect, query: PageQuery, **parameters: object
    ) -> Self:
        """Read one page of an ordered statement whose columns are the fields of `ItemT`."""
        page_statement = statement.offset(query.offset).limit(query.row_count)
        rows = await fetch_rows(db, page_statement, **parameters)
        return cls(items=rows[: query.limit], next_offset=query.get_next_offset(len(rows)))
