import { expect, test } from './fixtures';
import { signInWithoutToast } from './signInWithoutToast';
import { createRider, uploadRun } from '../../e2e/support/accounts';
import { createMountainCourse } from '../simulator/mountainCourse';
import { simulateTrackPoints } from '../simulator/ride';

test('Spots', async ({ app, captureScreen }) => {
  await app.openTab('Spots');
  await captureScreen('spots-signed-out');
  await signInWithoutToast(app, 'demo-d@example.com');
  await expect(app.getText('Showing spots in Italy')).toBeVisible();
  await captureScreen('spots-country');
  await app.pressButton('Use my location');
  await expect(app.getText('St. Moritz')).toBeVisible();
  await captureScreen('spots-near');
  await app.selectOption('World');
  await app.pressButton('Queenstown on the map');
  await captureScreen('spots-world');

  await app.getText('Bormio').click();
  await expect(app.getText('Record')).toBeVisible();
  await captureScreen('spot-speed');
  await app.getControl('checkbox', 'Best per rider').click();
  await app.selectOption('Fastest time');
  await expect(app.getText('Record')).toBeVisible();
  await captureScreen('spot-time');
  await app.pressButton('Show map');
  await app.getText(/^Ride within your limits/).scrollIntoViewIfNeeded();
  await captureScreen('spot-map');
  await app.pressButton('Hide map');

  await app
    .getControl('button', /^Rank \d+ · You/)
    .first()
    .click();
  await app.getControl('button', 'Remove upload').scrollIntoViewIfNeeded();
  await captureScreen('public-run-own');
  await app.pressButton('Back');
  await app.pressButton('All sports');
  await captureScreen('spot-sports');
  await app.selectOption('Ski');
  await expect(app.getText('No runs match these filters')).toBeVisible();
  await captureScreen('spot-empty');
});

test('Friends', async ({ app, captureScreen }) => {
  await app.openTab('Friends');
  await captureScreen('friends-signed-out');
  await signInWithoutToast(app, 'demo-a@example.com');
  const firstRun = app.getControl('button', /Top speed/).first();
  await expect(firstRun).toBeVisible();
  await captureScreen('feed');

  await firstRun.click();
  await expect(app.getControl('button', 'Compare')).toBeVisible();
  await captureScreen('public-run');
  await app.pressButton('More');
  await captureScreen('public-run-menu');
  await app.pressButton('Block rider');
  await captureScreen('public-run-block');
  await app.pressButton('Cancel');
  await app.pressButton('Back');

  await app.selectOption('Following');
  await expect(app.getText('Demo B')).toBeVisible();
  await captureScreen('following');
  await app.pressButton('Find riders');
  await captureScreen('search');
  await app.getControl('textbox', 'Display name').fill('Nobody');
  await expect(app.getText('No riders found')).toBeVisible();
  await captureScreen('search-empty');
  await app.getControl('textbox', 'Display name').fill('Demo');
  await app.pressButton('Report or block Demo B');
  await app.pressButton('Report rider');
  await app.selectOption('Offensive name or text');
  await captureScreen('report');
  await app.pressButton('Offline');
  await app.pressButton('Send report');
  await expect(app.getText(/^Couldn’t send your report/)).toBeVisible();
  await captureScreen('report-offline');
});

test('empty Spots and Friends', async ({ app, page, captureScreen }) => {
  await page.route('**/spots?*', (route) =>
    route.fulfill({ json: { items: [], nextOffset: null } }),
  );
  await app.openTab('Spots');
  await signInWithoutToast(app, 'demo-h@example.com');
  await app.pressButton('Use my location');
  await expect(app.getText('No spots near you yet')).toBeVisible();
  await captureScreen('spots-empty');
  await app.openTab('Friends');
  await expect(app.getText('No runs from friends yet')).toBeVisible();
  await captureScreen('feed-empty');
  await app.selectOption('Following');
  await expect(app.getText('You don’t follow anyone yet')).toBeVisible();
  await captureScreen('following-empty');
});

test('Spots and Friends with long content', async ({ app, page, captureScreen }) => {
  const spotName = 'Demo pass with a name that goes on for all sixty characters';
  const name = 'Demo run with a name that also goes on for sixty characters';
  const course = createMountainCourse({ start: { lat: 43.72, lng: 18.27 }, lengthM: 4000 });
  const rider = await createRider('Demo rider with a lengthy name');
  const friend = await createRider('Demo_friend_without_any_spaces');
  await rider.api.followRider(friend.uid);
  const { run: ownRun } = await uploadRun(rider.api, {
    spotName,
    points: simulateTrackPoints(course, { pace: 0.4 }),
  });
  for (let seed = 1; seed <= 55; seed += 1) {
    const points = simulateTrackPoints(course, { seed, pace: 1.6 });
    await uploadRun(friend.api, { name, spotName, points, sport: 'mountain_bike' });
  }

  await app.openTab('Friends');
  await signInWithoutToast(app, rider.email);
  await expect(app.getText(name).first()).toBeVisible();
  await captureScreen('feed-long');
  await app.pressButton('Find riders');
  await app.getControl('textbox', 'Display name').fill('Demo');
  await app.getText(friend.displayName).scrollIntoViewIfNeeded();
  await captureScreen('search-long');
  await app.pressButton('Back');

  await app.openTab('Spots');
  await app.selectOption('World');
  await expect(app.getText(spotName)).toBeVisible();
  await captureScreen('spots-long');
  await app.getText(spotName).click();
  await expect(app.getControl('group', 'Your best')).toBeVisible();
  await captureScreen('spot-long');
  await app.getControl('button', /^Rank 1 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText(/^Ride within your limits/)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await expect(app.getControl('group', 'Your best')).toBeHidden();
  await captureScreen('spot-long-end');
  await app.pressButton(/^Rank 55 /);
  await app.getText(spotName).scrollIntoViewIfNeeded();
  await captureScreen('public-run-long');

  await friend.api.deleteAccount();
  await rider.api.deleteRun(ownRun.remoteId);
  await app.pressButton(`Unfollow ${friend.displayName}`);
  await expect(app.getText('This run is no longer available')).toBeVisible();
  await captureScreen('public-run-gone');
  await app.pressButton('Done');
  await expect(app.getText('This spot is gone')).toBeVisible();
  await captureScreen('spot-gone');
  await rider.api.deleteAccount();
});
