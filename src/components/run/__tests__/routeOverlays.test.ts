import { createMountainCourse } from '../../../../dev/simulator/mountainCourse';
import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { convertToTrackPoints, simulateTrackPoints } from '../../../../dev/simulator/ride';
import { rideFor } from '../../../../dev/testing/trackPhases';
import { computePins } from '../../../domain/pins';
import { computeTrackProfile } from '../../../domain/trackProfile';
import { createPinMarkers } from '../pinMarkers';
import { createSpeedPolylines } from '../speedPolylines';

const COLORS = ['slow', 'fast'];
const LONG_TRACK = simulateTrackPoints(
  createMountainCourse({ lengthM: 60_000, startAltitudeM: 6000 }),
);

describe('createSpeedPolylines', () => {
  it('returns one polyline per range of equal colour', () => {
    const points = convertToTrackPoints(
      buildPhaseTrack([rideFor(10), { speedKmh: 72, durationS: 10 }, rideFor(10)]),
    );

    const polylines = createSpeedPolylines(computeTrackProfile(points), COLORS);

    expect(polylines.map((polyline) => polyline.color)).toEqual(['slow', 'fast', 'slow']);
  });

  it('does not connect segments', () => {
    const fixes = buildPhaseTrack([rideFor(20)]);
    const points = [
      ...convertToTrackPoints(fixes.slice(0, 5)),
      ...convertToTrackPoints(fixes.slice(15), 2),
    ];

    const polylines = createSpeedPolylines(computeTrackProfile(points), COLORS);

    expect(polylines.map((polyline) => polyline.coordinates.length)).toEqual([5, 6]);
  });

  it('returns at most 1,000 vertices for a 60 km track', () => {
    const polylines = createSpeedPolylines(computeTrackProfile(LONG_TRACK), COLORS);

    expect(polylines.flatMap((polyline) => polyline.coordinates).length).toBeLessThanOrEqual(1000);
  });
});

describe('createPinMarkers', () => {
  const markers = createPinMarkers(computePins(LONG_TRACK), 'metric');

  it('returns at most 41 markers for a 60 km track', () => {
    expect(markers.length).toBeLessThanOrEqual(41);
  });

  it('retains the start and finish markers when it omits pins', () => {
    expect([markers[0].icon, markers.at(-1)?.icon]).toEqual(['start', 'finish']);
  });
});
