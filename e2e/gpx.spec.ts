import { readFile } from 'node:fs/promises';

import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { buildLiftServedDay, formatSampleGpx, formatSampleTrack } from '../dev/testing/gpxSamples';

const DAY_FILE = formatSampleGpx(formatSampleTrack(buildLiftServedDay(3)));
const DAY_TOTALS = '3 runs · 3.0 km · 600 m drop';

async function chooseFile(app: AppDriver, text: string) {
  await app.openTab('Runs');
  await app.getControl('button', 'Import a GPX file').first().click();
  await app.pickFile('Choose a file', 'day.gpx', text);
  await expect(app.getControl('button', 'Import 3 runs')).toBeVisible();
}

async function importFile(app: AppDriver, text: string) {
  await chooseFile(app, text);
  await app.pressButton('Import 3 runs');
}

test('an imported day is exported and restored on a new phone', async ({ app, page, browser }) => {
  await importFile(app, DAY_FILE);
  await expect(app.getText(DAY_TOTALS)).toBeVisible();

  await app.pressButton('Settings');
  await app.pressButton(/^Export all runs/);
  const download = page.waitForEvent('download');
  await app.getControl('link', 'dropline-runs.gpx').click();
  const exportedText = await readFile(await (await download).path(), 'utf8');

  const newPhone = new AppDriver(await browser.newPage());
  await newPhone.page.goto(page.url());
  await importFile(newPhone, exportedText);
  await expect(newPhone.getText(DAY_TOTALS)).toBeVisible();
  await newPhone.page.close();
});

test('an import that is repeated after a kill stores each run once', async ({ app }) => {
  await chooseFile(app, DAY_FILE);
  await app.relaunchApp();

  await importFile(app, DAY_FILE);
  await app.relaunchApp();

  await app.openTab('Runs');
  await expect(app.getText(DAY_TOTALS)).toBeVisible();
});
