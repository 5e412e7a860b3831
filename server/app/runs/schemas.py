from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, computed_field

from app.geo.schemas import CountryFields
from app.pagination import Page
from app.riders.schemas import Rider
from app.runs.sport import Sport
from app.schemas import Name, Schema, Thumbnail
from app.spots.schemas import SpotSummary
from app.tracks.schemas import RunSummary


class RunMetadata(Schema):
    client_run_id: UUID
    """The run's id on the phone. Repeating it returns the stored run."""
    name: Name
    sport: Sport
    utc_offset_minutes: int = Field(ge=-18 * 60, le=18 * 60)
    spot_name: Name | None = None
    """Looked up from the track's first point when omitted."""


class RunUploadForm(RunMetadata):
    track: UploadFile
    """A `TrackFile` as JSON."""


class PublicRun(RunSummary, CountryFields):
    remote_id: UUID
    name: str
    sport: Sport
    owner_uid: UUID
    owner_name: str
    spot_id: UUID
    spot_name: str
    lat: float
    lng: float
    started_at: datetime
    utc_offset_minutes: int
    uploaded_at: datetime
    thumbnail: Thumbnail

    @computed_field  # type: ignore[prop-decorator]
    @property
    def track_url(self) -> str:
        """Path of the track file, relative to the API's address."""
        return f"/runs/{self.remote_id}/track"


class PublicRunPage(Page[PublicRun]):
    pass


class Upload(PublicRun):
    """One of the signed-in rider's own public runs."""

    client_run_id: UUID


class UploadPage(Page[Upload]):
    pass


class RunDetail(Schema):
    run: PublicRun
    owner: Rider
    spot: SpotSummary
    speed_rank: int
    """Rank among the spot's runs by top speed."""
    time_rank: int
    """Rank among the spot's runs by moving time."""
