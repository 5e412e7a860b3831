"""Spherical geometry on arrays. A position is a row of (lat, lng) in degrees."""

import math

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)

FloatArray = NDArray[np.float64]


def compute_step_distances_m(positions: FloatArray) -> FloatArray:
    """Haversine distance between each pair of consecutive positions."""
    lat, lng = np.radians(positions).T
    haversine = (
        np.sin(np.diff(lat) / 2) ** 2
        + np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lng) / 2) ** 2
    )
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(1, haversine)))
    return distances_m


def convert_to_cartesian(positions: ArrayLike) -> FloatArray:
    """Earth-centred (x, y, z) in metres, which has no seam at the poles or the antimeridian.

    Up to 100 km, the straight-line distance is within about 1 m of the distance on the surface.
    """
    lat, lng = np.radians(np.asarray(positions, dtype=np.float64)).T
    directions = (np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat))
    points: FloatArray = EARTH_RADIUS_M * np.stack(directions, axis=-1)
    return points


def wrap_longitudes(positions: FloatArray) -> FloatArray:
    lat, lng = positions.T
    return np.stack((lat, (lng + 180) % 360 - 180), axis=-1)


class LocalProjection:
    """Equirectangular projection to metres north and east of `origin`."""

    def __init__(self, origin: FloatArray) -> None:
        self._origin = origin
        self._scale: FloatArray = METRES_PER_DEGREE * np.array(
            [1, math.cos(math.radians(origin[0]))]
        )

    def project_positions(self, positions: FloatArray) -> FloatArray:
        return wrap_longitudes(positions - self._origin) * self._scale

    def unproject_points(self, points: FloatArray) -> FloatArray:
        positions = wrap_longitudes(points / self._scale + self._origin)
        return np.clip(positions, (-90, -180), (90, 180))
