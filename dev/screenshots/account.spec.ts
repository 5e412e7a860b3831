import { expect, test } from './fixtures';
import { holdRequests } from './serverResponses';
import {
  createEmailAddress,
  createRider,
  submitEmail,
  uploadRun,
} from '../../e2e/support/accounts';
import { createDemoRuns } from '../demoRuns';
import { signInWithoutToast } from './signInWithoutToast';

const LONG_NAME = 'Demo rider with a lengthy name';

test('Sign-in', async ({ app, captureScreen }) => {
  await app.pressButton('Settings');
  await app.pressButton(/^Sign in/);
  await captureScreen('sign-in-email');
  await app.pressButton('Offline');
  await app.getControl('textbox', 'Email address').fill('demo@example.com');
  await app.pressButton('Send code');
  await captureScreen('sign-in-offline');
  await app.pressButton('Online');

  const code = await submitEmail(app, createEmailAddress());
  const codeField = app.getControl('textbox', 'Sign-in code');
  await codeField.fill('307');
  await captureScreen('sign-in-code');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(app.getText(/^That code isn.t right/)).toBeVisible();
  await captureScreen('sign-in-code-wrong');

  await codeField.fill(code);
  await expect(app.getControl('textbox', 'Display name')).toBeVisible();
  await captureScreen('sign-in-display-name');
  await app.pressButton('Back');
  await captureScreen('account-no-display-name');
});

test('account settings and lists', async ({ app, page, captureScreen }) => {
  const { api, email } = await createRider(LONG_NAME);
  await app.pressButton('Settings');
  await signInWithoutToast(app, email);
  await captureScreen('account');
  await app.pressButton('Delete account');
  await captureScreen('account-delete');
  await app.pressButton('Cancel');

  const titlesByName = { 'my-uploads': 'My uploads', 'blocked-riders': 'Blocked riders' };
  for (const [name, title] of Object.entries(titlesByName)) {
    await app.pressButton('Offline');
    await app.pressButton(title);
    await captureScreen(`${name}-offline`);
    const failRequests = await holdRequests(page);
    await app.pressButton('Online');
    await captureScreen(`${name}-loading`);
    await failRequests();
    await captureScreen(`${name}-error`);
    await app.pressButton('Retry');
    await expect(app.getText(/^No (uploads|blocked)/)).toBeVisible();
    await captureScreen(`${name}-empty`);
    await app.pressButton('Back');
  }

  for (const { name, spotName, points } of createDemoRuns(Date.now()).reverse()) {
    await uploadRun(api, { name, spotName, points });
  }
  for (const { uid } of (await api.searchRiders('Demo', { limit: 3 })).items) {
    await api.blockRider(uid);
  }
  await app.relaunchApp();
  await app.pressButton('Settings');
  for (const [name, title] of Object.entries(titlesByName)) {
    await app.pressButton(title);
    await expect(app.getControl('button', /^(Remove|Unblock) /).first()).toBeVisible();
    await captureScreen(name);
    await app.pressButton('Back');
  }

  await app.pressButton('My uploads');
  await api.deleteAccount();
  await app.pressButton('Offline');
  await app.pressButton('Online');
  await expect(app.getControl('button', 'Sign in')).toBeVisible();
  await captureScreen('my-uploads-signed-out');
});

test('Feedback', async ({ app, captureScreen }) => {
  await app.pressButton('Settings');
  await app.pressButton('Send Feedback');
  await captureScreen('feedback');
  await app.getControl('textbox', 'Your message').fill('Could Stats show a total for each sport?');
  await app.pressButton('Offline');
  await app.pressButton('Send');
  await captureScreen('feedback-offline');
  await app.pressButton('Online');
  await app.pressButton('Send');
  await expect(app.getText('Thank you')).toBeVisible();
  await captureScreen('feedback-sent');
});
