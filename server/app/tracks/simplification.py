import shapely

from app.geo.geometry import FloatArray, LocalProjection
from app.schemas import Coordinate

MAX_THUMBNAIL_VERTEX_COUNT = 40
# Five decimals are about 1 m, which is finer than a thumbnail's pixel.
THUMBNAIL_DECIMAL_COUNT = 5


def simplify_positions(positions: FloatArray, tolerance_m: float) -> FloatArray:
    projection = LocalProjection(positions[0])
    line = shapely.LineString(projection.project_positions(positions))
    simplified_line = line.simplify(tolerance_m, preserve_topology=False)
    return projection.unproject_points(shapely.get_coordinates(simplified_line))


def create_thumbnail(positions: FloatArray) -> list[Coordinate]:
    tolerance_m = 1.0
    while len(positions) > MAX_THUMBNAIL_VERTEX_COUNT:
        positions = simplify_positions(positions, tolerance_m)
        tolerance_m *= 2
    vertices = positions.round(THUMBNAIL_DECIMAL_COUNT).tolist()
    return [{"lat": lat, "lng": lng} for lat, lng in vertices]
