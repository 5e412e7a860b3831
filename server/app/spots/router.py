from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from app.auth.dependencies import CurrentUserId, get_current_session
from app.dependencies import Database
from app.spots import service
from app.spots.schemas import SpotDetail, SpotPage, SpotQuery

router = APIRouter(tags=["spots"])

SpotId = Annotated[UUID, Path(alias="id")]


@router.get("/spots", dependencies=[Depends(get_current_session)])
async def list_spots(query: Annotated[SpotQuery, Query()], db: Database) -> SpotPage:
    """`near` lists the spots within 50 km by distance; `world` lists all by run count."""
    return await service.list_spots(db, query)


@router.get("/spots/{id}")
async def get_spot(spot_id: SpotId, db: Database, user_id: CurrentUserId) -> SpotDetail:
    return await service.get_spot_detail(db, user_id, spot_id)
