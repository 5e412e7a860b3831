import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import { convertToTrackPoints } from '../../../dev/simulator/ride';
import { rideFor } from '../../../dev/testing/trackPhases';
import testVectors from '../../../test-vectors/run-summary.json';
import { computePointSpeeds, computeRunSummary } from '../runSummary';

it.each(testVectors)('matches the test vector: $name', ({ points, expected }) => {
  const matchers = Object.entries(expected).map(([key, value]) => [
    key,
    value === null ? null : expect.closeTo(value, 6),
  ]);

  expect(computeRunSummary(points)).toEqual(Object.fromEntries(matchers));
});

it('derives a point speed only where the device speed is missing', () => {
  const points = convertToTrackPoints(buildPhaseTrack([rideFor(2, { hasDeviceSpeed: false })]));
  points[0].speedMps = 7;

  expect(computePointSpeeds(points)).toEqual([7, expect.closeTo(10), expect.closeTo(10)]);
});
