from functools import cache

import numpy as np
from scipy.spatial import KDTree

from app.geo.geometry import convert_to_cartesian
from app.geo.place_data import PlaceTable, load_place_table
from app.geo.schemas import City

SEARCH_RADIUS_M = 100_000
# 10,000 people per km2 gives Paris a radius of 8 km and a town of 10,000 one of 560 m.
URBAN_POPULATION_PER_M2 = 0.01


class PlaceIndex:
    def __init__(self, table: PlaceTable) -> None:
        self._table = table
        self._tree = KDTree(convert_to_cartesian(table.positions))

    def find_city(self, lat: float, lng: float) -> City:
        """Return the place with the lowest distance over the cube root of its population.

        The data does not mark districts, so a place inside the estimated area of a larger one in
        the same country yields to it: "Paris 18 Buttes-Montmartre" becomes Paris.
        """
        point = convert_to_cartesian((lat, lng))
        indices = self._tree.query_ball_point(point, SEARCH_RADIUS_M)
        if not indices:
            return City(name=None, country_code=None)

        points = self._tree.data[indices]
        populations = self._table.populations[indices]
        country_codes = self._table.country_codes[indices]
        best_index = np.argmin(np.linalg.norm(points - point, axis=1) / np.cbrt(populations))

        radii_m = np.sqrt(populations / URBAN_POPULATION_PER_M2 / np.pi)
        contains_best = np.linalg.norm(points - points[best_index], axis=1) <= radii_m
        is_same_country = country_codes == country_codes[best_index]
        city_index = np.argmax(populations * (contains_best & is_same_country))
        return City(
            name=self._table.names[indices[city_index]],
            country_code=str(country_codes[city_index]),
        )


@cache
def load_place_index() -> PlaceIndex:
    return PlaceIndex(load_place_table())
