import { expect, test } from './fixtures';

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
