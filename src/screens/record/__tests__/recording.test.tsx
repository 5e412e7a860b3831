import { act, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from '../../../../dev/testing/interactions';
import { mockAppState } from '../../../../dev/testing/mockAppState';
import { renderArmedApp } from '../../../../dev/testing/recordScreen';
import { renderApp } from '../../../../dev/testing/renderApp';
import { rideFor, standFor } from '../../../../dev/testing/trackPhases';
import { createServices } from '../../../services/services';

describe('Auto Stop', () => {
  it('starts the timer at the first movement (acceptance check 1)', async () => {
    const { deliverPhases } = await renderArmedApp();

    await deliverPhases(standFor(20), { speedKmh: 15, durationS: 7 });

    expect(screen.getByText('Recording')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time 0:07')).toBeOnTheScreen();
  });

  it('opens Run Detail after a 6 s stop (acceptance check 2)', async () => {
    const { deliverPhases } = await renderArmedApp();

    await deliverPhases(rideFor(30), standFor(6));

    expect(await screen.findByRole('button', { name: 'Share Screenshot' })).toBeOnTheScreen();
  });

  it('defers Run Detail until the app is active', async () => {
    const setAppState = mockAppState();
    const { deliverPhases } = await renderArmedApp();
    act(() => setAppState('background'));
    await deliverPhases(rideFor(30), standFor(6));
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

    act(() => setAppState('active'));

    expect(await screen.findByRole('button', { name: 'Share Screenshot' })).toBeOnTheScreen();
  });

  it('shows a toast for a run under 20 m', async () => {
    const { deliverPhases } = await renderArmedApp();

    await deliverPhases(standFor(2), { speedKmh: 12, durationS: 3 }, standFor(6));

    expect(screen.getByText('Run too short, not saved.')).toBeOnTheScreen();
  });
});

describe('Manual Stop', () => {
  it('shows Paused after a 6 s stop (acceptance check 3)', async () => {
    const { deliverPhases } = await renderArmedApp('manual');

    await deliverPhases(rideFor(30), standFor(6));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('opens Run Detail on Finish (acceptance check 3)', async () => {
    const { deliverPhases } = await renderArmedApp('manual');
    await deliverPhases(rideFor(30), standFor(6), rideFor(30));

    await pressButton('Finish');

    expect(await screen.findByRole('button', { name: 'Share Screenshot' })).toBeOnTheScreen();
  });

  it('stays selected for the next run', async () => {
    const { deliverPhases } = await renderArmedApp('manual');
    await deliverPhases(rideFor(30));

    await pressButton('Finish');
    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'Manual Stop' })).toBeChecked();
  });

  it('plays haptic feedback on Arm and on Finish', async () => {
    const { deliverPhases, platform } = await renderArmedApp('manual');
    await deliverPhases(rideFor(30));

    await pressButton('Finish');

    expect(platform.getEvents('haptic').map((event) => event.kind)).toEqual(['impact', 'success']);
  });
});

describe('active recording', () => {
  it('warns when no fix arrives for 15 s', async () => {
    await renderArmedApp();

    await advanceTime(17_000);

    expect(screen.getByText(/^No GPS signal/)).toBeOnTheScreen();
  });

  it('warns when accuracyM is too large for the start trigger', async () => {
    const { deliverPhases } = await renderArmedApp();

    await deliverPhases(standFor(2, { accuracyM: 25 }));

    expect(screen.getByText(/^GPS is too weak/)).toBeOnTheScreen();
  });

  it('continues when the Cancel confirmation is dismissed', async () => {
    const { deliverPhases } = await renderArmedApp();
    await deliverPhases(rideFor(30));

    await pressButton('Cancel');
    await pressButton('Keep it');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('saves no run when Cancel is confirmed', async () => {
    const { deliverPhases, services } = await renderArmedApp();
    await deliverPhases(rideFor(30));

    await pressButton('Cancel');
    await pressButton('Discard run');

    expect(screen.getByRole('button', { name: 'Arm' })).toBeOnTheScreen();
    expect(services.repositories.runs.getStats().runCount).toBe(0);
  });

  it('closes the Cancel confirmation when the run is saved behind it', async () => {
    const { deliverPhases } = await renderArmedApp();
    await deliverPhases(rideFor(30));
    await pressButton('Cancel');

    await deliverPhases(standFor(6));

    expect(screen.queryByText('Discard this run?')).toBeNull();
  });

  it('keeps the screen awake only while the live panel is visible', async () => {
    const { deliverPhases, platform } = await renderArmedApp();
    await deliverPhases(rideFor(30));

    await openTab('Runs');

    expect(platform.getEvents('keepAwake').map((event) => event.isActive)).toEqual([true, false]);
  });

  it('returns to the live panel from the banner on another tab', async () => {
    const { deliverPhases } = await renderArmedApp();
    await deliverPhases(rideFor(30));
    await openTab('Stats');

    await pressButton('Recording your run');

    expect(screen.getByRole('tab', { name: 'Record' })).toBeSelected();
  });

  it('saves the run on Retry after its final write failed', async () => {
    const { deliverPhases, database } = await renderArmedApp();
    await deliverPhases(rideFor(30));
    database.setWriteFailure(true);
    await deliverPhases(rideFor(20), standFor(6));
    database.setWriteFailure(false);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Distance 0.50 km')).toBeOnTheScreen();
  });

  it('saves an interrupted run through Resume review', async () => {
    const { deliverPhases, platform } = await renderArmedApp();
    await deliverPhases(rideFor(30));
    screen.unmount();
    jest.setSystemTime(Date.now() + 600_000);
    await renderApp(createServices(platform));
    await advanceTime(3000);

    await pressButton('Resume review');

    expect(await screen.findByLabelText('Distance 0.30 km')).toBeOnTheScreen();
  });
});
