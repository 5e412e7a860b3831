import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../dev/testing/interactions';
import { createSocialApp, renderTab } from '../../../../dev/testing/socialApp';

async function renderRunReport() {
  const app = await createSocialApp();
  const { run } = app.server.addRun(app.uids.friend);
  await renderTab(app, 'Friends');
  await pressButton('Morning run');
  await pressButton('More');
  await pressButton('Report run');
  return { ...app, run };
}

async function fillReport(details: string) {
  await pressControl('radio', 'Cheating or fake data');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), details);
}

it('sends the reason and details for a run', async () => {
  const { server, uids, run } = await renderRunReport();
  await fillReport(' Recorded in a car. ');

  await pressButton('Send report');

  expect(server.state.reports).toEqual([
    {
      riderUid: uids.friend,
      runId: run.remoteId,
      reason: 'cheating',
      details: 'Recorded in a car.',
    },
  ]);
});

it('sends a report about a rider without a run or details', async () => {
  const app = await createSocialApp();
  await renderTab(app, 'Friends');
  await pressControl('radio', 'Following');
  await pressButton('Report or block Friend');
  await pressButton('Report rider');
  await pressControl('radio', 'Offensive name or text');

  await pressButton('Send report');

  expect(app.server.state.reports).toEqual([
    { riderUid: app.uids.friend, reason: 'offensive', details: null },
  ]);
});

it('confirms a sent report and returns to the run', async () => {
  await renderRunReport();
  await fillReport('Recorded in a car.');

  await pressButton('Send report');

  expect(await screen.findByRole('button', { name: 'Compare' })).toBeOnTheScreen();
  expect(screen.getByText('Report sent. Thank you.')).toBeOnTheScreen();
});

it('requires a reason', async () => {
  const { server } = await renderRunReport();

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  expect(server.state.reports).toEqual([]);
});

it('rejects details of more than 2,000 characters', async () => {
  const { server } = await renderRunReport();
  await fillReport('a'.repeat(2001));

  await pressButton('Send report');

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(server.state.reports).toEqual([]);
});

it('shows a failure and keeps the details', async () => {
  const { server } = await renderRunReport();
  server.setFailure('unreachable', ['sendReport']);
  await fillReport('Recorded in a car.');

  await pressButton('Send report');

  expect(await screen.findByText(/^Couldn’t send your report/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Recorded in a car.')).toBeOnTheScreen();
});

it('offers sign-in and keeps the details when the session has expired', async () => {
  const { server, uids } = await renderRunReport();
  server.revokeTokens(uids.me);
  await fillReport('Recorded in a car.');

  await pressButton('Send report');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Recorded in a car.')).toBeOnTheScreen();
});

it('asks before Back discards typed details', async () => {
  await renderRunReport();
  await fillReport('Recorded in a car.');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Compare' })).toBeOnTheScreen();
});
