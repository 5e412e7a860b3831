import { computeDistanceM, interpolateCoordinate, interpolateNumber } from './geo';
import type { Pin, TrackPoint } from './run';
import { computeAverageSpeedMps, computeTopSpeedCandidates } from './runSummary';

const PIN_INTERVAL_M = 250;
/** A run that ends this close before a multiple of PIN_INTERVAL_M still gets that pin. */
const END_TOLERANCE_M = 0.5;

type Progress = Omit<Pin, 'index' | 'avgSpeedSoFarMps'>;

/** The running totals at each point. Gaps between segments add neither distance nor time. */
function computeProgress(points: readonly TrackPoint[]): Progress[] {
  const speeds = computeTopSpeedCandidates(points);
  let cumDistanceM = 0;
  let elapsedMs = 0;
  let maxSpeedSoFarMps = 0;
  return points.map((point, index) => {
    if (index > 0 && points[index - 1].segment === point.segment) {
      cumDistanceM += computeDistanceM(points[index - 1], point);
      elapsedMs += point.t - points[index - 1].t;
    }
    maxSpeedSoFarMps = Math.max(maxSpeedSoFarMps, speeds[index]);
    const { lat, lng } = point;
    return { lat, lng, cumDistanceM, elapsedS: elapsedMs / 1000, maxSpeedSoFarMps };
  });
}

function interpolateProgress(from: Progress, to: Progress, cumDistanceM: number): Progress {
  const fraction = (cumDistanceM - from.cumDistanceM) / (to.cumDistanceM - from.cumDistanceM);
  return {
    ...interpolateCoordinate(from, to, fraction),
    cumDistanceM,
    elapsedS: interpolateNumber(from.elapsedS, to.elapsedS, fraction),
    maxSpeedSoFarMps: interpolateNumber(from.maxSpeedSoFarMps, to.maxSpeedSoFarMps, fraction),
  };
}

/** Pins at the start, at every 250 m of distance and at the end. `elapsedS` is moving time. */
export function computePins(points: readonly TrackPoint[]): Pin[] {
  if (points.length === 0) return [];

  const progress = computeProgress(points);
  const pins = [progress[0]];
  let nextDistanceM = PIN_INTERVAL_M;
  for (let index = 1; index < progress.length; index++) {
    while (progress[index].cumDistanceM >= nextDistanceM) {
      pins.push(interpolateProgress(progress[index - 1], progress[index], nextDistanceM));
      nextDistanceM += PIN_INTERVAL_M;
    }
  }

  const end = progress[progress.length - 1];
  if (nextDistanceM - end.cumDistanceM <= END_TOLERANCE_M) {
    pins.push({ ...end, cumDistanceM: nextDistanceM });
  }
  return [...pins, end].map((pin, index) => ({
    ...pin,
    index,
    avgSpeedSoFarMps: computeAverageSpeedMps(pin.cumDistanceM, pin.elapsedS),
  }));
}
