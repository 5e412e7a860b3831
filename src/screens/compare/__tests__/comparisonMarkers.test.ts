import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { convertToTrackPoints } from '../../../../dev/simulator/ride';
import { compareRuns } from '../../../domain/comparison/compareRuns';
import { createCornerMarkers, removeOverlappingMarkers } from '../comparisonMarkers';

/** Two corners 50 m apart in the middle of 2 km. */
function buildChicaneRun(exitSpeedKmh: number) {
  return convertToTrackPoints(
    buildPhaseTrack([
      { speedKmh: 36, durationS: 100 },
      { speedKmh: 36, durationS: 5, headingDegrees: 90 },
      { speedKmh: exitSpeedKmh, durationS: 3600 / exitSpeedKmh },
    ]),
  );
}

it('keeps the corner with the larger time difference when two markers overlap', () => {
  const base = buildChicaneRun(45);
  const { corners } = compareRuns(base, buildChicaneRun(36));

  const markers = removeOverlappingMarkers(createCornerMarkers(base, corners, jest.fn()), base);

  expect(markers.map((marker) => marker.icon)).toEqual([{ cornerNumber: 2 }]);
});
