import { act, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from '../../../dev/testing/interactions';
import { mockAppState } from '../../../dev/testing/mockAppState';
import { createTestApp, renderApp } from '../../../dev/testing/renderApp';
import { createSocialApp, renderSpot, renderTab } from '../../../dev/testing/socialApp';

it('opens no connection while signed out', async () => {
  const { services } = await createTestApp();
  const connectLive = jest.spyOn(services.api, 'connectLive');

  await renderApp(services);

  expect(connectLive).not.toHaveBeenCalled();
});

it('closes the connection in the background', async () => {
  const setAppState = mockAppState();
  const app = await createSocialApp();
  await renderTab(app, 'Friends');
  expect(app.server.state.subscribers.size).toBe(1);

  act(() => setAppState('background'));
  await advanceTime(60_000);

  expect(app.server.state.subscribers.size).toBe(0);
});

it('stops reconnecting when the token is revoked', async () => {
  const app = await createSocialApp();
  await renderTab(app, 'Friends');
  const connectLive = jest.spyOn(app.services.api, 'connectLive');

  app.server.revokeTokens(app.uids.me);
  app.server.dropLiveConnections();
  await advanceTime(1000);
  await advanceTime(60_000);

  expect(connectLive).toHaveBeenCalledTimes(1);
});

it('adds an upload to the open feed', async () => {
  const app = await createSocialApp();
  await renderTab(app, 'Friends');

  app.server.addRun(app.uids.friend, { name: 'Live run' });

  expect(await screen.findByText('Live run')).toBeOnTheScreen();
});

it('adds an upload that arrives during the first feed request', async () => {
  const app = await createSocialApp();
  await renderTab(app, 'Runs');
  app.server.setDelay(500);
  await openTab('Friends');

  app.server.addRun(app.uids.friend, { name: 'Live run' });
  await advanceTime(500);

  expect(await screen.findByText('Live run')).toBeOnTheScreen();
});

it('refetches the feed on return from the background', async () => {
  const setAppState = mockAppState();
  const app = await createSocialApp();
  await renderTab(app, 'Friends');
  act(() => setAppState('background'));
  app.server.addRun(app.uids.friend, { name: 'Missed run' });

  act(() => setAppState('active'));

  expect(await screen.findByText('Missed run')).toBeOnTheScreen();
});

it('refetches the open leaderboard after a reconnect', async () => {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend);
  await renderSpot(app);
  await screen.findByText('Friend');

  app.server.dropLiveConnections();
  app.server.addRun(app.uids.stranger);
  await advanceTime(1000);

  expect(await screen.findByText('Stranger')).toBeOnTheScreen();
});

it('unsubscribes from a spot when its page closes', async () => {
  const app = await createSocialApp();
  const { spot } = app.server.addRun(app.uids.friend);
  await renderSpot(app);
  const [subscriber] = app.server.state.subscribers;
  expect(subscriber.spotIds).toEqual([spot.id]);

  await pressButton('Back');

  expect(subscriber.spotIds).toEqual([]);
});
