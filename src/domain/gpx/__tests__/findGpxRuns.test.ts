import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import {
  buildLiftServedDay,
  formatSampleGpx,
  formatSampleTrack,
} from '../../../../dev/testing/gpxSamples';
import type { Fix } from '../../run';
import { computeRunSummary } from '../../runSummary';
import { findGpxRuns } from '../findGpxRuns';
import { completeTask } from '../incrementalTask';

const DAY_MS = 24 * 3_600_000;

const formatFile = (fixes: Fix[], header?: string) =>
  formatSampleGpx(formatSampleTrack(fixes, header));
const findRuns = (text: string) => completeTask(findGpxRuns(text));

describe('findGpxRuns', () => {
  it('turns a day into its descents, without the lifts', () => {
    const { runs, method } = findRuns(formatFile(buildLiftServedDay(3)));

    expect(method).toBe('descents');
    expect(runs.map(({ points }) => computeRunSummary(points).distanceM)).toEqual(
      Array(3).fill(expect.closeTo(1000, 0)),
    );
  });

  it('finds the descents of every day in a file of several days', () => {
    const day = buildLiftServedDay(2);
    const nextDay = day.map((fix) => ({ ...fix, t: fix.t + DAY_MS }));

    expect(findRuns(formatFile([...day, ...nextDay])).runs).toHaveLength(4);
  });

  it('splits at stops when the file has no elevation', () => {
    const fixes = buildLiftServedDay(1).map((fix) => ({ ...fix, altitudeM: null }));

    expect(findRuns(formatFile(fixes))).toMatchObject({ method: 'stops', runs: { length: 2 } });
  });

  it.each([
    ['a flat ride', 25],
    ['a walk below the start speed', 4],
  ])('offers %s as one run', (_activity, speedKmh) => {
    const fixes = buildPhaseTrack([{ speedKmh, durationS: 120, climbRateMps: 0 }]);

    expect(findRuns(formatFile(fixes))).toMatchObject({
      method: 'wholeTrack',
      runs: [{ points: { length: fixes.length } }],
    });
  });

  it('rejects position drift at rest as noMovement', () => {
    const fixes = buildPhaseTrack([{ speedKmh: 0, durationS: 120 }]).map((fix, index) => ({
      ...fix,
      lat: fix.lat + (index % 2) * 0.00002,
    }));

    expect(() => findRuns(formatFile(fixes))).toThrow('too little movement');
  });

  it('rejects a track whose points all have the same time as noTimes', () => {
    const fixes = buildLiftServedDay(1).map((fix) => ({ ...fix, t: DAY_MS }));

    expect(() => findRuns(formatFile(fixes))).toThrow('without times');
  });

  it('names the only run of a track after the track, within the name limit', () => {
    const text = formatFile(buildLiftServedDay(1), `<name>${'🏂'.repeat(70)}</name>`);

    expect(findRuns(text).runs[0].name).toBe('🏂'.repeat(60));
  });

  it('leaves the runs unnamed when their track holds several', () => {
    const { runs } = findRuns(formatFile(buildLiftServedDay(2), '<name>Saturday</name>'));

    expect(runs.map((run) => run.name)).toEqual([null, null]);
  });

  it("takes a run's UTC offset from the file's times", () => {
    const text = formatFile(buildLiftServedDay(1)).replaceAll('Z</time>', '-07:00</time>');

    expect(findRuns(text).runs[0].utcOffsetMinutes).toBe(-420);
  });

  it.each([
    ['resort_skiing', 'ski'],
    ['Snowboarding', 'snowboard'],
    ['mountain_biking', 'mountain_bike'],
    ['9', null],
  ])('maps the track type %s to the suggested sport %s', (type, expectedSport) => {
    const text = formatFile(buildLiftServedDay(1), `<type>${type}</type>`);

    expect(findRuns(text).suggestedSport).toBe(expectedSport);
  });

  it('yields progress that never decreases', () => {
    const progress = [...findGpxRuns(formatFile(buildLiftServedDay(10)))];

    expect(progress.length).toBeGreaterThan(10);
    expect(progress).toEqual([...progress].sort((first, second) => first - second));
  });
});
