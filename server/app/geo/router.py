from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.dependencies import Places, limit_client_rate
from app.geo.schemas import City
from app.schemas import Position

router = APIRouter(tags=["geo"])
rate_limit = Depends(limit_client_rate(lambda settings: settings.rate_limit_city))


@router.get("/geo/city", dependencies=[rate_limit])
async def get_city(position: Annotated[Position, Query()], places: Places) -> City:
    """Name the city at a position. Place data: GeoNames, CC BY 4.0."""
    return places.find_city(position.lat, position.lng)
