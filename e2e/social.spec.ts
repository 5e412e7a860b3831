import { createRider, signIn, uploadRun } from './support/accounts';
import { test } from './support/apiProxy';
import type { AppDriver } from './support/appDriver';
import { expect } from './support/fixtures';
import { buildSteadyTrack } from '../dev/testing/steadyTrack';

const INNSBRUCK = { lat: 47.28, lng: 11.39 };

/** Signs the app in as a new rider who follows a second one, who has one run at `spotName`. */
async function signInWithFriend(app: AppDriver, spotName: string) {
  const rider = await createRider('Viewer');
  const friend = await createRider('Uploader');
  const uploadAsFriend = (name: string, speedKmh: number) =>
    uploadRun(friend.api, {
      name,
      spotName,
      points: buildSteadyTrack(speedKmh, { start: INNSBRUCK }),
    });

  await rider.api.followRider(friend.uid);
  await uploadAsFriend('First run', 40);
  await app.openTab('Friends');
  await signIn(app, rider.email);
  await expect(app.getText('First run')).toBeVisible();
  return { uploadAsFriend };
}

test('an upload appears on an open leaderboard, also after a reconnect', async ({
  app,
  apiProxy,
}) => {
  const { uploadAsFriend } = await signInWithFriend(app, 'Live leaderboard');
  await app.getText('First run').click();
  await app.getText('Live leaderboard').click();
  const firstRow = app.getControl('button', /^Rank 1 /);
  await expect(firstRow).toContainText('40.0');

  await uploadAsFriend('Second run', 50);
  await expect(firstRow).toContainText('50.0');

  apiProxy.stop();
  await uploadAsFriend('Run while disconnected', 60);
  await apiProxy.start();
  await expect(firstRow).toContainText('60.0');

  await uploadAsFriend('Run after the reconnect', 70);
  await expect(firstRow).toContainText('70.0');
});

test('an upload appears in the open feed, also after a reconnect', async ({ app, apiProxy }) => {
  const { uploadAsFriend } = await signInWithFriend(app, 'Live feed');

  await uploadAsFriend('Second run', 50);
  await expect(app.getText('Second run')).toBeVisible();

  apiProxy.stop();
  await uploadAsFriend('Run while disconnected', 60);
  await apiProxy.start();
  await expect(app.getText('Run while disconnected')).toBeVisible();

  await uploadAsFriend('Run after the reconnect', 70);
  await expect(app.getText('Run after the reconnect')).toBeVisible();
});

test('Spots, a leaderboard, a public run and Friends offer Retry while the server is stopped', async ({
  app,
  apiProxy,
  page,
}) => {
  // A live reconnect would reload the screen before Retry is pressed.
  await page.routeWebSocket('**/live', () => undefined);
  await page.reload();
  await app.pressButton('Settings');
  await signIn(app, 'demo-a@example.com');
  await app.pressButton('Back');

  async function expectRetry(openScreen: () => Promise<void>, expectedText: string | RegExp) {
    apiProxy.stop();
    await openScreen();
    await expect(app.getText('Can’t reach Dropline')).toBeVisible();
    await apiProxy.start();
    await app.pressButton('Retry');
    await expect(app.getText(expectedText).first()).toBeVisible();
  }

  await expectRetry(() => app.openTab('Friends'), 'Top speed');
  await expectRetry(() => app.selectOption('Following'), 'Demo B');
  await app.pressButton('Find riders');
  await expectRetry(() => app.getControl('textbox', 'Display name').fill('demo h'), 'Demo H');
  await app.pressButton('Back');
  await expectRetry(() => app.openTab('Spots'), 'Livigno');
  await expectRetry(() => app.selectOption('World'), 'Whistler');
  await expectRetry(() => app.getText('Whistler').click(), 'Record');
  await expectRetry(() => app.selectOption('Fastest time'), /^\+.* s$/);
  await expectRetry(() => app.pressButton(/^Rank 1 /), 'Compare');
});

test('following a rider from the search fills the feed', async ({ app }) => {
  const rider = await createRider('Follower');
  await app.openTab('Friends');
  await signIn(app, rider.email);

  await app.pressButton('Find your friends');
  await app.getControl('textbox', 'Display name').fill('demo');
  await app.pressButton('Follow Demo C');
  await expect(app.getControl('button', 'Unfollow Demo C')).toBeEnabled();
  await app.pressButton('Back');

  await expect(app.getControl('button', /^Demo C.*Top speed/).first()).toBeVisible();
});

test('reporting a run and blocking its rider empties the feed', async ({ app }) => {
  await signInWithFriend(app, 'Moderation');
  await app.getText('First run').click();

  await app.pressButton('More');
  await app.pressButton('Report run');
  await app.selectOption('Cheating or fake data');
  await app.getControl('textbox', 'Details (optional)').fill('Recorded in a car.');
  await app.pressButton('Send report');
  await expect(app.getText('Report sent. Thank you.')).toBeVisible();

  await app.pressButton('More');
  await app.pressButton('Block rider');
  await app.pressButton('Block');
  await expect(app.getText('No runs from friends yet')).toBeVisible();
});
