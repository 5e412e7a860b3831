import { expect, test } from './fixtures';
import type { AppDriver } from '../../e2e/support/appDriver';
import { createMountainCourse } from '../simulator/mountainCourse';
import { DEFAULT_START_TIMESTAMP_MS, simulateRide } from '../simulator/ride';
import { buildLiftServedDay, formatSampleGpx, formatSampleTrack } from '../testing/gpxSamples';

const HOUR_MS = 3_600_000;
const FILE_NAME = 'Demo day in Bormio, exported from a watch.gpx';
const TRACKS = [
  { seed: 24, name: 'Demo warm-up' },
  { seed: 5, name: 'Demo run with a very long name that does not fit' },
  { seed: 8, name: '' },
  { seed: 14, name: '' },
  { seed: 17, name: '' },
].map(({ seed, name }, index) => {
  const { fixes } = simulateRide(createMountainCourse({ seed, lengthM: 1400 + 30 * seed }), {
    seed,
    startTimestampMs: DEFAULT_START_TIMESTAMP_MS + index * HOUR_MS,
  });
  return formatSampleTrack(fixes, `<name>${name}</name><type>snowboarding</type>`);
});

async function openImport(app: AppDriver) {
  await app.openTab('Runs');
  await app.getControl('button', 'Import a GPX file').first().click();
}

test('GPX import', async ({ app, captureScreen }) => {
  const firstRunText = formatSampleGpx(TRACKS[0]);
  await openImport(app);
  await captureScreen('import');
  await app.pickFile('Choose a file', FILE_NAME, firstRunText);
  await app.pressButton('Import 1 run');
  await expect(app.getText('Imported 1 run.')).toBeVisible();
  await expect(app.getText('Imported 1 run.')).toBeHidden();

  await openImport(app);
  await app.pickFile('Choose a file', FILE_NAME, firstRunText);
  await expect(app.getText('Nothing new in this file')).toBeVisible();
  await captureScreen('import-nothing-new');
  await app.pickFile('Choose another file', FILE_NAME, formatSampleGpx(TRACKS.join('')));
  await expect(app.getText('Found 5 runs')).toBeVisible();
  await captureScreen('import-review');
});

test('GPX import of a planned route', async ({ app, captureScreen }) => {
  await openImport(app);
  await app.pickFile(
    'Choose a file',
    'route.gpx',
    '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>',
  );
  await expect(app.getText('This route has no times')).toBeVisible();
  await captureScreen('import-error');
});

test('GPX import of a long file', async ({ app, page, captureScreen }) => {
  const text = formatSampleGpx(formatSampleTrack(buildLiftServedDay(350)));
  const session = await page.context().newCDPSession(page);
  await openImport(app);
  await app.pickFile('Choose a file', 'season.gpx', text);
  await expect(page.getByRole('progressbar')).toBeVisible();
  // Throttling keeps the progress bar on screen for the screenshot.
  await session.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await captureScreen('import-progress');
});
