import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import {
  createSocialApp,
  layOutMap,
  renderSpot,
  renderTab,
} from '../../../../dev/testing/socialApp';

async function renderRunOf(owner: 'me' | 'stranger') {
  const app = await createSocialApp();
  app.server.addRun(app.uids[owner]);
  await renderSpot(app);
  await pressButton(/^Rank 1/);
  await screen.findByRole('button', { name: 'Compare' });
  return app;
}

async function blockOwner() {
  await pressButton('More');
  await pressButton('Block rider');
  await pressButton('Block');
}

it('shows the figures and the rank of the run', async () => {
  await renderRunOf('stranger');

  expect(screen.getByLabelText('Top speed 36.0 km/h')).toBeOnTheScreen();
  expect(screen.getByText('#1 of 1 by top speed')).toBeOnTheScreen();
});

it('opens a pin that it computed from the track', async () => {
  await renderRunOf('stranger');
  layOutMap();

  await pressButton('Pin at 0.25 km');

  expect(screen.getByLabelText('Time 0:25')).toBeOnTheScreen();
});

it('opens the Compare picker', async () => {
  await renderRunOf('stranger');

  await pressButton('Compare');

  expect(await screen.findByRole('heading', { name: 'Pick a run to compare' })).toBeOnTheScreen();
});

it('links to the spot of the run', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend);
  await renderTab(app, 'Friends');
  await pressButton('Morning run');

  await pressButton('Bormio');

  expect(await screen.findByRole('heading', { name: 'Bormio' })).toBeOnTheScreen();
});

it('follows the owner without downloading the track again', async () => {
  const { services } = await renderRunOf('stranger');
  const getTrack = jest.spyOn(services.api, 'getTrack');

  await pressButton('Follow Stranger');

  await screen.findByRole('button', { name: 'Unfollow Stranger', disabled: false });
  expect(getTrack).not.toHaveBeenCalled();
});

it('returns to a leaderboard without the owner after Block', async () => {
  await renderRunOf('stranger');

  await blockOwner();

  expect(await screen.findByText('No runs to rank here')).toBeOnTheScreen();
});

it('shows a failed block and stays open', async () => {
  const { server } = await renderRunOf('stranger');
  server.setFailure('unreachable', ['blockRider']);

  await blockOwner();

  expect(await screen.findByText(/^Couldn’t block Stranger\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Compare' })).toBeOnTheScreen();
});

it('offers no follow, report or block on an own run', async () => {
  await renderRunOf('me');

  expect(screen.queryByRole('button', { name: /^(Follow|More)/ })).not.toBeOnTheScreen();
});

it('offers no removal on the run of another rider', async () => {
  await renderRunOf('stranger');

  expect(screen.queryByRole('button', { name: 'Remove upload' })).not.toBeOnTheScreen();
});

it('removes an own run from the server', async () => {
  const { server } = await renderRunOf('me');

  await pressButton('Remove upload');
  await pressButton('Remove');

  expect(server.state.runs.size).toBe(0);
});

it('shows the not-found state for a removed run', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend);
  await renderTab(app, 'Friends');
  await screen.findByText('Morning run');
  app.server.state.runs.clear();

  await pressButton('Morning run');

  expect(await screen.findByText('This run is no longer available')).toBeOnTheScreen();
});

it('loads a failed track on Retry', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend);
  app.server.setFailure('timeout', ['getTrack']);
  await renderTab(app, 'Friends');
  await pressButton('Morning run');
  app.server.setFailure(null);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Compare' })).toBeOnTheScreen();
});
