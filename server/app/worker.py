"""Entry point of the worker and of beat: `celery --app app.worker worker --beat`.

Every task is idempotent, and its work is recorded as pending in PostgreSQL until it is done.
"""

import asyncio
from collections.abc import Awaitable, Callable
from uuid import UUID

from celery import Celery
from sqlalchemy.exc import OperationalError

from app.config import Settings
from app.courses.assignment import assign_courses
from app.mail import MailDeliveryError
from app.resources import open_resources
from app.support.service import mail_support_message
from app.sweep import sweep_pending_work
from app.task_queue import TaskName
from app.tracks.cleanup import delete_track_files

settings = Settings()

celery = Celery(broker=settings.redis_url)
celery.conf.update(
    broker_connection_max_retries=None,
    # Kombu 5.7 crashes the worker when it returns unacknowledged tasks to a Redis that is down.
    # The sweep enqueues them again instead.
    broker_transport_options={"ack_emulation": False},
    beat_schedule={
        "sweep": {
            "task": TaskName.SWEEP_PENDING_WORK.value,
            "schedule": settings.sweep_interval_s,
            "options": {"expires": settings.sweep_interval_s},
        }
    },
)


def register_task(name: TaskName, operation: Callable[..., Awaitable[None]]) -> None:
    """Register a task that awaits `operation(db, resources, *args)`."""

    async def run_operation(*args: UUID) -> None:
        async with open_resources(settings) as resources, resources.open_database() as db:
            await operation(db, resources, *args)

    @celery.task(
        name=name.value,
        shared=False,
        autoretry_for=(OperationalError, MailDeliveryError, OSError),
        retry_backoff=True,
    )
    def run_task(*args: UUID) -> None:
        asyncio.run(run_operation(*args))


register_task(TaskName.ASSIGN_COURSES, assign_courses)
register_task(TaskName.DELETE_TRACK_FILES, delete_track_files)
register_task(TaskName.MAIL_SUPPORT_MESSAGE, mail_support_message)
register_task(TaskName.SWEEP_PENDING_WORK, sweep_pending_work)
