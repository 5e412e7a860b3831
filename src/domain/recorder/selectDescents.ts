import { greatest } from 'd3-array';

import { computeDistanceM } from '../geo';
import type { TrackPoint } from '../run';
import { findDescent, type Descent } from './descent';

export const MIN_DROP_M = 5;
const SAME_LINE_TOLERANCE_M = 25;
/** Shorter falls, such as altitude noise on a lift, reach their neighbour's midpoint anyway. */
const MIN_REPEATED_LENGTH_M = 2 * SAME_LINE_TOLERANCE_M;

/** The largest descent, and those before and after it, in time order. */
function findDescents(points: readonly TrackPoint[], ridingSpeedMps: number): Descent[] {
  const descent = findDescent(points, ridingSpeedMps);
  if (descent === null || descent.dropM < MIN_DROP_M) return [];

  const startIndex = points.indexOf(descent.points[0]);
  return [
    ...findDescents(points.slice(0, startIndex), ridingSpeedMps),
    descent,
    ...findDescents(points.slice(startIndex + descent.points.length), ridingSpeedMps),
  ];
}

function passesMidpoint({ points }: Descent, { midpoint }: Descent): boolean {
  return points.some((point) => computeDistanceM(point, midpoint) <= SAME_LINE_TOLERANCE_M);
}

function isRepeated(descent: Descent, descents: readonly Descent[]): boolean {
  const { points } = descent;
  if (computeDistanceM(points[0], points[points.length - 1]) < MIN_REPEATED_LENGTH_M) return false;
  return descents.some(
    (other) =>
      other !== descent && passesMidpoint(descent, other) && passesMidpoint(other, descent),
  );
}

/**
 * The runs in a recording: its largest descent if that drops `requiredDropM`, and every descent
 * that the rider repeated. Laps share a recording when it began away from their hill.
 */
export function selectDescents(
  points: readonly TrackPoint[],
  ridingSpeedMps: number,
  requiredDropM: number,
): TrackPoint[][] {
  const descents = findDescents(points, ridingSpeedMps);
  const largest = greatest(descents, ({ dropM }) => dropM);
  return descents
    .filter(
      (descent) =>
        (descent === largest && descent.dropM >= requiredDropM) || isRepeated(descent, descents),
    )
    .map((descent) => descent.points);
}
