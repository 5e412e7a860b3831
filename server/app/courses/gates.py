from dataclasses import dataclass
from typing import Self

import numpy as np
import shapely

from app.geo.geometry import FloatArray

GATE_HALF_WIDTH_M = 30
# The direction of travel is taken over this distance on each side, which evens out GPS noise.
DIRECTION_SPAN_M = 10
# Bounds the number of start and finish pairs on a track that circles a gate.
MAX_CROSSING_COUNT = 40


@dataclass(frozen=True)
class Crossing:
    index: float
    """Fractional index into the track's points: 7.5 is half way from point 7 to point 8."""
    offset_m: float
    """Distance from the gate's centre."""


@dataclass(frozen=True)
class Gate:
    """A line across the course, in projected metres."""

    centre: FloatArray
    direction: FloatArray

    @classmethod
    def from_line(cls, line: shapely.LineString, distance_m: float) -> Self:
        distances_m = [distance_m - DIRECTION_SPAN_M, distance_m, distance_m + DIRECTION_SPAN_M]
        before, centre, after = shapely.get_coordinates(line.interpolate(distances_m))
        heading = np.arctan2(after[1] - before[1], after[0] - before[0])
        return cls(centre, np.array([np.cos(heading), np.sin(heading)]))

    def find_crossings(self, points: FloatArray) -> list[Crossing]:
        """Return the crossings in the direction of travel, nearest to the centre first."""
        distances_past_gate_m = (points - self.centre) @ self.direction
        before_m, after_m = distances_past_gate_m[:-1], distances_past_gate_m[1:]
        crossings = []
        for index in np.flatnonzero((before_m <= 0) & (after_m > 0)):
            fraction = before_m[index] / (before_m[index] - after_m[index])
            point = points[index] + fraction * (points[index + 1] - points[index])
            offset_m = float(np.linalg.norm(point - self.centre))
            if offset_m <= GATE_HALF_WIDTH_M:
                crossings.append(Crossing(float(index + fraction), offset_m))
        return sorted(crossings, key=lambda crossing: crossing.offset_m)[:MAX_CROSSING_COUNT]
