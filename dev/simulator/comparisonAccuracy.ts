import { quantile } from 'd3-array';

import type { Course } from './course';
import { convertToTrackPoints, simulateRide, type Ride, type RideOptions } from './ride';
import { createInterpolator, type Interpolator } from '../../src/domain/comparison/interpolator';
import { classifyTimeDifference } from '../../src/domain/comparison/sectors';
import type { PointMatch, Sector, Turn } from '../../src/domain/comparison/types';
import type { TrackPoint } from '../../src/domain/run';

/** Sectors whose true times are closer than this have no expected colour. */
const MIN_SECTOR_DIFFERENCE_S = 0.2;
const MIN_HAIRPIN_DEGREES = 120;
/** A detected corner is false unless the course turns this much there, in its direction. */
const MIN_TRUE_CORNER_DEGREES = 30;
const APEX_TOLERANCE_M = 10;

export type ComparisonMethod = (
  basePoints: TrackPoint[],
  otherPoints: TrackPoint[],
) => {
  matches: Pick<PointMatch, 'baseTimestampMs' | 'otherTimestampMs'>[];
  sectors: Sector[];
  corners: Turn[];
};

export interface AccuracyStudy {
  createCourse(seed: number): Course;
  rideOptions?: RideOptions;
  firstSeed: number;
  pairCount: number;
}

export interface Accuracy {
  /** An unmatched point counts as an infinite error. */
  timeErrorP95S: number;
  correctSectorRatio: number;
  foundHairpinRatio: number;
  falseCornersPerRun: number;
}

function getMotionSeries({ fixes, motion }: Ride): Record<'timestampsMs' | 'distancesM', number[]> {
  return {
    timestampsMs: motion.map((state) => fixes[0].t + state.elapsedS * 1000),
    distancesM: motion.map((state) => state.distanceM),
  };
}

function isInSection(
  corner: Turn,
  { startM, lengthM, turnDegrees }: Course['sections'][number],
  getDistanceM: Interpolator,
): boolean {
  const offsetM = getDistanceM(corner.apexTimestampMs) - (startM + lengthM / 2);
  return (
    Math.abs(turnDegrees) >= MIN_TRUE_CORNER_DEGREES &&
    corner.turnDirection === (turnDegrees > 0 ? 'right' : 'left') &&
    Math.abs(offsetM) <= lengthM / 2 + APEX_TOLERANCE_M
  );
}

function computeSuccessRatio(results: readonly boolean[]): number {
  return results.filter(Boolean).length / results.length;
}

/** Scores `compare` against the ground truth of simulated pairs of rides. */
export function measureAccuracy(compare: ComparisonMethod, study: AccuracyStudy): Accuracy {
  const timeErrorsS: number[] = [];
  const sectorResults: boolean[] = [];
  const hairpinResults: boolean[] = [];
  let falseCornerCount = 0;

  for (let pairIndex = 0; pairIndex < study.pairCount; pairIndex++) {
    const seed = study.firstSeed + 2 * pairIndex;
    const course = study.createCourse(seed);
    const baseRide = simulateRide(course, { ...study.rideOptions, seed });
    const otherRide = simulateRide(course, { ...study.rideOptions, seed: seed + 1 });
    const base = getMotionSeries(baseRide);
    const other = getMotionSeries(otherRide);
    const getDistanceM = createInterpolator(base.timestampsMs, base.distancesM);
    const getOtherTimestampMs = createInterpolator(other.distancesM, other.timestampsMs);
    const getBaseTimestampMs = createInterpolator(base.distancesM, base.timestampsMs);
    const getTrueGapS = (baseTimestampMs: number): number => {
      const distanceM = getDistanceM(baseTimestampMs);
      return (getBaseTimestampMs(distanceM) - getOtherTimestampMs(distanceM)) / 1000;
    };

    const { matches, sectors, corners } = compare(
      convertToTrackPoints(baseRide.fixes),
      convertToTrackPoints(otherRide.fixes),
    );

    for (const { baseTimestampMs, otherTimestampMs } of matches) {
      const expectedMs = getOtherTimestampMs(getDistanceM(baseTimestampMs));
      timeErrorsS.push(Math.abs((otherTimestampMs ?? Infinity) - expectedMs) / 1000);
    }
    for (const { startTimestampMs, endTimestampMs, outcome } of sectors) {
      const trueDifferenceS = getTrueGapS(endTimestampMs) - getTrueGapS(startTimestampMs);
      if (Math.abs(trueDifferenceS) < MIN_SECTOR_DIFFERENCE_S) continue;
      sectorResults.push(outcome === classifyTimeDifference(trueDifferenceS));
    }
    for (const section of course.sections) {
      if (Math.abs(section.turnDegrees) < MIN_HAIRPIN_DEGREES) continue;
      hairpinResults.push(corners.some((corner) => isInSection(corner, section, getDistanceM)));
    }
    falseCornerCount += corners.filter(
      (corner) => !course.sections.some((section) => isInSection(corner, section, getDistanceM)),
    ).length;
  }

  return {
    timeErrorP95S: quantile(timeErrorsS, 0.95) ?? NaN,
    correctSectorRatio: computeSuccessRatio(sectorResults),
    foundHairpinRatio: computeSuccessRatio(hairpinResults),
    falseCornersPerRun: falseCornerCount / study.pairCount,
  };
}
