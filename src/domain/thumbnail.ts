import { decode } from '@googlemaps/polyline-codec';

import type { Coordinate } from './geo';
import { simplifyRoute } from './simplifyRoute';

const MAX_VERTEX_COUNT = 40;
/** Five decimals are about 1 m, which is finer than a thumbnail's pixel. */
const DECIMAL_COUNT = 5;

export function createThumbnail(route: readonly Coordinate[]): Coordinate[] {
  return simplifyRoute(route, MAX_VERTEX_COUNT).map(({ lat, lng }) => ({
    lat: Number(lat.toFixed(DECIMAL_COUNT)),
    lng: Number(lng.toFixed(DECIMAL_COUNT)),
  }));
}

/** The server sends each thumbnail as an encoded polyline. */
export function decodeThumbnail(encodedPolyline: string): Coordinate[] {
  return decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}
