from itertools import pairwise
from uuid import uuid4

import numpy as np

from app.courses.models import Course
from app.courses.timing import CourseTimer
from app.geo.geometry import compute_step_distances_m
from app.runs.models import Run
from app.tracks.simplification import create_thumbnail, simplify_positions
from app.tracks.summary import compute_vertical_drop_m
from app.tracks.track import Track

MIN_COURSE_LENGTH_M = 200
# A longer gap between segments is a walk or a lift, which is no part of a line down a hill.
MAX_GAP_M = 100
SIMPLIFICATION_TOLERANCE_M = 2


def build_course(run: Run, track: Track) -> Course | None:
    """Build the course that the run would define; None when its line is too short."""
    length_m, section = find_longest_section(track)
    if round(length_m) < MIN_COURSE_LENGTH_M:
        return None
    line = simplify_positions(track.positions[section], SIMPLIFICATION_TOLERANCE_M)
    if compute_step_distances_m(line).sum() < length_m / 2:
        # Most of the distance was GPS noise around one position.
        return None

    course = Course(
        id=uuid4(),
        spot_id=run.spot_id,
        source_run_id=run.id,
        length_m=length_m,
        vertical_drop_m=compute_vertical_drop_m(track.altitudes_m[section]),
        run_count=0,
        thumbnail=create_thumbnail(line),
        line=line.tolist(),
    )
    start_gate, finish_gate = CourseTimer(line).get_gate_positions().tolist()
    course.start_gate_lat, course.start_gate_lng = start_gate
    course.finish_gate_lat, course.finish_gate_lng = finish_gate
    return course


def find_longest_section(track: Track) -> tuple[float, slice]:
    """Return the length and the points of the longest section that has no gap over MAX_GAP_M."""
    is_gap = ~track.is_step_in_segment & (track.step_distances_m > MAX_GAP_M)
    boundaries = [0, *(np.flatnonzero(is_gap) + 1), len(track.positions)]
    distances_m = track.cumulative_distances_m
    sections = [
        (float(distances_m[end - 1] - distances_m[start]), slice(start, end))
        for start, end in pairwise(boundaries)
    ]
    return max(sections, key=lambda section: section[0])
