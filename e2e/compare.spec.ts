import { expect, test } from './support/fixtures';
import { buildPhaseTrack } from '../dev/simulator/phaseTrack';
import { formatSampleGpx, formatSampleTrack } from '../dev/testing/gpxSamples';
import { DARK_THEME } from '../src/theme/themes';

/** 1 km due east, with one speed for each half. */
function formatRunGpx(startedAt: string, speedsKmh: [number, number]) {
  const phases = speedsKmh.map((speedKmh) => ({
    speedKmh,
    durationS: 1800 / speedKmh,
    climbRateMps: -1,
    headingDegrees: 90,
  }));
  const fixes = buildPhaseTrack(phases, { startTimestampMs: Date.parse(startedAt) });
  return formatSampleGpx(formatSampleTrack(fixes));
}

test('a faster second half is green while still behind (acceptance check 8)', async ({
  app,
  page,
}) => {
  const runA = formatRunGpx('2026-06-13T10:00Z', [30, 60]);
  const runB = formatRunGpx('2026-06-12T10:00Z', [36, 36]);
  await app.openTab('Runs');
  for (const text of [runB, runA]) {
    await app.getControl('button', 'Import a GPX file').first().click();
    await app.pickFile('Choose a file', 'run.gpx', text);
    await app.pressButton('Import 1 run');
  }

  await app.pressButton(/60\.0 km\/h/);
  await app.pressButton('Compare');
  await app.pressButton(/1:40/);

  await expect(app.getText('You were 10.0 s faster')).toBeVisible();
  await expect(page.getByLabel(/^Time: .* difference −10\.0 s$/)).toBeVisible();
  const getLineBox = (color: string) =>
    page
      .getByTestId('route-plot')
      .last()
      .locator(`polyline[stroke="${color}"]`)
      .evaluate((line: SVGPolylineElement) => {
        const { x, width } = line.getBBox();
        return { x, width };
      });
  const red = await getLineBox(DARK_THEME.colors.negative);
  const green = await getLineBox(DARK_THEME.colors.positive);
  expect(green.x).toBeCloseTo(red.x + red.width, 0);
  expect(green.width).toBeCloseTo(red.width, 0);
});
