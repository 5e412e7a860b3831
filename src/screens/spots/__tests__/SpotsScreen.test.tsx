import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../dev/testing/interactions';
import { createTestApp } from '../../../../dev/testing/renderApp';
import { createSocialApp, layOutMap, renderTab } from '../../../../dev/testing/socialApp';
import { buildSteadyTrack } from '../../../../dev/testing/steadyTrack';

const WHISTLER = { lat: 50.1049, lng: -122.9512 };

async function createAppWithSpots() {
  const app = await createSocialApp();
  app.server.addRun(app.uids.friend);
  app.server.addRun(app.uids.stranger);
  app.server.addRun(app.uids.friend, {
    spotName: 'Whistler',
    points: buildSteadyTrack(40, { start: WHISTLER }),
  });
  return app;
}

it('offers sign-in to a signed-out rider', async () => {
  await renderTab(await createTestApp(), 'Spots');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('lists every spot with its run count under World', async () => {
  await renderTab(await createAppWithSpots(), 'Spots');

  await pressControl('radio', 'World');

  expect(await screen.findByRole('button', { name: 'Bormio' })).toHaveTextContent(/2runs$/);
  expect(screen.getByRole('button', { name: 'Whistler' })).toHaveTextContent(/1run$/);
});

it('opens a spot from its map marker', async () => {
  await renderTab(await createAppWithSpots(), 'Spots');
  await screen.findByRole('button', { name: 'Bormio' });
  layOutMap();

  await pressButton('Bormio on the map');
  await pressButton('Open Bormio');

  expect(await screen.findByRole('heading', { name: 'Bormio' })).toBeOnTheScreen();
});

describe('Near me', () => {
  it('requests no permission when it opens', async () => {
    const app = await createAppWithSpots();

    await renderTab(app, 'Spots');
    await screen.findByRole('button', { name: 'Use my location' });

    expect(app.platform.location.store.getState().wasForegroundRequested).toBe(false);
  });

  it('falls back to the country of the locale with a banner', async () => {
    await renderTab(await createAppWithSpots(), 'Spots');

    expect(await screen.findByText('Showing spots in Italy')).toBeOnTheScreen();
    expect(screen.queryByText('Whistler')).not.toBeOnTheScreen();
  });

  it('falls back to the world when the locale has no country', async () => {
    const app = await createAppWithSpots();
    app.platform.device.countryCode = null;

    await renderTab(app, 'Spots');

    expect(await screen.findByText('Whistler')).toBeOnTheScreen();
    expect(screen.getByText('Showing spots worldwide')).toBeOnTheScreen();
  });

  it('requests only the foreground permission', async () => {
    const app = await createAppWithSpots();
    await renderTab(app, 'Spots');

    await pressButton('Use my location');

    expect(app.platform.location.store.getState()).toMatchObject({
      wasForegroundRequested: true,
      wasBackgroundRequested: false,
    });
  });

  it('lists the spots around the position, rounded to 2 decimals', async () => {
    const app = await createAppWithSpots();
    app.platform.location.store.setState({ coordinate: WHISTLER });
    const listSpots = jest.spyOn(app.services.api, 'listSpots');
    await renderTab(app, 'Spots');

    await pressButton('Use my location');

    expect(await screen.findByText('Whistler')).toBeOnTheScreen();
    expect(listSpots.mock.lastCall).toMatchObject([{ scope: 'near', lat: 50.1, lng: -122.95 }]);
  });

  it.each([
    { scenario: 'denied', page: 'app' },
    { scenario: 'servicesOff', page: 'location' },
  ] as const)('opens the $page settings when location is $scenario', async ({ scenario, page }) => {
    const app = await createAppWithSpots();
    app.platform.location.store.setState({ scenario, wasForegroundRequested: true });
    await renderTab(app, 'Spots');

    await pressButton('Open settings');

    expect(app.platform.getEvents('openSettings')).toMatchObject([{ page }]);
  });

  it('reads the position again after the phone found none', async () => {
    const app = await createAppWithSpots();
    app.platform.location.store.setState({ wasForegroundRequested: true, coordinate: null });
    await renderTab(app, 'Spots');
    await screen.findByText('Your phone couldn’t find its position.');
    app.platform.location.store.setState({ coordinate: WHISTLER });

    await pressButton('Try again');

    expect(await screen.findByText('Whistler')).toBeOnTheScreen();
  });

  it('offers World when no spot is near', async () => {
    const app = await createAppWithSpots();
    const coordinate = { lat: 10, lng: 10 };
    app.platform.location.store.setState({ wasForegroundRequested: true, coordinate });
    await renderTab(app, 'Spots');

    await pressButton('See spots worldwide');

    expect(await screen.findByText('Whistler')).toBeOnTheScreen();
  });
});
