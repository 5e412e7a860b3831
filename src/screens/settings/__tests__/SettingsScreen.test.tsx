import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openRunDetail, pressButton, pressControl } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';
import { createSettingsStore } from '../../../store/settingsStore';
import { LIGHT_THEME } from '../../../theme';

async function openSettings() {
  const { services } = await renderAppWithRuns(buildNewRun('run-at-10-mps'));
  await pressButton('Settings');
  return services;
}

function moveSlider(label: string, value: number) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

describe('SettingsScreen', () => {
  it('rejects stopSpeedKmh 5 with startSpeedKmh 5 (acceptance check 4)', async () => {
    const { settingsStore } = await openSettings();

    moveSlider('Start speed', 5);
    moveSlider('Stop speed', 5);

    expect(screen.getByText('Stop speed must be below start speed.')).toBeOnTheScreen();
    expect(settingsStore.getState().settings).toMatchObject({ startSpeedKmh: 5, stopSpeedKmh: 2 });
  });

  it('announces a rejected stopSpeedKmh to screen readers', async () => {
    await openSettings();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    moveSlider('Start speed', 5);
    moveSlider('Stop speed', 5);

    expect(announce).toHaveBeenCalledWith('Stop speed must be below start speed.');
  });

  it('clears the rejection when startSpeedKmh is raised', async () => {
    await openSettings();
    moveSlider('Start speed', 5);
    moveSlider('Stop speed', 5);

    moveSlider('Start speed', 10);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('remounts the slider after a tap on a rejected value', async () => {
    await openSettings();
    moveSlider('Start speed', 5);
    const slider = screen.getByLabelText('Stop speed');

    act(() => {
      fireEvent(slider, 'valueChange', 5);
      fireEvent(slider, 'slidingComplete', 5);
    });

    expect(screen.getAllByLabelText('Stop speed').includes(slider)).toBe(false);
  });

  it('shows 10 m/s as 22.4 mph in standard units (acceptance check 5)', async () => {
    await openSettings();

    await pressControl('radio', 'Standard');
    await pressButton('Back');
    await openRunDetail('run-at-10-mps');

    expect(screen.getByLabelText('Top speed 22.4 mph')).toBeOnTheScreen();
  });

  it('applies the default mode to the Record screen', async () => {
    await openSettings();

    await pressControl('radio', 'Manual Stop');
    await pressButton('Back');

    expect(await screen.findByText(/^Pauses when you stop/)).toBeOnTheScreen();
  });

  it('applies the light theme', async () => {
    await openSettings();

    await pressControl('radio', 'Light');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: LIGHT_THEME.colors.text,
    });
  });

  it('persists a threshold across a restart', async () => {
    const { repositories } = await openSettings();

    moveSlider('Stop hold time', 12);

    expect(createSettingsStore(repositories.settings, 'metric').getState().settings.stopHoldS).toBe(
      12,
    );
  });

  it('uses the units of the locale until the rider selects others', async () => {
    const { repositories } = await openSettings();

    expect(createSettingsStore(repositories.settings, 'imperial').getState().settings.units).toBe(
      'imperial',
    );
  });
});
