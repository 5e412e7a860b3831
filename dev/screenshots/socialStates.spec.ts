import { expect, test } from './fixtures';
import { holdRequests } from './serverResponses';
import { signInWithoutToast } from './signInWithoutToast';
import type { AppDriver } from '../../e2e/support/appDriver';
import { API_URL } from '../../e2e/support/environment';

const UNAUTHORIZED = {
  status: 401,
  json: { code: 'unauthorized', message: 'Sign in again.', field: null },
};

/** Each step starts on the loaded screen of the step before it. */
const STEPS: Record<string, (app: AppDriver) => Promise<void>> = {
  feed: (app) => app.openTab('Friends'),
  following: (app) => app.selectOption('Following'),
  async search(app) {
    await app.pressButton('Find riders');
    await app.getControl('textbox', 'Display name').fill('Demo');
  },
  async spots(app) {
    await app.pressButton('Back');
    await app.openTab('Spots');
  },
  spot: (app) => app.getText('Bormio').click(),
  leaderboard: (app) => app.selectOption('Fastest time'),
  'public-run': (app) => app.pressButton(/^Rank 1 /),
};

test('offline, error and loading states of Spots and Friends', async ({
  app,
  page,
  captureScreen,
}) => {
  await app.pressButton('Settings');
  await signInWithoutToast(app, 'demo-a@example.com');
  await app.pressButton('Back');

  for (const [name, openScreen] of Object.entries(STEPS)) {
    await app.pressButton('Offline');
    await openScreen(app);
    await expect(app.getText('You’re offline')).toBeVisible();
    await captureScreen(`${name}-offline`);

    const failRequests = await holdRequests(page);
    await app.pressButton('Online');
    await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
    await captureScreen(`${name}-loading`);

    await failRequests();
    await expect(app.getText('Couldn’t load this')).toBeVisible();
    await captureScreen(`${name}-error`);

    await app.pressButton('Retry');
    await expect(app.getText('Couldn’t load this')).toBeHidden();
    await expect(app.getControl('progressbar', 'Loading')).toBeHidden();
  }

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.pressButton('Back');
  await expect(app.getControl('button', 'Retry')).toBeVisible();
  await captureScreen('leaderboard-refresh-failed');

  await page.route(`${API_URL}/**`, (route) => route.fulfill(UNAUTHORIZED));
  await app.pressButton(/^Rank 2 /);
  await expect(app.getText('Sign in to see this run')).toBeVisible();
  await expect(app.getText(/^You’ve been signed out/)).toBeVisible();
  await expect(app.getText(/^You’ve been signed out/)).toBeHidden();
  await captureScreen('public-run-signed-out');
  await app.pressButton('Back');
  await captureScreen('spot-signed-out');
});
