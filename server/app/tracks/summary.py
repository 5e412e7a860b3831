"""Run totals. test-vectors/run-summary.json holds these formulas and the app's to one result."""

import numpy as np

from app.geo.geometry import FloatArray
from app.tracks.schemas import RunSummary
from app.tracks.track import Track

DERIVED_SPEED_STEP_COUNT = 3


def compute_run_summary(track: Track) -> RunSummary:
    distance_m = track.step_distances_m[track.is_step_in_segment].sum()
    # Summed in whole milliseconds, so that equal times compare as equal on a leaderboard.
    moving_time_s = np.diff(track.timestamps_ms)[track.is_step_in_segment].sum() / 1000
    return RunSummary(
        distance_m=distance_m,
        moving_time_s=moving_time_s,
        max_speed_mps=compute_max_speed_mps(track),
        avg_speed_mps=distance_m / moving_time_s if moving_time_s > 0 else 0,
        vertical_drop_m=compute_vertical_drop_m(track.altitudes_m),
    )


def compute_max_speed_mps(track: Track) -> float:
    """Position noise inflates derived speeds, so they count only when most points lack a speed."""
    is_missing = np.isnan(track.speeds_mps)
    speeds_mps = track.speeds_mps[~is_missing]
    if is_missing.mean() > 0.5:
        speeds_mps = np.concatenate((speeds_mps, compute_derived_speeds_mps(track)))
    return float(speeds_mps.max(initial=0))


def compute_derived_speeds_mps(track: Track) -> FloatArray:
    """Path length over time across 3 steps of a segment, or across a whole shorter segment."""
    segment_starts = np.searchsorted(track.segments, track.segments, side="left")
    segment_ends = np.searchsorted(track.segments, track.segments, side="right") - 1
    window_ends = np.minimum(
        np.arange(len(track.segments)) + DERIVED_SPEED_STEP_COUNT, segment_ends
    )
    window_starts = np.maximum(window_ends - DERIVED_SPEED_STEP_COUNT, segment_starts)

    cumulative_distances_m = track.cumulative_distances_m
    distances_m = cumulative_distances_m[window_ends] - cumulative_distances_m[window_starts]
    durations_s = (track.timestamps_ms[window_ends] - track.timestamps_ms[window_starts]) / 1000
    has_duration = durations_s > 0
    speeds_mps: FloatArray = distances_m[has_duration] / durations_s[has_duration]
    return speeds_mps


def compute_vertical_drop_m(altitudes_m: FloatArray) -> float | None:
    known_altitudes_m = altitudes_m[~np.isnan(altitudes_m)]
    return float(np.ptp(known_altitudes_m)) if known_altitudes_m.size else None
