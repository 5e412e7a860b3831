"""Rejects the tracks that the app's recorder could not have saved."""

import numpy as np
from numpy.typing import NDArray
from pydantic import ValidationError

from app.errors import InvalidTrackError
from app.tracks.schemas import MAX_POINT_COUNT, RunSummary, TrackFile
from app.tracks.track import Track

MAX_SPEED_KMH = 160
MIN_DISTANCE_M = 20
MIN_MOVING_TIME_S = 5
# The app applies the same limits in JavaScript, whose last digits may differ.
ROUNDING_TOLERANCE = 1e-3


def parse_track_file(track_json: bytes) -> TrackFile:
    try:
        return TrackFile.model_validate_json(track_json, strict=True)
    except ValidationError as error:
        first_error = error.errors(include_input=False)[0]
        if first_error["type"] == "too_long":
            raise InvalidTrackError(
                f"The track has more than the limit of {MAX_POINT_COUNT:,} points."
            ) from None
        location = ".".join(str(part) for part in first_error["loc"]) or "file"
        raise InvalidTrackError(
            f"The track is not valid ({location}: {first_error['msg']})."
        ) from None


def validate_track(track: Track) -> None:
    max_speed_mps = MAX_SPEED_KMH / 3.6 + ROUNDING_TOLERANCE
    is_jump = track.step_distances_m > max_speed_mps * track.step_durations_s
    reject_steps(track.step_durations_s <= 0, "times are out of order")
    reject_steps(np.diff(track.segments) < 0, "segments are out of order")
    reject_steps(
        is_jump & track.is_step_in_segment, f"position jumps faster than {MAX_SPEED_KMH} km/h"
    )
    if (track.speeds_mps > max_speed_mps).any():
        raise InvalidTrackError(f"The track has a speed above {MAX_SPEED_KMH} km/h.")


def reject_steps(is_step_invalid: NDArray[np.bool_], reason: str) -> None:
    if is_step_invalid.any():
        raise InvalidTrackError(f"The track's {reason} at point {is_step_invalid.argmax() + 1}.")


def validate_summary(summary: RunSummary) -> None:
    if (
        summary.distance_m < MIN_DISTANCE_M - ROUNDING_TOLERANCE
        or summary.moving_time_s < MIN_MOVING_TIME_S - ROUNDING_TOLERANCE
    ):
        raise InvalidTrackError(
            f"The run is shorter than {MIN_DISTANCE_M} m or {MIN_MOVING_TIME_S} s."
        )
