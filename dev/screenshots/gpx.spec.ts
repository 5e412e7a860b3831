import { expect, test } from './fixtures';
import type { AppDriver } from '../../e2e/support/appDriver';
import { createMountainCourse } from '../simulator/mountainCourse';
import { buildPhaseTrack } from '../simulator/phaseTrack';
import { DEFAULT_START_TIMESTAMP_MS, simulateRide } from '../simulator/ride';
import { formatSampleGpx, formatSampleTrack } from '../testing/gpxSamples';

const LONG_OPERATION = { timeout: 120_000 };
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

test('GPX import of a long file, and its export as several', async ({
  app,
  page,
  captureScreen,
}) => {
  const fixes = buildPhaseTrack([{ speedKmh: 20, durationS: 125_000, climbRateMps: 0 }]);

  // Long work continues from zero-delay timers. Delaying those keeps the progress bar on screen.
  async function captureProgress(name: string) {
    await expect(page.getByRole('progressbar').filter({ hasText: /\d\d%/ })).toBeVisible();
    const delay = await page.evaluateHandle(() => {
      const { setTimeout } = window;
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs: number) =>
          setTimeout(callback, delayMs || 3000),
      });
      return { remove: () => void Object.assign(window, { setTimeout }) };
    });
    await captureScreen(name);
    await delay.evaluate(({ remove }) => remove());
  }

  await openImport(app);
  await app.pickFile('Choose a file', 'season.gpx', formatSampleGpx(formatSampleTrack(fixes)));
  await captureProgress('import-progress');
  await app.getControl('button', 'Import 12 runs').click(LONG_OPERATION);
  await expect(app.getText('Imported 12 runs.')).toBeVisible(LONG_OPERATION);

  await app.pressButton('Settings');
  await app.pressButton(/^Export all runs/);
  await captureProgress('export-progress');
  await app.getControl('button', 'Share file 2 of 2').scrollIntoViewIfNeeded(LONG_OPERATION);
  await captureScreen('export-parts');
});
