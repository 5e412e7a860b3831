import { buildPhaseTrack, type TrackPhase } from '../../../dev/simulator/phaseTrack';
import { convertToTrackPoints } from '../../../dev/simulator/ride';
import { rideFor } from '../../../dev/testing/trackPhases';
import { computeDistanceM } from '../geo';
import { computePins } from '../pins';

function computePhasePins(...phases: TrackPhase[]) {
  return computePins(convertToTrackPoints(buildPhaseTrack(phases)));
}

it('creates 6 pins on a 1 km run (acceptance check 6)', () => {
  const distancesM = computePhasePins(rideFor(100)).map((pin) => pin.cumDistanceM);

  expect(distancesM).toEqual([0, 250, 500, 750, 1000, expect.closeTo(1000)]);
});

it.each([
  [999.6, 6],
  [999.4, 5],
])('maps a run of %d m to %i pins', (distanceM, pinCount) => {
  expect(computePhasePins(rideFor(100, { speedKmh: distanceM * 0.036 }))).toHaveLength(pinCount);
});

it('interpolates the position and time of a pin between two points', () => {
  const [start, pin] = computePhasePins(rideFor(20, { speedKmh: 72 }));

  expect(computeDistanceM(start, pin)).toBeCloseTo(250);
  expect(pin.elapsedS).toBeCloseTo(12.5);
});

it('computes the speeds of each pin from the points up to it', () => {
  const pins = computePhasePins(rideFor(30), rideFor(20, { speedKmh: 72 }));

  expect(pins.slice(1, 3)).toMatchObject([
    { maxSpeedSoFarMps: 10, avgSpeedSoFarMps: expect.closeTo(10) },
    { maxSpeedSoFarMps: 20, avgSpeedSoFarMps: expect.closeTo(12.5) },
  ]);
});

it('counts no distance or time between segments', () => {
  const fixes = buildPhaseTrack([rideFor(100)]);
  const points = [
    ...convertToTrackPoints(fixes.slice(0, 11), 1),
    ...convertToTrackPoints(fixes.slice(90), 2),
  ];

  expect(computePins(points)[1]).toMatchObject({ cumDistanceM: expect.closeTo(200), elapsedS: 20 });
});
