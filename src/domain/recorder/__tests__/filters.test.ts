import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { getElapsedS, getTimeSpanS, rideFor } from '../../../../dev/testing/trackPhases';
import type { Fix } from '../../run';
import { computeRunSummary, splitSegments } from '../../runSummary';
import { replayFixes } from '../replay';

/** 300 m in 30 s, with `changes` applied to the fix at 10 s. */
function buildFixes(changes: Partial<Fix> = {}) {
  const fixes = buildPhaseTrack([rideFor(30)]);
  Object.assign(fixes[10], changes);
  return fixes;
}

function recordRun(fixes: Fix[]) {
  return replayFixes(fixes, { mode: 'auto', autoRearm: false })[0];
}

it.each([
  ['duplicate fixes', buildFixes().flatMap((fix) => [fix, fix])],
  ['reordered fixes', buildFixes().reverse()],
  ['fixes without speed', buildFixes().map((fix) => ({ ...fix, speedMps: null }))],
  ['fixes without accuracy', buildFixes().map((fix) => ({ ...fix, accuracyM: null }))],
  ['a fix at (0, 0)', buildFixes({ lat: 0, lng: 0 })],
  ['a NaN latitude', buildFixes({ lat: NaN })],
  ['a NaN timestamp', buildFixes({ t: NaN })],
  ['a position jump', buildFixes({ lat: 47 })],
  ['a negative speed', buildFixes({ speedMps: -1 })],
  ['a speed over 160 km/h', buildFixes({ speedMps: 45 })],
  ['a speed over 10 m/s above both neighbours', buildFixes({ speedMps: 20.5 })],
  ['one altitude of 0 on a mountain', buildFixes({ altitudeM: 0 })],
  ['an infinite altitude', buildFixes({ altitudeM: Infinity })],
])('keeps the totals right with %s', (_, fixes) => {
  expect(computeRunSummary(recordRun(fixes))).toEqual({
    distanceM: expect.closeTo(300),
    movingTimeS: 30,
    maxSpeedMps: expect.closeTo(10),
    avgSpeedMps: expect.closeTo(10),
    verticalDropM: 0,
  });
});

it('ignores a fix with an accuracy worse than 30 m', () => {
  expect(recordRun(buildFixes({ accuracyM: 31 })).map(getElapsedS)).not.toContain(10);
});

it('keeps a fix with an accuracy of 30 m', () => {
  expect(recordRun(buildFixes({ accuracyM: 30 })).map(getElapsedS)).toContain(10);
});

it('keeps a speed peak that is 10 m/s above its neighbours', () => {
  expect(computeRunSummary(recordRun(buildFixes({ speedMps: 20 }))).maxSpeedMps).toBe(20);
});

it('saves the speeds in the 5 s after a jump as missing', () => {
  const points = recordRun(buildFixes({ lat: 47 }));

  const speedlessPoints = points.filter((point) => point.speedMps === null);
  expect(speedlessPoints.map(getElapsedS)).toEqual([11, 12, 13, 14, 15]);
});

it('accepts 3 rejected fixes that agree as a new segment', () => {
  const fixes = buildFixes().map((fix, index) => (index < 10 ? fix : { ...fix, lng: fix.lng + 1 }));

  expect(splitSegments(recordRun(fixes)).map(getTimeSpanS)).toEqual([
    [0, 9],
    [10, 30],
  ]);
});

it('excludes a wrong first fix', () => {
  const fixes = buildFixes();
  fixes[0].lat = 47;

  expect(getTimeSpanS(recordRun(fixes))).toEqual([1, 30]);
});

it('keeps the end altitudes of a steep run with a fix every 10 s', () => {
  const fixes = buildPhaseTrack([rideFor(60, { climbRateMps: -4 })], { sampleRateHz: 0.1 });

  expect(computeRunSummary(recordRun(fixes)).verticalDropM).toBe(240);
});

it('rounds fractional timestamps', () => {
  const fixes = buildFixes().map((fix) => ({ ...fix, t: fix.t + 0.25 }));

  expect(getTimeSpanS(recordRun(fixes))).toEqual([0, 30]);
});

it('downsamples a run of over 25,000 points', () => {
  const points = recordRun(buildPhaseTrack([rideFor(1200)], { sampleRateHz: 25 }));

  expect(points).toHaveLength(15_001);
  expect(computeRunSummary(points).distanceM).toBeCloseTo(12_000);
});
