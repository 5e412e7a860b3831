import { createRider, signIn } from './support/accounts';
import { test } from './support/apiProxy';
import { expect } from './support/fixtures';

test('a signed-in rider keeps every local feature while the server is stopped', async ({
  app,
  apiProxy,
}) => {
  const rider = await createRider('Offline Rider');
  await app.pressButton('Settings');
  await signIn(app, rider.email);
  apiProxy.stop();
  await app.relaunchApp();
  await app.pressButton('Add demo runs');

  await app.recordRun();
  await app.pressButton('Share Screenshot');
  await expect(app.getControl('img', 'run.png')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Compare');
  await app.getText('Demo first try').click();
  await expect(app.getText(/^You were .* faster$/)).toBeVisible();

  await app.relaunchApp();
  await app.openTab('Stats');
  await expect(app.page.getByLabel('Runs 7')).toBeVisible();
  await app.pressButton('Settings');
  await expect(app.getText('Offline Rider')).toBeVisible();
});
