import textwrap
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import NotFoundError
from app.mail import send_mail
from app.resources import Resources
from app.riders.models import User
from app.riders.relationships import lock_rider_pair
from app.runs.models import Run
from app.support.models import SupportMessage
from app.support.schemas import FeedbackRequest, ReportRequest
from app.task_queue import TaskName

MODERATION_COMMAND = "python -m app.moderation"


async def submit_feedback(
    db: AsyncSession, resources: Resources, feedback: FeedbackRequest
) -> None:
    body = f"App version: {feedback.app_version}\n\n{feedback.message}"
    await submit_message(db, resources, SupportMessage(subject="Dropline feedback", body=body))


async def submit_report(
    db: AsyncSession, resources: Resources, reporter_id: UUID, report: ReportRequest
) -> None:
    await lock_rider_pair(db, reporter_id, report.rider_uid)
    rider = await db.get_one(User, report.rider_uid)
    paragraphs = [
        f"Reported by account {reporter_id}",
        f"Rider: {rider.display_name}\n{MODERATION_COMMAND} remove-account {rider.id}",
    ]
    if report.run_id is not None:
        run = await db.scalar(select(Run).filter_by(id=report.run_id, owner_id=rider.id))
        if run is None:
            raise NotFoundError("run")
        paragraphs.append(f"Run: {run.name}\n{MODERATION_COMMAND} remove-run {run.id}")
    if report.details is not None:
        # Quoted, so that the reporter's text cannot pass for one of the commands above.
        paragraphs.append(textwrap.indent(report.details, "> "))

    message = SupportMessage(
        subject=f"Dropline report: {report.reason}",
        body="\n\n".join(paragraphs),
        reporter_id=reporter_id,
        reported_user_id=rider.id,
    )
    await submit_message(db, resources, message)


async def submit_message(db: AsyncSession, resources: Resources, message: SupportMessage) -> None:
    db.add(message)
    await db.commit()
    await resources.task_queue.enqueue_task(TaskName.MAIL_SUPPORT_MESSAGE, message.id)


async def mail_support_message(db: AsyncSession, resources: Resources, message_id: UUID) -> None:
    message = await db.scalar(
        select(SupportMessage)
        .filter_by(id=message_id, mailed_at=None)
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return
    settings = resources.settings
    await send_mail(settings, settings.support_email, message.subject, message.body)
    message.mailed_at = func.now()
    await db.commit()
