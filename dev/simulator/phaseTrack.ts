import { DEFAULT_START, DEFAULT_START_ALTITUDE_M } from './course';
import { DEFAULT_START_TIMESTAMP_MS } from './ride';
import { createLocalProjection, type Coordinate } from '../../src/domain/geo';
import type { Fix } from '../../src/domain/run';
import { convertKmhToMps } from '../../src/domain/units';

export interface TrackPhase {
  speedKmh: number;
  durationS: number;
  /** Negative when descending. */
  climbRateMps?: number;
  /** Clockwise from north. */
  headingDegrees?: number;
  accuracyM?: number | null;
  hasDeviceSpeed?: boolean;
}

export interface PhaseTrackOptions {
  start?: Coordinate;
  startTimestampMs?: number;
  /** Null gives a track without altitude. */
  startAltitudeM?: number | null;
  sampleRateHz?: number;
}

/**
 * Error-free fixes at a constant speed per phase. The first fix is at the start, with the first
 * phase's speed; each phase then adds one fix at the end of each of its sample intervals.
 */
export function buildPhaseTrack(
  phases: readonly TrackPhase[],
  {
    start = DEFAULT_START,
    startTimestampMs = DEFAULT_START_TIMESTAMP_MS,
    startAltitudeM = DEFAULT_START_ALTITUDE_M,
    sampleRateHz = 1,
  }: PhaseTrackOptions = {},
): Fix[] {
  const { unprojectPoint } = createLocalProjection(start);
  const position = { x: 0, y: 0, climbM: 0 };
  const fixes: Fix[] = [];

  function addFix({ speedKmh, accuracyM = 5, hasDeviceSpeed = true }: TrackPhase): void {
    fixes.push({
      t: startTimestampMs + Math.round((fixes.length * 1000) / sampleRateHz),
      ...unprojectPoint(position),
      speedMps: hasDeviceSpeed ? convertKmhToMps(speedKmh) : null,
      accuracyM,
      altitudeM: startAltitudeM === null ? null : startAltitudeM + position.climbM,
    });
  }

  for (const phase of phases) {
    if (fixes.length === 0) addFix(phase);
    const stepM = convertKmhToMps(phase.speedKmh) / sampleRateHz;
    const headingRad = ((phase.headingDegrees ?? 0) * Math.PI) / 180;
    for (let step = 0; step < Math.round(phase.durationS * sampleRateHz); step++) {
      position.x += stepM * Math.sin(headingRad);
      position.y += stepM * Math.cos(headingRad);
      position.climbM += (phase.climbRateMps ?? 0) / sampleRateHz;
      addFix(phase);
    }
  }
  return fixes;
}
