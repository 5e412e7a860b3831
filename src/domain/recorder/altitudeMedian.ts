import type { Fix } from '../run';

/** A median of 5 ignores up to two consecutive outliers. */
export const MEDIAN_POINT_COUNT = 5;
const MEDIAN_RADIUS = Math.floor(MEDIAN_POINT_COUNT / 2);

export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length / 2)];
}

/**
 * The median of the 5 known altitudes around each fix, also for a fix that lacks one. Empty when
 * no fix has an altitude.
 */
export function smoothAltitudes(fixes: readonly Fix[]): number[] {
  const altitudesM = fixes.map((fix) => fix.altitudeM).filter((altitudeM) => altitudeM !== null);
  if (altitudesM.length === 0) return [];

  let centreIndex = -1;
  return fixes.map((fix) => {
    if (fix.altitudeM !== null) centreIndex++;
    const startIndex = Math.max(0, centreIndex - MEDIAN_RADIUS);
    return computeMedian(altitudesM.slice(startIndex, centreIndex + MEDIAN_RADIUS + 1));
  });
}
