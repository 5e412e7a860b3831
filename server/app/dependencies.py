"""FastAPI dependencies. They are `async` because FastAPI runs plain functions in a thread."""

from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings
from app.geo.places import PlaceIndex
from app.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.state.resources)


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_database(request: Request, resources: AppResources) -> AsyncIterator[AsyncSession]:
    """A GET request writes nothing, so it saves the round trips of a transaction."""
    is_read = request.method == "GET"
    open_database = resources.open_autocommit_database if is_read else resources.open_database
    async with open_database() as db:
        yield db


# The function scope returns the connection to the pool before a slow client reads the response.
Database = Annotated[AsyncSession, Depends(get_database, scope="function")]


async def get_places(request: Request) -> PlaceIndex:
    return cast(PlaceIndex, request.state.places)


Places = Annotated[PlaceIndex, Depends(get_places)]


def limit_client_rate(
    select_rate_limit: Callable[[Settings], str],
) -> Callable[[Request, Resources], Awaitable[None]]:
    """Build a dependency that limits the requests per endpoint and client address."""

    async def count_request(request: Request, resources: AppResources) -> None:
        client_host = request.client.host if request.client else "unknown"
        await resources.rate_limiter.count_request(
            select_rate_limit(resources.settings), request.scope["route"].name, client_host
        )

    return count_request
