export type UnitSystem = 'metric' | 'imperial';

const KMH_PER_MPS = 3.6;
const MPH_PER_MPS = 2.23694;
const METRES_PER_KILOMETRE = 1000;
const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

export function convertKmhToMps(speedKmh: number): number {
  return speedKmh / KMH_PER_MPS;
}

/** Converts to km/h or mph. */
export function convertSpeed(speedMps: number, units: UnitSystem): number {
  return speedMps * (units === 'metric' ? KMH_PER_MPS : MPH_PER_MPS);
}

/** Converts to kilometres or miles. */
export function convertDistance(distanceM: number, units: UnitSystem): number {
  return distanceM / (units === 'metric' ? METRES_PER_KILOMETRE : METRES_PER_MILE);
}

/** Converts an altitude, drop or accuracy radius to metres or feet. */
export function convertLength(lengthM: number, units: UnitSystem): number {
  return units === 'metric' ? lengthM : lengthM / METRES_PER_FOOT;
}
