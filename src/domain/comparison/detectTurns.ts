import { cumsum, groups, pairs, range, sum } from 'd3-array';

import { createInterpolator } from './interpolator';
import type { Route } from './route';
import type { Turn } from './types';
import { computePlanarDistanceM, type Vertex } from './vertices';
import type { PlanarPoint } from '../geo';

const SAMPLE_SPACING_M = 5;
/** Headings are taken along chords this long, which averages out GPS noise. */
const CHORD_LENGTH_M = 20;
const SAMPLES_PER_CHORD = CHORD_LENGTH_M / SAMPLE_SPACING_M;
/** A bend of a larger radius counts as straight. */
const MAX_TURN_RADIUS_M = 100;
const MIN_TURN_ANGLE_RAD = (55 * Math.PI) / 180;
const MAX_DRIFT_SPEED_MPS = 0.7;

interface TimedPosition extends PlanarPoint {
  timestampMs: number;
}

interface CurvatureSample {
  timestampMs: number;
  /** Positive to the right. */
  curvaturePerM: number;
}

function wrapAngle(angleRad: number): number {
  return angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));
}

/** Closes up the line where the rider stood, because GPS drift there looks like sharp turns. */
function removeDrift(polyline: readonly Vertex[], route: Route): TimedPosition[] {
  const positions = [{ x: 0, y: 0, timestampMs: route.timestampsMs[polyline[0].pointIndex] }];
  for (const [from, to] of pairs(polyline)) {
    const { x, y, timestampMs: previousMs } = positions[positions.length - 1];
    const timestampMs = route.timestampsMs[to.pointIndex];
    const speedMps = computePlanarDistanceM(from, to) / ((timestampMs - previousMs) / 1000);
    const isDrift = speedMps < MAX_DRIFT_SPEED_MPS;
    positions.push(
      isDrift ? { x, y, timestampMs } : { x: x + to.x - from.x, y: y + to.y - from.y, timestampMs },
    );
  }
  return positions;
}

/** At even spacing, the change of heading from the chord behind to the chord ahead, per metre. */
function sampleCurvature(positions: readonly TimedPosition[]): CurvatureSample[] {
  const distancesM = cumsum([0, ...pairs(positions, computePlanarDistanceM)]);
  const sampleDistancesM = range(0, distancesM[distancesM.length - 1], SAMPLE_SPACING_M);
  const resample = (field: keyof TimedPosition): number[] =>
    sampleDistancesM.map(
      createInterpolator(
        distancesM,
        positions.map((position) => position[field]),
      ),
    );
  const xs = resample('x');
  const ys = resample('y');
  const timestampsMs = resample('timestampMs');

  const headingsRad = range(SAMPLES_PER_CHORD, xs.length).map((end) =>
    Math.atan2(xs[end] - xs[end - SAMPLES_PER_CHORD], ys[end] - ys[end - SAMPLES_PER_CHORD]),
  );
  return range(SAMPLES_PER_CHORD, headingsRad.length).map((index) => ({
    timestampMs: Math.round(timestampsMs[index]),
    curvaturePerM:
      wrapAngle(headingsRad[index] - headingsRad[index - SAMPLES_PER_CHORD]) / CHORD_LENGTH_M,
  }));
}

/** Groups consecutive samples that curve to the same side. */
function findBends(samples: readonly CurvatureSample[]): CurvatureSample[][] {
  const bends: CurvatureSample[][] = [];
  let previousSide = 0;
  for (const sample of samples) {
    const isCurved = Math.abs(sample.curvaturePerM) >= 1 / MAX_TURN_RADIUS_M;
    const side = isCurved ? Math.sign(sample.curvaturePerM) : 0;
    if (isCurved && side !== previousSide) bends.push([]);
    if (isCurved) bends[bends.length - 1].push(sample);
    previousSide = side;
  }
  return bends;
}

function computeSampleAngleRad(sample: CurvatureSample): number {
  return Math.abs(sample.curvaturePerM) * SAMPLE_SPACING_M;
}

/** The apex is where half of the change of heading is done. */
function describeTurn(bend: readonly CurvatureSample[]): Turn {
  const anglesRad = cumsum(bend, computeSampleAngleRad);
  const apexIndex = anglesRad.findIndex((angleRad) => angleRad >= anglesRad[bend.length - 1] / 2);
  return {
    startTimestampMs: bend[0].timestampMs,
    apexTimestampMs: bend[apexIndex].timestampMs,
    endTimestampMs: bend[bend.length - 1].timestampMs,
    turnDirection: bend[0].curvaturePerM > 0 ? 'right' : 'left',
  };
}

export function detectTurns(route: Route): Turn[] {
  return groups(route.vertices, (vertex) => vertex.polylineIndex)
    .flatMap(([, polyline]) => findBends(sampleCurvature(removeDrift(polyline, route))))
    .filter((bend) => sum(bend, computeSampleAngleRad) >= MIN_TURN_ANGLE_RAD)
    .map(describeTurn);
}
