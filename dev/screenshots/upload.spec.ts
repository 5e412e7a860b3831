import { expect, test } from './fixtures';
import { holdRequests } from './serverResponses';
import { signInWithoutToast } from './signInWithoutToast';
import { createRider } from '../../e2e/support/accounts';

test('upload states of Run Detail', async ({ app, page, captureScreen }) => {
  async function captureActions(name: string) {
    await app.getControl('button', 'Share Screenshot').hover();
    await page.mouse.wheel(0, 500);
    await page.mouse.move(0, 0);
    await captureScreen(name);
  }

  const { api, email } = await createRider('Demo uploader');
  await app.pressButton('Add demo runs');
  await app.openRunDetail('Demo morning run');
  await captureActions('upload-signed-out');
  await signInWithoutToast(app, email);
  await captureActions('upload');
  await app.pressButton('Upload');
  await captureScreen('upload-privacy');

  const failRequests = await holdRequests(page);
  await app.pressButton('Upload run');
  await captureActions('upload-progress');
  await failRequests();
  await captureActions('upload-error');
  await app.pressButton('Offline');
  await app.pressButton('Retry');
  await captureActions('upload-queued');

  await app.pressButton('Online');
  await expect(app.getText(/^#\d+ of \d+$/)).toBeVisible();
  await captureActions('upload-public');
  await app.pressButton('More');
  await app.pressButton('Delete run');
  await captureScreen('upload-delete');
  await app.pressButton('Cancel');

  await app.pressButton('Offline');
  await app.relaunchApp();
  await app.openRunDetail('Demo morning run');
  await captureActions('upload-public-offline');
  await api.deleteAccount();
});
