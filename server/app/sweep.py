from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import AuthSession, SignInCode
from app.courses.models import PendingAssignment
from app.resources import Resources
from app.runs.models import Run
from app.support.models import SupportMessage
from app.task_queue import TaskName

# Bounds the backlog that one sweep puts in front of new uploads.
BATCH_SIZE = 500


async def sweep_pending_work(db: AsyncSession, resources: Resources) -> None:
    """Delete expired credentials, and enqueue the work that PostgreSQL records as pending."""
    await db.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))
    await db.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))
    run_ids = await db.scalars(
        select(Run.id).join(PendingAssignment).order_by(Run.uploaded_at).limit(BATCH_SIZE)
    )
    message_ids = await db.scalars(
        select(SupportMessage.id)
        .where(SupportMessage.mailed_at.is_(None))
        .order_by(SupportMessage.created_at)
        .limit(BATCH_SIZE)
    )
    await db.commit()

    await resources.task_queue.enqueue_task(TaskName.DELETE_TRACK_FILES)
    for run_id in run_ids:
        await resources.task_queue.enqueue_task(TaskName.ASSIGN_COURSES, run_id)
    for message_id in message_ids:
        await resources.task_queue.enqueue_task(TaskName.MAIL_SUPPORT_MESSAGE, message_id)
