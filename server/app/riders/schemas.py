from datetime import datetime
from uuid import UUID

from app.pagination import Page, PageQuery
from app.schemas import DisplayName, Name, Schema


class Profile(Schema):
    """The signed-in rider's own account."""

    uid: UUID
    email: str
    display_name: str | None
    """Null until the rider chooses one. Uploads need it."""
    following: list[UUID]
    created_at: datetime


class ProfileUpdate(Schema):
    display_name: DisplayName


class Rider(Schema):
    """A rider as the signed-in rider sees them."""

    uid: UUID
    display_name: str
    run_count: int
    is_following: bool


class RiderPage(Page[Rider]):
    pass


class RiderSearchQuery(PageQuery):
    q: Name
    """Ignores case and accents. Under 3 characters, it matches only the start of a name."""
