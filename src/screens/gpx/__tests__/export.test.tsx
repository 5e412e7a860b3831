import { screen, waitFor } from '@testing-library/react-native';

import { openRunDetail, pressButton } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { createTestApp, renderApp, type TestApp } from '../../../../dev/testing/renderApp';

// Two of these tests' runs fit in one file, and three do not.
jest.mock('../../../domain/gpx/gpxRun', () => ({
  ...jest.requireActual('../../../domain/gpx/gpxRun'),
  MAX_GPX_SIZE_BYTES: 22_000,
}));

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

function storeRuns(runCount: number) {
  app.services.repositories.saveRuns(
    Array.from({ length: runCount }, (_, index) =>
      buildNewRun(`run-${index}`, {
        name: 'Forest line',
        startedAt: `2026-01-0${index + 1}T10:00Z`,
      }),
    ),
  );
}

async function exportFromSettings() {
  await renderApp(app.services);
  await pressButton('Settings');
  await pressButton(/Export all runs/);
}

async function expectSharedFile(fileName: string) {
  await waitFor(() =>
    expect(app.platform.getEvents('share')).toMatchObject([
      { uri: `file:///cache/${fileName}`, mimeType: 'application/gpx+xml' },
    ]),
  );
}

describe('GPX export', () => {
  it('shares one run from Run Detail', async () => {
    storeRuns(1);
    await renderApp(app.services);
    await openRunDetail('Forest line');

    await pressButton('More');
    await pressButton(/Export.*GPX/);

    await expectSharedFile('2026-01-01-forest-line.gpx');
  });

  it('shares all runs from Settings', async () => {
    storeRuns(2);

    await exportFromSettings();

    await expectSharedFile('dropline-runs.gpx');
  });

  it('offers each file of an export that exceeds the import limit', async () => {
    storeRuns(3);
    await exportFromSettings();

    await pressButton('Share file 2 of 2');

    await expectSharedFile('dropline-runs-2.gpx');
  });

  it('shows a toast when there are no runs', async () => {
    await exportFromSettings();

    expect(await screen.findByText('There are no runs to export yet.')).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    storeRuns(1);
    app.platform.files.writeTemporaryFile = () => Promise.reject(new Error('Disk is full'));

    await exportFromSettings();

    expect(await screen.findByText(/^Couldn’t export/)).toBeOnTheScreen();
  });
});
