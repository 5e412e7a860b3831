from enum import StrEnum, auto
from uuid import UUID

from app.schemas import Message, Name, Schema


class FeedbackRequest(Schema):
    message: Message
    app_version: Name


class ReportReason(StrEnum):
    CHEATING = auto()
    OFFENSIVE = auto()
    DANGEROUS = auto()
    OTHER = auto()


class ReportRequest(Schema):
    rider_uid: UUID
    run_id: UUID | None = None
    """One of that rider's runs; omitted when the report is about the rider."""
    reason: ReportReason
    details: Message | None = None
