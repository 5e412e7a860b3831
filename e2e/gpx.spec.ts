import { readFile } from 'node:fs/promises';

import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { buildLiftServedDay, formatSampleGpx, formatSampleTrack } from '../dev/testing/gpxSamples';

async function importFile(app: AppDriver, text: string) {
  await app.openTab('Runs');
  await app.getControl('button', 'Import a GPX file').first().click();
  await app.pickFile('Choose a file', 'day.gpx', text);
  await app.pressButton('Import 3 runs');
}

test('an imported day is exported and restored on a new phone', async ({ app, page, browser }) => {
  const dayTotals = '3 runs · 3.0 km · 600 m drop';
  await importFile(app, formatSampleGpx(formatSampleTrack(buildLiftServedDay(3))));
  await expect(app.getText(dayTotals)).toBeVisible();

  await app.pressButton('Settings');
  await app.pressButton(/^Export all runs/);
  const download = page.waitForEvent('download');
  await app.getControl('link', 'dropline-runs.gpx').click();
  const exportedText = await readFile(await (await download).path(), 'utf8');

  const newPhone = new AppDriver(await browser.newPage());
  await newPhone.page.goto(page.url());
  await importFile(newPhone, exportedText);
  await expect(newPhone.getText(dayTotals)).toBeVisible();
  await newPhone.page.close();
});
