import { expect, test } from './support/fixtures';
import { FAKE_SIGN_IN_CODE } from '../dev/fakeServer/accounts';

test.use({ previewParameters: { fakeApi: '' } });

test('the fakeApi parameter runs the preview on the in-memory server', async ({ app }) => {
  await app.openTab('Spots');
  await app.pressButton('Sign in');
  await app.getControl('textbox', 'Email address').fill('demo-a@example.com');
  await app.pressButton('Send code');

  await app.getControl('textbox', 'Sign-in code').fill(FAKE_SIGN_IN_CODE);

  await expect(app.getText('Bormio')).toBeVisible();
});
