from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentUserId
from app.dependencies import Database
from app.leaderboards import service
from app.leaderboards.schemas import Leaderboard, LeaderboardQuery
from app.spots.router import SpotId

router = APIRouter(tags=["spots"])


@router.get("/spots/{id}/leaderboard")
async def get_leaderboard(
    spot_id: SpotId,
    query: Annotated[LeaderboardQuery, Query()],
    db: Database,
    user_id: CurrentUserId,
) -> Leaderboard:
    """Rank the spot's runs. Ties go to the earlier run."""
    return await service.get_leaderboard(db, user_id, spot_id, query)
