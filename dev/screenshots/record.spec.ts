import { expect, test } from './fixtures';

test('idle and permission states', async ({ app, captureScreen }) => {
  await captureScreen('record-first-launch');
  await app.pressButton('Arm');
  await captureScreen('record-disclosure');
  await app.pressButton('Not now');

  for (const scenario of ['While using', 'Approximate', 'Denied', 'Location off']) {
    await app.pressButton(scenario);
    await expect(app.getControl('button', 'Arm')).toBeDisabled();
    await captureScreen(`record-permission-${scenario.toLowerCase().replace(' ', '-')}`);
  }

  await app.pressButton('Always');
  await captureScreen('record-idle');
  await app.pressButton(/^Sport/);
  await captureScreen('record-sport-picker');
});

test('waiting states', async ({ app, captureScreen }) => {
  await app.armRecorder();
  await captureScreen('record-battery-tip');
  await app.pressButton('Got it');
  await captureScreen('record-waiting');
  await app.pressButton('Weak');
  await expect(app.getText(/^GPS is too weak/)).toBeVisible();
  await captureScreen('record-waiting-weak-gps');
  await app.pressButton('No signal');
  await expect(app.getText('No GPS')).toBeVisible();
  await captureScreen('record-waiting-no-gps');
});

test('live and interrupted states', async ({ app, captureScreen }) => {
  await app.selectOption('Manual Stop');
  await app.armRecorder();
  await app.pressButton('20×');
  await app.pressButton('Ride');
  await expect(app.getText(/^1\.[1-9]\d$/)).toBeVisible();
  await app.pressButton('1×');
  await captureScreen('record-recording');

  await app.pressButton('Full');
  await expect(app.getText(/^Couldn’t save/)).toBeVisible();
  await captureScreen('record-write-failed');
  await app.pressButton('Free');
  await app.pressButton('Stop');
  await expect(app.getText('Paused')).toBeVisible();
  await captureScreen('record-paused');
  await app.pressButton('Cancel');
  await captureScreen('record-discard');
  await app.pressButton('Keep it');
  await app.openTab('Runs');
  await captureScreen('runs-while-recording');

  await app.relaunchApp('Relaunch in 10 min');
  await expect(app.getControl('button', 'Resume review')).toBeVisible();
  await captureScreen('record-interrupted');
});

test('ride all day', async ({ app, captureScreen }) => {
  await app.getControl('switch', 'Ride all day').click();
  await app.armRecorder();
  await app.pressButton('Got it');
  await app.pressButton('100×');
  for (let rideIndex = 0; rideIndex < 3; rideIndex += 1) await app.pressButton('Ride');
  await app.pressButton('5×');
  await expect(app.page.getByLabel('Runs 2')).toBeVisible();
  await captureScreen('record-day-between-runs');

  await app.pressButton('End day');
  await expect(app.getControl('heading', 'Your day')).toBeVisible();
  await captureScreen('record-day-summary');
});
