from enum import StrEnum, auto
from uuid import UUID

from app.pagination import Page, PageQuery
from app.runs.schemas import PublicRun
from app.runs.sport import Sport
from app.schemas import Schema


class LeaderboardMetric(StrEnum):
    SPEED = auto()
    TIME = auto()


class LeaderboardQuery(PageQuery):
    by: LeaderboardMetric = LeaderboardMetric.SPEED
    course_id: UUID | None = None
    """With `by=time`, ranks this course's runs by course time. `by=speed` ignores it."""
    sport: Sport | None = None
    friends: bool = False
    """Only the signed-in rider and the riders they follow."""
    best_per_rider: bool = False


class LeaderboardEntry(Schema):
    rank: int
    value: float
    """Top speed in m/s, or moving time or course time in seconds."""
    run: PublicRun


class Leaderboard(Page[LeaderboardEntry]):
    record_value: float | None
    """The value of rank 1 under the same filters; null when the leaderboard is empty."""
    own_entry: LeaderboardEntry | None
    """The signed-in rider's best entry under the same filters, on whichever page it is."""
