import { computeRunSummary } from '../../../src/domain/runSummary';
import { buildPhaseTrack } from '../phaseTrack';
import { convertToTrackPoints } from '../ride';

describe('buildPhaseTrack', () => {
  it('sums the distance, duration and climb of its phases', () => {
    const fixes = buildPhaseTrack([
      { speedKmh: 36, durationS: 60, climbRateMps: -1 },
      { speedKmh: 72, durationS: 20, headingDegrees: 90 },
    ]);

    expect(computeRunSummary(convertToTrackPoints(fixes))).toMatchObject({
      distanceM: expect.closeTo(1000, 0),
      movingTimeS: 80,
      verticalDropM: 60,
    });
  });
});
