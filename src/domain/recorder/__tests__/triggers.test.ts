import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import {
  getTimeSpanS,
  removeFixesBetween,
  rideFor,
  standFor,
} from '../../../../dev/testing/trackPhases';
import type { Fix, RecordingMode } from '../../run';
import { splitSegments } from '../../runSummary';
import { DEFAULT_SETTINGS } from '../../settings';
import { replayFixes } from '../replay';

const NO_SPEED = { hasDeviceSpeed: false };

function recordSegmentSpans(fixes: Fix[], mode: RecordingMode = 'manual', thresholds = {}) {
  const options = { mode, autoRearm: false, thresholds: { ...DEFAULT_SETTINGS, ...thresholds } };
  return replayFixes(fixes, options).flatMap(splitSegments).map(getTimeSpanS);
}

describe('start trigger', () => {
  it('does not fire on 2 consecutive fast fixes', () => {
    const fixes = buildPhaseTrack([standFor(5), rideFor(2), standFor(1), rideFor(10)]);

    expect(recordSegmentSpans(fixes)).toEqual([[8, 18]]);
  });

  it('fires at exactly startSpeedKmh and 20 m accuracy', () => {
    const fixes = buildPhaseTrack([rideFor(20, { speedKmh: 10, accuracyM: 20 })]);

    expect(recordSegmentSpans(fixes)).toEqual([[0, 20]]);
  });

  it('does not fire below a raised startSpeedKmh', () => {
    const fixes = buildPhaseTrack([rideFor(20, { speedKmh: 24 })]);

    expect(recordSegmentSpans(fixes, 'auto', { startSpeedKmh: 25 })).toEqual([]);
  });

  it('does not fire while accuracy is worse than 20 m', () => {
    expect(recordSegmentSpans(buildPhaseTrack([rideFor(20, { accuracyM: 21 })]))).toEqual([]);
  });

  it('keeps the fast fixes that were too inaccurate to fire it', () => {
    const fixes = buildPhaseTrack([standFor(5), rideFor(10, { accuracyM: 25 }), rideFor(10)]);

    expect(recordSegmentSpans(fixes)).toEqual([[5, 25]]);
  });

  it('starts at the first fast fix when the last slow fix is over 5 s old', () => {
    const fixes = removeFixesBetween(buildPhaseTrack([standFor(10), rideFor(10)]), 5, 11);

    expect(recordSegmentSpans(fixes)).toEqual([[11, 20]]);
  });

  it('does not count fast fixes from before a stationary gap', () => {
    const fixes = buildPhaseTrack([rideFor(1), standFor(39), rideFor(10)]);

    expect(recordSegmentSpans(removeFixesBetween(fixes, 1, 41))).toEqual([[41, 50]]);
  });

  it('keeps the start of the hill without device speed', () => {
    const fixes = buildPhaseTrack([
      standFor(20, NO_SPEED),
      rideFor(20, { ...NO_SPEED, speedKmh: 15 }),
    ]);

    expect(recordSegmentSpans(fixes)).toEqual([[20, 40]]);
  });
});

describe('stop trigger', () => {
  it('ends the segment at the first fix of the hold', () => {
    const fixes = buildPhaseTrack([rideFor(10), standFor(6), rideFor(10)]);

    expect(recordSegmentSpans(fixes, 'auto')).toEqual([[0, 11]]);
  });

  it('does not fire on a stop shorter than stopHoldS', () => {
    const fixes = buildPhaseTrack([rideFor(10), standFor(20), rideFor(10)]);

    expect(recordSegmentSpans(fixes, 'auto', { stopHoldS: 20 })).toEqual([[0, 40]]);
  });

  it('fires on a hold that is 0.5 s short', () => {
    const fixes = buildPhaseTrack([rideFor(10), standFor(6), rideFor(10)]);
    fixes[16].t -= 500;

    expect(recordSegmentSpans(fixes, 'auto')).toEqual([[0, 11]]);
  });

  it('fires from positions when the device reports no speed at rest', () => {
    const fixes = buildPhaseTrack([rideFor(10), standFor(6, NO_SPEED), rideFor(10)]);

    expect(recordSegmentSpans(fixes, 'auto')).toEqual([[0, 10]]);
  });

  it('is not followed by a start from the speed before the stop', () => {
    const fixes = buildPhaseTrack([
      rideFor(10, { speedKmh: 72 }),
      standFor(10, NO_SPEED),
      rideFor(10),
    ]);

    expect(recordSegmentSpans(fixes, 'manual', { stopHoldS: 2, startSpeedKmh: 5 })).toEqual([
      [0, 10],
      [20, 30],
    ]);
  });

  it('does not fire on missing speed while the rider moves', () => {
    const fixes = buildPhaseTrack([rideFor(10), rideFor(30, NO_SPEED), rideFor(10)]);

    expect(recordSegmentSpans(fixes, 'auto')).toEqual([[0, 50]]);
  });

  it('excludes an incomplete hold from a finished run', () => {
    expect(recordSegmentSpans(buildPhaseTrack([rideFor(10), standFor(4)]))).toEqual([[0, 11]]);
  });
});

describe('gap between fixes', () => {
  it('is a stop when the rider did not move', () => {
    const fixes = buildPhaseTrack([rideFor(10), standFor(30), rideFor(10)]);

    expect(recordSegmentSpans(removeFixesBetween(fixes, 10, 41), 'auto')).toEqual([[0, 10]]);
  });

  it('keeps one segment when the rider moved for up to 60 s', () => {
    const fixes = removeFixesBetween(buildPhaseTrack([rideFor(80)]), 10, 70);

    expect(recordSegmentSpans(fixes, 'auto')).toEqual([[0, 80]]);
  });

  it('starts a new segment when the rider moved for over 60 s', () => {
    const fixes = removeFixesBetween(buildPhaseTrack([rideFor(80)]), 10, 71);

    expect(recordSegmentSpans(fixes, 'auto')).toEqual([
      [0, 10],
      [71, 80],
    ]);
  });

  it('does not join the slow fixes on both sides of a tunnel into a hold', () => {
    const fixes = buildPhaseTrack([rideFor(9), standFor(1), rideFor(19), standFor(1), rideFor(10)]);

    expect(recordSegmentSpans(removeFixesBetween(fixes, 10, 30), 'auto')).toEqual([[0, 40]]);
  });
});
