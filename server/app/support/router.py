from fastapi import APIRouter, Depends

from app.auth.dependencies import CurrentUserId
from app.dependencies import AppResources, Database, limit_client_rate
from app.support import service
from app.support.schemas import FeedbackRequest, ReportRequest

router = APIRouter(
    tags=["support"],
    dependencies=[Depends(limit_client_rate(lambda settings: settings.rate_limit_support))],
)


@router.post("/feedback", status_code=204)
async def send_feedback(body: FeedbackRequest, db: Database, resources: AppResources) -> None:
    """Store anonymous feedback and mail it to the makers."""
    await service.submit_feedback(db, resources, body)


@router.post("/reports", status_code=204)
async def send_report(
    body: ReportRequest, db: Database, resources: AppResources, user_id: CurrentUserId
) -> None:
    """Report a run or a rider to the makers."""
    await service.submit_report(db, resources, user_id, body)
