import type { LocationObject, LocationObjectCoords } from 'expo-location';

import type { Fix } from '../../src/domain/run';

/** `fix` as expo-location delivers it. */
export function convertToNativeLocation(
  fix: Fix,
  overrides: Partial<LocationObjectCoords> = {},
): LocationObject {
  return {
    timestamp: fix.t,
    coords: {
      latitude: fix.lat,
      longitude: fix.lng,
      speed: fix.speedMps,
      accuracy: fix.accuracyM,
      altitude: fix.altitudeM,
      altitudeAccuracy: fix.accuracyM,
      heading: null,
      ...overrides,
    },
  };
}
