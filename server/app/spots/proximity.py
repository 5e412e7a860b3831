"""SQL expressions for a spot's distance from a position."""

from sqlalchemy import ColumnElement, Double, and_, func

from app.geo.geometry import convert_to_cartesian
from app.spots.models import Spot


def build_distance_m(lat: float, lng: float) -> ColumnElement[float]:
    x_m, y_m, z_m = convert_to_cartesian((lat, lng)).tolist()
    return func.sqrt(
        func.pow(Spot.x_m - x_m, 2) + func.pow(Spot.y_m - y_m, 2) + func.pow(Spot.z_m - z_m, 2),
        type_=Double,
    )


def build_radius_filter(lat: float, lng: float, radius_m: float) -> ColumnElement[bool]:
    x_m, y_m, z_m = convert_to_cartesian((lat, lng)).tolist()
    return and_(
        # The bounding cube is implied by the distance, but lets the index serve the query.
        Spot.x_m.between(x_m - radius_m, x_m + radius_m),
        Spot.y_m.between(y_m - radius_m, y_m + radius_m),
        Spot.z_m.between(z_m - radius_m, z_m + radius_m),
        build_distance_m(lat, lng) <= radius_m,
    )
