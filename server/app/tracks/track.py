from dataclasses import dataclass
from functools import cached_property
from typing import Self

import numpy as np
from numpy.typing import NDArray

from app.geo.geometry import FloatArray, compute_step_distances_m
from app.tracks.schemas import TrackFile


@dataclass(frozen=True)
class Track:
    """A track file as columns, with NaN for missing values. Step i leads from point i to i + 1."""

    positions: FloatArray
    timestamps_ms: NDArray[np.int64]
    speeds_mps: FloatArray
    altitudes_m: FloatArray
    segments: NDArray[np.int64]

    @classmethod
    def from_file(cls, track_file: TrackFile) -> Self:
        points = track_file.points
        return cls(
            positions=np.array([(point.lat, point.lng) for point in points]),
            timestamps_ms=np.array([point.t for point in points]),
            speeds_mps=np.array([point.speed_mps for point in points], dtype=np.float64),
            altitudes_m=np.array([point.altitude_m for point in points], dtype=np.float64),
            segments=np.array([point.segment for point in points]),
        )

    @cached_property
    def step_distances_m(self) -> FloatArray:
        return compute_step_distances_m(self.positions)

    @cached_property
    def cumulative_distances_m(self) -> FloatArray:
        """Path length up to each point, including the gaps between segments."""
        return np.cumulative_sum(self.step_distances_m, include_initial=True)

    @cached_property
    def step_durations_s(self) -> FloatArray:
        return np.diff(self.timestamps_ms) / 1000

    @cached_property
    def is_step_in_segment(self) -> NDArray[np.bool_]:
        return np.equal(self.segments[:-1], self.segments[1:])
