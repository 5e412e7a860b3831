from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from app.geo.schemas import CountryFields
from app.pagination import Page, PageQuery
from app.schemas import Latitude, Longitude, Schema, Thumbnail

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class SpotScope(StrEnum):
    NEAR = auto()
    WORLD = auto()


class SpotQuery(PageQuery):
    scope: SpotScope = SpotScope.WORLD
    country: CountryCode | None = None
    """Filters `world`, and `near` without coordinates."""
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if self.scope is SpotScope.NEAR and self.lat is None and self.country is None:
            raise ValueError("scope=near requires lat and lng, or country")
        return self


class SpotSummary(CountryFields):
    id: UUID
    name: str
    lat: float
    lng: float
    run_count: int
    best_time_s: float
    best_speed_mps: float
    thumbnail: Thumbnail
    """Simplified route of the spot's first run, as an encoded polyline."""


class SpotListItem(SpotSummary):
    distance_m: float | None = None
    """Distance from `lat` and `lng` with `scope=near`; otherwise null."""


class SpotPage(Page[SpotListItem]):
    pass


class CourseSummary(Schema):
    id: UUID
    length_m: float
    vertical_drop_m: float | None
    run_count: int
    thumbnail: Thumbnail


class SpotDetail(SpotSummary):
    course_count: int
    courses: list[CourseSummary]
    """The 50 most ridden courses in that order, plus the default course."""
    default_course_id: UUID | None
    """The course that the Fastest time tab opens on; null means "All runs"."""
