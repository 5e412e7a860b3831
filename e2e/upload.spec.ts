import { createEmailAddress, createRider, signIn } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { DEFAULT_START } from '../dev/simulator/course';

const PRIVACY_MESSAGE = 'Your route and display name will be visible to everyone.';

async function confirmFirstUpload(app: AppDriver) {
  await app.pressButton('Upload');
  await expect(app.getText(PRIVACY_MESSAGE)).toBeVisible();
  await app.pressButton('Upload run');
}

async function openRunAsNewRider(app: AppDriver) {
  const rider = await createRider('Uploader');
  await app.pressButton('Add demo runs');
  await app.openRunDetail('Demo morning run');
  await signIn(app, rider.email);
  return rider;
}

async function listBormioSpeedsKmh() {
  const { api } = await createRider('Observer');
  const spots = await api.listSpots({ scope: 'near', ...DEFAULT_START });
  const { items } = await api.getLeaderboard(spots.items[0].id, { by: 'speed', limit: 100 });
  return items.map(({ value }) => value * 3.6);
}

test('an upload is ranked at its city under Near me (acceptance check 9)', async ({
  app,
  page,
}) => {
  const otherSpeedsKmh = await listBormioSpeedsKmh();
  await app.recordRun();
  const topSpeedLabel = await page.getByLabel(/^Top speed \d/).getAttribute('aria-label');
  const topSpeedKmh = Number(topSpeedLabel?.split(' ')[2]);
  const expectedRank = otherSpeedsKmh.filter((speedKmh) => speedKmh > topSpeedKmh).length + 1;
  const expectedRunCount = otherSpeedsKmh.length + 1;

  await signIn(app, createEmailAddress(), 'New Rider');
  await confirmFirstUpload(app);

  await expect(app.getText(`#${expectedRank} of ${expectedRunCount}`)).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Spots');
  await expect(app.getControl('radio', 'Near me')).toBeChecked();
  await app.pressButton(new RegExp(`^Bormio.*${expectedRunCount} runs`));
  await expect(app.getControl('button', /^Rank \d+ · You/).first()).toHaveAccessibleName(
    new RegExp(`^Rank ${expectedRank} · You · ${topSpeedKmh.toFixed(1)} km/h`),
  );
});

test('an offline upload is sent after a relaunch (acceptance check 10)', async ({ app, page }) => {
  const { api } = await openRunAsNewRider(app);
  await app.pressButton('Offline');

  await confirmFirstUpload(app);
  await expect(app.getText('Queued, will upload when online.')).toBeVisible();

  // The retry on reconnect fails too, so that only the relaunch can send the run.
  await page.route(`${API_URL}/runs`, (route) => route.abort(), { times: 1 });
  const failedRetry = page.waitForEvent('requestfailed');
  await app.pressButton('Online');
  await failedRetry;
  expect((await api.listUploads()).items).toEqual([]);
  await app.relaunchApp();

  await app.openTab('Runs');
  await expect(app.getText('Public')).toBeVisible();
  expect((await api.listUploads()).items).toMatchObject([{ name: 'Demo morning run' }]);
});

test('a kill after the server stored the run gives one public run', async ({ app, page }) => {
  const { api } = await openRunAsNewRider(app);
  const countUploads = async () => (await api.listUploads()).items.length;
  // Holds the response in the browser. `page.route` cannot forward a request with a file part.
  const interception = await page.context().newCDPSession(page);
  await interception.send('Fetch.enable', {
    patterns: [{ urlPattern: `${API_URL}/runs`, requestStage: 'Response' }],
  });
  interception.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') void interception.send('Fetch.continueRequest', { requestId });
  });
  await confirmFirstUpload(app);
  await expect.poll(countUploads).toBe(1);
  await expect(app.getText('Uploading…')).toBeVisible();

  await app.relaunchApp();
  await interception.send('Fetch.disable');

  await app.openTab('Runs');
  await expect(app.getText('Public')).toBeVisible();
  expect(await countUploads()).toBe(1);
});

test('deleting the account removes its upload and keeps the local run', async ({ app }) => {
  const { api } = await openRunAsNewRider(app);
  const observer = await createRider('Observer');
  await confirmFirstUpload(app);
  await expect(app.getText('Public')).toBeVisible();
  const [{ remoteId }] = (await api.listUploads()).items;

  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await expect(app.getText('Your account was deleted.')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getText('Demo morning run')).toBeVisible();
  await expect(app.getText('Public')).toBeHidden();
  await expect(observer.api.getRun(remoteId)).rejects.toMatchObject({ code: 'not_found' });
});
