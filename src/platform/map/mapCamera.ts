import { extent } from 'd3-array';
import type { LatLng, Region } from 'react-native-maps';

import { wrapLongitude, type Coordinate } from '../../domain/geo';

/** About 220 m of latitude. A single position would otherwise zoom in as far as the map allows. */
const MIN_SPAN_DEGREES = 0.002;

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/** The region around one or more coordinates, which may cross the antimeridian. */
export function computeRegion(coordinates: readonly Coordinate[]): Region {
  const originLng = coordinates[0].lng;
  const [south = 0, north = 0] = extent(coordinates, ({ lat }) => lat);
  const [west = 0, east = 0] = extent(coordinates, ({ lng }) => wrapLongitude(lng - originLng));
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude(originLng + (west + east) / 2),
    latitudeDelta: Math.max(north - south, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max(east - west, MIN_SPAN_DEGREES),
  };
}

/** One or more coordinates, plus two corners that give their bounds the minimum span. */
export function computeFitTargets(coordinates: readonly Coordinate[]): LatLng[] {
  const { latitude, longitude } = computeRegion(coordinates);
  const corners = [-MIN_SPAN_DEGREES / 2, MIN_SPAN_DEGREES / 2].map((offset) => ({
    latitude: latitude + offset,
    longitude: wrapLongitude(longitude + offset),
  }));
  return [...coordinates.map(convertToLatLng), ...corners];
}
