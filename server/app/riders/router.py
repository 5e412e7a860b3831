from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUserId
from app.dependencies import AppResources, Database
from app.pagination import PageParams
from app.riders import deletion, profiles, relationships
from app.riders.schemas import Profile, ProfileUpdate, RiderPage, RiderSearchQuery

router = APIRouter(tags=["riders"])


@router.get("/profile")
async def get_profile(db: Database, user_id: CurrentUserId) -> Profile:
    return await profiles.get_profile(db, user_id)


@router.put("/profile")
async def update_profile(body: ProfileUpdate, db: Database, user_id: CurrentUserId) -> Profile:
    await profiles.set_display_name(db, user_id, body.display_name)
    return await profiles.get_profile(db, user_id)


@router.delete("/account", status_code=204)
async def delete_account(db: Database, resources: AppResources, user_id: CurrentUserId) -> None:
    """Delete the account with its runs, tracks, follows, blocks, reports and tokens."""
    await deletion.delete_account(db, resources, user_id)


@router.get("/profiles")
async def search_riders(
    query: Annotated[RiderSearchQuery, Query()], db: Database, user_id: CurrentUserId
) -> RiderPage:
    """Find other riders by display name."""
    return await profiles.search_riders(db, user_id, query)


@router.get("/follows")
async def list_followed_riders(page: PageParams, db: Database, user_id: CurrentUserId) -> RiderPage:
    return await relationships.list_followed_riders(db, user_id, page)


@router.post("/follows/{uid}", status_code=204)
async def follow_rider(uid: UUID, db: Database, user_id: CurrentUserId) -> None:
    await relationships.follow_rider(db, user_id, uid)


@router.delete("/follows/{uid}", status_code=204)
async def unfollow_rider(uid: UUID, db: Database, user_id: CurrentUserId) -> None:
    await relationships.unfollow_rider(db, user_id, uid)


@router.get("/blocks")
async def list_blocked_riders(page: PageParams, db: Database, user_id: CurrentUserId) -> RiderPage:
    return await relationships.list_blocked_riders(db, user_id, page)


@router.post("/blocks/{uid}", status_code=204)
async def block_rider(uid: UUID, db: Database, user_id: CurrentUserId) -> None:
    """Hide the two riders from each other and remove the follows between them."""
    await relationships.block_rider(db, user_id, uid)


@router.delete("/blocks/{uid}", status_code=204)
async def unblock_rider(uid: UUID, db: Database, user_id: CurrentUserId) -> None:
    await relationships.unblock_rider(db, user_id, uid)
