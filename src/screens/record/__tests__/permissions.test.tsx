import { act, screen } from '@testing-library/react-native';

import type { AccessScenario } from '../../../../dev/fakes/fakeLocation';
import { advanceTime, pressButton } from '../../../../dev/testing/interactions';
import { mockAppState } from '../../../../dev/testing/mockAppState';
import { createTestApp, renderApp } from '../../../../dev/testing/renderApp';

async function pressArm(scenario: AccessScenario) {
  const { platform, services } = await createTestApp();
  platform.location.store.setState({ scenario });
  await renderApp(services);
  await pressButton('Arm');
  return platform;
}

describe('permission flow', () => {
  it('shows the disclosure between the foreground and the background request', async () => {
    const { location } = await pressArm('always');

    expect(await screen.findByText('Record with your phone in your pocket')).toBeOnTheScreen();
    expect(location.store.getState()).toMatchObject({
      wasForegroundRequested: true,
      wasBackgroundRequested: false,
    });
  });

  it('does not start location updates when the disclosure is dismissed', async () => {
    const { location } = await pressArm('always');

    await pressButton('Not now');

    expect(location.store.getState()).toMatchObject({
      wasBackgroundRequested: false,
      isUpdating: false,
    });
  });

  it.each([
    ['denied', 'Dropline can’t see your location'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
  ] as const)('disables Arm with a banner for scenario %s', async (scenario, expectedTitle) => {
    await pressArm(scenario);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
  });

  it('disables Arm with a banner when the background permission is refused', async () => {
    await pressArm('whileUsing');

    await pressButton('Continue');

    expect(await screen.findByText('Background location is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arm' })).toBeDisabled();
  });

  it.each([
    ['denied', 'app'],
    ['servicesOff', 'location'],
  ] as const)('links scenario %s to the %s settings', async (scenario, page) => {
    const platform = await pressArm(scenario);

    await pressButton('Open system settings');

    expect(platform.getEvents('openSettings')).toEqual([{ type: 'openSettings', page }]);
  });

  it('enables Arm on return to the foreground once access is granted', async () => {
    const setAppState = mockAppState();
    const { location } = await pressArm('denied');

    act(() => setAppState('background'));
    location.store.setState({ scenario: 'always' });
    act(() => setAppState('active'));
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Arm' })).toBeEnabled();
  });

  it('shows an error when location updates fail to start', async () => {
    const { location } = await pressArm('always');
    jest.spyOn(location, 'startUpdates').mockRejectedValue(new Error('Service refused'));

    await pressButton('Continue');

    expect(await screen.findByText(/^Couldn’t start GPS/)).toBeOnTheScreen();
  });
});
