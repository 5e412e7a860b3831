"""Decides whether a track is on a course, and times it between the gates."""

import math
from dataclasses import dataclass
from itertools import product

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.ops import substring

from app.courses.gates import Crossing, Gate
from app.geo.geometry import FloatArray, LocalProjection
from app.tracks.track import Track

GATE_INSET_RATIO = 0.1
MAX_GATE_INSET_M = 50
CORRIDOR_RADIUS_M = 30
MIN_COVERAGE_RATIO = 0.8
COVERAGE_SAMPLE_FRACTIONS = np.linspace(0, 1, 200)
# On tight switchbacks a straight line down stays inside the corridor, as does a second lap.
MIN_LENGTH_RATIO = 0.7
MAX_LENGTH_RATIO = 2


@dataclass(frozen=True)
class Lap:
    start: Crossing
    finish: Crossing

    def overlaps(self, other: "Lap") -> bool:
        return self.start.index < other.finish.index and other.start.index < self.finish.index

    def measure_change(self, values: NDArray[np.float64 | np.int64]) -> float:
        """Interpolate a per-point series at both crossings and return the difference."""
        crossing_indices = [self.start.index, self.finish.index]
        start, finish = np.interp(crossing_indices, np.arange(len(values)), values)
        return float(finish - start)


def compute_coverage_ratio(line: shapely.LineString, other_line: shapely.LineString) -> float:
    """The share of `line` that lies within the corridor around `other_line`."""
    samples = line.interpolate(COVERAGE_SAMPLE_FRACTIONS, normalized=True)
    shapely.prepare(other_line)
    return float(shapely.dwithin(other_line, samples, CORRIDOR_RADIUS_M).mean())


class CourseTimer:
    def __init__(self, course_positions: FloatArray) -> None:
        self._projection = LocalProjection(course_positions[0])
        line = shapely.LineString(self._projection.project_positions(course_positions))
        inset_m = min(GATE_INSET_RATIO * line.length, MAX_GATE_INSET_M)
        self._start_gate = Gate.from_line(line, inset_m)
        self._finish_gate = Gate.from_line(line, line.length - inset_m)
        self._timed_line = shapely.LineString(
            substring(line, inset_m, line.length - inset_m).coords
        )

    def get_gate_positions(self) -> FloatArray:
        centres = np.array([self._start_gate.centre, self._finish_gate.centre])
        return self._projection.unproject_points(centres)

    def compute_time_s(self, track: Track) -> float | None:
        """Elapsed time of the track's fastest lap, stops included; None when it has no lap."""
        times_ms = [lap.measure_change(track.timestamps_ms) for lap in self._find_laps(track)]
        return round(min(times_ms)) / 1000 if times_ms else None

    def _find_laps(self, track: Track) -> list[Lap]:
        points = self._projection.project_positions(track.positions)
        starts = self._start_gate.find_crossings(points)
        finishes = self._finish_gate.find_crossings(points)
        candidates = [
            Lap(start, finish)
            for start, finish in product(starts, finishes)
            if start.index < finish.index
        ]
        # A gate also spans the neighbouring legs of a switchback. Among overlapping candidates,
        # the one that passes nearest to the gates' centres is on the right legs.
        candidates.sort(key=lambda lap: lap.start.offset_m + lap.finish.offset_m)

        laps: list[Lap] = []
        for candidate in candidates:
            is_new = not any(candidate.overlaps(lap) for lap in laps)
            if is_new and self._follows_line(candidate, track, points):
                laps.append(candidate)
        return laps

    def _follows_line(self, lap: Lap, track: Track, points: FloatArray) -> bool:
        length_ratio = lap.measure_change(track.cumulative_distances_m) / self._timed_line.length
        if not MIN_LENGTH_RATIO <= length_ratio <= MAX_LENGTH_RATIO:
            return False
        first_index, last_index = math.floor(lap.start.index), math.ceil(lap.finish.index)
        lap_line = shapely.LineString(points[first_index : last_index + 1])
        return (
            compute_coverage_ratio(lap_line, self._timed_line) >= MIN_COVERAGE_RATIO
            and compute_coverage_ratio(self._timed_line, lap_line) >= MIN_COVERAGE_RATIO
        )
