import { createSwitchbackCourse } from '../../../../dev/simulator/course';
import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { simulateRide } from '../../../../dev/simulator/ride';
import { formatSampleGpx, formatSampleTrack } from '../../../../dev/testing/gpxSamples';
import type { Fix } from '../../run';
import { parseGpxFixes } from '../gpxFixes';

const DESCENT = buildPhaseTrack([{ speedKmh: 36, durationS: 100, climbRateMps: -2 }]);
const NOISY_RIDE = simulateRide(createSwitchbackCourse({}), { standingBeforeS: 600 }).fixes;

function parseTracks(...tracks: Fix[][]) {
  return parseGpxFixes(formatSampleGpx(tracks.map((fixes) => formatSampleTrack(fixes)).join('')));
}

const listTimestamps = (fixes: Fix[]) => fixes.map(({ t }) => t);

describe('speeds', () => {
  it('keeps speeds that agree with the positions of a noisy, winding ride', () => {
    expect(parseTracks(NOISY_RIDE).filter((fix) => fix.speedMps === null)).toEqual([]);
  });

  it.each([
    ['mph', 2.237],
    ['km/h', 3.6],
    ['knots', 1.944],
    ['a constant 0', 0],
  ])('clears speeds written as %s', (_unit, factor) => {
    const track = NOISY_RIDE.map((fix) => ({ ...fix, speedMps: fix.speedMps! * factor }));

    expect(parseTracks(track).filter((fix) => fix.speedMps !== null)).toEqual([]);
  });

  it('validates each track separately', () => {
    const mphTrack = DESCENT.slice(50).map((fix) => ({ ...fix, speedMps: 22.37 }));

    const fixes = parseTracks(DESCENT.slice(0, 50), mphTrack);

    expect([fixes[49].speedMps, fixes[50].speedMps]).toEqual([10, null]);
  });
});

describe('altitudes', () => {
  it.each([0, 5000, -32768, 99999])('clears only an isolated altitude of %d m', (altitudeM) => {
    const track = DESCENT.with(50, { ...DESCENT[50], altitudeM });

    const clearedFixes = parseTracks(track).filter((fix) => fix.altitudeM === null);

    expect(listTimestamps(clearedFixes)).toEqual([DESCENT[50].t]);
  });

  it('clears a long range of zeros before the first real altitude', () => {
    const track = DESCENT.map((fix, index) => (index < 40 ? { ...fix, altitudeM: 0 } : fix));

    expect(parseTracks(track).findIndex((fix) => fix.altitudeM !== null)).toBe(40);
  });

  it('keeps the large steps of a sparse track', () => {
    const track = DESCENT.filter((_fix, index) => index % 30 === 0);

    expect(parseTracks(track).filter((fix) => fix.altitudeM === null)).toEqual([]);
  });
});

describe('order', () => {
  it('sorts tracks that are stored newest first', () => {
    const fixes = parseTracks(DESCENT.slice(50), DESCENT.slice(0, 50));

    expect(listTimestamps(fixes)).toEqual(listTimestamps(DESCENT));
  });

  it('keeps the first of the fixes that share a timestamp', () => {
    const track = DESCENT.flatMap((fix) => [fix, { ...fix, lat: fix.lat + 0.00004 }]);

    expect(parseTracks(track)).toEqual(parseTracks(DESCENT));
  });

  it('follows one of two tracks that overlap in time', () => {
    const otherDevice = DESCENT.slice(0, -1).map((fix) => ({ ...fix, t: fix.t + 500 }));

    expect(parseTracks(otherDevice, DESCENT)).toEqual(parseTracks(DESCENT));
  });
});
