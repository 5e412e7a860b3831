from typing import Annotated, Literal

from pydantic import Field

from app.schemas import Position, Schema

MAX_POINT_COUNT = 30_000
MAX_TIMESTAMP_MS = 253_370_764_800_000  # 9999-01-01
MAX_ALTITUDE_M = 1e9  # Admits any sensor glitch, and keeps differences finite.


class TrackPoint(Position):
    t: int = Field(ge=0, le=MAX_TIMESTAMP_MS)
    """Epoch milliseconds; strictly increasing."""
    speed_mps: Annotated[float, Field(ge=0)] | None
    accuracy_m: float | None
    altitude_m: Annotated[float, Field(ge=-MAX_ALTITUDE_M, le=MAX_ALTITUDE_M)] | None
    segment: int = Field(ge=1, lt=2**31)
    """Increments on each resume; never decreases."""


class TrackFile(Schema):
    version: Literal[1]
    points: list[TrackPoint] = Field(min_length=2, max_length=MAX_POINT_COUNT, fail_fast=True)


class RunSummary(Schema):
    distance_m: float
    moving_time_s: float
    max_speed_mps: float
    avg_speed_mps: float
    vertical_drop_m: float | None
