import { bisectRight } from 'd3-array';

import type { Alignment } from './alignRuns';
import { detectTurns } from './detectTurns';
import { createInterpolator } from './interpolator';
import type { Route } from './route';
import type { SharedTimeline } from './sharedTimeline';
import type { Corner, CornerSpeeds } from './types';
import { computePointSpeeds } from '../runSummary';

type SpeedReader = (entryTimestampMs: number, exitTimestampMs: number) => CornerSpeeds;

function createSpeedReader({ points, timestampsMs }: Route): SpeedReader {
  const speedsMps = computePointSpeeds(points);
  const getSpeedMps = createInterpolator(timestampsMs, speedsMps);
  return (entryMs, exitMs) => {
    const entrySpeedMps = getSpeedMps(entryMs);
    const exitSpeedMps = getSpeedMps(exitMs);
    const minSpeedMps = speedsMps
      .slice(bisectRight(timestampsMs, entryMs), bisectRight(timestampsMs, exitMs))
      .reduce((min, speedMps) => Math.min(min, speedMps), Math.min(entrySpeedMps, exitSpeedMps));
    return { entrySpeedMps, minSpeedMps, exitSpeedMps };
  };
}

/** The base route's turns that lie on shared road from entry to exit. */
export function compareCorners({ base, other }: Alignment, timeline: SharedTimeline): Corner[] {
  const readBaseSpeeds = createSpeedReader(base);
  const readOtherSpeeds = createSpeedReader(other);
  return detectTurns(base)
    .filter(timeline.isShared)
    .map((turn, index) => ({
      ...turn,
      number: index + 1,
      baseSpeeds: readBaseSpeeds(turn.startTimestampMs, turn.endTimestampMs),
      otherSpeeds: readOtherSpeeds(
        timeline.getOtherTimestampMs(turn.startTimestampMs),
        timeline.getOtherTimestampMs(turn.endTimestampMs),
      ),
      timeDifferenceS: timeline.getTimeDifferenceS(turn),
    }));
}
