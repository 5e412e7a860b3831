export interface Coordinate {
  lat: number;
  lng: number;
}

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface LocalProjection {
  projectCoordinate(coordinate: Coordinate): PlanarPoint;
  unprojectPoint(point: PlanarPoint): Coordinate;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Wraps a longitude, or a difference of longitudes, into [-180, 180]. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Haversine distance. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function computePathLengthM(path: readonly Coordinate[]): number {
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += computeDistanceM(path[index - 1], path[index]);
  }
  return lengthM;
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

/** Equirectangular projection around `origin`, continuous across the antimeridian. */
export function createLocalProjection(origin: Coordinate): LocalProjection {
  const metresPerLngDegree = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    projectCoordinate: ({ lat, lng }) => ({
      x: wrapLongitude(lng - origin.lng) * metresPerLngDegree,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lng: wrapLongitude(origin.lng + x / metresPerLngDegree),
    }),
  };
}
