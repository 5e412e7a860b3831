"""Imports every model, so that `Base.metadata` describes the whole schema."""

from app.auth.models import AuthSession, SignInCode
from app.courses.models import Course, CourseTime, PendingAssignment
from app.database import Base
from app.riders.models import Block, Follow, User
from app.runs.models import Run
from app.spots.models import Spot
from app.support.models import SupportMessage
from app.tracks.models import TrackDeletion

__all__ = [
    "AuthSession",
    "Base",
    "Block",
    "Course",
    "CourseTime",
    "Follow",
    "PendingAssignment",
    "Run",
    "SignInCode",
    "Spot",
    "SupportMessage",
    "TrackDeletion",
    "User",
]
