import polyline
import shapely

from app.geo.geometry import FloatArray, LocalProjection

MAX_THUMBNAIL_VERTEX_COUNT = 40


def simplify_positions(positions: FloatArray, tolerance_m: float) -> FloatArray:
    projection = LocalProjection(positions[0])
    line = shapely.LineString(projection.project_positions(positions))
    simplified_line = line.simplify(tolerance_m, preserve_topology=False)
    return projection.unproject_points(shapely.get_coordinates(simplified_line))


def create_thumbnail(positions: FloatArray) -> str:
    """An encoded polyline, which is several times smaller than its coordinates in JSON."""
    tolerance_m = 1.0
    while len(positions) > MAX_THUMBNAIL_VERTEX_COUNT:
        positions = simplify_positions(positions, tolerance_m)
        tolerance_m *= 2
    return polyline.encode(positions.tolist())
