import type { Fix } from '../run';
import { convertKmhToMps } from '../units';

export const MAX_SPEED_MPS = convertKmhToMps(160);
/** The Dead Sea shore and Everest, with a margin. */
const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;
/** The latest time that the server accepts. */
const MAX_TIMESTAMP_MS = Date.UTC(3000, 0);

function keepInRange(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

/** Receivers without a position report (0, 0). NaN fails every comparison. */
function hasTimeAndPosition({ t, lat, lng }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return t >= 0 && t <= MAX_TIMESTAMP_MS && isOnEarth && (lat !== 0 || lng !== 0);
}

/** Returns the usable fixes in time order, with whole milliseconds and impossible values as null. */
export function normalizeFixes(fixes: readonly Fix[]): Fix[] {
  return fixes
    .filter(hasTimeAndPosition)
    .map((fix) => ({
      t: Math.round(fix.t),
      lat: fix.lat,
      lng: fix.lng,
      speedMps: keepInRange(fix.speedMps, 0, MAX_SPEED_MPS),
      accuracyM: keepInRange(fix.accuracyM, Number.MIN_VALUE, Number.MAX_VALUE),
      altitudeM: keepInRange(fix.altitudeM, MIN_ALTITUDE_M, MAX_ALTITUDE_M),
    }))
    .sort((first, second) => first.t - second.t);
}
