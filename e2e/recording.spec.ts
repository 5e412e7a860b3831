import { expect, test } from './support/fixtures';

test('records a descent that is still listed after a relaunch', async ({ app }) => {
  await app.recordRun();

  await app.relaunchApp();
  await app.openTab('Runs');

  await expect(app.getText(/^1 run · 2\.\d km/)).toBeVisible();
});

test('saves an interrupted run through Resume review', async ({ app }) => {
  await app.armRecorder();
  await app.pressButton('Ride');
  await expect(app.getText(/^0\.[1-9]\d$/)).toBeVisible();

  await app.relaunchApp('Relaunch in 10 min');
  await app.pressButton('Resume review');

  await expect(app.getControl('button', 'Share Screenshot')).toBeVisible();
});

test('deletes a run by swiping its row', async ({ app }) => {
  await app.pressButton('Add demo runs');
  await app.openTab('Runs');

  await app.swipeLeft(app.getText('Demo forest line'));
  await app.pressButton('Delete Demo forest line');
  await app.pressButton('Delete');

  await expect(app.getText('Demo forest line')).toBeHidden();
  await expect(app.getText('Demo warm-up')).toBeVisible();
});

test('shares a 1080 x 1350 PNG (acceptance check 12)', async ({ app }) => {
  await app.pressButton('Add demo runs');
  await app.openRunDetail('Demo morning run');

  await app.pressButton('Share Screenshot');

  const image = app.getControl('img', 'run.png');
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
  await expect(image).toHaveJSProperty('naturalHeight', 1350);
});
