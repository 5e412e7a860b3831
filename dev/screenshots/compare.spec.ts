import { expect, test } from './fixtures';
import { signInWithoutToast } from './signInWithoutToast';
import { createRider } from '../../e2e/support/accounts';

test.beforeEach(async ({ app }) => {
  await app.pressButton('Add demo runs');
  await app.openRunDetail('Demo morning run');
  await app.pressButton('Compare');
});

test('Compare', async ({ app, captureScreen }) => {
  await captureScreen('compare-picker');
  await app.pressButton(/^Demo lunch run/);
  await captureScreen('compare');
  await app.getControl('slider', 'Time gap along the run').click();
  await captureScreen('compare-cursor');
  await app.pressButton(/^Corner 3,/);
  await app.getText(/^Distance, /).scrollIntoViewIfNeeded();
  await captureScreen('compare-corner');

  await app.pressButton('Back');
  await app.pressButton(/very long name/);
  await expect(app.getText('Routes barely overlap.')).toBeVisible();
  await captureScreen('compare-no-overlap');
});

test('Compare with public runs', async ({ app, page, captureScreen }) => {
  await app.selectOption('Friends');
  await captureScreen('compare-picker-signed-out');
  const rider = await createRider('Demo rider');
  await signInWithoutToast(app, rider.email);
  await expect(app.getText('No runs from friends yet')).toBeVisible();
  await captureScreen('compare-picker-no-friends');

  await app.pressButton('Offline');
  await app.selectOption('Spot');
  await expect(app.getControl('button', 'Retry')).toBeVisible();
  await captureScreen('compare-picker-offline');
  await app.pressButton('Online');
  const fastestRun = page.getByRole('button', { name: /^Demo [A-H] / }).first();
  await expect(fastestRun).toBeVisible();
  await captureScreen('compare-picker-spot');

  await fastestRun.click();
  await app.selectOption('Satellite');
  await app.getControl('slider', 'Time gap along the run').click();
  await captureScreen('compare-public-run');
});
