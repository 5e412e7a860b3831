import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openRunDetail, pressButton } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { createTestApp, renderApp } from '../../../../dev/testing/renderApp';
import { MapPanel } from '../../../components/map/MapPanel';
import type { MapProps } from '../../../components/map/types';
import type { NewRun } from '../../../database/runTypes';
import { computeDistanceM } from '../../../domain/geo';
import type { UnitSystem } from '../../../domain/units';
import { invalidateLocalRuns } from '../../../services/queryClient';
import { DARK_THEME } from '../../../theme';

// Both runs go 500 m north and then 500 m east. Run A is 10 s behind at the corner.
const runA = buildNewRun('Run A', {
  phases: [
    { speedKmh: 30, durationS: 60 },
    { speedKmh: 50, durationS: 36, headingDegrees: 90 },
  ],
});
const runB = buildNewRun('Run B', {
  startedAt: '2026-06-12T10:00Z',
  phases: [
    { speedKmh: 36, durationS: 50 },
    { speedKmh: 36, durationS: 50, headingDegrees: 90 },
  ],
});
const corner = runB.points[50];

async function openComparison(other: NewRun = runB, units: UnitSystem = 'metric') {
  const { services } = await createTestApp();
  services.repositories.saveRuns([runA, other]);
  services.settingsStore.getState().updateSettings({ units });
  await renderApp(services);
  await openRunDetail('Run A');
  await pressButton('Compare');
  await pressButton(/^Run B/);
  await screen.findByRole('heading', { name: 'Totals' });
  return services;
}

function getMapProps() {
  return screen.UNSAFE_getAllByType(MapPanel).at(-1)?.props as MapProps;
}

it('draws the second half green and the first half red (acceptance check 8)', async () => {
  await openComparison();

  const sectorLines = getMapProps()
    .polylines.slice(-2)
    .map(({ color, coordinates }) => ({
      color,
      lengthM: Math.round(computeDistanceM(coordinates[0], coordinates[coordinates.length - 1])),
    }));

  expect(sectorLines).toEqual([
    { color: DARK_THEME.colors.negative, lengthM: 500 },
    { color: DARK_THEME.colors.positive, lengthM: 500 },
  ]);
});

it('shows the time difference in the totals table (acceptance check 8)', async () => {
  await openComparison();

  expect(
    screen.getByLabelText('Time: Today 1:36.0, Yesterday 1:40.0, difference −4.0 s'),
  ).toBeOnTheScreen();
});

it('shows speeds in the units of the rider', async () => {
  await openComparison(runB, 'imperial');

  expect(
    screen.getByLabelText('Top, mph: Today 31.1, Yesterday 22.4, difference +8.7'),
  ).toBeOnTheScreen();
});

it('shows the deleted state when a compared run is deleted', async () => {
  const { repositories, queryClient } = await openComparison();

  repositories.runs.deleteRun('Run B');
  invalidateLocalRuns(queryClient);

  expect(await screen.findByText('This run was deleted.')).toBeOnTheScreen();
});

it('reverses the result when the runs are swapped', async () => {
  await openComparison();
  expect(screen.getByText('You were 4.0 s faster')).toBeOnTheScreen();

  await pressButton('Swap runs');

  expect(screen.getByText('You were 4.0 s slower')).toBeOnTheScreen();
});

it('shows a note when the result covers only the shared part', async () => {
  await openComparison({ ...runB, points: runB.points.slice(0, 41) });

  expect(screen.getByText('Over the 0.40 km that both runs share')).toBeOnTheScreen();
});

it.each([
  [29, 1],
  [31, 0],
])('with %i percent of shared route shows %i overlap warnings', async (percent, warningCount) => {
  await openComparison({ ...runB, points: runB.points.slice(0, percent + 1) });

  expect(screen.queryAllByText('Routes barely overlap.')).toHaveLength(warningCount);
});

it('shows no result for runs on different hills', async () => {
  await openComparison(buildNewRun('Run B', { start: { lat: 50.1, lng: -122.95 } }));

  expect(screen.queryByText(/^You were|^Dead heat/)).not.toBeOnTheScreen();
});

describe('the cursor of the gap chart', () => {
  beforeEach(async () => {
    await openComparison();
    const chart = screen.getByRole('adjustable', { name: 'Time gap along the run' });
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime();
  });

  it('shows the gap as text', () => {
    expect(screen.getByText('1.0 s behind at 0.05 km')).toBeOnTheScreen();
  });

  it('marks both riders on the map at the same elapsed time', () => {
    const riders = getMapProps()
      .markers.slice(-2)
      .map(({ icon, coordinate }) => ({
        icon,
        distanceM: Math.round(computeDistanceM(runA.points[0], coordinate)),
      }));

    expect(riders).toEqual([
      { icon: 'otherRider', distanceM: 60 },
      { icon: 'rider', distanceM: 50 },
    ]);
  });
});

describe('a selected corner', () => {
  function computeFocusRadiusM() {
    return Math.max(
      ...getMapProps().focusCoordinates.map((point) => computeDistanceM(point, corner)),
    );
  }

  beforeEach(async () => {
    await openComparison();
    await pressButton(/^Corner 1, Right, .*, 30 vs 36 km\/h$/);
  });

  it('shows the entry and exit speeds of both runs', () => {
    expect(screen.getByLabelText(/^Entry, km\/h: Today 30.0, Yesterday 36.0/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Exit, km\/h: Today 50.0, Yesterday 36.0/)).toBeOnTheScreen();
  });

  it('sets the focusCoordinates of the map', () => {
    expect(computeFocusRadiusM()).toBeLessThan(30);
  });

  it('restores the whole route when it is deselected', async () => {
    await pressButton('Show the whole route');

    expect(computeFocusRadiusM()).toBeCloseTo(500, 0);
  });
});
