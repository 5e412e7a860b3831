import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../../dev/testing/interactions';
import type { TestApp } from '../../../../dev/testing/renderApp';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';

let app: TestApp;

beforeEach(async () => {
  app = await renderAppWithRuns();
  await pressButton('Settings');
  await pressButton('Send Feedback');
});

async function enterMessage(message: string) {
  fireEvent.changeText(await screen.findByLabelText('Your message'), message);
}

async function sendMessage(message: string) {
  await enterMessage(message);
  await pressButton('Send');
}

async function reopenForm() {
  await pressButton('Back');
  await advanceTime(1000);
  await pressButton('Send Feedback');
  return screen.findByLabelText('Your message');
}

it('posts the message with the app version', async () => {
  await sendMessage(' Great app ');

  expect(app.server.state.feedback).toEqual([
    { message: 'Great app', appVersion: app.platform.device.appVersion },
  ]);
});

it.each([null, 'unreachable'] as const)('opens the composer after failure %s', async (code) => {
  app.server.setFailure(code);

  await sendMessage('Great app');

  expect(app.platform.getEvents('mail')).toMatchObject([
    { body: `Great app\n\nDropline ${app.platform.device.appVersion}` },
  ]);
});

it('confirms delivery even when the composer fails', async () => {
  jest.spyOn(app.platform.mail, 'composeSupportMail').mockRejectedValue(new Error('No mail app'));

  await sendMessage('Great app');

  expect(await screen.findByText('Your feedback reached us.')).toBeOnTheScreen();
});

it('keeps the draft when the rider leaves', async () => {
  await enterMessage('Half a thought');

  expect(await reopenForm()).toHaveDisplayValue('Half a thought');
});

it('keeps the draft when the post fails', async () => {
  app.server.setFailure('unreachable');

  await sendMessage('Great app');

  expect(await screen.findByText('Not sent. Your message is kept here.')).toBeOnTheScreen();
  expect(await reopenForm()).toHaveDisplayValue('Great app');
});

it('clears the draft when the post succeeds', async () => {
  await sendMessage('Great app');

  expect(await reopenForm()).toHaveDisplayValue('');
});

it.each([
  ['Write a message first.', '  '],
  ['That’s 2,001 characters. Use 2,000 at most.', 'a'.repeat(2001)],
])('shows "%s" and sends nothing', async (expectedMessage, text) => {
  await sendMessage(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.platform.getEvents('mail')).toEqual([]);
});
