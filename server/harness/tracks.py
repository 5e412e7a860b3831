"""Generates tracks with exact speeds and lengths."""

from collections.abc import Sequence
from typing import Any

import numpy as np
import shapely

from app.geo.geometry import LocalProjection

BORMIO = (46.475, 10.372)
START_TIMESTAMP_MS = 1_781_334_720_000  # 2026-06-13T07:12:00Z
START_ALTITUDE_M = 1500
GRADE = 0.08

Point = dict[str, Any]
# Vertices in metres north and east of the origin.
Route = Sequence[tuple[float, float]]


def build_straight_route(length_m: float, start_m: float = 0, east_m: float = 0) -> Route:
    return [(-start_m, east_m), (-start_m - length_m, east_m)]


def build_switchback_route(leg_count: int, leg_length_m: float, leg_spacing_m: float) -> Route:
    vertices: list[tuple[float, float]] = []
    for leg_index in range(leg_count):
        leg = [(-leg_index * leg_spacing_m, east_m) for east_m in (0, leg_length_m)]
        vertices += reversed(leg) if leg_index % 2 else leg
    return vertices


def generate_points(
    route: Route | None = None,
    speed_mps: float = 10,
    origin: tuple[float, float] = BORMIO,
    start_timestamp_ms: int = START_TIMESTAMP_MS,
    segment: int = 1,
    noise_m: float = 0,
    seed: int = 0,
) -> list[Point]:
    """Ride `route`, by default 500 m due south, at a constant speed with one fix a second."""
    line = shapely.LineString(route or build_straight_route(500))
    distances_m = np.linspace(0, line.length, round(line.length / speed_mps) + 1)
    points = shapely.get_coordinates(line.interpolate(distances_m))
    points += np.random.default_rng(seed).normal(0, noise_m, points.shape)
    positions = LocalProjection(np.array(origin)).unproject_points(points)
    return [
        {
            "t": start_timestamp_ms + round(1000 * distance_m / speed_mps),
            "lat": lat,
            "lng": lng,
            "speedMps": speed_mps,
            "accuracyM": 5,
            "altitudeM": START_ALTITUDE_M - GRADE * distance_m,
            "segment": segment,
        }
        for distance_m, (lat, lng) in zip(distances_m.tolist(), positions.tolist(), strict=True)
    ]
