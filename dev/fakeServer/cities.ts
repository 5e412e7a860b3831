import type { City } from '../../src/api/types';
import { computeDistanceM, type Coordinate } from '../../src/domain/geo';

const MAX_CITY_DISTANCE_M = 100_000;
const CITIES = [
  { lat: 46.47, lng: 10.37, city: { name: 'Bormio', countryCode: 'IT', countryName: 'Italy' } },
  { lat: 50.12, lng: -123, city: { name: 'Whistler', countryCode: 'CA', countryName: 'Canada' } },
  { lat: 41.39, lng: 2.16, city: { name: 'Barcelona', countryCode: 'ES', countryName: 'Spain' } },
];

export function findCity(coordinate: Coordinate): City {
  const place = CITIES.find((centre) => computeDistanceM(centre, coordinate) < MAX_CITY_DISTANCE_M);
  return place?.city ?? { name: null, countryCode: null, countryName: null };
}
