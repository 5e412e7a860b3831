import asyncio
import logging
from enum import StrEnum, auto
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

BROKER_TIMEOUT_S = 1

logger = logging.getLogger(__name__)


class TaskName(StrEnum):
    ASSIGN_COURSES = auto()
    DELETE_TRACK_FILES = auto()
    MAIL_SUPPORT_MESSAGE = auto()
    SWEEP_PENDING_WORK = auto()


class TaskQueue:
    """Sends tasks to the Celery worker."""

    def __init__(self, redis_url: str) -> None:
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.update(
            task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": BROKER_TIMEOUT_S,
                "socket_timeout": BROKER_TIMEOUT_S,
            },
        )

    async def enqueue_task(self, name: TaskName, *args: UUID) -> None:
        """Call after the work is committed as pending, so that the sweep finds a lost task."""
        try:
            await asyncio.to_thread(self._celery.send_task, name.value, args)
        except OperationalError:
            logger.warning("Redis is unreachable: task %s is left to the sweep", name)
