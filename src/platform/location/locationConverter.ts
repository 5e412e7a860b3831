import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import { computeDistanceM, type Coordinate } from '../../domain/geo';
import type { Fix } from '../../domain/run';

/** A displacement of this many accuracy radii is movement, not position noise. */
const MOVEMENT_RADIUS_COUNT = 2;

/** For an unknown accuracy, Android reports 0 and iOS a negative number. */
export function isKnownAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM > 0;
}

/**
 * Returns a function that converts each delivered batch to fixes in time order. It replaces the
 * platforms' sentinel values with null and drops locations that have no accuracy.
 */
export function createLocationConverter(): (locations: readonly LocationObject[]) => Fix[] {
  let lastMovingCoordinate: Coordinate | null = null;

  // iOS reports a missing speed as a negative number. Android reports 0, as it does at rest.
  function readSpeedMps({ coords }: LocationObject, accuracyM: number): number | null {
    if (coords.speed === null || coords.speed < 0) return null;
    if (Platform.OS !== 'android') return coords.speed;

    const coordinate = { lat: coords.latitude, lng: coords.longitude };
    if (coords.speed > 0 || lastMovingCoordinate === null) lastMovingCoordinate = coordinate;
    const displacementM = computeDistanceM(lastMovingCoordinate, coordinate);
    return displacementM > MOVEMENT_RADIUS_COUNT * accuracyM ? null : coords.speed;
  }

  function convertLocation(location: LocationObject): Fix | null {
    const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = location.coords;
    if (!isKnownAccuracy(accuracy)) return null;
    return {
      t: Math.round(location.timestamp),
      lat: latitude,
      lng: longitude,
      speedMps: readSpeedMps(location, accuracy),
      accuracyM: accuracy,
      altitudeM: isKnownAccuracy(altitudeAccuracy) ? altitude : null,
    };
  }

  return (locations) =>
    [...locations]
      .sort((first, second) => first.timestamp - second.timestamp)
      .flatMap((location) => convertLocation(location) ?? []);
}
