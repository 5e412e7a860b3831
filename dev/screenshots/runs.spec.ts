import { expect, test } from './fixtures';

test('empty Runs and Stats', async ({ app, captureScreen }) => {
  await app.openTab('Stats');
  await captureScreen('stats-empty');
  await app.openTab('Runs');
  await app.pressButton('Offline');
  await expect(app.getText(/^No runs yet/)).toBeVisible();
  await captureScreen('runs-empty-offline');
});

test('Runs and Stats', async ({ app, page, captureScreen }) => {
  await app.pressButton('Add demo runs');
  await app.openTab('Stats');
  await captureScreen('stats');
  await app.openTab('Runs');
  await expect(app.getText('Demo forest line')).toBeVisible();
  await captureScreen('runs');

  await app.swipeLeft(app.getText('Demo forest line'));
  await captureScreen('runs-swiped');
  await page.getByLabel('Delete Demo forest line').click();
  await captureScreen('runs-delete');
});

test('Run Detail', async ({ app, captureScreen }) => {
  await app.pressButton('Add demo runs');
  await app.openRunDetail('Demo morning run');
  await app.getControl('slider', 'Speed and altitude along the run').click();
  await captureScreen('run-detail');
  await app
    .getControl('button', /^Pin at/)
    .last()
    .dispatchEvent('click');
  await captureScreen('run-detail-pin');
  await app.pressButton('Close');
  await app.pressButton('Share Screenshot');
  await expect(app.getControl('img', 'run.png')).toBeVisible();
  await captureScreen('share');
});

test('Run Detail with a long name', async ({ app, captureScreen }) => {
  await app.pressButton('Add demo runs');
  await app.openRunDetail(/very long name/);
  await app.selectOption('Satellite');
  await app.pressButton('Enlarge map');
  await captureScreen('run-detail-satellite');
  await app.pressButton('More');
  await captureScreen('run-detail-menu');
  await app.pressButton('Rename run');
  await app.getControl('textbox', 'Run name').fill('');
  await app.pressButton('Save');
  await expect(app.getText('Use 1 to 60 characters.')).toBeVisible();
  await captureScreen('run-detail-rename');
});

test('Settings', async ({ app, captureScreen }) => {
  await app.pressButton('Settings');
  await captureScreen('settings');
  await app.getText(/^Version/).scrollIntoViewIfNeeded();
  await expect(app.getText(/^Version/)).toBeInViewport();
  await captureScreen('settings-end');
});
